import { createFormatters } from '../i18n/formatters';
import { i18n } from '../i18n/i18n';
import {
  createField,
  createMark,
  createPassage,
  createText,
  createTitle,
  joinSections,
} from './ticket';

const BOLD = { isBold: true };
const CENTERED = { isCentered: true };

function createLetterhead({ settings }) {
  return [
    createText(settings.name, { ...BOLD, ...CENTERED }),
    settings.contactLines.map(line => createText(line, CENTERED)),
  ];
}

function createHeading({ document, isDraft, isCopy, t, formatters }) {
  const title = createTitle(t(`common:documentTypes.${document.type}`));
  if (isDraft) {
    return [
      title,
      createMark(t('marks.draft')),
      createText(t('draftNotice'), CENTERED),
    ];
  }
  return [
    title,
    !document.number && createMark(t('marks.provisional')),
    isCopy && createMark(t('marks.copy')),
    createText(document.number ?? document.provisionalNumber, {
      ...BOLD,
      ...CENTERED,
    }),
    createText(formatters.formatDateTime(document.issuedAt), CENTERED),
  ];
}

function createReferences({ document, relatedNumbers, t }) {
  const getNumber = id => id && (relatedNumbers[id] ?? id);
  return [
    createField(t('corrects'), getNumber(document.correctedDocumentId)),
    createField(t('correctedBy'), getNumber(document.correctedById)),
    createField(t('follows'), getNumber(document.escalatedSummonsId)),
    createField(t('lifts'), getNumber(document.liftedSummonsId)),
    createPassage(
      t('linkedSummonses'),
      document.summonsIds?.map(getNumber).join('\n'),
    ),
  ];
}

function createSite({ document: { recipientName, snapshot }, t }) {
  const verdict = t(`common:permitVerdicts.${snapshot.permitVerdict}`);
  return [
    createField(t('recipient'), recipientName),
    createField(t('site'), snapshot.address),
    createField(t('parcel'), snapshot.parcelRef),
    createField(t('zone'), snapshot.zone),
    createField(t('owner'), snapshot.ownerName),
    createField(
      t('permit'),
      snapshot.permitNo ? `${snapshot.permitNo} (${verdict})` : verdict,
    ),
  ];
}

function createSummonsBody({ document, settings, t }) {
  const reasons = document.reasons.map(
    code =>
      settings.reasons.find(reason => reason.code === code) ?? { label: code },
  );
  return [
    createText(t('reasons', { count: reasons.length }), BOLD),
    reasons.map(reason => [
      createField(reasons.length > 1 ? '-' : undefined, reason.label),
      createField(t('legalReference'), reason.legalReference),
    ]),
    createText(document.reasonText),
    createPassage(t('observations'), document.observations),
  ];
}

function createReportBody({ document, t, formatters }) {
  return [
    createPassage(
      t('occurredAt'),
      formatters.formatDateTime(document.occurredAt),
    ),
    createPassage(t('attendees'), document.attendees),
    createPassage(t('findings'), document.findings),
  ];
}

function createComplianceBody({ document, t }) {
  return [
    createText(t('checklist'), BOLD),
    document.items.map(item => [
      createField(t(item.pass ? 'itemPassed' : 'itemFailed'), item.label),
      createText(item.note),
    ]),
    createMark(
      t(`common:complianceVerdicts.${document.verdict}`).toUpperCase(),
    ),
  ];
}

function createLiftingBody({ document, t }) {
  return [createPassage(t('grounds'), document.reasonText)];
}

const BODY_FACTORIES = {
  warning: createSummonsBody,
  notice: createSummonsBody,
  stoppage: createSummonsBody,
  report: createReportBody,
  compliance: createComplianceBody,
  lifting: createLiftingBody,
};

function createObligations({ document, settings, t, formatters }) {
  const { requiredAction } = settings.wording[document.type];
  return [
    createPassage(t('requiredAction'), requiredAction),
    document.dueOn &&
      createField(
        t('complyBy', { date: formatters.formatDate(document.dueOn) }),
        `(${t('common:dayCount', { count: document.deadlineDays })})`.replace(
          ' ',
          '\u00a0',
        ),
      ),
  ];
}

function createAppeal({ document, settings, t }) {
  return [createPassage(t('appeal'), settings.wording[document.type].appeal)];
}

function createSignatories({ document, t }) {
  const createBadgeLine = officer =>
    createText(`${t(`common:roles.${officer.role}`)} ${officer.badgeNo}`);
  const { officer, photos, preparedBy, signatureUrl } = document;
  return [
    photos?.length > 0 && createText(t('photoCount', { count: photos.length })),
    preparedBy && [
      createField(t('preparedBy'), preparedBy.fullName),
      createBadgeLine(preparedBy),
    ],
    createText(officer.fullName, BOLD),
    createBadgeLine(officer),
    signatureUrl && { kind: 'signature', dataUrl: signatureUrl },
  ];
}

function createVerification({ document, isDraft, serverUrl, t }) {
  if (isDraft) {
    return [];
  }
  return [
    { kind: 'qrCode', url: `${serverUrl}/verify/${document.id}` },
    createText(t('scanToVerify'), CENTERED),
    !document.number && createText(t('provisionalNotice'), CENTERED),
  ];
}

/**
 * Lays out any type of document, in the organisation's language and time zone.
 *
 * @param {object} options
 * @param {import('../api/schema.gen').components['schemas']['Document']} options.document
 *   It has no `number` until it has synced. A draft needs only its content and `officer`.
 * @param {import('../api/schema.gen').components['schemas']['Settings']} options.settings
 *   The revision that the document's snapshot names.
 * @param {Record<string, string>} options.relatedNumbers The numbers of other documents, by ID.
 * @param {string} options.serverUrl
 * @param {boolean} [options.isDraft]
 * @param {boolean} [options.isCopy] The document has been printed before.
 * @returns {import('./ticket').Block[]}
 */
export function createDocumentTicket(options) {
  const { documentLanguage, timeZone } = options.settings;
  const context = {
    ...options,
    t: i18n.getFixedT(documentLanguage, 'ticket'),
    formatters: createFormatters(documentLanguage, timeZone),
  };
  return joinSections([
    createLetterhead(context),
    createHeading(context),
    createReferences(context),
    createSite(context),
    BODY_FACTORIES[options.document.type](context),
    createObligations(context),
    createAppeal(context),
    [createSignatories(context), createVerification(context)],
  ]);
}
