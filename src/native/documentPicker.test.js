import { nativeModules } from '../../test/fakes/nativeModules';
import { documentPicker } from './documentPicker';

const { isKnownType, pick } = nativeModules.RNDocumentPicker;

const CSV_TYPE = 'public.comma-separated-values-text';
const FILE = { uri: 'file:///a.csv', name: 'a.csv', size: 12 };

const pickCsv = () => documentPicker.pickFile({ mimeTypes: ['text/csv'] });

beforeEach(() => {
  isKnownType.mockReturnValue({ UTType: CSV_TYPE });
  pick.mockResolvedValue([{ ...FILE, type: 'text/csv' }]);
});

test('returns the chosen file', async () => {
  expect(await pickCsv()).toEqual({ ...FILE, mimeType: 'text/csv' });
});

test('iOS is given type identifiers', async () => {
  await pickCsv();
  expect(pick).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: [CSV_TYPE] }),
  );
});

test('a cancelled picker returns null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickCsv()).toBeNull();
});

test('another error fails the call', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(pickCsv()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
