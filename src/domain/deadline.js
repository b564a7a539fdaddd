import moment from 'moment-timezone';

// `toISOString` is used throughout because `format` writes the digits of the current locale.
function toIsoDate(utcMoment) {
  return utcMoment.toISOString().slice(0, 10);
}

/** Returns the `YYYY-MM-DD` date of `time` (epoch milliseconds or RFC 3339) in `timeZone`. */
export function getLocalDate(time, timeZone) {
  return toIsoDate(moment.tz(time, timeZone).utc(true));
}

export function addDays(date, dayCount) {
  return toIsoDate(moment.utc(date).add(dayCount, 'days'));
}

/** Counts calendar days; the result is negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days');
}
