/** A template field as the server sends it, with defaults for the omitted properties. */
export function createField(field) {
  return {
    key: 'answer',
    label: 'Answer',
    required: false,
    options: null,
    min: null,
    max: null,
    maxLength: null,
    ...field,
  };
}

export function createTemplate(...fields) {
  return { id: 'template', version: 1, name: 'Fire safety', fields: fields.map(createField) };
}
