import { html, raw } from "hono/html";
import { toString as drawQr } from "qrcode";
import { formatPixKey, pixCodeOf, type PixCodeInput } from "@pelada/core";
import type { Html, Page } from "./frame";
import type { Visit } from "./visit";
import { WORDS } from "./words";

export const SEAL_FIELD = "seal";

export const note = (tone: "plain" | "good" | "warn" | "bad", text: string) =>
  html`<p class="note ${tone}" role="${tone === "bad" ? "alert" : "status"}">${text}</p>`;

/** Posts to the page's own address, with these hidden fields. Every form is made by this. */
export function form(visit: Visit, content: Html, hidden: Record<string, string> = {}): Html {
  const fields = Object.entries({ ...hidden, [SEAL_FIELD]: visit.seal });
  return html`<form method="post">
    ${fields.map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
    ${content}
  </form>`;
}

export interface Field {
  name: string;
  label: string;
  value?: string;
  error?: string;
  required?: boolean;
  type?: "text" | "date" | "time";
  inputmode?: "text" | "numeric" | "decimal" | "email" | "tel";
  autocomplete?: string;
}

export const field = ({ name, label, value, error, required, ...kind }: Field) =>
  html`<label class="field">
    ${label}
    <input
      name="${name}"
      value="${value}"
      type="${kind.type ?? "text"}"
      inputmode="${kind.inputmode ?? "text"}"
      autocomplete="${kind.autocomplete ?? "off"}"
      ${required && "required"}
    />
    ${error && html`<span role="alert">${error}</span>`}
  </label>`;

export const row = (label: string, value: string, total = false) =>
  html`<p class="row ${total && "total"}"><span>${label}</span><span>${value}</span></p>`;

/** With no script there is no Copy button, so one touch selects the whole code. */
export async function pixCode({ language }: Visit, pix: PixCodeInput, afterPaying?: Html) {
  const words = WORDS[language].pix;
  const code = pixCodeOf(pix);
  return html`<h2>${words.copyAndPaste}</h2>
    <p class="muted">${words.how}</p>
    <p class="code">${code}</p>
    ${row(words.payee, pix.name)} ${row(words.key, formatPixKey(pix.key))} ${afterPaying}
    <div class="qr" role="img" aria-label="${words.qr}">
      ${raw(await drawQr(code, { type: "svg", margin: 2 }))}
    </div>`;
}

/** A secret that never was looks the same as one that was revoked. */
export function gone({ language }: Pick<Visit, "language">): Page {
  const { heading, text, personal } = WORDS[language].gone;
  const body = html`<section class="card">
    <p>${text}</p>
    <p class="muted">${personal}</p>
  </section>`;
  return { heading, body, status: 404 };
}
