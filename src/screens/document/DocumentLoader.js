import { useDocumentQuery } from '../../store/localQueries';
import { UnavailableRecordScreen } from './UnavailableRecordScreen';

/** Renders the screen that `children(document)` returns, once the document is read. */
export function DocumentLoader({ documentId, title, children }) {
  const query = useDocumentQuery(documentId);
  return query.currentData ? (
    children(query.currentData)
  ) : (
    <UnavailableRecordScreen title={title} query={query} />
  );
}
