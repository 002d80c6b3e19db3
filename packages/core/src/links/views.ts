import { listView } from "../attendance/list-views";
import type { Listed } from "../attendance/list-views";
import type { Reader, Sight } from "../engine/query";
import { listPathOf } from "../lists/list-link";
import { centsOf } from "../money/ledger";
import { roster } from "../people/access";
import { byName } from "../people/views";
import { nextGame } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { NAMES_SHOW_FOR } from "./doors";
import { asAsked, openChargesOf } from "./pay-page";
import type { PersonLink } from "./rows";

const peopleWith = (db: Reader, links: readonly PersonLink[]) =>
  [...new Set(links.map(({ membershipId }) => membershipId))]
    .flatMap((id) => db.get("memberships", id) ?? [])
    .filter(({ active }) => active)
    .sort(byName);

/** For admins: how someone with no account answers, and which links of theirs work. */
export function personLinksView({ db }: Sight, membershipId: string) {
  const links = db.where("personLinks", { membershipId });
  const person = db.get("memberships", membershipId);
  return {
    enabled: !!person && !!db.get("listLinks", person.groupId)?.enabled,
    how: db.get("heldNames", membershipId)?.how ?? null,
    hasAnswerLink: links.some(({ kind }) => kind === "answer"),
    hasLapsed: links.some(({ kind }) => kind === "lapsed"),
    hasPayLinks: links.some(({ kind }) => kind === "pay"),
  };
}

/** What would end if this admin stopped being one: whose personal links, and any payment links. */
export function linksSentByView({ db }: Sight, sentBy: string) {
  const links = db.where("personLinks", { sentBy });
  return {
    answering: peopleWith(
      db,
      links.filter(({ kind }) => kind === "answer"),
    ),
    hasPayLinks: links.some(({ kind }) => kind === "pay"),
  };
}

/** For admins: the group's switch, the games whose links may be going round, and who came that way. */
export function groupLinksView({ db, now }: Sight, groupId: string) {
  const next = nextGame(db, groupId, now);
  const isGoingRound = ({ id, opensAt, startsAt }: Session) =>
    id === next?.id || (now >= opensAt && now < startsAt + NAMES_SHOW_FOR);
  return {
    enabled: db.get("listLinks", groupId)?.enabled ?? false,
    games: [...db.where("sessions", { groupId })]
      .filter(isGoingRound)
      .sort((a, b) => b.startsAt - a.startsAt),
    lapsed: peopleWith(db, db.where("personLinks", { groupId, kind: "lapsed" })),
    people: [...roster(db, groupId)].sort(byName).flatMap((person) => {
      const held = db.get("heldNames", person.id);
      return held ? { person, how: held.how } : [];
    }),
  };
}

/** What "Cobrar" asks for, and of whom: a guest's debt is their host's. Null if nothing is due. */
export function chargingView({ db }: Sight, membershipId: string) {
  const debt = db.where("charges", { membershipId, owed: true }).find((c) => c.state === "open");
  const payer = debt && db.get("memberships", debt.payerId);
  const group = payer && db.get("groups", payer.groupId);
  if (!group || payer.name === null) return null;
  const asked = openChargesOf(db, payer.id).map(asAsked);
  return { group, payer, asked, cents: centsOf(asked) };
}

/** Whom an admin has reason to call on WhatsApp about a game that is still to come. */
export function toCallView(sight: Sight, groupId: string, sessionId: string) {
  const list = listView(sight, groupId, sessionId);
  if (!list?.can.nudge) return null;
  const people = (listed: Listed[]) => listed.map(({ person }) => person);
  return {
    game: list.game,
    path: listPathOf(sight.db, list.group, sessionId),
    silent: people(list.silent),
    promoted: people(list.confirmed.filter(({ unseen }) => unseen === "promotion")),
  };
}
