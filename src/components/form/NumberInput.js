import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseDecimal } from '../../domain/validation';
import { Input } from './Input';

function formatForEditing(value, language) {
  return value === null || Number.isNaN(value)
    ? ''
    : value.toLocaleString(language, {
        useGrouping: false,
        maximumFractionDigits: 10,
      });
}

/** An Input whose value is a number: null when blank, NaN when malformed. */
export function NumberInput({ value = null, onChange, ...inputProps }) {
  const { language } = useTranslation().i18n;
  const [typedText, setTypedText] = useState(null);
  // The typed text stays while it denotes the value, so "12," survives a render.
  const isTypedTextCurrent =
    typedText !== null && Object.is(parseDecimal(typedText), value);

  function changeText(text) {
    setTypedText(text);
    onChange(parseDecimal(text));
  }

  return (
    <Input
      value={isTypedTextCurrent ? typedText : formatForEditing(value, language)}
      onChangeText={changeText}
      {...inputProps}
    />
  );
}
