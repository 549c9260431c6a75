import startSqlJs from "sql.js";

let database;

function select(statement: string, values = []) {
  const rows = [];
  database.each(statement, values, (row) => rows.push(row));
  return rows;
}

/** The part of expo-sqlite that the app uses, over a real SQLite in memory. */
export const sqlite = {
  reset() {
    database = undefined;
  },

  /** Everything on the device, as text to search. */
  dump: () => JSON.stringify(select("SELECT * FROM answers")),
  run: (statement: string) => database.run(statement),

  async openDatabaseAsync() {
    const { Database } = await startSqlJs();
    database ??= new Database();
    const opened = database;
    return {
      execAsync: async (statements) => opened.exec(statements),
      runAsync: async (statement, values) => opened.run(statement, values),
      getAllAsync: async (statement, values) => select(statement, values),
      async withTransactionAsync(task) {
        opened.run("BEGIN");
        await task();
        opened.run("COMMIT");
      },
    };
  },
};
