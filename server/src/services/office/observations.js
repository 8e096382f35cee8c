import { pairAnswers } from '../../reports/answers.js';
import {
  hasObservation,
  markObservationDeleted,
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

/** Lists earlier and superseded versions, oldest first, also of a deleted observation. */
export async function listRevisions({ pool }, input) {
  const { observationId } = parseInput({ observationId: idSchema }, input);
  const revisions = await selectRevisions(pool, observationId);
  if (revisions.length === 0 && !(await hasObservation(pool, observationId))) {
    throw new InputError(`No observation has the id ${observationId}.`);
  }
  return revisions.map(({ templateFields, ...revision }) => {
    const answers = pairAnswers(templateFields ?? [], revision.values);
    const labels = Object.fromEntries(answers.map(({ field }) => [field.key, field.label]));
    return { ...revision, labels };
  });
}
