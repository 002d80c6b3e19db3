import { act, fireEvent, screen, userEvent, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import { renderScreen } from "@/testing/render";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { showToast } from "./toast";

const guestSheet = (props) => (
  <Sheet title="Convidado" onClose={() => {}} {...props}>
    <Text>Quem vem?</Text>
  </Sheet>
);

test("a toast's Undo runs once and dismisses it", async () => {
  const undo = jest.fn();
  renderScreen(null);
  act(() => showToast({ text: "Zé chegou", action: { label: "Desfazer", onPress: undo } }));
  await userEvent.press(screen.getByRole("button", { name: "Desfazer" }));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Zé chegou")).toBeNull();
});

test("a toast shows inside an open sheet, not behind it", () => {
  renderScreen(guestSheet());
  act(() => showToast({ text: "Copiado" }));
  expect(screen.getAllByText("Copiado")).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Copiado")).toBeOnTheScreen();
});

test("the system's back closes a sheet with typed text only after asking", async () => {
  const onClose = jest.fn();
  renderScreen(guestSheet({ dirty: true, onClose }));
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(onClose).not.toHaveBeenCalled();
  await userEvent.press(screen.getByRole("button", { name: "Descartar" }));
  expect(onClose).toHaveBeenCalledTimes(1);
});
