import { join } from "node:path";
import type { Locator, Page } from "@playwright/test";
import { test as base, expect } from "../support/fixtures";
import { addTails, doubleTapFlaws } from "../taps/on-tour";
import { accessFlaws, visibleFlaws } from "./flaws";

export { expect };

const SMALL = { width: 360, height: 640 };
const LARGE = { width: 430, height: 932 };

/** In an order that changes one thing at a time, and ends where every test's steps are written. */
const PASSES = [
  ["pt-BR", LARGE],
  ["en", LARGE],
  ["en", SMALL],
  ["pt-BR", SMALL],
] as const;

const LONG_NAMES = [
  "Maximiliano Albuquerque de Vasconcellos",
  "Zé",
  "João Pedro Nascimento Figueiredo Júnior",
  "Ana Carolina",
  "Wanderleysson Bittencourt",
  "Dudu",
];

/** For `quinta`. Made-up names, some as long as a name can be; the nth ends in n. */
export const longNames = {
  profile: (n: number) => ({ name: `${LONG_NAMES[(n - 1) % 6]?.slice(0, 37) ?? ""} ${n}` }),
  group: {
    name: "Amigos da Quinta-Feira Futebol e Resenha",
    venueName: "Centro Esportivo Municipal Vila Leopoldina, quadra 2",
  },
};

/** The app follows the device's language, so it changes with no reload and sheets stay open. */
async function speak(page: Page, language: string): Promise<void> {
  await page.evaluate((value) => {
    if (document.documentElement.lang === value) return;
    Object.defineProperty(navigator, "languages", { value: [value], configurable: true });
    dispatchEvent(new Event("languagechange"));
  }, language);
  await page.waitForFunction((value) => document.documentElement.lang === value, language);
}

/** Lists and calendars measure themselves in one frame and are laid out in the next. */
const settle = (page: Page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );

/**
 * Waits for `sign`, then checks the page at both sizes and in both languages. `name` is the file
 * that draws the screen or sheet, then any state: "schedule/cancel-sheet with a keeper".
 * With SCREENSHOTS=FOLDER, it saves a picture of each pass there.
 */
export async function look(name: string, sign: Locator): Promise<void> {
  const page = sign.page();
  await expect(sign.first(), name).toBeVisible();
  for (const [language, size] of PASSES) {
    await page.setViewportSize(size);
    await speak(page, language);
    await settle(page);
    const pass = `${name} ${language.slice(0, 2)} ${size.width}`;
    await expect.soft.poll(() => visibleFlaws(page), { message: pass, timeout: 3000 }).toEqual([]);
    if (process.env.SCREENSHOTS) {
      const path = join(process.env.SCREENSHOTS, `${pass.replace(/\W+/g, "-")}.png`);
      await page.screenshot({ path });
    }
  }
  // Roles, names and contrast do not depend on the size or the language.
  expect.soft(await accessFlaws(page), name).toEqual([]);
  expect.soft(await doubleTapFlaws(page), `${name}, tapped twice`).toEqual([]);
}

/** Moves to another address as the browser's own buttons do, which is far quicker than loading it. */
export async function visit(page: Page, path: string): Promise<void> {
  await page.evaluate((address) => {
    history.pushState(null, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}

/** Chromium logs these itself, for a refused request or a lost signal that the app then handles. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection/;

/** The usual fixtures, where every press gets a second tap and a console error fails the test. */
export const test = base.extend({
  async open({ open }, provide) {
    const errors: string[] = [];
    await provide(async (who, path = "/", options) => {
      const page = await open(who, "about:blank", options);
      page.on("console", (message) => {
        const text = message.text();
        if (message.type() === "error" && !NETWORK_NOISE.test(text)) errors.push(text);
      });
      await addTails(page);
      await page.goto(path);
      return page;
    });
    expect(errors).toEqual([]);
  },
});
