import { postPhoto, postRecord } from '../../../src/api/records';
import { createFakePhone } from '../../fakes/phone';
import { loadFormat1 } from '../../support/loadFormat1';

export function describeFormat1Outbox(context) {
  test('the requests in an outbox of the first release are accepted', async () => {
    const requests = await loadFormat1(createFakePhone(context.backend));
    const acceptedIds = [];

    for (const { id, path, body, photoBytes } of requests) {
      const client =
        path === '/compliance' ? context.compliance : context.sworn;
      const record = await (photoBytes
        ? postPhoto(client, JSON.parse(body), new File([photoBytes], id))
        : postRecord(client, { id, path, body }));
      acceptedIds.push(record.id);
    }

    expect(acceptedIds).toHaveLength(12);
  });
}
