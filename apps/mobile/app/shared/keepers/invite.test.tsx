import { withKeepers } from "@pelada/core/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp, standInQuinta } from "@/testing/app";

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("a rating that is being typed stays open when the next step changes", async () => {
  const fc = await standInQuinta({ players: 1 });
  const { k1, book, tap } = await withKeepers(fc);
  const inviteId = await book(k1);
  await fc.at("14/05 10:00");
  await tap(fc.p(1), "claimKeeperPayment", inviteId);
  await renderApp(fc, fc.p(1), `/invite/${inviteId}`);
  await press("Avaliar");
  fireEvent.changeText(screen.getByLabelText("Comentário"), "Fechou o gol");

  await act(() => tap(k1, "disputeKeeperPayment", inviteId));

  await screen.findByText(/^O goleiro não recebeu/, { includeHiddenElements: true });
  expect(screen.getByDisplayValue("Fechou o gol")).toBeTruthy();
});

test("a restored game's keeper is invited again at their new price", async () => {
  const fc = await standInQuinta({ players: 1 });
  const { k1, book } = await withKeepers(fc);
  const inviteId = await book(k1);
  await fc.p(1).do("cancelGame");
  await k1.do("editKeeperProfile", { changes: { priceCents: 6000 } });
  await fc.p(1).do("restoreGame");
  await renderApp(fc, fc.p(1), `/invite/${inviteId}`);

  await screen.findByText("K1 (R$ 60,00)");
  await press("Convidar de novo");

  await waitFor(() =>
    expect(fc.db.where("invites", { booking: "sent" })).toMatchObject([{ priceCents: 6000 }]),
  );
});
