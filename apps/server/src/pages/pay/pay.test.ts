import { randomUUID } from "node:crypto";
import { asSeen } from "@pelada/core";
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { Browser } from "../../testing/browser";
import { linkedGroup } from "../../testing/linked-group";
import { startTestServer } from "../../testing/test-server";

let server, fc, ze, path;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  fc = await linkedGroup(server.apart(), ["Zé", "Tadeu"]);
  ze = fc.ids["Zé"];
  await charge(ze, "Churrasco", 3000);
  path = await fc.payPath(ze);
});

const visit = (at = path) => new Browser(server.url).open(at);
const charge = (membershipId, description, cents) =>
  fc.owner.do("addCharges", {
    ...{ key: randomUUID(), description, date: "2027-05-11" },
    people: [{ membershipId, cents }],
  });
const chargesOf = async (membershipId) => (await fc.rows()).where("charges", { membershipId });
const cards = async () => (await fc.rows()).where("pixCards", {});
/** A Pix code's field for its amount. */
const codeFor = (amount) => `54${String(amount.length).padStart(2, "0")}${amount}`;

it("shows the debt and its code, and takes one claim, which an admin confirms", async () => {
  const page = await visit();
  expect(page.text).toContain("Churrasco 11/05 R$ 30,00");
  expect(page.text).toContain(codeFor("30.00"));
  expect(page.html).toContain("<svg");
  const form = page.formOf("Já paguei");
  await page.open(path, form);
  await page.open(path, form);
  expect(page.text).toContain("Você avisou que pagou R$ 30,00.");
  const [card, another] = await cards();
  expect(another).toBeUndefined();
  expect((await fc.rows()).where("notices", { kind: "charge_claimed" })).toHaveLength(1);

  await fc.owner.do("confirmPixCard", { cardId: card.id });
  expect((await page.open(path, form)).text).toContain("Você não deve nada.");
  expect(await cards()).toHaveLength(1);
});

it("keeps its amount when more is charged, in a new browser too, and offers the whole", async () => {
  await charge(ze, "Colete", 1000);
  const page = await visit();
  expect(page.text).toContain(codeFor("30.00"));
  expect(page.text).toContain("Entrou mais R$ 10,00");
  await page.follow("Pagar tudo: R$ 40,00");
  await charge(ze, "Bola", 500);
  expect((await page.open()).text).toContain(codeFor("40.00"));
  await page.press("Já paguei");
  expect(page.text).toContain("Você avisou que pagou R$ 40,00.");
  expect(page.text).toContain(codeFor("5.00"));
  await charge(ze, "Água", 200);
  expect((await page.open()).text).toContain(codeFor("5.00"));
});

it("says so when the debt shrinks, and still takes a Pix that was already sent", async () => {
  const [debt] = await chargesOf(ze);
  await fc.owner.do("markPaid", { charges: [{ ...asSeen(debt), cents: 1000 }], method: "cash" });
  const page = await visit();
  expect(page.text).toContain("era R$ 30,00, e agora é R$ 20,00");
  expect(page.text).not.toContain("br.gov.bcb.pix");
  const fresh = await (await visit()).follow("Ainda não paguei: ver o valor novo");
  expect(fresh.text).toContain(codeFor("20.00"));
  await page.press("Já paguei R$ 30,00");
  expect((await cards())[0].claim).toEqual([{ chargeId: debt.id, cents: 3000 }]);
});

it("tells of a Pix that was not found, and asks again", async () => {
  const page = await (await visit()).press("Já paguei");
  await fc.owner.do("rejectPixCard", { cardId: (await cards())[0].id });
  expect((await page.open(path)).text).toContain("não achou o seu último Pix");
  expect((await page.press("Já paguei")).text).toContain("Você avisou que pagou");
});

it("neither shows nor claims another's charge that its address names", async () => {
  await charge(fc.ids.Tadeu, "Segredo", 777);
  const [{ id }] = await chargesOf(fc.ids.Tadeu);
  const asked = `${id.replaceAll("-", "")}-777-0`;
  const page = await visit(`${path}?de=${asked}`);
  expect(page.text).not.toMatch(/Segredo|7,77/);
  await page.press("Já paguei", { asked });
  expect(await cards()).toEqual([]);
});

it("hands a waiting claim, and the link, to the account that the name becomes", async () => {
  await (await visit()).press("Já paguei");
  await fc.owner.do("linkPerson", { membershipId: ze, memberId: fc.p(3).id });
  expect((await fc.p(3).phone()).rows.where("pixCards", { state: "claimed" })).toHaveLength(1);
  expect((await visit()).text).toContain("P03");
});

it("ends when an admin says, or after 60 days", async () => {
  const page = await visit();
  await fc.owner.do("endPayLinks", { membershipId: ze });
  expect((await page.press("Já paguei")).status).toBe(404);
  const second = await fc.payPath(ze);
  await fc.at("10/07 09:00");
  expect((await visit(second)).status).toBe(404);
  expect((await fc.rows()).where("personLinks", { membershipId: ze })).toEqual([]);
});

it("shows a debt on the game's page of a personal link, and takes its Pix from there", async () => {
  const page = await visit(await fc.personalPath(ze));
  expect(page.text).toContain("Você deve R$ 30,00");
  expect((await page.follow("Pagar")).text).toContain(codeFor("30.00"));
  await page.press("Já paguei");
  expect(page.text).toMatch(/Zé, você vai\?.*Você avisou que pagou R\$ 30,00/);
  expect(await cards()).toMatchObject([{ payerId: ze, state: "claimed" }]);
});

it("keeps a debt from a picked name, until that browser pays by the person's own link", async () => {
  const list = await fc.listPath();
  const [picker, payer] = [await (await visit(list)).press("Vou", { person: ze }), await visit()];
  const { asked } = payer.formOf("Já paguei");
  const { seal } = picker.formOf("Vou");
  expect((await picker.open(`${list}?de=${asked}`)).text).not.toContain("30,00");
  await picker.open(list, { asked, seal });
  expect(await cards()).toEqual([]);
  await payer.press("Já paguei");
  expect((await picker.open(list)).text).not.toContain("30,00");

  await charge(ze, "Colete", 1000);
  await (await picker.open(path)).press("Já paguei");
  await charge(ze, "Bola", 500);
  expect((await picker.open(list)).text).toContain("Você deve R$ 5,00");

  await fc.owner.do("endPayLinks", { membershipId: ze });
  expect((await picker.open(list)).text).not.toContain("Você deve");
});
