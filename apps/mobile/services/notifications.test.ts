import { phone } from "@/testing/notifications";
import { scheduleOnly } from "./notifications";

test("a reminder that the phone refuses does not lose those after it", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const reminder = { about: { kind: "reminder_day", sessionId: "s" }, title: "T", body: "B" };
  phone.now = 2000;
  await scheduleOnly([1000, 3000].map((at) => ({ ...reminder, at })));
  expect([...phone.scheduled.values()].map(({ trigger }) => trigger.date)).toEqual([3000]);
  expect(logged).toHaveBeenCalledTimes(1);
});
