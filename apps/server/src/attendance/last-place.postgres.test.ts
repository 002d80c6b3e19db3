import { randomUUID } from "node:crypto";
import { listView } from "@pelada/core";
import { foundQuinta, requestOf } from "@pelada/core/testing";
import { expect, onTestFinished, test } from "vitest";
import { startServerProcess } from "../testing/server-process";
import { startTestServer } from "../testing/test-server";

test("the last place: 14 confirm at once through two servers, and one gets it", async () => {
  const home = await startTestServer();
  onTestFinished(() => home.close());
  const fc = await foundQuinta(home.backend);
  await fc.at("11/05 09:00");
  await fc.confirm(...fc.range(1, 14));
  const now = home.clock();
  const servers = await Promise.all(
    [1, 2].map(() => startServerProcess({ database: home.place, now })),
  );
  for (const server of servers) onTestFinished(() => server.close());
  const racers = [];
  for (const person of fc.range(15, 28))
    racers.push({ person, ...(await home.signIn(person.contact)) });

  const answers = await Promise.all(
    racers.map(({ person: { userId, defaults }, token }, index) => {
      const op = {
        id: randomUUID(),
        command: "answer",
        input: { ...defaults, going: true },
        actedAt: now,
      };
      const body = requestOf(userId, [op]);
      return servers[index % 2].call("POST", "/sync", { token, body });
    }),
  );

  expect(answers.map(({ body }) => body.results[0].refusal)).toEqual(Array(14).fill(null));
  const { rows: db, userId } = await fc.p(1).phone();
  const { confirmed, waitlist } = listView({ db, userId, now }, fc.groupId, fc.sessionId);
  expect(confirmed).toHaveLength(15);
  expect(waitlist).toHaveLength(13);
  const places = db.where("attendances", { status: "waitlist" }).map(({ place }) => place);
  expect(places.sort((a, b) => a - b)).toEqual(Array.from({ length: 13 }, (_, n) => n + 1));
});
