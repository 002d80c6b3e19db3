import { formatMoney, standingsView, type Standing } from "@pelada/core";
import type { TFunction } from "i18next";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { ChoiceChips } from "@/component/chip";
import { ListRow } from "@/component/list-row";
import { Text } from "@/component/text";
import { useScreenfulFirst } from "@/component/use-screenful";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { AccountSheet } from "./account-sheet";
import { StatusPill } from "./status-pill";

const FILTERS = {
  all: () => true,
  unpaid: ({ dueCents }: Standing) => dueCents > 0,
  late: ({ status }: Standing) => status === "late",
  paid: ({ status }: Standing) => status === "paid",
};

type Filter = keyof typeof FILTERS;

export function Standings({ groupId, period }: { groupId: string; period: string }) {
  const { t } = useTranslation();
  const standings = useView(standingsView, groupId, period);
  const [filter, setFilter] = useState<Filter>("all");
  const [openId, open] = useState<string | null>(null);
  const shown = useScreenfulFirst(standings.filter(FILTERS[filter]));
  return (
    <>
      {standings.length > 0 && (
        <ChoiceChips
          hideLabel
          label={t("money.filter")}
          value={filter}
          onChange={setFilter}
          options={(Object.keys(FILTERS) as Filter[]).map((value) => ({
            value,
            label: t(`money.filters.${value}`),
            count: standings.filter(FILTERS[value]).length,
          }))}
        />
      )}
      {shown.length === 0 ? (
        <Text variant="caption">
          {t(standings.length > 0 ? "money.nobodyHere" : "money.noCharges")}
        </Text>
      ) : (
        <Card flush>
          {shown.map((standing) => (
            <StandingRow key={standing.person.id} standing={standing} onOpen={open} />
          ))}
        </Card>
      )}
      {openId !== null && (
        <AccountSheet
          groupId={groupId}
          membershipId={openId}
          period={period}
          onClose={() => open(null)}
        />
      )}
    </>
  );
}

function figuresOf(
  { person, namesake, host, dueCents, paidCents, creditCents }: Standing,
  t: TFunction,
): string {
  const figures = [
    ["money.owes", dueCents],
    ["money.paidAmount", paidCents],
    ["money.creditAmount", creditCents],
  ] as const;
  const amounts = figures
    .flatMap(([key, cents]) => (cents > 0 ? t(key, { amount: formatMoney(cents) }) : []))
    .join(" · ");
  const who = host ? t("money.guestOf", { name: nameOf(host) }) : namesake && person.name;
  return [who, amounts].filter(Boolean).join("\n");
}

type RowProps = { standing: Standing; onOpen: (membershipId: string) => void };

const StandingRow = memo(function StandingRow({ standing, onOpen }: RowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={nameOf(standing.person)}
      subtitle={figuresOf(standing, t)}
      right={standing.status !== "void" && <StatusPill status={standing.status} />}
      onPress={() => onOpen(standing.person.id)}
    />
  );
});
