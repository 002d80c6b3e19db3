import type { Quinta } from "@pelada/core/testing";
import { write } from "./write";
import { button, confirm, tab } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";

async function talk(fc: Quinta, from: number, to: number) {
  for (let n = from; n <= to; n++) {
    const message = { id: fc.backend.newId(), channelId: fc.groupId, text: `Resenha ${n}` };
    await fc.p(3).do("sendMessage", message);
  }
}

test("a chat opens at the first unread message, and counts as read only what was shown", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 4 });
  await talk(fc, 1, 55);
  await fc.p(4).do("readChat", { channelId: fc.groupId, upTo: 10 });
  const page = await open(fc.p(4), `/g/${fc.groupId}`);
  const said = (n: number) => page.getByText(`Resenha ${n}`, { exact: true });
  const readUpTo = async () => (await fc.p(4).phone()).rows.where("chatMarks", {})[0].readUpTo;
  await expect(page.getByRole("tab", { name: /Chat.*45/ })).toBeVisible();
  await tab(page, "Chat").click();
  await expect(page.getByText("Não lidas", { exact: true })).toBeInViewport();
  await expect(said(11)).toBeInViewport();
  await expect.poll(readUpTo).toBeGreaterThan(11);
  const read = await readUpTo();
  await expect(said(read)).toBeInViewport();
  await expect(said(read + 2)).not.toBeInViewport();

  await write(page, "Depois eu leio");
  await expect(said(55)).toBeInViewport();
  await button(page, "Ver as não lidas").click();
  await expect(said(read + 1)).toBeInViewport();
  await expect(async () => {
    await page.mouse.move(180, 300);
    await page.mouse.wheel(0, 1000);
    expect(await readUpTo()).toBe(55);
  }).toPass({ intervals: [1000] });
  await expect(button(page, "Ver as não lidas")).toHaveCount(0);

  await goOffline(page);
  await talk(fc, 56, 85);
  await goOnline(page);
  await expect(said(56)).toBeInViewport();
  await button(page, "Marcar como lidas").click();
  await expect(said(85)).toBeInViewport();
  await expect(page.getByRole("tab", { name: /Chat.*\d/ })).toHaveCount(0);
});

test("an author deletes their message with no signal, and an admin another's", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 4 });
  await talk(fc, 1, 1);
  const path = `/g/${fc.groupId}?tab=chat`;
  const [author, admin] = [await open(fc.p(4), path), await open(fc.p(2), path)];
  async function remove(page: typeof author, text: RegExp) {
    await button(page, text).click();
    await button(page, "Apagar mensagem").click();
    await confirm(page, "Apagar esta mensagem?", "Apagar");
  }
  await write(author, "Grupo errado");
  await expect(admin.getByText("Grupo errado")).toBeVisible();
  await expect(button(author, /Resenha 1/)).toHaveCount(0);
  await goOffline(author);
  await remove(author, /Grupo errado/);
  await remove(admin, /Resenha 1/);
  await goOnline(author);
  for (const page of [author, admin])
    await expect(page.getByTestId("message")).toHaveText([/Mensagem apagada/, /Mensagem apagada/]);
});
