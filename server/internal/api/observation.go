package api

import (
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"aplomb/server/internal/logging"
)

const unmatchedRoute = "unmatched"

var (
	requestCount = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "aplomb_http_requests_total",
		Help: "Completed HTTP requests.",
	}, []string{"route", "status"})
	requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name: "aplomb_http_request_duration_seconds",
		Help: "Time from the request's headers to the end of its response.",
	}, []string{"route"})
	activeRequestCount = promauto.NewGaugeVec(prometheus.GaugeOpts{
		Name: "aplomb_http_active_requests",
		Help: "HTTP requests in progress. Those of GET /hub are the connected phones.",
	}, []string{"route"})
)

// getRoute returns the method and the path's template, such as "GET /shared/:token". Unlike the URL, it holds
// no token and no search text, and a client cannot choose its value.
func getRoute(c *gin.Context) string {
	if c.FullPath() == "" {
		return unmatchedRoute
	}
	return c.Request.Method + " " + c.FullPath()
}

// observeRequest gives the request an ID, and records it in the log and the metrics.
func observeRequest(c *gin.Context) {
	startTime, route, requestID := time.Now(), getRoute(c), uuid.NewString()
	ctx := logging.WithRequestID(c.Request.Context(), requestID)
	c.Request = c.Request.WithContext(ctx)
	c.Header("X-Request-Id", requestID)

	activeRequests := activeRequestCount.WithLabelValues(route)
	activeRequests.Inc()
	// Deferred, because a response that fails halfway ends in a panic with http.ErrAbortHandler.
	defer func() {
		duration, status := time.Since(startTime), c.Writer.Status()
		activeRequests.Dec()
		requestCount.WithLabelValues(route, strconv.Itoa(status)).Inc()
		requestDuration.WithLabelValues(route).Observe(duration.Seconds())

		level := slog.LevelInfo
		if c.FullPath() == livenessPath || c.FullPath() == readinessPath {
			level = slog.LevelDebug
		}
		slog.LogAttrs(ctx, level, "request", slog.String("route", route), slog.Int("status", status), slog.Int64("durationMs", duration.Milliseconds()))
	}()
	c.Next()
}
