/** Why a command can say no. Each topic adds its own codes, and the app translates them. */
export interface Refusals {
  invalid: true;
  not_found: true;
  already_exists: true;
  not_allowed: true;
  failed: true;
  fee_has_risen: true;
}

export type RefusalCode = keyof Refusals;

export interface Refusal {
  code: RefusalCode;
  /** Figures for the message. They are stored with the op's result, so never a person's text. */
  figures?: Record<string, number>;
}

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

export function refuse(code: RefusalCode, figures?: Record<string, number>): never {
  throw new Refused(figures ? { code, figures } : { code });
}
