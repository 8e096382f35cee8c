import { startTransition, useEffect, useState } from 'react';
import { FormField } from './FormField.js';

const INITIAL_FIELD_COUNT = 8;
const BATCH_FIELD_COUNT = 16;

/**
 * Mounts a screenful of `fields` at once and the others in low-priority batches, so that a long
 * template opens as quickly as a short one. `scrollRequest` is `{ name, scrollToView }` or null.
 */
export function FieldList({ control, fields, isReadOnly, scrollRequest }) {
  const [mountedCount, setMountedCount] = useState(INITIAL_FIELD_COUNT);

  useEffect(() => {
    if (mountedCount >= fields.length) return;
    startTransition(() => setMountedCount(mountedCount + BATCH_FIELD_COUNT));
  }, [fields.length, mountedCount]);

  return fields
    .slice(0, mountedCount)
    .map((field) => (
      <FormField
        key={field.name}
        control={control}
        field={field}
        isReadOnly={isReadOnly}
        onScrollRequest={scrollRequest?.name === field.name ? scrollRequest.scrollToView : null}
      />
    ));
}
