import AxeBuilder from "@axe-core/playwright";
import { write } from "./write";
import { button, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("members talk live, with an unread count, and a long chat that was read opens at its end", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 4 });
  await fc.at("11/05 09:00");
  for (let n = 1; n <= 45; n++) {
    const message = { id: fc.backend.newId(), channelId: fc.groupId, text: `Resenha ${n}` };
    await fc.p(n % 3 ? 1 : 2).do("sendMessage", message);
  }
  for (const n of [3, 4]) await fc.p(n).do("readChat", { channelId: fc.groupId, upTo: 45 });
  await fc.at("12/05 09:00");
  const writer = await open(fc.p(3), `/g/${fc.groupId}?tab=chat`);
  const reader = await open(fc.p(4), `/g/${fc.groupId}`);
  const said = (text) => writer.getByText(text, { exact: true });
  await expect(said("Resenha 45")).toBeInViewport();
  await expect(said("Resenha 1")).toHaveCount(0);

  await write(writer, "Quem leva a bola? <b>⚽</b>\nA minha furou");
  await expect(reader.getByRole("tab", { name: /Chat.*1/ })).toBeVisible();
  await tab(reader, "Chat").click();
  await expect(reader.getByText("Quem leva a bola? <b>⚽</b>")).toBeInViewport();
  await expect(reader.getByRole("tab", { name: /Chat.*\d/ })).toHaveCount(0);
  await write(reader, "Eu levo");
  await expect(said("Eu levo")).toBeInViewport();
  const audit = await new AxeBuilder({ page: writer }).withTags(["wcag2a", "wcag2aa"]).analyze();
  expect(audit.violations).toEqual([]);

  await button(writer, "Ver mensagens anteriores").click();
  await expect(said("Resenha 14")).toBeAttached();
  await expect(said("Resenha 34")).toBeInViewport();
  await write(reader, "E os coletes?");
  await expect(said("E os coletes?")).toBeAttached();
  await expect(said("Resenha 34")).toBeInViewport();
  await write(writer, "Comigo");
  await expect(said("Comigo")).toBeInViewport();
  await expect(said("Resenha 14")).toHaveCount(0);

  await writer.getByRole("textbox").fill("a".repeat(2003));
  await expect(writer.getByText("Passou 3 caracteres do limite.")).toBeVisible();
  await expect(button(writer, "Enviar")).toBeDisabled();
});
