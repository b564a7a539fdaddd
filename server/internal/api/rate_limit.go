package api

import (
	"fmt"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"aplomb/server/internal/officer"
	"aplomb/server/internal/problem"
)

// NewRateLimit returns a counter that allows requestsPerMinute for each key, on this replica.
func NewRateLimit(requestsPerMinute uint64) (limiter.Store, error) {
	return memorystore.New(&memorystore.Config{
		Tokens: requestsPerMinute, Interval: time.Minute, SweepInterval: time.Minute, SweepMinTTL: 2 * time.Minute,
	})
}

// limitAddressRate counts requests by client address.
func limitAddressRate(rateLimit limiter.Store) gin.HandlerFunc {
	return func(c *gin.Context) { enforceRateLimit(c, rateLimit, c.ClientIP()) }
}

// limitCallerRate follows authentication. It counts by officer, so that officers behind one address do not share
// a limit, and counts a public operation by address.
func limitCallerRate(officerRateLimit, addressRateLimit limiter.Store) gin.HandlerFunc {
	return func(c *gin.Context) {
		if actor, ok := c.Request.Context().Value(actorKey{}).(officer.Actor); ok {
			enforceRateLimit(c, officerRateLimit, actor.ID.String())
		} else {
			enforceRateLimit(c, addressRateLimit, c.ClientIP())
		}
	}
}

func enforceRateLimit(c *gin.Context, rateLimit limiter.Store, key string) {
	requestsPerMinute, _, resetUnixNanoseconds, isAllowed, err := rateLimit.Take(c.Request.Context(), key)
	if err != nil {
		writeError(c, err)
	} else if !isAllowed {
		delay := time.Until(time.Unix(0, int64(resetUnixNanoseconds)))
		c.Header("Retry-After", strconv.Itoa(max(1, int(math.Ceil(delay.Seconds())))))
		writeError(c, problem.New(http.StatusTooManyRequests, "rate_limited", fmt.Sprintf("the limit is %d requests per minute", requestsPerMinute)))
	}
}
