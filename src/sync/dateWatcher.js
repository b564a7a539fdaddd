import { getLocalDate } from '../domain/deadline';

// Polling covers midnight, a corrected offset, a changed time zone and a clock set by hand alike.
const CHECK_INTERVAL_MS = 1000;

/** Reports today's date in the organisation's time zone, now and whenever it changes. */
export function watchDate({ clock, observer }, account) {
  const getToday = () =>
    getLocalDate(clock.now(), account.get().settings.timeZone);
  let reportedDate;

  function reportDate() {
    const today = getToday();
    if (today !== reportedDate) {
      reportedDate = today;
      observer.dateChanged(today);
      // Whether a summons is overdue depends on the date.
      observer.dataChanged(['Record']);
    }
  }

  reportDate();
  const timer = setInterval(reportDate, CHECK_INTERVAL_MS);
  return { getToday, stop: () => clearInterval(timer) };
}
