import { Pressable, ScrollView, View } from "react-native";
import { Badge } from "./badge";
import { Text } from "./text";

type Props<Value> = {
  tabs: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  dark?: boolean;
};

/** Underlined text tabs. They share the width, and scroll when large text needs more. */
export function Tabs<Value extends string>({ tabs, value, onChange, dark }: Props<Value>) {
  const [chosen, other] = dark ? (["white", "mist"] as const) : (["primary", "muted"] as const);
  const underline = dark ? "border-outline" : "border-primary";
  return (
    <View className={`border-b ${dark ? "border-white/20" : "border-line"}`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View role="tablist" className="grow flex-row">
          {tabs.map((tab) => (
            <Pressable
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              onPress={() => onChange(tab.value)}
              className={`min-h-12 grow flex-row items-center justify-center gap-1 border-b-[3px] px-1 active:opacity-60 ${
                tab.value === value ? underline : "border-transparent"
              }`}
            >
              <Text
                variant={tabs.length > 3 ? "label" : "strong"}
                color={tab.value === value ? chosen : other}
              >
                {tab.label}
              </Text>
              <Badge count={tab.badge ?? 0} />
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
