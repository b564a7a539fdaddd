import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Banner,
  Card,
  IconCircle,
  ProgressBar,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

export function ImportProgress({ progress, isDisconnected }) {
  const { t } = useTranslation('import');
  const { formatPercent } = useFormatters();
  const phaseText = t(`progress.phases.${progress.phase}`);

  return (
    <>
      <Card style={styles.card}>
        <IconCircle icon="cloud-upload-outline" size={72} />
        <AppText variant="figure">{formatPercent(progress.percent)}</AppText>
        <AppText role="status" variant="bodyStrong" align="center">
          {phaseText}
        </AppText>
        <ProgressBar
          fraction={progress.percent / 100}
          label={phaseText}
          style={styles.bar}
        />
        <AppText variant="secondary" align="center">
          {t('progress.explanation')}
        </AppText>
      </Card>
      {isDisconnected && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t('progress.disconnectedTitle')}
          message={t('progress.disconnectedMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  bar: { alignSelf: 'stretch', marginVertical: spacing.sm },
});
