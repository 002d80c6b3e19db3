import { ApiError, apiErrorSchema } from "@pelada/core/signed-out";
import type { z } from "zod";
import { deviceKeyHeader } from "@/services/device-key";
import { keepsToken } from "@/services/secrets";
import { serverAddress } from "@/services/server-address";

export const REQUEST_TIMEOUT_MS = 30_000;

/** No answer from our server: no signal, a timeout, or a proxy or captive portal in between. */
export class Unreachable extends Error {}

export interface Call {
  body?: unknown;
  token?: string | null;
}

/** Throws an ApiError if the server says no, and Unreachable if it says nothing. */
export async function callApi<Answer>(
  method: "GET" | "POST" | "DELETE",
  path: string,
  schema: z.ZodType<Answer>,
  { body, token }: Call = {},
): Promise<Answer> {
  const device = method === "POST" && /^\/(auth|me)\//.test(path) ? await deviceKeyHeader() : {};
  // React Native has no AbortSignal.timeout.
  const abort = new AbortController();
  const timeout = setTimeout(() => abort.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(serverAddress + path, {
      method,
      signal: abort.signal,
      body: JSON.stringify(body),
      // A phone must not keep the browser's cookie beside its token.
      credentials: keepsToken ? "omit" : "same-origin",
      headers: {
        "content-type": "application/json",
        ...device,
        ...(token ? { authorization: `Bearer ${token}` } : {}),
      },
    });
    const answer: unknown = response.status === 204 ? null : await response.json();
    if (!response.ok) throw new ApiError(apiErrorSchema.parse(answer));
    return schema.parse(answer);
  } catch (cause) {
    throw cause instanceof ApiError ? cause : new Unreachable("No answer", { cause });
  } finally {
    clearTimeout(timeout);
  }
}
