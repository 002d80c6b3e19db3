import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { renderScreen } from "@/testing/render";
import { Intro } from "./intro";

test("the dots follow a swipe, and Começar ends the intro", async () => {
  const onDone = jest.fn();
  renderScreen(<Intro onDone={onDone} />);
  fireEvent.scroll(screen.getByText("Faltou goleiro? Chame um"), {
    nativeEvent: { contentOffset: { x: 360, y: 0 }, layoutMeasurement: { width: 360 } },
  });
  expect(screen.getByLabelText("Página 2 de 3")).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("button", { name: "Começar" }));
  expect(onDone).toHaveBeenCalledTimes(1);
});
