// Package pngimage validates the PNG data URLs of signatures and logos.
package pngimage

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"image/png"
	"strings"

	"aplomb/server/internal/problem"
)

const (
	dataURLPrefix = "data:image/png;base64,"
	maxEdgePixels = 2000
)

// ValidateDataURL returns a 422 problem for field unless dataURL holds a complete PNG within the size limit.
func ValidateDataURL(field, dataURL string) error {
	errNotPNG := problem.InvalidField(field, "invalid", "value must be a complete PNG as a base64 data URL")
	data, err := base64.StdEncoding.DecodeString(strings.TrimPrefix(dataURL, dataURLPrefix))
	if err != nil {
		return errNotPNG
	}
	header, err := png.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return errNotPNG
	}
	if header.Width > maxEdgePixels || header.Height > maxEdgePixels {
		return problem.InvalidField(field, "out_of_range", fmt.Sprintf("image must be at most %[1]d by %[1]d pixels", maxEdgePixels))
	}
	if _, err := png.Decode(bytes.NewReader(data)); err != nil {
		return errNotPNG
	}
	return nil
}
