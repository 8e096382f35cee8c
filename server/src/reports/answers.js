/** Pairs values with their fields. A value without a field is kept, labelled with its key. */
export function pairAnswers(fields, valuesByKey) {
  const values = new Map(Object.entries(valuesByKey));
  const fieldKeys = new Set(fields.map(({ key }) => key));
  const undeclaredFields = [...values.keys()]
    .filter((key) => !fieldKeys.has(key))
    .map((key) => ({ key, label: key, type: 'text', required: false }));
  return [...fields, ...undeclaredFields].map((field) => ({ field, value: values.get(field.key) }));
}

/** Lists an observation's answers with the fields of its own template version. */
export function listAnswers(observation, templates) {
  const { fields } = templates.find(
    ({ id, version }) => id === observation.templateId && version === observation.templateVersion,
  );
  return pairAnswers(fields, observation.values);
}
