import { act, fireEvent, screen, userEvent, within } from "@testing-library/react-native";
import { useState } from "react";
import { Modal, Platform } from "react-native";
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

test("on an iPhone, a sheet waits for another to close, unless it is inside that one", () => {
  const system = jest.replaceProperty(Platform, "OS", "ios");
  function Court() {
    const [open, setOpen] = useState(true);
    return (
      <>
        <Sheet title="Envios" visible={open} onClose={() => setOpen(false)}>
          {guestSheet()}
        </Sheet>
        {guestSheet({ title: "Resultado" })}
      </>
    );
  }
  const titles = () => screen.UNSAFE_getAllByType(Modal).map(({ props }) => props["aria-label"]);
  renderScreen(<Court />);
  expect(titles()).toEqual(["Envios", "Convidado"]);
  fireEvent(screen.UNSAFE_getAllByType(Modal)[0], "requestClose");
  expect(titles()).toEqual(["Resultado"]);
  system.restore();
});
