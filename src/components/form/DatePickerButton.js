import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useIsDark } from '../../theme';
import { PickerButton } from './PickerButton';

const ICONS = { date: 'calendar-outline', time: 'time-outline' };

/** Opens the system's date or time picker on `date`, or on the current time. */
export function DatePickerButton({
  mode,
  date,
  minimumDate,
  maximumDate,
  onChange,
  ...buttonProps
}) {
  const { t, i18n } = useTranslation();
  const { clock, views } = useServices();
  const isDark = useIsDark();
  const [initialDate, setInitialDate] = useState(null);

  function confirmDate(pickedDate) {
    setInitialDate(null);
    onChange(pickedDate);
  }

  return (
    <>
      <PickerButton
        icon={ICONS[mode]}
        placeholder={t(`form.${mode}`)}
        onPress={() => setInitialDate(date ?? new Date(clock.now()))}
        {...buttonProps}
      />
      {initialDate && (
        <views.DatePicker
          mode={mode}
          value={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          language={i18n.language}
          isDark={isDark}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
