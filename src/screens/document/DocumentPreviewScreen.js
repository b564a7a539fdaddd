import { useTranslation } from 'react-i18next';
import { useDocumentQuery } from '../../store/localQueries';
import { DraftPreview } from './DraftPreview';
import { IssuedDocument } from './IssuedDocument';
import { UnavailableRecordScreen } from './UnavailableRecordScreen';

function IssuedDocumentLoader({ documentId }) {
  const { t } = useTranslation('document');
  const query = useDocumentQuery(documentId);

  if (query.data) {
    return <IssuedDocument document={query.data} />;
  }
  return <UnavailableRecordScreen title={t('title')} query={query} />;
}

/** Route params: `documentId` for an issued document, or a form's `draft` and its `content`. */
export function DocumentPreviewScreen({ route }) {
  const { documentId, draft, content } = route.params;

  return documentId ? (
    <IssuedDocumentLoader key={documentId} documentId={documentId} />
  ) : (
    <DraftPreview draft={draft} content={content} />
  );
}
