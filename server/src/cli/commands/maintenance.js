import { formatCount } from '../../reports/formatting.js';
import { purgeUnusedData, resetDatabaseEpoch } from '../../services/office/maintenance.js';

export function addMaintenanceCommands(addCommand) {
  addCommand('purge-unused-data', {
    description: 'Remove expired tokens, and media that nothing has referred to for 30 days',
    example: '',
    async run(context) {
      const { tokenCount, mediaFileCount } = await purgeUnusedData(context);
      const tokens = formatCount(tokenCount, 'expired token');
      return `Removed ${tokens} and ${formatCount(mediaFileCount, 'unused media file')}.`;
    },
  });

  addCommand('reset-database-epoch', {
    description: 'After a restore, make phones resend what the backup lacks; prints the new epoch',
    example: '',
    run: resetDatabaseEpoch,
  });
}
