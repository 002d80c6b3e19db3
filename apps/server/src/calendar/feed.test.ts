import { randomUUID } from "node:crypto";
import { calendarFeedPath, gameFilePath } from "@pelada/core";
import { foundQuinta, when, withKeepers } from "@pelada/core/testing";
import ICAL from "ical.js";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { startTestServer } from "../testing/test-server";

let server, fc;

beforeAll(async () => {
  server = await startTestServer();
  fc = await foundQuinta(server.backend, { players: 4 });
  await fc.at("10/05 09:00");
});
afterAll(() => server.close());

function eventsIn(text) {
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent").map((component) => {
    const { uid, summary, location, sequence, startDate, endDate } = new ICAL.Event(component);
    return {
      ...{ uid, summary, location, sequence },
      start: startDate.toJSDate().getTime(),
      end: endDate.toJSDate().getTime(),
      status: component.getFirstPropertyValue("status"),
    };
  });
}

async function subscribe(person) {
  const key = randomUUID();
  await person.do("setCalendarKey", { key });
  const get = () => server.call("GET", calendarFeedPath(person.userId, key));
  return { get, read: async () => eventsIn((await get()).body) };
}

const eventOf = (events, id) => events.find(({ uid }) => uid.startsWith(id));

describe("the calendar feed", () => {
  it("keeps the same events through a move and a cancellation", async () => {
    const feed = await subscribe(fc.p(3));
    const before = await feed.read();
    expect((await feed.get()).headers.get("content-type")).toBe("text/calendar; charset=utf-8");
    expect((await feed.get()).body).toMatch(/\r\nEND:VCALENDAR\r\n$/);
    expect(eventOf(before, fc.sessionId)).toMatchObject({
      summary: "Quinta FC",
      location: "Arena Lapa",
      start: when("13/05 20:00"),
      end: when("13/05 21:30"),
      status: "CONFIRMED",
    });

    await fc.p(1).do("changeGame", { changes: { date: "2027-05-14", startTime: "21:00" } });
    await fc.p(1).do("cancelGame", { sessionId: fc.weekly(2) });
    const after = await feed.read();

    expect(after.map(({ uid }) => uid)).toEqual(before.map(({ uid }) => uid));
    expect(new Set(after.map(({ uid }) => uid)).size).toBe(after.length);
    expect(eventOf(after, fc.sessionId).start).toBe(when("14/05 21:00"));
    expect(eventOf(after, fc.weekly(2))).toMatchObject({
      status: "CANCELLED",
      summary: "Cancelado: Quinta FC",
    });
    for (const id of [fc.sessionId, fc.weekly(2)]) {
      expect(eventOf(after, id).sequence).toBeGreaterThan(eventOf(before, id).sequence);
    }
  });

  it("keeps a venue's name as text", async () => {
    const feed = await subscribe(fc.p(3));
    const sessionId = fc.weekly(3);
    const typed = 'Ginásio "São João", quadra 2; fundos \\ ⚽\r\nEND:VEVENT';
    await fc.p(1).do("changeGame", { sessionId, changes: { venueName: typed } });
    expect(eventOf(await feed.read(), sessionId).location).toBe(typed.replace("\r\n", " "));

    // The rules flatten a line break, but the feed does not lean on that.
    const stored = "Arena, Lapa; portão 2\nBEGIN:VEVENT\nSUMMARY:Outro";
    await server.database.query(`update sessions set "venueName" = $1 where id = $2`, [
      stored,
      sessionId,
    ]);
    expect(eventOf(await feed.read(), sessionId).location).toBe(stored);
    expect((await feed.get()).body).not.toContain(fc.inviteCode);
  });

  it("has a keeper's bookings, and not the invites that they never accepted", async () => {
    const { k1, book, invite, tap } = await withKeepers(fc);
    const feed = await subscribe(k1);
    const inviteId = await book(k1, { sessionId: fc.weekly(4) });
    await invite(k1, { sessionId: fc.weekly(5) });
    expect(await feed.read()).toMatchObject([
      { summary: "Goleiro: Quinta FC", start: when("03/06 20:00"), status: "CONFIRMED" },
    ]);
    await tap(k1, "withdrawBooking", inviteId);
    expect(await feed.read()).toMatchObject([{ status: "CANCELLED" }]);
  });

  it("gives one game's file to its group's members only", async () => {
    const path = gameFilePath(fc.sessionId);
    const member = await server.signIn(fc.p(2).contact);
    const stranger = await server.signIn((await fc.stranger("Outro")).contact);
    expect(eventsIn((await member.call("GET", path)).body)).toHaveLength(1);
    expect((await stranger.call("GET", path)).status).toBe(404);
    expect((await server.call("GET", path)).status).toBe(401);
  });

  it("is empty after leaving, and 404 once replaced, revoked or its account deleted", async () => {
    const person = fc.p(4);
    const replaced = await subscribe(person);
    const revoked = await subscribe(person);
    expect((await replaced.get()).status).toBe(404);
    await person.do("leaveGroup");
    expect(await revoked.read()).toEqual([]);
    await person.do("setCalendarKey", { key: null });
    expect((await revoked.get()).status).toBe(404);

    const last = await subscribe(person);
    await server.sync.eraseAccount(person.userId);
    expect((await last.get()).status).toBe(404);
    expect((await server.call("GET", calendarFeedPath("nobody", "null"))).status).toBe(404);
  });
});
