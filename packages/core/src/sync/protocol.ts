import { z } from "zod";
import { rowId } from "../engine/fields";
import type { Refusal, RefusalCode } from "../engine/refusal";
import type { TableName, TableRow } from "../engine/table";

export const MAX_OPS_PER_REQUEST = 100;
const MAX_CURSORS = 1000;

/** The envelope only: a bad command or input refuses that op, not the request. */
const opSchema = z.object({
  id: rowId,
  command: z.string().max(60),
  input: z.unknown(),
  actedAt: z.int().min(0),
});
export type Op = z.infer<typeof opSchema>;

const cursorSchema = z.object({
  scope: rowId,
  /** The database's epoch and the viewer's access. When it differs, the scope is reloaded. */
  view: z.string().max(200),
  /** The device has every change up to this version... */
  version: z.int().min(0),
  /** ...except rows last written at or before this one, which are still to come. */
  history: z.int().min(0),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const syncRequestSchema = z.object({
  /** Whose ops these are. A token of anyone else is turned away. */
  userId: rowId,
  ops: z.array(opSchema).max(MAX_OPS_PER_REQUEST),
  cursors: z.array(cursorSchema).max(MAX_CURSORS),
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
