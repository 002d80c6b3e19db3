import { withKeepers } from "@pelada/core/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { syncNow } from "@/data/ops";
import { renderApp, standInQuinta } from "@/testing/app";
import { confirmGroupEdit } from "./confirm-group-edit";

async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    await new Promise(setImmediate);
  });
}

const sync = () => act(syncNow);

test("a cancellation whose keeper fee rose on the way is asked again, and can be undone", async () => {
  const fc = await standInQuinta({ players: 2 });
  await fc.at("12/05 09:00");
  const { k1, book } = await withKeepers(fc, { lateCancelPercent: 50 });
  await book(k1);
  await fc.at("13/05 16:59");
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}/schedule`);
  await press("Cancelar jogo");
  expect(screen.queryByText(/de taxa/)).toBeNull();
  fc.backend.clock.set(fc.backend.clock.now() + 120_000);
  await press("Cancelar e avisar");
  await sync();

  expect(await screen.findByText(/o grupo paga R\$\s22,95/)).toBeOnTheScreen();
  expect(screen.queryByText("Avisar no WhatsApp")).toBeNull();
  await press("Decidir");
  await press("Cancelar mesmo assim");
  await screen.findByRole("button", { name: "Desfazer cancelamento" });
  await sync();
  expect(fc.db.get("sessions", fc.sessionId).cancelCause).toBe("admin");

  await press("Desfazer cancelamento");
  expect(await screen.findByText(/encerrou o convite de: K1/)).toBeOnTheScreen();
  expect(screen.getByText(/Vai ter jogo.*\/p\/lista\//s)).toBeOnTheScreen();
});

test("a break that was undone with no signal stays undone, though it is sent days later", async () => {
  const fc = await standInQuinta({ players: 2 });
  await fc.at("13/05 09:00");
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}/schedule`);
  fc.server.intercept = () => Promise.reject(new Error("No signal"));
  await press("Pausa");
  await press("Pausar e avisar");
  await press("Desfazer");

  await fc.at("15/05 09:00");
  fc.server.intercept = () => undefined;
  await sync();
  expect(fc.db.where("notices", { kind: "break_taken" })).toHaveLength(1);
  expect(fc.db.get("sessions", fc.weekly(2)).cancelledAt).toBeNull();
});

test("fewer places name who will wait, for one game and for the group", async () => {
  const fc = await standInQuinta({ players: 4, group: { capacity: 4 } });
  await fc.at("11/05 09:00");
  await fc.confirm(...fc.people);
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}/schedule`);

  let saving;
  act(() => void (saving = confirmGroupEdit(fc.groupId, { capacity: 2 })));
  expect(await screen.findByText(/P03, P04 vão para o topo/)).toBeOnTheScreen();
  await press("Mudar e avisar");
  expect(await saving).toBe(true);

  await press("Mudar jogo");
  await press("Diminuir Vagas");
  await press("Mudar e avisar");
  expect(await screen.findByText(/^P04 vai para o topo/)).toBeOnTheScreen();
  expect(fc.db.get("sessions", fc.sessionId).capacity).toBe(4);
});

test("showing a group keeps it awake, and its venue opens in the phone's maps", async () => {
  const fc = await standInQuinta({ players: 3 });
  await fc.at("11/05 09:00");
  const opened = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderApp(fc, fc.p(3));
  await press("Abrir Arena Lapa no mapa", "link");
  expect(opened).toHaveBeenCalledWith(
    Platform.OS === "ios"
      ? "https://maps.apple.com/?q=Arena%20Lapa&ll=-23.5226,-46.7029"
      : "geo:0,0?q=-23.5226,-46.7029",
  );
  await sync();
  await waitFor(() =>
    expect(fc.db.get("schedules", fc.groupId).openedAt).toBe(fc.backend.clock.now()),
  );
});

test("an admin wakes a group that fell asleep", async () => {
  const fc = await standInQuinta({ players: 2 });
  await fc.at("01/11 09:00");
  await renderApp(fc, fc.p(2));
  await press("Reativar grupo");
  expect(await screen.findByText("Quinta-feira, 04/11 · 20:00")).toBeOnTheScreen();
});
