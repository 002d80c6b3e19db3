import { Platform, Vibration } from "react-native";

/** Pauses and buzzes in turn, in ms. A haptic tick is lost beside a court. */
export const HARD_VIBRATION = [0, 600, 200, 600, 200, 1400];

/** Safari and Firefox cannot vibrate. */
export function vibrateHard(): void {
  Vibration.vibrate(
    Platform.select({
      // Only the pauses: every buzz lasts 400 ms.
      ios: [0, 500, 500, 500, 500],
      web: HARD_VIBRATION.slice(1),
      default: HARD_VIBRATION,
    }),
  );
}
