const SPELLINGS: Partial<Record<string, string>> = {
  Sao_Paulo: "Brasília",
  Araguaina: "Araguaína",
  Belem: "Belém",
  Cuiaba: "Cuiabá",
  Eirunepe: "Eirunepé",
  Maceio: "Maceió",
  Santarem: "Santarém",
};

/** The place that Brazilians know a time zone by. */
export function zoneName(zone: string): string {
  const town = zone.slice(zone.lastIndexOf("/") + 1);
  return SPELLINGS[town] ?? town.replaceAll("_", " ");
}
