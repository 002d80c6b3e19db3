import { kittyView } from "@pelada/core";
import { act, screen, userEvent } from "@testing-library/react-native";
import { quitApp, renderApp, standInQuinta } from "@/testing/app";
import { setOnline } from "@/testing/device";
import { LocalStore } from "./local-store";
import { dispatch } from "./ops";
import { currentDevice } from "./status";
import { readView } from "./views";

let fc, expenseId;

const inMemory = (table) => currentDevice().replica.rows.where(table, {});
const kitty = () => readView(kittyView, fc.groupId).cents;
const spend = (description, amountCents) =>
  fc.p(1).do("addExpense", {
    expenseId: (expenseId = fc.backend.newId()),
    description,
    amountCents,
    date: "2027-05-13",
  });

async function restart(path = "") {
  await quitApp();
  await renderApp(fc, null, path);
}

beforeEach(async () => {
  fc = await standInQuinta({ players: 3 });
  await fc.at("13/05 19:50");
  await fc.p(1).do("checkIn", { membershipId: fc.p(3).id, checkedIn: true });
  await spend("Bola", 9000);
  await spend("Coletes", 4000);
  await fc.at("20/09 10:00");
  await renderApp(fc, fc.p(1));
});

test("an old month stays on the disk, counts in the kitty, and opens with no signal", async () => {
  await act(async () => setOnline(false));
  await restart(`/g/${fc.groupId}?tab=finance`);
  expect([inMemory("expenses"), inMemory("attendances"), kitty()]).toEqual([[], [], -13_000]);

  for (const month of ["Agosto", "Julho", "Junho", "Maio"]) {
    await userEvent.press(screen.getByRole("button", { name: "Mês anterior" }));
    await screen.findByRole("heading", { name: new RegExp(month, "i") });
  }
  expect(screen.getByText("Coletes")).toBeOnTheScreen();
  expect([inMemory("attendances"), kitty()]).toEqual([[], -13_000]);
});

test("a change to a row on the disk reaches the kitty, now and at every later start", async () => {
  await quitApp();
  await fc.p(1).do("deleteExpense", { expenseId, deleted: true });
  await renderApp(fc, null);
  expect(kitty()).toBe(-9000);
  await restart();
  expect(kitty()).toBe(-9000);
  await restart();
  expect([inMemory("expenses"), kitty()]).toEqual([[], -9000]);
});

test("a tap on a row that is on the disk is guessed, kept through a restart and sent", async () => {
  await act(async () => setOnline(false));
  await restart();
  await act(async () => {
    dispatch("deleteExpense", { groupId: fc.groupId, expenseId, deleted: true });
    await currentDevice().sync();
  });
  expect(kitty()).toBe(-9000);
  await restart();
  expect(kitty()).toBe(-9000);

  await act(async () => setOnline(true));
  await act(() => currentDevice().syncNow());
  expect(fc.db.get("expenses", expenseId).deleted).toBe(true);
});

test("a profile shows no total until the earlier seasons have come from the disk", async () => {
  await quitApp();
  const [home, away] = [1, 3].map((n, shirt) => ({ shirt, playerIds: [fc.p(n).id] }));
  const teams = [home.playerIds, away.playerIds];
  const admin = fc.p(1);
  for (const day of ["21/09", "01/03/2028"]) {
    await fc.at(`${day} 10:00`);
    await admin.do("wakeGroup");
    const [game] = fc.db
      .where("sessions", { groupId: fc.groupId, closed: false })
      .toSorted((a, b) => a.startsAt - b.startsAt);
    admin.defaults.sessionId = game.id;
    await fc.at(game.startsAt);
    await admin.do("checkInMany", { membershipIds: teams.flat(), checkedIn: true });
    await admin.do("confirmDraw", { teams });
    await admin.do("startMatch", { number: 1, home, away, regulationMin: 10 });
    await admin.do("endMatch", { number: 1, queue: [0, 1] });
  }
  // One start fetches them, and the next puts the old ones away.
  await renderApp(fc, null);
  await restart();
  await quitApp();

  let answer;
  const asked = new Promise((resolve) => (answer = resolve));
  const { rowsIn } = LocalStore.prototype;
  jest.spyOn(LocalStore.prototype, "rowsIn").mockImplementationOnce(async function (boxes) {
    await asked;
    return rowsIn.call(this, boxes);
  });
  await renderApp(fc, null, `/g/${fc.groupId}/player/${admin.id}`);
  expect(screen.getByText("Por jogo, 2028")).toBeOnTheScreen();
  expect(screen.queryByText(/partidas? em/)).toBeNull();
  await act(async () => answer());
  await screen.findByText("2 partidas em 2 jogos");
  expect(screen.getByText("Por jogo, 2027–2028")).toBeOnTheScreen();
});
