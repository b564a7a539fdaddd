import { DOCUMENT_TYPE_ICONS } from '../../components';
import { getDisplayNumber } from '../../domain/documentTypes';
import {
  CASE_DRAFT_ICONS,
  CASE_EVENT_ICONS,
} from '../caseHistory/caseAppearances';

const EVENT_ICONS = {
  printed: 'print-outline',
  pdfShared: 'share-outline',
  ...CASE_EVENT_ICONS,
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
    icon: CASE_DRAFT_ICONS.site,
    title: t('entry.site'),
    details: [item.address],
  }),
};

/** Returns the `{icon, title, details, note}` that say what an outbox entry holds. */
export function describeEntry(entry, t) {
  return DESCRIBERS[entry.item.entity](entry, t);
}
