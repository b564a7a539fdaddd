import { findRelatedDraft } from './relatedDraft';

const createDraft = (id, fields) => ({
  id,
  type: 'warning',
  propertyId: 'property',
  values: {},
  ...fields,
});

const createAttempt = documentId => ({
  type: 'deliveryAttempt',
  values: { documentId },
});

test.each([
  ['a summons of another type', { type: 'notice' }, {}],
  ['an escalation', { values: { escalatedSummonsId: 'a' } }, {}],
  ['an attempt on the same summons', createAttempt('a'), createAttempt('a')],
  ['any site', { type: 'site', propertyId: 'earlier' }, { type: 'site' }],
])('the draft of %s is related', (name, earlierFields, newFields) => {
  const expected = createDraft('earlier', earlierFields);

  const actual = findRelatedDraft([expected], createDraft('new', newFields));

  expect(actual).toBe(expected);
});

test.each([
  ['the form itself', { id: 'new' }, {}],
  ['another form', { type: 'visit' }, {}],
  ['another property', { propertyId: 'other' }, {}],
  ['an attempt on another summons', createAttempt('a'), createAttempt('b')],
  [
    'a summons that corrects nothing',
    {},
    { values: { correctedDocumentId: 'a' } },
  ],
])('the draft of %s is not related', (name, earlierFields, newFields) => {
  const drafts = [createDraft('earlier', earlierFields)];

  const actual = findRelatedDraft(drafts, createDraft('new', newFields));

  expect(actual).toBeUndefined();
});
