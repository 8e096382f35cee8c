import {
  hasObservation,
  markObservationDeleted,
  selectRevisionFieldLabels,
  selectRevisions,
} from '../../repositories/office/observations.js';
import { InputError } from './InputError.js';
import { idSchema, parseInput } from './inputSchemas.js';

export async function deleteObservation({ pool }, input) {
  const { observationId } = parseInput({ observationId: idSchema }, input);
  if (!(await markObservationDeleted(pool, observationId))) {
    throw new InputError(`No observation has the id ${observationId}.`);
  }
}

/** Labels by field key, in the template's order. A value without a field is labelled with its key. */
function getAnswerLabels({ templateId, templateVersion, values }, fieldLabels) {
  const version = fieldLabels.find(
    (other) => other.templateId === templateId && other.templateVersion === templateVersion,
  );
  const labels = new Map(Object.entries(version?.labels ?? {}));
  const keys = new Set([...labels.keys(), ...Object.keys(values)]);
  const answeredKeys = [...keys].filter((key) => Object.hasOwn(values, key));
  return Object.fromEntries(answeredKeys.map((key) => [key, labels.get(key) ?? key]));
}

/** Lists earlier and superseded versions, oldest first, also of a deleted observation. */
export async function listRevisions({ pool }, input) {
  const { observationId } = parseInput({ observationId: idSchema }, input);
  const revisions = await selectRevisions(pool, observationId);
  if (revisions.length === 0 && !(await hasObservation(pool, observationId))) {
    throw new InputError(`No observation has the id ${observationId}.`);
  }
  const fieldLabels = await selectRevisionFieldLabels(pool, observationId);
  return revisions.map((revision) => ({
    ...revision,
    labels: getAnswerLabels(revision, fieldLabels),
  }));
}
