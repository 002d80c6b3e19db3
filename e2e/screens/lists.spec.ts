import { randomUUID } from "node:crypto";
import { button, checkbox, field } from "../support/controls";
import { longNames, look, test, visit } from "./tour";

const NAME = "Wanderley Albuquerque de Vasconcelos";

test("bringing a group in", async ({ quinta, open }) => {
  const fc = await quinta({ players: 3, ...longNames });
  await fc.at("11/05 09:00");
  await fc.confirm(fc.p(3));
  const people = [NAME, "Binho"].map((name) => ({ id: randomUUID(), name, keeper: false }));
  await fc.p(1).do("addNameOnlyMembers", { people });
  const newcomer = await fc.admit(await fc.stranger(NAME));
  const page = await open(newcomer, `/g/${fc.groupId}/game/${fc.sessionId}`);
  await look("lists/who-are-you", button(page, "Ver nomes"));
  await newcomer.do("takeOverName", { membershipId: people[0].id });

  const admin = await open(fc.p(1), `/g/${fc.groupId}?tab=members`);
  await look("lists/takeovers", button(admin, /^Confirmar: /));
  await button(admin, "Selecionar vários").click();
  await checkbox(admin, /Binho/).click();
  await look("overview/select-members", button(admin, "Mensalista"));

  await visit(admin, `/g/${fc.groupId}/paste/${fc.sessionId}`);
  await field(admin, "Lista do WhatsApp").fill("Mensalistas\n1. Binho\n2. Téo\nMolecada:\n1. Nuno");
  await button(admin, "Conferir").click();
  await look("lists/paste-list questions", button(admin, "Responda acima para aplicar"));
});
