import { Linking } from 'react-native';

export const signInBrowser = {
  /** AndroidManifest.xml and Info.plist register this URL. */
  redirectUrl: 'aplomb://sign-in',
  open: url => Linking.openURL(url),
  /** The redirect that started the app, if the system ended it while the browser was open. */
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
