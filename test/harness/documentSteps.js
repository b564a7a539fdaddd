import { createHash, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createProvisionalNumber } from '../../src/domain/provisionalNumber';
import { loadGraphics } from '../fakes/graphics';
import { createJpeg } from '../fixtures/images';
import { createIssue } from '../fixtures/records';

const PATHS = {
  report: '/reports',
  compliance: '/compliance',
  lifting: '/liftings',
  signatureRequest: '/signature-requests',
};

/** Issues a document, or sends a `signatureRequest`, through the API. `fields` override a valid default. */
export async function issueOnServer(
  server,
  login,
  property,
  { type = 'warning', ...fields } = {},
) {
  const { content } = createIssue(property, { type });
  const { revision } = await server.request(login, 'GET', '/settings');
  const { parcelRef, ownerName } = property;
  const now = new Date().toISOString();
  return server.request(login, 'POST', PATHS[type] ?? '/summonses', {
    ...content,
    id: randomUUID(),
    propertyId: property.id,
    snapshot: {
      ...content.snapshot,
      parcelRef,
      ownerName,
      settingsRevision: revision,
    },
    ...(type === 'signatureRequest'
      ? { requestedAt: now }
      : { provisionalNumber: createProvisionalNumber(), issuedAt: now }),
    ...(!PATHS[type] && { type }),
    ...fields,
  });
}

export function getCaseHistory(server, property) {
  return server.request(
    'supervisor',
    'GET',
    `/properties/${property.id}/history`,
  );
}

/** Returns a file for `app.chooseFiles`. `options` are those of `createJpeg`. */
export async function createGalleryFile(options) {
  const buffer = Buffer.from(createJpeg(await loadGraphics(), options));
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Returns the reference of a photo that is never uploaded. */
export function createMissingPhoto(caption) {
  const id = randomUUID();
  return { id, sha256: createHash('sha256').update(id).digest('hex'), caption };
}

/** From Home. `action` is a key of `property:actions`. */
export async function openForm(app, property, action) {
  await app.openProperty(property.address);
  await app.press(app.t(`property:actions.${action}`));
}

/** From Home. The document is the officer's own, or on a property assigned to them. */
export async function openDocument(app, { number }) {
  await app.search(number);
  await app.pressRow(number);
  await expect(app.page.getByRole('heading', { name: number })).toBeVisible();
}

/** From an issued document. `tab` is a key of `document:tabs`. */
export function openTab(app, tab) {
  return app.page
    .getByRole('tab', { name: app.t(`document:tabs.${tab}`) })
    .click();
}

/** From a valid form. `finalAction` is `issue`, `submit` or `requestSignature`. */
export async function finalizeForm(app, finalAction = 'issue') {
  await app.press(app.t('document:preview'));
  await app.press(app.t(`document:finalize.${finalAction}.label`));
  await app.pressInSheet(app.t(`document:finalize.${finalAction}.confirm`));
}

/** From the open camera. */
export async function takePhoto(app, caption = '') {
  await app.press(app.t('photo:camera.shutter'));
  await app.fill(app.t('photo:caption'), caption);
  await app.pressInSheet(app.t('photo:review.use'));
}

/** From a form with an empty signature field. */
export async function signForm(app) {
  await app.press(app.t('signature:field.sign'));
  await app.drawSignature();
  await app.pressInSheet(app.t('actions.done'));
}

/** From a compliance form: passes every item, except those at `failedIndexes`. */
export async function answerChecklist(app, failedIndexes = []) {
  const getOptions = key =>
    app.page
      .getByRole('radiogroup', { name: /^\d+\. / })
      .getByRole('radio', { name: app.t(key), exact: true });
  await expect(getOptions('compliance:pass').first()).toBeVisible();
  const itemCount = await getOptions('compliance:pass').count();
  for (let index = 0; index < itemCount; index++) {
    await getOptions(
      failedIndexes.includes(index) ? 'compliance:fail' : 'compliance:pass',
    )
      .nth(index)
      .click();
  }
}

/** From a compliance form. */
export function chooseVerdict(app, verdict) {
  return app.page
    .getByRole('radiogroup', { name: app.t('compliance:verdict'), exact: true })
    .getByRole('radio', {
      name: app.t(`complianceVerdicts.${verdict}`),
      exact: true,
    })
    .click();
}

/** From Home. */
export async function openDrafts(app) {
  await app.page.getByTestId('sync-badge').click();
  await app.pressRow(new RegExp(`^${app.t('outbox:tabs.drafts')}`));
}
