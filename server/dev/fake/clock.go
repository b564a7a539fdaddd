// Package fake holds the in-process services that the dev server and the tests use in place of real ones.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock is a running clock at an adjustable offset from the system's. The zero value has no offset.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock by duration, which may be negative.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to instant, from which it keeps running.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}
