import { button, closeSheet, dialog, heading, shown, tab } from "../support/controls";
import { longNames, look, test, visit } from "./tour";

test("an owner's group", async ({ quinta, open }) => {
  const fc = await quinta({ players: 6, ...longNames });
  await fc.at("11/05 09:00");
  await fc.confirm(...fc.range(2, 5));
  const page = await open(fc.p(1));
  await look("groups/groups", shown(page, "4 de 15 confirmados"));
  await visit(page, `/g/${fc.groupId}`);
  await look("groups/group-home", tab(page, "Membros"));
  await button(page, "Opções do grupo").click();
  await look("groups/group-menu", dialog(page, "Opções do grupo"));
  await closeSheet(page);
  await visit(page, `/g/${fc.groupId}/schedule`);
  await look("schedule/schedule", heading(page, "Agenda"));
  await visit(page, `/settings`);
  await look("settings/settings", heading(page, "Ajustes"));
});
