import { createFakePhone } from '../../test/fakes/phone';
import { readVersionedFiles, writeVersionedFile } from './versionedFiles';

const LINUX_WRITEBACK_DELAY_MS = 35000;

let phone;
let services;

beforeEach(() => {
  phone = createFakePhone({ network: {} });
  services = phone.startProcess();
});

/** Saves the values 1 to `saveCount`, a second apart. */
async function saveEverySecond(saveCount) {
  for (let value = 1; value <= saveCount; value++) {
    phone.clockOffsetMs += 1000;
    await writeVersionedFile(services.files, 'drafts', 'a', value);
  }
}

/** Empties the files that the system has not flushed yet. */
function losePower() {
  for (const file of phone.files.values()) {
    if (services.clock.now() - file.modifiedAt < LINUX_WRITEBACK_DELAY_MS) {
      file.bytes = new Uint8Array();
    }
  }
}

async function readValue() {
  return (await readVersionedFiles(services.files, 'drafts')).get('a');
}

test('the latest save is read', async () => {
  await saveEverySecond(12);

  expect(await readValue()).toBe(12);
});

test('a loss of power during an edit leaves the value from before it', async () => {
  await saveEverySecond(20);
  phone.clockOffsetMs += 3600000;
  await saveEverySecond(5);

  losePower();

  expect(await readValue()).toBe(20);
});

test('a loss of power during a long edit loses at most two minutes of it', async () => {
  await saveEverySecond(300);

  losePower();

  expect(await readValue()).toBeGreaterThanOrEqual(180);
});

test('a value takes at most three files', async () => {
  await saveEverySecond(300);

  expect(phone.files.size).toBe(3);
});
