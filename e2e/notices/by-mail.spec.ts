import { MINUTE } from "@pelada/core";
import { button, field } from "../support/controls";
import { expect, test } from "../support/fixtures";

const MAIL = "ana@example.com";

test("someone with a phone adds an address, answers from an e-mail, and stops them", async ({
  quinta,
  open,
  stage,
}) => {
  const fc = await quinta({ players: 2 });
  const ana = { contact: "+5511987654321" };
  await stage.database.query("update accounts set contact = $1 where id = $2", [
    ana.contact,
    fc.p(2).userId,
  ]);
  await fc.at("11/05 09:00");
  const page = await open(ana, "/settings");
  await button(page, "Ver meus contatos").click();
  await expect(page.getByText("(11) 98765-4321").last()).toBeVisible();

  await button(page, "Adicionar e-mail").click();
  await field(page, "Seu e-mail").fill("11 98765-0000");
  await button(page, "Receber código").click();
  await expect(page.getByText(/Digite o e-mail completo/)).toBeVisible();
  await field(page, "Seu e-mail").fill("Ana@Example.com");
  await button(page, "Receber código").click();
  await expect(field(page, "Código")).toBeVisible();
  await page.reload();
  await expect(field(page, "Código")).toBeVisible();
  await field(page, "Código").fill(stage.lastCode(MAIL));
  await expect(button(page, "Trocar e-mail")).toBeVisible();
  await page.close();

  await fc.p(1).do("nudgeSilent");
  stage.backend.clock.set(stage.backend.clock.now() + 15 * MINUTE);
  const nudge = () =>
    stage.messages.find(({ address, text }) => address === MAIL && text.includes("A turma"));
  // The server looks for what to send every ten seconds.
  await expect.poll(nudge, { timeout: 30_000 }).toBeTruthy();
  const [answer, stop] = nudge().text.match(/\/p\/\S+/g);

  const reader = await open(null, answer, { javaScriptEnabled: false });
  await button(reader, "Vou").click();
  await expect(reader.getByRole("status")).toContainText(/lista|confirmad/);
  await reader.goto(stop);
  await button(reader, "Não quero mais receber").click();
  await expect(reader.getByRole("status")).toContainText("não recebe mais");
});
