import { unsaidName } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { t } from "i18next";
import { nameOf } from "@/locales/names";

/** What tells a person from their namesakes, beside what the group calls them. */
export function whoIs(person: Membership, host?: Membership | null): string | undefined {
  if (host) return t("lists.guestOf", { host: nameOf(host) });
  if (person.kind !== "member") return t(`lists.kinds.${person.kind}`);
  return unsaidName(person) ?? undefined;
}
