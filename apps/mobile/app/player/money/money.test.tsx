import { asSeen } from "@pelada/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { renderApp, standInQuinta } from "@/testing/app";

async function press(name) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

it("takes a payment and an expense into the month's balance", async () => {
  const fc = await standInQuinta({ players: 2 });
  await fc.at("02/06 09:00");
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}?tab=finance`);

  fireEvent.press(await screen.findByRole("checkbox", { name: "P02 pagou" }));
  await press("Adicionar despesa");
  fireEvent.changeText(screen.getByLabelText("Descrição"), "Bola");
  fireEvent.changeText(screen.getByLabelText("Valor"), "45,90");
  await press("Salvar");

  // In the kitty, and as the month's balance.
  expect(await screen.findAllByText("R$ 14,10")).toHaveLength(2);
});

it("asks about cash that two admins took, and counts both when told", async () => {
  const fc = await standInQuinta({ players: 3 });
  await fc.at("02/06 09:00");
  const charges = fc.db.where("charges", { membershipId: fc.p(3).id }).map(asSeen);
  for (const admin of [fc.p(1), fc.p(2)]) await admin.do("markPaid", { charges });
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}?tab=finance`);

  expect(await screen.findByText("P03 pagou duas vezes?")).toBeOnTheScreen();
  await press("Duas vezes");

  await waitFor(() => expect(fc.db.where("payments", {})).toHaveLength(2));
  expect(screen.queryByText("P03 pagou duas vezes?")).toBeNull();
});

it("lets the organizer settle their own dues with no Pix", async () => {
  const fc = await standInQuinta({ players: 2 });
  await fc.at("02/06 09:00");
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}?tab=finance`);

  await press("Já pus no caixa");

  expect(await screen.findByText("A receber: R$ 60,00")).toBeOnTheScreen();
  expect(screen.queryByText("Sua conta")).toBeNull();
});

it("lets an archived group's debts be paid and marked", async () => {
  const fc = await standInQuinta({ players: 3 });
  await fc.at("02/06 09:00");
  await fc.p(1).do("archiveGroup", { archived: true });
  await renderApp(fc, fc.p(2), `/g/${fc.groupId}?tab=finance`);

  fireEvent.press(await screen.findByRole("checkbox", { name: "P03 pagou" }));
  await press("Pagar com Pix");
  await press("Já paguei");

  const states = () => fc.db.where("charges", {}).map(({ state }) => state);
  await waitFor(() => expect(states().sort()).toEqual(["claimed", "open", "paid"]));
});

it("leaves the free plan when a purchase is cancelled", async () => {
  const fc = await standInQuinta({ players: 1 });
  await renderApp(fc, fc.p(1), "/pro");

  await screen.findByRole("radio", { name: /^Anual/ });
  await press("Assinar o Pro");
  await press("Cancelar");
  await press("Restaurar compras");

  expect(await screen.findByText("Não há compra para restaurar.")).toBeOnTheScreen();
  expect(fc.db.get("users", fc.p(1).userId).proUntil).toBeNull();
});

it("charges a first month for everyone at once, repeats an expense, and offers its statement", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const fc = await standInQuinta({ players: 3 });
  const rent = { description: "Quadra", amountCents: 15_050, date: "2027-04-29" };
  await fc.p(1).do("addExpense", { expenseId: fc.backend.newId(), ...rent });
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}?tab=finance`);

  await press("Lançar agora");
  await press("Cobrar");
  expect(await screen.findByText("A receber: R$ 180,00")).toBeOnTheScreen();

  await press("Adicionar despesa");
  await press(/^Quadra/);
  await press("Salvar");
  await waitFor(() =>
    expect(fc.db.where("expenses", { period: "2027-05" })).toMatchObject([{ amountCents: 15_050 }]),
  );

  await press("Enviar as contas ao grupo");
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share.mock.calls[0][0].message).toMatch(/Abril de 2027.*29\/04 Quadra/s);
});
