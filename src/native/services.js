import { appState } from './appState';
import { connectivity } from './connectivity';
import { database } from './database';
import { device } from './device';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { gallery } from './gallery';
import { graphics } from './graphics';
import { keychain } from './keychain';
import { links } from './links';
import { createLocation } from './location';
import { permissions } from './permissions';
import { createPrinter } from './printer/printer';
import { share } from './share';
import { signInBrowser } from './signInBrowser';
import { CameraView } from './views/CameraView';
import { DatePicker } from './views/DatePicker';
import { MapView } from './views/MapView';
import { PdfView } from './views/PdfView';
import { SignaturePad } from './views/SignaturePad';

/** Creates the `services` that App takes, on the phone's own hardware and libraries. */
export function createNativeServices(serverUrl) {
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    clock: { now: () => Date.now() },
    network: { fetch, WebSocket },
    appState,
    connectivity,
    database,
    device,
    documentPicker,
    files,
    gallery,
    graphics,
    keychain,
    links,
    location: createLocation(),
    permissions,
    printer: createPrinter(),
    share,
    signInBrowser,
    views: {
      Camera: CameraView,
      DatePicker,
      Map: MapView,
      Pdf: PdfView,
      SignaturePad,
    },
  };
}
