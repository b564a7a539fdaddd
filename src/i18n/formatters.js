import moment from 'moment-timezone';
import 'moment/locale/fr';
import { i18n } from './i18n';

// Loading a locale also makes it moment's default.
moment.locale('en');

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const NO_BREAK_SPACE = '\u00A0';

/**
 * Returns formatters for `language`. A date argument is a `YYYY-MM-DD` date,
 * which is shown as it is, or an instant (ISO string, epoch milliseconds or
 * Date), which is shown in `timeZone`.
 */
export function createFormatters(language, timeZone) {
  const t = i18n.getFixedT(language, 'common');
  const numberFormats = new Map();

  function parseMoment(value) {
    const isInstant = !DATE_PATTERN.test(value);
    const parsed =
      isInstant && timeZone ? moment.tz(value, timeZone) : moment(value);
    return parsed.locale(language);
  }

  function formatNumber(value, maximumFractionDigits = 2) {
    if (!numberFormats.has(maximumFractionDigits)) {
      numberFormats.set(
        maximumFractionDigits,
        new Intl.NumberFormat(language, { maximumFractionDigits }),
      );
    }
    return numberFormats.get(maximumFractionDigits).format(value);
  }

  function formatQuantity(value, unit, maximumFractionDigits) {
    return formatNumber(value, maximumFractionDigits) + NO_BREAK_SPACE + unit;
  }

  function formatDistance(meters) {
    const roundedMeters = Math.round(meters / 10) * 10;
    return roundedMeters < 1000
      ? formatQuantity(roundedMeters, 'm')
      : formatQuantity(meters / 1000, 'km', meters < 100000 ? 1 : 0);
  }

  function formatDuration(seconds) {
    const totalMinutes = Math.max(1, Math.round(seconds / 60));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [
      hours > 0 && formatQuantity(hours, 'h'),
      minutes > 0 && formatQuantity(minutes, 'min'),
    ]
      .filter(Boolean)
      .join(' ');
  }

  const formatDate = value => parseMoment(value).format('D MMM YYYY');
  const formatTime = value => parseMoment(value).format('HH:mm');

  /** Returns "today at 09:42", "yesterday at 09:42" or "on 3 Jan 2027 at 09:42". */
  function formatRelativeDateTime(value, now) {
    const dayCount = parseMoment(now)
      .startOf('day')
      .diff(parseMoment(value).startOf('day'), 'days');
    const key = ['today', 'yesterday'][dayCount] ?? 'other';
    return t(`relativeDateTime.${key}`, {
      date: formatDate(value),
      time: formatTime(value),
    });
  }

  return {
    formatDate,
    formatTime,
    formatDateTime: value => `${formatDate(value)}, ${formatTime(value)}`,
    formatDayAndMonth: value => parseMoment(value).format('D MMM'),
    formatMonth: value => parseMoment(value).format('MMM'),
    formatRelativeDateTime,
    formatNumber,
    formatPercent: percent => t('percent', { value: formatNumber(percent, 0) }),
    formatSurface: squareMeters => formatQuantity(squareMeters, 'm²'),
    formatDistance,
    formatDuration,
  };
}
