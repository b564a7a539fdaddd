import { useTranslation } from 'react-i18next';
import { Card, DetailRow, IconButton, RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

const EDIT_BUTTON_STYLE = { margin: -12 };

/** Shows an Edit button when `onEdit` is given. */
export function PermitCard({ permit, onEdit }) {
  const { t } = useTranslation('permit');
  const { formatDate, formatSurface } = useFormatters();
  const { authorisedSurfaceM2, expiresOn, issuedOn, permitNo, status } = permit;
  return (
    <Card
      title={t('permitTitle', { permitNo })}
      accessory={
        onEdit && (
          <IconButton
            icon="create-outline"
            label={t('edit', { permitNo })}
            onPress={() => onEdit(permit)}
            style={EDIT_BUTTON_STYLE}
          />
        )
      }
    >
      <RowGroup>
        <DetailRow
          label={t('fields.status')}
          value={t(`common:permitStatuses.${status}`)}
        />
        <DetailRow
          label={t('fields.issuedOn')}
          value={issuedOn && formatDate(issuedOn)}
        />
        <DetailRow
          label={t('fields.expiresOn')}
          value={expiresOn && formatDate(expiresOn)}
        />
        <DetailRow
          label={t('fields.authorisedSurfaceM2')}
          value={
            authorisedSurfaceM2 === undefined
              ? undefined
              : formatSurface(authorisedSurfaceM2)
          }
        />
      </RowGroup>
    </Card>
  );
}
