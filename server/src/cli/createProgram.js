import { Command } from 'commander';
import { addAssignmentCommands } from './commands/assignments.js';
import { addDeletionRequestCommands } from './commands/deletionRequests.js';
import { addExportCommands } from './commands/exports.js';
import { addFloorPlanCommands } from './commands/floorPlans.js';
import { addMaintenanceCommands } from './commands/maintenance.js';
import { addObservationCommands } from './commands/observations.js';
import { addTemplateCommands } from './commands/templates.js';
import { addUserCommands } from './commands/users.js';

const COMMAND_GROUPS = {
  'Organisations and users:': [addUserCommands],
  'Templates:': [addTemplateCommands],
  'Assignments:': [addAssignmentCommands, addFloorPlanCommands, addObservationCommands],
  'Reports:': [addExportCommands],
  'Data deletion:': [addDeletionRequestCommands],
  'Maintenance:': [addMaintenanceCommands],
};

/**
 * @param streams stdin, stdout and stderr.
 * @param withContext Calls its argument with the services' context. It runs only after the
 *   arguments are parsed, so that --help needs no database.
 */
export function createProgram({ streams, withContext }) {
  const program = new Command('npm run admin --')
    .description("Floornote's office commands. Each has --help with an example.")
    .helpCommand(false)
    .exitOverride()
    .configureOutput({
      writeOut: (text) => streams.stdout.write(text),
      writeErr: (text) => streams.stderr.write(text),
    });

  /** `run(context, options, args)` resolves to the text for standard output. */
  function addCommand(name, { description, example, run }) {
    const command = program.command(name).description(description);
    command.addHelpText('after', `\nExample:\n  ${program.name()} ${name} ${example}`.trimEnd());
    return command.action(async () => {
      const output = await withContext((context) =>
        run({ ...context, streams }, command.opts(), command.args),
      );
      streams.stdout.write(`${output}\n`);
    });
  }

  for (const [heading, commandAdders] of Object.entries(COMMAND_GROUPS)) {
    program.commandsGroup(heading);
    for (const addCommands of commandAdders) addCommands(addCommand);
  }
  return program;
}
