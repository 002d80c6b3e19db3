import { plainText } from "./text";

/** No 0, O, 1, I or L, so that a code survives being read aloud or copied from a screen. */
export const INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const INVITE_CODE_LENGTH = 8;

export interface InviteLink {
  code: string;
  gameId: string | null;
}

const CODE = `[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}`;
const UUID = String.raw`[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}`;
const LINK = new RegExp(String.raw`(?:^|/)j/(${CODE})(?![a-z\d])(?:/(${UUID})(?![a-z\d]))?`, "i");
const BARE_CODE = new RegExp(`^${CODE}$`, "i");

/** With a game, the link opens that game's list. */
export const invitePath = (code: string, gameId?: string) =>
  gameId ? `/j/${code}/${gameId}` : `/j/${code}`;

/** Finds the invite in a link, in a whole pasted message, or in a code typed on its own. */
export function parseInviteLink(text: string): InviteLink | null {
  const plain = plainText(text);
  const [, code, gameId] = LINK.exec(plain) ?? [];
  if (code) return { code: code.toUpperCase(), gameId: gameId?.toLowerCase() ?? null };
  const bare = plain.replace(/[ .*_"'-]/g, "");
  return BARE_CODE.test(bare) ? { code: bare.toUpperCase(), gameId: null } : null;
}
