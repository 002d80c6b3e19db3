import type { Sight } from "../engine/query";
import { dueOn, sumOf } from "../money/ledger";
import { byName } from "../people/views";

/** What each payer has open, their guests' fees included. The owner asks nothing of themselves. */
export function allDueView({ db }: Sight, groupId: string) {
  const open = db.where("charges", { groupId, owed: true }).filter((c) => c.state === "open");
  const payers = [...new Set(open.map(({ payerId }) => payerId))]
    .flatMap((id) => db.get("memberships", id) ?? [])
    .filter(({ name, role }) => name !== null && role !== "owner")
    .sort(byName);
  return payers.map((payer) => ({
    payer,
    cents: sumOf(
      open.filter(({ payerId }) => payerId === payer.id),
      dueOn,
    ),
  }));
}
