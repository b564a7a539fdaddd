package api

import (
	"cmp"
	"context"
	"errors"

	"github.com/gin-gonic/gin"

	"aplomb/server/internal/auth"
)

func (h *CoreHandler) serveHub(c *gin.Context) {
	// A browser cannot set a header on a WebSocket, so its SignalR client sends the token in the query.
	token := cmp.Or(getBearerToken(c), c.Query("access_token"))
	actor, err := h.Sessions.Authenticate(c.Request.Context(), token)
	if err != nil {
		writeError(c, err)
		return
	}
	isSessionValid := func(ctx context.Context) (bool, error) {
		_, err := h.Sessions.Authenticate(ctx, token)
		if errors.Is(err, auth.ErrUnauthenticated) {
			return false, nil
		}
		return err == nil, err
	}
	if err := h.Hub.ServeConnection(c.Writer, c.Request, actor.ID, isSessionValid); err != nil {
		writeError(c, err)
	}
}
