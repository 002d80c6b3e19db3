import { brotliCompressSync } from "node:zlib";
import type { Response } from "@playwright/test";
import { button, field, heading } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { signIn } from "./steps";

const ACCOUNT_PART = "**/account-*.js";
const MAX_KB = 320;

test("an invite's sign-in needs at most 320 KB, and the rest can come late", async ({
  stage,
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1 });
  const page = await open(null, "about:blank", { serviceWorkers: "block" });
  await page.route(ACCOUNT_PART, (route) => route.abort());
  const responses: Response[] = [];
  page.on("response", (response) => responses.push(response));
  await page.goto(`/j/${fc.inviteCode}`);
  await expect(field(page, "Seu celular")).toBeVisible();

  // The icons' font may follow. A quick build is squeezed less than a released one, so this packs
  // the files again.
  const needed = responses.filter((response) => response.request().resourceType() !== "font");
  const bodies = await Promise.all(needed.map((response) => response.body()));
  const bytes = bodies.reduce((sum, body) => sum + brotliCompressSync(body).length, 0);
  expect(bytes / 1024, "See “The browser's two parts” in docs/developing.md").toBeLessThan(MAX_KB);

  await signIn(page, stage, "(11) 98888-7777");
  await expect(page.getByText("Falta baixar uma parte do Pelada")).toBeVisible();
  await page.unroute(ACCOUNT_PART);
  await button(page, "Tentar de novo").click();
  await expect(heading(page, "Quem vai jogar?")).toBeVisible();
});
