import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function from a permit to its dates, such as "1 Mar 2024 – 1 Mar 2027". */
export function useValidityFormatter() {
  const { formatDate } = useFormatters();
  const formatUnbrokenDate = date => formatDate(date).replaceAll(' ', '\u00A0');
  return ({ issuedOn, expiresOn }) =>
    [issuedOn, expiresOn].filter(Boolean).map(formatUnbrokenDate).join(' – ');
}
