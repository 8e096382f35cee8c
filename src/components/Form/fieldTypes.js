import { formatCalendarDate } from '../../domain/dates.js';
import { SEVERITY_LABELS } from '../../domain/severity.js';
import { BooleanField, formatBoolean } from './BooleanField.js';
import { ChoiceField } from './ChoiceField.js';
import { DateField } from './DateField.js';
import { MultichoiceField } from './MultichoiceField.js';
import { getRangeHint, NumberField } from './NumberField.js';
import { SeverityField } from './SeverityField.js';
import { getLengthHint, TextField } from './TextField.js';
import { TitleField } from './TitleField.js';

/**
 * How each field type is shown. The rules of a template type are in domain/answerTypes.js.
 *
 * - `Input` receives `{ field, label, value, error, onChange, onBlur, inputRef }`.
 * - `formatInput(value)` is the text of a read-only answer.
 * - `getHint(field, value)` is the limit or counter beside the label.
 * - `isClearable` adds a button that sets an optional answer to null.
 */
export const FIELD_TYPES = {
  text: { Input: TextField, formatInput: String, getHint: getLengthHint },
  number: { Input: NumberField, formatInput: String, getHint: getRangeHint },
  choice: { Input: ChoiceField, formatInput: String, isClearable: true },
  multichoice: { Input: MultichoiceField, formatInput: (options) => options.join(', ') },
  boolean: { Input: BooleanField, formatInput: formatBoolean, isClearable: true },
  date: { Input: DateField, formatInput: formatCalendarDate, isClearable: true },

  // The fields that every observation has. Templates cannot use these types.
  title: { Input: TitleField, formatInput: String, getHint: getLengthHint },
  severity: { Input: SeverityField, formatInput: (severity) => SEVERITY_LABELS[severity] },
};
