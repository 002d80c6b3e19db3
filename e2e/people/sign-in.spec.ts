import { button, field } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import { askForCode, introduce, signIn } from "./steps";

const ANA = "ana@example.com";

test("a mistyped number, a wrong code and an expired one each say so", async ({ open, stage }) => {
  const page = await open(null);
  await button(page, "Começar").click();
  await askForCode(page, "91234-5678");
  await expect(page.getByRole("alert")).toContainText("com DDD");

  await askForCode(page, ANA);
  await field(page, "Código").waitFor();
  await field(page, "Código").fill(stage.lastCode(ANA) === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toHaveText("Código errado. Restam 4 tentativas.");

  stage.backend.clock.set(stage.backend.clock.now() + 11 * 60_000);
  await field(page, "Código").fill(stage.lastCode(ANA));
  await expect(page.getByRole("alert")).toContainText("venceu");

  await button(page, "Enviar de novo").click();
  await expect(page.getByText("Enviamos outro.")).toBeVisible();
  await field(page, "Código").fill(`Seu código: ${stage.lastCode(ANA)}`);
  await expect(page.getByText("Quem vai jogar?")).toBeVisible();
});

test("an unreachable server says so, and the retry keeps what was typed", async ({ open }) => {
  const page = await open(null);
  await button(page, "Começar").click();
  await goOffline(page);
  await askForCode(page, ANA);
  await expect(page.getByRole("alert")).toContainText("Não conseguimos falar com o servidor");
  await goOnline(page);
  await button(page, "Tentar de novo").click();
  await expect(page.getByText(`Enviamos 6 números para ${ANA}`)).toBeVisible();
});

test("someone who has a profile is never shown the form while it cannot be fetched", async ({
  open,
  quinta,
  stage,
}) => {
  const fc = await quinta({ players: 1 });
  const page = await open(null);
  await page.route("**/sync", (route) => route.abort());
  await button(page, "Começar").click();
  await signIn(page, stage, fc.p(1).contact);
  await expect(page.getByText("Precisamos de sinal uma vez")).toBeVisible();
  await page.unroute("**/sync");
  await page.reload();
  await expect(page.getByText("Seus grupos")).toBeVisible();
});

test("an expired sign-in keeps the app usable, and what was done is sent afterwards", async ({
  open,
  quinta,
  stage,
}) => {
  const fc = await quinta({ players: 3 });
  await fc.at("11/05 09:00");
  const page = await open(fc.p(3));
  await expect(button(page, "Vou")).toBeVisible();
  await page.context().clearCookies();
  await page.reload();
  await expect(page.getByText("Seu acesso venceu")).toBeVisible();
  await button(page, "Vou").click();

  await button(page, "Entrar de novo").click();
  await field(page, "Código").waitFor();
  await field(page, "Código").fill(stage.lastCode(fc.p(3).contact));
  await expect(button(page, /Quinta FC/)).toContainText("Você vai");
  await expect(page.getByText("Seu acesso venceu")).toBeHidden();
});

test("the goalkeeper toggle leads to Goalkeeper mode, and Settings leads back", async ({
  open,
}) => {
  const page = await open({ contact: ANA });
  await page.getByRole("switch", { name: "Sou goleiro de aluguel" }).click();
  await introduce(page, "Ana");
  await expect(page.getByRole("tab", { name: /Ganhos/ })).toBeVisible();
  await page.goto("/account");
  await page.getByRole("switch", { name: "Modo goleiro" }).click();
  await expect(button(page, "Criar grupo")).toBeVisible();
});

test("a tap on “use my location” stores a rounded position in place of the city", async ({
  open,
}) => {
  const geolocation = { latitude: -3.10194, longitude: -60.02481 };
  const page = await open({ contact: ANA }, "/", { geolocation, permissions: ["geolocation"] });
  await button(page, "Usar minha localização").click();
  await expect(page.getByText("Guardamos só a sua região")).toBeVisible();
  const sent = page.waitForRequest((request) => !!request.postData()?.includes("saveProfile"));
  await introduce(page, "Ana");
  expect((await sent).postDataJSON()).toMatchObject({
    ops: [{ input: { city: null, lat: -3.1, lng: -60.02 } }],
  });
});
