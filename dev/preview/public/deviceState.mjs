// The state of the fake phone. localStorage shares it between the app's frame and
// the control panel, and keeps it across a reload.
const STORAGE_KEY = 'deviceState';

const DEFAULT_STATE = {
  isAirplaneMode: false,
  latencyMs: 0,
  // 'notAsked' is granted on request; 'denied' is refused again.
  cameraPermission: 'granted',
  locationPermission: 'granted',
  bluetoothPermission: 'granted',
  hasPositionFix: true,
  lat: 43.3,
  lon: 5.37,
  printerFailure: '',
  isDiskFull: false,
  clockOffsetMinutes: 0,
  lastTicketSvg: '',
  // What the app passed to other apps, oldest first.
  sharedItems: [],
};

const listeners = new Set();

function notifyListeners() {
  const state = getState();
  listeners.forEach(listener => listener(state));
}

window.addEventListener('storage', notifyListeners);

export function getState() {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
}

export function updateState(patch) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...getState(), ...patch }),
  );
  notifyListeners();
}

/** Calls `listener(selectValue(state))` whenever that value changes. */
export function subscribe(selectValue, listener) {
  let serializedValue = JSON.stringify(selectValue(getState()));

  function checkValue(state) {
    const value = selectValue(state);
    if (JSON.stringify(value) !== serializedValue) {
      serializedValue = JSON.stringify(value);
      listener(value);
    }
  }

  listeners.add(checkValue);
  return () => listeners.delete(checkValue);
}
