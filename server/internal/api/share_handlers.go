package api

import (
	"context"

	"aplomb/server/internal/openapi"
)

func (h *RecordsHandler) ShareDocument(ctx context.Context, request openapi.ShareDocumentRequestObject) (openapi.ShareDocumentResponseObject, error) {
	created, err := h.Shares.Create(ctx, getActor(ctx), request.ID, *request.Body)
	return openapi.ShareDocument201JSONResponse(created), err
}

func (h *RecordsHandler) ListShares(ctx context.Context, request openapi.ListSharesRequestObject) (openapi.ListSharesResponseObject, error) {
	list, err := h.Shares.List(ctx, request.ID)
	return openapi.ListShares200JSONResponse(list), err
}

func (h *RecordsHandler) RevokeShare(ctx context.Context, request openapi.RevokeShareRequestObject) (openapi.RevokeShareResponseObject, error) {
	revoked, err := h.Shares.Revoke(ctx, getActor(ctx), request.ID)
	return openapi.RevokeShare200JSONResponse(revoked), err
}
