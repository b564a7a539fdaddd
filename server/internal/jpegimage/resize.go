package jpegimage

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"

	"golang.org/x/image/draw"
)

const (
	quality = 80
	// phoneLongEdge is the size at which the app stores a photo.
	phoneLongEdge = 2048
)

// Resize returns data as an upright JPEG of at most longEdge pixels. It never enlarges.
func Resize(data []byte, longEdge int) ([]byte, error) {
	source, err := jpeg.Decode(bytes.NewReader(data))
	if err != nil {
		return nil, fmt.Errorf("decode JPEG: %w", err)
	}
	size := source.Bounds().Size()
	if sourceLongEdge := max(size.X, size.Y); sourceLongEdge > longEdge {
		width, height := max(1, size.X*longEdge/sourceLongEdge), max(1, size.Y*longEdge/sourceLongEdge)
		scaled := image.NewRGBA(image.Rect(0, 0, width, height))
		draw.BiLinear.Scale(scaled, scaled.Bounds(), source, source.Bounds(), draw.Src, nil)
		source = scaled
	}
	var output bytes.Buffer
	if err := jpeg.Encode(&output, readOrientation(data).drawUpright(source), &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return output.Bytes(), nil
}

// MakeUpright returns a JPEG that needs no EXIF orientation: data itself when it is upright already.
func MakeUpright(data []byte) ([]byte, error) {
	if readOrientation(data) == upright {
		return data, nil
	}
	return Resize(data, phoneLongEdge)
}
