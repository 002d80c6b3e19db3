import { withKeepers } from "@pelada/core/testing";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp, standInQuinta } from "@/testing/app";

const searchOf = (fc) => `/g/${fc.groupId}/game/${fc.sessionId}/keepers`;
const tap = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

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
