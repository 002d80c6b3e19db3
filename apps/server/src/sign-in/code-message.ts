import { CODE_LIFETIME_MS } from "@pelada/core";

const MINUTES = CODE_LIFETIME_MS / 60_000;

/** The code comes first, to show in a notification. Each text fits one SMS, accents included. */
export function codeMessage(code: string, language = "pt"): { subject: string; text: string } {
  if (/^en\b/i.test(language)) {
    const subject = `${code} is your Pelada code`;
    return { subject, text: `${subject}. It lasts ${MINUTES} min. Do not share it.` };
  }
  const subject = `${code} é seu código do Pelada`;
  return { subject, text: `${subject}. Vale por ${MINUTES} min. Não compartilhe.` };
}
