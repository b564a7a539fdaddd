import {
  getState,
  subscribe,
  updateState,
} from '../preview/public/deviceState.mjs';
import { recordSharedItem } from './share';

const getStatus = name => getState()[`${name}Permission`];

export const permissions = {
  check: async name =>
    getStatus(name) === 'notAsked' ? 'denied' : getStatus(name),

  async request(name) {
    if (getStatus(name) === 'notAsked') {
      updateState({ [`${name}Permission`]: 'granted' });
    }
    return getStatus(name);
  },

  openSettings: async () =>
    recordSharedItem({
      type: 'settings',
      message: 'Opened the phone’s Settings',
    }),
};

/** A change of permission counts as a visit to the phone's Settings. */
export const appState = {
  subscribe: listener =>
    subscribe(
      state => [
        state.cameraPermission,
        state.locationPermission,
        state.bluetoothPermission,
      ],
      () => {
        listener(false);
        listener(true);
      },
    ),
};
