import { ownDebtsView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { useView } from "@/data/views";
import { DuesCard } from "./dues-card";

export function OwnDebts() {
  const { t } = useTranslation();
  return useView(ownDebtsView).map((dues) => (
    <DuesCard
      key={dues.group.id}
      dues={dues}
      title={t("money.duesIn", { group: dues.group.name })}
    />
  ));
}
