import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getAnswerName } from '../../domain/answerTypes.js';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits.js';
import { getInputs, hasDifferentValues, parseInputs } from '../../domain/observationContent.js';
import { validateObservation } from '../../domain/validation.js';

/** The descriptors of the fields above the photos, below them, and of the template. */
function createFields({ template, content, recentTitles }) {
  const title = {
    name: 'title',
    type: 'title',
    label: 'Title',
    required: true,
    maxLength: MAX_TITLE_LENGTH,
    suggestions: recentTitles,
    hasAutoFocus: content.title === '',
  };
  return {
    summary: [title, { name: 'severity', type: 'severity', label: 'Severity' }],
    note: [
      { name: 'note', type: 'text', label: 'Note', maxLength: MAX_NOTE_LENGTH, isParagraph: true },
    ],
    answers: template.fields.map((field, index) => ({ ...field, name: getAnswerName(index) })),
  };
}

function resolveInputs(inputs, template) {
  const messages = Object.entries(validateObservation(parseInputs(inputs, template), template));
  const errors = messages.map(([name, message]) => [name, { type: 'validate', message }]);
  return { values: inputs, errors: Object.fromEntries(errors) };
}

/** Holds the inputs outside React state. The caller renders only when `hasEdits` changes. */
export function useObservationForm(initialState) {
  const { template, content, baseContent } = initialState;
  const fields = useMemo(() => createFields(initialState), [initialState]);
  const defaultValues = useMemo(() => getInputs(content, template), [content, template]);
  const baseInputs = useMemo(() => getInputs(baseContent, template), [baseContent, template]);

  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    shouldFocusError: false,
    resolver: (inputs) => resolveInputs(inputs, template),
  });
  const hasEdits = useWatch({
    control: form.control,
    compute: (inputs) => hasDifferentValues(baseInputs, inputs),
  });

  return { form, fields, hasEdits };
}
