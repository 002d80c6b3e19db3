import { z } from "zod";
import { rowId } from "../engine/fields";
import { PROTOCOL } from "../engine/protocol";
import type { Refusal, RefusalCode } from "../engine/refusal";
import type { TableName, TableRow } from "../engine/table";

export const MAX_OPS_PER_REQUEST = 100;
const MAX_CURSORS = 1000;

/** The envelope only: a bad command or input refuses that op, not the request. */
const opSchema = z.object({
  id: rowId,
  /** Higher than that of any op that the device sent before. There may be gaps. */
  seq: z.int().min(1),
  command: z.string().max(60),
  input: z.unknown(),
  actedAt: z.int().min(0),
});
export type NumberedOp = z.infer<typeof opSchema>;
export type Op = Omit<NumberedOp, "seq">;

/** The server's word that it has answered a device's ops up to `seq`. */
const deviceMarkSchema = z.object({
  id: rowId,
  seq: z.int().min(0),
  receipt: z.string().max(100).optional(),
});
export type DeviceMark = z.infer<typeof deviceMarkSchema>;

const cursorSchema = z.object({
  scope: rowId,
  /** The epoch, the server's edition and the viewer's access. If it differs, the scope is reloaded. */
  view: z.string().max(200),
  /** The device has every change up to this version... */
  version: z.int().min(0),
  /** ...except rows last written at or before this one, which are still to come. */
  history: z.int().min(0),
  /** Of those, the device has what a player sees: its user has just been made an admin. */
  promoted: z.literal(true).optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const syncRequestSchema = z.object({
  protocol: z.literal(PROTOCOL),
  /** Whose ops these are. A token of anyone else is turned away. */
  userId: rowId,
  /** From the last answer. A device that has none yet is known by the id of its first op. */
  device: deviceMarkSchema.nullable(),
  ops: z.array(opSchema).max(MAX_OPS_PER_REQUEST),
  /** Not "cursors": a 0.1.0 server, which ignores `protocol`, must find the request malformed. */
  since: z.array(cursorSchema).max(MAX_CURSORS),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export interface OpResult {
  id: string;
  refusal: Refusal | null;
}

export interface Page {
  cursor: Cursor;
  /** The device forgets the scope's rows before taking these. */
  reload: boolean;
  gone: { table: TableName; id: string }[];
  rows: TableRow[];
}

export interface SyncResponse {
  now: number;
  /** Changes when the database is restored. */
  epoch: string;
  /** To send back. Its `seq` is lower than the request's if the server has lost ops. */
  device: DeviceMark | null;
  /** An op that has none was not run, and is sent again. */
  results: OpResult[];
  pages: Page[];
  /** Scopes that the device holds and may no longer see. */
  dropped: string[];
  /** The pages hold every change up to now, so they include the effects of all accepted ops. */
  caughtUp: boolean;
  /** Changes or history remain: ask again. */
  more: boolean;
}

export const syncResponseSchema = z.object({
  now: z.int(),
  epoch: z.string(),
  device: deviceMarkSchema.nullable(),
  results: z.array(
    z.object({
      id: z.string(),
      refusal: z
        .object({
          code: z.string() as z.ZodType<RefusalCode>,
          figures: z.record(z.string(), z.number()).optional(),
        })
        .nullable(),
    }),
  ),
  pages: z.array(
    z.object({
      cursor: cursorSchema,
      reload: z.boolean(),
      gone: z.array(z.object({ table: z.string() as z.ZodType<TableName>, id: z.string() })),
      rows: z.array(
        z.object({
          table: z.string(),
          row: z.looseObject({ id: z.string() }),
        }) as z.ZodType as z.ZodType<TableRow>,
      ),
    }),
  ),
  dropped: z.array(z.string()),
  caughtUp: z.boolean(),
  more: z.boolean(),
}) satisfies z.ZodType<SyncResponse>;

/** The socket's "changed" event. It holds no rows: a device that is behind pulls. */
export interface ScopeChanged {
  scope: string;
  version: number;
}
