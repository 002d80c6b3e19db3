import { inOrder, roster } from "@pelada/core";
import { button, clipboard, field, radio } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";

const PROFILES = [
  { name: "Roberto Alves", nickname: "Beto" },
  { name: "Caio Prado" },
  { name: "José Lima", nickname: "Zé" },
  { name: "José Maria", nickname: "Zé" },
  { name: "Leonardo Dias" },
];
const NAMED = { players: PROFILES.length, profile: (n) => PROFILES[n - 1] };

const LIST = `⚽ *FUT DE QUINTA* ⚽
Pix: caixa@example.com
1 - beto ✅
2 - Caio pg
3 - Ze
4 - Paredes 🧤
5 - Ivo (amigo do Caio)
6 -
Espera: Tadeu
FORA
1 - Leonardo (viajando)`;

async function paste(page, text) {
  await page.getByLabel("Lista do WhatsApp").fill(text);
  await button(page, "Conferir").click();
}

async function namesIn(fc, status) {
  const { rows } = await fc.p(1).phone();
  return inOrder(rows, fc.sessionId, status).map(
    (a) => rows.get("memberships", a.membershipId).name,
  );
}

test("a pasted list is checked, applied with no signal, and changes nothing again", async ({
  quinta,
  open,
}) => {
  const fc = await quinta(NAMED);
  await fc.at("11/05 09:00");
  const page = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}`);
  await button(page, "Colar lista").click();
  await goOffline(page);

  await paste(page, "Bom dia pessoal");
  await expect(page.getByText(/Não achamos nomes/)).toBeVisible();
  await paste(page, "- Zé\n".repeat(201));
  await expect(page.getByText(/passa de 200 pessoas/)).toBeVisible();
  await paste(page, "1. Beto ❌\n2. Caio");
  await expect(page.getByText(/quem está sem marca fica sem resposta/)).toBeVisible();
  await button(page, "Voltar").click();
  await paste(page, LIST);
  await expect(page.getByText(/Pix: caixa@example.com/)).toBeVisible();
  await button(page, "Resolver 1 nome").click();
  await button(page, /José Maria/).click();
  await button(page, "Aplicar 7 mudanças").click();
  await goOnline(page);

  await expect
    .poll(() => namesIn(fc, "confirmed"))
    .toEqual(["Roberto Alves", "Caio Prado", "José Maria", "Paredes", "Ivo", "Tadeu"]);
  expect(await namesIn(fc, "declined")).toEqual(["Leonardo Dias"]);
  await expect(radio(page, "Confirmados 6")).toBeVisible();

  await button(page, "Colar lista").click();
  await paste(page, LIST);
  await expect(page.getByText(/Nada para mudar/)).toBeVisible();
  await button(page, "Pronto").click();

  await button(page, "Enviar lista").click();
  await expect(page.getByText(/^Copiado/)).toBeVisible();
  expect(await clipboard(page)).toContain("3. Zé (José Maria)");
  await button(page, "Colar lista").click();
  await button(page, "Colar o que copiei").click();
  await expect(page.getByText("Já no grupo (7)")).toBeVisible();
  await expect(page.getByText(/Nada para mudar/)).toBeVisible();
});

test("an organizer brings in the group by name, and links one name to its account", async ({
  quinta,
  open,
}) => {
  const fc = await quinta(NAMED);
  const nameOnly = async () =>
    roster((await fc.p(1).phone()).rows, fc.groupId)
      .flatMap(({ kind, name }) => (kind === "nameOnly" ? name : []))
      .sort();
  const page = await open(fc.p(1), `/g/${fc.groupId}?tab=members`);
  await button(page, "Colar nomes").click();
  await paste(page, "Caio\nTadeu, Binho e Careca");
  await button(page, "Adicionar 3 pessoas").click();
  await button(page, "Adicionar pelo nome").click();
  await field(page, "Nome").fill("Vavá");
  await field(page, "Nome").press("Enter");
  await expect.poll(nameOnly).toEqual(["Binho", "Careca", "Tadeu", "Vavá"]);

  await button(page, /Careca/).click();
  await button(page, "Vincular a uma conta").click();
  await button(page, /Leonardo Dias/)
    .last()
    .click();
  await button(page, "Vincular").click();
  await expect.poll(nameOnly).toEqual(["Binho", "Tadeu", "Vavá"]);
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await expect(button(page, "São a mesma pessoa")).toBeHidden();
  await (await fc.stranger("Tadeu")).do("joinGroup", { code: fc.inviteCode });
  await button(page, "São a mesma pessoa").click();
  await button(page, "Vincular").click();
  await expect.poll(nameOnly).toEqual(["Binho", "Vavá"]);
});

test("an edited copy of the shared list is matched in one tap, and an own answer is asked about", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ ...NAMED, group: { capacity: 2, keeperPlaces: 1 } });
  await fc.at("11/05 09:00");
  await fc.confirm(fc.p(1), fc.p(2), fc.p(5));
  const page = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}`);
  await button(page, "Enviar lista").click();
  await expect(page.getByText(/^Copiado/)).toBeVisible();
  const shared = await clipboard(page);

  await button(page, "Colar lista").click();
  await paste(page, shared.replace("1. Leonardo Dias", "").replace("Caio Prado", "Leonardo Dias"));
  await button(page, "Aplicar 2 mudanças").click();
  await expect.poll(() => namesIn(fc, "confirmed")).toEqual(["Roberto Alves", "Leonardo Dias"]);

  await fc.p(2).do("answer", { going: false });
  await expect(radio(page, /Não vão 1/)).toBeVisible();
  await goOffline(page);
  await button(page, "Colar lista").click();
  await paste(page, "1. Caio\n2. Beto\n3. Leonardo\nMolecada:\n1. Paredes");
  await radio(page, "Goleiros").click();
  await page.getByRole("checkbox", { name: /Caio Prado/ }).click();
  await button(page, "Aplicar 3 mudanças").click();
  await button(page, "Enviar lista").click();
  await expect.poll(() => clipboard(page)).toContain("ainda não enviada");
  expect(await clipboard(page)).toContain(
    "1. Caio Prado\n2. Beto\n\n🧤 *Goleiros* (1/1)\n1. Paredes",
  );
  await goOnline(page);
  await expect.poll(() => namesIn(fc, "waitlist")).toEqual(["Leonardo Dias"]);
});

