import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { FIX_TIMEOUT_MS, type Position } from "./position";

/** May show the system's prompt, so call it only on a tap. Null if refused, off or too slow. */
export async function askPosition(): Promise<Position | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return null;
    const fix = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      }),
    ]);
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
