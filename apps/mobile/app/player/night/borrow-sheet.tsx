import { drawLoans } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { teamName } from "./shirt";
import type { MatchInHand } from "./use-match";
import { playerName } from "./player-name";

type Props = { match: MatchInHand; shirt: number; playersPerTeam: number };

export function BorrowSheet({ match, shirt, playersPerTeam }: Props) {
  const { t } = useTranslation();
  const { home, away } = match;
  const [side, other] = home.shirt === shirt ? [home, away] : [away, home];
  const close = () => match.court.change({ sheet: null });
  const playsFor = ({ people }: typeof side, id: string) => people.some((each) => each.id === id);
  const full = side.people.length >= playersPerTeam;
  function byLot() {
    match.borrow(drawLoans(match, side, playersPerTeam, Math.random), shirt, true);
    close();
  }

  return (
    <Sheet
      flush
      title={t("night.live.borrowFor", { team: teamName(shirt) })}
      subtitle={t("night.live.borrowHint")}
      onClose={close}
      footer={
        <View className="flex-row gap-2">
          <Button
            className="grow"
            variant="outline"
            icon="shuffle"
            title={t("night.live.borrowByLot")}
            disabled={full}
            onPress={byLot}
          />
          <Button className="grow" title={t("common.done")} onPress={close} />
        </View>
      }
    >
      {/* The team that just left comes first: it has the longest wait. */}
      {[...match.waiting].reverse().flatMap((team) =>
        team.people.map((person) => {
          const borrowed = playsFor(side, person.id);
          return (
            <ListRow
              key={person.id}
              title={playerName(person)}
              subtitle={teamName(team.shirt)}
              checked={borrowed}
              disabled={!borrowed && (full || playsFor(other, person.id))}
              onPress={() => match.borrow([person.id], shirt, !borrowed)}
            />
          );
        }),
      )}
    </Sheet>
  );
}
