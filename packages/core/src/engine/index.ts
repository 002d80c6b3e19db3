export { OP_EVENTS } from "./command";
export type { OpEvent } from "./command";
export { PROTOCOL } from "./protocol";
export { byId, query } from "./query";
export type { Query, Reader, Sight } from "./query";
export type { Refusal, RefusalCode } from "./refusal";
export { selfViewer, tableRow } from "./table";
export type { AnyRow, Rows, TableName, TableRow } from "./table";
export * from "./time";
