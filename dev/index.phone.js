// The app on a phone, with only the printer faked. See docs/phone-builds.md.
import '../src/native/polyfills';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/native/services';
import { createFakePrinter } from './printer/fakePrinter';
import { FakePrinterOverlay } from './printer/FakePrinterOverlay';

function Root({ serverUrl }) {
  const [services] = useState(() => ({
    ...createNativeServices(serverUrl),
    printer: createFakePrinter(),
  }));
  return (
    <>
      <App services={services} />
      <FakePrinterOverlay printer={services.printer} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);
