package api

import (
	"context"

	"aplomb/server/internal/openapi"
)

func (h *CoreHandler) ListPermits(ctx context.Context, request openapi.ListPermitsRequestObject) (openapi.ListPermitsResponseObject, error) {
	property, err := h.Properties.GetProperty(ctx, request.Params.PropertyID)
	return openapi.ListPermits200JSONResponse{Items: property.Permits}, err
}

func (h *CoreHandler) CreatePermit(ctx context.Context, request openapi.CreatePermitRequestObject) (openapi.CreatePermitResponseObject, error) {
	permit, err := h.Properties.CreatePermit(ctx, getActor(ctx), *request.Body)
	return openapi.CreatePermit201JSONResponse(permit), err
}

func (h *CoreHandler) UpdatePermit(ctx context.Context, request openapi.UpdatePermitRequestObject) (openapi.UpdatePermitResponseObject, error) {
	permit, err := h.Properties.UpdatePermit(ctx, getActor(ctx), request.ID, *request.Body)
	return openapi.UpdatePermit200JSONResponse(permit), err
}
