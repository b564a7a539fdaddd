import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import messages from '../../src/i18n/en/problem.json';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server/internal');
const PROBLEM_DECLARATION = /New\(\s*http\.Status\w+,\s*"([a-z_]+)"/g;

test('the app has a message for each problem that the server declares with a literal code', () => {
  const codes = readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter(name => name.endsWith('.go') && !name.endsWith('_test.go'))
    .map(name => readFileSync(path.join(SERVER_DIRECTORY, name), 'utf8'))
    .flatMap(source =>
      [...source.matchAll(PROBLEM_DECLARATION)].map(([, code]) => code),
    );

  expect(codes).toContain('role_forbidden');
  expect(codes.filter(code => !messages[code])).toEqual([]);
});
