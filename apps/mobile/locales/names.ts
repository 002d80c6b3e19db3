import { displayName, unsaidName } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { t } from "i18next";

/** What the group calls someone, also after they deleted their account. */
export function nameOf(person: Parameters<typeof displayName>[0] | null | undefined): string {
  return (person && displayName(person)) ?? t("common.formerPlayer");
}

/** "Léo (Leonardo Silva)". */
export function bothNamesOf(person: Membership): string {
  const full = unsaidName(person);
  return full ? `${nameOf(person)} (${full})` : nameOf(person);
}
