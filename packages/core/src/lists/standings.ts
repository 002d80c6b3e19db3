import type { Billing, Membership } from "../people/rows";
import { isRegular } from "../schedule/pattern";
import type { Preview, PreviewLine } from "./preview";

export type Standing = Pick<Membership, "billing" | "days">;

/** A game's "Mensalistas" are the regulars of its own day, and may be daily on another. */
function daysOf(
  { seating, hasSeveralDays, coveredDays }: Preview,
  billing: Billing,
): string[] | null {
  if (billing === "daily") return null;
  return seating && hasSeveralDays ? [seating.game.seriesId] : coveredDays;
}

/** How a new member pays, by the heading that they are under. */
export function standingOfNewcomer(preview: Preview, line: PreviewLine): Standing {
  const billing = (preview.setsBilling && line.billing) || "daily";
  return { billing, days: daysOf(preview, billing) };
}

/** How a member should pay by their heading; null if it says nothing new. */
export function newStanding(preview: Preview, line: PreviewLine, person: Membership) {
  const { billing } = line;
  if (!billing || !person.active) return null;
  const game = preview.seating?.game;
  const regular = game ? isRegular(person, game) : person.billing !== "daily";
  if (billing === "daily") {
    const days = person.days?.filter((id) => game && id !== game.seriesId) ?? [];
    const elsewhere: Standing = { billing: person.billing, days };
    if (!regular || person.billing === "exempt") return null;
    return days.length > 0 ? elsewhere : ({ billing, days: null } satisfies Standing);
  }
  // Someone exempt is listed among the monthly, whose place they have.
  const kept = person.billing === "exempt" ? "exempt" : billing;
  if (regular) return kept === person.billing ? null : { billing: kept, days: person.days };
  const days = daysOf(preview, kept);
  const others = person.billing === "daily" ? [] : (person.days ?? []);
  return { billing: kept, days: days && [...others, ...days] } satisfies Standing;
}
