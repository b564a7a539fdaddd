package api

import (
	"context"

	"aplomb/server/internal/openapi"
)

func (h *CoreHandler) ListChanges(ctx context.Context, request openapi.ListChangesRequestObject) (openapi.ListChangesResponseObject, error) {
	actor := getActor(ctx)
	page, err := h.Feed.ListChanges(ctx, actor.ID, request.Params.Cursor, *request.Params.Limit)
	if err == nil && !page.HasMore {
		err = h.Accounts.RecordSync(ctx, actor)
	}
	return openapi.ListChanges200JSONResponse(page), err
}
