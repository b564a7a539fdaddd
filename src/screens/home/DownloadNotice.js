import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, ProgressBar } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';

/** Shows the progress of a full download, during which search can miss properties. */
export function DownloadNotice() {
  const { t } = useTranslation('home');
  const { downloadProgress } = useSyncStatus();
  if (!downloadProgress?.totalCount) {
    return null;
  }
  return (
    <Banner
      icon="cloud-download"
      title={t('download.title')}
      message={t('download.progress', downloadProgress)}
    >
      <ProgressBar
        label={t('download.title')}
        fraction={downloadProgress.receivedCount / downloadProgress.totalCount}
        style={styles.bar}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.xs } });
