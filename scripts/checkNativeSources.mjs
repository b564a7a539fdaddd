// Checks what can be checked without a platform SDK: codegen accepts the spec, both native modules
// declare each generated method, and the Kotlin, Swift and Objective-C sources parse.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Language, Parser } from 'web-tree-sitter';

const require = createRequire(import.meta.url);

const CODEGEN_DIRECTORY = 'build/codegen';
const SOURCE_DIRECTORIES = ['android/app/src', 'ios/Aplomb'];
const GRAMMARS = {
  '.kt': 'kotlin',
  '.swift': 'swift',
  '.h': 'objc',
  '.m': 'objc',
  '.mm': 'objc',
};
// The grammar knows neither these macros nor C++, which only `getTurboModule:` uses.
const UNPARSABLE_OBJECTIVE_C =
  /NS_ASSUME_NONNULL_(BEGIN|END)|^- \(std::shared_ptr.*?^}/gms;

function listFiles(directory) {
  return readdirSync(directory, { recursive: true }).map(name =>
    path.join(directory, name),
  );
}

function readFileNamed(directory, name) {
  return readFileSync(
    listFiles(directory).find(file => path.basename(file) === name),
    'utf8',
  );
}

function runCodegen() {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  execFileSync('npx', [
    'react-native',
    'codegen',
    '--platform',
    'all',
    '--outputPath',
    CODEGEN_DIRECTORY,
  ]);
}

function findMissingKotlinMethods() {
  const spec = readFileNamed(
    CODEGEN_DIRECTORY,
    'NativeBluetoothPrinterSpec.java',
  );
  const source = readFileNamed('android/app/src', 'BluetoothPrinterModule.kt');
  return [...spec.matchAll(/public abstract void (\w+)\((.*)\);/g)]
    .map(([, name, parameters]) => {
      const kotlinParameters = parameters
        .replace(/(\w+) (\w+)/g, '$2: $1')
        .replaceAll('double', 'Double');
      return `override fun ${name}(${kotlinParameters})`;
    })
    .filter(signature => !source.includes(signature))
    .map(signature => `BluetoothPrinterModule.kt lacks ${signature}`);
}

function findMissingObjectiveCMethods() {
  const collapseSpaces = text => text.replace(/\s+/g, ' ');
  const spec = readFileNamed(CODEGEN_DIRECTORY, 'AplombSpecs.h');
  const [protocol] = spec.match(/@protocol NativeBluetoothPrinterSpec.*?@end/s);
  const source = collapseSpaces(
    readFileNamed('ios/Aplomb', 'RCTBluetoothPrinter.mm'),
  );
  return protocol
    .match(/- \(void\)[^;]+/g)
    .map(collapseSpaces)
    .filter(signature => !source.includes(signature))
    .map(signature => `RCTBluetoothPrinter.mm lacks ${signature}`);
}

function findFirstError(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child && !node.isError ? findFirstError(child) : node;
}

async function findSyntaxErrors(files) {
  await Parser.init();
  const parser = new Parser();
  const errors = [];
  for (const grammar of new Set(Object.values(GRAMMARS))) {
    parser.setLanguage(
      await Language.load(
        require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
      ),
    );
    for (const file of files.filter(
      name => GRAMMARS[path.extname(name)] === grammar,
    )) {
      const source = readFileSync(file, 'utf8').replace(
        UNPARSABLE_OBJECTIVE_C,
        text => text.replace(/[^\n]/g, ' '),
      );
      const { rootNode } = parser.parse(source);
      if (rootNode.hasError) {
        errors.push(
          `${file}:${findFirstError(rootNode).startPosition.row + 1}: syntax error`,
        );
      }
    }
  }
  return errors;
}

function findFilesOutsideXcodeProject(files) {
  const project = readFileSync('ios/Aplomb.xcodeproj/project.pbxproj', 'utf8');
  return files
    .filter(file => /\.(swift|m|mm)$/.test(file))
    .filter(file => !project.includes(`${path.basename(file)} in Sources`))
    .map(file => `${file} is not compiled by the Xcode project`);
}

runCodegen();
const sourceFiles = SOURCE_DIRECTORIES.flatMap(listFiles).filter(
  file => path.extname(file) in GRAMMARS,
);
const problems = [
  ...findMissingKotlinMethods(),
  ...findMissingObjectiveCMethods(),
  ...findFilesOutsideXcodeProject(sourceFiles),
  ...(await findSyntaxErrors(sourceFiles)),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    `Codegen passed, and ${sourceFiles.length} native source files parse.`,
  );
}
