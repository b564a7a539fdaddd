import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const START_TIMEOUT_MS = 180000;

/** Resolves to the command's standard output, without its final line break. */
export async function runCommand(command, args, options) {
  const { stdout } = await promisify(execFile)(command, args, options);
  return stdout.trimEnd();
}

/** Resolves to `count` distinct loopback ports that the system reports as free. */
export async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

export async function requireOk(url) {
  const response = await fetch(url);
  await response.arrayBuffer();
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}`);
  }
}

/** A child process that can be killed, suspended and started again. */
export class Service {
  #child = null;
  #exitPromise = null;
  #suspendedProcessIds = [];

  /**
   * @param {object} definition
   * @param {() => Promise<unknown>} definition.requireReady rejects until the service accepts requests
   * @param {string} [definition.killSignal] ends the service with no chance to flush anything
   */
  constructor(definition) {
    this.definition = { killSignal: 'SIGKILL', ...definition };
  }

  async start() {
    const { command, args, spawnOptions, logPath, requireReady } =
      this.definition;
    const logFile = openSync(logPath, 'a');
    this.#child = spawn(command, args, {
      ...spawnOptions,
      stdio: ['ignore', logFile, logFile],
    });
    closeSync(logFile);
    await once(this.#child, 'spawn');
    this.#exitPromise = once(this.#child, 'exit');

    const deadline = Date.now() + START_TIMEOUT_MS;
    for (;;) {
      try {
        await requireReady();
        return;
      } catch (cause) {
        if (this.#child.exitCode !== null || Date.now() > deadline) {
          throw new Error(`${command} did not start; see ${logPath}`, {
            cause,
          });
        }
      }
      await sleep(100);
    }
  }

  /** Resolves to the exit code, which is null if the signal ended the process. */
  async kill(signal = this.definition.killSignal) {
    this.resume();
    this.#child?.kill(signal);
    const [exitCode] = (await this.#exitPromise) ?? [];
    return exitCode;
  }

  /** Stops the process and its children. Connections stay open and get no answer. */
  async suspend() {
    const { pid } = this.#child;
    process.kill(pid, 'SIGSTOP');
    const processTable = await runCommand('ps', ['-A', '-o', 'pid=,ppid=']);
    const childIds = processTable
      .split('\n')
      .map(line => line.trim().split(/\s+/).map(Number))
      .filter(([, parentId]) => parentId === pid)
      .map(([processId]) => processId);
    childIds.forEach(processId => process.kill(processId, 'SIGSTOP'));
    this.#suspendedProcessIds = [...childIds, pid];
  }

  resume() {
    for (const processId of this.#suspendedProcessIds.splice(0)) {
      process.kill(processId, 'SIGCONT');
    }
  }
}
