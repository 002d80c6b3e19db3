import { formatMoney, standingsView, type Standing } from "@pelada/core";
import { t } from "i18next";
import { useState } from "react";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { ListRow } from "@/component/list-row";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { linesUnder } from "./charge-text";
import { StatusPill } from "./status-pill";

type Props = { groupId: string; period: string; onOpen: (membershipId: string) => void };

function figuresOf({ chargedCents, paidCents }: Standing): string {
  const paid = paidCents < 0 ? "money.standings.paidBack" : "money.standings.paid";
  return [
    chargedCents > 0 && t("money.standings.charged", { amount: formatMoney(chargedCents) }),
    paidCents !== 0 && t(paid, { amount: formatMoney(Math.abs(paidCents)) }),
  ]
    .filter(Boolean)
    .join("\n");
}

/** Each person's part in a month's figures. It starts folded, since those who owe are listed above. */
export function Standings({ groupId, period, onOpen }: Props) {
  const standings = useView(standingsView, groupId, period);
  const [unfolded, setUnfolded] = useState(false);
  if (standings.length === 0) return <Text variant="caption">{t("money.noCharges")}</Text>;
  return (
    <Card flush>
      <ListRow
        icon="people-outline"
        title={t("money.standings.title", { count: standings.length })}
        right={<Icon name={unfolded ? "chevron-up" : "chevron-down"} size={18} color="steel" />}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded &&
        standings.map((row) => (
          <ListRow
            key={row.person.id}
            title={nameOf(row.person)}
            subtitle={linesUnder(row, figuresOf(row))}
            right={row.status !== "void" && <StatusPill status={row.status} />}
            onPress={() => onOpen(row.person.id)}
          />
        ))}
    </Card>
  );
}
