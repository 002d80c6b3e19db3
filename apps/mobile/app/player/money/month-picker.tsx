import { addMonths } from "@pelada/core";
import { startTransition } from "react";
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
  // The month on show stays until an old one has been read from the disk.
  const step = (by: number) => startTransition(() => onChange(addMonths(period, by)));
  return (
    <View className="-my-1 flex-row items-center">
      <IconButton
        repeats
        icon="chevron-back"
        label={t("common.previousMonth")}
        onPress={() => step(-1)}
      />
      <Text role="heading" variant="heading" className="flex-1 text-center">
        {monthTitle(period)}
      </Text>
      <IconButton
        repeats
        icon="chevron-forward"
        label={t("common.nextMonth")}
        onPress={() => step(1)}
      />
    </View>
  );
}
