import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { spacing } from '../../theme';

/** A read-only field: its label over its `text`, or over `children`. */
export function LockedField({ label, text, children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <AppText variant="secondary">{label}</AppText>
      {children ?? (
        <AppText selectable color={text ? 'text' : 'textSecondary'}>
          {text || t('notRecorded')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2, paddingVertical: spacing.sm },
});
