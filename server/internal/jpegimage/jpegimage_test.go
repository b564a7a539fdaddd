package jpegimage_test

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/jpegimage"
)

// encodeQuadrants draws four grey levels: top left, top right, bottom left, bottom right.
func encodeQuadrants(t *testing.T, width, height int, levels [4]uint8) []byte {
	t.Helper()
	picture := image.NewGray(image.Rect(0, 0, width, height))
	for index, level := range levels {
		quadrant := image.Rect(0, 0, width/2, height/2).Add(image.Pt(index%2*width/2, index/2*height/2))
		draw.Draw(picture, quadrant, image.NewUniform(color.Gray{Y: level * 80}), image.Point{}, draw.Src)
	}
	var output bytes.Buffer
	require.NoError(t, jpeg.Encode(&output, picture, nil))
	return output.Bytes()
}

func decodeQuadrants(t *testing.T, data []byte) (size image.Point, levels [4]uint8) {
	t.Helper()
	picture, err := jpeg.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	size = picture.Bounds().Size()
	for index := range levels {
		centre := picture.At((1+index%2*2)*size.X/4, (1+index/2*2)*size.Y/4)
		levels[index] = uint8((int(color.GrayModel.Convert(centre).(color.Gray).Y) + 40) / 80)
	}
	return size, levels
}

func insertEXIF(data []byte, orientation byte, trailer ...byte) []byte {
	payload := slices.Concat([]byte("Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08"),
		[]byte{0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}, trailer)
	return slices.Concat(data[:2], []byte{0xFF, 0xE1, 0, byte(len(payload) + 2)}, payload, data[2:])
}

var uprightLevels = [4]uint8{0, 1, 2, 3}

func TestResizeDrawsEveryOrientationUpright(t *testing.T) {
	storedLevels := map[byte][4]uint8{
		1: {0, 1, 2, 3}, 2: {1, 0, 3, 2}, 3: {3, 2, 1, 0}, 4: {2, 3, 0, 1},
		5: {0, 2, 1, 3}, 6: {1, 3, 0, 2}, 7: {3, 1, 2, 0}, 8: {2, 0, 3, 1},
	}
	for orientation, levels := range storedLevels {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			width, height := 128, 64
			if orientation >= 5 {
				width, height = height, width
			}

			resized, err := jpegimage.Resize(insertEXIF(encodeQuadrants(t, width, height, levels), orientation), 64)

			require.NoError(t, err)
			actualSize, actualLevels := decodeQuadrants(t, resized)
			assert.Equal(t, image.Pt(64, 32), actualSize)
			assert.Equal(t, uprightLevels, actualLevels)
		})
	}
}

func TestMakeUprightRotatesWithoutEnlarging(t *testing.T) {
	rotated, err := jpegimage.MakeUpright(insertEXIF(encodeQuadrants(t, 32, 64, [4]uint8{1, 3, 0, 2}), 6))

	require.NoError(t, err)
	actualSize, actualLevels := decodeQuadrants(t, rotated)
	assert.Equal(t, image.Pt(64, 32), actualSize)
	assert.Equal(t, uprightLevels, actualLevels)
}

func TestMakeUprightKeepsTheBytesOfAnUprightImage(t *testing.T) {
	expected := encodeQuadrants(t, 64, 32, uprightLevels)

	actual, err := jpegimage.MakeUpright(expected)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestInspectReturnsTheUprightSize(t *testing.T) {
	width, height, err := jpegimage.Inspect(insertEXIF(encodeQuadrants(t, 32, 64, uprightLevels), 6))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(64, 32), image.Pt(width, height))
}

func TestInspectAcceptsDataAfterTheEndMarker(t *testing.T) {
	_, _, err := jpegimage.Inspect(append(encodeQuadrants(t, 64, 32, uprightLevels), "camera trailer"...))

	assert.NoError(t, err)
}

func TestInspectRejectsEveryTruncationDespiteAnEndMarkerInEXIF(t *testing.T) {
	data := insertEXIF(encodeQuadrants(t, 64, 32, uprightLevels), 1, 0xFF, 0xD9)

	for length := 2; length < len(data); length++ {
		_, _, err := jpegimage.Inspect(data[:length])

		require.ErrorIs(t, err, jpegimage.ErrTruncated, "length %d", length)
	}
}
