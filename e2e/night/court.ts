import type { Quinta } from "@pelada/core/testing";
import type { Page } from "@playwright/test";
import { button } from "../support/controls";

export const nightPath = (fc: Quinta, screen: "draw" | "live" | "summary") =>
  `/g/${fc.groupId}/night/${fc.sessionId}/${screen}`;

export const checkInPath = (fc: Quinta) => `/g/${fc.groupId}/game/${fc.sessionId}/check-in`;

export const statsPath = (fc: Quinta) => `/g/${fc.groupId}?tab=stats`;

/** Such as "Azul 2 × 1 Vermelho". */
export const scoreboard = (page: Page, name: string) =>
  page.getByRole("group", { name, exact: true });

export const team = (page: Page, colour: string) =>
  page.getByRole("group", { name: `Time ${colour}`, exact: true });

export async function checkInFirst(fc: Quinta, count: number): Promise<void> {
  await fc.at("13/05 19:55");
  for (const { id } of fc.range(1, count)) {
    await fc.p(1).do("checkIn", { membershipId: id, checkedIn: true });
  }
}

/** Azul is P01–P05, Vermelho P06–P10 and Verde P11–P15. */
export async function drawInOrder(fc: Quinta, count: number): Promise<void> {
  await checkInFirst(fc, 5 * count);
  const teams = Array.from({ length: count }, (_, shirt) =>
    fc.range(5 * shirt + 1, 5 * shirt + 5).map(({ id }) => id),
  );
  await fc.p(1).do("confirmDraw", { teams });
}

const tapPlayer = (page: Page, name: string) =>
  page
    .getByRole("group", { name: /^Time / })
    .getByRole("button", { name })
    .click();

export async function goal(page: Page, scorer: string, assister = "Sem assistência") {
  await tapPlayer(page, scorer);
  await button(page, "Gol").click();
  await page.getByRole("dialog").getByRole("button", { name: assister }).click();
}

/** Taps a player, and then one of the other choices in their sheet. */
export async function choose(page: Page, name: string, choice: RegExp) {
  await tapPlayer(page, name);
  await page.getByRole("dialog").getByRole("button", { name: choice }).click();
}

export async function endMatch(page: Page) {
  await button(page, "Encerrar").click();
  await button(page, "Confirmar resultado").click();
}
