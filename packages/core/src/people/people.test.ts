import { describe, expect, test } from "vitest";
import { PROFILE } from "../testing/person";
import { quinta, QUINTA_FC, when } from "../testing/quinta";
import { changedFields } from "../schedule/group";
import { groupIdOf, membershipIdOf } from "./rows";

const small = () => quinta({ players: 4 });

describe("profiles", () => {
  test("a position is stored rounded, and the city may wait", async () => {
    const fc = await small();
    const spot = { city: null, state: null, lat: -3.10194, lng: -60.02481 };
    const { userId } = await fc.stranger("Ana", spot);
    expect(fc.db.get("users", userId)).toMatchObject({ city: null, lat: -3.1, lng: -60.02 });
  });

  test("the group sees a new nickname, and never the profile itself", async () => {
    const fc = await small();
    await fc.p(3).do("saveProfile", { ...PROFILE, name: "José", nickname: "  Zé " });
    const { rows } = await fc.p(1).phone();
    expect(rows.get("memberships", fc.p(3).id)).toMatchObject({ name: "José", nickname: "Zé" });
    expect(rows.get("users", fc.p(3).userId)).toBeUndefined();
  });
});

describe("the link", () => {
  test("a newcomer is a daily player rated 3.0, and joining again changes nothing", async () => {
    const fc = await small();
    const { id } = await fc.admit(await fc.stranger("Ana"));
    expect(fc.db.get("memberships", id)).toMatchObject({
      role: "player",
      billing: "daily",
      rating: 3,
    });
    const coadmin = fc.db.get("memberships", fc.p(2).id);
    await fc.p(2).do("joinGroup", { code: fc.inviteCode });
    expect(fc.db.get("memberships", fc.p(2).id)).toEqual(coadmin);
  });

  test("it previews only the name, kind and days, and expires when replaced", async () => {
    const fc = await small();
    const { service } = fc.backend;
    expect(await service.previewInvite(fc.inviteCode)).toEqual({
      name: "Quinta FC",
      gameType: "five",
      weekday: 4,
      startTime: "20:00",
      days: [{ weekday: 4, startTime: "20:00", everyWeeks: 1 }],
    });
    await fc.p(2).do("replaceInviteLink");
    const ana = await fc.stranger("Ana");
    expect(await service.previewInvite(fc.inviteCode)).toBeNull();
    expect(await ana.try("joinGroup", { code: fc.inviteCode })).toBe("invite_invalid");
    expect(
      await ana.try("joinGroup", { code: fc.db.get("groups", fc.groupId).inviteCode }),
    ).toBeNull();
  });

  test("a link made offline is the one that the server honours", async () => {
    const fc = await small();
    const phone = await fc.p(1).phone();
    phone.tap("replaceInviteLink");
    const { inviteCode } = phone.rows.get("groups", fc.groupId);
    await phone.sync();
    expect(inviteCode).not.toBe(fc.inviteCode);
    expect(fc.db.get("groups", fc.groupId).inviteCode).toBe(inviteCode);
  });
});

describe("who may", () => {
  test.each([
    ["setRating", { rating: 4 }, "admin"],
    ["removeMember", {}, "admin"],
    ["allowBack", {}, "admin"],
    ["replaceInviteLink", {}, "admin"],
    ["setRole", { role: "coadmin" }, "owner"],
    ["setBilling", { billing: "daily" }, "owner"],
    ["editGroup", { changes: { pixKey: null } }, "owner"],
    ["offerGroup", {}, "owner"],
    ["archiveGroup", { archived: true }, "owner"],
  ])("%s %j takes an %s", async (command, extra, rank) => {
    const fc = await small();
    const input = { ...extra, membershipId: fc.p(4).id };
    expect(await (await fc.stranger("Ana")).try(command, input)).toBe("not_a_member");
    expect(await fc.p(3).try(command, input)).toBe("not_allowed");
    expect(await fc.p(2).try(command, input)).toBe(rank === "admin" ? null : "not_allowed");
    if (rank === "owner") expect(await fc.p(1).try(command, input)).toBeNull();
  });

  test("an admin of one group cannot reach a member of another", async () => {
    const fc = await small();
    const key = fc.backend.newId();
    await fc.p(3).do("createGroup", { ...QUINTA_FC, key });
    const aimed = { groupId: groupIdOf(fc.p(3).userId, key), membershipId: fc.p(4).id };
    expect(await fc.p(3).try("removeMember", aimed)).toBe("not_found");
  });

  test("ratings reach admins only, and leave a phone with the role", async () => {
    const fc = await small();
    await fc.p(2).do("setRating", { membershipId: fc.p(3).id, rating: 4.26 });
    const phone = await fc.p(2).phone();
    const rating = ({ rows }) => rows.get("memberships", fc.p(3).id).rating;
    expect([rating(phone), rating(await fc.p(3).phone())]).toEqual([4.3, null]);
    await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "player" });
    expect(rating(await phone.sync())).toBeNull();
  });

  test("only the owner removes a co-admin, and nobody the owner", async () => {
    const fc = await small();
    await fc.p(1).do("setRole", { membershipId: fc.p(3).id, role: "coadmin" });
    expect(await fc.p(2).try("removeMember", { membershipId: fc.p(3).id })).toBe("not_allowed");
    expect(await fc.p(2).try("removeMember", { membershipId: fc.p(1).id })).toBe("not_allowed");
    expect(await fc.p(1).try("setRole", { role: "player" })).toBe("not_allowed");
    expect(await fc.p(1).try("removeMember", { membershipId: fc.p(3).id })).toBeNull();
  });
});

