import { useId, useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { colors } from "./colors";
import { FieldFrame, type FrameProps } from "./field-frame";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export type FieldProps = FrameProps &
  Omit<TextInputProps, "style" | "className"> & {
    icon?: IconName;
    /** Fixed text before the value, such as "R$". */
    prefix?: string;
    right?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function Field({
  label,
  hideLabel,
  hint,
  error,
  dark,
  className,
  icon,
  prefix,
  right,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const quiet = dark ? "mist" : "muted";
  const [alarm, active] = dark ? [colors.rose, colors.sky] : [colors.danger, colors.primary];

  return (
    <FieldFrame {...{ label, hideLabel, hint, error, dark, className, noteId }}>
      <View
        className={`flex-row items-center gap-2.5 ${dark ? "border-b-[1.5px]" : "rounded-xl border bg-card px-3"}`}
        style={{ borderColor: error ? alarm : focused ? active : colors.steel }}
      >
        {icon && <Icon name={icon} color={quiet} />}
        {!!prefix && <Text color={quiet}>{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={dark ? colors.steel : colors.muted}
          keyboardAppearance={dark ? "dark" : "light"}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? "top" : "center"}
          // A line height, which text-base would set, pushes iOS's single-line text off centre.
          className={`min-w-0 flex-1 px-0 py-3 text-[16px] web:outline-none ${dark ? "text-white" : "text-ink"} ${
            input.multiline ? "max-h-56 min-h-28" : "min-h-12"
          }`}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {right}
      </View>
    </FieldFrame>
  );
}
