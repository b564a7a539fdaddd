import { DOCUMENT_TYPE_ICONS } from '../../components';
import { getDisplayNumber } from '../../domain/documentTypes';

const EVENT_ICONS = {
  printed: 'print-outline',
  pdfShared: 'share-outline',
  deliveryAttempt: 'mail-outline',
  visit: 'walk-outline',
  complied: 'checkmark-done-outline',
  referred: 'briefcase-outline',
  extended: 'calendar-outline',
  withdrawn: 'remove-circle-outline',
  photoLost: 'image-outline',
  signatureReturned: 'arrow-undo-outline',
};

function describeDocument({ item: { record, address } }, t) {
  return {
    icon: DOCUMENT_TYPE_ICONS[record.type],
    title: getDisplayNumber(record),
    details: [t(`common:documentTypes.${record.type}`), address],
    note:
      record.number &&
      t('entry.formerNumber', { number: record.provisionalNumber }),
  };
}

function describePhotos(
  { item: { documentNumber, address }, items, syncedCount },
  t,
) {
  const count = items.length;
  return {
    icon: 'images-outline',
    title: documentNumber
      ? t('entry.photosFor', { count, number: documentNumber })
      : t('entry.photos', { count }),
    details: [address],
    note:
      count > 1 && t('entry.photosSent', { count: syncedCount, total: count }),
  };
}

function describeEvent({ item: { record, documentNumber, address } }, t) {
  return {
    icon: EVENT_ICONS[record.type],
    title: t(`entry.events.${record.type}`),
    details: [documentNumber ?? address],
  };
}

const DESCRIBERS = {
  document: describeDocument,
  photo: describePhotos,
  caseEvent: describeEvent,
  signatureRequest: ({ item }, t) => ({
    icon: 'create-outline',
    title: t('entry.signatureRequest'),
    details: [item.address],
  }),
  property: ({ item }, t) => ({
    icon: 'location-outline',
    title: t('entry.site'),
    details: [item.address],
  }),
};

/** Returns the `{icon, title, details, note}` that say what an outbox entry holds. */
export function describeEntry(entry, t) {
  return DESCRIBERS[entry.item.entity](entry, t);
}
