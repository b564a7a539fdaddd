import { createId } from '../../../src/domain/id';
import { expectProblem, expectSchema } from '../assertions';

function getSequenceNumber(document) {
  return Number(document.number.split('-')[2]);
}

export function describeDocuments(context) {
  const { createRequest, issueDocument, getDocument, getProperty } = context;

  describe('documents', () => {
    test.each([
      ['warning', 'WRN', 'issued'],
      ['notice', 'NTC', 'issued'],
      ['stoppage', 'WSO', 'issued'],
      ['report', 'RPT', 'issued'],
      ['compliance', 'CMP', 'submitted'],
    ])(
      'a %s gets a number that starts with %s',
      async (type, prefix, state) => {
        const document = await issueDocument(
          type === 'compliance' ? context.compliance : context.sworn,
          { type },
        );

        expectSchema('Document', document);
        expect(document).toMatchObject({
          type,
          state,
          number: expect.stringMatching(`^${prefix}-\\d{4}-\\d{5}$`),
        });
      },
    );

    test('twenty identical requests at once get one answer and skip no number', async () => {
      const { path, body } = createRequest();

      const documents = await Promise.all(
        Array.from({ length: 20 }, () => context.control.post(path, body)),
      );

      expect(new Set(documents.map(document => document.number)).size).toBe(1);
      expect(getSequenceNumber(await issueDocument(context.control))).toBe(
        getSequenceNumber(documents[0]) + 1,
      );
    });

    test('the same ID with other content gets 409 and changes nothing', async () => {
      const { path, body } = createRequest();
      const expected = await context.control.post(path, body);

      await expectProblem(
        context.control.post(path, { ...body, recipientName: 'Someone else' }),
        409,
        'id_conflict',
      );

      expect(await getDocument(expected)).toEqual(expected);
    });

    test('the same ID from another officer gets 409', async () => {
      const { path, body } = createRequest();
      await context.control.post(path, body);

      await expectProblem(context.sworn.post(path, body), 409, 'id_conflict');
    });

    test('a Work Stoppage Order from a control officer gets 403 and takes no number', async () => {
      const previous = await issueDocument(context.sworn, { type: 'stoppage' });

      await expectProblem(
        issueDocument(context.control, { type: 'stoppage' }),
        403,
        'role_forbidden',
      );

      expect(
        getSequenceNumber(
          await issueDocument(context.sworn, { type: 'stoppage' }),
        ),
      ).toBe(getSequenceNumber(previous) + 1);
    });

    test.each([
      ['deadlineDays', 91],
      ['propertyId', createId()],
      ['correctedDocumentId', createId()],
    ])('an invalid %s gets 422 with that field', async (field, value) => {
      await expect(
        issueDocument(context.control, { [field]: value }),
      ).rejects.toMatchObject({
        status: 422,
        code: 'invalid_fields',
        fields: [{ field }],
      });
    });

    test('a lifting order ends the stoppage of the property', async () => {
      const stoppage = await issueDocument(context.sworn, { type: 'stoppage' });
      const stopped = await getProperty();

      await issueDocument(context.sworn, {
        type: 'lifting',
        liftedSummonsId: stoppage.id,
      });

      expect(stopped.workStopped).toBe(true);
      expect((await getProperty()).workStopped).toBeFalsy();
      expect((await getDocument(stoppage)).followUpStatus).toBe('lifted');
    });

    test('a signature request is signed once', async () => {
      const request = await issueDocument(context.control, {
        type: 'signatureRequest',
      });
      const signing = { type: 'report', signatureRequestId: request.id };

      await issueDocument(context.sworn, signing);

      expectSchema('SignatureRequest', request);
      await expectProblem(
        issueDocument(context.sworn, signing),
        409,
        'signature_request_signed',
      );
    });

    test('a share link is the same on a replay', async () => {
      const path = `/documents/${(await issueDocument(context.control)).id}/share`;
      const body = { id: createId() };

      const share = await context.control.post(path, body);

      expectSchema('Share', share);
      expect(await context.control.post(path, body)).toEqual(share);
    });
  });
}
