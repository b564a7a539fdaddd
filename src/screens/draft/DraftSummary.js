import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components';
import { spacing } from '../../theme';

/** The first line of a form: its `subject`, and whether it is saved as a draft. */
export function DraftSummary({ subject, isSaved }) {
  const { t } = useTranslation('document');

  return (
    <View style={styles.row}>
      <AppText variant="secondary" numberOfLines={1} style={styles.subject}>
        {subject}
      </AppText>
      {isSaved && <Icon name="checkmark" size={16} color="textSecondary" />}
      {isSaved && <AppText variant="secondary">{t('draft.saved')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  subject: { flex: 1 },
});
