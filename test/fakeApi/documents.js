import { addDays, getLocalDate } from '../../src/domain/deadline';
import { getIssuePermission, isSummons } from '../../src/domain/documentTypes';
import { createReceipt, getCaseHistory, refreshCase } from './cases';
import { Problem, requirePermission, validateBody } from './problem';

export const NUMBER_PREFIXES = {
  warning: 'WRN',
  notice: 'NTC',
  stoppage: 'WSO',
  report: 'RPT',
  compliance: 'CMP',
  lifting: 'LFT',
};

const MAX_CLOCK_SKEW_SECONDS = 300;
const SHARE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export function createDocumentRoutes(store, { serverUrl, notify }) {
  function checkReferences(body) {
    store.get('property', body.propertyId, 'propertyId');
    for (const field of [
      'correctedDocumentId',
      'escalatedSummonsId',
      'liftedSummonsId',
      'summonsIds',
    ]) {
      [body[field] ?? []]
        .flat()
        .forEach(id => store.get('document', id, field));
    }
    if (body.signatureRequestId) {
      const request = store.get(
        'signatureRequest',
        body.signatureRequestId,
        'signatureRequestId',
      );
      if (request.status === 'signed') {
        throw new Problem(409, 'signature_request_signed');
      }
    }
  }

  function getDueOn({ dueOn, issuedAt, deadlineDays }) {
    return (
      dueOn ??
      addDays(
        getLocalDate(issuedAt, store.getSettings().timeZone),
        deadlineDays,
      )
    );
  }

  function insertDocument(type, { officer, body, query, headers }) {
    requirePermission(officer, getIssuePermission(type));
    checkReferences(body);
    const clockSkewSeconds = Math.round(
      (Date.parse(headers.get('X-Sent-At')) - store.clock.now()) / 1000,
    );
    const document = {
      ...body,
      ...createReceipt(store, officer),
      type,
      number: store.takeNumber(NUMBER_PREFIXES[type], query.reclaimNumber),
      state: type === 'compliance' ? 'submitted' : 'issued',
      dueOn: isSummons(type) ? getDueOn(body) : undefined,
      officerId: officer.id,
      pdfUrl: `/documents/${body.id}/pdf`,
      clockSkewSeconds,
      flags:
        Math.abs(clockSkewSeconds) > MAX_CLOCK_SKEW_SECONDS
          ? ['clockSkew']
          : [],
      revision: 0,
    };
    store.put('document', document, { ownerId: officer.id });
    refreshCase(store, body.propertyId);
    notify(document);
  }

  function createIssueRoute(path, schemaName, type) {
    function handle(request) {
      const { officer, body } = request;
      validateBody(schemaName, body);
      return store.createOnce('document', officer, body, () =>
        insertDocument(type ?? body.type, request),
      );
    }
    return { route: `POST ${path}`, status: 201, handle };
  }

  function reviewCompliance({ officer, id, body }) {
    validateBody('ReviewInput', body);
    requirePermission(officer, 'supervise');
    const submitted = store.get('document', id);
    const review = {
      ...body,
      officer: createReceipt(store, officer).officer,
      reviewedAt: store.getTime(),
    };
    const document = store.put('document', {
      ...submitted,
      state: 'reviewed',
      review,
      revision: submitted.revision + 1,
    });
    refreshCase(store, document.propertyId);
    notify(document);
    return document;
  }

  function createSignatureRequest({ officer, body }) {
    validateBody('SignatureRequestInput', body);
    return store.createOnce('signatureRequest', officer, body, () => {
      requirePermission(officer, 'writeReport');
      checkReferences(body);
      store.put('signatureRequest', {
        ...body,
        ...createReceipt(store, officer),
        status: 'pending',
      });
    });
  }

  function shareDocument({ officer, id: documentId, body }) {
    validateBody('ShareInput', body);
    return store.createOnce('share', officer, { ...body, documentId }, () => {
      store.get('document', documentId);
      const share = {
        id: body.id,
        documentId,
        url: `${serverUrl}/s/${body.id}`,
        createdAt: store.getTime(),
        expiresAt: new Date(
          store.clock.now() + SHARE_LIFETIME_MS,
        ).toISOString(),
        officer: createReceipt(store, officer).officer,
      };
      store.put('share', share, { ownerId: 'nobody' });
    });
  }

  return [
    createIssueRoute('/summonses', 'SummonsInput'),
    createIssueRoute('/reports', 'ReportInput', 'report'),
    createIssueRoute('/compliance', 'ComplianceInput', 'compliance'),
    createIssueRoute('/liftings', 'LiftingInput', 'lifting'),
    { route: 'POST /compliance/{id}/review', handle: reviewCompliance },
    {
      route: 'POST /signature-requests',
      status: 201,
      handle: createSignatureRequest,
    },
    {
      route: 'GET /documents',
      handle: () => ({ items: store.list('document').reverse() }),
    },
    {
      route: 'GET /documents/{id}',
      handle: ({ id }) => store.get('document', id),
    },
    { route: 'POST /documents/{id}/share', status: 201, handle: shareDocument },
    {
      route: 'GET /documents/{id}/share',
      handle: ({ id }) => ({
        items: store.list('share').filter(share => share.documentId === id),
      }),
    },
    {
      route: 'GET /properties/{id}/history',
      handle: ({ id }) => getCaseHistory(store, id),
    },
  ];
}
