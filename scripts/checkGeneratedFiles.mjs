// Fails if `npm run generate` changes a generated file.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/internal/openapi/openapi.gen.go',
  'src/api/schema.gen.d.ts',
  'src/domain/constraints.gen.json',
];

const previousContents = GENERATED_PATHS.map(path => readFileSync(path));
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => !readFileSync(path).equals(previousContents[index]),
);

if (stalePaths.length > 0) {
  console.error(
    `Stale files were regenerated; commit them: ${stalePaths.join(', ')}`,
  );
  process.exit(1);
}
