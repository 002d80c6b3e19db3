import { DAY, MINUTE } from "@pelada/core";
import { foundQuinta, when } from "@pelada/core/testing";
import { setOnline } from "@/testing/device";
import { startStandIn } from "@/testing/server";
import { Device } from "./device";

test("a clock that was reset with no signal runs on from the last act, until it is mended", async () => {
  const server = startStandIn();
  const fc = await foundQuinta(server.backend, { players: 1 });
  await fc.at("13/05 19:45");
  const real = Date.now();
  const clock = jest.spyOn(Date, "now").mockReturnValue(real);
  const on = { changed() {}, refused() {}, saveFailed() {}, turnedAway() {} };
  const { token } = server.openSession(fc.p(1).contact);
  const before = new Device(fc.p(1).userId, on);
  await before.start(token);
  await before.syncNow();
  await setOnline(false);
  clock.mockReturnValue(real + 5 * MINUTE);
  before.dispatch("checkIn", { ...fc.p(1).defaults, checkedIn: true });
  await before.stop();

  clock.mockReturnValue(real - 900 * DAY);
  const device = new Device(fc.p(1).userId, on);
  await device.start(token);
  expect(device.now()).toBe(when("13/05 19:50"));
  clock.mockReturnValue(real - 900 * DAY + 10 * MINUTE);
  expect(device.now()).toBe(when("13/05 20:00"));
  clock.mockReturnValue(real + 30 * MINUTE);
  expect(device.now()).toBe(when("13/05 20:15"));
  await device.stop();
  clock.mockRestore();
});
