import { randomUUID } from "node:crypto";
import { chargingView, listPathOf, personPathOf, secretIdFrom } from "@pelada/core";
import { foundQuinta, type Backend, type QuintaOptions } from "@pelada/core/testing";

/** Quinta FC on 11/05, with its list open, some members who have no account, and its links. */
export async function linkedGroup(backend: Backend, names: string[], options?: QuintaOptions) {
  const fc = await foundQuinta(backend, { players: 3, ...options });
  const owner = fc.p(1);
  const people = names.map((name) => ({ id: randomUUID(), name, keeper: false }));
  if (names.length > 0) await owner.do("addNameOnlyMembers", { people });
  await fc.at("11/05 09:00");
  const rows = async () => (await owner.phone()).rows;

  return {
    ...fc,
    owner,
    /** What the owner's phone holds now. */
    rows,
    ids: Object.fromEntries(people.map(({ id, name }) => [name, id])),
    async listPath(sessionId = fc.sessionId): Promise<string> {
      const db = await rows();
      const group = db.get("groups", fc.groupId);
      return group ? listPathOf(db, group, sessionId) : "";
    },
    async personalPath(membershipId: string): Promise<string> {
      const key = randomUUID();
      await owner.do("makeAnswerLink", { key, membershipId });
      return personPathOf("answer", secretIdFrom(key));
    },
    async payPath(membershipId: string): Promise<string> {
      const sight = { db: await rows(), userId: owner.userId, now: backend.clock.now() };
      const key = randomUUID();
      const asked = chargingView(sight, membershipId)?.asked;
      await owner.do("makePayLink", { key, membershipId, asked });
      return personPathOf("pay", secretIdFrom(key));
    },
  };
}
