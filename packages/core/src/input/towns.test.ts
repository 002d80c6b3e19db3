import { getMunicipalities } from "@brazilian-utils/brazilian-utils/get-municipalities";
import { IANAZone } from "luxon";
import { expect, test } from "vitest";
import { BRAZIL_ZONES, STATES, zoneOfState } from "./states";
import { findTowns, searchTowns } from "./towns";

const named = (towns) => towns.map(({ city, state }) => `${city}/${state}`);

test.each([
  ["recife", "Recife/PE"],
  ["Recife - PE", "Recife/PE"],
  ["recife/pe", "Recife/PE"],
  ["Recife, Pernambuco, Brasil", "Recife/PE"],
  ["SAO PAULO (SP)", "São Paulo/SP"],
  ["S. José dos Campos", "São José dos Campos/SP"],
  ["sta barbara d oeste", "Santa Bárbara d'Oeste/SP"],
  ["Santa Bárbara d’Oeste", "Santa Bárbara d'Oeste/SP"],
  ["embu guacu", "Embu-Guaçu/SP"],
  ["Assis Brasil", "Assis Brasil/AC"],
  ["Santa Rita do Tocantins", "Santa Rita do Tocantins/TO"],
  ["Bom Jesus RS", "Bom Jesus/RS"],
])("finds %s", (typed, town) => expect(named(findTowns(typed))).toEqual([town]));

test("a repeated name gives each of its towns, the capital first", () => {
  expect(named(findTowns("belem"))).toEqual(["Belém/PA", "Belém/AL", "Belém/PB"]);
});

test.each(["", "⚽", "Recif", "Recife - SP"])("%j is no town", (typed) => {
  expect(findTowns(typed)).toEqual([]);
});

test("a spread of all towns is found by name and state", () => {
  for (const { name, stateCode } of getMunicipalities().filter((_, index) => index % 10 === 0)) {
    expect(findTowns(`${name} - ${stateCode}`)).toEqual([{ city: name, state: stateCode }]);
  }
});

test.each([
  ["sao", ["São Paulo/SP", "São Luís/MA"]],
  ["rio", ["Rio de Janeiro/RJ", "Rio Branco/AC"]],
  ["horizonte", ["Horizonte/CE", "Belo Horizonte/MG"]],
  ["Recife - P", ["Recife/PE"]],
  ["Recife - Pern", ["Recife/PE"]],
  ["recif/pe", ["Recife/PE"]],
  [" ", []],
])("completes %j", (typed, towns) => expect(named(searchTowns(typed, 2))).toEqual(towns));

test("every state has one of Brazil's sixteen zones", () => {
  expect(STATES).toHaveLength(27);
  expect(BRAZIL_ZONES.filter((zone) => IANAZone.isValidZone(zone))).toHaveLength(16);
  expect(zoneOfState("AM")).toBe("America/Manaus");
});
