import { join } from "node:path";
import { digest } from "../digest";
import type { Environment } from "../settings";

/** A server on PostgreSQL writes its revocations to DATA_DIR, which must not be the developer's. */
export function withDataDir(env: Environment): Environment {
  const own = join(import.meta.dirname, "../../.cache/data", digest(env.DATABASE_URL ?? ""));
  return { DATA_DIR: own, ...env };
}
