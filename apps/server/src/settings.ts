import { isIP } from "node:net";
import { resolve } from "node:path";
import { z } from "zod";
import { DEFAULT_WEB_DIR } from "./paths";
import { isLoopback } from "./senders/loopback";
import { StartupError } from "./startup-error";

function wholeNumber(max: number) {
  const error = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
}

function url(protocols: string[], example: string) {
  return z.string().refine((text) => protocols.includes(URL.parse(text)?.protocol ?? ""), {
    error: `must be an address such as ${example}`,
    abort: true,
  });
}

function list(isValid: (item: string) => boolean, error: string) {
  return z
    .string()
    .transform((text) => text.split(",").map((item) => item.trim()))
    .refine((items) => items.every(isValid), error);
}

const addressRange = z
  .union([
    z.enum(["loopback", "linklocal", "uniquelocal"]),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ])
  .refine((range) => !range.endsWith("/0"));

const variables = z.object({
  PORT: wholeNumber(65_535).default(3000),
  HOST: z
    .string()
    .refine(
      (host) => isIP(host) !== 0 || z.hostname().safeParse(host).success,
      "must be an IP address or a host name, such as 0.0.0.0",
    )
    .default("127.0.0.1"),
  PUBLIC_URL: url(["https:", "http:"], "https://pelada.example.com")
    .transform((text) => new URL(text))
    .refine(({ href, origin }) => href === `${origin}/`, "must have no path, query or password")
    .transform(({ origin }) => origin)
    .optional(),
  // Only this machine's own programs can connect from loopback, and a proxy there is the usual set-up.
  TRUST_PROXY: list(
    (item) => item === "none" || addressRange.safeParse(item).success,
    "must list the proxies' addresses, such as loopback or 10.0.0.0/8, or be none",
  )
    .transform((items) => items.filter((item) => item !== "none"))
    .default(["loopback"]),
  WEB_DIR: z.string().default(DEFAULT_WEB_DIR),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: url(["postgres:", "postgresql:"], "postgres://user:password@host/name").optional(),
  SMTP_URL: url(["smtp:", "smtps:"], "smtps://user:password@mail.example.com").optional(),
  MAIL_FROM: z
    .string()
    .regex(
      /^(?:[^\s<>@]+@[^\s<>@]+|[^\r\n<>]*<[^\s<>@]+@[^\s<>@]+>)$/,
      "must be a sender such as Pelada <pelada@example.com>",
    )
    .optional(),
  SMS_WEBHOOK_URL: url(["https:", "http:"], "https://sms.example.com/send")
    .refine((text) => {
      const gateway = new URL(text);
      return gateway.protocol === "https:" || isLoopback(gateway);
    }, "must be https unless the gateway is on this machine, since it carries sign-in codes")
    .optional(),
  DAILY_CODE_LIMIT: wholeNumber(1e9).default(2000),
  DAILY_NOTICE_LIMIT: wholeNumber(1e9).default(2000),
  LOCAL_BILLING: z.enum(["on", "off"], "must be on or off").default("on"),
  APPLE_APP_ID: z
    .string()
    .regex(
      /^[A-Z0-9]{10}\.[\w.-]+$/,
      "must be TEAM_ID.BUNDLE_ID, such as ABCDE12345.com.example.app",
    )
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, "must be a package name, such as com.example.app")
    .optional(),
  ANDROID_CERT_SHA256: list(
    (item) => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/i.test(item),
    "must list SHA-256 fingerprints, each 32 pairs of hex digits with colons between",
  ).optional(),
});

const settingsSchema = variables
  .refine((env) => !env.PUBLIC_URL || env.SMTP_URL || env.SMS_WEBHOOK_URL, {
    path: ["PUBLIC_URL"],
    error:
      "needs SMTP_URL or SMS_WEBHOOK_URL too, since a public server never prints sign-in codes",
  })
  .refine((env) => !env.ANDROID_PACKAGE === !env.ANDROID_CERT_SHA256, {
    path: ["ANDROID_PACKAGE"],
    error: "and ANDROID_CERT_SHA256 must be set together",
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL,
    trustedProxies: env.TRUST_PROXY,
    webDir: resolve(env.WEB_DIR),
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom:
      env.MAIL_FROM ?? `Pelada <pelada@${new URL(env.PUBLIC_URL ?? "http://localhost").hostname}>`,
    smsWebhookUrl: env.SMS_WEBHOOK_URL,
    dailyCodeLimit: env.DAILY_CODE_LIMIT,
    dailyNoticeLimit: env.DAILY_NOTICE_LIMIT,
    localBilling: env.LOCAL_BILLING === "on",
    appleAppId: env.APPLE_APP_ID,
    androidPackage: env.ANDROID_PACKAGE,
    androidFingerprints: env.ANDROID_CERT_SHA256?.map((item) => item.toUpperCase()),
  }));

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Reads the settings, or throws naming each wrong one. Values may be secret, so none is shown. */
export function readSettings(env: Environment): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new StartupError(
    parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join("\n"),
  );
}
