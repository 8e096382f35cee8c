import { isDeepStrictEqual } from 'node:util';
import { withWriteTransaction } from '../../database/transactions.js';
import {
  findLatestTemplateVersion,
  insertTemplateVersion,
  selectLatestTemplateVersions,
} from '../../repositories/office/templates.js';
import { InputError } from './InputError.js';
import { idSchema, parseInput } from './inputSchemas.js';
import { parseOrganisationFilter, requireOrganisation } from './organisations.js';
import { parseTemplate } from './parseTemplate.js';

/** Returns the latest version. With organisationId, the template must belong to it. */
export async function requireTemplate(database, id, organisationId) {
  const template = await findLatestTemplateVersion(database, id);
  if (!template) throw new InputError(`No template has the id ${id}.`);
  if (organisationId && template.organisationId !== organisationId) {
    throw new InputError(`Template ${id} belongs to another organisation.`);
  }
  return template;
}

async function addTemplateVersion(client, { templateId, organisationId }, { name, fields }) {
  const latest = await requireTemplate(client, templateId, organisationId);
  const isUnchanged = name === latest.name && isDeepStrictEqual(fields, latest.fields);
  if (isUnchanged) return { id: latest.id, version: latest.version };
  return insertTemplateVersion(client, { ...latest, version: latest.version + 1, name, fields });
}

/**
 * Creates a template, or with templateId its next version unless the content is unchanged.
 *
 * @returns {Promise<{ id: string, version: number }>}
 */
export async function importTemplate({ pool }, input) {
  const target = parseInput(
    { organisationId: idSchema.optional(), templateId: idSchema.optional() },
    input,
  );
  const { organisationId, templateId } = target;
  if (!organisationId && !templateId) {
    throw new InputError(
      'Give --organisation-id for a new template, or --template-id for a new version.',
    );
  }
  const template = parseTemplate(input.template);
  return withWriteTransaction(pool, async (client) => {
    if (templateId) return addTemplateVersion(client, target, template);
    await requireOrganisation(client, organisationId);
    return insertTemplateVersion(client, { ...template, organisationId, version: 1 });
  });
}

export async function listTemplates({ pool }, input = {}) {
  return selectLatestTemplateVersions(pool, await parseOrganisationFilter(pool, input));
}
