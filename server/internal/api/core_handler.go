package api

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"aplomb/server/internal/account"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
	"aplomb/server/internal/settings"
	"aplomb/server/internal/signalr"
)

const hubPath = "/hub"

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
func (h *CoreHandler) registerCoreRoutes(router gin.IRouter, limitSignInRate gin.HandlerFunc) {
	router.GET("/openapi.json", serveSpec)
	router.GET(livenessPath, serveLiveness)
	router.GET(readinessPath, h.serveReadiness)
	router.GET("/auth/authorize", limitSignInRate, h.serveAuthorization)
	router.GET(auth.CallbackPath, limitSignInRate, h.serveAuthorizationCallback)
	router.GET(hubPath, h.serveHub)
}

func serveSpec(c *gin.Context) {
	spec, err := openapi.GetSpecJSON()
	if err != nil {
		writeError(c, err)
		return
	}
	c.Data(http.StatusOK, gin.MIMEJSON, spec)
}
