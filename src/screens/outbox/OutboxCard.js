import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow, Pill, ProgressBar } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme';
import { describeEntry } from './describeEntry';
import { FailureActions } from './FailureActions';
import { joinLines } from './joinLines';
import { RetryCountdown } from './RetryCountdown';

const STATE_APPEARANCES = {
  failed: { tone: 'danger', icon: 'alert-circle' },
  sending: { tone: 'primary', icon: 'cloud-upload' },
  blocked: { tone: 'warning', icon: 'pause-circle' },
  waiting: { tone: 'warning', icon: 'time' },
  synced: { tone: 'success', icon: 'cloud-done' },
  abandoned: { tone: 'neutral', icon: 'archive' },
};

function getDestination({ id, entity, record }) {
  if (entity === 'document') {
    return ['DocumentPreview', { documentId: id }];
  }
  if (entity === 'signatureRequest') {
    return ['SignatureRequest', { requestId: id }];
  }
  return ['PropertyDetail', { propertyId: record.propertyId ?? id }];
}

export function OutboxCard({ entry }) {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const { state, item, items, syncedCount, retryAt } = entry;
  const { icon, title, details, note } = describeEntry(entry, t);
  const appearance = STATE_APPEARANCES[state];
  const isSettled = state === 'synced' || state === 'abandoned';
  const notes = [
    note,
    isSettled && formatTime(item.settledAt),
    state === 'blocked' && t('entry.blockedNote'),
  ];

  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        tone={appearance.tone}
        title={title}
        subtitle={joinLines(joinDetails(...details), joinDetails(...notes))}
        accessory={<Pill {...appearance} label={t(`states.${state}`)} />}
        hasChevron={false}
        onPress={() => navigation.navigate(...getDestination(item))}
        style={styles.row}
      />
      {!isSettled && syncedCount > 0 && (
        <ProgressBar fraction={syncedCount / items.length} label={title} />
      )}
      {state === 'failed' && <FailureActions entry={entry} />}
      {state === 'waiting' && isOnline && retryAt !== undefined && (
        <RetryCountdown entry={entry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { paddingVertical: 0 },
});
