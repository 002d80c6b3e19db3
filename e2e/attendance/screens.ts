import type { Quinta } from "@pelada/core/testing";
import type { Page } from "@playwright/test";

export const gamePath = (fc: Quinta) => `/g/${fc.groupId}/game/${fc.sessionId}`;
export const checkInPath = (fc: Quinta) => `${gamePath(fc)}/check-in`;

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
export const filter = (page: Page, name: string) => page.getByRole("radio", { name, exact: true });
export const row = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });
