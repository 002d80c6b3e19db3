import { withKeepers } from "@pelada/core/testing";
import { button, radio } from "../support/controls";
import { expect, test } from "../support/fixtures";

const NEAR_THE_VENUE = { lat: -23.55, lng: -46.7 };

test("with location denied, Find goalkeeper lists the city's keepers with no distances", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 2 });
  const { keeper } = await withKeepers(fc, NEAR_THE_VENUE);
  await keeper("Distante", { city: "Manaus", state: "AM" });
  await fc.at("12/05 09:00");
  const page = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}/keepers`);

  await button(page, "Mostrar distâncias").click();

  await expect(
    page.getByText("Sem localização, a lista mostra os goleiros de São Paulo"),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: /^Escolher / })).toHaveCount(3);
  await expect(page.getByText("R$ 45,90")).toBeVisible();
  await expect(page.getByText("Distante")).toHaveCount(0);
  await expect(page.getByText(/\d km/)).toHaveCount(0);
});

test("with location allowed, distances are from the venue, once they are asked for", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 2 });
  await withKeepers(fc, NEAR_THE_VENUE);
  await fc.at("12/05 09:00");
  const page = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}/keepers`, {
    permissions: ["geolocation"],
    geolocation: { latitude: -22.9, longitude: -43.2 },
  });
  await expect(page.getByText("R$ 45,90")).toBeVisible();
  await expect(page.getByText(/\d km/)).toHaveCount(0);

  await radio(page, "Distância").click();

  await expect(page.getByText("3,1 km")).toBeVisible();
  await button(page, "Ver no mapa").click();
  await button(page, "K1, R$ 45,90").click();
  await expect(page.getByRole("dialog").getByText("Preço por jogo")).toBeVisible();
});
