import type { Page } from "@playwright/test";
import { button } from "../support/controls";
import { expect } from "../support/fixtures";

export const SIX_A_NIGHT = { players: 6, group: { playersPerTeam: 3, monthlyFeeCents: null } };

export const takeCash = (page: Page, name: string) =>
  button(page, new RegExp(`^${name} .*em dinheiro`)).click();

/** The badge goes only when nothing waits and nothing was refused. */
export const untilSent = (page: Page) =>
  expect(button(page, /Sem conexão|para enviar|não aceito/)).toHaveCount(0);
