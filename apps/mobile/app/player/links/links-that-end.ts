import { linksSentByView } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { t } from "i18next";
import { readView } from "@/data/views";
import { nameOf } from "@/locales/names";

const NAMES_SHOWN = 5;

/** What to say before someone stops being an admin. Empty if no link ends with that. */
export function linksThatEnd(admin: Membership): string {
  const { answering, hasPayLinks } = readView(linksSentByView, admin.id);
  const count = answering.length;
  const names = answering.slice(0, NAMES_SHOWN).map(nameOf).join(", ");
  return [
    count > 0 &&
      t("links.ending.personal", { count, names: count > NAMES_SHOWN ? `${names}…` : names }),
    hasPayLinks && t("links.ending.pay"),
  ]
    .filter(Boolean)
    .join(" ");
}
