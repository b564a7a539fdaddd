// Writes the app's API types and input constraints from server/openapi.yaml.
import { readFile, writeFile } from 'node:fs/promises';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const specificationUrl = new URL('../server/openapi.yaml', import.meta.url);
const typesUrl = new URL('../src/api/schema.gen.d.ts', import.meta.url);
const constraintsUrl = new URL(
  '../src/domain/constraints.gen.json',
  import.meta.url,
);

const CONSTRAINT_KEYWORDS = [
  'enum',
  'maximum',
  'maxItems',
  'maxLength',
  'minimum',
  'minItems',
  'minLength',
  'pattern',
];

const { schemas } = parse(await readFile(specificationUrl, 'utf8')).components;

function resolveReference(schema) {
  return schema.$ref ? schemas[schema.$ref.split('/').pop()] : schema;
}

function pickKeywords(schema) {
  return Object.fromEntries(
    Object.entries(resolveReference(schema)).filter(([keyword]) =>
      CONSTRAINT_KEYWORDS.includes(keyword),
    ),
  );
}

/** Returns the constraints of each property of an object schema, by name. */
function collectFieldConstraints(schema) {
  const { allOf, properties = {}, required = [] } = resolveReference(schema);
  if (allOf) {
    return Object.assign({}, ...allOf.map(collectFieldConstraints));
  }
  return Object.fromEntries(
    Object.entries(properties).map(([name, property]) => [
      name,
      { required: required.includes(name), ...pickKeywords(property) },
    ]),
  );
}

const constraints = Object.fromEntries(
  Object.entries(schemas)
    .filter(([, schema]) => schema.allOf || schema.properties)
    .map(([name, schema]) => [name, collectFieldConstraints(schema)]),
);

await writeFile(
  typesUrl,
  astToString(await openapiTypeScript(specificationUrl)),
);
await writeFile(constraintsUrl, `${JSON.stringify(constraints, null, 2)}\n`);
