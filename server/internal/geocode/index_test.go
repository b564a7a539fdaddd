package geocode

import (
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/openapi"
)

// newTestIndex reads each entry as "name|city|numbers", and puts the street at its index as a latitude.
func newTestIndex(entries ...string) *Index {
	var streets []Street
	for index, entry := range entries {
		fields := strings.Split(entry, "|")
		street := Street{Name: fields[0], City: fields[1], Lat: float64(index)}
		for number := range strings.SplitSeq(fields[2], ",") {
			street.Addresses = append(street.Addresses, Address{HouseNumber: number, Postcode: "13002", Lat: street.Lat, Lon: 1})
		}
		streets = append(streets, street)
	}
	return NewIndex(streets)
}

var townIndex = newTestIndex(
	"Acacia Avenue||18", "Acacia Road||18", "St John's Road||3", "North 5th Street||120", "A Street||5",
	"Avenue du Général de Gaulle||12,12 bis", "Rue du 8 Mai 1945||8,12", "Rue Saint-Éloi||7", "Rue de l'Église||2",
	"Rue Victor Hugo||4", "Boulevard Victor Hugo||6", "Rue du Cœur||1", "Rue de Lyon|Paris|9", "Rue de Paris|Lyon|9",
	"Karl-Marx-Straße||37a,37b", "Mühlenweg||23", "Bergstraße||58", "Burgstraße||58,60", "Am Markt||12-14",
	"Hauptstraße|Schaan|5", "Hauptstraße|Vaduz|5,7",
	"Calle de Alcalá||45", "Avenida General San Martín||3738", "Calle 50||1234", "Plaza de España||1",
)

// exactQueries maps spellings that differ only in form to the label that they must give.
var exactQueries = map[string]string{
	"18 Acacia Avenue":                 "18 Acacia Avenue",
	"18 ACACIA AVE.":                   "18 Acacia Avenue",
	"acacia rd 18":                     "Acacia Road 18",
	"Avenue Acacia, 18":                "Acacia Avenue 18",
	"3 Saint Johns Rd":                 "3 St John's Road",
	"120 N Fifth St":                   "120 North 5th Street",
	"Flat 2, 3 St Johns Rd":            "3 St John's Road",
	"5 A Street":                       "5 A Street",
	"12 av gal de gaulle":              "12 Avenue du Général de Gaulle",
	"12bis avenue du général Gaulle":   "12 bis Avenue du Général de Gaulle",
	"12 rue du 8 mai 1945":             "12 Rue du 8 Mai 1945",
	"8 rue du 8 mai 1945":              "8 Rue du 8 Mai 1945",
	"007 R ST ELOI 13002":              "7 Rue Saint-Éloi",
	"2, rue de l’eglise":               "2 Rue de l'Église",
	"6 bd Victor-Hugo":                 "6 Boulevard Victor Hugo",
	"1 rue du coeur":                   "1 Rue du Cœur",
	"9 rue de Paris, Lyon":             "9 Rue de Paris, Lyon",
	"9 rue de Lyon, 75012 Paris":       "9 Rue de Lyon, Paris",
	"Karl Marx Str. 37 B":              "Karl-Marx-Straße 37b",
	"Karlmarxstrasse 37a":              "Karl-Marx-Straße 37a",
	"Muehlenweg 23":                    "Mühlenweg 23",
	"Muhlen Weg 23":                    "Mühlenweg 23",
	"Bergstr. 58":                      "Bergstraße 58",
	"Am Markt 14":                      "Am Markt 12-14",
	"Am Markt 12/14":                   "Am Markt 12-14",
	"Hauptstraße 5, Schaan":            "Hauptstraße 5, Schaan",
	"C/ Alcala, nº 45":                 "Calle de Alcalá 45",
	"Av. Gral. San Martin 3738":        "Avenida General San Martín 3738",
	"Calle 50 1234":                    "Calle 50 1234",
	"ESPANA 1":                         "Plaza de España 1",
	"Rue Saint-E\u0301loi\u00a07\t \n": "Rue Saint-Éloi 7",
}

