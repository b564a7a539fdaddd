// Package api is the HTTP layer: the router, its middleware, and handlers that decode, call a service and respond.
package api

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"aplomb/server/internal/config"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

// minCompressedBytes exempts a response of one record: it fits in a packet or two, and a compressor takes 1 MB.
const minCompressedBytes = 2048

// Handler implements the operations of openapi.yaml, one embedded struct per area.
type Handler struct {
	*CoreHandler
	*RecordsHandler
	*GeoHandler
	*RegisterHandler
}

// NewRouter returns the server's HTTP handler.
func NewRouter(handler Handler, httpConfig config.HTTP, now func() time.Time) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	signInRateLimit, err := NewRateLimit(httpConfig.SignInRequestsPerMinute)
	if err != nil {
		return nil, err
	}
	officerRateLimit, err := NewRateLimit(httpConfig.OfficerRequestsPerMinute)
	if err != nil {
		return nil, err
	}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(httpConfig.TrustedProxies); err != nil {
		return nil, err
	}
	router.Use(observeRequest, recoverFromPanic, setResponseHeaders(now), limitDuration(httpConfig.RequestTimeout, httpConfig.BulkRequestTimeout))
	router.NoRoute(func(c *gin.Context) { writeError(c, problem.NotFound("path", c.Request.URL.Path)) })
	router.NoMethod(func(c *gin.Context) {
		writeError(c, problem.New(http.StatusMethodNotAllowed, "method_not_allowed", "the path does not accept method "+c.Request.Method))
	})

	handler.registerCoreRoutes(router, limitAddressRate(signInRateLimit))
	handler.registerPublicPages(router)

	apiRoutes := router.Group("",
		authenticateRequest(operations, handler.Sessions, now),
		limitCallerRate(officerRateLimit, signInRateLimit),
		validateRequest(operations, handler.recordInvalidRequest))
	strictHandler := openapi.NewStrictHandlerWithOptions(handler, []openapi.StrictMiddlewareFunc{copyContext}, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	openapi.RegisterHandlersWithOptions(apiRoutes, strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodingError(c, err) },
	})

	// Photos, PDFs and archives are already compressed.
	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{gin.MIMEJSON}), gzhttp.EnableZstd(false), gzhttp.MinSize(minCompressedBytes))
	if err != nil {
		return nil, err
	}
	return compress(router), nil
}

// copyContext gives handlers a context that is safe to pass to GORM. Gin reuses the original for the next
// request, while database/sql can still be reading it from another goroutine.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func setResponseHeaders(now func() time.Time) gin.HandlerFunc {
	return func(c *gin.Context) {
		// The app derives its clock offset from Date, so it must be the clock that stamps records.
		c.Header("Date", now().UTC().Format(http.TimeFormat))
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
		// Browsers ignore this header over plain HTTP.
		c.Header("Strict-Transport-Security", "max-age=31536000")
	}
}
