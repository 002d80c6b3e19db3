import { beginEpoch } from "../../apps/server/src/sync/epoch";
import { randomUUID } from "node:crypto";
import { groupIdOf } from "@pelada/core";
import { QUINTA_FC } from "@pelada/core/testing";
import { button, closeSheet, confirm, dialog, field, heading, shown } from "../support/controls";
import { goOffline, goOnline } from "../support/fixtures";
import { expect, longNames, look, test, visit } from "./tour";

test("someone in no group yet", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1 });
  const page = await open(await fc.stranger("Ana"));
  await look("overview/groups empty", shown(page, "Bora marcar a pelada?"));
  await button(page, "Tem um link? Cole aqui").click();
  await look("people/paste-link", field(page, "Link do convite"));
  await field(page, "Link do convite").fill(`${new URL(page.url()).origin}/j/ZZZZZZZZ`);
  await button(page, "Entrar no grupo").click();
  await look("people/invite-opener", dialog(page, "Link inválido ou vencido"));
  await button(page, "Grupos").click();
  await visit(page, "/inbox");
  await look("notices/notices empty", shown(page, "Nenhum aviso"));
  await visit(page, `/g/${fc.groupId}`);
  await look("people/no-group", shown(page, "Você não está neste grupo"));

  await visit(page, "/new");
  await look("form/group-form", field(page, "Nome do grupo"));
  for (const fold of [/^Formato/, /^Valores/, /^Regras/, /^Mapa/]) await button(page, fold).click();
  await field(page, "Diária").fill("doze");
  await button(page, "Criar grupo").click();
  await look("form/group-form with errors", shown(page, "Digite um valor como 12,50"));
});

test("a player in two groups, and their settings", async ({ quinta, open }) => {
  const fc = await quinta({ players: 3, ...longNames });
  const key = randomUUID();
  await fc.p(3).do("createGroup", { ...QUINTA_FC, name: "Sexta FC", weekday: 5, key });
  await fc.at("12/05 09:00");
  await fc.p(1).do("changeGame", { changes: { startTime: "20:30" } });
  await fc.p(1).do("cancelGame", { sessionId: fc.weekly(2), reason: "Chuva" });
  const page = await open(fc.p(3));
  await button(page, "Vou").nth(1).click();
  await look("overview/groups with two", shown(page, "1 de 15 confirmados"));
  await visit(page, `/g/${groupIdOf(fc.p(3).userId, key)}`);
  await look("overview/group-home alone", shown(page, "Só tem você por aqui"));

  await visit(page, `/g/${fc.groupId}/edit`);
  await look("overview/edit-group as a player", shown(page, "Só quem organiza edita"));
  await visit(page, "/inbox");
  await look("notices/notices", shown(page, /foi cancelado/));
  await visit(page, "/settings");
  await button(page, "Criar endereço do calendário").click();
  await look("overview/settings", button(page, "Copiar endereço"));
  await button(page, "Editar perfil").click();
  await look("people/edit-profile", field(page, "Apelido"));
  await visit(page, "/account/contacts");
  await look("people/contacts", button(page, "Trocar e-mail"));
  await visit(page, "/account/delete");
  await look("people/delete-account", heading(page, "Seus dados"));
});

test("an owner and the members", async ({ quinta, open }) => {
  const fc = await quinta({ players: 5, ...longNames });
  await fc
    .p(1)
    .do("addNameOnlyMembers", { people: [{ id: randomUUID(), name: "Careca", keeper: false }] });
  await fc.p(1).do("removeMember", { membershipId: fc.p(5).id });
  const page = await open(fc.p(1), `/g/${fc.groupId}?tab=members`);
  await look("overview/group-home members", heading(page, "Removidos"));
  await button(page, /^João Pedro/).click();
  await look("members/member-sheet", button(page, "Remover do grupo"));
  await button(page, "Já jogou aqui sem conta?").click();
  await look("lists/person-picker", shown(page, "Os jogos, gols e cobranças passam"));
  await closeSheet(page);
  await closeSheet(page);
  await button(page, "Adicionar pelo nome").click();
  await look("lists/name-sheet", field(page, "Nome"));
  await closeSheet(page);
  await button(page, "Opções do grupo").click();
  await look("overview/group-menu", dialog(page, "Opções do grupo"));
  await button(page, /^Passar o grupo/).click();
  await look("overview/group-menu handing over", dialog(page, "Passar o grupo"));
});

test("what the server refused is discarded all at once", async ({ quinta, open }) => {
  const fc = await quinta({ players: 3, ...longNames });
  const page = await open(fc.p(2), `/g/${fc.groupId}?tab=members`);
  await button(page, /^João Pedro/).click();
  await goOffline(page);
  await button(page, "Aumentar Nota").click();
  await button(page, "Aumentar Nota").click();
  await closeSheet(page);
  await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "player" });
  await goOnline(page);
  await button(page, "2 não aceitos").click();
  await look("sync/outbox-sheet", button(page, "Descartar todos"));
  await button(page, "Descartar todos").click();
  await confirm(page, /^Descartar 2/, "Descartar");
  await expect(button(page, /não aceitos/)).toBeHidden();
});

test("a sign-in that has expired", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1, ...longNames });
  const page = await open(fc.p(1));
  await expect(heading(page, "Seus grupos")).toBeVisible();
  await page.context().clearCookies();
  await page.reload();
  await look("sign-in/sign-in-again", shown(page, "Seu acesso venceu"));
  await button(page, "Entrar de novo").click();
  await look("sign-in/sign-in-again with its code", field(page, "Código"));
});

test("a server that went back to an earlier copy", async ({ quinta, open, stage }) => {
  const fc = await quinta({ players: 1, ...longNames });
  const page = await open(fc.p(1));
  await expect(heading(page, "Seus grupos")).toBeVisible();
  await beginEpoch(stage.database);
  await page.reload();
  await look("top-notices after a restore", shown(page, "O servidor voltou"));
  await button(page, "Entendi").click();
  await expect(shown(page, "O servidor voltou")).toBeHidden();
});
