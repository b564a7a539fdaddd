package api

import (
	"context"

	"github.com/gin-gonic/gin"

	"aplomb/server/internal/problem"
)

// RecordsHandler serves documents, photos, case events and shares.
type RecordsHandler struct{}

// registerPublicPages adds the pages that need no token.
func (h *RecordsHandler) registerPublicPages(router gin.IRouter) {}

// recordInvalidRequest is the invalidRequestHook.
func (h *RecordsHandler) recordInvalidRequest(ctx context.Context, route string, body []byte, cause *problem.Error) error {
	return nil
}
