import { omitBlankValues } from './validation';

const SUMMONS_FIELDS = [
  'type',
  'reasons',
  'reasonText',
  'deadlineDays',
  'observations',
  'recipientName',
  'escalatedSummonsId',
];

// What each form holds, and so what a correction starts from.
const FIELDS_BY_TYPE = {
  warning: SUMMONS_FIELDS,
  notice: SUMMONS_FIELDS,
  stoppage: SUMMONS_FIELDS,
  report: ['occurredAt', 'attendees', 'findings', 'summonsIds'],
  compliance: ['items', 'verdict'],
  lifting: ['liftedSummonsId', 'reasonText'],
};

const isLocalPhoto = photo => photo.source !== undefined;

export const toPhotoReference = ({ id, sha256, caption }) => ({
  id,
  sha256,
  caption,
});

/** Returns the fields of `type` that `source` has, as they are. */
export function pickFields(type, source) {
  return Object.fromEntries(
    FIELDS_BY_TYPE[type]
      .filter(name => name in source)
      .map(name => [name, source[name]]),
  );
}

/**
 * Converts a form's values to the members of a draft. Local photos go to `photos`, to be uploaded.
 * References to photos that the server already has stay in `values`.
 */
export function splitFormValues({ photos, ...values }) {
  return {
    values: { ...values, photos: photos.filter(photo => !isLocalPhoto(photo)) },
    photos: photos.filter(isLocalPhoto),
  };
}

/** The inverse of `splitFormValues`. */
export function getFormValues({ values, photos }) {
  return { ...values, photos: [...(values.photos ?? []), ...photos] };
}

/** Returns the values that a correction starts from. It is signed again, and omits lost photos. */
export function createCorrectionValues(document, caseEvents) {
  const lostPhotoIds = caseEvents
    .filter(event => event.type === 'photoLost')
    .map(event => event.photoId);
  return {
    ...pickFields(document.type, document),
    correctedDocumentId: document.id,
    photos: (document.photos ?? []).filter(
      photo => !lostPhotoIds.includes(photo.id),
    ),
  };
}

/**
 * Returns what is issued for a valid `draft`, without its local photos.
 *
 * @returns {import('../api/schema.gen').components['schemas']['DocumentDraft']}
 */
export function createDocumentContent(
  { id, propertyId, type, values },
  snapshot,
) {
  const { correctedDocumentId, signatureUrl, photos, items } = values;
  return omitBlankValues({
    ...pickFields(type, values),
    id,
    propertyId,
    type,
    snapshot,
    correctedDocumentId,
    signatureUrl,
    photos,
    items: items?.map(({ label, pass, note }) => ({
      label: label.trim(),
      pass,
      note: note.trim(),
    })),
  });
}

/** Counts the failed items of a compliance report whose verdict is compliant. */
export function countContradictingItems({ verdict, items }) {
  return verdict === 'compliant'
    ? items.filter(item => item.pass === false).length
    : 0;
}
