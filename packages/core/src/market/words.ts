import { DATE_WORDS, formatMoney } from "../input";
import type { Language } from "../input";
import { addDays } from "../schedule/local-time";
import type { PublicCall } from "./public-views";

const NEAR = { pt: ["Hoje", "Amanhã"], en: ["Today", "Tomorrow"] };

type Summed = Pick<PublicCall, "date" | "startTime" | "venueName" | "priceCents">;

/** "Hoje 20h, Arena Pompeia, R$ 60": a call as its message and its page both begin. */
export function callHeadline(call: Summed, today: string, language: Language): string {
  const { date, startTime, venueName, priceCents } = call;
  const day =
    NEAR[language][[today, addDays(today, 1)].indexOf(date)] ?? DATE_WORDS[language].longDate(date);
  const time =
    language === "pt" ? startTime.replace(/^0?(\d+):(?:00|(\d\d))$/, "$1h$2") : startTime;
  return `${day} ${time}, ${venueName}, ${formatMoney(priceCents).replace(/,00$/, "").replace(" ", "\u00a0")}`;
}
