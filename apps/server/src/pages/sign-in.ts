import { html } from "hono/html";
import { ApiError, profileFields, type Position } from "@pelada/core";
import { redeemCode, sendCode } from "../sign-in/codes";
import type { Html } from "./frame";
import { field, form as formOf, note } from "./parts";
import type { Form } from "./site";
import { Detour, type Visit } from "./visit";
import { errorText, WORDS } from "./words";

/** What a new account starts with. A `name` is used if the form has none. */
interface Newcomer {
  name?: string;
  position?: Position;
  isGoalkeeperFreelancer?: boolean;
}

export function contactField({ language, senders }: Visit, value?: string, error?: string) {
  const [only, other] = senders.channels;
  const kind = other || !only ? "both" : only;
  const label = WORDS[language].signIn.contact[kind];
  const inputmode = kind === "sms" ? "tel" : "email";
  return field({ name: "contact", label, value, error, inputmode, autocomplete: "username" });
}

export function nameField({ language }: Visit, value?: string, error?: string) {
  const label = WORDS[language].signIn.name;
  return field({ name: "name", label, value, error, autocomplete: "name", required: true });
}

/** Asks for one thing, and carries the rest of the form along. */
function ask(visit: Visit, form: Form, asked: string, content: Html): Detour {
  const { signIn, back } = WORDS[visit.language];
  const carried = Object.entries(form).filter(([name]) => ![asked, "code", "again"].includes(name));
  const body = html`<div class="card main">
      ${formOf(visit, content, Object.fromEntries(carried) as Record<string, string>)}
    </div>
    <a class="button text" href="">${back}</a>`;
  return new Detour({ heading: signIn.heading, body });
}

function askContact(visit: Visit, form: Form, error?: string): Detour {
  const button = html`<button>${WORDS[visit.language].signIn.send}</button>`;
  return ask(visit, form, "contact", html`${contactField(visit, form.contact, error)} ${button}`);
}

function askCode(visit: Visit, form: Form, { error, warning }: Record<string, string | undefined>) {
  const words = WORDS[visit.language].signIn;
  const code = { name: "code", inputmode: "numeric", autocomplete: "one-time-code" } as const;
  const content = html`${warning && note("warn", warning)}
    <p>${words.sent(form.contact ?? "")}</p>
    ${field({ ...code, label: words.code, error })}
    <button>${words.confirm}</button>
    <button class="text" name="again" value="1">${words.again}</button>`;
  return ask(visit, form, "code", content);
}

async function signIn(visit: Visit, form: Form): Promise<string> {
  const { language, credentials, reply } = visit;
  const words = WORDS[language];
  if (!visit.browser) {
    throw new Detour({ heading: words.trouble, body: note("bad", words.noCookies), status: 400 });
  }
  const { contact, code, again } = form;
  if (contact === undefined) throw askContact(visit, form);
  const asker = { address: visit.address, deviceKey: credentials.deviceKey(visit.request.headers) };
  const explained = (detour: (text: string) => Detour) => (error: unknown) => {
    throw error instanceof ApiError ? detour(errorText(error.body, language)) : error;
  };

  if (code === undefined || again) {
    const { accountsOnly } = await sendCode(visit, { contact, language }, asker).catch(
      explained((error) => askContact(visit, form, error)),
    );
    throw askCode(visit, form, { warning: accountsOnly ? words.signIn.accountsOnly : undefined });
  }
  const { token, userId } = await redeemCode(visit, { contact, code }, asker).catch(
    explained((error) => askCode(visit, form, { error })),
  );
  credentials.setCookie(reply, token);
  credentials.keepDeviceKey(reply, asker.deviceKey);
  return userId;
}

/**
 * For a `submit` that needs an account: gives its id. Until there is one it shows the next step
 * (contact, code, name), whose form comes back to the same `submit` with the first form's fields.
 * A first form that holds `contactField` and `nameField` leaves only the code to ask.
 */
export async function needAccount(visit: Visit, form: Form, newcomer: Newcomer = {}) {
  const userId = visit.userId ?? (await signIn(visit, form));
  if (await visit.sync.hasProfile(userId)) return userId;

  const { language } = visit;
  const { badName, confirm } = WORDS[language].signIn;
  const name = profileFields.shape.name.safeParse(form.name ?? newcomer.name).data;
  if (!name) {
    const input = nameField(visit, form.name, form.name === undefined ? undefined : badName);
    throw ask(visit, form, "name", html`${input} <button>${confirm}</button>`);
  }
  const { position = "MID", isGoalkeeperFreelancer = false } = newcomer;
  const whereabouts = { city: null, state: null, lat: null, lng: null };
  const profile = { name, nickname: "", position, isGoalkeeperFreelancer, language };
  const refusal = await visit.act(userId, "saveProfile", { ...profile, ...whereabouts });
  if (refusal) throw new Error(`A first profile was refused: ${refusal.code}`);
  return userId;
}
