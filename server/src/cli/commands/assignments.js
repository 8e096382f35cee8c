import {
  createAssignment,
  deleteAssignment,
  getAssignmentDetails,
  listAssignments,
  updateAssignment,
} from '../../services/office/assignments.js';
import { formatDetails, formatJson, formatList, formatTable } from '../output.js';

const ASSIGNMENT_COLUMNS = {
  Id: 'id',
  Site: 'siteName',
  Building: 'building',
  Status: 'status',
  Due: 'dueDate',
  Assignee: 'assigneeEmail',
  Observations: 'observationCount',
};
const FLOOR_PLAN_COLUMNS = { Id: 'id', Level: 'levelLabel', Width: 'widthPx', Height: 'heightPx' };
const OBSERVATION_COLUMNS = {
  Id: 'id',
  Number: 'number',
  Severity: 'severity',
  Level: 'levelLabel',
  Photos: 'photoCount',
  Title: 'title',
};

function formatAssignment({ floorPlans, observations, ...assignment }) {
  return [
    formatDetails([
      ['Id', assignment.id],
      ['Site', assignment.siteName],
      ['Building', assignment.building],
      ['Address', assignment.addressText],
      ['Description', assignment.description],
      ['Assignee', assignment.assigneeEmail],
      ['Template', `${assignment.templateName} (${assignment.templateId})`],
      ['Status', assignment.status],
      ['Due', assignment.dueDate],
      ['Started', assignment.startedAt],
      ['Completed', assignment.completedAt],
    ]),
    `Floor plans\n${formatTable(floorPlans, FLOOR_PLAN_COLUMNS)}`,
    `Observations\n${formatTable(observations, OBSERVATION_COLUMNS)}`,
  ].join('\n\n');
}

export function addAssignmentCommands(addCommand) {
  addCommand('create-assignment', {
    description: 'Create a planned assignment and print its id',
    example:
      '--assignee-email inspector@example.com --template-id <id> ' +
      '--site "Harbour Point Offices" --building "Building B" --due-date 2027-03-23',
    run: async (context, options) => (await createAssignment(context, options)).id,
  })
    .requiredOption('--assignee-email <address>', 'the inspector')
    .requiredOption('--template-id <id>', "a template of the inspector's organisation")
    .requiredOption('--site <text>', 'the site name, up to 120 characters')
    .requiredOption('--building <text>', 'the building')
    .option('--address <text>', 'the street address')
    .option('--description <text>', 'shown to the inspector and on the report')
    .option('--due-date <date>', 'YYYY-MM-DD');

  addCommand('update-assignment', {
    description: 'Change the given properties of an assignment',
    example: '--assignment-id <id> --assignee-email colleague@example.com',
    async run(context, options) {
      // commander parses --no-due-date as false.
      const dueDate = options.dueDate === false ? null : options.dueDate;
      await updateAssignment(context, { ...options, dueDate });
      return 'Assignment updated.';
    },
  })
    .requiredOption('--assignment-id <id>', 'the assignment')
    .option('--assignee-email <address>', 'another inspector of the same organisation')
    .option('--template-id <id>', 'the template for new observations')
    .option('--site <text>', 'the site name, up to 120 characters')
    .option('--building <text>', 'the building')
    .option('--address <text>', 'the street address')
    .option('--description <text>', 'shown to the inspector and on the report')
    .option('--due-date <date>', 'YYYY-MM-DD')
    .option('--no-due-date', 'remove the due date');

  addCommand('delete-assignment', {
    description: 'Delete an assignment with its plans, observations and photos',
    example: '--assignment-id <id>',
    async run(context, options) {
      await deleteAssignment(context, options);
      return 'Assignment deleted.';
    },
  }).requiredOption('--assignment-id <id>', 'the assignment');

  addCommand('list-assignments', {
    description: 'List assignments by due date',
    example: '--status completed --assignee-email inspector@example.com',
    run: async (context, options) =>
      formatList(await listAssignments(context, options), ASSIGNMENT_COLUMNS, options),
  })
    .option('--organisation-id <id>', 'only this organisation')
    .option('--status <status>', 'planned, in_progress or completed')
    .option('--assignee-email <address>', 'only this inspector')
    .option('--json', 'print JSON instead of a table');

  addCommand('show-assignment', {
    description: 'Show an assignment with the ids of its plans and observations',
    example: '--assignment-id <id>',
    async run(context, options) {
      const assignment = await getAssignmentDetails(context, options);
      return options.json ? formatJson(assignment) : formatAssignment(assignment);
    },
  })
    .requiredOption('--assignment-id <id>', 'the assignment')
    .option('--json', 'print JSON instead of tables');
}
