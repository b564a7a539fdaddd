package main

import (
	"net"
	"net/http"
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"aplomb/server/internal/auth"
)

// isRedirectURIAllowed admits the browser preview on any loopback port, besides the phone app.
func isRedirectURIAllowed(redirectURI string) bool {
	return auth.IsAppRedirectURI(redirectURI) || isLoopbackURL(redirectURI)
}

// allowLoopbackOrigins adds the CORS headers that the browser preview needs. A phone needs none.
func allowLoopbackOrigins(next http.Handler) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowOriginFunc: isLoopbackURL,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowHeaders:    []string{"Accept-Language", "Authorization", "Content-Type", "X-Sent-At"},
		ExposeHeaders:   []string{"Content-Disposition", "Date", "Retry-After"},
		MaxAge:          time.Hour,
	}))
	router.Any("/*path", gin.WrapH(next))
	return router
}

func isLoopbackURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Scheme == "http" && (parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback())
}
