package api

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"aplomb/server/internal/problem"
)

// socketTimeoutMargin is the time left to send errTimeout, after which a stalled connection is closed.
const socketTimeoutMargin = time.Second

var errTimeout = problem.New(http.StatusServiceUnavailable, "request_timeout", "the server did not complete the request within its timeout")

// isBulkPath reports whether the size of a request to the path template grows with the register or the case.
func isBulkPath(path string) bool {
	return strings.HasPrefix(path, "/imports") || strings.HasPrefix(path, "/exports/") || strings.HasSuffix(path, "/case-file")
}

// limitDuration bounds the work of a request, the reading of its body and the writing of its response.
// http.Server's ReadTimeout and WriteTimeout would apply one value to every path.
func limitDuration(defaultTimeout, bulkTimeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		timeout := defaultTimeout
		if isBulkPath(c.FullPath()) {
			timeout = bulkTimeout
		}
		// The hub's upgrade clears both socket deadlines, and it then sets its own for each frame.
		if c.FullPath() != hubPath {
			ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
			defer cancel()
			c.Request = c.Request.WithContext(ctx)
		}
		controller, socketDeadline := http.NewResponseController(c.Writer), time.Now().Add(timeout+socketTimeoutMargin)
		if err := errors.Join(controller.SetReadDeadline(socketDeadline), controller.SetWriteDeadline(socketDeadline)); err != nil {
			writeError(c, err)
			return
		}
		c.Next()
	}
}
