package importer

import (
	"math"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/openapi"
)

func TestReadNumberNeedsNoSeparatorForAnUnambiguousText(t *testing.T) {
	for text, expected := range map[string]float64{
		"412": 412, "0412": 412, "412.5": 412.5, "412,5": 412.5, ".5": 0.5, "0,123": 0.123, "1234.567": 1234.567,
		"1,412.5": 1412.5, "1.412,5": 1412.5, "1 412,5": 1412.5, "1'412.5": 1412.5, "1 412": 1412,
		"1,234,567": 1234567, "1.234.567": 1234567, "12,34,567": 1234567, "1.4125E+3": 1412.5,
		"412 m²": 412, "412,5 M2": 412.5, "412 sq m": 412, "65 %": 65, "−3": -3,
	} {
		assert.Equal(t, expected, readNumber(text).choose(""), "text %q", text)
	}
}

func TestReadNumberRefusesWhatIsNotANumber(t *testing.T) {
	for _, text := range []string{"", ".", "****", "1.633.76", "12 34", "about 90", "2 ha", "NaN", "Inf", "0x10", "1e999", "1_000"} {
		assert.True(t, math.IsNaN(readNumber(text).choose(openapi.DecimalSeparatorPoint)), "text %q", text)
	}
}

func TestReadNumberLeavesThreeDigitsAfterASeparatorToTheColumn(t *testing.T) {
	assert.Equal(t, numberReadings{point: 1.234, comma: 1234}, readNumber("1.234"))
	assert.Equal(t, numberReadings{point: 1234, comma: 1.234}, readNumber("1,234"))
}

func FuzzReadNumberReadsEachLocale(f *testing.F) {
	f.Add(uint32(1412), uint8(50))
	f.Add(uint32(0), uint8(0))
	f.Add(uint32(12345678), uint8(7))
	f.Fuzz(func(t *testing.T, whole uint32, hundredths uint8) {
		decimals := strconv.Itoa(100 + int(hundredths%100))[1:]
		digits := strconv.Itoa(int(whole))
		expected := parseFloat(digits + "." + decimals)
		for index := len(digits) - 3; index > 0; index -= 3 {
			digits = digits[:index] + "_" + digits[index:]
		}
		for _, separators := range [][2]string{{"", "."}, {"", ","}, {",", "."}, {".", ","}, {" ", ","}, {"'", "."}} {
			text := strings.ReplaceAll(digits, "_", separators[0]) + separators[1] + decimals
			require.Equal(t, expected, readNumber(text).choose(""), "text %q", text)
		}
	})
}

func FuzzReadNumberIsNeverInfinite(f *testing.F) {
	for _, seed := range []string{"1,2.3", "1e308", "9e309", "-", "m2", "1 000 %"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		readings := readNumber(text)
		require.False(t, math.IsInf(readings.point, 0) || math.IsInf(readings.comma, 0))
	})
}
