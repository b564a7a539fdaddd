import { getState, updateState } from '../preview/public/deviceState.mjs';
import { files } from './files';

const MAX_SHARED_ITEM_COUNT = 20;

export function recordSharedItem(item) {
  updateState({
    sharedItems: [...getState().sharedItems, item].slice(
      -MAX_SHARED_ITEM_COUNT,
    ),
  });
}

export const share = {
  async shareFile({ path, mimeType, fileName }) {
    const bytes = await files.readBytes(path);
    const objectUrl = URL.createObjectURL(
      new Blob([bytes], { type: mimeType }),
    );
    recordSharedItem({ type: 'file', fileName, mimeType, objectUrl });
    return true;
  },

  async shareText({ message, title }) {
    recordSharedItem({ type: 'text', message, title });
    return true;
  },
};

export const links = {
  openUrl: async url => recordSharedItem({ type: 'url', url }),
  openNavigationApp: async ({ lat, lon, label }) =>
    recordSharedItem({
      type: 'navigation',
      lat,
      lon,
      label,
      message: `Navigate to ${label} (${lat}, ${lon})`,
    }),
};
