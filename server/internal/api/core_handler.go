package api

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"aplomb/server/internal/account"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/property"
	"aplomb/server/internal/settings"
	"aplomb/server/internal/signalr"
)

// CoreHandler serves sessions, officers, settings, the register and the change feed.
type CoreHandler struct {
	DB         *gorm.DB
	Sessions   *auth.Sessions
	SignIn     *auth.SignIn
	Accounts   *account.Service
	Settings   *settings.Service
	Properties *property.Service
	Feed       *changefeed.Feed
	Hub        *signalr.Hub
}

// registerCoreRoutes adds the routes that are not operations of openapi.yaml.
func (h *CoreHandler) registerCoreRoutes(router gin.IRouter) {
	router.GET("/openapi.json", serveSpec)
	router.GET("/readyz", h.serveReadiness)
	router.GET("/auth/authorize", h.serveAuthorization)
	router.GET(auth.CallbackPath, h.serveAuthorizationCallback)
	router.GET("/hub", h.serveHub)
}

func serveSpec(c *gin.Context) {
	spec, err := openapi.GetSpecJSON()
	if err != nil {
		writeError(c, err)
		return
	}
	c.Data(http.StatusOK, gin.MIMEJSON, spec)
}

// serveReadiness checks PostgreSQL only, because issuing works without Redis, S3 and SMTP.
func (h *CoreHandler) serveReadiness(c *gin.Context) {
	if err := database.GetPool(h.DB).PingContext(c.Request.Context()); err != nil {
		writeError(c, problem.New(http.StatusServiceUnavailable, "not_ready", "PostgreSQL is unreachable"))
		return
	}
	c.String(http.StatusOK, "ready\n")
}
