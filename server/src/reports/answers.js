/**
 * Pairs an observation's values with the fields of its own template version. A value without a
 * field is kept, labelled with its key.
 */
export function listAnswers(observation, templates) {
  const { fields } = templates.find(
    ({ id, version }) => id === observation.templateId && version === observation.templateVersion,
  );
  const values = new Map(Object.entries(observation.values));
  const fieldKeys = new Set(fields.map(({ key }) => key));
  const undeclaredFields = [...values.keys()]
    .filter((key) => !fieldKeys.has(key))
    .map((key) => ({ key, label: key, type: 'text', required: false }));
  return [...fields, ...undeclaredFields].map((field) => ({ field, value: values.get(field.key) }));
}
