import { z } from "zod";
import { GAME_TYPES } from "../people/rows";

/** Every error that the HTTP API answers with, and its status. The app translates the codes. */
export const API_ERROR_STATUS = {
  invalid_request: 400,
  invalid_contact: 400,
  channel_unavailable: 400,
  invalid_code: 400,
  wrong_code: 400,
  expired_code: 400,
  too_many_tries: 400,
  signed_out: 401,
  cross_site: 403,
  not_found: 404,
  contact_taken: 409,
  only_contact: 409,
  account_deleted: 410,
  too_large: 413,
  not_json: 415,
  app_outdated: 426,
  rate_limited: 429,
  server_error: 500,
  sender_failed: 502,
  unavailable: 503,
  server_outdated: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const apiErrorSchema = z.object({
  error: z.enum(Object.keys(API_ERROR_STATUS) as ApiErrorCode[]),
  /** With `rate_limited`. */
  retryAfterSeconds: z.number().optional(),
  /** With `wrong_code`. */
  triesLeft: z.number().optional(),
  /** With `invalid_request`: which field is wrong, in English, for the caller's developer. */
  detail: z.string().optional(),
  /** With `invalid_request`, `app_outdated` and `server_outdated`: the server's own. */
  protocol: z.number().optional(),
});

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

export class ApiError extends Error {
  readonly status: number;

  constructor(readonly body: ApiErrorBody) {
    super(body.error);
    this.status = API_ERROR_STATUS[body.error];
  }
}

/** A contact or a code as typed or pasted. The server reads it with the form's own parser. */
const typed = z.string().max(500);

export const channelSchema = z.enum(["sms", "email"]);
export const channelsAnswerSchema = z.object({ channels: z.array(channelSchema) });

/** `language` is a tag such as "en-US". The message is in Portuguese unless it names English. */
export const codeRequestSchema = z.object({
  contact: typed,
  language: z.string().max(35).optional(),
});
export const codeAnswerSchema = z.object({
  contact: z.string(),
  expiresInSeconds: z.number(),
  /** The channel has run out of codes for new accounts today: one went only if there is an account. */
  accountsOnly: z.boolean().optional(),
});

/** A phone sends its own random key under this name when signing in or out. A browser has a cookie. */
export const DEVICE_KEY_HEADER = "pelada-device-key";

export const verifyRequestSchema = z.object({ contact: typed, code: typed });
export const verifyAnswerSchema = z.object({
  token: z.string(),
  firstTime: z.boolean(),
  userId: z.uuid(),
});

export const meAnswerSchema = z.object({
  id: z.uuid(),
  /** The phone number if there is one, or else the e-mail address. Empty if a restore left neither. */
  contact: z.string(),
  contacts: z.object({ sms: z.string().nullable(), email: z.string().nullable() }),
});

/** All that someone who is signed out may learn from an invite link. Weekday 0 is Sunday. */
const weeklyTime = { weekday: z.int().min(0).max(6), startTime: z.string() };

export const invitePreviewSchema = z.object({
  name: z.string(),
  gameType: z.enum(GAME_TYPES),
  /** Of the first of `days`. */
  ...weeklyTime,
  days: z.array(z.object({ ...weeklyTime, everyWeeks: z.int() })),
});

export type ChannelsAnswer = z.infer<typeof channelsAnswerSchema>;
export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyAnswer = z.infer<typeof verifyAnswerSchema>;
export type MeAnswer = z.infer<typeof meAnswerSchema>;