// approximateQueries are good enough to suggest, and not to pin unattended.
var approximateQueries = map[string]string{
	"18 Acaica Avenue":    "18 Acacia Avenue",
	"18 Acacia Avnue":     "18 Acacia Avenue",
	"18 Acacia Ro":        "18 Acacia Road",
	"23 Mühl":             "23 Mühlenweg",
	"23 Mhülenw":          "23 Mühlenweg",
	"Begrstrasse 58":      "Bergstraße 58",
	"4 rue Hugo":          "4 Rue Victor Hugo",
	"4 rue V. Hugo":       "4 Rue Victor Hugo",
	"45 Calle de Alcallá": "45 Calle de Alcalá",
	"Hauptstraße 5, Scha": "Hauptstraße 5, Schaan",
	"Victor Hugo 4":       "Rue Victor Hugo 4",
	"Hauptstraße 7":       "Hauptstraße 7, Vaduz",
}

func suggestLabels(text string, registerAddresses ...RegisterAddress) []string {
	labels := []string{}
	for _, suggestion := range townIndex.Suggest(text, registerAddresses, 5) {
		labels = append(labels, suggestion.Label)
	}
	return labels
}

func TestSuggestPutsTheIntendedAddressFirst(t *testing.T) {
	for _, queries := range []map[string]string{exactQueries, approximateQueries} {
		for query, expected := range queries {
			t.Run(query, func(t *testing.T) {
				actual := suggestLabels(query)

				require.NotEmpty(t, actual)
				assert.Equal(t, expected, actual[0])
			})
		}
	}
}

func TestSuggestFallsBackToTheStreetAndNamesTheUnknownNumber(t *testing.T) {
	actual := townIndex.Suggest("99 acacia avenue", nil, 1)

	assert.Equal(t, []openapi.AddressSuggestion{{
		Label: "Acacia Avenue", Address: "99 Acacia Avenue", UnknownHouseNumber: new("99"),
		Source: openapi.AddressSourceMap, Precision: openapi.AddressPrecisionStreet,
	}}, actual)
}

func TestSuggestPrefersTheTypedStreetToASimilarOneThatHasTheNumber(t *testing.T) {
	assert.Equal(t, []string{"Bergstraße", "Burgstraße 60"}, suggestLabels("Bergstraße 60")[:2])
}

func TestSuggestListsTheSuffixesOfAnUnknownNumber(t *testing.T) {
	assert.Equal(t, []string{"Karl-Marx-Straße", "Karl-Marx-Straße 37a", "Karl-Marx-Straße 37b"}, suggestLabels("Karl-Marx-Straße 37"))
}

func TestSuggestListsStreetsForAQueryWithoutANumber(t *testing.T) {
	assert.ElementsMatch(t, []string{"Acacia Avenue", "Acacia Road"}, suggestLabels("acac"))
}

func TestSuggestFindsNothingForTextThatNamesNoStreet(t *testing.T) {
	for _, query := range []string{"", " ,.; ", "18", "rue", "12 Zzyzx Road", "شارع ١٢", strings.Repeat("x ", 150), strings.Repeat("é", 300)} {
		assert.Empty(t, suggestLabels(query), "query %q", query)
	}
}

func TestSuggestPrefersARegisterAddressToAStreetFallback(t *testing.T) {
	actual := suggestLabels("20 acacia avenue", RegisterAddress{Address: "20 Acacia Avenue", Lat: 50})

	assert.Equal(t, []string{"20 Acacia Avenue"}, actual)
}

func TestSuggestListsAnAddressOnceWhenTheMapAndTheRegisterHaveIt(t *testing.T) {
	actual := suggestLabels("18 acacia avenue", RegisterAddress{Address: "18 ACACIA AVENUE", Lon: 1})

	assert.Equal(t, []string{"18 Acacia Avenue", "18 Acacia Road"}, actual)
}

func TestLocateAcceptsEveryExactSpelling(t *testing.T) {
	for query := range exactQueries {
		t.Run(query, func(t *testing.T) {
			expected := townIndex.Suggest(query, nil, 1)[0]

			actual, isExact := townIndex.Locate(query)

			assert.True(t, isExact)
			assert.Equal(t, orb.Point{expected.Lon, expected.Lat}, actual)
		})
	}
}

func TestLocateRefusesAnApproximateOrAmbiguousAddress(t *testing.T) {
	queries := []string{"99 Acacia Avenue", "Acacia Avenue", "18 Acacia", "18 Acacia Close", "4 rue Paris Victor Hugo", "18 a Acacia Avenue", "Hauptstraße 7, Schaan", ""}
	for query := range approximateQueries {
		queries = append(queries, query)
	}
	for _, query := range queries {
		_, isExact := townIndex.Locate(query)

		assert.False(t, isExact, "query %q", query)
	}
}