describe("leaving", () => {
  test("whoever leaves gives up their place, sees no more, and can come back as a daily player", async () => {
    const fc = await small();
    await fc.at("11/05 09:00");
    await fc.confirm(fc.p(2));
    const phone = await fc.p(2).phone();
    await fc.p(2).do("leaveGroup");
    const { rows } = await phone.sync();
    expect(fc.db.where("attendances", { status: "confirmed" })).toEqual([]);
    expect(rows.where("sessions", {})).toEqual([]);
    expect(rows.where("memberships", {}).map(({ id }) => id)).toEqual([fc.p(2).id]);
    expect(rows.get("groups", fc.groupId)).toMatchObject({ inviteCode: "" });
    expect(rows.where("series", {})).toEqual([]);

    await fc.p(2).do("joinGroup", { code: fc.inviteCode });
    const back = fc.db.get("memberships", fc.p(2).id);
    expect(back).toMatchObject({ active: true, role: "player", billing: "daily" });
  });

  test("a removed person needs an admin's leave, and then the link", async () => {
    const fc = await small();
    const [join, who] = [{ code: fc.inviteCode }, { membershipId: fc.p(3).id }];
    await fc.p(2).do("removeMember", who);
    expect(await fc.p(3).try("joinGroup", join)).toBe("removed_from_group");
    await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "player" });
    expect((await fc.p(2).phone()).rows.get("memberships", fc.p(3).id).barred).toBe(false);
    await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "coadmin" });
    expect(await fc.p(3).try("allowBack")).toBe("not_a_member");
    await fc.p(2).do("allowBack", who);
    expect(fc.db.get("memberships", fc.p(3).id).active).toBe(false);
    expect(await fc.p(3).try("joinGroup", join)).toBeNull();
  });

  test("leaving just before a removal arrives does not keep the door open", async () => {
    const fc = await small();
    await fc.p(3).do("leaveGroup");
    await fc.p(2).do("removeMember", { membershipId: fc.p(3).id });
    expect(await fc.p(3).try("joinGroup", { code: fc.inviteCode })).toBe("removed_from_group");
  });

  test("removing a spare name spares the member whom another admin linked it to", async () => {
    const fc = await small();
    await fc.at("11/05 09:00");
    await fc.confirm(fc.p(3));
    const id = fc.backend.newId();
    await fc.p(1).do("addNameOnlyMembers", { people: [{ id, name: "Zé", keeper: false }] });
    const phone = await fc.p(2).phone();
    phone.tap("removeMember", { membershipId: id });
    await fc.p(1).do("linkPerson", { membershipId: id, memberId: fc.p(3).id });
    await phone.sync();
    expect(fc.db.get("memberships", fc.p(3).id)).toMatchObject({ active: true, barred: false });
    expect(fc.db.where("attendances", { status: "confirmed" })).toHaveLength(1);
    expect(phone.failed).toMatchObject([{ refusal: { code: "already_linked" } }]);
  });
});

