import { nativeModules } from '../../test/fakes/nativeModules';
import { gallery } from './gallery';

function answerWith(response) {
  nativeModules.ImagePicker.launchImageLibrary.mockImplementation(
    (_options, callback) => callback(response),
  );
}

test('returns no more photos than the limit', async () => {
  answerWith({
    assets: [{ uri: 'file:///a.jpg', width: 1 }, { uri: 'file:///b.jpg' }],
  });
  expect(await gallery.pickPhotos({ limit: 1 })).toEqual([
    { uri: 'file:///a.jpg' },
  ]);
});

test('a cancelled picker returns no photo', async () => {
  answerWith({ didCancel: true });
  expect(await gallery.pickPhotos({ limit: 20 })).toEqual([]);
});

test('an error code fails the call', async () => {
  answerWith({ errorCode: 'others' });
  await expect(gallery.pickPhotos({ limit: 20 })).rejects.toThrow('others');
});
