import { addFloorPlan, deleteFloorPlan } from '../../services/office/floorPlans.js';

export function addFloorPlanCommands(addCommand) {
  addCommand('add-floor-plan', {
    description: 'Add a floor plan to an assignment and print its id',
    example: '--assignment-id <id> --level "Level 2" --page 3 drawings.pdf',
    run: async (context, options, [filePath]) =>
      (await addFloorPlan(context, { ...options, filePath })).id,
  })
    .argument('<file>', 'PNG, JPEG or PDF, up to 100 MB and 250 megapixels')
    .requiredOption('--assignment-id <id>', 'the assignment')
    .requiredOption('--level <text>', 'the label that the inspector sees')
    .option('--page <number>', 'the page of a PDF that has several, starting at 1');

  addCommand('delete-floor-plan', {
    description: 'Delete a floor plan; its observations remain, without a position',
    example: '--floor-plan-id <id>',
    async run(context, options) {
      await deleteFloorPlan(context, options);
      return 'Floor plan deleted.';
    },
  }).requiredOption('--floor-plan-id <id>', 'the floor plan');
}
