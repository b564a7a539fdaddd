import moment from 'moment-timezone';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimeZoneContext, useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { DatePickerButton } from './DatePickerButton';
import { FieldCard } from './FieldCard';
import { useField } from './useField';

const WALL_CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm';

/**
 * Its value is an ISO instant, shown and picked in the organisation's time zone.
 * `maximumDate` is a Date.
 */
export function DateTimeField({ maximumDate, children, ...props }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const timeZone = useContext(TimeZoneContext) ?? moment.tz.guess();
  const { value, onChange, error, isRequired } = useField({
    requiredMessage: t('form.chooseDate'),
    ...props,
  });

  // The system picker works in the phone's zone, so it exchanges wall-clock times.
  const convertToPickerDate = instant =>
    instant
      ? moment(moment.tz(instant, timeZone).format(WALL_CLOCK_FORMAT)).toDate()
      : undefined;
  const pickerProps = {
    date: convertToPickerDate(value),
    isInvalid: Boolean(error),
    onChange: date =>
      onChange(
        moment
          .tz(moment(date).format(WALL_CLOCK_FORMAT), timeZone)
          .toISOString(),
      ),
  };

  return (
    <FieldCard error={error} isRequired={isRequired} {...props}>
      <View style={styles.row}>
        <DatePickerButton
          mode="date"
          label={t('form.date')}
          text={value && formatDate(value)}
          maximumDate={convertToPickerDate(maximumDate)}
          style={styles.date}
          {...pickerProps}
        />
        <DatePickerButton
          mode="time"
          label={t('form.time')}
          text={value && formatTime(value)}
          style={styles.time}
          {...pickerProps}
        />
      </View>
      {children}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  date: { flex: 3 },
  time: { flex: 2 },
});
