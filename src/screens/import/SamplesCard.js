import { useTranslation } from 'react-i18next';
import { Card, ListRow, RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';

/** The first rows as they will be saved, so that a wrong column or date order shows. */
export function SamplesCard({ samples }) {
  const { t } = useTranslation('import');
  const { formatDate, formatPercent, formatSurface } = useFormatters();

  if (samples.length === 0) {
    return null;
  }

  const formatIfPresent = (format, value) =>
    value !== undefined && format(value);

  function describeSample({ property, permit }) {
    const lines = [
      joinDetails(
        t('samples.parcel', { parcelRef: property.parcelRef }),
        property.zone,
        formatIfPresent(formatSurface, property.surfaceM2),
        formatIfPresent(formatPercent, property.progressPct),
      ),
      joinDetails(
        property.ownerName,
        property.ownerPhone,
        property.developerName,
      ),
      permit &&
        joinDetails(
          permit.permitNo,
          t(`common:permitStatuses.${permit.status}`),
          [permit.issuedOn, permit.expiresOn]
            .filter(Boolean)
            .map(formatDate)
            .join(' – '),
          formatIfPresent(formatSurface, permit.authorisedSurfaceM2),
        ),
    ];
    return lines.filter(Boolean).join('\n');
  }

  return (
    <Card title={t('samples.title')}>
      <RowGroup>
        {samples.map(sample => (
          <ListRow
            key={sample.row}
            title={sample.property.address || t('row', { row: sample.row })}
            subtitle={describeSample(sample)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
