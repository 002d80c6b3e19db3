import { localDate, localTime, unsaidName } from "@pelada/core";
import type { Listed, Membership } from "@pelada/core";
import { t } from "i18next";
import { dateAndTime } from "@/locales/dates";
import { nameOf } from "@/locales/names";

/** "qui., 13/05 às 20:00", in the group's zone. */
export function momentText(instant: number, zone: string): string {
  return dateAndTime(localDate(instant, zone), localTime(instant, zone));
}

type Someone = { person: Membership; host: Membership | null } & Partial<
  Pick<Listed, "side" | "inGoal" | "position">
>;

/** What a list says of someone beside their name. */
export function traitsOf({ person, host, ...listed }: Someone) {
  if (person.kind === "keeper") {
    // Their invite goes by the full name, which may be the only one that the group knows.
    const full = unsaidName(person);
    return [t("attendance.person.hired"), ...(full ? [full] : [])];
  }
  const traits: string[] = [];
  if (host) traits.push(t("attendance.person.guestOf", { host: nameOf(host) }));
  else if (person.kind === "guest") traits.push(t("attendance.person.guest"));
  // In the keepers' own section, it goes without saying.
  const inSection = listed.side === "goal" && !!listed.position;
  if ((listed.inGoal ?? person.position === "GK") && !inSection)
    traits.push(t("attendance.person.keeper"));
  return traits;
}
