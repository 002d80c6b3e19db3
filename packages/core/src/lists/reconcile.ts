import { lineUp, withChanges } from "../attendance/line-up";
import type { Order, Seat, Seating } from "../attendance/line-up";
import { sideOnList } from "../attendance/queues";
import { answerOf } from "../attendance/rewrite";
import type { Given } from "../attendance/rewrite";
import type { AcceptedLine } from "./apply";
import type { Candidate, Preview, PreviewLine } from "./preview";
import { isPerson, Tally } from "./tally";
import type { Difference, Spot } from "./tally";

export interface Reconciled {
  differences: Difference[];
  /** Those who stay where they are change their order. */
  reorders: boolean;
  /** The input of `applyPastedList`, or of `addNameOnlyMembers` if there is no game. */
  people: AcceptedLine[];
  order: Order & { ids: string[] };
}

const spotOf = (seat: Seat | undefined, answer: Given): Spot =>
  seat ? (seat.confirmed ? "going" : "waiting") : answer;

/** On the app's list and not on this one, which may be only a part: the absentees, or the line. */
function missingFrom({ entries, everyone, has }: Preview, { game, seats }: Seating): Candidate[] {
  const named = new Set(entries.flatMap(({ choice, candidates }) => choice ?? candidates));
  const players = entries.filter(({ answer }) => answer === "in" || answer === "none");
  const hasLine = players.some(({ keeper }) => !keeper);
  const hasGoal = has.keepers || (hasLine && players.some(({ keeper }) => keeper));
  return seats
    .filter((seat) => (sideOnList(game, seat) === "goal" ? hasGoal : hasLine))
    .flatMap(({ id }) => everyone.filter((each) => each.person.id === id && !named.has(each)));
}

function orderOf({ entries, has, isShared }: Preview, ids: (string | null)[]) {
  const under = (answer: PreviewLine["answer"]) =>
    entries.flatMap((line, index) => (line.answer === answer ? (ids[index] ?? []) : []));
  const playing = under("in");
  // A plain sign-up list does not say who has a place, so the group's rule does.
  const saysWhoPlays = has.waitlist || isShared;
  return {
    ids: [...playing, ...under("waitlist")],
    ...(saysWhoPlays && { playing: playing.length }),
  };
}

/** Whether any two who stay in one queue change places. */
function changesOrder(game: Seating["game"], before: Seat[], after: Seat[]): boolean {
  const keyOf = (seat: Seat) => `${sideOnList(game, seat)}/${seat.confirmed}/${seat.id}`;
  const stayers = (list: Seat[], other: Seat[]) => {
    const others = new Set(other.map(keyOf));
    const staying = list.filter((seat) => others.has(keyOf(seat)));
    return staying.sort((a, b) => Number(b.confirmed) - Number(a.confirmed)).map(keyOf);
  };
  return stayers(before, after).join() !== stayers(after, before).join();
}

/** Says where everyone stood and will stand, and adds those who only change between the two lists. */
function withSpots(preview: Preview, tally: Tally, before: Seat[], after: Seat[]): Difference[] {
  const spots = (id: string | null | undefined, answer: Given, to?: Spot) => ({
    from: spotOf(
      before.find((seat) => seat.id === id),
      answer,
    ),
    to: spotOf(
      after.find((seat) => seat.id === id),
      to === "waiting" ? "going" : (to ?? answer),
    ),
  });
  const answers = new Map(
    preview.everyone.map((each) => [each.person.id, answerOf(each.attendance)]),
  );
  const told = tally.differences.map((difference) => {
    if (difference.kind === "standing") return difference;
    const { from, to } = spots(
      difference.key,
      answers.get(difference.key) ?? "none",
      difference.to,
    );
    return { ...difference, from, to: difference.applied ? to : difference.to };
  });
  const moved = preview.everyone.flatMap(({ person, attendance }): Difference[] => {
    const { from, to } = spots(person.id, answerOf(attendance));
    if (from === to || told.some(({ key, applied }) => key === person.id && applied)) return [];
    const line = tally.ids.indexOf(person.id);
    const about = line < 0 ? ({ kind: "knockOn" } as const) : ({ kind: "line", line } as const);
    return [{ ...about, key: `moved/${person.id}`, person, from, to, applied: true }];
  });
  return [...told, ...moved];
}

/**
 * Every difference between a preview and the app, and what makes them agree: nothing, for a list
 * pasted twice. `flipped` has the keys of those that the admin ticked or unticked.
 */
export function reconcile(
  preview: Preview,
  newId: () => string,
  flipped: ReadonlySet<string> = new Set(),
): Reconciled {
  const tally = new Tally(preview, flipped, newId);
  for (const [index, line] of preview.entries.entries()) {
    const id = tally.ids[index];
    if (isPerson(line.choice)) tally.known(line, index, line.choice);
    else if (id) tally.newcomer(line, index, id);
  }
  const { seating } = preview;
  const order = orderOf(preview, tally.ids);
  const { people, differences } = tally;
  if (!seating) return { differences, people, order, reorders: false };

  for (const candidate of missingFrom(preview, seating)) tally.missing(candidate, seating);
  // Answers that are still on their way count as placed, as they do in the shared text.
  const before = lineUp(seating);
  const after = lineUp(withChanges(seating, tally.changes), order);
  return {
    ...{ people, order, differences: withSpots(preview, tally, before, after) },
    reorders: changesOrder(seating.game, before, after),
  };
}
