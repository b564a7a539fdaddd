import { BACKENDS } from '../support/backends';
import { setUpContext } from './setUpContext';
import { describeChangeFeed } from './suites/changeFeed';
import { describeDocuments } from './suites/documents';
import { describeEvents } from './suites/events';
import { describeFormat1Outbox } from './suites/format1Outbox';
import { describeHub } from './suites/hub';
import { describePhotos } from './suites/photos';
import { describeRegister } from './suites/register';
import { describeSessions } from './suites/sessions';

// What the app relies on, asserted of both implementations so that they cannot drift apart.
// The suites run from one file so that they share one Go server.

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const context = setUpContext(startBackend);

  describeSessions(context);
  describeRegister(context);
  describeDocuments(context);
  describeEvents(context);
  describePhotos(context);
  describeChangeFeed(context);
  describeHub(context);
  describeFormat1Outbox(context);
});
