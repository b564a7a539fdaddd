import { addDays } from '../../src/domain/deadline';
import { isSummons } from '../../src/domain/documentTypes';
import {
  capturePhotos,
  createIssue,
  createSiteInput,
} from '../fixtures/records';

// What an officer does. Each action takes `{app, role, random, ledger}`, and chooses among what the
// phone shows, as a screen would.

// A control officer's Work Stoppage Order stands for any document that the server refuses.
const TYPES_BY_ROLE = {
  control: [
    ...Array(8).fill('warning'),
    ...Array(4).fill('notice'),
    'stoppage',
  ],
  sworn: ['warning', 'notice', 'stoppage', 'report'],
  compliance: ['compliance'],
};

async function pickProperty({ app, random }) {
  return random.pick(
    await app.read('nearbyProperties', {
      lat: 43.3 + random.next() / 10,
      lon: 5.37,
      limit: 10,
    }),
  );
}

async function pickSummons(context) {
  const property = await pickProperty(context);
  const { documents } = await context.app.read('caseHistory', property.id);
  return context.random.pick(
    documents.filter(
      ({ type, syncStatus }) => isSummons(type) && syncStatus !== 'abandoned',
    ),
  );
}

function captureRandomPhotos({ app, random }) {
  return capturePhotos(app.workspace, random.pick([0, 0, 0, 1, 3]));
}

async function issueDocument({ app, random, ledger }, argument) {
  const tapIssue = () => app.actions.issueDocument(argument);
  const issuing = random.isBelow(0.1)
    ? Promise.all([tapIssue(), tapIssue()]).then(([document]) => document)
    : tapIssue();
  ledger.addAttemptedDocument(argument.draft.id);
  ledger.addConfirmed(await issuing);
}

async function issueNewDocument(context) {
  const { app, role, random } = context;
  const options = {
    type: random.pick(TYPES_BY_ROLE[role]),
    photos: await captureRandomPhotos(context),
  };
  const argument = createIssue(await pickProperty(context), options);
  await app.actions.saveDraft(argument.draft);
  await issueDocument(context, argument);
}

async function issueLinkedDocument(context) {
  const summons = await pickSummons(context);
  if (summons && context.role === 'sworn') {
    const options =
      summons.type === 'stoppage'
        ? { type: 'lifting', liftedSummonsId: summons.id }
        : { type: summons.type, correctedDocumentId: summons.id };
    await issueDocument(
      context,
      createIssue(
        { id: summons.propertyId, address: summons.snapshot.address },
        options,
      ),
    );
  }
}

async function recordOnSummons(context) {
  const { app, role, random, ledger } = context;
  const summons = await pickSummons(context);
  if (!summons) {
    return;
  }
  const { recordDocumentEvent, recordDeliveryAttempt, recordFollowUp } =
    app.actions;
  const input = { propertyId: summons.propertyId, documentId: summons.id };
  const choices = [
    () => recordDocumentEvent({ ...input, type: 'printed' }),
    () => recordDeliveryAttempt({ ...input, method: 'refused' }),
    () => recordFollowUp({ ...input, type: 'complied' }),
    () =>
      recordFollowUp({
        ...input,
        type: 'extended',
        dueOn: addDays(summons.currentDueOn, 5),
        note: 'Agreed on site.',
      }),
  ];
  const permittedCount = { compliance: 1, control: 3, sworn: 4 }[role];
  ledger.addConfirmed(await random.pick(choices.slice(0, permittedCount))());
}

async function recordVisit(context) {
  const { app, random, ledger } = context;
  const { id: propertyId } = await pickProperty(context);
  const photos = await captureRandomPhotos(context);
  ledger.addConfirmed(
    await app.actions.recordVisit({
      propertyId,
      progressPct: random.getInteger(101),
      photos,
    }),
  );
}

async function reportSite(context) {
  const { app, random, ledger } = context;
  const input = createSiteInput({
    lat: 43.3 + random.next() / 10,
    photos: await captureRandomPhotos(context),
  });
  ledger.addConfirmed(await app.actions.reportSite(input));
}

async function requestSignature(context) {
  const argument = createIssue(await pickProperty(context), {
    type: 'signatureRequest',
    photos: await captureRandomPhotos(context),
  });
  context.ledger.addConfirmed(
    await context.app.actions.requestSignature(argument),
  );
}

async function copyRefusedDocument({ app }) {
  const items = await app.read('outboxItems');
  const refused = items.find(
    item => item.status === 'failed' && item.entity === 'document',
  );
  if (refused) {
    await app.actions.copyToDraft(refused.id);
  }
}

/** Each with its relative frequency. */
export const OFFICER_ACTIONS = [
  [issueNewDocument, 24],
  [issueLinkedDocument, 8],
  [recordOnSummons, 16],
  [recordVisit, 6],
  [reportSite, 3],
  [requestSignature, 2],
  [copyRefusedDocument, 2],
];
