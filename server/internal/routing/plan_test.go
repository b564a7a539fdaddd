package routing

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/stat/combin"

	"aplomb/server/internal/mapdata/mapdatatest"
)

// findPlan plans stopNames from the node o, and also returns them in visiting order.
func findPlan(t *testing.T, town *mapdatatest.Map, hasOrigin bool, stopNames string) (Plan, string) {
	t.Helper()
	var origin *orb.Point
	if hasOrigin {
		origin = new(town.GetPoint('o'))
	}
	var stops []orb.Point
	for _, name := range stopNames {
		stops = append(stops, town.GetPoint(name))
	}
	plan, err := buildRouter(t, town).FindPlan(origin, stops)
	require.NoError(t, err)
	order := ""
	for _, visit := range plan.Visits {
		order += string(stopNames[visit.StopIndex])
	}
	return plan, order
}

func TestPlanDoesNotSimplyTakeTheNearestStop(t *testing.T) {
	town := mapdatatest.New(t, `a--o-b---c----d`).AddRoads("aobcd")

	_, actual := findPlan(t, town, true, "dbac")

	assert.Equal(t, "abcd", actual)
}

func TestPlanFollowsOneWayStreets(t *testing.T) {
	town := mapdatatest.New(t, `
		o-----a
		c-----b`).AddRoads("oab bco", "oneway=yes")

	_, actual := findPlan(t, town, true, "cba")

	assert.Equal(t, "abc", actual)
}

func TestEachLegStartsAtThePreviousStop(t *testing.T) {
	plan, _ := findPlan(t, mapdatatest.New(t, `o-a---b`).AddRoads("oab"), true, "ba")

	assert.InDelta(t, 2*mapdatatest.CellMeters, plan.Visits[0].Leg.Meters, 1)
	assert.InDelta(t, 4*mapdatatest.CellMeters, plan.Visits[1].Leg.Meters, 1)
}

func TestPlanWithoutAnOriginStartsAtAnEndAndHasNoFirstLeg(t *testing.T) {
	plan, actual := findPlan(t, mapdatatest.New(t, `a-b-c`).AddRoads("abc"), false, "bac")

	assert.Contains(t, []string{"abc", "cba"}, actual)
	assert.Nil(t, plan.Visits[0].Leg)
}

func TestPlanListsAnUnreachableStopAndVisitsTheRest(t *testing.T) {
	town := mapdatatest.New(t, `o-a-b                              x`).AddRoads("oab")

	plan, actual := findPlan(t, town, true, "bxa")

	assert.Equal(t, "ab", actual)
	assert.Equal(t, []int{1}, plan.UnreachableIndexes)
}

func TestPlanWithNoReachableStopHasNoVisits(t *testing.T) {
	plan, _ := findPlan(t, mapdatatest.New(t, `o-a                              x`).AddRoads("oa"), true, "x")

	assert.Equal(t, Plan{UnreachableIndexes: []int{0}}, plan)
}

func TestVisitOrderIsWithinOnePercentOfTheBestPermutation(t *testing.T) {
	const stopCount = 7
	random := rand.New(rand.NewPCG(3, 4))
	permutations := combin.Permutations(stopCount, stopCount)
	for range 50 {
		matrix := newRandomCosts(random, stopCount)
		expected := math.Inf(1)
		for _, order := range permutations {
			expected = min(expected, matrix.sumCost(order))
		}

		actual := matrix.findVisitOrder()

		require.ElementsMatch(t, permutations[0], actual)
		require.InEpsilon(t, expected, matrix.sumCost(actual), 0.01)
	}
}

// newRandomCosts scales each distance by a detour factor that differs by direction.
func newRandomCosts(random *rand.Rand, stopCount int) costMatrix {
	points := make([]orb.Point, stopCount)
	for index := range points {
		points[index] = orb.Point{1000 * random.Float64(), 1000 * random.Float64()}
	}
	getCosts := func(from orb.Point) (costs []float64) {
		for _, to := range points {
			costs = append(costs, math.Hypot(to[0]-from[0], to[1]-from[1])*(1+random.Float64()/2))
		}
		return costs
	}
	matrix := costMatrix{fromOrigin: getCosts(orb.Point{500, 500})}
	for _, from := range points {
		matrix.between = append(matrix.between, getCosts(from))
	}
	return matrix
}
