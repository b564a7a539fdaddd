import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  FieldCard,
  Input,
  OptionRow,
  PickerButton,
  Sheet,
  useField,
} from '../../components';
import { matchesSearch } from '../../domain/matchesSearch';

const MAX_RESULT_COUNT = 6;

const formatTimeZone = timeZone => timeZone.replaceAll('_', ' ');

function TimeZoneSearch({ value, onSelect }) {
  const { t } = useTranslation('settings');
  const [searchText, setSearchText] = useState('');
  const timeZones = searchText.trim()
    ? moment.tz
        .names()
        .filter(timeZone => matchesSearch(timeZone, searchText))
        .slice(0, MAX_RESULT_COUNT)
    : [...new Set([value, moment.tz.guess()])];

  return (
    <>
      <Input
        label={t('timeZone.search')}
        placeholder={t('timeZone.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
      />
      {timeZones.length === 0 && (
        <AppText variant="secondary">{t('timeZone.noResults')}</AppText>
      )}
      {timeZones.map(timeZone => (
        <OptionRow
          key={timeZone}
          role="radio"
          label={formatTimeZone(timeZone)}
          description={`UTC${moment.tz(timeZone).format('Z')}`}
          isChecked={timeZone === value}
          onPress={() => onSelect(timeZone)}
        />
      ))}
    </>
  );
}

export function TimeZoneField({ name }) {
  const { t } = useTranslation('settings');
  const { value, onChange, error } = useField({ name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleClose(timeZone) {
    setIsSheetOpen(false);
    onChange(timeZone ?? value);
  }

  return (
    <FieldCard
      icon="globe-outline"
      label={t('timeZone.label')}
      hint={t('timeZone.hint')}
      error={error}
    >
      <PickerButton
        label={t('timeZone.label')}
        text={formatTimeZone(value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('timeZone.label')} onClose={handleClose}>
          {close => <TimeZoneSearch value={value} onSelect={close} />}
        </Sheet>
      )}
    </FieldCard>
  );
}
