package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"aplomb/server/internal/auth"
	"aplomb/server/internal/openapi"
)

func (h *CoreHandler) CreateSession(ctx context.Context, request openapi.CreateSessionRequestObject) (openapi.CreateSessionResponseObject, error) {
	session, err := h.SignIn.CreateSession(ctx, *request.Body)
	return openapi.CreateSession201JSONResponse(session), err
}

func (h *CoreHandler) DeleteSession(ctx context.Context, _ openapi.DeleteSessionRequestObject) (openapi.DeleteSessionResponseObject, error) {
	err := h.Sessions.End(ctx, getActor(ctx))
	return openapi.DeleteSession204Response{}, err
}

func (h *CoreHandler) serveAuthorization(c *gin.Context) {
	location, err := h.SignIn.StartAuthorization(c.Request.Context(), auth.AuthorizationRequest{
		RedirectURI:   c.Query("redirectUri"),
		CodeChallenge: c.Query("codeChallenge"),
		State:         c.Query("state"),
	})
	if err != nil {
		writeError(c, err)
		return
	}
	c.Redirect(http.StatusFound, location)
}

func (h *CoreHandler) serveAuthorizationCallback(c *gin.Context) {
	location, err := h.SignIn.CompleteAuthorization(c.Request.Context(), c.Request.URL.Query())
	if err != nil {
		writeError(c, err)
		return
	}
	c.Redirect(http.StatusFound, location)
}
