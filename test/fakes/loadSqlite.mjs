let sqlitePromise;

/** Compiles sqlite-wasm once per process. */
export function loadSqlite() {
  sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then(module =>
    module.default(),
  );
  return sqlitePromise;
}
