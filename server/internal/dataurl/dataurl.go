// Package dataurl checks the images that requests carry as data URLs.
package dataurl

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"image/png"
	"strings"

	"aplomb/server/internal/problem"
)

const maxEdgePixels = 2000

// ValidatePNG returns a 422 for field unless dataURL is nil or a PngDataUrl that decodes. An image
// that does not decode would fail every PDF that shows it.
func ValidatePNG(field string, dataURL *string) error {
	if dataURL == nil {
		return nil
	}
	errInvalid := problem.InvalidField(field, "invalid", field+" must be a PNG image in base64")
	data, err := base64.StdEncoding.DecodeString(strings.TrimPrefix(*dataURL, "data:image/png;base64,"))
	if err != nil {
		return errInvalid
	}
	config, err := png.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return errInvalid
	}
	if max(config.Width, config.Height) > maxEdgePixels {
		return problem.InvalidField(field, "out_of_range",
			fmt.Sprintf("%s is %d x %d pixels; the limit is %d on each edge", field, config.Width, config.Height, maxEdgePixels))
	}
	if _, err := png.Decode(bytes.NewReader(data)); err != nil {
		return errInvalid
	}
	return nil
}
