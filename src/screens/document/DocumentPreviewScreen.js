import { useTranslation } from 'react-i18next';
import { DocumentLoader } from './DocumentLoader';
import { DraftPreview } from './DraftPreview';
import { IssuedDocument } from './IssuedDocument';

/** Route params: `documentId` and an optional `initialTab`, or a form's `draft` and its `content`. */
export function DocumentPreviewScreen({ route }) {
  const { t } = useTranslation('document');
  const { documentId, initialTab, draft, content } = route.params;

  if (!documentId) {
    return <DraftPreview draft={draft} content={content} />;
  }
  return (
    <DocumentLoader documentId={documentId} title={t('title')}>
      {document => (
        <IssuedDocument document={document} initialTab={initialTab} />
      )}
    </DocumentLoader>
  );
}
