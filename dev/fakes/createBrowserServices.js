import { version } from '../../package.json';
import {
  getState,
  subscribe,
  updateState,
} from '../preview/public/deviceState.mjs';
import { createFakePrinter } from '../printer/fakePrinter';
import { clock } from './clock';
import { createDatabaseService } from './database';
import { files } from './files';
import { createCanvasKitGraphics } from './graphics';
import { keychain } from './keychain';
import { location } from './location';
import { connectivity, network } from './network';
import { appState, permissions } from './permissions';
import { documentPicker, gallery } from './pickers';
import { links, share } from './share';
import { createSignInBrowser } from './signInBrowser';
import { FakeCamera } from './views/FakeCamera';
import { FakeDatePicker } from './views/FakeDatePicker';
import { FakeMap } from './views/FakeMap';
import { FakePdf } from './views/FakePdf';
import { FakeSignaturePad } from './views/FakeSignaturePad';

function getDeviceId() {
  const deviceId = getState().deviceId ?? crypto.randomUUID();
  updateState({ deviceId });
  return deviceId;
}

const device = {
  getInfo: async () => ({
    id: getDeviceId(),
    model: 'Browser preview',
    systemName: 'Web',
    systemVersion: '1',
    appVersion: version,
  }),
  getLanguage: () => navigator.language,
};

function selectPrinterFailure({ bluetoothPermission, printerFailure }) {
  return ['denied', 'blocked'].includes(bluetoothPermission)
    ? 'permission_denied'
    : printerFailure || null;
}

function createPrinter() {
  const printer = createFakePrinter();
  printer.setFailure(selectPrinterFailure(getState()));
  subscribe(selectPrinterFailure, printer.setFailure);
  printer.subscribe(() => {
    const lastJob = printer.getJobs().at(-1);
    if (lastJob) {
      updateState({ lastTicketSvg: lastJob.svg });
    }
  });
  return printer;
}

async function loadGraphics() {
  return createCanvasKitGraphics({
    canvasKit: await window.CanvasKitInit({
      locateFile: fileName => `/vendor/canvaskit/${fileName}`,
    }),
    readFont: async fileName => {
      const response = await fetch(`/vendor/dejavu/${fileName}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  });
}

export async function createBrowserServices() {
  const database = createDatabaseService();
  const [{ serverUrl }, graphics] = await Promise.all([
    fetch('/config.json').then(response => response.json()),
    loadGraphics(),
  ]);
  return {
    serverUrl,
    appState,
    clock,
    connectivity,
    database,
    device,
    documentPicker,
    files,
    gallery,
    graphics,
    keychain,
    links,
    location,
    network,
    permissions,
    printer: createPrinter(),
    share,
    signInBrowser: createSignInBrowser(),
    views: {
      Camera: FakeCamera,
      DatePicker: FakeDatePicker,
      Map: FakeMap,
      Pdf: FakePdf,
      SignaturePad: FakeSignaturePad,
    },
    // On the web, a detached screen has no size, and its list then mounts every row.
    navigatorOptions: { detachInactiveScreens: false },
  };
}
