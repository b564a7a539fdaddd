import {
  countContradictingItems,
  createCorrectionValues,
  createDocumentContent,
  getFormValues,
  splitFormValues,
} from './documentContent';

const SNAPSHOT = {
  address: '18 Acacia Avenue',
  permitVerdict: 'none',
  settingsRevision: 1,
};
const PHOTO_REFERENCE = { id: 'uploaded', sha256: 'a' };
const LOCAL_PHOTO = { id: 'local', sha256: 'b', source: 'camera' };

const createContent = (type, values) =>
  createDocumentContent(
    { id: 'id', propertyId: 'property', type, values },
    SNAPSHOT,
  );

test('only local photos are queued for upload', () => {
  const actual = splitFormValues({
    findings: 'A wall',
    photos: [PHOTO_REFERENCE, LOCAL_PHOTO],
  });

  expect(actual).toEqual({
    values: { findings: 'A wall', photos: [PHOTO_REFERENCE] },
    photos: [LOCAL_PHOTO],
  });
});

test('a draft gives back the values that it was made from', () => {
  const expected = {
    findings: ' A wall\n',
    photos: [PHOTO_REFERENCE, LOCAL_PHOTO],
  };

  expect(getFormValues(splitFormValues(expected))).toEqual(expected);
});

test('content has trimmed text and no blank field', () => {
  const actual = createContent('notice', {
    type: 'notice',
    recipientName: ' Jean Kouassi ',
    observations: '  ',
  });

  expect(actual).toStrictEqual({
    id: 'id',
    propertyId: 'property',
    type: 'notice',
    snapshot: SNAPSHOT,
    recipientName: 'Jean Kouassi',
  });
});

test('content has none of the members that only the form uses', () => {
  const { templateName, items } = createContent('compliance', {
    templateName: 'Completed building',
    items: [{ label: 'Drainage ', pass: false, note: '', isAdded: true }],
  });

  expect({ templateName, items }).toEqual({
    items: [{ label: 'Drainage', pass: false, note: '' }],
  });
});

test("a correction copies the fields, but not the original's signature, number or request", () => {
  const report = {
    id: 'original',
    type: 'report',
    number: 'RPT-2027-00001',
    findings: 'A wall',
    signatureUrl: 'data:',
    signatureRequestId: 'request',
  };

  expect(createCorrectionValues(report, [])).toEqual({
    correctedDocumentId: 'original',
    findings: 'A wall',
    photos: [],
  });
});

test('a correction keeps the link to the summons that the original escalates', () => {
  const notice = {
    id: 'original',
    type: 'notice',
    escalatedSummonsId: 'warning',
  };

  const actual = createContent('notice', createCorrectionValues(notice, []));

  expect(actual.escalatedSummonsId).toBe('warning');
});

test('a correction keeps the photos that are not lost', () => {
  const summons = {
    id: 'original',
    type: 'warning',
    photos: [PHOTO_REFERENCE, { id: 'lost', sha256: 'c' }],
  };

  const actual = createCorrectionValues(summons, [
    { type: 'photoLost', photoId: 'lost' },
  ]).photos;

  expect(actual).toEqual([PHOTO_REFERENCE]);
});

test.each([
  ['compliant', [true, false, false], 2],
  ['compliant', [true, true], 0],
  ['noncompliant', [true, false], 0],
])(
  'the verdict %s with the results %j has %i contradicting items',
  (verdict, results, expected) => {
    expect(
      countContradictingItems({
        verdict,
        items: results.map(pass => ({ pass })),
      }),
    ).toBe(expected);
  },
);
