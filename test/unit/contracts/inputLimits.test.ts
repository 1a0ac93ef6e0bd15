import { z } from 'zod';
import type { ActionTable } from '../../../contracts/actionContract';
import { actionsByCallable } from '../../../contracts/actions';
import { platformRoutes } from '../../../functions/src/platform/platformRoutes';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const schemas: [name: string, schema: z.ZodType][] = [
  ...Object.values<ActionTable>(actionsByCallable).flatMap(table =>
    Object.entries(table).map(([name, { input }]): [string, z.ZodType] => [name, input]),
  ),
  ...Object.entries(platformRoutes).map(([type, { schema }]): [string, z.ZodType] => [
    type,
    schema,
  ]),
];

function isUnbounded({
  type,
  format,
  maxItems,
  maxLength,
  pattern,
  enum: options,
  const: constant,
}: JsonSchema): boolean {
  return type === 'array'
    ? maxItems === undefined
    : type === 'string' && format !== 'date' && !(maxLength ?? pattern ?? options ?? constant);
}

function listUnboundedPaths(node: unknown, path: string): string[] {
  if (node === null || typeof node !== 'object') {
    return [];
  }
  const nestedPaths = Object.entries(node).flatMap(([key, child]) =>
    listUnboundedPaths(child, `${path}.${key}`),
  );
  return isUnbounded(node as JsonSchema) ? [path, ...nestedPaths] : nestedPaths;
}

it.each(schemas)('%s limits the size of every string and array', (_name, schema) => {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  expect(listUnboundedPaths(jsonSchema, 'input')).toEqual([]);
});
