import { addMonths } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/component/icon-button";
import { Text } from "@/component/text";
import { monthTitle } from "@/locales/dates";

export function MonthPicker({
  period,
  onChange,
}: {
  period: string;
  onChange: (period: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="-my-1 flex-row items-center">
      <IconButton
        repeats
        icon="chevron-back"
        label={t("common.previousMonth")}
        onPress={() => onChange(addMonths(period, -1))}
      />
      <Text role="heading" variant="heading" className="flex-1 text-center">
        {monthTitle(period)}
      </Text>
      <IconButton
        repeats
        icon="chevron-forward"
        label={t("common.nextMonth")}
        onPress={() => onChange(addMonths(period, 1))}
      />
    </View>
  );
}
