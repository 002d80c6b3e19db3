import { randomUUID } from "node:crypto";
import { button, field, heading, radio, shown } from "../support/controls";
import { expect, test } from "./support";

const GONE = "Este link não vale mais";

test("a second browser cannot take a name, and a forwarded link shows no money", async ({
  group,
  tapLink,
}) => {
  const fc = await group(["Zé", "Tadeu"]);
  const link = await fc.listPath();
  const [ze, second] = [await tapLink(link), await tapLink(link)];
  for (const page of [ze, second]) {
    await radio(page, "Zé").tap();
    await button(page, page === ze ? "Vou" : "Não vou").tap();
    await expect(page.getByRole(page === ze ? "status" : "alert")).toBeVisible();
  }
  await expect(shown(second, /Esse nome já tem dono/)).toBeVisible();
  await expect(radio(second, "Zé")).toHaveCount(0);

  const forwarded = await tapLink(ze.url());
  await expect(shown(forwarded, "Quem é você?")).toBeVisible();
  await expect(shown(forwarded, /R\$|\(você\)/)).toHaveCount(0);
  await field(forwarded, /Digite seu nome/).fill("Primo do Zé");
  await button(forwarded, "Vou").tap();
  await expect(heading(forwarded, "Confirmados (2/15)")).toBeVisible();
});

test("a link stops taking answers at the start, and a week later only leads a member on", async ({
  group,
  tapLink,
}) => {
  const fc = await group([]);
  const page = await tapLink(await fc.listPath(), fc.p(3));
  await button(page, "Vou").tap();
  await expect(shown(page, "P03 (você)")).toBeVisible();
  await fc.at("13/05 20:00");
  await button(page, "Não vou").tap();
  await expect(shown(page, /já fechou/)).toBeVisible();
  await expect(shown(page, "P03 (você)")).toBeVisible();
  await fc.at("20/05 20:00");
  await expect(heading(await tapLink(page.url()), GONE)).toBeVisible();
  await page.goto(page.url());
  await expect(heading(page, "Qui., 27/05 às 20:00")).toBeVisible();
});

test("a revoked link does nothing, even from a page that was open", async ({ group, tapLink }) => {
  const fc = await group(["Zé"]);
  const revocations = [
    [() => fc.listPath(), "replaceListLink", { key: randomUUID() }],
    [() => fc.listPath(), "replaceInviteLink", {}],
    [() => fc.personalPath(fc.ids["Zé"]), "freeName", { membershipId: fc.ids["Zé"] }],
  ];
  for (const [link, command, input] of revocations) {
    const page = await tapLink(await link(), fc.p(3));
    await fc.owner.do(command, input);
    await button(page, "Vou").tap();
    await expect(heading(page, GONE)).toBeVisible();
  }
  expect((await fc.rows()).where("attendances", { status: "confirmed" })).toEqual([]);
});
