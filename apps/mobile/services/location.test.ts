import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { askPosition } from "./location";
import { FIX_TIMEOUT_MS } from "./position";

afterEach(() => jest.useRealTimers());

test("a refusal gives no position and reads none", async () => {
  expect(await askPosition()).toBeNull();
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("with permission, a fix is returned and a missing one is given up on", async () => {
  jest.useFakeTimers();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: -8.05, longitude: -34.9 } });
  expect(await askPosition()).toEqual({ lat: -8.05, lng: -34.9 });

  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const indoors = askPosition();
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  expect(await indoors).toBeNull();
});
