import { getState } from '../preview/public/deviceState.mjs';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|REPLACE)\b/i;

/** `services.database` on SQLite's WebAssembly build, without encryption. */
export function createDatabaseService() {
  const worker = new Worker('/databaseWorker.mjs', { type: 'module' });

  function sendCommand(message) {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data: { result, errorMessage } }) => {
        port1.close();
        return errorMessage ? reject(new Error(errorMessage)) : resolve(result);
      };
      worker.postMessage(message, [port2]);
    });
  }

  async function open({ name }) {
    const runExclusively = task =>
      navigator.locks.request(`database:${name}`, task);

    async function execute(sql, params) {
      if (getState().isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
      return sendCommand({ command: 'execute', name, sql, params });
    }

    async function runTransaction(callback) {
      await execute('BEGIN');
      try {
        const result = await callback({ execute });
        await execute('COMMIT');
        return result;
      } catch (error) {
        await execute('ROLLBACK');
        throw error;
      }
    }

    await runExclusively(() => sendCommand({ command: 'open', name }));
    return {
      execute: (sql, params) => runExclusively(() => execute(sql, params)),
      transaction: callback => runExclusively(() => runTransaction(callback)),
      close: () =>
        runExclusively(() => sendCommand({ command: 'close', name })),
    };
  }

  return { open };
}
