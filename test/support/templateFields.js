import { addFieldDefaults } from '../../dev/seed/fieldDefaults.js';

/** A template field as the server sends it, with defaults for the omitted properties. */
export function createField(field) {
  return addFieldDefaults({ key: 'answer', label: 'Answer', ...field });
}

export function createTemplate(...fields) {
  return { id: 'template', version: 1, name: 'Fire safety', fields: fields.map(createField) };
}
