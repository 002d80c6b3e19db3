import { teamsView, wentHomeView } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { t } from "i18next";
import { ListRow } from "@/component/list-row";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import type { NightIds } from "./ids";
import { playerName } from "./player-name";

/** With their `shirt`, an undo puts them back on that team. */
export function sendHome(ids: NightIds, person: Membership, shirt?: number): boolean {
  const set = (wentHome: boolean) =>
    act("setWentHome", { ...ids, membershipId: person.id, wentHome, shirt });
  if (!set(true)) return false;
  const action = { label: t("common.undo"), onPress: () => set(false) };
  showToast({ text: t("night.teams.left", { name: playerName(person) }), action });
  return true;
}

export const comeBack = (ids: NightIds, { id }: Membership) =>
  act("setWentHome", { ...ids, membershipId: id, wentHome: false });

type Props = { ids: NightIds; person: Membership; onDone: () => void };

/** For someone who is checked in, away from the live match. */
export function WentHomeRow({ ids, person, onDone }: Props) {
  const gone = useView(wentHomeView, ids.sessionId).some(({ id }) => id === person.id);
  const team = useView(teamsView, ids.sessionId).find(({ people }) =>
    people.some(({ id }) => id === person.id),
  );
  return (
    <ListRow
      icon={gone ? "enter-outline" : "exit-outline"}
      title={t(gone ? "night.teams.cameBack" : "night.teams.wentHome")}
      subtitle={t(gone ? "night.teams.rejoins" : "night.teams.keeps")}
      onPress={() =>
        (gone ? comeBack(ids, person) : sendHome(ids, person, team?.shirt)) && onDone()
      }
    />
  );
}
