package routing

import (
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/mapdata/mapdatatest"
)

const nodeNames = "abcdefghijklmnopqrstuvwxyz"

func buildRouter(t *testing.T, town *mapdatatest.Map) *Router {
	t.Helper()
	graph, err := BuildGraph(town.ReadExtract())
	require.NoError(t, err)
	return NewRouter(graph)
}

func findRoute(t *testing.T, town *mapdatatest.Map, from, to rune) Route {
	t.Helper()
	route, err := buildRouter(t, town).FindRoute(town.GetPoint(from), town.GetPoint(to))
	require.NoError(t, err)
	return route
}

// findPath returns the names of the nodes that the route passes, in order.
func findPath(t *testing.T, town *mapdatatest.Map, from, to rune) string {
	t.Helper()
	extract := town.ReadExtract()
	path := ""
	for _, point := range findRoute(t, town, from, to).Line {
		for _, name := range nodeNames {
			node, isDrawn := extract.GetPoint(osm.NodeID(name))
			if isDrawn && geo.Distance(node, point) < 1 && !strings.HasSuffix(path, string(name)) {
				path += string(name)
			}
		}
	}
	return path
}

const (
	direct = "abcde"
	detour = "abfgde"
)

// newShortcutTown has a direct road from a to e, whose middle way has tags, and a detour around that way.
func newShortcutTown(t *testing.T, tags ...string) *mapdatatest.Map {
	return mapdatatest.New(t, `
		a-b-c-d-e
		  |   |
		  f---g
		  |   |
		  h---i`).AddRoads("ab de bf fg gd fhig").AddWay("bcd", tags...)
}

func TestWayTagsDecideWhetherACarTakesTheShortcut(t *testing.T) {
	for tags, expected := range map[string]string{
		"highway=residential":                                 direct,
		"highway=residential oneway=yes":                      direct,
		"highway=residential oneway=-1":                       detour,
		"highway=residential oneway=reversible":               detour,
		"highway=residential oneway=-1 oneway:motorcar=no":    direct,
		"highway=residential motor_vehicle:forward=no":        detour,
		"highway=residential motor_vehicle:backward=no":       direct,
		"highway=residential access=no":                       detour,
		"highway=residential access=private":                  detour,
		"highway=residential vehicle=agricultural":            detour,
		"highway=residential motorcar=no":                     detour,
		"highway=residential access=no motor_vehicle=yes":     direct,
		"highway=residential access=yes motor_vehicle=no":     detour,
		"highway=residential access=destination":              detour,
		"highway=residential motorcar=forestry;destination":   detour,
		"highway=residential area=yes":                        detour,
		"highway=residential maxspeed=5":                      detour,
		"highway=residential maxspeed=FR:urban":               direct,
		"highway=residential maxspeed=0":                      direct,
		"highway=unclassified service=emergency_access":       detour,
		"highway=living_street":                               detour,
		"highway=footway":                                     detour,
		"highway=construction construction=residential":       detour,
		"highway=residential oneway=yes oneway:bicycle=no":    direct,
		"highway=residential access=permissive bicycle=no":    direct,
		"highway=residential access=destination motorcar=yes": direct,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, expected, findPath(t, newShortcutTown(t, strings.Fields(tags)...), 'a', 'e'))
		})
	}
}

func TestOneWayRoadsAreNotDrivenBackwards(t *testing.T) {
	for _, tags := range []string{"highway=residential oneway=yes", "highway=motorway", "highway=residential junction=circular"} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, "edgfba", findPath(t, newShortcutTown(t, strings.Fields(tags)...), 'e', 'a'))
		})
	}
}

func TestBarrierTagsDecideWhetherACarPasses(t *testing.T) {
	for tags, expected := range map[string]string{
		"barrier=bollard":                  detour,
		"barrier=block":                    detour,
		"barrier=bollard motorcar=yes":     direct,
		"barrier=gate":                     direct,
		"barrier=gate locked=yes":          detour,
		"barrier=lift_gate access=private": detour,
		"barrier=gate access=destination":  detour,
		"barrier=toll_booth":               direct,
		"highway=traffic_signals":          direct,
	} {
		t.Run(tags, func(t *testing.T) {
			town := newShortcutTown(t, "highway=residential").TagNode('c', strings.Fields(tags)...)

			assert.Equal(t, expected, findPath(t, town, 'a', 'e'))
		})
	}
}

