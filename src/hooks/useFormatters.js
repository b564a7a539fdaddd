import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../i18n/formatters';

/** The organisation's time zone. Without one, the phone's zone applies. */
export const TimeZoneContext = createContext(undefined);

/** Returns the formatters of the interface language. */
export function useFormatters() {
  const { language } = useTranslation().i18n;
  const timeZone = useContext(TimeZoneContext);
  return useMemo(
    () => createFormatters(language, timeZone),
    [language, timeZone],
  );
}
