import type { Sight } from "../engine/query";
import { whoAre } from "../night/people";
import { displayName } from "../people/views";

/** The fields by which commands name what they are about. */
export interface Aim {
  groupId?: string;
  sessionId?: string;
  inviteId?: string;
  chargeId?: string;
  charges?: { chargeId: string; membershipId?: string }[];
  membershipId?: string | null;
  membershipIds?: string[];
  /** Of a group or a person that was never made. */
  name?: string;
  people?: { id: string; name?: string }[];
  date?: string;
  saw?: { date: string };
}

/** Who, which game and which group an op is about, as far as its user can see them. */
export function opSubjectView({ db, userId }: Sight, aim: Aim) {
  const invite = db.get("invites", aim.inviteId ?? "");
  const charges = [{ chargeId: aim.chargeId ?? "" }, ...(aim.charges ?? [])].map(
    (seen) => db.get("charges", seen.chargeId) ?? seen,
  );
  const ids = [
    aim.membershipId,
    ...(aim.membershipIds ?? []),
    ...charges.map((charge) => ("membershipId" in charge ? charge.membershipId : null)),
    ...(aim.people ?? []).map(({ id, name }) => (name ? null : id)),
  ].flatMap((id) => id ?? []);
  const names = [
    ...whoAre(db, ids).map(displayName),
    ...(aim.people ?? []).map(({ name }) => name),
    aim.name,
    invite?.keeperId === userId ? null : invite?.keeperName,
  ];
  const game = db.get("sessions", aim.sessionId ?? "");
  return {
    names: names.flatMap((name) => name || []),
    date: aim.saw?.date ?? game?.date ?? invite?.date ?? aim.date ?? null,
    group: db.get("groups", aim.groupId ?? "")?.name ?? invite?.groupName ?? null,
  };
}
