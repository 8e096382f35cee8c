import assert from 'node:assert/strict';

const DELETION_TYPES = ['assignmentDeletion', 'observationDeletion', 'photoDeletion'];

// For each type of edit: the later edits that replace it when they name the same record.
const REPLACING_TYPES = {
  observation: ['observation', 'observationDeletion'],
  observationDeletion: ['observation', 'observationDeletion'],
  photo: ['photoDeletion', 'observationDeletion'],
  markup: ['markup', 'photoDeletion', 'observationDeletion'],
  photoDeletion: ['markup', 'photoDeletion', 'observationDeletion'],
  status: ['status'],
};

const STORAGE_CHECKS = {
  observation: ({ observationId, value }, { observationVersions }) =>
    observationVersions.some(({ id, title }) => id === observationId && title === value),
  observationDeletion: ({ observationId }, { observations }) =>
    !observations.some(({ id }) => id === observationId),
  photo: ({ photoId }, { otherVersions }) =>
    otherVersions.some(({ id, media_key: mediaKey }) => id === photoId && mediaKey !== null),
  markup: ({ photoId, value }, { otherVersions }) =>
    otherVersions.some(({ id, drawing }) => id === photoId && drawing?.[0].color === value),
  photoDeletion: ({ photoId }, { photos }) => !photos.some(({ id }) => id === photoId),
  // A later change to the same status loses nothing.
  status: ({ assignmentId, value, statusUpdatedAt }, { otherVersions }) =>
    otherVersions.some(
      (version) =>
        version.id === assignmentId &&
        version.status === value &&
        Date.parse(version.status_updated_at) >= Date.parse(statusUpdatedAt),
    ),
};

/** True if `other` names the record of `edit`, or one of its parents. */
const coversRecord = (other, edit) =>
  ['assignmentId', 'observationId', 'photoId'].every(
    (field) => other[field] === undefined || other[field] === edit[field],
  );

function isReplaced(edit, edits) {
  return edits.some(
    (other) =>
      other.index > edit.index &&
      other.writer === edit.writer &&
      REPLACING_TYPES[edit.type].includes(other.type) &&
      coversRecord(other, edit),
  );
}

/**
 * A notification accounts for an edit only if the ledger holds a cause for it. Otherwise a phone could
 * lose every edit and report each one as a conflict.
 */
function isReported(edit, ledger, notifications) {
  const causes = ledger.edits.filter(
    (other) => other.writer !== edit.writer && coversRecord(other, edit),
  );
  const hasCause = (types) => causes.some(({ type }) => types.includes(type));
  const titles = ledger.edits
    .filter(
      ({ type, observationId }) => type === 'observation' && observationId === edit.observationId,
    )
    .map(({ value }) => value);
  const isPhotoEdit = edit.photoId !== undefined;

  return notifications.some(({ type, details }) => {
    if (details.siteName !== ledger.getSiteName(edit.assignmentId)) return false;
    const namesObservation =
      edit.type === 'observation' ? details.title === edit.value : titles.includes(details.title);
    switch (type) {
      case 'superseded':
        return !isPhotoEdit && namesObservation && hasCause(['observation', 'reassignment']);
      case 'photoSuperseded':
        return isPhotoEdit && namesObservation && hasCause(['markup', 'reassignment', 'photo']);
      case 'statusSuperseded':
        return edit.type === 'status' && hasCause(['status']);
      case 'statusDiscarded':
        return edit.type === 'status' && hasCause(['reassignment']);
      case 'photoDeleted':
        return isPhotoEdit && namesObservation && hasCause(DELETION_TYPES);
      case 'observationDeleted':
        return (
          namesObservation && (!isPhotoEdit || details.photoCount > 0) && hasCause(DELETION_TYPES)
        );
      case 'assignmentDeleted': {
        const count = isPhotoEdit ? details.photoCount : details.observationCount;
        return (edit.type === 'status' || count > 0) && hasCause(['assignmentDeletion']);
      }
      default:
        return false;
    }
  });
}

/**
 * Every edit that a phone saved was stored (as the current row or an earlier revision), replaced by
 * a later edit on that phone, or reported there. Resolves to the count of each outcome.
 */
export async function checkEdits({ phones, ledger }, serverState) {
  const counts = { stored: 0, replaced: 0, reported: 0 };
  for (const phone of phones) {
    const notifications = await phone.app.listRows('notifications');
    for (const edit of ledger.edits.filter(({ writer }) => writer === phone)) {
      if (STORAGE_CHECKS[edit.type](edit, serverState)) counts.stored += 1;
      else if (isReplaced(edit, ledger.edits)) counts.replaced += 1;
      else if (isReported(edit, ledger, notifications)) counts.reported += 1;
      else assert.fail(`Lost: ${edit.type} ${edit.value ?? edit.photoId ?? ''} of ${phone.name}`);
    }
  }
  return counts;
}
