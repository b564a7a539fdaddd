import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useColors } from '../../theme';

const BAR_HEIGHT = 104;
const EMPTY_BAR_HEIGHT = 2;

function countSeries(month, series) {
  return series.reduce(
    (sum, { type }) => sum + (month.countByType[type] ?? 0),
    0,
  );
}

function MonthBar({ month, series, maxCount, hasYear }) {
  const { t } = useTranslation('overview');
  const { formatMonth, formatNumber } = useFormatters();
  const colors = useColors();
  const count = countSeries(month, series);
  const monthName = formatMonth(`${month.month}-01`);
  const year = month.month.slice(0, 4);
  const details = series.map(
    ({ type }) => `${t(`series.${type}`)} ${month.countByType[type] ?? 0}`,
  );
  const barStyle = {
    height: Math.max(EMPTY_BAR_HEIGHT, (BAR_HEIGHT * count) / maxCount),
    backgroundColor: colors.border,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${monthName} ${year}: ${details.join(', ')}`}
      style={styles.month}
    >
      <AppText variant="secondary">{formatNumber(count)}</AppText>
      <View style={[styles.bar, barStyle]}>
        {series.map(({ type, color }) => (
          <View
            key={type}
            style={{
              flexGrow: month.countByType[type] ?? 0,
              backgroundColor: colors[color],
            }}
          />
        ))}
      </View>
      <AppText variant="secondary">{monthName}</AppText>
      {hasYear && <AppText variant="secondary">{year}</AppText>}
    </View>
  );
}

/** Stacked bars, one per month. `series` lists each `{type, color}` from the bottom up. */
export function MonthChart({ title, emptyMessage, months, series }) {
  const { t } = useTranslation('overview');
  const colors = useColors();
  const scrollRef = useRef(null);
  const maxCount = Math.max(...months.map(month => countSeries(month, series)));

  if (maxCount === 0) {
    return (
      <Card title={title}>
        <AppText color="textSecondary">{emptyMessage}</AppText>
      </Card>
    );
  }
  return (
    <Card title={title}>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.months}
        onContentSizeChange={() =>
          scrollRef.current?.scrollToEnd({ animated: false })
        }
      >
        {months.map(month => (
          <MonthBar
            key={month.month}
            month={month}
            series={series}
            maxCount={maxCount}
            hasYear={months.length > 12}
          />
        ))}
      </ScrollView>
      <View style={styles.legend}>
        {series.map(({ type, color }) => (
          <View key={type} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <AppText variant="secondary">{t(`series.${type}`)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  months: { flexGrow: 1, alignItems: 'flex-end', paddingTop: spacing.sm },
  month: { flexGrow: 1, alignItems: 'center', gap: 2, minWidth: 44 },
  bar: {
    flexDirection: 'column-reverse',
    width: '78%',
    maxWidth: 64,
    overflow: 'hidden',
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
