import { inOrder } from "../attendance/queues";
import type { AttendanceStatus } from "../attendance/rows";
import type { Sight } from "../engine/query";
import type { Language } from "../input/language";
import { labelsOf, peopleOfGame } from "./labels";
import { MAX_LIST_PEOPLE } from "./limits";
import { listPathOf } from "./list-link";

/** They live beside the parser, which has to read them back. */
const HEADINGS: [AttendanceStatus, Record<Language, string>][] = [
  ["confirmed", { pt: "✅ *Confirmados*", en: "✅ *Confirmed*" }],
  ["hired", { pt: "🧤 *Goleiros*", en: "🧤 *Keepers*" }],
  ["waitlist", { pt: "⏳ *Lista de espera*", en: "⏳ *Waitlist*" }],
  ["sending", { pt: "❓ *A confirmar*", en: "❓ *To be confirmed*" }],
  ["declined", { pt: "❌ *Não vão*", en: "❌ *Not going*" }],
];

const CALL = { pt: "Confirme aqui", en: "Answer here" };

export interface Wording {
  language: Language;
  /** The game's day and time, as the app writes them. */
  when: string;
  origin: string;
}

/** The game's list as text for WhatsApp; null if the game is not there. */
export function sharedListView({ db }: Sight, sessionId: string, wording: Wording): string | null {
  const { language, when, origin } = wording;
  const game = db.get("sessions", sessionId);
  const group = game && db.get("groups", game.groupId);
  if (!game || !group) return null;
  const labels = labelsOf(db, peopleOfGame(db, group.id, game.id), language);

  let written = 0;
  const sections = HEADINGS.flatMap(([status, heading]) => {
    const names = inOrder(db, game.id, status).flatMap(
      (each) => labels.get(each.membershipId) ?? [],
    );
    written += names.length;
    // The absentees give way before the list grows too long to paste back.
    if (status === "declined" && written > MAX_LIST_PEOPLE) return [];
    if (status !== "confirmed" && names.length === 0) return [];
    const count = status === "confirmed" ? `${names.length}/${game.capacity}` : names.length;
    const lines = names.map((name, index) => `${index + 1}. ${name}`);
    return [`${heading[language]} (${count})`, ...lines].join("\n");
  });
  return [
    `🏆 *${group.name}*\n📅 ${when}\n📍 ${game.venueName}`,
    ...sections,
    `🔗 ${CALL[language]}: ${origin}${listPathOf(db, group, game.id)}`,
  ].join("\n\n");
}
