// expo-sqlite's async API over real SQLite. A name reopens the same data until `resetDatabases`.
import initSqlJs from "sql.js";

const databases = new Map();
let engine;

/** No transaction commits while it is `full`, nor once it is `dropped` until it is opened again. */
export const disk = { full: false, dropped: false };

export function resetDatabases() {
  databases.clear();
  disk.full = disk.dropped = false;
}

/** The database's file. */
export const exportDatabase = (name) => databases.get(name).export();

export async function importDatabase(name, file) {
  const { Database } = await (engine ??= initSqlJs());
  databases.set(name, new Database(new Uint8Array(file)));
}

export async function deleteDatabaseAsync(name) {
  databases.delete(name);
}

/** expo-sqlite takes parameters spread out, in an array, or by name in an object. */
function bindings(parameters) {
  const [first] = parameters;
  const bundled = typeof first === "object" && first !== null && !ArrayBuffer.isView(first);
  return bundled ? first : parameters;
}

export async function openDatabaseAsync(name) {
  const { Database } = await (engine ??= initSqlJs());
  if (!databases.has(name)) databases.set(name, new Database());
  const database = databases.get(name);
  let closed = false;
  disk.dropped = false;

  function open() {
    if (closed) throw new Error("Access to closed resource");
    return database;
  }

  async function getAllAsync(sql, ...parameters) {
    const statement = open().prepare(sql);
    try {
      statement.bind(bindings(parameters));
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  async function execAsync(sql) {
    open().exec(sql);
  }

  return {
    execAsync,
    getAllAsync,
    getFirstAsync: async (sql, ...parameters) => (await getAllAsync(sql, ...parameters))[0] ?? null,
    async runAsync(sql, ...parameters) {
      open().run(sql, bindings(parameters));
      const [[changes, lastInsertRowId]] = database.exec("SELECT changes(), last_insert_rowid()")[0]
        .values;
      return { changes, lastInsertRowId };
    },
    // As in the library, overlapping transactions are not queued: the second BEGIN fails.
    async withTransactionAsync(task) {
      try {
        await execAsync("BEGIN");
        await task();
        if (disk.full) throw new Error("database or disk is full");
        if (disk.dropped) throw new Error("disk I/O error");
        await execAsync("COMMIT");
      } catch (error) {
        await execAsync("ROLLBACK");
        throw error;
      }
    },
    async closeAsync() {
      closed = true;
    },
  };
}
