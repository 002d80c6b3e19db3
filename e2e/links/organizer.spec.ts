import { randomUUID } from "node:crypto";
import {
  button,
  clipboard,
  closeSheet,
  confirm,
  heading,
  radio,
  shown,
  toggle,
} from "../support/controls";
import { expect, test } from "./support";

/** Taps a button that shares a text, which a browser with no share sheet copies. */
async function share(page, name, words) {
  await button(page, name).click();
  await expect.poll(() => clipboard(page)).toMatch(words);
  return /http\S+$/.exec(await clipboard(page))[0];
}

test("an organizer calls people on WhatsApp, and the app lets the links through", async ({
  group,
  open,
}) => {
  const fc = await group(["Zé", "Tadeu"], { group: { capacity: 2 } });
  await fc.confirm(fc.p(2), fc.p(3));
  await fc.owner.do("answer", { membershipId: fc.ids["Zé"], going: true });
  await fc.p(3).do("answer", { going: false });
  const app = await open(fc.owner, `/g/${fc.groupId}/game/${fc.sessionId}`);
  await share(app, "Avisar quem entrou", /Saiu da espera: Zé\./);
  const link = await share(app, "Chamar quem falta", /Falta responder: P01, Tadeu\./);
  expect(await share(app, "Enviar lista", /Confirme aqui/)).toBe(link);

  const personal = await fc.personalPath(fc.ids.Tadeu);
  await app.evaluate("navigator.serviceWorker.ready.then(() => true)");
  await app.goto(personal);
  await expect(heading(app, "Tadeu, você vai?")).toBeVisible();
  await app.goto(link);
  await button(app, "Vou").click();
  await expect(shown(app, "Você é o 1º da lista de espera.")).toBeVisible();
});

test("an organizer sees who came by link, frees a name, sends a link, and turns it off", async ({
  group,
  open,
  tapLink,
}) => {
  const fc = await group(["Zé"]);
  const phone = await tapLink(await fc.listPath());
  await radio(phone, "Zé").tap();
  await button(phone, "Vou").tap();
  const now = (locator) =>
    expect.poll(async () => (await phone.reload(), locator.isVisible())).toBe(true);

  const app = await open(fc.owner, `/g/${fc.groupId}?tab=members`);
  await button(app, /1 pessoa responde pelo link/).click();
  await button(app, /Escolheu o nome no link/).click();
  await button(app, "Liberar o nome").click();
  await confirm(app, "Liberar o nome Zé?", "Liberar o nome");
  await now(shown(phone, "Quem é você?"));

  await phone.goto(await share(app, "Enviar link pessoal", /^Zé, este é o seu link/));
  await now(heading(phone, "Zé, você vai?"));
  await closeSheet(app);
  await button(app, /Resposta pelo link/).click();
  await toggle(app, "Responder pelo link, sem conta").click();
  await now(heading(phone, "Este link não vale mais"));
});

test("an organizer charges a debtor in one tap, and confirms the Pix as usual", async ({
  group,
  open,
  tapLink,
}) => {
  const fc = await group(["Zé"]);
  const people = [{ membershipId: fc.ids["Zé"], cents: 3000 }];
  const debt = { key: randomUUID(), description: "Churrasco", date: "2027-05-11", people };
  await fc.owner.do("addCharges", debt);
  const app = await open(fc.owner, `/g/${fc.groupId}?tab=finance`);
  const link = await share(app, "Cobrar Zé pelo WhatsApp", /^Zé, ficou R\$ 30,00 de Quinta FC/);
  await expect.poll(async () => (await fc.rows()).where("personLinks", {})).toHaveLength(1);

  const phone = await tapLink(link);
  await button(phone, "Já paguei").tap();
  await button(app, /^(Confirmar|Recebi)/).click();
  await expect(async () => {
    await phone.reload();
    await expect(shown(phone, "Você não deve nada.")).toBeVisible({ timeout: 1000 });
  }).toPass();
});
