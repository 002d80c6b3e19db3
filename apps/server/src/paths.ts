import { fileURLToPath } from "node:url";

// This file is one folder below apps/server both as source (src/) and when bundled (dist/).
export const MIGRATIONS_DIR = fileURLToPath(new URL("../migrations", import.meta.url));
export const DEFAULT_WEB_DIR = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
export const EMBEDDED_THREAD = fileURLToPath(new URL("../embedded/thread.js", import.meta.url));
export const EMPTY_CLUSTER = fileURLToPath(new URL("../embedded/empty.tar.gz", import.meta.url));
