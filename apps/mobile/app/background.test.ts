import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { signOut } from "@/data/account";
import { dispatch } from "@/data/ops";
import { currentDevice } from "@/data/status";
import { quitApp, standInQuinta } from "@/testing/app";
import { phone, ring } from "@/testing/notifications";
import { secrets } from "@/testing/secure-store";
import "./background";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}));

const [[, task]] = jest.mocked(defineTask).mock.calls;
const shown = () => [...phone.shown.values()].map(({ content }) => content.body);
const scheduledFor = (id) =>
  [...phone.scheduled.values()].filter(({ content }) => content.data.sessionId === id);

/** The system starts the code with no screen, runs the task, and ends it. */
async function wake() {
  expect(await task()).toBe(1);
  await quitApp();
}

async function closedApp() {
  const fc = await standInQuinta({ players: 3 });
  await fc.at("11/05 09:00");
  const { contact } = fc.p(3);
  secrets.set("account", JSON.stringify({ ...fc.server.openSession(contact), contact }));
  phone.granted = true;
  AppState.currentState = "background";
  await wake();
  return fc;
}

it("tells of a cancellation once, and the game no longer rings", async () => {
  const fc = await closedApp();
  expect([shown(), scheduledFor(fc.sessionId).length]).toEqual([[], 1]);
  await fc.p(1).do("cancelGame");
  await wake();
  expect([shown(), scheduledFor(fc.sessionId)]).toEqual([[expect.stringMatching(/cancelado/)], []]);
  phone.shown.clear();
  await wake();
  expect(shown()).toEqual([]);
});

it("repeats no reminder that rang, shows a nudge, and takes both back once answered", async () => {
  const fc = await closedApp();
  await fc.at("12/05 20:05");
  ring(scheduledFor(fc.sessionId)[0]);
  await fc.p(1).do("nudgeSilent");
  await wake();
  expect(shown()).toEqual([/^Falta você/, /^A turma/].map(expect.stringMatching));
  for (const { content } of phone.shown.values()) expect(content.categoryIdentifier).toBeTruthy();
  await fc.confirm(fc.p(3));
  await wake();
  expect(shown()).toEqual([]);
});

it("sends what was left in the outbox, with no permission to notify", async () => {
  const fc = await closedApp();
  phone.granted = false;
  await task();
  const stopping = currentDevice().stop();
  const mine = { groupId: fc.groupId, sessionId: fc.sessionId, membershipId: fc.p(3).id };
  dispatch("answer", { ...mine, going: true, revision: 0 });
  await stopping;
  await quitApp();
  expect(fc.db.where("attendances", { status: "confirmed" })).toEqual([]);
  await wake();
  expect(fc.db.where("attendances", { status: "confirmed" })).toMatchObject([mine]);
});

it("asks for the system's turns only while someone is signed in", async () => {
  await closedApp();
  await task();
  expect(registerTaskAsync).toHaveBeenLastCalledWith("sync", { minimumInterval: 15 });
  expect(unregisterTaskAsync).not.toHaveBeenCalled();
  await signOut();
  expect(unregisterTaskAsync).toHaveBeenCalledWith("sync");
});
