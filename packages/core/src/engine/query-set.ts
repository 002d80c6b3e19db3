import type { Query } from "./query";
import { isBy } from "./row-index";
import { column } from "./table";
import type { TableName } from "./table";

/** By one column's value, then by the next one's. */
type Values = Map<unknown, Values>;

interface Shape {
  columns: string[];
  values: Values;
}

const END: Values = new Map();

/** Queries without repeats. Every read on the server asks it, so it builds no text to compare. */
export class QuerySet {
  readonly all: Query[] = [];
  private readonly shapes = new Map<TableName, Shape[]>();

  add(queries: readonly Query[]): void {
    for (const query of queries) {
      if (this.has(query)) continue;
      const { table, match } = query;
      const shape = this.shapeOf(table, match) ?? this.newShape(table, match);
      let { values } = shape;
      let left = shape.columns.length;
      for (const name of shape.columns) {
        const value = column(match, name);
        const next = --left === 0 ? END : (values.get(value) ?? new Map<unknown, Values>());
        values.set(value, next);
        values = next;
      }
      this.all.push(query);
    }
  }

  has({ table, match }: Query): boolean {
    const shape = this.shapeOf(table, match);
    if (!shape) return false;
    let values: Values | undefined = shape.values;
    for (const name of shape.columns) values = values?.get(column(match, name));
    return values !== undefined;
  }

  private shapeOf(table: TableName, match: object): Shape | undefined {
    return this.shapes.get(table)?.find(({ columns }) => isBy(match, columns));
  }

  private newShape(table: TableName, match: object): Shape {
    const shape = { columns: Object.keys(match), values: new Map() };
    this.shapes.set(table, [...(this.shapes.get(table) ?? []), shape]);
    return shape;
  }
}
