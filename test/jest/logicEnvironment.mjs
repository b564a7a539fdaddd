import { TestEnvironment } from 'jest-environment-node';
import { loadSqlite } from '../fakes/loadSqlite.mjs';

/** Exposes sqlite-wasm, an ES module that Jest's CommonJS runtime cannot import. */
export default class LogicEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.loadSqlite = loadSqlite;
  }
}
