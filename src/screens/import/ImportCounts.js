import { useTranslation } from 'react-i18next';
import { Card, FigureTiles, ListRow, RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';

export function ImportCounts({ report, isDryRun = false }) {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormatters();
  const { acceptedRowCount, rejectedRowCount, unpinnedCount, geocodedCount } =
    report;

  const describeCounts = counts =>
    joinDetails(
      ...['created', 'updated', 'unchanged']
        .filter(name => counts[name] > 0)
        .map(name => t(`counts.${name}`, { count: counts[name] })),
    ) || t('counts.none');

  return (
    <>
      <FigureTiles
        figures={[
          {
            label: t('counts.accepted', { count: acceptedRowCount }),
            text: formatNumber(acceptedRowCount),
          },
          {
            label: t('counts.rejected', { count: rejectedRowCount }),
            text: formatNumber(rejectedRowCount),
            color: rejectedRowCount > 0 ? 'danger' : 'text',
          },
        ]}
      />
      <Card>
        <RowGroup isFirst>
          <ListRow
            icon="business-outline"
            title={t('counts.properties')}
            subtitle={describeCounts(report.properties)}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('counts.permits')}
            subtitle={describeCounts(report.permits)}
          />
          {isDryRun && unpinnedCount > 0 && (
            <ListRow
              icon="pin-outline"
              title={t('counts.withoutPosition', { count: unpinnedCount })}
              subtitle={t('counts.withoutPositionHint')}
            />
          )}
          {geocodedCount > 0 && (
            <ListRow
              icon="locate-outline"
              title={t('counts.geocoded', { count: geocodedCount })}
            />
          )}
        </RowGroup>
      </Card>
    </>
  );
}
