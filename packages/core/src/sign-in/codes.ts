import type { ApiErrorBody } from "./api";

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = 10 * 60_000;
export const TRIES_PER_CODE = 5;
export const TOKEN_LIFETIME_MS = 180 * 24 * 3_600_000;

/** It is dropped once used, and replaced by a resend that is known to have left. */
export interface SentCode {
  codeHash: string;
  expiresAt: number;
  wrongTries: number;
}

export function newCode(codeHash: string, now: number): SentCode {
  return { codeHash, expiresAt: now + CODE_LIFETIME_MS, wrongTries: 0 };
}

export function isLive({ expiresAt, wrongTries }: SentCode, now: number): boolean {
  return now < expiresAt && wrongTries < TRIES_PER_CODE;
}

export type CodeVerdict =
  | { accepted: true }
  /** `wrongTries` is the code's new count, when the try was a guess that counts against it. */
  | { accepted: false; refusal: ApiErrorBody; wrongTries?: number };

export function judgeCode(sent: SentCode | undefined, codeHash: string, now: number): CodeVerdict {
  if (!sent || now >= sent.expiresAt) {
    return { accepted: false, refusal: { error: "expired_code" } };
  }
  if (sent.wrongTries >= TRIES_PER_CODE) {
    return { accepted: false, refusal: { error: "too_many_tries" } };
  }
  if (sent.codeHash === codeHash) return { accepted: true };

  const wrongTries = sent.wrongTries + 1;
  const triesLeft = TRIES_PER_CODE - wrongTries;
  return {
    accepted: false,
    wrongTries,
    refusal: triesLeft > 0 ? { error: "wrong_code", triesLeft } : { error: "too_many_tries" },
  };
}
