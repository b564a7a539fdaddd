import { createReader, errors } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { exif, gps } from 'exifreader/groups';
import moment from 'moment-timezone';

const EXIF_TIME_FORMAT = 'YYYY:MM:DD HH:mm:ss';

const reader = createReader({
  formats: [jpeg, png, heic, webp],
  groups: [exif, gps],
});

async function readTags(bytes) {
  try {
    return await reader.load(bytes, { expanded: true });
  } catch (error) {
    if (error instanceof errors.UnsupportedFormatError) {
      return {};
    }
    throw error;
  }
}

function parseTime(exifTags, timeZone) {
  const localTime = exifTags?.DateTimeOriginal?.description ?? '';
  const offset = exifTags?.OffsetTimeOriginal?.description ?? '';
  const time = /^[+-]\d\d:\d\d$/.test(offset)
    ? moment(localTime + offset, `${EXIF_TIME_FORMAT}Z`, true)
    : moment.tz(localTime, EXIF_TIME_FORMAT, true, timeZone);
  return time.isValid() ? { takenAt: time.toISOString() } : {};
}

function parsePosition(gpsTags) {
  const lat = gpsTags?.Latitude;
  const lon = gpsTags?.Longitude;
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  // Android zeroes the coordinates of a photo whose location it withholds.
  const isRedacted = lat === 0 && lon === 0;
  return isInRange && !isRedacted ? { lat, lon } : {};
}

/**
 * Reads when and where an image was taken. An absent or invalid value is omitted.
 *
 * @param {Uint8Array} bytes
 * @param {string} timeZone The IANA zone assumed for a time that has no UTC offset.
 * @returns {Promise<{takenAt?: string, lat?: number, lon?: number}>}
 */
export async function readExif(bytes, timeZone) {
  const tags = await readTags(bytes);
  return { ...parseTime(tags.exif, timeZone), ...parsePosition(tags.gps) };
}
