import { randomInt } from "node:crypto";
import { eq } from "drizzle-orm";
import {
  ApiError,
  CODE_DIGITS,
  CODE_LIFETIME_MS,
  judgeCode,
  newCode,
  perDay,
  SIGN_IN_LIMITS,
  type CodeAnswer,
  type CodeRequest,
  type VerifyRequest,
  parseContact,
  parseSignInCode,
  type Contact,
} from "@pelada/core";
import type { Clock } from "../clock";
import { keysOf, readAllowances, refund, type Allowance } from "../database/allowances";
import type { Database } from "../database/database";
import { codes } from "../database/schema/sign-in";
import { digest } from "../digest";
import { logFailure } from "../log";
import { Unconfirmed, type Senders } from "../senders/senders";
import { openSession, type Session } from "./accounts";
import { codeMessage } from "./code-message";

export interface CodeParts {
  database: Database;
  clock: Clock;
  senders: Senders;
  dailyCodeLimit: number;
}

function allowance(name: keyof typeof SIGN_IN_LIMITS, who: string): Allowance {
  return { key: `${name}:${digest(who)}`, limit: SIGN_IN_LIMITS[name] };
}

function contactOf(text: string): Contact {
  const contact = parseContact(text);
  if (!contact) throw new ApiError({ error: "invalid_contact" });
  return contact;
}

/** `caller` is the network address that asks. The answer is the same with or without an account. */
export async function sendCode(
  { database, clock, senders, dailyCodeLimit }: CodeParts,
  request: CodeRequest,
  caller: string,
): Promise<CodeAnswer> {
  const { channel, address } = contactOf(request.contact);
  if (!senders.channels.includes(channel)) throw new ApiError({ error: "channel_unavailable" });

  const messages = [
    allowance("codesPerContactHourly", address),
    allowance("codesPerContactDaily", address),
    { key: "codesPerServer", limit: perDay(dailyCodeLimit) },
  ];
  const spent = [
    ...messages,
    allowance("codesPerAddressHourly", caller),
    allowance("codesPerAddressDaily", caller),
  ];
  // With no tries left, a new code would be of no use.
  const checked = [...spent, allowance("wrongTriesPerContact", address)];
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");

  await database.transaction(keysOf(checked), async (tx) => {
    const now = clock();
    const allowances = await readAllowances(tx, checked, now);
    allowances.refuseIfSpent();
    await allowances.spend(spent);
    const sent = newCode(digest(`${address} ${code}`), now);
    await tx.orm
      .insert(codes)
      .values({ contactHash: digest(address), ...sent })
      .onConflictDoUpdate({ target: codes.contactHash, set: sent });
  });

  try {
    await senders.send({ address, ...codeMessage(code, request.language) });
  } catch (error) {
    logFailure(`Sending a sign-in code by ${channel}`, error);
    // Retrying through an outage must not leave someone locked out once it ends.
    if (!(error instanceof Unconfirmed)) {
      await database.transaction(keysOf(messages), (tx) => refund(tx, messages));
    }
    throw new ApiError({ error: "sender_failed" });
  }
  return { contact: address, expiresInSeconds: CODE_LIFETIME_MS / 1000 };
}

export async function redeemCode(
  { database, clock }: Pick<CodeParts, "database" | "clock">,
  request: VerifyRequest,
  caller: string,
): Promise<Session> {
  const { address } = contactOf(request.contact);
  const code = parseSignInCode(request.code);
  if (!code) throw new ApiError({ error: "invalid_code" });

  // The contact's lock is one that `sendCode` takes too, so it guards the code's row as well.
  const guesses = [
    allowance("wrongTriesPerContact", address),
    allowance("wrongTriesPerAddress", caller),
  ];
  const ofContact = eq(codes.contactHash, digest(address));

  const outcome = await database.transaction(keysOf(guesses), async (tx) => {
    const now = clock();
    const allowances = await readAllowances(tx, guesses, now);
    allowances.refuseIfSpent();
    const [sent] = await tx.orm.select().from(codes).where(ofContact);
    const verdict = judgeCode(sent, digest(`${address} ${code}`), now);
    if (verdict.accepted) {
      await tx.orm.delete(codes).where(ofContact);
      return openSession(tx, address, now);
    }
    if (verdict.wrongTries !== undefined) {
      await tx.orm.update(codes).set({ wrongTries: verdict.wrongTries }).where(ofContact);
      await allowances.spend();
    }
    // Thrown only after the commit, or the wrong try would be rolled back.
    return new ApiError(verdict.refusal);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
