import { randomUUID } from "node:crypto";
import { drawInOrder, goal, nightPath, statsPath, team } from "../night/court";
import { button } from "../support/controls";
import { expect, test } from "../support/fixtures";

const [SILVA, SOUZA] = ["Zé (José Silva)", "Zé (José Souza)"];

test("two members called Zé are told apart in the match, the ranking and the chat", async ({
  open,
  quinta,
}) => {
  const names: Record<number, string> = { 2: "José Silva", 3: "José Souza" };
  const profile = (n: number) => (names[n] ? { name: names[n], nickname: "Zé" } : {});
  const fc = await quinta({ players: 10, profile });
  await drawInOrder(fc, 2);
  await fc.p(3).do("sendMessage", { id: randomUUID(), channelId: fc.groupId, text: "Cheguei" });

  const page = await open(fc.p(1), nightPath(fc, "live"));
  await expect(team(page, "Azul")).toContainText(SILVA);
  await goal(page, SOUZA, SILVA);
  await button(page, "Encerrar").click();
  await button(page, "Confirmar resultado").click();

  await page.goto(statsPath(fc));
  await expect(button(page, /^1\. /)).toContainText(SOUZA);
  await page.goto(`/g/${fc.groupId}?tab=chat`);
  await expect(page.getByText(SOUZA)).toBeVisible();
});
