import { expect, it } from 'vitest';
import { importTemplate, listTemplates } from '../../src/services/office/templates.js';
import { setUpOfficeFactory, TEMPLATE } from './support/office.js';

const createOffice = setUpOfficeFactory();
const template = { name: 'Fire doors', fields: [] };

it('adds the next version under the same id', async () => {
  const { context, templateId } = await createOffice();
  const imported = await importTemplate(context, { templateId, template });
  expect(imported).toEqual({ id: templateId, version: 2 });
});

it('adds no version for unchanged content', async () => {
  const { context, templateId } = await createOffice();
  const imported = await importTemplate(context, { templateId, template: TEMPLATE });
  expect(imported).toEqual({ id: templateId, version: 1 });
});

it('lists a template once, at its latest version', async () => {
  const { context, templateId, organisationId } = await createOffice();
  await importTemplate(context, { templateId, template });
  expect(await listTemplates(context, { organisationId })).toMatchObject([
    { id: templateId, name: 'Fire doors', version: 2, fieldCount: 0 },
  ]);
});

it("refuses a version of another organisation's template", async () => {
  const { context, templateId } = await createOffice();
  const { organisationId } = await createOffice();
  await expect(importTemplate(context, { organisationId, templateId, template })).rejects.toThrow(
    'belongs to another organisation',
  );
});

it('asks for an organisation or a template', async () => {
  const { context } = await createOffice();
  await expect(importTemplate(context, { template })).rejects.toThrow('Give --organisation-id');
});
