package api

import (
	"context"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"aplomb/server/internal/auth"
	"aplomb/server/internal/officer"
)

type actorKey struct{}

// getActor returns the caller. It panics in an operation that is public.
func getActor(ctx context.Context) officer.Actor {
	return ctx.Value(actorKey{}).(officer.Actor)
}

func authenticateRequest(operations operationIndex, sessions *auth.Sessions, now func() time.Time) gin.HandlerFunc {
	return func(c *gin.Context) {
		if operations.getOperation(c).isPublic {
			return
		}
		receivedAt := now()
		actor, err := sessions.Authenticate(c.Request.Context(), getBearerToken(c))
		if err != nil {
			writeError(c, err)
			return
		}
		// An unreadable X-Sent-At loses only the skew measurement, so it does not fail the request.
		if sentAt, err := time.Parse(time.RFC3339, c.GetHeader("X-Sent-At")); err == nil {
			actor.ClockSkew = new(sentAt.Sub(receivedAt))
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), actorKey{}, actor))
	}
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
