import { expect, test, vi } from "vitest";
import { quinta } from "../testing";

test("changing the weekday takes at most four round trips under the lock", async () => {
  const fc = await quinta();
  await fc.at("11/05 09:00");
  await fc.confirm(fc.p(2), fc.p(3));
  const { store } = fc.backend;
  const transaction = store.transaction.bind(store);
  let trips = 0;
  vi.spyOn(store, "transaction").mockImplementation((scopes, work) => {
    // The lock goes with the first fetch, and the write with the commit.
    trips++;
    return transaction(scopes, (locked) =>
      work({
        fetch: (wanted) => (trips++, locked.fetch(wanted)),
        write: (commit) => locked.write(commit),
      }),
    );
  });

  await fc.p(1).do("editGroup", { changes: { weekday: 5 } });
  expect(fc.db.get("sessions", fc.sessionId).date).toBe("2027-05-14");
  expect(trips).toBeLessThanOrEqual(4);
});
