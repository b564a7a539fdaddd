// Prints a bearer token for a test login: npm run -s dev:token -- sworn
import { signInAsTestLogin } from './signInAsTestLogin.js';

const serverUrl = process.env.SERVER_URL ?? 'http://127.0.0.1:8080';

try {
  const { token } = await signInAsTestLogin(serverUrl, process.argv[2]);
  console.log(token);
} catch (error) {
  console.error(
    error.cause
      ? `No dev server answers at SERVER_URL ${serverUrl}: ${error.cause.message}`
      : error.message,
  );
  process.exitCode = 1;
}
