import {
  createTicketOptions,
  DOCUMENTS,
  SERVER_URL,
  SETTINGS,
  SIGNATURE_URL,
} from '../../test/fixtures/tickets';
import { createDocumentTicket } from './documentTicket';

function createTicket(overrides) {
  return createDocumentTicket(createTicketOptions(overrides));
}

function listLines(overrides) {
  return createTicket(overrides)
    .filter(block => block.kind === 'text')
    .map(block => [block.label, block.text].filter(Boolean).join(' '));
}

function listMarks(overrides) {
  return createTicket(overrides)
    .filter(block => block.isInverted)
    .map(block => block.text);
}

test('a summons states the parties, the reason, the deadline and the appeal', () => {
  expect(listLines()).toEqual([
    'City of Port-Lumière',
    'Planning control',
    'NOTICE',
    'NTC-2027-00019',
    '12 Jan 2027, 00:14',
    'To Jean Kouassi',
    'Site 18 Acacia Avenue',
    'Parcel AB-0412',
    'Owner Jean Kouassi',
    'Permit PC-2024-118 (Expired)',
    'Reason',
    'Construction without a valid permit',
    'Ref. Planning Code, art. 12',
    'Observations',
    'A third storey is under construction.',
    'Required action',
    SETTINGS.wording.notice.requiredAction,
    'Comply by 27 Jan 2027 (15\u00a0days)',
    'Right of appeal',
    SETTINGS.wording.notice.appeal,
    'Awa Diallo',
    'Sworn officer S-0142',
    'Scan to verify',
  ]);
});

test.each([
  ['warning', ['WARNING', 'WRN-2027-00042']],
  ['stoppage', ['WORK STOPPAGE ORDER', 'WSO-2027-00003']],
  [
    'report',
    ['OFFICIAL REPORT', '11 Jan 2027, 10:30', 'Prepared by Marc Petit'],
  ],
  [
    'compliance',
    ['[FAIL] Fire exits are clear', 'East exit blocked.', 'NON-COMPLIANT'],
  ],
  ['lifting', ['Lifts the order WSO-2027-00003', 'A permit has been granted.']],
])('a %s ticket has the content of its type', (type, expected) => {
  const actual = listLines({ document: DOCUMENTS[type] });
  expect(actual).toEqual(expect.arrayContaining(expected));
});

test('uses the language and time zone of the organisation', () => {
  const settings = {
    ...SETTINGS,
    documentLanguage: 'fr',
    timeZone: 'America/Cayenne',
  };
  expect(listLines({ settings })).toEqual(
    expect.arrayContaining([
      'MISE EN DEMEURE',
      '11 janv. 2027, 20:14',
      'Au plus tard le 27 janv. 2027 (15\u00a0jours)',
    ]),
  );
});

test('a document without a final number is marked PROVISIONAL', () => {
  const document = { ...DOCUMENTS.notice, number: undefined };
  expect(listMarks({ document })).toEqual(['PROVISIONAL']);
  expect(listLines({ document })).toContain('PROV-7K3M-9QX2');
});

test('a reprint is marked COPY', () => {
  expect(listMarks({ isCopy: true })).toEqual(['COPY']);
});

test('a draft is marked DRAFT and has no QR code', () => {
  expect(listMarks({ isDraft: true })).toEqual(['DRAFT']);
  expect(createTicket({ isDraft: true })).not.toContainEqual(
    expect.objectContaining({ kind: 'qrCode' }),
  );
});

test('the QR code leads to the verification page', () => {
  const url = `${SERVER_URL}/verify/${DOCUMENTS.notice.id}`;
  expect(createTicket()).toContainEqual({ kind: 'qrCode', url });
});

test('a report carries its signature', () => {
  const actual = createTicket({ document: DOCUMENTS.report });
  expect(actual).toContainEqual({ kind: 'signature', dataUrl: SIGNATURE_URL });
});

test('a correction names the document that it replaces', () => {
  const document = {
    ...DOCUMENTS.stoppage,
    correctedDocumentId: 'stoppage-id',
  };
  expect(listLines({ document })).toContain(
    'Corrects and replaces WSO-2027-00003',
  );
});

test('a related document that is not on the phone is named by its ID', () => {
  const document = { ...DOCUMENTS.notice, escalatedSummonsId: 'uncached-id' };
  expect(listLines({ document })).toContain('Follows uncached-id');
});
