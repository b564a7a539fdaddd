import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Service } from './processes';

/** Creates the fake identity provider and mail server of `server/dev/fakeservices`. */
export function createFakeServices(directory, binaryPath) {
  const logPath = path.join(directory, 'fakeservices.log');
  const fakeServices = {
    service: new Service({
      command: binaryPath,
      args: [],
      logPath,
      async requireReady() {
        fakeServices.environment = JSON.parse(await readFile(logPath, 'utf8'));
      },
    }),
    async listMail() {
      const response = await fetch(
        new URL('/mail', fakeServices.environment.OIDC_ISSUER_URL),
      );
      return response.json();
    },
  };
  return fakeServices;
}
