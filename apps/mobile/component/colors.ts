import { StyleSheet } from "react-native";
import palette from "@/palette.json";

export const colors = palette;
export type Color = keyof typeof palette;

/** What a status means, as a strong colour and the soft ground that it is legible on. */
export const tones = {
  going: { strong: "going", soft: "mint" },
  done: { strong: "done", soft: "primary-soft" },
  pending: { strong: "pending", soft: "pending-soft" },
  action: { strong: "action", soft: "action-soft" },
  warn: { strong: "warn", soft: "warn-soft" },
  danger: { strong: "danger", soft: "danger-soft" },
} as const satisfies Record<string, { strong: Color; soft: Color }>;
export type Tone = keyof typeof tones;

/** A browser would otherwise work out each text's colour again at every render. */
export const INKS = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
