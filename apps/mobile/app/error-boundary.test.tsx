import { screen, userEvent } from "@testing-library/react-native";
import { Text } from "@/component/text";
import { renderScreen } from "@/testing/render";
import { ErrorBoundary } from "./error-boundary";

test("a screen that throws is replaced by a way back", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error("Broken");
    return <Text>Inteiro</Text>;
  }
  renderScreen(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  broken = false;
  await userEvent.press(screen.getByRole("button", { name: "Voltar ao início" }));
  expect(screen.getByText("Inteiro")).toBeOnTheScreen();
  logged.mockRestore();
});
