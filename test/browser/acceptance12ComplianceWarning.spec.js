import { expect, test } from '../harness';
import {
  answerChecklist,
  chooseVerdict,
  getCaseHistory,
  openForm,
  signForm,
} from '../harness/documentSteps';

test.use({ seed: 'logins' });

test('a compliant verdict with a failed item asks for confirmation before submission', async ({
  app,
  server,
}) => {
  const property = await server.createProperty();
  const listDocuments = async () =>
    (await getCaseHistory(server, property)).documents;
  await app.signIn('compliance');
  await openForm(app, property, 'newComplianceReport');
  await answerChecklist(app, [1]);
  await chooseVerdict(app, 'compliant');
  await signForm(app);
  await app.press('Preview');

  await app.press('Submit');

  await expect(app.getSheet()).toContainText('Compliant with a failed item?');
  expect(await listDocuments()).toEqual([]);
  await app.pressInSheet('Submit as compliant');
  await expect
    .poll(listDocuments)
    .toMatchObject([{ state: 'submitted', verdict: 'compliant' }]);
});
