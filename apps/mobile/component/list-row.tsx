import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Color } from "./colors";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: Color;
  left?: ReactNode;
  /** Shown inside the row's button: a pill, a value, a badge. */
  right?: ReactNode;
  /** A control of its own, beside the row's button. */
  action?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox, with a tick at its end. */
  checked?: boolean;
  label?: string;
  disabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  left,
  right,
  action,
  onPress,
  checked,
  label,
  disabled,
}: Props) {
  const layout = `min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4 ${action ? "pr-2" : "pr-4"}`;
  const content = (
    <>
      {left ?? (icon && <Icon name={icon} size={22} color={color ?? "primary"} />)}
      <View className="min-w-[35%] flex-1">
        <Text variant="strong" color={color} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {right}
      {checked === undefined ? (
        onPress && !right && !action && <Icon name="chevron-forward" size={18} color="steel" />
      ) : (
        <Icon
          name={checked ? "checkmark-circle" : "ellipse-outline"}
          size={30}
          color={checked ? "going" : "steel"}
        />
      )}
    </>
  );

  // The negative margin tucks the first row's rule under the edge of its card.
  return (
    <View className="-mt-px flex-row items-center border-t border-pending-soft bg-card">
      {onPress ? (
        <Pressable
          role={checked === undefined ? "button" : "checkbox"}
          aria-checked={checked}
          aria-label={label}
          disabled={disabled}
          onPress={() => onPress()}
          className={`active:bg-page ${layout} ${disabled ? "opacity-40" : ""}`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {!!action && <View className="flex-row items-center gap-1 py-1 pr-3">{action}</View>}
    </View>
  );
}
