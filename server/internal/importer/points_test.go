package importer

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
)

func TestOneCellCanHoldAWholePoint(t *testing.T) {
	for _, text := range []string{
		"48.866, -2.388", "48.866,-2.388", "48,866; -2,388", "48,866, -2,388", "(48.866 -2.388)",
		"POINT (-2.388 48.866)", `{"coordinates": [-2.388, 48.866], "type": "Point"}`,
	} {
		actual, isValid := readPoint(splitCoordinates(text))

		assert.True(t, isValid, "text %q", text)
		assert.Equal(t, orb.Point{-2.388, 48.866}, actual, "text %q", text)
	}
}

func TestReadPointRefusesWhatIsNotDegrees(t *testing.T) {
	for _, text := range []string{"48,86", "0, 0", "6863067.3, 655116.1", "91, 2", "north"} {
		_, isValid := readPoint(splitCoordinates(text))

		assert.False(t, isValid, "text %q", text)
	}
}

func TestFindDistantPointsFlagsAWrongPointThatSeveralRowsShare(t *testing.T) {
	points := []orb.Point{{-1.36, -5.98}, {-1.36, -5.98}}
	for index := range 20 {
		points = append(points, orb.Point{2.3 + float64(index)/100, 48.8})
	}

	assert.Equal(t, []int{0, 1}, findDistantPoints(points))
}

func TestFindDistantPointsAcceptsARegisterThatSpansACountry(t *testing.T) {
	assert.Empty(t, findDistantPoints([]orb.Point{{2.35, 48.86}, {5.37, 43.3}, {-0.58, 44.84}, {7.75, 48.57}, {-4.49, 48.39}}))
}
