package api

import (
	"context"

	"aplomb/server/internal/openapi"
)

func (h *CoreHandler) ChangeAssignments(ctx context.Context, request openapi.ChangeAssignmentsRequestObject) (openapi.ChangeAssignmentsResponseObject, error) {
	changedCount, err := h.Properties.ChangeAssignments(ctx, getActor(ctx), *request.Body)
	return openapi.ChangeAssignments200JSONResponse{ChangedCount: changedCount}, err
}

func (h *CoreHandler) TransferAssignments(ctx context.Context, request openapi.TransferAssignmentsRequestObject) (openapi.TransferAssignmentsResponseObject, error) {
	changedCount, err := h.Properties.TransferAssignments(ctx, getActor(ctx), *request.Body)
	return openapi.TransferAssignments200JSONResponse{ChangedCount: changedCount}, err
}

func (h *CoreHandler) ListZones(ctx context.Context, _ openapi.ListZonesRequestObject) (openapi.ListZonesResponseObject, error) {
	zones, err := h.Properties.ListZones(ctx)
	return openapi.ListZones200JSONResponse{Items: zones}, err
}
