package api

import (
	"context"

	"aplomb/server/internal/openapi"
)

func (h *CoreHandler) ListProperties(ctx context.Context, request openapi.ListPropertiesRequestObject) (openapi.ListPropertiesResponseObject, error) {
	page, err := h.Properties.ListProperties(ctx, getActor(ctx), request.Params)
	return openapi.ListProperties200JSONResponse(page), err
}

func (h *CoreHandler) CreateProperty(ctx context.Context, request openapi.CreatePropertyRequestObject) (openapi.CreatePropertyResponseObject, error) {
	property, err := h.Properties.CreateProperty(ctx, getActor(ctx), *request.Body)
	return openapi.CreateProperty201JSONResponse(property), err
}

func (h *CoreHandler) GetProperty(ctx context.Context, request openapi.GetPropertyRequestObject) (openapi.GetPropertyResponseObject, error) {
	property, err := h.Properties.GetProperty(ctx, request.ID)
	return openapi.GetProperty200JSONResponse(property), err
}

func (h *CoreHandler) UpdateProperty(ctx context.Context, request openapi.UpdatePropertyRequestObject) (openapi.UpdatePropertyResponseObject, error) {
	property, err := h.Properties.UpdateProperty(ctx, getActor(ctx), request.ID, *request.Body)
	return openapi.UpdateProperty200JSONResponse(property), err
}

func (h *CoreHandler) ReportSite(ctx context.Context, request openapi.ReportSiteRequestObject) (openapi.ReportSiteResponseObject, error) {
	site, err := h.Properties.ReportSite(ctx, getActor(ctx), *request.Body)
	return openapi.ReportSite201JSONResponse(site), err
}

func (h *CoreHandler) MergeProperty(ctx context.Context, request openapi.MergePropertyRequestObject) (openapi.MergePropertyResponseObject, error) {
	site, err := h.Properties.MergeSite(ctx, getActor(ctx), request.ID, request.Body.MergedIntoID)
	return openapi.MergeProperty200JSONResponse(site), err
}
