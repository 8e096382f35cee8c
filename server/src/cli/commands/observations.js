import { formatAnswer, isAnswered } from '../../reports/formatting.js';
import { deleteObservation, listRevisions } from '../../services/office/observations.js';
import { formatDetails, formatJson } from '../output.js';

const REASON_DESCRIPTIONS = {
  updated: 'the stored version before a change',
  deleted: 'the stored version before its removal',
  superseded: 'sent from a phone, but a later edit won',
  pushed_after_deletion: 'sent from a phone after the observation was deleted',
};

function formatRevision(revision, index) {
  const { pinX, pinY, drawing, labels, values } = revision;
  const answers = Object.entries(labels)
    .filter(([key]) => isAnswered(values[key]))
    .map(([key, label]) => [`  ${label}`, formatAnswer({ type: 'text' }, values[key])]);
  const details = formatDetails([
    ['Recorded', revision.recordedAt],
    ['Edited', revision.updatedAt],
    ['Deleted', revision.deletedAt],
    ['Author', revision.authorEmail],
    ['Sent by', revision.pushedByEmail],
    ['Number', revision.number],
    ['Title', revision.title],
    ['Severity', revision.severity],
    ['Note', revision.note],
    ['Level', revision.levelLabel],
    ['Pin', pinX === null ? null : `${pinX}, ${pinY}`],
    ['Drawing', drawing && JSON.stringify(drawing)],
    ['Answers', `template version ${revision.templateVersion}`],
    ...answers,
  ]);
  return `Revision ${index + 1}: ${REASON_DESCRIPTIONS[revision.reason]}\n${details}`;
}

export function addObservationCommands(addCommand) {
  addCommand('delete-observation', {
    description: 'Delete an observation with its photos',
    example: '--observation-id <id>',
    async run(context, options) {
      await deleteObservation(context, options);
      return 'Observation deleted.';
    },
  }).requiredOption('--observation-id <id>', 'the observation');

  addCommand('list-revisions', {
    description: "Print an observation's earlier and superseded versions in full",
    example: '--observation-id <id>',
    async run(context, options) {
      const revisions = await listRevisions(context, options);
      if (options.json) return formatJson(revisions);
      return revisions.map(formatRevision).join('\n\n') || 'None.';
    },
  })
    .requiredOption('--observation-id <id>', 'the observation, which may be deleted')
    .option('--json', 'print JSON instead of text');
}
