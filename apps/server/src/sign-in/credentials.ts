import { randomUUID } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";
import { fastifyCookie } from "@fastify/cookie";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { ApiError, DEVICE_KEY_HEADER } from "@pelada/core";
import type { Settings } from "../settings";

/** The longest that browsers allow. The token's own lifetime is what counts. */
const COOKIE_SECONDS = 400 * 24 * 3600;

const keySchema = z.uuid().optional();

export type Credentials = ReturnType<typeof createCredentials>;

/** How a token travels: as a Bearer header from a phone, and in a cookie from a browser. */
export function createCredentials({ publicUrl, port }: Settings) {
  const secure = publicUrl?.startsWith("https:") ?? false;
  // Cookies ignore ports, so two local servers would sign each other's users out.
  const name = secure ? "__Host-pelada" : `pelada-${port}`;
  const deviceCookie = `${name}-device`;
  const browserCookie = `${name}-pages`;
  const attributes = { path: "/", httpOnly: true, sameSite: "lax", secure } as const;

  /** SameSite alone would let in a sibling subdomain, or another port of this host. */
  function isFromOwnPages({ origin, host, "sec-fetch-site": site }: IncomingHttpHeaders): boolean {
    if (site) return site === "same-origin" || site === "none";
    return !origin || origin === publicUrl || (!!host && URL.parse(origin)?.host === host);
  }

  return {
    cookieName: name,
    /** Throws `cross_site` if another site's page made the browser send its cookie. */
    read(headers: IncomingHttpHeaders): { token: string; inCookie: boolean } | undefined {
      if (headers.authorization) {
        const token = /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1];
        return token ? { token, inCookie: false } : undefined;
      }
      const token = fastifyCookie.parse(headers.cookie ?? "")[name];
      if (!token) return undefined;
      if (!isFromOwnPages(headers)) throw new ApiError({ error: "cross_site" });
      return { token, inCookie: true };
    },
    setCookie(reply: FastifyReply, token: string): void {
      reply.setCookie(name, token, { ...attributes, maxAge: COOKIE_SECONDS });
    },
    /** A device with no key yet gets a new one, which counts once `keepDeviceKey` has given it. */
    deviceKey(headers: IncomingHttpHeaders): string {
      const key =
        headers[DEVICE_KEY_HEADER] ?? fastifyCookie.parse(headers.cookie ?? "")[deviceCookie];
      return keySchema.safeParse(key).data ?? randomUUID();
    },
    keepDeviceKey(reply: FastifyReply, key: string): void {
      reply.setCookie(deviceCookie, key, { ...attributes, maxAge: COOKIE_SECONDS });
    },
    /** What the light pages know a browser by, with or without an account. */
    browserKey(headers: IncomingHttpHeaders): string | undefined {
      return keySchema.safeParse(fastifyCookie.parse(headers.cookie ?? "")[browserCookie]).data;
    },
    keepBrowserKey(reply: FastifyReply, key: string): void {
      reply.setCookie(browserCookie, key, { ...attributes, maxAge: COOKIE_SECONDS });
    },
    clearCookie(reply: FastifyReply): void {
      reply.clearCookie(name, attributes);
    },
  };
}
