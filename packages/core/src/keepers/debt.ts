import type { Sight } from "../engine/query";
import { inviteDetail } from "./invite-views";
import { weeklyDetail } from "./weekly-views";

function ofMonth(sight: Sight, weeklyId: string, date: string) {
  const month = weeklyDetail(sight, weeklyId)?.months.find((each) => date.startsWith(each.month));
  const input = month?.steps.find(({ step }) => step === "claimKeeperPayment");
  if (!month?.pix || !input) return null;
  const { pix, cents, dates } = month;
  return { pix, cents, dates, claim: { command: "settleKeeperMonth", input } } as const;
}

/** What this admin can pay for a booking now, or for its month, and the op that says they did. */
export function keeperDebtView(sight: Sight, inviteId: string) {
  const detail = inviteDetail(sight, inviteId);
  if (detail?.side !== "group") return null;
  const { invite, pix, dueCents: cents, actions, inputs } = detail;
  const { date, monthly, weeklyId, payment } = invite;
  const claim = { command: "claimKeeperPayment", input: inputs.claimKeeperPayment } as const;
  const ofGame = pix && actions.includes(claim.command) && { pix, cents, dates: [date], claim };
  const toPay = monthly && weeklyId ? ofMonth(sight, weeklyId, date) : ofGame || null;
  return { inviteId, payment, toPay };
}
