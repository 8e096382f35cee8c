import { readTemplateFile } from '../../services/office/readTemplateFile.js';
import { importTemplate, listTemplates } from '../../services/office/templates.js';
import { formatList } from '../output.js';

const TEMPLATE_COLUMNS = {
  Id: 'id',
  Name: 'name',
  Version: 'version',
  Fields: 'fieldCount',
  Organisation: 'organisationName',
};

export function addTemplateCommands(addCommand) {
  addCommand('import-template', {
    description: 'Import a template, or a new version of one, and print its id',
    example: '--organisation-id <id> fire-safety.json',
    async run(context, options, [filePath]) {
      const template = await readTemplateFile(filePath);
      return (await importTemplate(context, { ...options, template })).id;
    },
  })
    .argument('<file>', 'a JSON file with { name, fields }')
    .option('--organisation-id <id>', 'the owner of a new template')
    .option('--template-id <id>', 'add a version to this template');

  addCommand('list-templates', {
    description: 'List templates at their latest version',
    example: '--organisation-id <id>',
    run: async (context, options) =>
      formatList(await listTemplates(context, options), TEMPLATE_COLUMNS, options),
  })
    .option('--organisation-id <id>', 'only this organisation')
    .option('--json', 'print JSON instead of a table');
}
