import { screen } from "@testing-library/react-native";
import { quitApp, renderApp, standInQuinta } from "@/testing/app";
import { setOnline } from "@/testing/device";

test("a signed-in user's group opens after a restart with no signal", async () => {
  const fc = await standInQuinta({ players: 3 });
  await renderApp(fc, fc.p(3));
  await quitApp();
  setOnline(false);

  await renderApp(fc, null, `/g/${fc.groupId}`);
  expect(await screen.findByRole("tab", { name: "Membros" })).toBeOnTheScreen();
});
