package geocode

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/mapdata/mapdatatest"
)

const millStreet = "addr:street=Mill Street"

// assertLocatedAt checks that address is found at the node expectedNode.
func assertLocatedAt(t *testing.T, town *mapdatatest.Map, address string, expectedNode rune) {
	t.Helper()
	actual, isExact := NewIndex(CollectStreets(town.ReadExtract())).Locate(address)
	require.True(t, isExact)
	assert.Less(t, geo.Distance(town.GetPoint(expectedNode), actual), 1.0)
}

func newBuildingTown(t *testing.T) *mapdatatest.Map {
	return mapdatatest.New(t, `
		a-b
		|x|
		d-c`)
}

func TestAddressOnANodeIsFound(t *testing.T) {
	assertLocatedAt(t, newBuildingTown(t).TagNode('a', millStreet, "addr:housenumber=5"), "5 Mill Street", 'a')
}

func TestAddressOnABuildingIsAtItsCentre(t *testing.T) {
	assertLocatedAt(t, newBuildingTown(t).AddWay("abcda", millStreet, "addr:housenumber=5"), "5 Mill Street", 'x')
}

func TestAddressOnABuildingWithAMissingNodeIsFound(t *testing.T) {
	assertLocatedAt(t, newBuildingTown(t).AddWay("abczda", millStreet, "addr:housenumber=5"), "5 Mill Street", 'x')
}

func TestAddressOnAMultipolygonIsAtItsCentre(t *testing.T) {
	town := newBuildingTown(t).AddWay("abc").AddWay("cda").AddRelation("outer:abc outer:cda", millStreet, "addr:housenumber=5")

	assertLocatedAt(t, town, "5 Mill Street", 'x')
}

func TestAddressTakesItsStreetFromAnAssociatedStreetRelation(t *testing.T) {
	town := newBuildingTown(t).TagNode('a', "addr:housenumber=5").AddRelation("house:a", "type=associatedStreet", "name=Rue Haute")

	assertLocatedAt(t, town, "5 rue Haute", 'a')
}

func TestAddressOfAPlaceWithoutStreetsIsFound(t *testing.T) {
	assertLocatedAt(t, newBuildingTown(t).TagNode('a', "addr:place=Les Granges", "addr:housenumber=5"), "5 Les Granges", 'a')
}

func TestEachNumberOfAListIsFound(t *testing.T) {
	assertLocatedAt(t, newBuildingTown(t).TagNode('a', millStreet, "addr:housenumber=5; 7"), "7 Mill Street", 'a')
}

func newInterpolatedTown(t *testing.T) *mapdatatest.Map {
	return mapdatatest.New(t, `a-x-----b y`).AddWay("ab", "addr:interpolation=even").
		TagNode('a', millStreet, "addr:housenumber=10").TagNode('b', millStreet, "addr:housenumber=2")
}

func TestInterpolatedNumberLiesBetweenTheEnds(t *testing.T) {
	assertLocatedAt(t, newInterpolatedTown(t), "8 Mill Street", 'x')
}

func TestMappedNumberOverridesAnInterpolatedOne(t *testing.T) {
	assertLocatedAt(t, newInterpolatedTown(t).TagNode('y', millStreet, "addr:housenumber=8"), "8 Mill Street", 'y')
}

func TestStreetWithoutAddressesIsPlacedOnItsRoad(t *testing.T) {
	town := mapdatatest.New(t, `a-b-c`).AddRoads("ab bc", "name=Mill Street")

	actual := CollectStreets(town.ReadExtract())

	require.Len(t, actual, 1)
	expected := town.GetPoint('b')
	assert.Equal(t, expected, orb.Point{actual[0].Lon, actual[0].Lat})
}

func TestDistantStreetsOfOneNameAreToldApartByTheNearestPlace(t *testing.T) {
	town := mapdatatest.New(t, `v a                              b w`).
		TagNode('a', millStreet, "addr:housenumber=5").TagNode('v', "place=village", "name=Westby").
		TagNode('b', millStreet, "addr:housenumber=5").TagNode('w', "place=village", "name=Easton")

	assertLocatedAt(t, town, "5 Mill Street, Easton", 'b')
}