func TestFasterRoadBeatsShorterRoad(t *testing.T) {
	town := mapdatatest.New(t, `
		a-------b
		c-------d`).AddRoads("ab").AddWay("acdb", "highway=primary")

	assert.Equal(t, "acdb", findPath(t, town, 'a', 'b'))
}

func TestRoundaboutIsDrivenInItsOwnDirection(t *testing.T) {
	town := mapdatatest.New(t, `
		    f
		    e
		a-b   d
		    c`).AddRoads("ab ef").AddRoads("bcdeb", "junction=roundabout")

	assert.Equal(t, "abcdef", findPath(t, town, 'a', 'f'))
}

func TestDestinationOnlyWayServesEitherEnd(t *testing.T) {
	town := newShortcutTown(t, "highway=residential", "access=destination")

	assert.Equal(t, "abc", findPath(t, town, 'a', 'c'))
	assert.Equal(t, "cde", findPath(t, town, 'c', 'e'))
}

func TestStartingAtTheMouthOfADestinationOnlyWayDoesNotOpenIt(t *testing.T) {
	town := newShortcutTown(t, "highway=residential", "access=destination")

	assert.Equal(t, "bfgd", findPath(t, town, 'b', 'd'))
}

func TestPublicRoadBehindADestinationOnlyWayIsReachable(t *testing.T) {
	town := mapdatatest.New(t, `
		a-b-c-d
		| |
		e-f`).AddRoads("ab bf fe ea cd").AddRoads("bc", "access=destination")

	assert.Equal(t, "abcd", findPath(t, town, 'a', 'd'))
}

func TestTrackIsNeverAShortcut(t *testing.T) {
	town := mapdatatest.New(t, `
		a-b
		| |
		| |
		| |
		| |
		c-d`).AddRoads("ac cd db").AddWay("ab", "highway=track")

	assert.Equal(t, "acdb", findPath(t, town, 'a', 'b'))
}

// newCrossroadsTown has a crossroads at c, with a block to drive around on its east side.
func newCrossroadsTown(t *testing.T) *mapdatatest.Map {
	return mapdatatest.New(t, `
		  n---f
		  |   |
		w-c---e
		  |
		  s`).AddRoads("wc nc sc ce efn")
}

func TestTurnRestrictionTagsDecideWhetherACarTurns(t *testing.T) {
	const turning, aroundTheBlock = "scw", "scefncw"
	for tags, expected := range map[string]string{
		"restriction=no_left_turn":                     aroundTheBlock,
		"restriction:motorcar=no_left_turn":            aroundTheBlock,
		"restriction=no_left_turn except=bicycle":      aroundTheBlock,
		"restriction=no_left_turn except=psv;motorcar": turning,
		"restriction:hgv=no_left_turn":                 turning,
		"restriction=no_left_turn_on_red":              turning,
	} {
		t.Run(tags, func(t *testing.T) {
			// Going straight on is forbidden too, so that the block is driven in one known direction.
			town := newCrossroadsTown(t).AddRelation("from:sc via:c to:nc", "restriction=no_straight_on")
			town.AddRelation("from:sc via:c to:wc", strings.Fields(tags)...)

			assert.Equal(t, expected, findPath(t, town, 's', 'w'))
		})
	}
}

func TestMandatoryTurnForbidsTheOthers(t *testing.T) {
	town := newCrossroadsTown(t).AddRelation("from:sc via:c to:nc", "restriction=only_straight_on")

	assert.Equal(t, "scnfecw", findPath(t, town, 's', 'w'))
}

func TestRestrictionWithAMissingMemberIsIgnored(t *testing.T) {
	town := newCrossroadsTown(t).AddRelation("from:sc via:c to:absent", "restriction=only_straight_on")

	assert.Equal(t, "scw", findPath(t, town, 's', 'w'))
}

// newDividedRoadTown has two carriageways, joined by a crossing at b and by a loop at the east end.
func newDividedRoadTown(t *testing.T) *mapdatatest.Map {
	return mapdatatest.New(t, `
		    x
		g-a-b---c
		|   |   |
		h-f-e---d`).AddRoads("gab bcde efh hg", "oneway=yes").AddRoads("be xb").
		AddRelation("from:gab via:be to:efh", "restriction=no_u_turn")
}

func TestRestrictionAlongAViaWayIsObeyed(t *testing.T) {
	assert.Equal(t, "abcdef", findPath(t, newDividedRoadTown(t), 'a', 'f'))
}

