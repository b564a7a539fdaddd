import { readFileSync } from 'node:fs';
import { signInBrowser } from './signInBrowser';

const [scheme, host] = signInBrowser.redirectUrl.split('://');

test('the Android manifest registers the redirect URL', () => {
  const manifest = readFileSync(
    'android/app/src/main/AndroidManifest.xml',
    'utf8',
  );
  expect(manifest).toContain(
    `android:host="${host}" android:scheme="${scheme}"`,
  );
});

test('Info.plist registers the scheme of the redirect URL', () => {
  const infoPlist = readFileSync('ios/Aplomb/Info.plist', 'utf8').replace(
    /\s/g,
    '',
  );
  expect(infoPlist).toContain(
    `<key>CFBundleURLSchemes</key><array><string>${scheme}</string>`,
  );
});
