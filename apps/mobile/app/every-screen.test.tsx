import { sampleGroup } from "@pelada/core/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { prefer } from "@/data/preferences";
import { renderApp } from "@/testing/app";
import { startStandIn } from "@/testing/server";

// Each route, with some of the sample group's data that it must show, and any params of its own.
const stack = (fc) => ({
  GroupHome: [["Arena Lapa", "Aluguel da quadra", "Quem leva os coletes?", "P08"]],
  CreateGroup: [["São Paulo"]],
  EditGroup: [["Arena Lapa"]],
  PlayingDays: [["Quinta-feira, 20:00"]],
  PlayingDay: [["Arena Lapa"], { seriesId: fc.groupId }],
  Game: [["Primo do Zé", "K2"]],
  CheckIn: [["P08", "K2"]],
  Schedule: [["Arena Lapa"]],
  PasteList: [["Colar"]],
  FindKeeper: [["K1", "45,90"], { sessionId: fc.weekly(2) }],
  Invite: [["50,00", "Chega às 19h45?"]],
  WeeklyBooking: [["K4", "40,00"], { weeklyId: fc.weeklyId }],
  Draw: [["P06"]],
  LiveMatch: [["P06", "10:00"]],
  NightSummary: [["1 × 0", "P03"], { sessionId: fc.lastGameId }],
  PlayerProfile: [["P03"]],
  SeasonArchive: [["2026", "P03"]],
  Notices: [["K2"]],
  Paywall: [["Pro"]],
  Settings: [["P01"]],
  EditProfile: [["P01"]],
  Contacts: [["@example.com"]],
  DeleteAccount: [["Quinta FC"]],
});
const keeperStack = {
  Calls: [["Nenhuma vaga agora"]],
  EditKeeperProfile: [["50,00"]],
  Invite: [["Quinta FC", "Chega às 19h45?"]],
  WeeklyBooking: [["não está disponível"], { weeklyId: "someone else's" }],
};
const playerTabs = { groups: ["Quinta FC"], keepers: ["K2"], notices: ["K2"], settings: ["P01"] };
const keeperTabs = {
  invitations: ["Quinta FC", "14/01"],
  board: ["Nenhuma vaga agora"],
  agenda: ["Quinta FC", "07/01"],
  earnings: ["R$"],
  profile: ["50,00"],
};

function navigationOf(type) {
  const isScreen = ({ props }) => props.route && props.navigation?.getState?.().type === type;
  return screen.UNSAFE_root.findAll(isScreen)[0].props.navigation;
}

/** What is on show. A phone crashes on text outside a Text, which a browser and Jest let pass. */
function textOf(node, inText = false) {
  if (typeof node === "string") {
    if (!inText) throw new Error(`"${node}" is outside a Text`);
    return node;
  }
  if (node.props["aria-hidden"]) return "";
  if (node.type === "TextInput") return node.props.value;
  const isText = ["Text", "RNSVGTSpan"].includes(node.type);
  return (node.children ?? []).map((child) => textOf(child, isText)).join(isText ? "" : "\n");
}
const shown = () => textOf({ props: {}, children: [screen.toJSON()].flat() });

/** Looks through the screen's own tabs too. */
async function expectToShow(name, texts, { tabs = [] } = {}) {
  let seen = "";
  for (const tab of tabs) {
    await act(async () => fireEvent.press(tab));
    seen += shown();
  }
  await waitFor(() => {
    const missing = texts.filter((text) => !(seen + shown()).includes(text));
    expect({ name, missing }).toEqual({ name, missing: [] });
  });
}

async function walk(fc, tabs, routes) {
  const { groupId, sessionId, bookedInviteId: inviteId } = fc;
  const ids = { groupId, sessionId, inviteId, membershipId: fc.p(3).id };
  const [home, tabBar] = [navigationOf("stack"), navigationOf("tab")];
  expect(Object.keys(tabs)).toEqual(tabBar.getState().routeNames);

  for (const [name, texts] of Object.entries(tabs)) {
    await act(async () => tabBar.navigate(name));
    await expectToShow(name, texts);
  }
  for (const [name, [texts, params]] of Object.entries(routes)) {
    await act(async () => home.navigate(name, { ...ids, ...params }));
    await expectToShow(name, texts, { tabs: screen.queryAllByRole("tab") });
    await act(async () => home.popToTop());
  }
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
}

let fc;
beforeEach(async () => {
  const server = startStandIn();
  fc = { ...(await sampleGroup(server.backend)), server };
  jest.spyOn(console, "error");
  jest.spyOn(console, "warn");
});

test("no route is left out, and an organizer's all show their data", async () => {
  await renderApp(fc, fc.p(1));
  const walked = Object.keys({ Home: [], ...stack(fc), ...keeperStack });
  expect(walked.sort()).toEqual([...navigationOf("stack").getState().routeNames].sort());
  await walk(fc, playerTabs, stack(fc));
});

test("a keeper's all show their data", async () => {
  prefer({ mode: "keeper" });
  await renderApp(fc, fc.k2);
  await walk(fc, keeperTabs, keeperStack);
});
