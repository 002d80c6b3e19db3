import { linkedGroup } from "../../apps/server/src/testing/linked-group";
import { test as base } from "../support/fixtures";
import type { Page } from "@playwright/test";

export { expect } from "../support/fixtures";

type Options = Parameters<typeof linkedGroup>[2];

export const test = base.extend<{
  /** Quinta FC on 11/05, with these members who have no account. */
  group: (names: string[], options?: Options) => ReturnType<typeof linkedGroup>;
  /** Opens a link on a phone of its own, which runs no script. */
  tapLink: (link: string, who?: { contact: string }) => Promise<Page>;
}>({
  group: ({ stage }, provide) =>
    provide((names, options) => linkedGroup(stage.backend, names, options)),
  tapLink: ({ open }, provide) =>
    provide((link, who) => open(who ?? null, link, { javaScriptEnabled: false })),
});
