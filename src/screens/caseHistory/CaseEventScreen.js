import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  DetailRow,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
} from '../../components';
import { listDocumentPhotos } from '../../domain/documentPhotos';
import { getDisplayNumber } from '../../domain/documentTypes';
import { isInEffect } from '../../domain/followUp';
import { useFormatters } from '../../hooks/useFormatters';
import { useCaseHistoryQuery } from '../../store/localQueries';
import { RefusalBanner } from '../document/RefusalBanner';
import { UnavailableRecordScreen } from '../document/UnavailableRecordScreen';
import { PhotoGrid } from '../photo/PhotoGrid';
import { SignatureImage } from '../signature/SignatureImage';
import { CASE_EVENT_ICONS } from './caseAppearances';
import { RecordStatusPill } from './RecordStatusPill';
import { useEventTitle } from './useEventTitle';

const COORDINATE_DECIMAL_COUNT = 5;

const formatPosition = ({ lat, lon }) =>
  [lat, lon].map(value => value.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ');

function EventFactsCard({ event, document }) {
  const { t } = useTranslation('case');
  const { formatDateTime } = useFormatters();
  const getEventTitle = useEventTitle();
  const position = event.context?.position;
  const optionalFacts = [
    [t('event.document'), document && getDisplayNumber(document)],
    [t('delivery.recipientName'), event.recipientName],
    [t('delivery.trackingNumber'), event.trackingNumber],
  ];

  return (
    <Card>
      <ListRow
        icon={CASE_EVENT_ICONS[event.type]}
        title={getEventTitle(event)}
        subtitle={formatDateTime(event.occurredAt)}
        accessory={<RecordStatusPill record={event} />}
      />
      <RowGroup>
        <DetailRow label={t('event.officer')} value={event.officer.fullName} />
        {optionalFacts.map(
          ([label, value]) =>
            Boolean(value) && (
              <DetailRow key={label} label={label} value={value} />
            ),
        )}
        <DetailRow
          label={t('event.position')}
          value={position && formatPosition(position)}
        />
      </RowGroup>
    </Card>
  );
}

/** Route params: `propertyId` and `eventId`. */
export function CaseEventScreen({ route }) {
  const { propertyId, eventId } = route.params;
  const { t } = useTranslation('case');
  const query = useCaseHistoryQuery(propertyId);
  const history = query.currentData;
  const event = history?.events.find(({ id }) => id === eventId);

  if (!event) {
    return <UnavailableRecordScreen title={t('history.title')} query={query} />;
  }
  const document = history.documents.find(({ id }) => id === event.documentId);
  const photos = listDocumentPhotos(event, history);
  return (
    <Screen title={t([`draftTypes.${event.type}`, 'followUp.title'])}>
      <ScrollContent>
        {!isInEffect(event) && (
          <RefusalBanner record={event} title={t('sync.refused')} />
        )}
        <EventFactsCard event={event} document={document} />
        {Boolean(event.note) && (
          <Card title={t('event.note')}>
            <AppText selectable>{event.note}</AppText>
          </Card>
        )}
        {photos.length > 0 && (
          <Card title={t('photo:field.label')}>
            <PhotoGrid photos={photos} />
          </Card>
        )}
        {Boolean(event.signatureUrl) && (
          <Card title={t('delivery.signature')}>
            <SignatureImage signatureUrl={event.signatureUrl} />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
