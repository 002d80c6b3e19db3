import { kittyView } from "@pelada/core";
import { act, screen, userEvent } from "@testing-library/react-native";
import { quitApp, renderApp, standInQuinta } from "@/testing/app";
import { setOnline } from "@/testing/device";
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
