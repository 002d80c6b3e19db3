/** "1,85", "1.85 m", "1m85", "1,8" or "185 cm", in centimetres. */
export function parseHeight(text: string): number | null {
  const typed = text.toLowerCase().replace(/\s/g, "");
  const [, metres, rest = ""] = /^([12])(?:[.,m](\d{0,2}))?m?$/.exec(typed) ?? [];
  if (metres) return Number(metres + rest.padEnd(2, "0"));
  const [, centimetres] = /^(\d{3})(?:cm)?$/.exec(typed) ?? [];
  return centimetres ? Number(centimetres) : null;
}
