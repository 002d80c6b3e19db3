import { rankingView, TABLE_NAMES } from "@pelada/core";
import { foundQuinta, keeperFields, PROFILE, withKeepers } from "@pelada/core/testing";
import { expect, it, onTestFinished } from "vitest";
import { startTestServer } from "./testing/test-server";

// Made-up words that nothing else in the database could hold.
const OWNER = {
  name: "Quirino Xavantes",
  nickname: "Xaxá",
  pix: "quirino.pix@example.com",
  says: "moro na rua Ximbó",
};
const KEEPER = {
  name: "Wanderlei Zuzarte",
  pix: "zuzarte.pix@example.com",
  says: "meu zap é Zzz",
  bio: "Ex-juvenil do Ypiranguinha",
};

async function everyTable(database) {
  const tables = await database.query(
    "select oid::regclass::text as name from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace",
  );
  const rows = await Promise.all(tables.map(({ name }) => database.query(`select * from ${name}`)));
  return JSON.stringify(rows).toLowerCase();
}

const everyRow = ({ rows }) =>
  JSON.stringify(TABLE_NAMES.map((table) => rows.where(table, {}))).toLowerCase();

it("deleting an account leaves no name, contact or Pix key anywhere, and changes no score or total", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { newId } = server.backend;
  const fc = await foundQuinta(server.backend, {
    players: 6,
    group: { playersPerTeam: 3, pixKey: OWNER.pix, payeeName: OWNER.name },
    profile: (n) => (n === 1 ? { name: OWNER.name, nickname: OWNER.nickname } : {}),
  });
  const [owner, admin] = [fc.p(1), fc.p(2)];
  await fc.at("13/05 10:00");
  const { k1: keeper, book, tap } = await withKeepers(fc);
  await keeper.do("saveProfile", { ...PROFILE, name: KEEPER.name, isGoalkeeperFreelancer: true });
  await keeper.do(
    "saveKeeperProfile",
    keeperFields("K1", { pixKey: KEEPER.pix, payeeName: KEEPER.name, bio: KEEPER.bio }),
  );
  const inviteId = await book(keeper);
  await owner.do("sendMessage", { id: newId(), channelId: fc.groupId, text: OWNER.says });
  await owner.do("sendMessage", { id: newId(), channelId: inviteId, text: OWNER.says });
  await keeper.do("sendMessage", { id: newId(), channelId: inviteId, text: KEEPER.says });

  // The owner was once on the list by name only, played, scored and paid.
  const earlier = newId();
  await owner.do("addNameOnlyMembers", {
    people: [{ id: earlier, name: OWNER.name, keeper: false }],
  });
  await owner.do("linkPerson", { membershipId: earlier, memberId: owner.id });
  await owner.do("setBilling", { billing: "daily" });
  await fc.at("13/05 20:00");
  const ids = fc.people.map(({ id }) => id);
  await admin.do("checkInMany", { membershipIds: ids, checkedIn: true });
  const teams = [ids.slice(0, 3), ids.slice(3)];
  const [home, away] = teams.map((playerIds, shirt) => ({ shirt, playerIds }));
  await admin.do("confirmDraw", { teams });
  await admin.do("startMatch", { number: 1, home, away, regulationMin: 10 });
  await admin.do("recordGoal", {
    number: 1,
    eventId: newId(),
    membershipId: owner.id,
    shirt: 0,
    own: false,
    clockSec: 30,
  });
  await admin.do("endMatch", { number: 1, queue: [] });
  await fc.at("14/05 10:00");
  await tap(owner, "claimKeeperPayment", inviteId);
  await tap(keeper, "confirmKeeperPayment", inviteId);
  await tap(owner, "rateKeeper", inviteId, { stars: 5, comment: `${KEEPER.name} fechou o gol` });

  const phone = await admin.phone();
  const totals = () => ({
    scorers: rankingView(
      { db: phone.rows, userId: admin.userId, now: server.clock() },
      fc.groupId,
      { season: 2027, sessionId: null, category: "goals" },
    )
      .map(({ person, goals, wins }) => `${person.id} ${goals} ${wins}`)
      .sort(),
    cents: ["charges", "expenses"].map((table) =>
      phone.rows.where(table, {}).map(({ amountCents }) => amountCents),
    ),
  });
  const before = totals();
  expect(before.scorers).toContain(`${owner.id} 1 1`);
  expect(before.cents).toEqual([[1250], [4590]]);
  const secrets = [
    ...Object.values(OWNER),
    ...Object.values(KEEPER),
    owner.contact,
    keeper.contact,
    "Quirino",
    "Zuzarte",
  ];
  const found = (text) => secrets.filter((secret) => text.includes(secret.toLowerCase()));
  expect(found(await everyTable(server.database))).toEqual(secrets);

  for (const { contact } of [keeper, owner]) {
    expect((await (await server.signIn(contact)).call("DELETE", "/me")).status).toBe(200);
  }

  expect(found(await everyTable(server.database))).toEqual([]);
  expect(found(everyRow(await phone.sync()))).toEqual([]);
  expect(totals()).toEqual(before);
  expect(phone.rows.get("groups", fc.groupId)).toMatchObject({
    ownerId: admin.userId,
    pixKey: null,
  });
});
