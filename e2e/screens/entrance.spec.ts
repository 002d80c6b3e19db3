import { askForCode } from "../people/steps";
import { button, field, heading, shown } from "../support/controls";
import { test as withFaults } from "../support/fixtures";
import { accessFlaws, visibleFlaws } from "./flaws";
import { expect, longNames, look, test } from "./tour";

test("the intro, sign-in and the first profile", async ({ stage, open }) => {
  const page = await open(null);
  await look("intro", button(page, "Começar"));
  await button(page, "Começar").click();
  await button(page, "Receber código").click();
  await look("sign-in/sign-in with a mistake", shown(page, /^Digite o celular/));

  const contact = "maximiliano.albuquerque.de.vasconcellos.junior@exemplo.com.br";
  await askForCode(page, contact);
  await button(page, "Entrar").click();
  await look("sign-in/code-form", shown(page, "O código tem 6 números."));
  await field(page, "Código").fill(stage.lastCode(contact));
  await look("onboarding", heading(page, "Quem vai jogar?"));
});

test("an invite link, before the app has arrived and after", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1, ...longNames });
  const page = await open(null, "/j/22222222", { serviceWorkers: "block" });
  await look("sign-in/invite-card expired", shown(page, "Link inválido ou vencido"));
  await page.goto(`/j/${fc.inviteCode}`);
  await look("sign-in/invite-card", shown(page, /^Society · Quinta-feira/));

  await page.route("**/*.js", (route) => route.abort());
  await page.goto(`/j/${fc.inviteCode}`);
  await expect(heading(page, longNames.group.name)).toBeVisible();
  expect([...(await visibleFlaws(page)), ...(await accessFlaws(page))]).toEqual([]);
});

// These faults show on the console, which the tour's own `test` would refuse.
withFaults("a store that will not open, and a screen that throws", async ({ quinta, open }) => {
  const fc = await quinta({ players: 2 });
  const page = await open(fc.p(2), "about:blank", { serviceWorkers: "block" });
  await page.context().route("**/worker-*.js", (route) => route.abort());
  await page.goto("/");
  await look("store-trouble failed", shown(page, "Não deu para abrir seus dados"));

  await page.context().unroute("**/worker-*.js");
  await button(page, "Tentar de novo").click();
  await expect(button(page, /^Quinta FC/)).toBeVisible();

  // The form of a new group then throws as it is drawn.
  await page.evaluate(() => {
    const create = document.createElement.bind(document);
    document.createElement = (tag: string) => {
      if (tag === "input") throw new Error("A made-up fault");
      return create(tag);
    };
  });
  await button(page, "Criar grupo").click();
  await look("error-boundary", shown(page, "Bola fora"));
  await button(page, "Voltar ao início").click();
  await expect(button(page, /^Quinta FC/)).toBeVisible();
});

withFaults("an address without HTTPS", async ({ stage, open }) => {
  const page = await open(null, "about:blank");
  // Loopback counts as secure, so the test's server answers under a name that is never looked up.
  await page.route("**/*", async (route) => {
    const { pathname } = new URL(route.request().url());
    await route.fulfill({ response: await route.fetch({ url: stage.url + pathname }) });
  });
  await page.goto("http://pelada.test/");
  await look("store-trouble insecure", shown(page, "Este endereço não é seguro"));
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
