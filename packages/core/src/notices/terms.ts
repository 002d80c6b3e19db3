import { DATE_WORDS } from "../input/date-words";
import type { Language } from "../input/language";
import { formatMoney } from "../input/money";
import type { Facts, GameDetails } from "./facts";

/** A notice's facts in words that no user wrote, which is all that may leave by SMS or e-mail. */
export interface PlainTerms {
  when: string;
  /** When the game was to be, if it moved. */
  movedFrom: string | null;
  hasNewVenue: boolean;
  from: string;
  to: string;
  amount: string;
}

/** As they are now, since a notice keeps none. */
export interface Names {
  group: string;
  person: string;
  keeper: string;
}

export interface Terms extends PlainTerms, Names {
  /** With the new length and capacity, if those changed. */
  venue: string;
  /** " Antes: …", with what changed, or nothing. */
  before: string;
}

const WORDS = {
  pt: {
    date: "data não registrada",
    venue: "local não registrado",
    group: "grupo",
    person: "Alguém",
    keeper: "O goleiro",
    before: "Antes",
    places: "vagas",
  },
  en: {
    date: "an unrecorded date",
    venue: "an unrecorded venue",
    group: "a group",
    person: "Someone",
    keeper: "The keeper",
    before: "Before",
    places: "places",
  },
};

function plain(facts: Facts, language: Language, style: "dateAndTime" | "terseDateAndTime") {
  const { was = {}, cents } = facts;
  const [dates, unknown] = [DATE_WORDS[language], WORDS[language].date];
  const whenOf = ({ date, startTime }: GameDetails) =>
    date && startTime ? dates[style](date, startTime) : unknown;
  const day = (date?: string) => (date ? dates.dayAndMonth(date) : unknown);
  return {
    when: whenOf(facts),
    movedFrom: was.date || was.startTime ? whenOf({ ...facts, ...was }) : null,
    hasNewVenue: was.venueName !== undefined,
    from: day(facts.from),
    to: day(facts.to),
    amount: cents === undefined ? "" : formatMoney(cents),
  };
}

export const plainTermsOf = (facts: Facts, language: Language): PlainTerms =>
  plain(facts, language, "terseDateAndTime");

export function termsOf(facts: Facts, names: Partial<Names>, language: Language): Terms {
  const words = WORDS[language];
  const terms = plain(facts, language, "dateAndTime");
  const { venueName, durationMin, capacity } = facts.was ?? {};
  const earlier = [
    terms.movedFrom,
    venueName,
    durationMin && `${durationMin} min`,
    capacity && `${capacity} ${words.places}`,
  ].filter(Boolean);
  const figures = [
    durationMin && facts.durationMin && `${facts.durationMin} min`,
    capacity && facts.capacity && `${facts.capacity} ${words.places}`,
  ].filter(Boolean);
  return {
    ...terms,
    group: names.group ?? words.group,
    person: names.person ?? words.person,
    keeper: names.keeper ?? words.keeper,
    venue: [facts.venueName ?? words.venue, ...figures].join(", "),
    before: earlier.length > 0 ? ` ${words.before}: ${earlier.join(", ")}.` : "",
  };
}
