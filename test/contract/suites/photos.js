import { createId } from '../../../src/domain/id';
import { createUniqueJpeg } from '../../fixtures/records';
import { expectProblem, expectSchema } from '../assertions';

export function describePhotos(context) {
  const { issueDocument, recordEvent, uploadPhoto, getDocument } = context;

  describe('photos', () => {
    test('a document is complete once its photos have arrived or are declared lost', async () => {
      const [arriving, lost] = [createUniqueJpeg(), createUniqueJpeg()].map(
        jpeg => ({ ...jpeg, id: createId() }),
      );
      const summons = await issueDocument(context.control, {
        photos: [arriving, lost],
      });

      expectSchema(
        'Photo',
        await uploadPhoto(context.control, arriving, {
          id: arriving.id,
          ownerType: 'summons',
          ownerId: summons.id,
        }),
      );
      const incomplete = await getDocument(summons);
      await recordEvent(context.control, '/photo-losses', {
        documentId: summons.id,
        photoId: lost.id,
      });

      expect(incomplete.photosComplete).toBe(false);
      expect((await getDocument(summons)).photosComplete).toBe(true);
    });

    test('the same ID with other bytes gets 409 and changes nothing', async () => {
      const jpeg = createUniqueJpeg();
      const { id } = await uploadPhoto(context.control, jpeg);

      await expectProblem(
        uploadPhoto(context.control, createUniqueJpeg(), { id }),
        409,
        'id_conflict',
      );

      await context.control.download({
        path: `/photos/${id}/image`,
        filePath: id,
        contentType: 'image/jpeg',
      });
      expect(await context.control.services.files.hash(id)).toBe(jpeg.sha256);
    });

    test('bytes that do not match their hash get 422', async () => {
      await expectProblem(
        uploadPhoto(context.control, createUniqueJpeg(), {
          sha256: '0'.repeat(64),
        }),
        422,
        'photo_hash_mismatch',
      );
    });
  });
}
