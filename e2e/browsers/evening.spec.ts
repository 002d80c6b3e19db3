import { WEBKIT_RUNS_HERE } from "../../scripts/lib/other-browsers";
import { drawInOrder, nightPath } from "../night/court";
import { expect, test } from "../support/fixtures";
import { startFirefox } from "./firefox";
import { tabOf } from "./tab";
import { startWebKit } from "./webkit";

const ONLINE_ONLY = "não guarda nada offline";

const BROWSERS = [
  { name: "Firefox", start: () => startFirefox({ privately: false }), hasDisk: true },
  { name: "private Firefox", start: () => startFirefox({ privately: true }), hasDisk: false },
  { name: "WebKit", start: startWebKit, hasDisk: false },
];

for (const { name, start, hasDisk } of BROWSERS) {
  test(`${name}: sign in by link, answer, reload and run a match`, async ({ quinta, stage }) => {
    test.skip(name === "WebKit" && !WEBKIT_RUNS_HERE, "WebKitGTK needs Linux");
    const fc = await quinta({ players: 10 });
    await fc.at("11/05 09:00");
    const admin = fc.p(2);
    const onServer = async (table) =>
      (await fc.p(1).phone()).rows.where(table, { sessionId: fc.sessionId });
    const tab = tabOf(await start());
    try {
      await tab.goto(`${stage.url}/j/${fc.inviteCode}`);
      await tab.shows("Quinta FC");
      await tab.tap("E-mail");
      await tab.fill("Seu e-mail", admin.contact);
      await tab.tap("Receber código");
      await tab.shows("Confira suas mensagens");
      await tab.fill("Código", stage.lastCode(admin.contact));

      await tab.tap("Vou");
      await expect.poll(() => onServer("attendances")).toMatchObject([{ membershipId: admin.id }]);
      await tab.reload();
      await tab.shows("Você está confirmado");
      expect(String(await tab.text()).includes(ONLINE_ONLY)).toBe(!hasDisk);

      await drawInOrder(fc, 2);
      await tab.goto(stage.url + nightPath(fc, "live"));
      await tab.tap("Começar partida");
      await tab.tap("P03");
      await tab.tap("Gol");
      await tab.tap("Sem assistência");
      await tab.reload();
      await tab.shows("Bola rolando");
      await tab.tap("Encerrar");
      await tab.shows("Vitória do Azul.");
      await tab.tap("Confirmar resultado");
      await tab.shows("Partida 2");
      await expect.poll(() => onServer("matches")).toMatchObject([{ state: "ended" }]);
    } finally {
      await tab.close();
    }
  });
}
