import { describe, expect, it } from "vitest";
import { DAY } from "../engine/time";
import { inboxView, noticesAboutView, unseenCountView } from "../overview/inbox";
import { phoneRemindersView } from "../overview/on-the-phone";
import { withKeepers } from "../testing/hiring";
import { quinta, QUINTA_FC, when } from "../testing/quinta";

async function group() {
  const fc = await quinta({ players: 4 });
  await fc.at("10/05 09:00");
  const sight = (person) => ({ db: fc.db, userId: person.userId, now: fc.backend.clock.now() });
  const inbox = (person, kind) => inboxView(sight(person)).filter((notice) => notice.kind === kind);
  return { ...fc, sight, inbox };
}

describe("notices", () => {
  it("are marked as seen by their own person only, once", async () => {
    const fc = await group();
    await fc.p(1).do("cancelGame");
    const ids = fc.inbox(fc.p(3), "game_cancelled").map(({ id }) => id);
    const before = unseenCountView(fc.sight(fc.p(3)));
    await fc.p(4).do("seeNotices", { ids });
    expect(unseenCountView(fc.sight(fc.p(3)))).toBe(before);

    await fc.p(3).do("seeNotices", { ids });
    await fc.at("10/05 10:00");
    await fc.p(3).do("seeNotices", { ids });
    expect(fc.inbox(fc.p(3), "game_cancelled")[0].seenAt).toBe(when("10/05 09:00"));
  });

  it("count as read on their game's screen or its group's, and not on another", async () => {
    const fc = await group();
    await fc.at("10/05 20:00");
    const { groupId, sessionId } = fc;
    const [{ id }] = fc.inbox(fc.p(3), "reminder_list_open");
    const about = (opened) => noticesAboutView(fc.sight(fc.p(3)), opened);
    expect(about({ groupId, sessionId })).toEqual([id]);
    expect(about({ groupId, tab: "game" })).toEqual([id]);
    expect(about({ groupId, tab: "chat" })).toEqual([]);
    expect(about({ groupId, sessionId: fc.weekly(2) })).toEqual([]);
    expect(about({})).toEqual([]);
  });

  it("stop counting a reminder once it is answered, or its game has begun", async () => {
    const fc = await group();
    const counts = () => fc.range(3, 4).map((person) => unseenCountView(fc.sight(person)));
    await fc.at("10/05 20:00");
    expect(counts()).toEqual([1, 1]);
    await fc.confirm(fc.p(3));
    expect(counts()).toEqual([0, 1]);
    await fc.at("13/05 17:00");
    expect(counts()).toEqual([1, 1]);
    await fc.at("13/05 20:00");
    expect(counts()).toEqual([0, 0]);
    expect(inboxView(fc.sight(fc.p(3)))).toHaveLength(2);
  });

  it("count a keeper's invite as read in the invite, and a withdrawal in the game", async () => {
    const fc = await group();
    const { k1, invite, tap } = await withKeepers(fc);
    const inviteId = await invite(k1);
    expect(noticesAboutView(fc.sight(k1), { inviteId })).toHaveLength(1);
    await tap(k1, "acceptInvite", inviteId);
    await tap(k1, "withdrawBooking", inviteId);
    const [{ id }] = fc.inbox(fc.p(2), "keeper_withdrew");
    expect(noticesAboutView(fc.sight(fc.p(2)), { sessionId: fc.sessionId })).toEqual([id]);
  });

  it("stand in the order of the changes, when a phone sends several at once", async () => {
    const fc = await group();
    const phone = await fc.p(1).phone();
    const venues = ["Arena A", "Arena B", "Arena C", "Arena D", "Arena E"];
    for (const [minute, venueName] of venues.entries()) {
      await fc.at(`10/05 10:0${minute}`);
      phone.tap("changeGame", { changes: { venueName } });
    }
    await phone.sync();
    const told = fc.inbox(fc.p(3), "game_changed").map(({ details }) => details.venueName);
    expect(told).toEqual(venues.reverse());
  });

  it("last 90 days, and leave phones too", async () => {
    const fc = await group();
    await fc.p(1).do("cancelGame");
    const phone = await fc.p(3).phone();
    await fc.at(when("10/05 09:00") + 90 * DAY - 1);
    expect(fc.inbox(fc.p(3), "game_cancelled")).toHaveLength(1);
    await fc.at(when("10/05 09:00") + 90 * DAY);
    await phone.sync();
    expect(phone.rows.where("notices", { kind: "game_cancelled" })).toEqual([]);
  });

  it("leave out a muted reminder, in the inbox and on the phone, for that person alone", async () => {
    const fc = await group();
    await fc.p(3).do("muteReminder", { kind: "reminder_list_open", muted: true });
    expect(await fc.p(3).try("muteReminder", { kind: "game_cancelled", muted: true })).toBe(
      "invalid",
    );
    expect(phoneRemindersView(fc.sight(fc.p(3)), "pt")[0].about.kind).toBe("reminder_still_silent");
    await fc.at("10/05 20:00");
    expect(fc.inbox(fc.p(3), "reminder_list_open")).toEqual([]);
    expect(fc.inbox(fc.p(4), "reminder_list_open")).toHaveLength(1);
  });

  it("schedule only the soonest reminders that iOS would keep", async () => {
    const fc = await group();
    for (const person of fc.range(2, 4)) {
      await person.do("createGroup", { ...QUINTA_FC, key: fc.backend.newId() });
      const [{ inviteCode }] = fc.db.where("groups", { ownerId: person.userId });
      await fc.p(1).do("joinGroup", { code: inviteCode });
    }
    const times = phoneRemindersView(fc.sight(fc.p(1)), "pt").map(({ at }) => at);
    expect(times).toHaveLength(60);
    expect(times[0]).toBe(when("10/05 20:00"));
  });

  it("go, with the settings, when the account is deleted", async () => {
    const fc = await group();
    await fc.p(1).do("cancelGame");
    await fc.p(3).do("setCalendarKey", { key: fc.backend.newId() });
    await fc.backend.service.eraseAccount(fc.p(3).userId);
    expect(inboxView(fc.sight(fc.p(3)))).toEqual([]);
    expect(fc.db.where("noticeSettings", {})).toEqual([]);
  });
});
