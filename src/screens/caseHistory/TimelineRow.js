import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPE_ICONS, ListRow } from '../../components';
import { getDisplayNumber } from '../../domain/documentTypes';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { useOpenPhotoViewer } from '../photo/useOpenPhotoViewer';
import { CASE_EVENT_ICONS } from './caseAppearances';
import { RecordStatusPill } from './RecordStatusPill';
import { useEventTitle } from './useEventTitle';

const NO_BREAK_SPACE = '\u00a0';

function DocumentRow({ subject: document, date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={DOCUMENT_TYPE_ICONS[document.type]}
      tone={document.followUpStatus === 'overdue' ? 'warning' : 'primary'}
      title={getDisplayNumber(document)}
      subtitle={joinDetails(t(`documentTypes.${document.type}`), date)}
      accessory={<RecordStatusPill record={document} />}
      hasChevron={false}
      onPress={() =>
        navigation.push('DocumentPreview', { documentId: document.id })
      }
    />
  );
}

function EventRow({ subject: event, date, documentNumber }) {
  const navigation = useNavigation();
  const getEventTitle = useEventTitle();
  return (
    <ListRow
      icon={CASE_EVENT_ICONS[event.type]}
      tone="neutral"
      title={getEventTitle(event)}
      subtitle={joinDetails(documentNumber ?? event.officer.fullName, date)}
      accessory={<RecordStatusPill record={event} />}
      hasChevron={false}
      onPress={() =>
        navigation.push('CaseEvent', {
          propertyId: event.propertyId,
          eventId: event.id,
        })
      }
    />
  );
}

function PhotosRow({ subject: photos, date }) {
  const { t } = useTranslation('case');
  const openPhotoViewer = useOpenPhotoViewer();
  return (
    <ListRow
      icon="camera-outline"
      tone="neutral"
      title={t('history.photosAdded', { count: photos.length })}
      subtitle={joinDetails(photos[0].officer.fullName, date)}
      hasChevron={false}
      onPress={() => openPhotoViewer(photos, photos[0])}
    />
  );
}

function PermitChangeRow({ subject: { permit, previous }, date }) {
  const { t } = useTranslation('case');
  const { formatDate } = useFormatters();
  const getStatusName = ({ status }) => t(`common:permitStatuses.${status}`);
  const status =
    previous && previous.status !== permit.status
      ? `${getStatusName(previous)} → ${getStatusName(permit)}`
      : getStatusName(permit);
  const newExpiry =
    previous &&
    permit.expiresOn &&
    previous.expiresOn !== permit.expiresOn &&
    t('history.permitExpiry', { date: formatDate(permit.expiresOn) });
  return (
    <ListRow
      icon="shield-checkmark-outline"
      tone="neutral"
      title={t(previous ? 'history.permitChanged' : 'history.permitAdded', {
        permitNo: permit.permitNo,
      })}
      subtitle={joinDetails(date, status, newExpiry)}
    />
  );
}

const ROW_COMPONENTS = {
  document: DocumentRow,
  event: EventRow,
  photos: PhotosRow,
  permitChange: PermitChangeRow,
};

/** One entry of `createTimeline`. With the `documents` of its case, an event names its document. */
export function TimelineRow({
  entry: { kind, subject, time },
  documents = [],
}) {
  const { formatDate } = useFormatters();
  const Row = ROW_COMPONENTS[kind];
  const document = documents.find(({ id }) => id === subject.documentId);
  return (
    <Row
      subject={subject}
      date={formatDate(time).replaceAll(' ', NO_BREAK_SPACE)}
      documentNumber={document && getDisplayNumber(document)}
    />
  );
}