describe("owning", () => {
  const another = (fc) => ({ ...QUINTA_FC, key: fc.backend.newId() });

  test("the free plan has one group, and an archived one is read-only and does not count", async () => {
    const fc = await small();
    expect(await fc.p(1).try("createGroup", another(fc))).toBe("pro_required");
    await fc.p(1).do("archiveGroup", { archived: true });
    expect(await fc.p(1).try("editGroup", { changes: { name: "X" } })).toBe("group_archived");
    const ana = await fc.stranger("Ana");
    expect(await ana.try("joinGroup", { code: fc.inviteCode })).toBe("invite_invalid");
    expect(await fc.p(3).try("leaveGroup")).toBeNull();
    expect(await fc.p(1).try("createGroup", another(fc))).toBeNull();
    expect(await fc.p(1).try("archiveGroup", { archived: false })).toBe("pro_required");
  });

  test("when Pro lapses its groups go on, and only a new one is refused", async () => {
    const fc = await small();
    await fc.p(1).do("grantPro", { until: when("10/05 09:00") });
    const second = another(fc);
    await fc.p(1).do("createGroup", second);
    await fc.at("10/05 09:00");
    const groupId = groupIdOf(fc.p(1).userId, second.key);
    expect(await fc.p(1).try("editGroup", { groupId, changes: { weekday: 5 } })).toBeNull();
    expect(await fc.p(1).try("createGroup", another(fc))).toBe("pro_required");
  });

  test("the owner leaves only after a member has accepted the group", async () => {
    const fc = await small();
    await fc.p(1).do("offerGroup", { membershipId: fc.p(3).id });
    expect(await fc.p(1).try("leaveGroup")).toBe("owner_must_hand_over");
    expect(await fc.p(4).try("answerGroupOffer", { accept: true })).toBe("offer_withdrawn");
    await fc.p(3).do("answerGroupOffer", { accept: true });
    expect(fc.db.get("groups", fc.groupId)).toMatchObject({
      ownerId: fc.p(3).userId,
      heirId: null,
    });
    expect(fc.db.get("memberships", fc.p(1).id).role).toBe("coadmin");
    expect(await fc.p(1).try("leaveGroup")).toBeNull();
  });

  test("an offer waits while its taker has no room, and ends when they leave", async () => {
    const fc = await small();
    await fc.p(3).do("createGroup", another(fc));
    await fc.p(1).do("offerGroup", { membershipId: fc.p(3).id });
    expect(await fc.p(3).try("answerGroupOffer", { accept: true })).toBe("pro_required");
    expect(fc.db.get("groups", fc.groupId).heirId).toBe(fc.p(3).id);
    await fc.p(3).do("leaveGroup");
    expect(fc.db.get("groups", fc.groupId).heirId).toBeNull();
  });

  test("a late edit carries only its own change", async () => {
    const fc = await small();
    const changes = changedFields(QUINTA_FC, { ...QUINTA_FC, dailyFeeCents: null });
    await fc.p(1).do("editGroup", { changes: { name: "Sexta FC" } });
    await fc.p(1).do("editGroup", { changes });
    expect(fc.db.get("groups", fc.groupId).name).toBe("Sexta FC");
    expect(fc.db.get("series", fc.groupId).pattern.dailyFeeCents).toBeNull();
  });

  test.each([
    { name: " " },
    { startTime: "25:00" },
    { zone: "Marte" },
    { pixKey: "123" },
    { playersPerTeam: 12 },
  ])("%j is refused", async (changes) => {
    expect(await (await small()).p(1).try("editGroup", { changes })).toBe("invalid");
  });
});

describe("deleting an account", () => {
  test("its group passes to the longest-serving co-admin, with no paywall and no Pix key", async () => {
    const fc = await small();
    await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "player" });
    const admins = [];
    for (const [name, day] of [
      ["Ana", "04/05"],
      ["Bia", "05/05"],
    ]) {
      await fc.at(day);
      admins.unshift(await fc.admit(await fc.stranger(name)));
    }
    for (const { id } of admins) await fc.p(1).do("setRole", { membershipId: id, role: "coadmin" });
    const ana = admins[1];
    await ana.do("createGroup", { ...QUINTA_FC, key: fc.backend.newId() });

    await fc.backend.service.eraseAccount(fc.p(1).userId);
    const group = fc.db.get("groups", fc.groupId);
    expect(group).toMatchObject({ ownerId: ana.userId, pixKey: null, payeeName: null });
    const gone = fc.db.get("memberships", membershipIdOf(fc.groupId, fc.p(1).userId));
    expect(gone).toMatchObject({ name: null, position: null, active: false });
  });

  test("a first profile that arrives after the deletion is refused", async () => {
    const { backend } = await quinta({ players: 1 });
    const userId = await backend.account("ana@example.com");
    await backend.service.eraseAccount(userId);
    const op = {
      id: backend.newId(),
      command: "saveProfile",
      input: { ...PROFILE, name: "Ana" },
      actedAt: 0,
    };
    expect(await backend.service.push(userId, [op])).toMatchObject([
      { refusal: { code: "no_profile" } },
    ]);
  });

  test("a group with nobody left is deleted", async () => {
    const fc = await quinta({ players: 1 });
    await fc.backend.service.eraseAccount(fc.p(1).userId);
    expect(fc.db.get("groups", fc.groupId)).toBeUndefined();
  });
});

test("a free account keeps fifty groups, archived ones included, and can still reopen one", async () => {
  const fc = await quinta({ players: 1 });
  const owner = fc.p(1);
  const create = (key = fc.backend.newId()) => owner.try("createGroup", { ...QUINTA_FC, key });
  await owner.do("archiveGroup", { archived: true });
  for (let count = 1; count < 50; count++) {
    const key = fc.backend.newId();
    expect(await create(key)).toBeNull();
    await owner.do("archiveGroup", { groupId: groupIdOf(owner.userId, key), archived: true });
  }
  expect(await create()).toBe("too_many_groups");
  expect(await owner.try("archiveGroup", { archived: false })).toBeNull();
});
