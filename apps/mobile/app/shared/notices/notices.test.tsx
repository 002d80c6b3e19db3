import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { when } from "@pelada/core/testing";
import { signOut } from "@/data/account";
import { syncNow } from "@/data/ops";
import { addToCalendar } from "@/services/calendar";
import { renderApp, standInQuinta } from "@/testing/app";
import { phone, ring, tap } from "@/testing/notifications";

const sync = () => act(async () => void (await syncNow()));
const scheduledFor = (sessionId) =>
  [...phone.scheduled.values()].filter(({ content }) => content.data.sessionId === sessionId);
const times = (sessionId) => scheduledFor(sessionId).map(({ trigger }) => trigger.date);

async function tuesday() {
  const fc = await standInQuinta({ players: 3 });
  await fc.at("11/05 09:00");
  return fc;
}

it("schedules reminders once allowed, and withdraws those that no longer hold", async () => {
  const fc = await tuesday();
  await renderApp(fc, fc.p(3), "account");
  const allow = await screen.findByRole("button", { name: "Ativar notificações" });
  expect(phone.asked).toBe(0);
  fireEvent.press(allow);
  await waitFor(() => expect(times(fc.sessionId)).toEqual([when("12/05 20:00")]));

  await fc.confirm(fc.p(3));
  await sync();
  await waitFor(() => expect(times(fc.sessionId)).toEqual([when("13/05 17:00")]));
  expect(scheduledFor(fc.sessionId)[0].content.body).toContain("qui., 13/05 às 20:00");

  fireEvent(screen.getByLabelText("Quando a lista abre"), "valueChange", false);
  await waitFor(() => expect(times(fc.weekly(2))).toEqual([when("19/05 20:00")]));
  await fc.p(1).do("cancelGame");
  await sync();
  await waitFor(() => expect(times(fc.sessionId)).toEqual([]));

  await act(signOut);
  await waitFor(() => expect(phone.scheduled.size).toBe(0));
});

it("opens a tapped reminder's game", async () => {
  const fc = await tuesday();
  phone.granted = true;
  await renderApp(fc, fc.p(3), "account");
  await waitFor(() => expect(scheduledFor(fc.sessionId)).toHaveLength(1));
  const [request] = scheduledFor(fc.sessionId);
  await act(async () => tap(request));
  expect(await screen.findByRole("button", { name: "Enviar lista" })).toBeTruthy();
});

it("answers from a reminder's button, and shows the game", async () => {
  const fc = await tuesday();
  phone.granted = true;
  await renderApp(fc, fc.p(3), "account");
  await waitFor(() => expect(scheduledFor(fc.sessionId)).toHaveLength(1));
  const [request] = scheduledFor(fc.sessionId);
  const own = () => fc.db.where("attendances", { membershipId: fc.p(3).id })[0];
  for (const [button, status] of [
    ["Vou", "confirmed"],
    ["Não vou", "declined"],
  ]) {
    ring(request);
    await act(async () => tap(request, button));
    await waitFor(() => expect(own()?.status).toBe(status));
    expect(phone.shown.size).toBe(0);
  }
  expect(await screen.findByRole("button", { name: "Enviar lista" })).toBeTruthy();
});

it("still announces a notice in the app after permission is refused", async () => {
  const fc = await tuesday();
  phone.willAllow = false;
  await renderApp(fc, fc.p(3), "account");
  fireEvent.press(await screen.findByRole("button", { name: "Ativar notificações" }));
  await screen.findByText(/desligadas neste celular/);

  await fc.p(1).do("cancelGame");
  await sync();
  expect(await screen.findByText(/13\/05 às 20:00 foi cancelado/)).toBeTruthy();
  expect(phone.scheduled.size).toBe(0);
});

it("words a notice whose game is out of sight", async () => {
  const fc = await tuesday();
  await fc.p(1).do("cancelGame");
  await fc.p(3).do("leaveGroup");
  await renderApp(fc, fc.p(3), "notices");
  fireEvent.press(await screen.findByText("O jogo de qui., 13/05 às 20:00 foi cancelado."));
  await sync();
  const [notice] = fc.db.where("notices", { userId: fc.p(3).userId, kind: "game_cancelled" });
  expect(notice.seenAt).not.toBeNull();
});

it("fills in the system's event form", async () => {
  const fc = await tuesday();
  await addToCalendar(fc.db.get("sessions", fc.sessionId), "Quinta FC");
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: "Quinta FC",
    startDate: new Date("2027-05-13T23:00:00Z"),
    endDate: new Date("2027-05-14T00:30:00Z"),
    timeZone: "America/Sao_Paulo",
    location: "Arena Lapa",
  });
});
