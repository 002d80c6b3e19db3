import { membershipIdOf } from "@pelada/core";
import { button, field, heading, radio, shown } from "../support/controls";
import { expect, test } from "./support";

test("a player with no account and no scripts lives a month, and then signs in", async ({
  group,
  tapLink,
  open,
  stage,
}) => {
  const fc = await group(["Zé", "Tadeu"], { group: { capacity: 3 } });
  const ze = fc.ids["Zé"];
  const play = async (date, sessionId) => {
    await fc.at(`${date} 19:55`);
    await fc.owner.do("checkIn", { sessionId, membershipId: ze, checkedIn: true });
  };

  const page = await tapLink(await fc.listPath());
  await test.step("the first answer takes two taps", async () => {
    await expect(heading(page, "Qui., 13/05 às 20:00")).toBeVisible();
    await radio(page, "Zé").tap();
    await button(page, "Vou").tap();
    await expect(shown(page, "Você está na lista.")).toBeVisible();
    await play("13/05", fc.weekly(1));
  });

  await test.step("the next takes one, and the list is full", async () => {
    const sessionId = fc.weekly(2);
    await fc.at("18/05 09:00");
    for (const person of fc.people) await person.do("answer", { sessionId, going: true });
    await page.goto(await fc.listPath(sessionId));
    await button(page, "Vou").tap();
    await expect(shown(page, "Você é o 1º da lista de espera.")).toBeVisible();

    await fc.p(3).do("answer", { sessionId, going: false });
    await page.reload();
    await expect(shown(page, /Abriu uma vaga/)).toBeVisible();
    await button(page, "Vou").tap();
    await expect(shown(page, "Você está na lista.")).toBeVisible();
    await play("20/05", sessionId);
  });

  await test.step("they pay two games, while a third is charged", async () => {
    await page.goto(await fc.payPath(ze));
    await expect(shown(page, /^000201.*540525\.00/)).toBeVisible();
    await expect(page.getByRole("img", { name: "QR code do Pix" })).toBeVisible();
    await play("27/05", fc.weekly(3));
    await page.reload();
    await expect(shown(page, /Entrou mais R\$ 12,50/)).toBeVisible();
    await button(page, "Já paguei").tap();
    await expect(shown(page, /Você avisou que pagou R\$ 25,00/)).toBeVisible();
    const [card] = (await fc.rows()).where("pixCards", { state: "claimed" });
    await fc.owner.do("confirmPixCard", { cardId: card.id });
    await page.reload();
    await expect(shown(page, /Você avisou/)).toBeHidden();
    await expect(shown(page, "Diária 27/05").first()).toBeVisible();
  });

  await test.step("signing in keeps the name, the place and the history", async () => {
    const contact = "(11) 98765-4321";
    await fc.at("01/06 09:00");
    await page.goto(await fc.listPath(fc.weekly(4)));
    await button(page, "Vou").tap();
    await expect(shown(page, "Você deve R$ 12,50")).toBeVisible();
    await button(page, "Entrar e guardar meu nome").tap();
    await field(page, "Seu celular ou e-mail").fill(contact);
    await button(page, "Receber código").tap();
    await expect(field(page, "Código")).toBeVisible();
    await field(page, "Código").fill(stage.lastCode(contact));
    await field(page, "Código").press("Enter");
    await expect(shown(page, "Zé (você)")).toBeVisible();

    // The name was only picked, but paying by its own link proved it, so no admin is waited for.
    const rows = await fc.rows();
    const member = rows.get("memberships", rows.get("memberships", ze).linkedTo);
    expect(member).toMatchObject({ name: "Zé", id: membershipIdOf(fc.groupId, member.userId) });
    const games = rows.where("attendances", { membershipId: member.id });
    expect(games.filter(({ checkedIn }) => checkedIn)).toHaveLength(3);
    const charges = rows.where("charges", { membershipId: member.id });
    expect(charges.map(({ state }) => state).sort()).toEqual(["open", "paid", "paid"]);
  });

  await test.step("the app then opens signed in", async () => {
    const storageState = await page.context().storageState();
    const app = await open(null, await fc.listPath(fc.weekly(4)), { storageState });
    await app.getByRole("link", { name: "Abrir no Pelada" }).click();
    await expect(radio(app, "Confirmados 1")).toBeVisible();
  });
});
