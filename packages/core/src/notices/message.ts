import type { Language } from "../input/language";
import { plainText, withoutAccents } from "../input/text";

export type Action = "answer" | "pay" | "see";

/** One piece of news, and what it asks of its reader. */
export interface Line {
  noticeId: string;
  text: string;
  action: Action;
}

export interface News {
  language: Language;
  lines: [Line, ...Line[]];
}

/** Whole addresses, none of which asks for a code. */
export interface MessageLinks {
  read: string;
  stop: string;
  pay?: string;
}

/** Of the GSM-7 alphabet. One letter from outside it cuts a segment to 70. */
const SMS_SEGMENT = 160;

const WORDS = {
  pt: {
    more: (count: number) => `Mais ${count} no link`,
    answer: "Responder",
    pay: "Pagar com Pix",
    see: "Ver",
    stop: "Parar de receber estes e-mails",
  },
  en: {
    more: (count: number) => `${count} more at the link`,
    answer: "Answer",
    pay: "Pay by Pix",
    see: "View",
    stop: "Stop these e-mails",
  },
};

/** As many of the lines as one segment holds, a count of the rest, and the link to them all. */
export function asSms({ language, lines }: News, link: string): string {
  const saying = (count: number) => {
    const said = lines.slice(0, count).map(({ text }) => text);
    if (count < lines.length) said.push(WORDS[language].more(lines.length - count));
    return `${withoutAccents(plainText(`Pelada: ${said.join(". ")}.`))} ${link}`;
  };
  let count = lines.length;
  while (count > 1 && saying(count).length > SMS_SEGMENT) count--;
  return saying(count);
}

export function asEmail({ language, lines }: News, links: MessageLinks) {
  const words = WORDS[language];
  const parts = (["answer", "pay", "see"] as const).flatMap((action) => {
    const said = lines.filter((line) => line.action === action).map(({ text }) => `${text}.`);
    const link = (action === "pay" && links.pay) || links.read;
    return said.length > 0 ? [...said, `${words[action]}: ${link}`].join("\n") : [];
  });
  const more = lines.length > 1 ? ` (+${lines.length - 1})` : "";
  return {
    subject: `Pelada: ${lines[0].text}${more}`,
    text: [...parts, `${words.stop}: ${links.stop}`].join("\n\n"),
  };
}
