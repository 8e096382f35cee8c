import {
  findOrganisation,
  insertOrganisation,
  selectOrganisations,
} from '../../repositories/office/organisations.js';
import { InputError } from './InputError.js';
import { createRequiredTextSchema, idSchema, parseInput } from './inputSchemas.js';

export async function requireOrganisation(database, id) {
  const organisation = await findOrganisation(database, id);
  if (!organisation) throw new InputError(`No organisation has the id ${id}.`);
  return organisation;
}

/** Validates the optional organisationId of a listing, so that a wrong id is not an empty list. */
export async function parseOrganisationFilter(database, input) {
  const { organisationId } = parseInput({ organisationId: idSchema.optional() }, input);
  if (organisationId) await requireOrganisation(database, organisationId);
  return { organisationId };
}

export async function createOrganisation({ pool }, input) {
  const { name } = parseInput({ name: createRequiredTextSchema(120) }, input);
  return insertOrganisation(pool, name);
}

export function listOrganisations({ pool }) {
  return selectOrganisations(pool);
}
