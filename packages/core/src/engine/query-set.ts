import type { Query } from "./query";
import { keyOf, sameColumns } from "./row-index";
import type { TableName } from "./table";

interface Shape {
  columns: string[];
  keys: Set<unknown>;
}

/** Queries without repeats. Every read on the server asks it, so it builds no text to compare. */
export class QuerySet {
  readonly all: Query[] = [];
  private readonly shapes = new Map<TableName, Shape[]>();

  add(queries: readonly Query[]): void {
    for (const query of queries) {
      const { columns, keys } = this.shapeOf(query);
      if (keys.size < keys.add(keyOf(query.match, columns)).size) this.all.push(query);
    }
  }

  has(query: Query): boolean {
    const { columns, keys } = this.shapeOf(query);
    return keys.has(keyOf(query.match, columns));
  }

  private shapeOf({ table, match }: Query): Shape {
    let shapes = this.shapes.get(table);
    if (!shapes) this.shapes.set(table, (shapes = []));
    const columns = Object.keys(match);
    let shape = shapes.find((each) => sameColumns(each.columns, columns));
    if (!shape) shapes.push((shape = { columns, keys: new Set() }));
    return shape;
  }
}
