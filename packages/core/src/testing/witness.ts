import type { Reader } from "../engine/query";
import type { RefusalCode } from "../engine/refusal";
import { extraChargeIdOf } from "../money/extras";
import { whoIs } from "../night/people";
import { groupIdOf, membershipIdOf } from "../people/rows";
import { isAdmin } from "../people/viewer";
import type { CommandName, InputOf } from "../rulebook";
import type { Op, OpResult } from "../sync/protocol";
import { commandOf } from "../sync/step";
import type { Backend } from "./backend";
import type { Phone } from "./phone";
import { must } from "./play";
import { Till } from "./till";

/** What someone who is not an admin may be told, now that the group's rules or their role changed. */
const LACKS_THE_RIGHT: RefusalCode[] = [
  "not_a_member",
  "not_allowed",
  "guests_not_allowed",
  "one_guest_each",
  "list_not_open",
  "list_closed",
];

/** A record as its user made it. */
interface Made<Input = Record<string, unknown>> {
  command: string;
  input: Input;
  userId: string;
  groupId: string;
  /** Of the game, as the phone showed it. */
  date: string | undefined;
}

type Trace<Name extends CommandName> = (db: Reader, made: Made<InputOf<Name>>) => boolean;

const exists = (db: Reader, { id }: { id: string }) => !!whoIs(db, id);

const nightsOf = (db: Reader, { groupId, date }: Made<object>) =>
  db.where("sessions", { groupId, date });

const hasMatch = (db: Reader, sessionId: string, number: number) =>
  db.where("matches", { sessionId, number }).length > 0;

/** How each record shows on the server, whatever was done after it. */
const TRACES: { [Name in CommandName]?: Trace<Name> } = {
  addGame: (db, { input }) => !!db.get("sessions", input.id),
  addGuest: (db, { input }) => exists(db, { id: input.guestId }),
  addNameOnlyMembers: (db, { input }) => input.people.every((each) => exists(db, each)),
  applyPastedList: (db, { input }) => input.people.every((each) => exists(db, each)),
  addExpense: (db, { input }) => !!db.get("expenses", input.expenseId),
  addIncome: (db, { input }) => !!db.get("incomes", input.incomeId),
  payBack: (db, { input }) => !!db.get("charges", input.refundId),
  addCharges: (db, { input }) =>
    input.people.every((each) => db.get("charges", extraChargeIdOf(input.key, each.membershipId))),
  sendMessage: (db, { input }) => !!db.get("messages", input.id),
  deleteMessage: (db, { input }) => !db.get("messages", input.id)?.text,
  startMatch: (db, made) =>
    nightsOf(db, made).some(({ id }) => hasMatch(db, id, made.input.number)),
  recordGoal: (db, made) =>
    nightsOf(db, made).some(
      ({ id }) => id === db.get("matchEvents", made.input.eventId)?.sessionId,
    ),
  undoEvent: (db, { input }) => !!db.get("matchEvents", input.eventId)?.deleted,
  strikeEvent: (db, { input }) => !!db.get("matchEvents", input.eventId)?.deleted,
  endMatch: (db, made) =>
    nightsOf(db, made).some(
      (game) =>
        game.cancelledAt === null && game.hasResult && hasMatch(db, game.id, made.input.number),
    ),
};

/** Who is checked in or out by this record. */
function atTheDoor({ command, input }: Made): string[] {
  if (command === "checkInMany") return input.membershipIds as string[];
  if (command === "addGuest" && input.checkedIn) return [input.guestId as string];
  return command === "checkIn" ? [input.membershipId as string] : [];
}

/** As the app sends one: marked, or straight after checking the same people in. */
function isUndo(made: Made, records: Made[]): boolean {
  const previous = records
    .slice(0, records.indexOf(made))
    .findLast(({ userId }) => userId === made.userId);
  const isAll =
    made.command === "checkInMany" && previous?.input.membershipIds === made.input.membershipIds;
  return isAll || !!made.input.undoes;
}

const wasCalledOff = ({ input: { sessionId, number } }: Made, records: Made[]) =>
  records.some(
    ({ command, input }) =>
      command === "callOffMatch" && input.sessionId === sessionId && input.number === number,
  );

