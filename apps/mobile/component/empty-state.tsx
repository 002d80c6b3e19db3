import type { ReactNode } from "react";
import { View } from "react-native";
import { Illustration, type Picture } from "./illustration";
import { Text } from "./text";

type Props = {
  title: string;
  text?: string;
  picture?: Picture;
  dark?: boolean;
  /** The buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ title, text, picture = "pitch", dark, children }: Props) {
  return (
    <View className="grow justify-center gap-2 px-4 py-6">
      <Illustration name={picture} height={136} />
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        color={dark ? "white" : "ink"}
        className="mt-2 text-center"
      >
        {title}
      </Text>
      {!!text && (
        <Text color={dark ? "mist" : "muted"} className="text-center">
          {text}
        </Text>
      )}
      {!!children && <View className="mt-3 gap-2">{children}</View>}
    </View>
  );
}
