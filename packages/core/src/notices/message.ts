import type { Language } from "../input/language";

/** One piece of news, and where on this server it leads. */
export interface Line {
  text: string;
  path: string;
}

export interface News {
  language: Language;
  lines: [Line, ...Line[]];
}

/** Of the GSM-7 alphabet. One letter from outside it cuts a segment to 70. */
const SMS_SEGMENT = 160;

const MORE = {
  pt: (count: number) => `Mais ${count} no app`,
  en: (count: number) => `${count} more in the app`,
};

const unaccented = (text: string) => text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");

/** As many of the lines as one segment holds, a count of the rest, and the first one's link. */
export function asSms({ language, lines }: News, origin: string): string {
  const saying = (count: number) => {
    const said = lines.slice(0, count).map(({ text }) => text);
    if (count < lines.length) said.push(MORE[language](lines.length - count));
    return `${unaccented(`Pelada: ${said.join(". ")}.`)} ${origin}${lines[0].path}`;
  };
  let count = lines.length;
  while (count > 1 && saying(count).length > SMS_SEGMENT) count--;
  return saying(count);
}

export function asEmail({ lines }: News, origin: string) {
  const more = lines.length > 1 ? ` (+${lines.length - 1})` : "";
  return {
    subject: `Pelada: ${lines[0].text}${more}`,
    text: lines.map(({ text, path }) => `${text}.\n${origin}${path}`).join("\n\n"),
  };
}
