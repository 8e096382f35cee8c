import { memo, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { isBlank } from '../../domain/answerTypes.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { SPACING } from '../../styles/tokens.js';
import { FieldError } from './FieldError.js';
import { FieldLabel } from './FieldLabel.js';
import { FIELD_TYPES } from './fieldTypes.js';
import { ReadOnlyAnswer } from './ReadOnlyAnswer.js';

/** Memoised apart from FormField, which the form renders twice for every field on Save. */
const FieldContent = memo(function FieldContent({ field, value, error, onChange, ...inputProps }) {
  const { Input, getHint, isClearable } = FIELD_TYPES[field.type];
  return (
    <>
      <FieldLabel
        field={field}
        hint={getHint?.(field, value)}
        hasValue={value !== null}
        onClear={isClearable && !field.required ? () => onChange(null) : null}
      />
      <Input
        field={field}
        label={field.required ? `${field.label}, required` : field.label}
        value={value}
        error={error}
        onChange={onChange}
        {...inputProps}
      />
      {error && <FieldError message={error} />}
    </>
  );
});

/**
 * Renders the descriptor `field` (a template field with a `name`) and subscribes to that input
 * alone, so typing in another field does not render it. `onScrollRequest` receives this field's
 * view whenever the callback changes.
 */
export const FormField = memo(function FormField({ control, field, isReadOnly, onScrollRequest }) {
  const { field: input, fieldState, formState } = useController({ control, name: field.name });
  const { value, onChange, onBlur, ref: inputRef } = input;
  const error = fieldState.error?.message;
  const viewRef = useRef(null);
  // After Save, the footer announces the number of errors instead.
  useAnnouncement(error && !formState.isSubmitted ? `${field.label}: ${error}` : null);

  useEffect(() => {
    onScrollRequest?.(viewRef.current);
  }, [onScrollRequest]);

  if (isReadOnly) {
    const text = isBlank(value) ? null : FIELD_TYPES[field.type].formatInput(value);
    return <ReadOnlyAnswer label={field.label} text={text} />;
  }

  return (
    <View ref={viewRef} style={styles.field}>
      <FieldContent
        field={field}
        value={value}
        error={error}
        onChange={onChange}
        onBlur={onBlur}
        inputRef={inputRef}
      />
    </View>
  );
});

const styles = StyleSheet.create({ field: { gap: 6, marginTop: SPACING.lg } });
