import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export type FrameProps = {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  dark?: boolean;
  className?: string;
};

type Props = FrameProps & { children: ReactNode; noteId?: string };

/** The label above any input, and its hint or error below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  dark,
  className = "",
  noteId,
  children,
}: Props) {
  const alarm = dark ? "rose" : "danger";
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text aria-hidden variant="label" color={dark ? "mist" : "ink"}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View className="flex-row gap-1">
          <View className="pt-0.5">
            <Icon name="alert-circle" size={16} color={alarm} />
          </View>
          <Text
            id={noteId}
            role="alert"
            aria-live="polite"
            variant="caption"
            color={alarm}
            className="flex-1"
          >
            {error}
          </Text>
        </View>
      ) : (
        !!hint && (
          <Text id={noteId} variant="caption" color={dark ? "mist" : "muted"}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
