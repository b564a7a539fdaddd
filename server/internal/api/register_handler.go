package api

import (
	"context"
	"mime"
	"net/http"

	"aplomb/server/internal/auditlog"
	"aplomb/server/internal/export"
	"aplomb/server/internal/importer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/overview"
)

// RegisterHandler serves the import, the exports, the overview and the audit log.
type RegisterHandler struct {
	Imports  *importer.Service
	Exports  export.Service
	Overview overview.Service
	AuditLog auditlog.Service
}

func (h *RegisterHandler) GetOverview(ctx context.Context, request openapi.GetOverviewRequestObject) (openapi.GetOverviewResponseObject, error) {
	figures, err := h.Overview.Get(ctx, getActor(ctx), overview.Filter(request.Params))
	return openapi.GetOverview200JSONResponse(figures), err
}

func (h *RegisterHandler) ListAuditEntries(ctx context.Context, request openapi.ListAuditEntriesRequestObject) (openapi.ListAuditEntriesResponseObject, error) {
	page, err := h.AuditLog.List(ctx, getActor(ctx), request.Params)
	return openapi.ListAuditEntries200JSONResponse(page), err
}

func (h *RegisterHandler) ExportRegister(ctx context.Context, request openapi.ExportRegisterRequestObject) (openapi.ExportRegisterResponseObject, error) {
	file, err := h.Exports.ExportRegister(ctx, getActor(ctx), request.Params.Format)
	return exportResponse(file), err
}

func (h *RegisterHandler) ExportDocuments(ctx context.Context, request openapi.ExportDocumentsRequestObject) (openapi.ExportDocumentsResponseObject, error) {
	params := request.Params
	filter := overview.Filter{MonthCount: params.MonthCount, Zone: params.Zone, OfficerID: params.OfficerID}
	file, err := h.Exports.ExportDocuments(ctx, getActor(ctx), params.Format, filter)
	return exportResponse(file), err
}

// exportResponse writes straight to the connection, where the generated responses need a reader.
type exportResponse export.File

func (response exportResponse) writeAttachment(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", response.ContentType)
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": response.Name}))
	return response.Write(w)
}

func (response exportResponse) VisitExportRegisterResponse(w http.ResponseWriter) error {
	return response.writeAttachment(w)
}

func (response exportResponse) VisitExportDocumentsResponse(w http.ResponseWriter) error {
	return response.writeAttachment(w)
}

func (response exportResponse) VisitExportRejectedRowsResponse(w http.ResponseWriter) error {
	return response.writeAttachment(w)
}
