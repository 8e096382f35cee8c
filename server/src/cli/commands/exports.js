import { exportAssignment } from '../../services/office/exports.js';
import { createProgressReporter } from '../progress.js';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM'];

async function runExport(context, options) {
  const { stderr } = context.streams;
  const { reportProgress, clearProgress } = createProgressReporter(stderr);
  // Aborting, instead of exiting at once, lets the export remove its temporary files.
  const controller = new AbortController();
  const abortExport = () => controller.abort();
  for (const signalName of TERMINATION_SIGNALS) process.on(signalName, abortExport);
  try {
    const { signal } = controller;
    return await exportAssignment(context, options, { onProgress: reportProgress, signal });
  } finally {
    for (const signalName of TERMINATION_SIGNALS) process.off(signalName, abortExport);
    clearProgress();
  }
}

export function addExportCommands(addCommand) {
  addCommand('export-assignment', {
    description: 'Write a PDF report, a spreadsheet or a JSON directory, and print its path',
    example: '--assignment-id <id> --format pdf --output report.pdf --time-zone Europe/London',
    async run(context, options) {
      const { outputPath, missingMediaKeys } = await runExport(context, options);
      for (const mediaKey of missingMediaKeys) {
        context.streams.stderr.write(`warning: ${mediaKey} is missing from MEDIA_DIRECTORY\n`);
      }
      return outputPath;
    },
  })
    .requiredOption('--assignment-id <id>', 'the assignment')
    .requiredOption('--format <format>', 'pdf, xlsx or json')
    .requiredOption('--output <path>', 'a file, or a directory for json, that does not exist yet')
    .option(
      '--time-zone <name>',
      "the IANA zone in which times are shown (default: this machine's)",
    );
}
