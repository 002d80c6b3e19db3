import { NavigationContext, useIsFocused } from "@react-navigation/native";
import { StatusBar as SystemBar } from "expo-status-bar";
import { use } from "react";

type Props = { onDark: boolean };

/** Screens stay mounted behind the visible one, so only the focused one sets the bar's colour. */
export function StatusBar({ onDark }: Props) {
  return use(NavigationContext) ? <WhileFocused onDark={onDark} /> : <Bar onDark={onDark} />;
}

function WhileFocused({ onDark }: Props) {
  return useIsFocused() ? <Bar onDark={onDark} /> : null;
}

function Bar({ onDark }: Props) {
  return <SystemBar style={onDark ? "light" : "dark"} />;
}
