import type { Change, Seating } from "../attendance/line-up";
import { hasFixedPlaces } from "../attendance/queues";
import { answerOf } from "../attendance/rewrite";
import type { Membership } from "../people/rows";
import { displayName } from "../people/views";
import { isRegular } from "../schedule/pattern";
import type { AcceptedLine } from "./apply";
import { ANSWER_GIVEN } from "./preview";
import type { Candidate, Preview, PreviewLine } from "./preview";
import { newStanding, standingOfNewcomer } from "./standings";
import type { Standing } from "./standings";

export type Spot = "going" | "waiting" | "declined" | "none";

/** Why a difference is left alone until the admin ticks it. */
export type Doubt = "ownAnswer" | "away" | "present" | "fixedPlace" | "losesStanding";

/** One way in which the pasted list and the app disagree about one person. */
export interface Difference {
  key: string;
  /** "missing" is on the app's list only, and "knockOn" moves only because others do. */
  kind: "line" | "missing" | "knockOn" | "standing";
  /** Its index among the preview's entries. */
  line?: number;
  /** Null for someone new. */
  person: Membership | null;
  from?: Spot;
  to?: Spot;
  inGoal?: boolean;
  hostName?: string | null;
  standing?: Standing;
  doubt?: Doubt;
  applied: boolean;
}

export const isPerson = (choice: PreviewLine["choice"]): choice is Candidate =>
  typeof choice === "object" && choice !== null;

/** A list that the app wrote is at least as new as the latest answer that it has right. */
function writtenAfter({ isShared, entries }: Preview): number {
  const times = entries.map(({ choice, verbatim, answer }) => {
    const attendance = isShared && verbatim && isPerson(choice) ? choice.attendance : undefined;
    return answerOf(attendance) === ANSWER_GIVEN[answer] ? (attendance?.answeredAt ?? 0) : 0;
  });
  return Math.max(0, ...times);
}

function doubtAbout({ attendance, ownAnswer }: Candidate, since: number): Doubt | undefined {
  if (attendance?.away) return "away";
  if (attendance?.checkedIn && answerOf(attendance) === "going") return "present";
  return ownAnswer && (attendance?.answeredAt ?? 0) > since ? "ownAnswer" : undefined;
}

/** Gathers the differences, and what accepting them sends. */
export class Tally {
  readonly differences: Difference[] = [];
  readonly people: AcceptedLine[] = [];
  readonly changes: Change[] = [];
  /** Who each line is, or will be. */
  readonly ids: (string | null)[];
  private readonly since: number;

  constructor(
    private readonly preview: Preview,
    private readonly flipped: ReadonlySet<string>,
    newId: () => string,
  ) {
    this.since = writtenAfter(preview);
    this.ids = preview.entries.map(({ choice }) =>
      isPerson(choice) ? choice.person.id : choice && choice !== "skip" ? newId() : null,
    );
  }

  private note(difference: Omit<Difference, "applied">): boolean {
    const applied = !difference.doubt !== this.flipped.has(difference.key);
    this.differences.push({ ...difference, applied });
    return applied;
  }

  private hostOf({ broughtBy }: PreviewLine) {
    if (!broughtBy) return undefined;
    if ("id" in broughtBy) return { id: broughtBy.id, name: displayName(broughtBy) };
    const [id, line] = [this.ids[broughtBy.line], this.preview.entries[broughtBy.line]];
    return id && line ? { id, name: line.name } : undefined;
  }

  private isRegular(standing: Standing): boolean {
    return !!this.preview.seating && isRegular(standing, this.preview.seating.game);
  }

  newcomer(line: PreviewLine, index: number, id: string): void {
    const { name, keeper } = line;
    const fields = { id, name, keeper, unlessAdded: line.standing === "new" };
    const isGuest = line.choice === "guest";
    const answer = isGuest ? "going" : ANSWER_GIVEN[line.answer];
    const host = isGuest ? this.hostOf(line) : undefined;
    const standing = isGuest ? undefined : standingOfNewcomer(this.preview, line);
    const told = { key: id, line: index, person: null, to: answer ?? "none", standing } as const;
    this.note({ ...told, kind: "line", hostName: host?.name });
    if (isGuest) this.people.push({ ...fields, kind: "guest", ...(host && { hostId: host.id }) });
    else this.people.push({ ...fields, ...standing, kind: "nameOnly", answer });
    const regular = !!standing && this.isRegular(standing);
    this.changes.push({ id, onList: answer === "going", inGoal: keeper, regular });
  }

  /** Gives whether they are a regular afterwards. */
  standing(line: PreviewLine, index: number, person: Membership): boolean {
    const { seating, setsBilling } = this.preview;
    const about = { kind: "standing", line: index, person } as const;
    if (!seating && line.keeper && person.kind === "nameOnly" && person.position !== "GK") {
      this.note({ ...about, key: `position/${person.id}`, inGoal: true });
    }
    const standing = setsBilling && newStanding(this.preview, line, person);
    if (!standing) return this.isRegular(person);
    const doubt = line.billing === "daily" ? "losesStanding" : undefined;
    const applied = this.note({ ...about, key: `billing/${person.id}`, standing, doubt });
    return this.isRegular(applied ? standing : person);
  }

  known(line: PreviewLine, index: number, candidate: Candidate): void {
    const { person, attendance } = candidate;
    const { id } = person;
    const regular = this.standing(line, index, person);
    if (!this.preview.seating || person.kind === "keeper") return;
    const given = ANSWER_GIVEN[line.answer];
    const answer = given === answerOf(attendance) ? null : given;
    const wasInGoal = attendance?.inGoal ?? person.position === "GK";
    const saysSide = given === "going" && (line.keeper || this.preview.has.keepers);
    const inGoal = saysSide && line.keeper !== wasInGoal ? line.keeper : undefined;
    const host = person.kind === "guest" ? this.hostOf(line) : undefined;
    const newHost = host?.id === person.hostId ? undefined : host;
    const unchanged = { id, inGoal: wasInGoal, regular };
    const applied =
      (answer ?? inGoal ?? newHost) !== undefined || line.teaches
        ? this.note({
            ...{ key: id, kind: "line", line: index, person, inGoal, hostName: newHost?.name },
            to: answer ?? undefined,
            doubt: answer ? doubtAbout(candidate, this.since) : undefined,
          })
        : false;
    const onList = answer ? answer === "going" : undefined;
    this.changes.push(applied ? { id, onList, inGoal: inGoal ?? wasInGoal, regular } : unchanged);
    if (!applied) return;
    this.people.push({
      ...{ kind: "known", id, answer, inGoal, hostId: newHost?.id },
      alias: line.teaches ? line.name : undefined,
      sawAnswerOf: attendance?.answeredAt ?? 0,
    });
  }

  missing(candidate: Candidate, { game }: Seating): void {
    const { person, attendance } = candidate;
    const { id } = person;
    const regular = this.isRegular(person);
    // With no answer, a regular would be put straight back on.
    const isFixed = regular && hasFixedPlaces(game);
    const answer = isFixed ? "declined" : "none";
    const unasked = isFixed && !this.preview.isShared ? "fixedPlace" : undefined;
    const doubt = doubtAbout(candidate, this.since) ?? unasked;
    if (!this.note({ key: id, kind: "missing", person, to: answer, doubt })) return;
    this.people.push({ kind: "known", id, answer, sawAnswerOf: attendance?.answeredAt ?? 0 });
    this.changes.push({ id, onList: false, inGoal: false, regular });
  }
}
