import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

export const apiDescription = parse(
  readFileSync(new URL('../openapi.yaml', import.meta.url), 'utf8'),
);

const ajv = addFormats(new Ajv({ keywords: ['components'], strictTypes: false, verbose: true }));
ajv.addSchema({ components: { schemas: apiDescription.components.schemas } }, 'openapi');

/** Describes how `value` violates a schema of openapi.yaml, or returns null if it is valid. */
export function findSchemaViolation(schemaName, value) {
  const validate = ajv.getSchema(`openapi#/components/schemas/${schemaName}`);
  if (validate(value)) return null;
  const [{ instancePath, message, data }] = validate.errors;
  const received = typeof data === 'object' ? '' : `, received ${String(data).slice(0, 40)}`;
  return `${instancePath.slice(1) || 'record'} ${message}${received}`;
}

export const listSchemaProperties = (schemaName) =>
  Object.keys(apiDescription.components.schemas[schemaName].properties);
