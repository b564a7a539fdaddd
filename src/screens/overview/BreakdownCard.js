import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  ProgressBar,
  SegmentedControl,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

const DIMENSIONS = ['byType', 'byReason', 'byZone', 'byOfficer'];
const COLLAPSED_ROW_COUNT = 6;

/** The period's documents as bars, by the dimension that the supervisor picks. */
export function BreakdownCard({ overview }) {
  const { t } = useTranslation('overview');
  const { formatNumber } = useFormatters();
  const [dimension, setDimension] = useState(DIMENSIONS[0]);
  const [isExpanded, setIsExpanded] = useState(false);
  const counts = overview[dimension];
  const visibleCounts = isExpanded
    ? counts
    : counts.slice(0, COLLAPSED_ROW_COUNT);

  function getLabel({ key, label }) {
    if (dimension === 'byType') {
      return t(`common:documentTypes.${key}`);
    }
    return label || t('breakdown.noZone');
  }

  return (
    <Card title={t('breakdown.title')}>
      <SegmentedControl
        label={t('breakdown.title')}
        options={DIMENSIONS.map(value => ({
          value,
          label: t(`breakdown.${value}`),
        }))}
        value={dimension}
        onChange={setDimension}
      />
      {counts.length === 0 && (
        <AppText color="textSecondary">{t('charts.noSummonses')}</AppText>
      )}
      {visibleCounts.map(item => (
        <View key={item.key} style={styles.item}>
          <View style={styles.line}>
            <AppText style={styles.label}>{getLabel(item)}</AppText>
            <AppText variant="bodyStrong">{formatNumber(item.count)}</AppText>
          </View>
          <View aria-hidden>
            <ProgressBar
              fraction={item.count / counts[0].count}
              label={getLabel(item)}
            />
          </View>
        </View>
      ))}
      {visibleCounts.length < counts.length && (
        <Button
          variant="text"
          isCompact
          label={t('breakdown.showAll', { total: counts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs, paddingBottom: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
