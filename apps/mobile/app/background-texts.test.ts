jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({}));

it("has the notifications' texts when the system starts the code with no screen", () => {
  jest.isolateModules(() => {
    jest.requireActual("@/locales");
    jest.requireActual("./background");
    const { t } = jest.requireActual("i18next");
    expect([t("attendance.going"), t("attendance.notGoing")]).toEqual(["Vou", "Não vou"]);
  });
});
