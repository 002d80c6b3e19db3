import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { teamName } from "./shirt";
import type { MatchInHand } from "./use-match";
import { playerName } from "./player-name";

type Props = { match: MatchInHand; shirt: number; playersPerTeam: number };

export function BorrowSheet({ match, shirt, playersPerTeam }: Props) {
  const { t } = useTranslation();
  const { loans, change } = match.court;
  const side = match.home.shirt === shirt ? match.home : match.away;
  const close = () => change({ sheet: null });

  function toggle(id: string) {
    const { [id]: wears, ...others } = loans;
    change({ loans: wears === shirt ? others : { ...others, [id]: shirt } });
  }

  return (
    <Sheet
      flush
      title={t("night.live.borrowFor", { team: teamName(shirt) })}
      subtitle={t("night.live.borrowHint")}
      onClose={close}
      footer={<Button title={t("common.done")} onPress={close} />}
    >
      {match.lenders.map((person) => (
        <ListRow
          key={person.id}
          title={playerName(person)}
          checked={loans[person.id] === shirt}
          disabled={loans[person.id] !== shirt && side.people.length >= playersPerTeam}
          onPress={() => toggle(person.id)}
        />
      ))}
    </Sheet>
  );
}
