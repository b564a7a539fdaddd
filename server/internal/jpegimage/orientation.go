package jpegimage

import (
	"image"

	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

// orientation is the value of the EXIF tag, 1 to 8.
type orientation int

const upright orientation = 1

func (value orientation) getUprightSize(width, height int) (int, int) {
	if value >= 5 {
		return height, width
	}
	return width, height
}

func (value orientation) drawUpright(source image.Image) image.Image {
	size := source.Bounds().Size()
	width, height := float64(size.X), float64(size.Y)
	transforms := map[orientation]f64.Aff3{
		1: {1, 0, 0, 0, 1, 0},
		2: {-1, 0, width, 0, 1, 0},
		3: {-1, 0, width, 0, -1, height},
		4: {1, 0, 0, 0, -1, height},
		5: {0, 1, 0, 1, 0, 0},
		6: {0, -1, height, 1, 0, 0},
		7: {0, -1, height, -1, 0, width},
		8: {0, 1, 0, -1, 0, width},
	}
	uprightWidth, uprightHeight := value.getUprightSize(size.X, size.Y)
	target := image.NewRGBA(image.Rect(0, 0, uprightWidth, uprightHeight))
	draw.NearestNeighbor.Transform(target, transforms[value], source, source.Bounds(), draw.Src, nil)
	return target
}
