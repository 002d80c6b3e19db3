import { hash } from "node:crypto";
import { html, raw } from "hono/html";
import type { Language } from "@pelada/core";
import { STYLES } from "./look";
import { WORDS } from "./words";

/** Made only by the `html` tag, which escapes whatever is put in it. */
export type Html = ReturnType<typeof html>;

export interface Page {
  /** The line above the heading, such as the group's name. */
  over?: string;
  heading: string;
  /** The lines below it. */
  under?: readonly string[];
  body: Html;
  /** The tab's title and a chat's card for the link. It must hold no name and no amount. */
  preview?: { title: string; description: string };
  status?: number;
}

const STYLE_TAG = raw(`<style>${STYLES}</style>`);

export const PAGE_HEADERS = {
  "content-security-policy": [
    "default-src 'none'",
    `style-src 'sha256-${hash("sha256", STYLES, "base64")}'`,
    "img-src data:",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join(";"),
  // A page's address is its secret.
  "referrer-policy": "no-referrer",
  "x-robots-tag": "noindex, nofollow, noarchive",
};

const contentOf = ({ over, heading, under = [], body }: Page) =>
  html`<header>
      <div>
        <div class="band"><span>${over}</span><b>Pelada</b></div>
        <h1>${heading}</h1>
        ${under.map((line) => html`<p>${line}</p>`)}
      </div>
    </header>
    <main>${body}</main>`;

/** The whole document, which asks the server for nothing more. A previewer gets only its head. */
export async function documentOf(
  page: Page,
  reader: { language: Language; origin: string; isPreviewer: boolean },
): Promise<string> {
  const { title, description } = page.preview ?? WORDS[reader.language].preview;
  const document = await html`<!doctype html>
    <html lang="${reader.language === "pt" ? "pt-BR" : "en"}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="theme-color" content="#060B28" />
        <title>${title}</title>
        <meta property="og:site_name" content="Pelada" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta property="og:image" content="${reader.origin}/og.png" />
        <link rel="icon" href="data:," />
        ${STYLE_TAG}
      </head>
      <body>
        ${!reader.isPreviewer && contentOf(page)}
      </body>
    </html>`;
  return document.toString();
}
