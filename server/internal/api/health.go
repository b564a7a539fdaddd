package api

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"aplomb/server/internal/database"
	"aplomb/server/internal/problem"
)

const (
	livenessPath     = "/livez"
	readinessPath    = "/readyz"
	readinessTimeout = 3 * time.Second
)

// serveLiveness checks no other service, because restarting the server repairs none of them.
func serveLiveness(c *gin.Context) {
	c.String(http.StatusOK, "alive\n")
}

// serveReadiness checks PostgreSQL only, because issuing works without Redis, S3 and SMTP.
func (h *CoreHandler) serveReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := database.GetPool(h.DB).PingContext(ctx); err != nil {
		writeError(c, problem.New(http.StatusServiceUnavailable, "not_ready", "PostgreSQL is unreachable"))
		return
	}
	c.String(http.StatusOK, "ready\n")
}
