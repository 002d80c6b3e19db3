import { randomInt, randomUUID } from "node:crypto";
import {
  ApiError,
  CODE_DIGITS,
  CODE_LIFETIME_MS,
  isLive,
  judgeCode,
  newCode,
  type CodeAnswer,
  type CodeRequest,
  type VerifyRequest,
  parseContact,
  parseSignInCode,
  type Contact,
} from "@pelada/core";
import type { Clock } from "../clock";
import { keysOf, readAllowances, refund, type Allowance } from "../database/allowances";
import type { Connection, Database } from "../database/database";
import { logFailure } from "../log";
import { Unconfirmed, type Senders } from "../senders/senders";
import { openSession, type Session } from "./accounts";
import { ceilingsOf, limitsOf, type Asker } from "./code-limits";
import { codeMessage } from "./code-message";
import { rememberDevice, standingOf } from "./known-devices";
import { hashOfCode, readCodes, storeCodes, withNewCode } from "./sent-codes";

export interface CodeParts {
  database: Database;
  clock: Clock;
  senders: Senders;
  dailyCodeLimit: number;
}

function contactOf(text: string): Contact {
  const contact = parseContact(text);
  if (!contact) throw new ApiError({ error: "invalid_contact" });
  return contact;
}

/** The answer is the same with or without an account. */
export async function sendCode(
  { database, clock, senders, dailyCodeLimit }: CodeParts,
  request: CodeRequest,
  asker: Asker,
): Promise<CodeAnswer> {
  const { channel, address: contact } = contactOf(request.contact);
  if (!senders.channels.includes(channel)) throw new ApiError({ error: "channel_unavailable" });

  const standing = await standingOf(database, contact, asker.deviceKey);
  const { codes, tries } = limitsOf(contact, asker, standing);
  const { newcomers, own } = ceilingsOf(channel, dailyCodeLimit, standing);
  const ceilings = standing === "newcomer" ? [...own, newcomers] : own;
  const ofContact = [...codes.ofContact, ...codes.reserve];
  const all = [
    ...ofContact,
    ...codes.ofAddress,
    ...own,
    newcomers,
    tries.ofContact,
    ...tries.reserve,
  ];
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  const codeHash = hashOfCode(contact, code);

  const { accountsOnly, goes } = await database.transaction(keysOf(all), async (tx) => {
    const now = clock();
    const allowances = await readAllowances(tx, all, now);
    allowances.refuseIfSpent(own);
    if (!allowances.hasReserve(codes.reserve)) {
      allowances.refuseIfSpent([...codes.ofContact, ...codes.ofAddress]);
    }
    // With no tries left, a new code would be of no use.
    if (!allowances.hasReserve(tries.reserve)) allowances.refuseIfSpent([tries.ofContact]);

    // Refusing newcomers alone would tell anyone who has an account. All are told of the limit
    // instead, and a newcomer's code is one that nobody can type.
    const accountsOnly = allowances.left([newcomers]) === 0;
    const goes = !accountsOnly || standing !== "newcomer";
    await allowances.spend([...ofContact, ...codes.ofAddress, ...(goes ? ceilings : [])]);
    const fresh = newCode(goes ? codeHash : hashOfCode(contact, randomUUID()), now);
    await storeCodes(tx, contact, withNewCode(await readCodes(tx, contact), fresh, now));
    return { accountsOnly, goes };
  });

  function settle(left: boolean, refunded: Allowance[] = []) {
    return database.transaction(keysOf([tries.ofContact, ...refunded]), async (tx) => {
      if (refunded.length > 0) await refund(tx, refunded);
      const sent = await readCodes(tx, contact);
      const at = sent.findIndex((each) => each.codeHash === codeHash);
      if (at >= 0)
        await storeCodes(tx, contact, left ? sent.slice(0, at + 1) : sent.toSpliced(at, 1));
    });
  }

  if (goes) {
    await senders.send({ address: contact, ...codeMessage(code, request.language) }).then(
      () => settle(true),
      async (error: unknown) => {
        logFailure(`Sending a sign-in code by ${channel}`, error);
        // Retrying through an outage must not leave someone locked out once it ends.
        if (!(error instanceof Unconfirmed)) await settle(false, [...ofContact, ...ceilings]);
        throw new ApiError({ error: "sender_failed" });
      },
    );
  }
  const expiresInSeconds = CODE_LIFETIME_MS / 1000;
  return { contact, expiresInSeconds, ...(accountsOnly && { accountsOnly }) };
}

/**
 * Spends a code, and does what it proves the right to under the contact's lock, so that a contact
 * goes to one account. If `proven` throws, the code can be used again.
 */
export async function spendCode<Outcome>(
  { database, clock }: Pick<CodeParts, "database" | "clock">,
  request: VerifyRequest,
  asker: Asker,
  proven: (tx: Connection, contact: string, now: number) => Promise<Outcome>,
): Promise<Outcome> {
  const { address: contact } = contactOf(request.contact);
  const code = parseSignInCode(request.code);
  if (!code) throw new ApiError({ error: "invalid_code" });

  const { tries } = limitsOf(contact, asker, await standingOf(database, contact, asker.deviceKey));
  const shared = [tries.ofContact, tries.ofAddress];
  const all = [...shared, ...tries.reserve];

  const outcome = await database.transaction(keysOf(all), async (tx) => {
    const now = clock();
    const allowances = await readAllowances(tx, all, now);
    const reserved = allowances.hasReserve(tries.reserve) ? allowances.left(tries.reserve) : 0;
    if (reserved === 0) allowances.refuseIfSpent(shared);

    // A try at two codes is two guesses, so that keeping the earlier one helps no guesser.
    const sent = await readCodes(tx, contact);
    const room = Math.max(reserved, allowances.left(shared));
    const tried = sent.filter((each) => isLive(each, now)).slice(0, room);
    const codeHash = hashOfCode(contact, code);
    const verdict = judgeCode(
      tried.find((each) => each.codeHash === codeHash) ?? tried[0] ?? sent[0],
      codeHash,
      now,
    );
    if (verdict.accepted) {
      await storeCodes(tx, contact, []);
      return proven(tx, contact, now);
    }
    if (tried.length > 0) {
      for (const each of tried) each.wrongTries++;
      await storeCodes(tx, contact, sent);
      await allowances.spend(all, tried.length);
    }
    // Thrown only after the commit, or the wrong try would be rolled back.
    return new ApiError(verdict.refusal);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

export function redeemCode(
  parts: Pick<CodeParts, "database" | "clock">,
  request: VerifyRequest,
  asker: Asker,
): Promise<Session> {
  return spendCode(parts, request, asker, async (tx, contact, now) => {
    const session = await openSession(tx, contact, now);
    if (asker.deviceKey) await rememberDevice(tx, session.userId, asker.deviceKey, now);
    return session;
  });
}
