import { skipToken } from '@reduxjs/toolkit/query';
import { createElement, useMemo, useState } from 'react';
import {
  createCorrectionValues,
  getFormValues,
} from '../../domain/documentContent';
import { listSourceLinks } from '../../domain/sourceLinks';
import { useDrafts } from '../../hooks/useDrafts';
import {
  useCaseHistoryQuery,
  useDocumentQuery,
  usePropertyQuery,
} from '../../store/localQueries';
import { UnavailableRecordScreen } from './UnavailableRecordScreen';

/** Renders `Form` with the first values that it is given, so that autosaves do not render it again. */
function InitializedForm({
  Form,
  property,
  draft,
  sourceDocument,
  correctedCaseEvents,
}) {
  const [initialProps] = useState(() => ({
    draft,
    sourceDocument,
    initialValues: draft
      ? getFormValues(draft)
      : correctedCaseEvents &&
        createCorrectionValues(sourceDocument, correctedCaseEvents),
  }));
  return useMemo(
    () => createElement(Form, { property, ...initialProps }),
    [Form, initialProps, property],
  );
}

/**
 * Loads what the route's `params` name, then renders `Form` with these props:
 * - `property`;
 * - `draft`, when `draftId` is given or a draft already follows from the same source document;
 * - `sourceDocument`, when a new document corrects, escalates or lifts one;
 * - `initialValues`, those of the draft or of the corrected document.
 */
export function DocumentFormLoader({ title, params, Form }) {
  const { propertyId, draftId, correctedDocumentId } = params;
  const [sourceLink] = listSourceLinks(params);
  const sourceId = sourceLink?.documentId;
  const draft = useDrafts().find(({ id, values }) =>
    sourceId ? values[sourceLink.member] === sourceId : id === draftId,
  );
  const propertyQuery = usePropertyQuery(propertyId);
  const sourceQuery = useDocumentQuery(sourceId ?? skipToken);
  const historyQuery = useCaseHistoryQuery(
    correctedDocumentId ? propertyId : skipToken,
  );
  const incompleteQuery = [
    propertyQuery,
    sourceId && sourceQuery,
    correctedDocumentId && historyQuery,
  ].find(query => query && !query.data);

  if (incompleteQuery) {
    return <UnavailableRecordScreen title={title} query={incompleteQuery} />;
  }
  return (
    <InitializedForm
      Form={Form}
      property={propertyQuery.data}
      draft={draft}
      sourceDocument={sourceQuery.data}
      correctedCaseEvents={historyQuery.data?.events}
    />
  );
}
