import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { colors } from "./colors";
import { Text } from "./text";

export function Loading({ text, dark }: { text?: string; dark?: boolean }) {
  const { t } = useTranslation();
  const words = text ?? t("common.loading");
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <ActivityIndicator
        aria-label={words}
        size="large"
        color={dark ? colors.sky : colors.primary}
      />
      <Text aria-hidden variant="caption" color={dark ? "mist" : "muted"} className="text-center">
        {words}
      </Text>
    </View>
  );
}
