package api

import (
	"bytes"
	"context"

	"aplomb/server/internal/openapi"
)

func (h *CoreHandler) GetSettings(ctx context.Context, _ openapi.GetSettingsRequestObject) (openapi.GetSettingsResponseObject, error) {
	settings, err := h.Settings.GetSettings(ctx)
	return openapi.GetSettings200JSONResponse(settings), err
}

func (h *CoreHandler) UpdateSettings(ctx context.Context, request openapi.UpdateSettingsRequestObject) (openapi.UpdateSettingsResponseObject, error) {
	settings, err := h.Settings.UpdateSettings(ctx, getActor(ctx), *request.Body)
	return openapi.UpdateSettings200JSONResponse(settings), err
}

func (h *CoreHandler) RenderSettingsSample(ctx context.Context, request openapi.RenderSettingsSampleRequestObject) (openapi.RenderSettingsSampleResponseObject, error) {
	documentType := openapi.DocumentTypeNotice
	if request.Params.Type != nil {
		documentType = *request.Params.Type
	}
	content, err := h.Settings.RenderSample(getActor(ctx), *request.Body, documentType)
	body := openapi.PdfApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}
	return openapi.RenderSettingsSample200ApplicationPdfResponse{PdfApplicationPdfResponse: body}, err
}
