import { hash } from "node:crypto";

/** The number of PostgreSQL's advisory lock for this name. */
export function lockKey(name: string): bigint {
  return BigInt.asIntN(64, BigInt(`0x${hash("sha256", name).slice(0, 16)}`));
}
