import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { IconButton } from '../IconButton';
import { DatePickerButton } from './DatePickerButton';
import { FieldCard } from './FieldCard';
import { useField } from './useField';

const parseDate = date => (date ? moment(date).toDate() : undefined);

/** Its value, `minimumDate` and `maximumDate` are `YYYY-MM-DD` dates; blank is null. */
export function DateField({ minimumDate, maximumDate, children, ...props }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { value, onChange, error, isRequired } = useField({
    requiredMessage: t('form.chooseDate'),
    ...props,
  });
  const { label } = props;
  return (
    <FieldCard error={error} isRequired={isRequired} {...props}>
      <View style={styles.row}>
        <DatePickerButton
          mode="date"
          label={label}
          text={value && formatDate(value)}
          placeholder={t('form.chooseDate')}
          date={parseDate(value)}
          minimumDate={parseDate(minimumDate)}
          maximumDate={parseDate(maximumDate)}
          isInvalid={Boolean(error)}
          onChange={date => onChange(moment(date).format('YYYY-MM-DD'))}
          style={styles.button}
        />
        {Boolean(value) && !isRequired && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('form.clear', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {children}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1 },
});
