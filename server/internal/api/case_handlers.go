package api

import (
	"context"
	"net/http"

	"aplomb/server/internal/casefile"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/record"
)

func (h *RecordsHandler) recordCaseEvent(ctx context.Context, eventType openapi.CaseEventType, body any) (openapi.CaseEvent, error) {
	event, err := record.Convert[openapi.CaseEvent](body)
	if err != nil {
		return event, err
	}
	event.Type = eventType
	return h.CaseEvents.Record(ctx, getActor(ctx), event)
}

func (h *RecordsHandler) RecordDocumentEvent(ctx context.Context, request openapi.RecordDocumentEventRequestObject) (openapi.RecordDocumentEventResponseObject, error) {
	event, err := h.recordCaseEvent(ctx, openapi.CaseEventType(request.Body.Type), request.Body)
	return openapi.RecordDocumentEvent201JSONResponse(event), err
}

func (h *RecordsHandler) RecordFollowUp(ctx context.Context, request openapi.RecordFollowUpRequestObject) (openapi.RecordFollowUpResponseObject, error) {
	event, err := h.recordCaseEvent(ctx, openapi.CaseEventType(request.Body.Type), request.Body)
	return openapi.RecordFollowUp201JSONResponse(event), err
}

func (h *RecordsHandler) RecordDeliveryAttempt(ctx context.Context, request openapi.RecordDeliveryAttemptRequestObject) (openapi.RecordDeliveryAttemptResponseObject, error) {
	event, err := h.recordCaseEvent(ctx, openapi.CaseEventTypeDeliveryAttempt, request.Body)
	return openapi.RecordDeliveryAttempt201JSONResponse(event), err
}

func (h *RecordsHandler) RecordVisit(ctx context.Context, request openapi.RecordVisitRequestObject) (openapi.RecordVisitResponseObject, error) {
	event, err := h.recordCaseEvent(ctx, openapi.CaseEventTypeVisit, request.Body)
	return openapi.RecordVisit201JSONResponse(event), err
}

func (h *RecordsHandler) RecordPhotoLoss(ctx context.Context, request openapi.RecordPhotoLossRequestObject) (openapi.RecordPhotoLossResponseObject, error) {
	event, err := h.recordCaseEvent(ctx, openapi.CaseEventTypePhotoLost, request.Body)
	return openapi.RecordPhotoLoss201JSONResponse(event), err
}

func (h *RecordsHandler) ReturnSignatureRequest(ctx context.Context, request openapi.ReturnSignatureRequestRequestObject) (openapi.ReturnSignatureRequestResponseObject, error) {
	event, err := h.recordCaseEvent(ctx, openapi.CaseEventTypeSignatureReturned, request.Body)
	return openapi.ReturnSignatureRequest201JSONResponse(event), err
}

func (h *RecordsHandler) GetCaseHistory(ctx context.Context, request openapi.GetCaseHistoryRequestObject) (openapi.GetCaseHistoryResponseObject, error) {
	history, err := h.CaseFiles.FindHistory(ctx, request.ID)
	return openapi.GetCaseHistory200JSONResponse(history), err
}

func (h *RecordsHandler) ExportCaseFile(ctx context.Context, request openapi.ExportCaseFileRequestObject) (openapi.ExportCaseFileResponseObject, error) {
	archive, err := h.CaseFiles.Export(ctx, getActor(ctx), request.ID)
	return caseFileResponse{archive: archive, propertyID: request.ID}, err
}

// caseFileResponse streams the archive; the generated response would need a reader of the finished file.
type caseFileResponse struct {
	archive    *casefile.Archive
	propertyID openapi.ID
}

func (r caseFileResponse) VisitExportCaseFileResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/zip")
	writer.Header().Set("Content-Disposition", `attachment; filename="case-file-`+r.propertyID.String()+`.zip"`)
	return r.archive.Write(writer)
}
