import { html } from "hono/html";
import { noticeSettingsView } from "@pelada/core";
import { findMessageLink, MESSAGE_PAGES } from "../../notices/message-links";
import { setWanted } from "../../notices/unsubscribing";
import { form, gone, note } from "../parts";
import type { PageRoute } from "../site";
import { MESSAGE_WORDS } from "./words";

export const stopRoute: PageRoute = {
  path: `${MESSAGE_PAGES.stop}/:secret`,

  async show(visit) {
    const { database, params, clock, sync, language } = visit;
    const link = await findMessageLink(database, params.secret ?? "", "stop", clock());
    if (!link) return gone(visit);
    const { userId, urgent } = link;
    const settings = await sync.look((db, now) => noticeSettingsView({ db, userId, now }));
    const isOn = urgent ? settings.urgentByContact : !settings.mailOff;
    const words = MESSAGE_WORDS[language].stop;
    const content = html`<h2>${words.what[urgent ? "urgent" : "mail"]}</h2>
      ${!isOn && note("good", words.done)}
      <p class="muted">${words.inApp}</p>
      <button class="${!isOn && "outline"}">${isOn ? words.button : words.undo}</button>`;
    const switched = form(visit, content, { on: isOn ? "0" : "1" });
    return { heading: words.heading, body: html`<section class="card main">${switched}</section>` };
  },

  async submit(visit, { on }) {
    const found = await setWanted(visit, visit.params.secret ?? "", on === "1");
    return found ? { redirect: visit.path } : gone(visit);
  },
};
