import {
  HttpTransportType,
  HubConnectionBuilder,
  HubConnectionState,
  LogLevel,
} from '@microsoft/signalr';
import { getRetryDelay } from '../domain/backoff';

const MAX_RECONNECT_DELAY_MS = 30000;

/**
 * Creates the SignalR connection of one session. It reconnects without limit once it has connected.
 * `onReconnected` is the moment to download what was missed. `onClosed` follows `disconnect` or
 * the end of the session.
 */
export function createHub({
  services,
  token,
  onDocumentChanged,
  onReconnected,
  onClosed,
}) {
  const connection = new HubConnectionBuilder()
    .withUrl(`${services.serverUrl}/hub`, {
      accessTokenFactory: () => token,
      skipNegotiation: true,
      transport: HttpTransportType.WebSockets,
      WebSocket: services.network.WebSocket,
    })
    .withAutomaticReconnect({
      nextRetryDelayInMilliseconds: ({ previousRetryCount }) =>
        getRetryDelay(previousRetryCount + 1, MAX_RECONNECT_DELAY_MS),
    })
    .configureLogging(LogLevel.None)
    .build();
  connection.on('documentChanged', notification => {
    // A returned value would be taken for a result that the server asked for.
    onDocumentChanged(notification);
  });
  connection.onreconnected(onReconnected);
  connection.onclose(onClosed);

  return {
    /** Never rejects: polling covers a failure, and the next download calls this again. */
    async connect() {
      if (connection.state === HubConnectionState.Disconnected) {
        await connection.start().catch(() => {});
      }
    },
    disconnect: () => connection.stop(),
  };
}
