import { useTranslation } from 'react-i18next';

/** Returns the name of a draft's `type`: a document type, or a case record that is kept as a draft. */
export function useDraftTypeName(type) {
  const { t } = useTranslation();
  return t([`documentTypes.${type}`, `case:draftTypes.${type}`]);
}
