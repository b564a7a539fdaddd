import { useState } from 'react';
import { FieldCard, Input, useField } from '../../components';
import { AddressSuggestions } from './AddressSuggestions';

const MIN_QUERY_LENGTH = 3;

/**
 * A TextField that suggests addresses as the officer types. Picking one fills
 * the field and calls `onPick` with the suggestion, which has `lat` and `lon`.
 */
export function AddressField({ onPick, ...props }) {
  const { value, onChange, onBlur, error, isRequired } = useField(props);
  const [isSuggesting, setIsSuggesting] = useState(false);
  const text = (value ?? '').trim();

  function changeText(nextText) {
    onChange(nextText);
    setIsSuggesting(true);
  }

  function pickSuggestion(suggestion) {
    onChange(suggestion.address);
    setIsSuggesting(false);
    onPick(suggestion);
  }

  return (
    <FieldCard error={error} isRequired={isRequired} {...props}>
      <Input
        label={props.label}
        value={value ?? ''}
        onChangeText={changeText}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isSuggesting && text.length >= MIN_QUERY_LENGTH && (
        <AddressSuggestions
          text={text}
          onPick={pickSuggestion}
          onDismiss={() => setIsSuggesting(false)}
        />
      )}
    </FieldCard>
  );
}
