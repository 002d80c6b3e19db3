import type { Sight } from "../engine/query";
import type { Language } from "../input/language";
import type { Facts } from "./facts";
import type { Action } from "./message";
import type { PlainTerms, Terms } from "./terms";

/** One matter that a notice moves from one state to another, such as a game from on to off. */
export interface Turn {
  of: string;
  from: string;
  to: string;
}

/** How a notice that stays unseen goes to its person's contact, by SMS or e-mail. */
interface Urgency<F> extends Record<Language, (terms: PlainTerms) => string> {
  /** Asked as it is sent. Without it, every notice of the kind is urgent. */
  if?(facts: F, at: Pick<Sight, "db" | "now">): boolean;
  /** Of unseen notices on one matter only the last goes, and none if it ends as it began. */
  turns?(facts: F): Turn[];
  /** For a kind that strangers can cause: the most messages that it brings a person in a day. */
  perDay?: number;
}

/** How a notice that can wait goes by e-mail, if it stays unseen. */
interface Mailing extends Record<Language, (terms: PlainTerms) => string> {
  /** What its link is for. Of those that ask the same about one game, only the last goes. */
  action: Action;
}

interface Declaration<F> {
  pt(terms: Terms, facts: F): string;
  en(terms: Terms, facts: F): string;
  urgent?: Urgency<F>;
  mail?: Mailing;
  /** Whether it is still true for its person. Once not, it is not sent, and a reminder is not new. */
  holds?(facts: F, sight: Sight): boolean;
  /** Its switch in the settings. Its name must start with "reminder_". */
  reminder?: Record<Language, string> & { adminsOnly?: true };
  /** Nobody is told the same facts twice. */
  once?: true;
  /**
   * For a kind that one person can cause at will: how many of theirs about one game someone gets
   * in a day. Further ones rewrite the last, and send no message.
   */
  repeats?: number;
  /** What its person did that led to this one, by id. Repeats are counted afresh for each. */
  promptedBy?(facts: F, at: Pick<Sight, "db" | "now">): string | null;
  /** Also reaches whoever is acting, who would not otherwise learn of it. */
  actorToo?: true;
  /** About an invite, but a tap leads to its game. */
  opensGame?: true;
}

/** All that there is to know about one kind of notice. */
export interface Kind<F extends Facts = Facts> extends Declaration<F> {
  name: string;
}

export const kind = <F extends Facts>(declaration: Declaration<F>) => declaration;

/** A topic's kinds, by the names that they are stored under. */
export function kinds<All extends Record<string, Declaration<Facts>>>(all: All) {
  const named = Object.entries(all).map(([name, declaration]) => [name, { ...declaration, name }]);
  return Object.fromEntries(named) as {
    [Name in keyof All]: All[Name] extends Declaration<infer F extends Facts> ? Kind<F> : never;
  };
}
