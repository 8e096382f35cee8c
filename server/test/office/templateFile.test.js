import { describe, expect, it } from 'vitest';
import { parseTemplate } from '../../src/services/office/parseTemplate.js';
import { readTemplateFile } from '../../src/services/office/readTemplateFile.js';
import { writeTemporaryFile } from './support/files.js';

const field = { key: 'area', label: 'Area (m²)', type: 'number' };
const template = { name: 'Façade survey', fields: [field] };
const windowsText = JSON.stringify(template, null, 2).replaceAll('\n', '\r\n');

const readContent = async (content) =>
  readTemplateFile(await writeTemporaryFile('template.json', content));
const parseFields = (...fields) => parseTemplate({ name: 'Survey', fields }).fields;

describe('readTemplateFile', () => {
  it.each([
    ['UTF-8 with CRLF', Buffer.from(windowsText)],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${windowsText}`)],
    ['UTF-16 LE', Buffer.from(`\uFEFF${windowsText}`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\uFEFF${windowsText}`, 'utf16le').swap16()],
  ])('reads %s', async (_, content) => {
    expect(await readContent(content)).toEqual(template);
  });

  it('asks for UTF-8 instead of guessing a code page', async () => {
    const content = Buffer.from(windowsText, 'latin1');
    await expect(readContent(content)).rejects.toThrow('Save it with the encoding UTF-8');
  });

  it('gives the line of a syntax error', async () => {
    await expect(readContent('{\n"name": "Survey"\n"fields": []}')).rejects.toThrow('line 3');
  });
});

describe('parseTemplate', () => {
  it('fills in omitted field properties', () => {
    const defaults = { required: false, options: null, min: null, max: null, maxLength: null };
    expect(parseFields(field)).toEqual([{ ...field, ...defaults }]);
  });

  it('accepts a template without fields', () => {
    expect(parseFields()).toEqual([]);
  });

  it('trims options', () => {
    const [{ options }] = parseFields({ ...field, type: 'choice', options: [' Door ', 'Wall'] });
    expect(options).toEqual(['Door', 'Wall']);
  });

  it.each([
    [{ type: 'select' }, 'type must be one of text, number, choice, multichoice, boolean, date'],
    [{ label: undefined }, 'label is required'],
    [{ label: '  ' }, 'label must not be empty'],
    [{ required: 'yes' }, 'required must be true or false, received "yes"'],
    [{ requried: true }, 'has an unknown property: requried'],
    [{ min: 5, max: 1 }, 'min (5) is greater than max (1)'],
    [{ min: '5' }, 'min must be a number, received "5"'],
    [{ maxLength: 5 }, 'maxLength does not apply to type number'],
    [{ type: 'text', maxLength: 0 }, 'maxLength must be a positive integer, received 0'],
    [{ type: 'choice' }, 'options must list at least one option'],
    [{ type: 'choice', options: ['Door', 'Door'] }, 'options has "Door" twice'],
    [{ type: 'choice', options: ['Door', 2] }, 'options[1] must be text, received 2'],
  ])('names the field and the problem for %j', (overrides, expectedProblem) => {
    const parse = () => parseFields({ ...field, ...overrides });
    expect(parse).toThrow(`field 1 (area): ${expectedProblem}`);
  });

  it('reports every invalid field at once', () => {
    const parse = () => parseFields({ ...field, type: 'x' }, null, { ...field, min: 2, max: 1 });
    expect(parse).toThrow(/field 1 .*\n.*field 2: must be an object\n.*field 3 /);
  });

  it('refuses a duplicate key', () => {
    expect(() => parseFields(field, field)).toThrow(
      'field 2 (area): key is already used by field 1',
    );
  });

  it('refuses a key that every object already has', () => {
    expect(() => parseFields({ ...field, key: 'constructor' })).toThrow('key is a reserved word');
  });

  it('names the limit of 300 fields', () => {
    expect(() => parseFields(...Array(301).fill(field))).toThrow('at most 300 items, received 301');
  });

  it('names the limit of 500 options', () => {
    const options = Array.from({ length: 501 }, (_, index) => `Room ${index}`);
    expect(() => parseFields({ ...field, type: 'choice', options })).toThrow('at most 500 items');
  });
});
