import { expect, test } from "vitest";
import { readSettings } from "./settings";

test("with nothing set, the server is private and embedded", () => {
  expect(readSettings({ PORT: "", DATABASE_URL: " " })).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    databaseUrl: undefined,
    publicUrl: undefined,
    trustedProxies: ["loopback"],
    localBilling: true,
  });
});

test("a public server's settings are read", () => {
  const settings = readSettings({
    PUBLIC_URL: "https://Pelada.example.com/",
    SMTP_URL: "smtps://ze:segredo@mail.example.com",
    TRUST_PROXY: "loopback, 10.0.0.0/8",
    LOCAL_BILLING: "off",
  });
  expect(settings).toMatchObject({
    publicUrl: "https://pelada.example.com",
    mailFrom: "Pelada <pelada@pelada.example.com>",
    trustedProxies: ["loopback", "10.0.0.0/8"],
    localBilling: false,
  });
});

test.each([
  ["PORT", "80a", "whole number"],
  ["PORT", "70000", "whole number"],
  ["HOST", "http://localhost", "IP address"],
  ["PUBLIC_URL", "pelada.example.com", "such as https://"],
  ["PUBLIC_URL", "https://example.com/pelada", "no path"],
  ["PUBLIC_URL", "https://example.com", "needs SMTP_URL or SMS_WEBHOOK_URL"],
  ["DATABASE_URL", "mysql://localhost/pelada", "such as postgres://"],
  ["SMTP_URL", "mail.example.com:587", "such as smtps://"],
  ["SMS_WEBHOOK_URL", "ftp://example.com", "such as https://"],
  ["SMS_WEBHOOK_URL", "http://sms.example.com", "must be https"],
  ["MAIL_FROM", "Pelada", "sender"],
  ["TRUST_PROXY", "true", "addresses"],
  ["TRUST_PROXY", "10.0.0.0/33", "addresses"],
  ["TRUST_PROXY", "0.0.0.0/0", "addresses"],
  ["DAILY_CODE_LIMIT", "-1", "whole number"],
  ["LOCAL_BILLING", "no", "on or off"],
  ["APPLE_APP_ID", "app.pelada", "TEAM_ID"],
  ["ANDROID_PACKAGE", "app.pelada", "together"],
  ["ANDROID_CERT_SHA256", "AB:CD", "fingerprints"],
])("%s=%s is refused", (name, value, reason) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} .*${reason}`));
});

test("every wrong setting is named at once, and no value is repeated", () => {
  const read = () => readSettings({ PORT: "x", DATABASE_URL: "ze:segredo@host" });
  expect(read).toThrow(/^PORT .*\nDATABASE_URL /);
  expect(read).not.toThrow(/segredo/);
});