/** The simulation's law of records: each one made by someone who kept the right is on the server. */
export class Witness {
  private readonly made = new Map<string, Made>();
  private readonly accepted = new Set<Made>();
  /** A user and a group: once one record is rightly refused, those that build on it fail too. */
  private readonly lostTheRight = new Set<string>();

  private readonly till: Till;

  /** `db` is the server's rows. */
  constructor(private readonly db: Reader) {
    this.till = new Till(db);
  }

  tapped({ userId, rows }: Phone, op: Op): void {
    if (commandOf(op)?.kind !== "record") return;
    const input = op.input as Record<string, unknown> &
      Partial<Record<"groupId" | "sessionId" | "inviteId" | "key", string>>;
    const groupId =
      input.groupId ??
      rows.get("invites", input.inviteId ?? "")?.groupId ??
      groupIdOf(userId, input.key ?? "");
    const date = rows.get("sessions", input.sessionId ?? "")?.date;
    this.made.set(op.id, { command: op.command, input, userId, groupId, date });
  }

  /** The backend, with the witness hearing each of its answers. */
  beside(backend: Backend): Backend {
    const sync: Backend["service"]["sync"] = async (...request) => {
      const response = await backend.service.sync(...request);
      this.answered(response.results);
      return response;
    };
    return { ...backend, service: { ...backend.service, sync } };
  }

  private answered(results: OpResult[]): void {
    for (const { id, refusal } of results) {
      const made = this.made.get(id);
      if (!made) continue;
      this.made.delete(id);
      if (refusal) this.judge(made, refusal.code);
      else {
        this.accepted.add(made);
        this.till.accepted(made);
      }
    }
  }

  private judge({ command, input, userId, groupId }: Made, code: RefusalCode): void {
    const me = this.db.get("memberships", membershipIdOf(groupId, userId));
    // A booking is hidden from all but its keeper and the admins.
    const booking = this.db.get("invites", (input.inviteId ?? input.weeklyId ?? "") as string);
    const isHidden = code === "not_found" && !!booking && booking.keeperId !== userId;
    const rightly =
      code === "pro_required" ||
      (!(me && isAdmin(me)) && (isHidden || LACKS_THE_RIGHT.includes(code)));
    if (rightly) this.lostTheRight.add(userId + groupId);
    must(
      this.lostTheRight.has(userId + groupId) || code === "chat_blocked",
      `a record is refused only for a right, but ${command} got ${code}`,
    );
  }

  check(): void {
    this.till.check();
    // A group goes with the account of its last member.
    const records = [...this.accepted].filter(({ groupId }) => this.db.get("groups", groupId));
    for (const made of records) {
      if (made.command === "endMatch" && wasCalledOff(made, records)) continue;
      const trace = TRACES[made.command as CommandName] as
        ((db: Reader, made: Made) => boolean) | undefined;
      must(trace?.(this.db, made) ?? true, `${made.command} is on the server, on its own date`);
      for (const id of made.input.checkedIn ? atTheDoor(made) : [])
        this.checkArrival(made, id, records);
    }
  }

  /** Only its author's undo, a check-out, a new date or being hired as keeper ends a check-in. */
  private checkArrival(made: Made, membershipId: string, records: Made[]): void {
    const { db } = this;
    const person = whoIs(db, membershipId);
    const sessionId = made.input.sessionId as string;
    const isOut = records.some(
      (other) =>
        !other.input.checkedIn &&
        (other.userId === made.userId || !isUndo(other, records)) &&
        atTheDoor(other).some((id) => whoIs(db, id) === person),
    );
    const wasMoved = db.get("sessions", sessionId)?.revision !== 0;
    const wasHired = db
      .where("invites", { sessionId })
      .some(({ keeperId }) => keeperId === person?.userId);
    if (isOut || wasMoved || wasHired) return;
    const isThere = nightsOf(db, made).some(
      ({ id }) =>
        db.where("attendances", { sessionId: id, membershipId: person?.id, checkedIn: true })
          .length,
    );
    must(isThere, "a check-in outlives another admin's undo");
  }
}
