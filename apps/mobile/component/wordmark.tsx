import { Text } from "react-native";

export function Wordmark({ large = false }: { large?: boolean }) {
  return (
    <Text
      allowFontScaling={false}
      className={`pr-1 font-black italic tracking-tight text-brand ${large ? "text-4xl" : "text-xl"}`}
    >
      Pelada
    </Text>
  );
}
