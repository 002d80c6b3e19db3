import { Unconfirmed, type Send } from "./message";

/** The line dropped after it was made, so the gateway may have had the whole request. */
const HUNG_UP = new Set<unknown>(["UND_ERR_SOCKET", "ECONNRESET", "EPIPE"]);
/** A proxy in front of the gateway gave up on it. 524 is Cloudflare's word for that. */
const PROXY_TIMED_OUT = new Set([504, 524]);

export function byWebhook(address: string, deadlineMs: number): Send {
  const url = new URL(address);
  const headers = new Headers({ "content-type": "application/json" });
  if (url.username || url.password) {
    // fetch refuses an address that holds credentials.
    const credentials = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`));
    headers.set("authorization", `Basic ${credentials.toString("base64")}`);
    url.username = url.password = "";
  }
  return async ({ address: to, text }) => {
    const signal = AbortSignal.timeout(deadlineMs);
    const body = JSON.stringify({ to, text });
    const response = await fetch(url, {
      method: "POST",
      headers,
      body,
      redirect: "manual",
      signal,
    }).catch((error: unknown) => {
      const { cause } = error as { cause?: { code?: string } };
      throw signal.aborted || HUNG_UP.has(cause?.code) ? new Unconfirmed(error) : error;
    });
    // The status is the whole answer: what happens to the body afterwards changes nothing.
    await response.body?.cancel().catch(() => undefined);
    if (response.ok) return;
    const responseCode = response.status;
    const refusal = Object.assign(new Error("The SMS gateway refused."), { responseCode });
    throw PROXY_TIMED_OUT.has(responseCode) ? new Unconfirmed(refusal) : refusal;
  };
}
