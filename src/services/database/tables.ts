import type { SqlConnection, SqlValue } from "../../types/platform";

/** The SQL fragments that move one table's rows in and out as JSON. */
interface Table {
  columns: string[];
  /** An expression for the current row as a JSON object. */
  asJson: string;
}

/** A connection, with its tables as they stand. */
export interface Sql {
  tableNames: string[];
  table(name: string): Table;
  run(statement: string, ...params: SqlValue[]): Promise<unknown>;
  all<T>(query: string, ...params: SqlValue[]): Promise<T[]>;
  /** Parses the one JSON value that a query yields. Each call crosses threads, so rows travel together. */
  json<T>(query: string, ...params: SqlValue[]): Promise<T>;
}

type Column = [name: string, declaredType: string];

const encode = ([name, type]: Column) => {
  if (type === "JSON_TEXT") return `'${name}', json(${name})`;
  if (type === "BOOLEAN")
    return `'${name}', json(iif(${name}, 'true', 'false'))`;
  return `'${name}', ${name}`;
};

const describe = (columns: Column[]): Table => ({
  columns: columns.map(([name]) => name),
  asJson: `json_object(${columns
    .filter(([, type]) => type !== "DERIVED_TEXT")
    .map(encode)
    .join(", ")})`,
});

/** Reads the columns from the database itself, so that a store of any version can be exported. */
export const inspectTables = async (
  connection: SqlConnection,
): Promise<Sql> => {
  const json = async <T>(query: string, ...params: SqlValue[]) => {
    const [row] = await connection.getAllAsync<{ json: string | null }>(
      `SELECT (${query}) AS json`,
      params,
    );
    return JSON.parse(row?.json ?? "null") as T;
  };
  const columns = await json<Record<string, Column[]>>(`
    SELECT json_group_object(t.name, json((
      SELECT json_group_array(json_array(c.name, c.type)) FROM pragma_table_info(t.name) c)))
    FROM sqlite_schema t WHERE t.type = 'table' AND t.name NOT LIKE 'sqlite%'`);
  const tables = new Map(
    Object.entries(columns).map(([name, list]) => [name, describe(list)]),
  );

  return {
    tableNames: [...tables.keys()],
    table: (name) => {
      const table = tables.get(name);
      if (!table) throw new Error(`malformed database: no table ${name}`);
      return table;
    },
    run: (statement, ...params) => connection.runAsync(statement, params),
    all: (query, ...params) => connection.getAllAsync(query, params),
    json,
  };
};
