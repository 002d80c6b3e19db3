import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { Browser } from "../../apps/server/src/testing/browser";
import { linkedGroup } from "../../apps/server/src/testing/linked-group";
import {
  button,
  closeSheet,
  dialog,
  field,
  heading,
  radio,
  shown,
  toggle,
} from "../support/controls";
import { test as plain } from "../support/fixtures";
import { accessFlaws } from "./flaws";
import { expect, longNames, look, test, visit } from "./tour";

const LONG = "Wanderleysson Bittencourt de Albuquerque";
const NAMES = ["Zé", LONG, "Tadeu", "Binho", "Careca", "Vavá", "Nuno"];

async function groupWithADebtor(stage) {
  const options = { ...longNames, players: 4, group: { ...longNames.group, capacity: 4 } };
  const fc = await linkedGroup(stage.backend, NAMES, options);
  await fc.confirm(...fc.range(1, 3));
  const charge = (description, cents) =>
    fc.owner.do("addCharges", {
      ...{ key: randomUUID(), description, date: "2027-05-11" },
      people: [{ membershipId: fc.ids[LONG], cents }],
    });
  await charge("Churrasco de fim de temporada", 12_000);
  return { ...fc, charge };
}

test("answers by link, for an admin", async ({ stage, open }) => {
  const fc = await groupWithADebtor(stage);
  const phone = await new Browser(stage.url).open(await fc.listPath());
  await phone.press("Vou", { person: fc.ids[LONG] });
  await fc.payPath(fc.ids[LONG]);

  const page = await open(fc.owner, `/g/${fc.groupId}?tab=members`);
  await look("members-pane with links", button(page, /1 pessoa responde pelo link/));
  await button(page, /Resposta pelo link/).click();
  await look("links/group-links", dialog(page, "Resposta pelo link"));
  await button(page, /Escolheu o nome no link/).click();
  await look("member-sheet by link", button(page, "Liberar o nome"));
  await closeSheet(page);
  await visit(page, `/g/${fc.groupId}?tab=finance`);
  await button(page, /^Cobrar Wanderleysson/).scrollIntoViewIfNeeded();
  await look("money/debtors to charge", button(page, /^Cobrar Wanderleysson/));

  for (const name of [LONG, "Zé"])
    await fc.p(2).do("makeAnswerLink", { key: randomUUID(), membershipId: fc.ids[name] });
  // Once the phone shows this, it has the links too.
  await fc.owner.do("setRating", { membershipId: fc.p(2).id, rating: 5 });
  await visit(page, `/g/${fc.groupId}?tab=members`);
  await button(page, /Admin · /).click();
  await expect(shown(page.getByRole("dialog"), "5,0")).toBeVisible();
  await toggle(page, /Admin do grupo/).click();
  await look("links/ending with an admin", shown(page, /enviou para 2 pessoas/));
  await button(page, "Tirar de admin").click();
  await closeSheet(page);
  await button(page, "Enviar link pessoal para Zé").scrollIntoViewIfNeeded();
  await look("links/lapsed-links", button(page, "Enviar link pessoal para Zé"));
});

/** A light page is drawn by the server, so it is checked as it came: at 360 wide, in Portuguese. */
async function check(name, sign) {
  const page = sign.page();
  await expect(sign.first(), name).toBeVisible();
  expect.soft(await page.evaluate("document.documentElement.scrollWidth"), name).toBe(360);
  expect.soft(await accessFlaws(page), name).toEqual([]);
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(folder, `page-${name}.png`) });
}

plain("the light pages", async ({ stage, open }) => {
  const fc = await groupWithADebtor(stage);
  const page = await open(null, "/p/eu/ended");
  await check("personal-link-ended", shown(page, /Era o seu link pessoal/));
  await page.goto(await fc.listPath());
  await radio(page, "Zé").click();
  await check("game-newcomer", shown(page, "Quem é você?"));
  await button(page, "Vou").click();
  await check("game-confirmed", shown(page, "Você está na lista."));
  await fc.confirm(fc.p(4));
  await button(page, "Não vou").click();
  await check("game-give-up", heading(page, "Liberar sua vaga?"));
  await page.getByRole("link", { name: "Continuar na lista" }).click();
  await button(page, "Entrar e guardar meu nome").scrollIntoViewIfNeeded();
  await check("game-foot", button(page, "Entrar e guardar meu nome"));
  await button(page, "Entrar e guardar meu nome").click();
  await field(page, "Seu celular ou e-mail").fill("ze@example.com");
  await button(page, "Receber código").click();
  await field(page, "Código").fill("1");
  await button(page, "Confirmar").click();
  await check("sign-in", page.getByRole("alert"));

  await page.goto(await fc.payPath(fc.ids[LONG]));
  await check("pay", button(page, "Já paguei"));
  await fc.charge("Colete", 1000);
  await page.reload();
  await check("pay-more", shown(page, /Entrou mais/));
  await page.getByRole("img", { name: "QR code do Pix" }).scrollIntoViewIfNeeded();
  await check("pay-code", page.getByRole("img", { name: "QR code do Pix" }));
  await page.goto("/p/nada");
  await check("gone", heading(page, "Este link não vale mais"));
});
