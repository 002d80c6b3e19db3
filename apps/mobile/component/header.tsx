import { NavigationContext } from "@react-navigation/native";
import { memo, use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./icon-button";
import { StatusBar } from "./status-bar";
import { Text } from "./text";
import { Wordmark } from "./wordmark";

type Props = {
  title: string;
  subtitle?: string;
  /** "band" heads a tab; "back" heads a screen opened from another. */
  variant?: "band" | "back";
  /** For a "back" header on a navy or slate screen. */
  dark?: boolean;
  /** Goes back in the navigator unless given. */
  onBack?: () => void;
  right?: ReactNode;
};

export const Header = memo(function Header({
  title,
  subtitle,
  variant = "back",
  dark = false,
  onBack,
  right,
}: Props) {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const { top } = useSafeAreaInsets();
  const band = variant === "band";
  const align = band ? "" : "text-center";
  // Above a subtitle there is one line, which few groups' names fit at full size.
  const size = subtitle && title.length > 15 ? "strong" : "title";

  return (
    <View className={band ? "bg-band" : ""} style={{ paddingTop: top }}>
      <StatusBar onDark={band || dark} />
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
        {!band && (
          <IconButton
            icon="chevron-back"
            label={t("common.back")}
            variant={dark ? "plain" : "square"}
            color={dark ? "white" : "ink"}
            onPress={onBack ?? (() => navigation?.goBack())}
          />
        )}
        <View className="flex-1">
          <Text
            role="heading"
            variant={band ? "headline" : size}
            color={band ? "sky" : dark ? "white" : "ink"}
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={1.4}
            className={align}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="caption"
              color={band || dark ? "mist" : "muted"}
              numberOfLines={1}
              className={align}
            >
              {subtitle}
            </Text>
          )}
        </View>
        <View className="min-w-11 flex-row items-center justify-end gap-2">
          {right}
          {band && <Wordmark />}
        </View>
      </View>
    </View>
  );
});
