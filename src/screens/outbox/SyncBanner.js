import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Banner, ProgressBar } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useWorkspace } from '../../hooks/useWorkspace';
import { spacing } from '../../theme';

/** Says why sync is not up to date, or else when it last was. */
export function SyncBanner() {
  const { t } = useTranslation('outbox');
  const { formatRelativeDateTime, formatPercent } = useFormatters();
  const getProblemMessage = useProblemMessage();
  const { clock } = useWorkspace();
  const { state, problem, downloadProgress, lastDownloadedAt } =
    useSyncStatus();

  if (state === 'offline') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={t('banner.offlineTitle')}
        message={t('banner.offlineMessage')}
      />
    );
  }
  if (problem) {
    return (
      <Banner
        tone="warning"
        icon="warning"
        title={t('banner.problemTitle')}
        message={getProblemMessage(problem)}
      />
    );
  }
  if (downloadProgress) {
    const { receivedCount, totalCount } = downloadProgress;
    const fraction = totalCount ? Math.min(receivedCount / totalCount, 1) : 0;
    const title = t('banner.downloadTitle');
    return (
      <Banner
        icon="cloud-download"
        title={title}
        message={t('banner.downloadMessage', {
          percent: formatPercent(fraction * 100),
        })}
      >
        <ProgressBar
          fraction={fraction}
          label={title}
          style={styles.progress}
        />
      </Banner>
    );
  }
  return (
    <AppText variant="secondary" style={styles.note}>
      {t('banner.updated', {
        time: formatRelativeDateTime(lastDownloadedAt, clock.now()),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
});