test("headings and selecting say how people pay, and a newcomer takes over their name", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ ...NAMED, players: 1 });
  await fc.at("11/05 09:00");
  const billings = async () =>
    roster((await fc.p(1).phone()).rows, fc.groupId)
      .map(({ name, billing }) => `${name} ${billing}`)
      .sort();
  const page = await open(fc.p(1), `/g/${fc.groupId}?tab=members`);
  await button(page, "Colar nomes").click();
  await paste(page, "Mensalistas\nTadeu\n\nAvulsos\nBinho\nNuno\n\nGoleiros isentos\nLuvas");
  await button(page, "Adicionar 4 pessoas").click();
  await button(page, "Selecionar vários").click();
  await page.getByRole("checkbox", { name: /Binho/ }).click();
  await page.getByRole("checkbox", { name: /Nuno/ }).click();
  await button(page, "Mensalista").click();
  const others = ["Binho monthly", "Luvas exempt", "Nuno monthly", "Roberto Alves monthly"];
  await expect.poll(billings).toEqual([...others, "Tadeu monthly"]);

  await fc.at("11/05 10:00");
  const tadeu = await open(await fc.admit(await fc.stranger("Tadeu Reis")), `/g/${fc.groupId}`);
  await button(tadeu, "Sou Tadeu").click();
  await expect.poll(billings).toEqual([...others, "Tadeu Reis monthly"]);
  await button(page, "Confirmar: Tadeu").click();
  await expect(tadeu.getByText(/Você ficou com o nome/)).toBeHidden();
  await expect(tadeu.getByText("Você é um destes?")).toBeHidden();
});
