import type { Difference, Spot } from "@pelada/core";
import { t } from "i18next";
import type { Tone } from "@/component/colors";

export const SPOT_TONES: Record<Spot, Tone> = {
  going: "going",
  waiting: "warn",
  declined: "danger",
  none: "pending",
};

/** What a difference does, besides where it leaves the person. */
export function changeText(difference: Difference): string[] {
  const { kind, person, from, to, inGoal, hostName, standing, doubt } = difference;
  const billing = standing && t(`members.billing.${standing.billing}`);
  const moves = person && from && from !== to && !doubt && kind !== "missing";
  return [
    doubt && t(`lists.doubts.${doubt}`),
    moves && t(`lists.change.was.${from}`),
    inGoal !== undefined && t(inGoal ? "lists.change.toGoal" : "lists.change.toLine"),
    hostName && t("lists.guestOf", { host: hostName }),
    billing && (kind === "standing" ? t("lists.change.becomes", { billing }) : billing),
  ].filter((text) => typeof text === "string");
}
