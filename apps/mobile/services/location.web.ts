import { FIX_TIMEOUT_MS, type Position } from "./position";

// expo-location's browser version accepts a cached position of any age, and never times out.
export function askPosition(): Promise<Position | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: FIX_TIMEOUT_MS, maximumAge: 60_000 },
    ),
  );
}
