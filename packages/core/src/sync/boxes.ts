import CRC32 from "crc-32";
import { DateTime } from "luxon";
import { Boxed } from "../engine/filing";
import type { Box, Filing } from "../engine/filing";
import { byId } from "../engine/query";
import type { Query, Reader, Sight } from "../engine/query";
import { RowSet } from "../engine/row-set";
import { column } from "../engine/table";
import type { AnyRow, TableName, TableRow } from "../engine/table";
import { filings } from "../rulebook";
import { scopeFor } from "./scopes";

/** A view that lacks rows goes on, to ask for this many boxes at once, or as many as are open. */
const FIRST_ASK = 4;
const MAX_REMEMBERED = 2000;

export interface Packed {
  box: Box;
  rowIds: string[];
}

const filingOf = (table: TableName) =>
  filings[table] as Filing<Record<string, unknown>> | undefined;

/** 30 bits, which an engine holds without allocating. A collision only opens a box for nothing. */
const keyOf = (fact: string) => CRC32.str(fact) >>> 2;

const factOf = (name: string, row: object) => `${name}=${String(column(row, name))}`;

function lists({ keys }: Box, key: number): boolean {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((keys[middle] as number) < key) low = middle + 1;
    else high = middle;
  }
  return keys[low] === key;
}

/** Puts the old among these rows into new boxes. `db` need not have them yet. */
export function pack(
  entries: readonly TableRow[],
  { db, userId, now }: Sight,
  newId: () => string,
): Packed[] {
  const own = new RowSet();
  for (const { table, row } of entries) own.put(table, row.id, row);
  const get: Reader["get"] = (table, id) => own.get(table, id) ?? db.get(table, id);
  const sight: Sight = { db: { get, where: db.where.bind(db) }, userId, now };
  const since = DateTime.fromMillis(now, { zone: "utc" }).minus({ months: 1 }).toISODate() ?? "";
  const piles = new Map<string, Pick<Box, "scope" | "table" | "folder"> & { rows: AnyRow[] }>();
  for (const entry of own.all()) {
    const { table, row } = entry;
    const folder = filingOf(table)?.folder(row as AnyRow, sight, since.slice(0, 7));
    if (!folder) continue;
    const scope = scopeFor(userId, entry) ?? "";
    const name = `${scope}/${table}/${folder}`;
    const pile = piles.get(name) ?? { scope, table, folder, rows: [] };
    piles.set(name, pile);
    pile.rows.push(row);
  }
  return [...piles.values()].map(({ rows, ...place }) => {
    const filing = filingOf(place.table);
    const by = ["id", ...(filing?.by ?? [])];
    const keys = new Set(rows.flatMap((row) => by.map((name) => keyOf(factOf(name, row)))));
    const box: Box = {
      id: newId(),
      ...place,
      worth: rows.reduce((sum, row) => sum + (filing?.worth?.(row) ?? 0), 0),
      by,
      keys: [...keys].sort((a, b) => a - b),
    };
    return { box, rowIds: rows.map(({ id }) => id) };
  });
}

/** The boxes whose rows a device has not read since it started. */
export class ClosedBoxes {
  /** `listing` spares searching the labels again, as views ask for the same few things at every tap. */
  private readonly byTable = new Map<TableName, { boxes: Box[]; listing: Map<string, Box[]> }>();
  private all: readonly Box[] = [];
  private opened = 0;

  constructor(boxes: readonly Box[]) {
    this.keep(boxes);
  }

  /** Those that may hold a row that matches. Without one, the rows in memory are the whole answer. */
  holding({ table, match }: Query): readonly Box[] {
    const shelf = this.byTable.get(table);
    if (!shelf) return [];
    let { boxes } = shelf;
    for (const name of Object.keys(match)) {
      const fact = factOf(name, match);
      let listing = shelf.listing.get(fact);
      if (!listing) {
        const key = keyOf(fact);
        listing = shelf.boxes.filter((box) => lists(box, key) || !box.by.includes(name));
        if (shelf.listing.size === MAX_REMEMBERED) shelf.listing.clear();
        shelf.listing.set(fact, listing);
      }
      if (listing.length === 0) return listing;
      boxes = boxes === shelf.boxes ? listing : listing.filter((box) => boxes.includes(box));
    }
    return boxes;
  }

  among(boxes: readonly Box[]): Box[] {
    const ids = new Set(boxes.map(({ id }) => id));
    return ids.size === 0 ? [] : this.all.filter(({ id }) => ids.has(id));
  }

  open(boxes: readonly Box[]): void {
    this.opened += boxes.length;
    this.keep(this.all.filter((box) => !boxes.includes(box)));
  }

  forget(scopes: readonly string[]): void {
    this.keep(this.all.filter(({ scope }) => !scopes.includes(scope)));
  }

  /** What the view shows of the whole history, given a sight of the rows in memory. */
  see<Value>(inMemory: Sight, view: (sight: Sight) => Value): Value {
    if (this.all.length === 0) return view(inMemory);
    const { db: rows, userId } = inMemory;
    const wanted = new Set<Box>();
    const reader = (from: string): Reader => {
      const want = (query: Query) => {
        for (const box of this.holding(query)) if (box.folder >= from) wanted.add(box);
        if (wanted.size >= Math.max(FIRST_ASK, this.opened)) throw new Boxed([...wanted]);
      };
      return {
        get(table, id) {
          const row = rows.get(table, id);
          if (!row) want(byId(table, id));
          return row;
        },
        where(table, match) {
          want({ table, match });
          return rows.where(table, match);
        },
      };
    };
    try {
      const value = view({
        db: reader(""),
        userId,
        from: (month) => ({
          db: reader(month),
          boxes: this.all.filter(({ folder }) => folder < month),
        }),
        preload: (queries) => {
          for (const box of queries.flatMap((query) => this.holding(query))) wanted.add(box);
          if (wanted.size > 0) throw new Boxed([...wanted]);
        },
        get now() {
          return inMemory.now;
        },
      });
      if (wanted.size === 0) return value;
    } catch (error) {
      if (wanted.size === 0) throw error;
    }
    throw new Boxed([...wanted]);
  }

  private keep(boxes: readonly Box[]): void {
    this.all = boxes;
    this.byTable.clear();
    for (const box of boxes) {
      const shelf = this.byTable.get(box.table) ?? { boxes: [], listing: new Map<string, Box[]>() };
      this.byTable.set(box.table, shelf);
      shelf.boxes.push(box);
    }
  }
}
