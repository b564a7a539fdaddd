package registertest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/openapi"
)

const (
	sitesHeader = "parcel,address,permit no,status"
	millRow     = "AB 22,1 Mill Lane,P1,pending"
	quayRow     = "AB 22,2 Quay Street,P2,pending"
)

var separatedSites = map[string][]string{"AB 22 at 1 Mill Lane": {"P1"}, "AB 22 (2 Quay Street) at 2 Quay Street": {"P2"}}

func (f fixture) listPermitsBySite() map[string][]string {
	permitNumbers := map[string][]string{}
	for _, property := range f.listProperties("") {
		for _, permit := range property.Permits {
			site := *property.ParcelRef + " at " + property.Address
			permitNumbers[site] = append(permitNumbers[site], permit.PermitNo)
		}
	}
	return permitNumbers
}

func TestParcelOnTwoStreetsBecomesTwoProperties(t *testing.T) {
	f := newFixture(t)

	report := f.importLines(sitesHeader, millRow, quayRow)

	assert.Equal(t, separatedSites, f.listPermitsBySite())
	assert.Equal(t, openapi.ImportProblemCodeParcelRepeated, report.ProblemGroups[0].Problems[0].Code)
}

func TestSeparatedSitesKeepTheirReferencesInAnyLaterFile(t *testing.T) {
	f := newFixture(t)
	f.importLines(sitesHeader, millRow, quayRow)

	f.importLines(sitesHeader, quayRow, millRow)
	f.importLines(sitesHeader, quayRow)

	assert.Equal(t, separatedSites, f.listPermitsBySite())
}

func TestCornerPlotWithNearbyPointsStaysOneProperty(t *testing.T) {
	f := newFixture(t)

	f.importLines(sitesHeader+",lat,lon", millRow+",43.3000,5.37", quayRow+",43.3002,5.37")

	assert.Equal(t, map[string][]string{"AB 22 at 1 Mill Lane": {"P1", "P2"}}, f.listPermitsBySite())
}

func TestLaterFileCorrectsTheStreetOfAParcel(t *testing.T) {
	f := newFixture(t)
	f.importLines(sitesHeader, millRow)

	f.importLines(sitesHeader, "AB 22,2 Quay Street,P1,pending")

	assert.Equal(t, map[string][]string{"AB 22 at 2 Quay Street": {"P1"}}, f.listPermitsBySite())
}
