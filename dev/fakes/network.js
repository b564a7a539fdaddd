import { getState, subscribe } from '../preview/public/deviceState.mjs';

const isOnline = state => !state.isAirplaneMode;

export const connectivity = {
  isOnline: async () => isOnline(getState()),
  subscribe: listener => subscribe(isOnline, listener),
};

function throwIfOffline() {
  if (!isOnline(getState())) {
    throw new TypeError('Network request failed');
  }
}

function waitForLatency(signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, getState().latencyMs);
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}

async function fetchThroughFakeNetwork(input, init) {
  throwIfOffline();
  await waitForLatency(init?.signal ?? input.signal);
  throwIfOffline();
  // A phone's HTTP client does not share the browser's cache.
  const response = await fetch(input, { cache: 'no-store', ...init });
  throwIfOffline();
  return response;
}

class FakeWebSocket extends WebSocket {
  constructor(url, protocols) {
    throwIfOffline();
    super(url, protocols);
    this.addEventListener(
      'close',
      subscribe(isOnline, () => this.close()),
    );
  }
}

export const network = {
  fetch: fetchThroughFakeNetwork,
  WebSocket: FakeWebSocket,
};
