import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useWorkspace } from '../../hooks/useWorkspace';
import { spacing } from '../../theme';
import { useEntryActions } from './useEntryActions';

function useSecondsUntil(time) {
  const { clock } = useWorkspace();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);
  return Math.max(1, Math.ceil((time - now) / 1000));
}

/** Says why an entry is backing off, and until when. */
export function RetryCountdown({ entry }) {
  const { t } = useTranslation('outbox');
  const { formatDuration } = useFormatters();
  const getProblemMessage = useProblemMessage();
  const { retry } = useEntryActions(entry);
  const seconds = useSecondsUntil(entry.retryAt);
  const delay =
    seconds < 60 ? t('entry.seconds', { seconds }) : formatDuration(seconds);
  return (
    <View style={styles.row}>
      <AppText variant="secondary" style={styles.text}>
        {getProblemMessage(entry.problem)} {t('entry.nextTry', { delay })}
      </AppText>
      <Button
        variant="text"
        icon="refresh-outline"
        isCompact
        label={t('common:actions.retry')}
        onPress={retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
