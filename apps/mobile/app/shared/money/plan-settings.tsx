import { proUntilView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { ListRow } from "@/component/list-row";
import { SectionTitle } from "@/component/section-title";
import { useView } from "@/data/views";
import { fullDate } from "@/locales/dates";

export function PlanSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const until = useView(proUntilView);
  return (
    <>
      <SectionTitle title={t("plans.subscription")} />
      <Card flush>
        <ListRow
          icon={until ? "star" : "star-outline"}
          title={t(until ? "plans.pro" : "plans.free")}
          subtitle={until ? t("plans.until", { date: fullDate(until) }) : t("plans.seePro")}
          onPress={() => navigation.navigate("Paywall")}
        />
      </Card>
    </>
  );
}
