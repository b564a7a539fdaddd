package democases

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"math"
)

// drawSite returns a JPEG of a concrete frame with floorCount floors, in scaffolding.
func drawSite(floorCount int) ([]byte, error) {
	const width, height, groundY, left, bayWidth, floorHeight = 1024, 768, 640, 232, 140, 120
	const bayCount, right = 4, left + 4*bayWidth
	picture := image.NewRGBA(image.Rect(0, 0, width, height))
	fill := func(x0, y0, x1, y1 int, red, green, blue uint8) {
		draw.Draw(picture, image.Rect(x0, y0, x1, y1), image.NewUniform(color.RGBA{red, green, blue, 255}), image.Point{}, draw.Src)
	}

	for y := range groundY {
		fill(0, y, width, y+1, uint8(120+y/7), uint8(172+y/11), uint8(224+y/32))
	}
	fill(0, 420, 170, groundY, 222, 205, 178)
	fill(860, 360, width, groundY, 205, 188, 170)
	fill(0, groundY, width, height, 176, 150, 116)
	roofY := groundY - floorCount*floorHeight
	for floor := range floorCount {
		top := groundY - (floor+1)*floorHeight
		for bay := range bayCount {
			x := left + bay*bayWidth
			// The top floor has no walls yet.
			if floor < floorCount-1 {
				fill(x, top, x+bayWidth, top+floorHeight, 190, 108, 78)
				fill(x+48, top+40, x+108, top+96, 52, 58, 68)
			}
			fill(x, top, x+16, top+floorHeight, 172, 174, 176)
		}
		fill(right, top, right+16, top+floorHeight, 172, 174, 176)
		fill(left-10, top, right+26, top+16, 198, 199, 200)
		fill(right+26, top+24, right+104, top+32, 150, 112, 60)
	}
	for _, x := range []int{right + 34, right + 92} {
		fill(x, roofY-20, x+5, groundY, 84, 92, 102)
	}
	for x := 40; x < width-60; x += 96 {
		fill(x, groundY-24, x+90, groundY+56, 44, 96, 82)
	}

	var output bytes.Buffer
	err := jpeg.Encode(&output, picture, &jpeg.Options{Quality: 80})
	return output.Bytes(), err
}

// drawSignature returns a PNG data URL of a looping stroke that depends on name.
func drawSignature(name string) (string, error) {
	const width, height, stepCount = 360, 120, 3000
	picture := image.NewNRGBA(image.Rect(0, 0, width, height))
	loopCount := float64(5 + len(name)%4)
	for step := range stepCount {
		progress := float64(step) / stepCount
		angle, amplitude := 2*math.Pi*loopCount*progress, 48*math.Exp(-2.2*progress)
		x := int(44 + 290*progress + 0.6*amplitude*math.Cos(angle))
		y := int(62 - 14*progress + amplitude*math.Sin(angle)*(0.75+0.25*math.Sin(11*progress)))
		draw.Draw(picture, image.Rect(x, y, x+3, y+3), image.Black, image.Point{}, draw.Src)
	}
	var output bytes.Buffer
	err := png.Encode(&output, picture)
	return "data:image/png;base64," + base64.StdEncoding.EncodeToString(output.Bytes()), err
}
