import { View } from "react-native";
import { Button } from "./button";
import { colors, tones } from "./colors";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

const KINDS = {
  info: { ...tones.done, icon: "information-circle" },
  success: { ...tones.going, icon: "checkmark-circle" },
  warn: { ...tones.warn, icon: "warning" },
  error: { ...tones.danger, icon: "alert-circle" },
} as const;

type Props = {
  text: string;
  title?: string;
  tone?: keyof typeof KINDS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Banner({ text, title, tone = "info", icon, action }: Props) {
  const kind = KINDS[tone];
  const urgent = tone === "error";
  useAnnouncement(urgent ? text : undefined);
  return (
    <View className="rounded-xl" style={{ backgroundColor: colors[kind.soft] }}>
      <View className="flex-row gap-2.5 p-3">
        <Icon name={icon ?? kind.icon} color={kind.strong} />
        <View className="flex-1">
          {!!title && (
            <Text variant="label" color={kind.strong}>
              {title}
            </Text>
          )}
          <Text
            role={urgent ? "alert" : undefined}
            aria-live={urgent ? "polite" : undefined}
            variant="caption"
            color="ink"
          >
            {text}
          </Text>
        </View>
      </View>
      {action && (
        <Button
          small
          variant="text"
          color={kind.strong}
          title={action.label}
          onPress={action.onPress}
          className="-mt-3 ml-8 self-start"
        />
      )}
    </View>
  );
}
