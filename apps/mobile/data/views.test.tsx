import { profileView } from "@pelada/core";
import { NavigationContext } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import { ErrorBoundary } from "@/app/error-boundary";
import { Text } from "@/component/text";
import { renderApp, standInQuinta } from "@/testing/app";
import { setOnline } from "@/testing/device";
import { refreshViews } from "./looks";
import { act as tap, dispatch } from "./ops";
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

const rename = (nickname, options) =>
  tap("saveProfile", { ...readView(profileView), nickname }, options);

async function signIn() {
  const fc = await standInQuinta({ players: 1 });
  await renderApp(fc, fc.p(1));
  // Leaves the device running, with only the test's own parts on screen.
  await screen.unmountAsync();
  setOnline(false);
}

test("the view that a tap names shows at once, and the others after the paint", async () => {
  await signIn();
  const laterView = (sight) => `later ${nicknameView(sight)}`;
  render(
    <>
      <Shows view={nicknameView} />
      <Shows view={laterView} />
    </>,
  );
  act(() => void rename("Zé", { showFirst: nicknameView }));
  expect(screen.getByText("Zé")).toBeOnTheScreen();
  expect(screen.queryByText("later Zé")).toBeNull();
  expect(await screen.findByText("later Zé")).toBeOnTheScreen();
});

test("a screen runs a view once for all its parts, and not while it is covered", async () => {
  await signIn();
  const view = jest.fn(nicknameView);
  const navigation = { isFocused: jest.fn(() => false) };
  render(
    <NavigationContext value={navigation}>
      <Shows view={view} />
      <Shows view={view} />
    </NavigationContext>,
  );
  act(() => void rename("Zé"));
  expect(view).toHaveBeenCalledTimes(1);

  navigation.isFocused.mockReturnValue(true);
  act(() => refreshViews());
  expect(screen.getAllByText("Zé")).toHaveLength(2);
  expect(view).toHaveBeenCalledTimes(2);
});
