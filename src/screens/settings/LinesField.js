import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { splitLines } from './settingsLists';

// The API gives every single-line text the same limit.
const MAX_LINE_LENGTH = constraints.Settings.name.maxLength;

/** Edits an array of strings as text with one item a line. */
export function LinesField({ maxLineCount, ...textFieldProps }) {
  const { t } = useTranslation('settings');

  function validateLines(text) {
    const lines = splitLines(text);
    if (lines.length > maxLineCount) {
      return t('lines.tooMany', { maximum: maxLineCount });
    }
    const longIndex = lines.findIndex(line => line.length > MAX_LINE_LENGTH);
    return longIndex >= 0
      ? t('lines.tooLong', { number: longIndex + 1, maximum: MAX_LINE_LENGTH })
      : undefined;
  }

  return <TextField multiline validate={validateLines} {...textFieldProps} />;
}
