import type { Reader } from "../engine/query";
import { column } from "../engine/table";
import { centsOf } from "../money/ledger";
import { isReversed } from "../money/receipts";
import { paymentIdOf } from "../money/rows";
import type { Method } from "../money/rows";
import type { SeenCharge } from "../money/seen";
import { whoIs } from "../night/people";
import type { InputOf } from "../rulebook";
import { must } from "./play";

/** An admin's word that they were handed money. */
interface Mark {
  id: string;
  groupId: string;
  userId: string;
  cents: number;
  method: Method;
  /** Marks that share it are the same money, unless one admin knew of the other's. */
  matter: string;
  knew: readonly string[];
}

type Accepted = { command: string; input: object; userId: string; groupId: string };

/** The simulation's law of money: the cash recorded equals the cash taken. It counts from the taps. */
export class Till {
  private readonly marks = new Map<string, Mark>();
  private readonly undone = new Set<string>();
  /** Marks that an admin said were money of their own. */
  private readonly apart = new Set<string>();

  /** `db` is the server's rows. */
  constructor(private readonly db: Reader) {}

  accepted({ command, input, userId, groupId }: Accepted): void {
    if (command === "markPaid") {
      const { markId = "", method = "cash", charges } = input as InputOf<"markPaid">;
      charges.forEach((seen, line) => {
        const id = paymentIdOf(markId, line);
        const matter = [this.chargeOf(seen) ?? id, seen.cents, method].join();
        this.marks.set(id, { ...seen, id, groupId, userId, method, matter });
      });
    } else if (command === "takeAdvance") {
      const { paymentId: id, cents, method } = input as InputOf<"takeAdvance">;
      this.marks.set(id, { id, groupId, userId, cents, method, matter: id, knew: [] });
    } else if (command === "settleSecondMark") {
      const { markId, same } = input as InputOf<"settleSecondMark">;
      if (!same) this.apart.add(markId);
    } else if (command === "undoPayments") {
      const { paymentIds, own } = input as InputOf<"undoPayments">;
      const leftToOwner = this.db
        .where("notices", { kind: "undo_came_late", userId })
        .map(({ details }) => column(details, "markId"));
      for (const id of paymentIds) {
        if (leftToOwner.includes(id)) continue;
        if (!own || this.marks.get(id)?.userId === userId) this.undone.add(id);
      }
    }
  }

  /** Two phones may give one person, and so their charge for a game, different ids. */
  private chargeOf({ chargeId, sessionId, membershipId }: SeenCharge): string | undefined {
    if (this.db.get("charges", chargeId) || !sessionId) return this.db.get("charges", chargeId)?.id;
    const person = whoIs(this.db, membershipId ?? "")?.id;
    const [charge] = this.db.where("charges", { sessionId, membershipId: person });
    return charge?.id ?? [sessionId, person].join();
  }

  check(): void {
    const { db } = this;
    const standing = [...this.marks.values()].filter(
      ({ id, groupId }) => !this.undone.has(id) && db.get("groups", groupId),
    );
    for (const { id, cents, method } of standing) {
      const payment = db.get("payments", db.get("secondMarks", id)?.paymentId ?? id);
      const counts = payment?.cents === cents && payment.method === method;
      must(counts && !isReversed(db, payment.id), "money that was taken is in the books");
    }
    const { least, most } = this.taken(standing.filter(({ method }) => method === "cash"));
    const recorded = centsOf(db.where("payments", { method: "cash" }));
    must(least <= recorded && recorded <= most, "the cash recorded equals the cash taken");
  }

  /**
   * For each matter, as many payments as the best-informed admin counted. The two sums differ only
   * where a mark was set apart, or one that someone had counted was undone: another admin's may
   * stand in for it.
   */
  private taken(marks: Mark[]) {
    const sums = { least: 0, most: 0 };
    for (const matter of new Set(marks.map((mark) => mark.matter))) {
      const alike = marks.filter((mark) => mark.matter === matter);
      const counted = ({ knew }: Mark) =>
        knew.filter((id) => this.marks.get(id)?.matter === matter);
      const most = Math.max(...alike.map((mark) => counted(mark).length)) + 1;
      const least =
        Math.max(...alike.map((m) => counted(m).filter((id) => !this.undone.has(id)).length)) + 1;
      const cents = alike[0]?.cents ?? 0;
      sums.least += least * cents;
      const apart = [...this.apart].filter((id) => this.marks.get(id)?.matter === matter).length;
      sums.most += Math.min(most + apart, alike.length) * cents;
    }
    return sums;
  }
}
