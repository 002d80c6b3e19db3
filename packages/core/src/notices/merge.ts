import type { Facts } from "./facts";
import type { Kind, Turn } from "./kind";
import type { Notice } from "./rows";

export interface Told {
  notice: Notice;
  kind: Kind;
}

interface Matter extends Turn {
  last: Told;
  /** The details as the person last knew them. */
  was: Facts["was"];
}

/** With no turns of its own, a notice only overtakes those that say or ask the same of one thing. */
function turnsOf({ notice, kind }: Told): Turn[] {
  const { sessionId, inviteId, membershipId } = notice.details;
  const asks = kind.mail?.action ?? "see";
  const of = [asks === "see" ? kind.name : asks, sessionId, inviteId, membershipId].join();
  return kind.urgent?.turns?.(notice.details) ?? [{ of, from: "untold", to: "told" }];
}

/** What a person has yet to learn from these notices, which come oldest first. */
export function merged(all: readonly Told[]): Told[] {
  const matters = new Map<string, Matter>();
  for (const last of all) {
    const { seenAt, details } = last.notice;
    for (const turn of turnsOf(last)) {
      const earlier = matters.get(turn.of);
      const was = details.was && { ...details.was, ...earlier?.was };
      if (seenAt !== null) matters.delete(turn.of);
      else matters.set(turn.of, { ...turn, from: earlier?.from ?? turn.from, last, was });
    }
  }
  const open = [...matters.values()].filter(({ from, to }) => from !== to);
  return all.flatMap((told) => {
    const matter = open.find(({ last }) => last === told);
    if (!matter?.was) return matter ? told : [];
    const { notice, kind } = told;
    const details = { ...notice.details, was: matter.was };
    return { kind, notice: { ...notice, details } };
  });
}
