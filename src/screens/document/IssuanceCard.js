import { useTranslation } from 'react-i18next';
import { Card, DetailRow, RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

const formatOfficer = ({ fullName, badgeNo }) => `${fullName} (${badgeNo})`;

/** Who issued a document and when, and the register as that officer saw it. */
export function IssuanceCard({ document }) {
  const { t } = useTranslation('document');
  const { formatDateTime } = useFormatters();
  const { snapshot, preparedBy } = document;
  const permit = [
    t(`common:permitSummaries.${snapshot.permitVerdict}`),
    snapshot.permitNo,
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Card title={t('issuance.title')}>
      <RowGroup>
        <DetailRow
          label={t('issuance.date')}
          value={formatDateTime(document.issuedAt)}
        />
        <DetailRow
          label={t('issuance.officer')}
          value={formatOfficer(document.officer)}
        />
        {preparedBy && (
          <DetailRow
            label={t('issuance.preparedBy')}
            value={formatOfficer(preparedBy)}
          />
        )}
        <DetailRow label={t('issuance.address')} value={snapshot.address} />
        <DetailRow label={t('issuance.parcel')} value={snapshot.parcelRef} />
        <DetailRow label={t('issuance.owner')} value={snapshot.ownerName} />
        <DetailRow label={t('issuance.permit')} value={permit} />
        <DetailRow
          label={t('issuance.provisionalNumber')}
          value={document.provisionalNumber}
        />
      </RowGroup>
    </Card>
  );
}
