import { profileView } from "@pelada/core";
import { act, render, screen } from "@testing-library/react-native";
import { ErrorBoundary } from "@/app/error-boundary";
import { Text } from "@/component/text";
import { renderApp, standInQuinta } from "@/testing/app";
import { dispatch } from "./ops";
import { readView, useView } from "./views";

const nicknameView = (sight) => profileView(sight).nickname;
function brokenView(sight) {
  if (nicknameView(sight)) throw new Error("Broken");
  return "";
}
const Shows = ({ view }) => <Text>{useView(view)}</Text>;

test("a view that throws at a change fails its own screen, and holds up nothing else", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const fc = await standInQuinta({ players: 1 });
  await renderApp(fc, fc.p(1));
  render(
    <>
      <ErrorBoundary>
        <Shows view={brokenView} />
      </ErrorBoundary>
      <Shows view={nicknameView} />
    </>,
  );

  await act(() => dispatch("saveProfile", { ...readView(profileView), nickname: "Zé" }).verdict);
  expect(fc.db.get("users", fc.p(1).userId).nickname).toBe("Zé");
  expect(screen.getByText("Zé")).toBeOnTheScreen();
  expect(await screen.findByText("Bola fora")).toBeOnTheScreen();
  logged.mockRestore();
});
