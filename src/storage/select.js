// `executor` is a database or a transaction, here and throughout this directory.

export async function selectRows(executor, sql, params = []) {
  const { rows } = await executor.execute(sql, params);
  return rows;
}

/** Resolves to the parsed `json` column of each row. */
export async function selectJson(executor, sql, params) {
  const rows = await selectRows(executor, sql, params);
  return rows.map(row => JSON.parse(row.json));
}
