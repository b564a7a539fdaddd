import { errorCodes, isKnownType, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

function listPickerTypes(mimeTypes) {
  if (Platform.OS === 'ios') {
    return mimeTypes
      .map(value => isKnownType({ kind: 'mimeType', value }).UTType)
      .filter(Boolean);
  }
  // Android's own file providers give CSV files this older type.
  return mimeTypes.includes('text/csv')
    ? [...mimeTypes, 'text/comma-separated-values']
    : mimeTypes;
}

export const documentPicker = {
  async pickFile({ mimeTypes }) {
    try {
      const [{ uri, name, size, type }] = await pick({
        type: listPickerTypes(mimeTypes),
      });
      return { uri, name, size, mimeType: type };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
