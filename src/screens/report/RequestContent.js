import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../components';
import { listDocumentPhotos } from '../../domain/documentPhotos';
import { useFormatters } from '../../hooks/useFormatters';
import { useCaseHistoryQuery } from '../../store/localQueries';
import { PhotoGrid } from '../photo/PhotoGrid';
import { ReportContent } from './ReportContent';
import { RequestStatusPill } from './RequestStatusPill';

/** What a signature request holds, read-only. */
export function RequestContent({ request }) {
  const { t } = useTranslation('report');
  const { formatDateTime } = useFormatters();
  const { data: history } = useCaseHistoryQuery(request.propertyId);
  const photos = history ? listDocumentPhotos(request, history) : [];

  return (
    <>
      <Card
        title={request.snapshot.address}
        accessory={<RequestStatusPill request={request} />}
      >
        <AppText variant="secondary">
          {t('request.preparedBy', {
            name: request.officer.fullName,
            time: formatDateTime(request.requestedAt),
          })}
        </AppText>
        <ReportContent content={request} />
      </Card>
      {photos.length > 0 && (
        <Card title={t('photo:field.label')}>
          <PhotoGrid photos={photos} />
        </Card>
      )}
    </>
  );
}
