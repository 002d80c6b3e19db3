import { withKeepers } from "@pelada/core/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp, standInQuinta } from "@/testing/app";

const searchOf = (fc) => `/g/${fc.groupId}/game/${fc.sessionId}/keepers`;
async function tap(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

test("an admin invites two keepers at once", async () => {
  const fc = await standInQuinta({ players: 2 });
  await withKeepers(fc);
  await renderApp(fc, fc.p(2), searchOf(fc));

  await tap("Escolher K1");
  await tap("Escolher K3");
  await tap("Convidar 2 goleiros");

  const prices = () => fc.db.where("invites", { slot: 1 }).map(({ priceCents }) => priceCents);
  await waitFor(() => expect(prices().sort()).toEqual([4030, 4590]));
});

test("a failed search can be tried again, and an empty city says so", async () => {
  const fc = await standInQuinta({ players: 1 });
  const down = { status: 503, body: { error: "unavailable" } };
  fc.server.intercept = (path) => (path.startsWith("/marketplace") ? down : undefined);
  await renderApp(fc, fc.p(1), searchOf(fc));
  await screen.findByText("A busca falhou");

  fc.server.intercept = () => undefined;
  await tap("Tentar de novo");

  expect(await screen.findByText("Ainda não há goleiros na sua cidade.")).toBeTruthy();
});

test("a slot that fills during the search brings a question, not a second keeper", async () => {
  const fc = await standInQuinta({ players: 2 });
  const { k2, book } = await withKeepers(fc);
  await renderApp(fc, fc.p(2), searchOf(fc));
  await tap("Escolher K1");
  await act(() => book(k2));
  await screen.findByText("K2 acabou de ficar com a vaga.");

  await tap("Convidar 1 goleiro");
  await screen.findByText("Chamar um segundo goleiro?");
  await tap("Cancelar");
  expect(fc.db.where("invites", { slot: 2 })).toEqual([]);

  await tap("Convidar 1 goleiro");
  await tap("Chamar mais um");
  await waitFor(() => expect(fc.db.where("invites", { slot: 2 })).toHaveLength(1));
});

test("an admin is told who was no longer free", async () => {
  const fc = await standInQuinta({ players: 1 });
  const { k2, k3 } = await withKeepers(fc);
  await renderApp(fc, fc.p(1), searchOf(fc));
  for (const name of ["K1", "K2", "K3"]) await tap(`Escolher ${name}`);
  for (const keeper of [k2, k3])
    await keeper.do("editKeeperProfile", { changes: { paused: true } });

  await tap("Convidar 3 goleiros");

  expect(
    await screen.findByText("K2, K3 não estão mais livres. Convite enviado para K1."),
  ).toBeTruthy();
});
