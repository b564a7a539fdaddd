// Package jpegimage checks JPEG files and draws them upright.
package jpegimage

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"image/jpeg"

	"github.com/bep/imagemeta"
)

// The causes for which Inspect rejects a file.
var (
	ErrNotJPEG   = errors.New("file is not a JPEG")
	ErrTruncated = errors.New("JPEG is truncated")
)

var (
	startOfImage = []byte{0xFF, 0xD8}
	endOfImage   = []byte{0xFF, 0xD9}
)

const (
	markerPrefix      = 0xFF
	startOfScanMarker = 0xDA
)

// Inspect returns the size of the image once upright, without decoding its pixels.
func Inspect(data []byte) (width, height int, err error) {
	if !bytes.HasPrefix(data, startOfImage) {
		return 0, 0, ErrNotJPEG
	}
	// Some cameras append data after the end marker, so it need not be the last two bytes.
	if !bytes.Contains(skipHeaders(data), endOfImage) {
		return 0, 0, ErrTruncated
	}
	config, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return 0, 0, fmt.Errorf("%w: %w", ErrNotJPEG, err)
	}
	if config.Width == 0 || config.Height == 0 {
		return 0, 0, fmt.Errorf("%w: size is %d x %d", ErrNotJPEG, config.Width, config.Height)
	}
	width, height = readOrientation(data).getUprightSize(config.Width, config.Height)
	return width, height, nil
}

// skipHeaders returns the bytes from the first scan on, or nil when there is none. The EXIF header
// can hold a thumbnail with an end marker of its own.
func skipHeaders(data []byte) []byte {
	for offset := len(startOfImage); offset+4 <= len(data) && data[offset] == markerPrefix; {
		switch data[offset+1] {
		case startOfScanMarker:
			return data[offset:]
		case markerPrefix: // A fill byte.
			offset++
		default:
			offset += 2 + int(binary.BigEndian.Uint16(data[offset+2:]))
		}
	}
	return nil
}

// readOrientation returns upright when the EXIF orientation is absent or unreadable, as viewers do.
func readOrientation(data []byte) orientation {
	result := upright
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:               bytes.NewReader(data),
		ImageFormat:     imagemeta.JPEG,
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			if value, ok := tag.Value.(uint16); ok && value >= 1 && value <= 8 {
				result = orientation(value)
			}
			return imagemeta.ErrStopWalking
		},
	})
	return result
}
