import { lineUp, seatingOf, withChanges } from "../attendance/line-up";
import { regularsToSeat } from "../attendance/places";
import { inOrder, sideOnList } from "../attendance/queues";
import type { Side } from "../attendance/queues";
import type { AttendanceStatus } from "../attendance/rows";
import type { Sight } from "../engine/query";
import type { Language } from "../input/language";
import { isAdmin } from "../people/viewer";
import { groupView } from "../people/views";
import type { Session } from "../schedule/rows";
import { GLOVE, labelsOf, peopleOfGame } from "./labels";
import { MAX_LIST_PEOPLE } from "./limits";
import { listPathOf } from "./list-link";

/** They live beside the parser, which has to read them back. */
const HEADINGS = {
  confirmed: { pt: "✅ *Confirmados*", en: "✅ *Confirmed*" },
  keepers: { pt: "🧤 *Goleiros*", en: "🧤 *Keepers*" },
  waitlist: { pt: "⏳ *Lista de espera*", en: "⏳ *Waitlist*" },
  keepersWaiting: { pt: "⏳ *Goleiros na espera*", en: "⏳ *Keepers waiting*" },
  declined: { pt: "❌ *Não vão*", en: "❌ *Not going*" },
};

export const isSharedList = (text: string) =>
  /✅\W*(?:Confirmados|Confirmed)\W*\(\d+\/\d+\)/.test(text);

const UNSENT = {
  pt: "🕗 Feita sem sinal e ainda não enviada ao app. Pode mudar.",
  en: "🕗 Made with no signal and not yet sent to the app. It may change.",
};

const CALL = { pt: "Confirme aqui", en: "Answer here" };

export interface Wording {
  language: Language;
  /** The game's day and time, as the app writes them. */
  when: string;
  origin: string;
  /** The phone holds changes to this game that the server does not have. */
  unsent?: boolean;
}

/** The list's sections as they will be once every answer is placed. */
function sectionsOf(sight: Sight, game: Session) {
  const { db, now } = sight;
  // An admin's phone may not have heard yet that the list opened, and knows who the regulars are.
  const me = groupView(sight, game.groupId)?.me;
  const regulars = (me && isAdmin(me) ? regularsToSeat(db, game, now) : []).map(
    ({ id, position }) => ({ id, onList: true, inGoal: position === "GK", regular: true }),
  );
  const seats = lineUp(withChanges(seatingOf(db, game, now), regulars));
  const queue = (side: Side, confirmed: boolean) =>
    seats
      .filter((seat) => seat.confirmed === confirmed && sideOnList(game, seat) === side)
      .map(({ id, inGoal }) => ({ id, gloved: inGoal && side === "line" }));
  const having = (status: AttendanceStatus) =>
    inOrder(db, game.id, status).map(({ membershipId }) => ({ id: membershipId, gloved: false }));
  const keepers = [...queue("goal", true), ...having("hired")];
  return [
    { heading: HEADINGS.confirmed, people: queue("line", true), places: game.capacity },
    { heading: HEADINGS.keepers, people: keepers, places: game.keeperPlaces },
    { heading: HEADINGS.waitlist, people: queue("line", false), places: 0 },
    { heading: HEADINGS.keepersWaiting, people: queue("goal", false), places: 0 },
    { heading: HEADINGS.declined, people: having("declined"), places: 0 },
  ];
}

/** The game's list as text for WhatsApp; null if the game is not there. */
export function sharedListView(sight: Sight, sessionId: string, wording: Wording): string | null {
  const { db } = sight;
  const { language, when, origin } = wording;
  const game = db.get("sessions", sessionId);
  const group = game && db.get("groups", game.groupId);
  if (!game || !group) return null;
  const labels = labelsOf(db, peopleOfGame(db, group.id, game.id), language);

  let written = 0;
  const sections = sectionsOf(sight, game).flatMap(({ heading, people, places }) => {
    const names = people.flatMap(
      ({ id, gloved }) => labels.get(id)?.concat(gloved ? GLOVE : "") ?? [],
    );
    written += names.length;
    // The absentees give way before the list grows too long to paste back.
    if (heading === HEADINGS.declined && written > MAX_LIST_PEOPLE) return [];
    if (places === 0 && names.length === 0) return [];
    const count = places > 0 ? `${names.length}/${places}` : names.length;
    const lines = names.map((name, index) => `${index + 1}. ${name}`);
    return [`${heading[language]} (${count})`, ...lines].join("\n");
  });
  const unsent = wording.unsent || inOrder(db, game.id, "sending").length > 0;
  return [
    `🏆 *${group.name}*\n📅 ${when}\n📍 ${game.venueName}`,
    ...sections,
    ...(unsent ? [UNSENT[language]] : []),
    `🔗 ${CALL[language]}: ${origin}${listPathOf(db, group, game.id)}`,
  ].join("\n\n");
}
