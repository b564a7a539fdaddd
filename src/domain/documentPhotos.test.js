import { listDocumentPhotos } from './documentPhotos';

const LOSS = {
  type: 'photoLost',
  documentId: 'document',
  photoId: 'photo',
  syncStatus: 'synced',
};

test.each([
  ['missing', 'it is unknown here', {}],
  [
    'synced',
    'it is unknown here but the document is complete',
    { photosComplete: true },
  ],
  ['pending', 'it is queued on this phone', { syncStatus: 'pending' }],
  [
    'lost',
    'it was declared lost',
    { syncStatus: 'abandoned', photosComplete: true, events: [LOSS] },
  ],
  [
    'synced',
    'it arrived although it was declared lost',
    { syncStatus: 'synced', events: [LOSS] },
  ],
  [
    'missing',
    'the declaration of its loss was refused',
    { events: [{ ...LOSS, syncStatus: 'failed' }] },
  ],
])(
  'a photo is %s when %s',
  (expected, _, { photosComplete = false, syncStatus, events = [] }) => {
    const document = {
      id: 'document',
      photosComplete,
      photos: [{ id: 'photo' }],
    };
    const photos = syncStatus ? [{ id: 'photo', syncStatus }] : [];

    const [actual] = listDocumentPhotos(document, { photos, events });

    expect(actual.syncStatus).toBe(expected);
  },
);
