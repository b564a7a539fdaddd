import path from 'node:path';
import { findFreePorts, runCommand, Service } from './processes';

/** Creates a Redis server without persistence, so that it is empty after each kill. */
export async function createRedis(directory) {
  const [port] = (await findFreePorts(1)).map(String);
  return {
    service: new Service({
      command: 'redis-server',
      args: [
        '--bind',
        '127.0.0.1',
        '--port',
        port,
        '--save',
        '',
        '--dir',
        directory,
      ],
      logPath: path.join(directory, 'redis.log'),
      requireReady: () =>
        runCommand('redis-cli', ['-h', '127.0.0.1', '-p', port, 'ping']),
    }),
    environment: { REDIS_URL: `redis://127.0.0.1:${port}` },
  };
}
