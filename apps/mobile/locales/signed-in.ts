import type { CommandName, RefusalCode } from "@pelada/core";
import i18next from "i18next";
import "./index";
import type { Language } from "./index";
import * as attendance from "./attendance";
import * as bookings from "./bookings";
import * as calendar from "./calendar";
import * as chat from "./chat";
import * as common from "./common";
import * as files from "./files";
import * as people from "./people";
import * as keepers from "./keepers";
import * as intro from "./intro";
import * as invite from "./invite";
import * as keeperMode from "./keeper-mode";
import * as links from "./links";
import * as lists from "./lists";
import * as market from "./market";
import * as members from "./members";
import * as money from "./money";
import * as night from "./night";
import * as notices from "./notices";
import * as plans from "./plans";
import * as schedule from "./schedule";
import * as settings from "./settings";
import * as signIn from "./sign-in";
import * as sync from "./sync";

/** Every text. Importing this file adds them to the few that index.ts starts with. */
const texts = (language: Language) => ({
  attendance: attendance[language],
  bookings: bookings[language],
  calendar: calendar[language],
  chat: chat[language],
  common: common[language],
  files: files[language],
  people: people[language],
  keepers: keepers[language],
  intro: intro[language],
  invite: invite[language],
  keeperMode: keeperMode[language],
  links: links[language],
  lists: lists[language],
  market: market[language],
  members: members[language],
  money: money[language],
  night: night[language],
  notices: notices[language],
  plans: plans[language],
  schedule: schedule[language],
  settings: settings[language],
  signIn: signIn[language],
  sync: sync[language],
  // The compiler checks that whatever core can say has its words.
  refusals: {
    ...sync[language].refusals,
    ...people[language].refusals,
    ...schedule[language].refusals,
    ...attendance[language].refusals,
    ...links[language].refusals,
    ...lists[language].refusals,
    ...money[language].refusals,
    ...plans[language].refusals,
    ...keepers[language].refusals,
    ...market[language].refusals,
    ...bookings[language].refusals,
    ...chat[language].refusals,
    ...night[language].refusals,
    ...notices[language].refusals,
  } satisfies Record<RefusalCode, string>,
  commands: {
    ...sync[language].commands,
    ...people[language].commands,
    ...schedule[language].commands,
    ...attendance[language].commands,
    ...links[language].commands,
    ...lists[language].commands,
    ...money[language].commands,
    ...plans[language].commands,
    ...keepers[language].commands,
    ...market[language].commands,
    ...bookings[language].commands,
    ...chat[language].commands,
    ...night[language].commands,
    ...notices[language].commands,
  } satisfies Record<CommandName, string>,
});

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof texts> };
  }
}

for (const language of ["pt", "en"] as const) {
  i18next.addResourceBundle(language, "translation", texts(language), false, true, {
    skipCopy: true,
  });
}
