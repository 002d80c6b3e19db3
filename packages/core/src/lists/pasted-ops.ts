import type { Reconciled } from "./reconcile";

/** The commands, in order, that carry out a preview of a game's list or, with no game, of names. */
export function pastedOps(
  { differences, people, order, reorders }: Reconciled,
  { groupId, sessionId }: { groupId: string; sessionId?: string },
) {
  const applied = differences.filter((each) => each.applied);
  const standings = applied.flatMap(({ kind, person, standing }) => {
    if (kind !== "standing" || !person) return [];
    const who = { groupId, membershipId: person.id };
    return standing
      ? ({ command: "setBilling", input: { ...who, ...standing } } as const)
      : ({ command: "setPosition", input: { ...who, position: "GK" } } as const);
  });
  if (!reorders && applied.length === standings.length) return standings;
  const newcomers = people.filter((line) => line.kind === "nameOnly");
  return [
    ...standings,
    sessionId
      ? ({ command: "applyPastedList", input: { groupId, sessionId, people, order } } as const)
      : ({ command: "addNameOnlyMembers", input: { groupId, people: newcomers } } as const),
  ];
}
