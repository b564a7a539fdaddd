import { useTranslation } from 'react-i18next';
import { getDisplayNumber } from '../../domain/documentTypes';
import { useDocumentQuery } from '../../store/localQueries';

const APPEARANCES = {
  correctedDocumentId: { icon: 'create' },
  correctedById: { icon: 'create', tone: 'warning' },
  escalatedSummonsId: { icon: 'trending-up' },
  liftedSummonsId: { icon: 'lock-open' },
};

/** Returns the document that another names in `member`, once read, and the Banner props that describe the link. */
export function useDocumentLink({ member, documentId }) {
  const { t } = useTranslation('document');
  const { currentData: document } = useDocumentQuery(documentId);
  const number = document
    ? getDisplayNumber(document)
    : t('relations.anotherDocument');

  return {
    document,
    bannerProps: {
      title: t(`relations.${member}`, { number }),
      ...APPEARANCES[member],
    },
  };
}
