import { z } from 'zod';
import { InputError } from './InputError.js';
import { createEnumSchema, createRequiredTextSchema, expecting } from './inputSchemas.js';

const MAX_FIELD_COUNT = 300;
const MAX_OPTION_COUNT = 500;
const FIELD_TYPES = ['text', 'number', 'choice', 'multichoice', 'boolean', 'date'];
const TYPES_BY_CONSTRAINT = {
  options: ['choice', 'multichoice'],
  min: ['number'],
  max: ['number'],
  maxLength: ['text'],
};

const orNull = (schema) => schema.nullable().default(null);

const templateSchema = z.object(
  {
    name: createRequiredTextSchema(120),
    fields: z.array(z.unknown(), expecting('a list')).max(MAX_FIELD_COUNT, {
      error: ({ input }) => `must have at most ${MAX_FIELD_COUNT} items, received ${input.length}`,
    }),
  },
  { error: 'must be an object with "name" and "fields"' },
);

const optionsSchema = z
  .array(createRequiredTextSchema(200), expecting('a list of texts'))
  .max(MAX_OPTION_COUNT, {
    error: ({ input }) => `must have at most ${MAX_OPTION_COUNT} items, received ${input.length}`,
  })
  .transform((options) => (options.length > 0 ? options : null));

const fieldSchema = z.strictObject(
  {
    // Keys index a plain object of answers, where "constructor" would already have a value.
    key: createRequiredTextSchema(100).refine((key) => !(key in {}), 'is a reserved word'),
    label: createRequiredTextSchema(500),
    type: createEnumSchema(FIELD_TYPES),
    required: z.boolean(expecting('true or false')).default(false),
    options: orNull(optionsSchema),
    min: orNull(z.number(expecting('a number'))),
    max: orNull(z.number(expecting('a number'))),
    maxLength: orNull(z.int(expecting('a positive integer')).positive()),
  },
  {
    error: ({ keys }) =>
      keys ? `has an unknown property: ${keys.join(', ')}` : 'must be an object',
  },
);

const describeIssue = ({ path, message }) => `${z.core.toDotPath(path)} ${message}`.trim();

function listConstraintProblems(field) {
  const problems = Object.entries(TYPES_BY_CONSTRAINT)
    .filter(([name, types]) => field[name] !== null && !types.includes(field.type))
    .map(([name]) => `${name} does not apply to type ${field.type}`);
  if (TYPES_BY_CONSTRAINT.options.includes(field.type) && field.options === null) {
    problems.push(`options must list at least one option for type ${field.type}`);
  }
  const duplicate = field.options?.find((option, index, all) => all.indexOf(option) < index);
  if (duplicate) problems.push(`options has "${duplicate}" twice`);
  if (field.min !== null && field.max !== null && field.min > field.max) {
    problems.push(`min (${field.min}) is greater than max (${field.max})`);
  }
  return problems;
}

function listFieldProblems(result, earlierResults) {
  if (!result.success) return result.error.issues.map(describeIssue);
  const problems = listConstraintProblems(result.data);
  const duplicateIndex = earlierResults.findIndex(({ data }) => data?.key === result.data.key);
  if (duplicateIndex >= 0) problems.push(`key is already used by field ${duplicateIndex + 1}`);
  return problems;
}

function createTemplateError(problems) {
  return new InputError(['The template is invalid:', ...problems].join('\n  '));
}

/** Validates `{ name, fields }` and fills in omitted field properties. */
export function parseTemplate(input) {
  const template = templateSchema.safeParse(input);
  if (!template.success) throw createTemplateError(template.error.issues.map(describeIssue));

  const { name, fields } = template.data;
  const results = fields.map((field) => fieldSchema.safeParse(field));
  const problems = results.flatMap((result, index) => {
    const identifier = fields[index]?.key || fields[index]?.label;
    const fieldName = `field ${index + 1}${identifier ? ` (${identifier})` : ''}`;
    return listFieldProblems(result, results.slice(0, index)).map(
      (problem) => `${fieldName}: ${problem}`,
    );
  });
  if (problems.length > 0) throw createTemplateError(problems);
  return { name, fields: results.map(({ data }) => data) };
}
