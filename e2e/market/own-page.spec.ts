import { keeperFields, Person } from "@pelada/core/testing";
import { button, confirm, field, heading, radio, shown, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { shared } from "./steps";

test("on a server with no groups, the first keeper brings a client by his page", async ({
  open,
  stage,
}) => {
  const keeper = await Person.signUp(stage.backend, "Dida");
  await keeper.do("saveKeeperProfile", keeperFields("Dida", { city: "Osasco" }));
  const dida = await open(keeper, "/keepers");
  await button(dida, "Abrir Modo goleiro").click();
  await button(dida, "Compartilhar minha página").click();
  const { link } = await shared(dida, "/p/goleiro/");
  await expect.poll(async () => (await fetch(link)).status).toBe(200);

  const client = await open(null, link);
  await expect(heading(client, "Dida")).toBeVisible();
  await client.getByLabel("Data").fill("2027-05-06");
  await client.getByLabel("Hora").fill("20:30");
  await field(client, "Local").fill("Quadra do Zé");
  await radio(client, "1h30").check();
  await field(client, "Seu celular ou e-mail").fill("beto@example.com");
  await field(client, "Seu nome").fill("Beto");
  await button(client, "Pedir este horário").click();
  await field(client, "Código").fill(stage.lastCode("beto@example.com"));
  await button(client, "Confirmar").click();
  await expect(client.getByText("Pedido enviado")).toBeVisible();

  await expect(shown(dida, "Quadra do Zé · Society · 1h30")).toBeVisible();
  await button(dida, "Aceitar").click();
  await dida.getByRole("dialog").getByRole("button").click();
  await client.reload();
  await expect(client.getByText("Confirmado!")).toBeVisible();

  await client.getByRole("link", { name: "Detalhes e conversa" }).click();
  await expect(shown(client, "Confirmado")).toBeVisible();
  await client.goto("/");
  await button(client, "Criar grupo").click();
  await expect(field(client, "Nome do grupo")).toBeVisible();

  await tab(dida, "Perfil").click();
  await button(dida, "Tirar do ar").click();
  await confirm(dida, "Tirar a página do ar?", "Tirar do ar");
  await expect.poll(async () => (await fetch(link)).status).toBe(404);
});
