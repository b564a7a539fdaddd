// Builds each platform's release bundle into build/bundle/ and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

const OUTPUT_DIRECTORY = 'build/bundle';
const FORBIDDEN_SOURCE =
  /^(dev|test|bench)\/|\.test\.js$|node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//;
const HERMES_COMPILER = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkSources(platform, sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${forbiddenSources.join('\n')}`,
    );
  }
}

function buildBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const scriptPath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(directory, 'index.hbc');
  mkdirSync(directory, { recursive: true });

  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
  ]);
  checkSources(platform, sourceMapPath);
  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    scriptPath,
  ]);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${bytecodePath}: ${megabytes} MB`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildBundle('android');
buildBundle('ios');
