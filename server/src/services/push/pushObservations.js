import { withWriteTransaction } from '../../database/transactions.js';
import {
  insertObservations,
  insertObservationTombstones,
  insertPushRevisions,
  selectObservationContexts,
  updateObservations,
} from '../../repositories/observations.js';
import { decideObservations } from './decideObservations.js';
import { pushRecords } from './pushRecords.js';
import { cleanAnswers, cleanDrawing, cleanText, findDrawingViolation } from './recordContent.js';
import { listRowsToWrite } from './results.js';

function findViolation({ title, pinX, pinY, drawing }) {
  if (cleanText(title).trim() === '') return 'title must not be blank';
  if ((pinX === null) !== (pinY === null)) {
    return `pinX and pinY must both be set or both be null, received ${pinX} and ${pinY}`;
  }
  return findDrawingViolation(drawing);
}

const cleanObservation = (sent) => ({
  ...sent,
  title: cleanText(sent.title),
  note: cleanText(sent.note),
  drawing: cleanDrawing(sent.drawing),
  values: cleanAnswers(sent.values),
});

function storeObservations(pool, user, sentRecords) {
  const records = sentRecords.map(cleanObservation);
  return withWriteTransaction(pool, async (client) => {
    const contexts = await selectObservationContexts(client, user, records);
    const decisions = decideObservations(
      user,
      records.map((record, index) => ({
        sent: sentRecords[index],
        record,
        context: contexts[index],
      })),
    );
    await insertObservations(client, listRowsToWrite(decisions, 'insert'));
    await updateObservations(client, listRowsToWrite(decisions, 'update'));
    await insertObservationTombstones(client, listRowsToWrite(decisions, 'tombstone'));
    await insertPushRevisions(client, listRowsToWrite(decisions, 'revision'), user.id);
    return decisions;
  });
}

export function pushObservations({ pool }, user, observations) {
  return pushRecords(observations, {
    schemaName: 'Observation',
    findViolation,
    storeRecords: (records) => storeObservations(pool, user, records),
  });
}
