package pngimage

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/png"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func encodePNG(t *testing.T, width int) []byte {
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, 1))))
	return buffer.Bytes()
}

func validateBytes(data []byte) error {
	return ValidateDataURL("logoUrl", dataURLPrefix+base64.StdEncoding.EncodeToString(data))
}

func TestEdgeLimitIsInclusive(t *testing.T) {
	require.NoError(t, validateBytes(encodePNG(t, 2000)))
	assert.ErrorContains(t, validateBytes(encodePNG(t, 2001)), "at most 2000 by 2000")
}

func TestTruncatedPNGIsRejected(t *testing.T) {
	data := encodePNG(t, 100)

	assert.ErrorContains(t, validateBytes(data[:len(data)-20]), "complete PNG")
}
