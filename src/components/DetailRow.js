import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

/** A label and its value. An absent value reads "Not recorded". */
export function DetailRow({ label, value, accessory }) {
  const { t } = useTranslation();
  const hasValue = (value ?? '') !== '';
  return (
    <View style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={hasValue ? 'bodyStrong' : 'body'}
        color={hasValue ? 'text' : 'textSecondary'}
        align="right"
        style={styles.value}
      >
        {hasValue ? value : t('notRecorded')}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1, minWidth: 0 },
});
