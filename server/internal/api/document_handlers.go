package api

import (
	"bytes"
	"cmp"
	"context"

	"aplomb/server/internal/document"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/record"
)

// typeInBody stands for the type of a summons, which its body gives.
const typeInBody openapi.DocumentType = ""

var documentTypesByRoute = map[string]openapi.DocumentType{
	"POST /summonses":  typeInBody,
	"POST /reports":    openapi.DocumentTypeReport,
	"POST /compliance": openapi.DocumentTypeCompliance,
	"POST /liftings":   openapi.DocumentTypeLifting,
}

// recordInvalidRequest is the invalidRequestHook: a document that fails its schema is a refusal too.
func (h *RecordsHandler) recordInvalidRequest(ctx context.Context, route string, body []byte, cause *problem.Error) error {
	documentType, isIssueRoute := documentTypesByRoute[route]
	if !isIssueRoute {
		return nil
	}
	return h.Documents.RecordRefusal(ctx, getActor(ctx), documentType, body, cause)
}

func (h *RecordsHandler) issueDocument(ctx context.Context, documentType openapi.DocumentType, body any, reclaimNumber *string) (openapi.Document, error) {
	submission, err := record.Convert[document.Submission](body)
	if err != nil {
		return openapi.Document{}, err
	}
	submission.Type = cmp.Or(documentType, submission.Type)
	return h.Documents.Issue(ctx, getActor(ctx), submission, record.GetValue(reclaimNumber))
}

func (h *RecordsHandler) IssueSummons(ctx context.Context, request openapi.IssueSummonsRequestObject) (openapi.IssueSummonsResponseObject, error) {
	issued, err := h.issueDocument(ctx, typeInBody, request.Body, request.Params.ReclaimNumber)
	return openapi.IssueSummons201JSONResponse(issued), err
}

func (h *RecordsHandler) IssueReport(ctx context.Context, request openapi.IssueReportRequestObject) (openapi.IssueReportResponseObject, error) {
	issued, err := h.issueDocument(ctx, openapi.DocumentTypeReport, request.Body, request.Params.ReclaimNumber)
	return openapi.IssueReport201JSONResponse(issued), err
}

func (h *RecordsHandler) SubmitCompliance(ctx context.Context, request openapi.SubmitComplianceRequestObject) (openapi.SubmitComplianceResponseObject, error) {
	issued, err := h.issueDocument(ctx, openapi.DocumentTypeCompliance, request.Body, request.Params.ReclaimNumber)
	return openapi.SubmitCompliance201JSONResponse(issued), err
}

func (h *RecordsHandler) IssueLifting(ctx context.Context, request openapi.IssueLiftingRequestObject) (openapi.IssueLiftingResponseObject, error) {
	issued, err := h.issueDocument(ctx, openapi.DocumentTypeLifting, request.Body, request.Params.ReclaimNumber)
	return openapi.IssueLifting201JSONResponse(issued), err
}

func (h *RecordsHandler) ReviewCompliance(ctx context.Context, request openapi.ReviewComplianceRequestObject) (openapi.ReviewComplianceResponseObject, error) {
	reviewed, err := h.Documents.Review(ctx, getActor(ctx), request.ID, *request.Body)
	return openapi.ReviewCompliance200JSONResponse(reviewed), err
}

func (h *RecordsHandler) GetDocument(ctx context.Context, request openapi.GetDocumentRequestObject) (openapi.GetDocumentResponseObject, error) {
	found, err := h.Documents.Find(ctx, request.ID)
	return openapi.GetDocument200JSONResponse(found), err
}

func (h *RecordsHandler) ListDocuments(ctx context.Context, request openapi.ListDocumentsRequestObject) (openapi.ListDocumentsResponseObject, error) {
	page, err := h.Documents.List(ctx, request.Params)
	return openapi.ListDocuments200JSONResponse(page), err
}

func (h *RecordsHandler) ListRefusals(ctx context.Context, request openapi.ListRefusalsRequestObject) (openapi.ListRefusalsResponseObject, error) {
	page, err := h.Documents.ListRefusals(ctx, getActor(ctx), request.Params)
	return openapi.ListRefusals200JSONResponse(page), err
}

func (h *RecordsHandler) CreateSignatureRequest(ctx context.Context, request openapi.CreateSignatureRequestRequestObject) (openapi.CreateSignatureRequestResponseObject, error) {
	created, err := h.Documents.CreateSignatureRequest(ctx, getActor(ctx), *request.Body)
	return openapi.CreateSignatureRequest201JSONResponse(created), err
}

func (h *RecordsHandler) GetDocumentPdf(ctx context.Context, request openapi.GetDocumentPdfRequestObject) (openapi.GetDocumentPdfResponseObject, error) {
	data, err := h.PDFs.Read(ctx, request.ID)
	return openapi.GetDocumentPdf200ApplicationPdfResponse{PdfApplicationPdfResponse: newDocumentResponse(data)}, err
}

func (h *RecordsHandler) PreviewDocument(ctx context.Context, request openapi.PreviewDocumentRequestObject) (openapi.PreviewDocumentResponseObject, error) {
	data, err := h.PDFs.Preview(ctx, getActor(ctx), *request.Body)
	return openapi.PreviewDocument200ApplicationPdfResponse{PdfApplicationPdfResponse: newDocumentResponse(data)}, err
}

func newDocumentResponse(data []byte) openapi.PdfApplicationPdfResponse {
	return openapi.PdfApplicationPdfResponse{Body: bytes.NewReader(data), ContentLength: int64(len(data))}
}
