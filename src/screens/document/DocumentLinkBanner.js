import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { getDisplayNumber } from '../../domain/documentTypes';
import { useDocumentQuery } from '../../store/localQueries';

const APPEARANCES = {
  corrects: { icon: 'create' },
  correctedBy: { icon: 'create', tone: 'warning' },
  escalates: { icon: 'trending-up' },
  lifts: { icon: 'lock-open' },
};

/** Names a related document and opens it. It renders nothing without `documentId`. */
export function DocumentLinkBanner({ relation, documentId }) {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const { currentData: document } = useDocumentQuery(documentId, {
    skip: !documentId,
  });

  if (!documentId) {
    return null;
  }
  return (
    <Banner
      title={t(`relations.${relation}`, {
        number: document
          ? getDisplayNumber(document)
          : t('relations.anotherDocument'),
      })}
      onPress={() => navigation.push('DocumentPreview', { documentId })}
      {...APPEARANCES[relation]}
    />
  );
}

/** The earlier documents that `content` corrects, escalates or lifts. */
export function SourceDocumentBanners({ content }) {
  return (
    <>
      <DocumentLinkBanner
        relation="corrects"
        documentId={content.correctedDocumentId}
      />
      <DocumentLinkBanner
        relation="escalates"
        documentId={content.escalatedSummonsId}
      />
      <DocumentLinkBanner
        relation="lifts"
        documentId={content.liftedSummonsId}
      />
    </>
  );
}
