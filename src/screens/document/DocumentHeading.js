import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Pill } from '../../components';
import { isInEffect } from '../../domain/followUp';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { FOLLOW_UP_APPEARANCES } from '../caseHistory/caseAppearances';
import { RefusalBanner } from './RefusalBanner';

const STATE_APPEARANCES = {
  issued: { tone: 'success', icon: 'checkmark-circle' },
  printed: { tone: 'success', icon: 'print' },
  submitted: { tone: 'primary', icon: 'paper-plane' },
  reviewed: { tone: 'success', icon: 'checkmark-done-circle' },
};

// A corrected document has a banner of its own.
const REVOKING_STATUSES = ['withdrawn', 'lifted'];

function StatusPill({ document: { state, followUpStatus } }) {
  const { t } = useTranslation();
  return REVOKING_STATUSES.includes(followUpStatus) ? (
    <Pill
      label={t(`followUpStatuses.${followUpStatus}`)}
      {...FOLLOW_UP_APPEARANCES[followUpStatus]}
    />
  ) : (
    <Pill label={t(`documentStates.${state}`)} {...STATE_APPEARANCES[state]} />
  );
}

/** An issued document's number and state, or why it has no final number. */
export function DocumentHeading({ document }) {
  const { t } = useTranslation('document');
  const isOnline = useIsOnline();
  const { number, provisionalNumber, type } = document;

  if (!isInEffect(document)) {
    return (
      <RefusalBanner
        record={document}
        title={t('refusal.title', { number: provisionalNumber })}
      />
    );
  }
  if (!number) {
    return (
      <Banner
        aria-live="polite"
        tone="warning"
        icon={isOnline ? 'cloud-upload' : 'cloud-offline'}
        title={t('provisional.title', {
          number: provisionalNumber,
          context: type,
        })}
        message={t(
          isOnline ? 'provisional.onlineMessage' : 'provisional.offlineMessage',
        )}
      />
    );
  }
  return (
    <View aria-live="polite" style={styles.row}>
      <AppText role="heading" variant="pageTitle" selectable>
        {number}
      </AppText>
      <StatusPill document={document} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
