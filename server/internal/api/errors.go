package api

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"aplomb/server/internal/database"
	"aplomb/server/internal/problem"
)

var (
	errInternal         = problem.New(http.StatusInternalServerError, "internal_error", "the server failed to process the request")
	errMalformedRequest = problem.New(http.StatusUnprocessableEntity, "malformed_request", "the request body or a parameter cannot be decoded")
)

// writeError responds with the problem that err describes. Any other error is logged and becomes a 500.
func writeError(c *gin.Context, err error) {
	response := convertToProblem(err)
	switch ctx := c.Request.Context(); {
	case errors.Is(ctx.Err(), context.DeadlineExceeded):
		// A body cut short by the timeout must not become a 422, which ends a phone's retries.
		response = errTimeout
	case response == errInternal && ctx.Err() == nil:
		slog.ErrorContext(ctx, "request failed", "route", getRoute(c), "error", err)
	}
	if c.Writer.Written() {
		// Closing the connection is the only way to tell the client that the body is incomplete.
		panic(http.ErrAbortHandler)
	}
	if response.Status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.Header("Content-Length", "")
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(response.Status, response.ToAPI())
}

// writeDecodingError omits err from the response and the log, because it can quote the submitted values.
func writeDecodingError(c *gin.Context, err error) {
	// The schema's integer type admits 15.0 and 1e30, which Go's does not.
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		writeError(c, problem.InvalidField(typeError.Field, "invalid", "value must be a 64-bit integer without a fraction or an exponent"))
		return
	}
	writeError(c, errMalformedRequest)
}

func convertToProblem(err error) *problem.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newBodyTooLargeProblem(sizeError.Limit)
	}
	if knownProblem, ok := problem.As(err); ok {
		return knownProblem
	}
	if database.IsInvalidValue(err) {
		return errMalformedRequest
	}
	return errInternal
}

func newBodyTooLargeProblem(maxBodyBytes int64) *problem.Error {
	return problem.New(http.StatusRequestEntityTooLarge, "body_too_large", fmt.Sprintf("the request body exceeds the limit of %d bytes", maxBodyBytes))
}

// recoverFromPanic replaces gin.Recovery, which logs the request's query and headers.
func recoverFromPanic(c *gin.Context) {
	defer func() {
		switch recovered := recover(); recovered {
		case nil:
		case http.ErrAbortHandler:
			panic(recovered)
		default:
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
