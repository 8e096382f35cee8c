import {
  completeDeletionRequest,
  listDeletionRequests,
  receiveDeletionRequest,
} from '../../services/office/deletionRequests.js';
import { formatList } from '../output.js';

const REQUEST_COLUMNS = {
  Id: 'id',
  Status: 'status',
  Requested: 'requestedAt',
  Email: 'email',
  Name: 'displayName',
  Observations: 'observationCount',
};

export function addDeletionRequestCommands(addCommand) {
  addCommand('list-deletion-requests', {
    description: "List users' requests to have their data deleted",
    example: '--status sent',
    run: async (context, options) =>
      formatList(await listDeletionRequests(context, options), REQUEST_COLUMNS, options),
  })
    .option('--status <status>', 'sent, received or done')
    .option('--json', 'print JSON instead of a table');

  addCommand('receive-deletion-request', {
    description: 'Mark a request as received, which the user sees in the app',
    example: '--request-id <id>',
    async run(context, options) {
      await receiveDeletionRequest(context, options);
      return 'Request marked as received.';
    },
  }).requiredOption('--request-id <id>', 'the deletion request');

  addCommand('complete-deletion-request', {
    description: "Erase the user's name, email and password, and mark the request as done",
    example: '--request-id <id> --observations keep',
    async run(context, options) {
      const counts = await completeDeletionRequest(context, options);
      const outcome = options.observations === 'keep' ? 'kept without an author' : 'deleted';
      return [
        'User erased.',
        `Observations ${outcome}: ${counts.observationCount}`,
        `Open assignments to reassign: ${counts.openAssignmentCount}`,
      ].join('\n');
    },
  })
    .requiredOption('--request-id <id>', 'the deletion request')
    .requiredOption(
      '--observations <delete|keep>',
      'delete their observations, photos and revisions for good, or keep them without an author',
    );
}