func TestRestrictionAlongAViaWaySparesOtherApproaches(t *testing.T) {
	assert.Equal(t, "xbef", findPath(t, newDividedRoadTown(t), 'x', 'f'))
}

func TestLongDetourBeatsAUTurn(t *testing.T) {
	town := mapdatatest.New(t, `
		  n-------------f
		w-c-------------e
		  s`).AddRoads("wc nc sc ce efn").AddRelation("from:sc via:c to:nc", "restriction=only_straight_on")

	assert.Equal(t, "scnfecw", findPath(t, town, 's', 'w'))
}

func TestUTurnIsMadeWhenThereIsNoOtherPath(t *testing.T) {
	town := mapdatatest.New(t, `
		  n
		w-c
		  s`).AddRoads("wc nc sc").AddRelation("from:sc via:c to:wc", "restriction=no_left_turn")

	assert.Equal(t, "scncw", findPath(t, town, 's', 'w'))
}

func TestEndPointsSnapToTheNearestPointOfAnEdge(t *testing.T) {
	town := mapdatatest.New(t, `
		  1   2
		a---------b`).AddRoads("ab")

	assert.InDelta(t, 4*mapdatatest.CellMeters, findRoute(t, town, '1', '2').Meters, 1)
}

func TestDestinationBehindTheOriginOnAOneWayEdgeNeedsALap(t *testing.T) {
	town := mapdatatest.New(t, `
		a-1-2-b
		d-----c`).AddRoads("ab bcda", "oneway=yes")

	assert.InDelta(t, 12*mapdatatest.CellMeters, findRoute(t, town, '2', '1').Meters, 1)
}

func TestEndPointSkipsARoadThatIsCutOffFromTheNetwork(t *testing.T) {
	town := mapdatatest.New(t, `
		a-b-c
		
		  x-y`).AddRoads("ab bc xy")

	assert.Equal(t, "ab", findPath(t, town, 'a', 'x'))
}

func TestOneWayExitIsADestinationButNotAnOrigin(t *testing.T) {
	town := mapdatatest.New(t, `a-b-c`).AddRoads("ab").AddRoads("bc", "oneway=yes")

	assert.Equal(t, "abc", findPath(t, town, 'a', 'c'))
	assert.Equal(t, "ba", findPath(t, town, 'c', 'a'))
}

func TestWayIsCutAtAMissingNode(t *testing.T) {
	town := mapdatatest.New(t, `
		a-b   d-e
		  |   |
		  f---g`).AddRoads("abcde bfgd")

	assert.Equal(t, detour, findPath(t, town, 'a', 'e'))
}

func TestRouteToTheOriginHasNoLength(t *testing.T) {
	actual := findRoute(t, newShortcutTown(t, "highway=residential"), 'b', 'b')

	assert.Zero(t, actual.Meters)
	assert.Len(t, actual.Line, 1)
}

func TestRouteNamesItsLongestStreet(t *testing.T) {
	town := mapdatatest.New(t, `a-b---c-d`).AddRoads("ab", "name=Mill Street").AddRoads("bc", "name=Harbour Road").AddRoads("cd")

	assert.Equal(t, "Harbour Road", findRoute(t, town, 'a', 'd').MainStreet)
}

func TestSpeedLimitInMilesSetsTheDuration(t *testing.T) {
	town := mapdatatest.New(t, `a-------------------b`).AddWay("ab", "highway=primary", "maxspeed=20 mph")

	assert.InDelta(t, 140, findRoute(t, town, 'a', 'b').Seconds, 1)
}

func TestPointOutsideTheMapHasNoRoute(t *testing.T) {
	town := mapdatatest.New(t, `a-b`).AddRoads("ab")
	router, inside, outside := buildRouter(t, town), town.GetPoint('a'), orb.Point{1, 1}

	_, originErr := router.FindRoute(outside, inside)
	_, destinationErr := router.FindRoute(inside, outside)

	require.ErrorIs(t, originErr, ErrOriginOutsideMap)
	require.ErrorIs(t, destinationErr, ErrDestinationOutsideMap)
}

func TestDistantIslandHasNoRoute(t *testing.T) {
	town := mapdatatest.New(t, `a-b-c                              x-y`).AddRoads("ab bc xy")

	_, err := buildRouter(t, town).FindRoute(town.GetPoint('a'), town.GetPoint('x'))

	require.ErrorIs(t, err, ErrNoRoute)
}
