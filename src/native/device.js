import DeviceInfo from 'react-native-device-info';

export const device = {
  /** @returns {Promise<import('../api/schema.gen').components['schemas']['Device']>} */
  getInfo: async () => ({
    id: await DeviceInfo.getUniqueId(),
    model: DeviceInfo.getModel(),
    systemName: DeviceInfo.getSystemName(),
    systemVersion: DeviceInfo.getSystemVersion(),
    appVersion: DeviceInfo.getVersion(),
  }),
  getLanguage: () => new Intl.DateTimeFormat().resolvedOptions().locale,
};
