import type { Language } from "../input/language";
import type { Clarified } from "../lists/parse";
import { pastedOps } from "../lists/pasted-ops";
import { pastePreview } from "../lists/preview";
import type { Preview } from "../lists/preview";
import { reconcile } from "../lists/reconcile";
import { sharedListView } from "../lists/share";
import { quintaWithLists } from "./lists";
import type { QuintaOptions } from "./quinta";

const PROFILES = [
  { name: "Roberto Alves", nickname: "Beto" },
  { name: "Caio Prado" },
  { name: "José Lima", nickname: "Zé" },
  { name: "José Maria", nickname: "Zé" },
  { name: "Leonardo Dias" },
  { name: "João Pedro Sá" },
  { name: "Marcos Paredes" },
  { name: "Rui Matos" },
];

/** Quinta FC with made-up names, on Tuesday, where the owner pastes and shares lists. */
export async function quintaWithPastes(options: QuintaOptions = {}) {
  const profile = (n: number) => PROFILES[n - 1] ?? {};
  const club = await quintaWithLists({ players: 6, profile, ...options });
  await club.at("11/05 09:00");
  const { db, groupId, sessionId, backend } = club;
  const owner = club.p(1);
  const sight = () => ({ db, userId: owner.userId, now: backend.clock.now() });
  /** With "all", every question is answered with a yes. */
  const plan = (preview: Preview, ticked?: "all") => {
    const newId = () => backend.newId();
    const asked = reconcile(preview, newId).differences.filter(({ doubt }) => ticked && doubt);
    return reconcile(preview, newId, new Set(asked.map(({ key }) => key)));
  };
  const opsOf = (preview: Preview, ticked?: "all") =>
    pastedOps(plan(preview, ticked), { groupId, sessionId: preview.seating?.game.id });
  return {
    ...{ ...club, plan, opsOf },
    sight: sight(),
    preview: (text: string, clarified?: Clarified) =>
      pastePreview(sight(), text, groupId, sessionId, clarified),
    previewNames: (text: string) => pastePreview(sight(), text, groupId),
    /** "Caio Prado going>none", with any doubt after a question mark. */
    changes(preview: Preview) {
      const { differences, reorders } = plan(preview);
      const told = differences.map(({ person, line = 0, from, to, standing, kind, doubt }) => {
        const what = kind === "standing" ? (standing?.billing ?? "keeper") : [from, to].join(">");
        return `${person?.name ?? preview.entries[line]?.name ?? ""} ${what}${doubt ? `?${doubt}` : ""}`;
      });
      return reorders ? [...told, "order"] : told;
    },
    async apply(preview: Preview, ticked?: "all") {
      for (const { command, input } of opsOf(preview, ticked)) await owner.do(command, input);
    },
    share: (language: Language = "pt", from = sight()) =>
      sharedListView(from, sessionId, {
        ...{ language, when: "13/05 20:00", origin: "https://pelada.example" },
      }) ?? "",
  };
}
