package api_test

import (
	"fmt"
	"io"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/mapdata/mapdatatest"
	"aplomb/server/internal/mapimport"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
)

func newMillStreetMap(t *testing.T) *mapdatatest.Map {
	return mapdatatest.New(t, `a---b---c`).AddRoads("abc", "name=Mill Street").
		TagNode('b', "addr:street=Mill Street", "addr:housenumber=52", "addr:city=Port-Lumière")
}

func importMap(t testing.TB, server *apitest.Server, path string) {
	_, err := mapimport.Import(t.Context(), server.DB, path, mapimport.Options{Force: true, Progress: io.Discard, Now: time.Now})
	require.NoError(t, err)
}

func newServerWithMap(t *testing.T) (*apitest.Server, *mapdatatest.Map) {
	server, town := apitest.NewServer(t), newMillStreetMap(t)
	importMap(t, server, town.WriteFile())
	return server, town
}

func buildRoutePath(town *mapdatatest.Map, from, to rune) string {
	origin, destination := town.GetPoint(from), town.GetPoint(to)
	return fmt.Sprintf("/route?from=%f,%f&to=%f,%f", origin.Lat(), origin.Lon(), destination.Lat(), destination.Lon())
}

func newPlanStop(town *mapdatatest.Map, name rune) openapi.RoutePlanStopInput {
	return openapi.RoutePlanStopInput{ID: uuid.New(), Lat: town.GetPoint(name).Lat(), Lon: town.GetPoint(name).Lon()}
}

func geocodeLabels(client *apitest.Client, text string) []string {
	labels := []string{}
	for _, item := range apitest.Decode[openapi.AddressSuggestionList](client.Get("/geocode?q="+url.QueryEscape(text)), http.StatusOK).Items {
		labels = append(labels, item.Label)
	}
	return labels
}

func TestMapOperationsAreOpenToEveryRoleAndNobodyElse(t *testing.T) {
	server, town := newServerWithMap(t)
	getStatuses := func(client *apitest.Client) []int {
		plan := openapi.RoutePlanInput{Stops: []openapi.RoutePlanStopInput{newPlanStop(town, 'a')}}
		return []int{client.Get("/geocode?q=mill").Status, client.Get(buildRoutePath(town, 'a', 'c')).Status, client.Post("/route-plans", plan).Status}
	}

	for _, role := range apitest.Roles {
		assert.Equal(t, []int{200, 200, 200}, getStatuses(server.GetClient(role)), "role %s", role)
	}
	assert.Equal(t, []int{401, 401, 401}, getStatuses(server.Anonymous))
}

func TestGeocodeFindsAnAddressOfTheMap(t *testing.T) {
	server, _ := newServerWithMap(t)

	assert.Equal(t, []string{"52 Mill Street, Port-Lumière"}, geocodeLabels(server.Control, "52 mill st"))
}

func TestGeocodeFindsPinnedRegisterAddressesWithoutAMap(t *testing.T) {
	server := apitest.NewServer(t)
	server.AddProperty(func(row *property.Property) { row.Address = "3 Allée des Mimosas" })
	server.AddProperty(func(row *property.Property) { row.Address, row.Lat, row.Lon = "3 Rue des Mimosas", nil, nil })

	for _, query := range []string{"3 allee des mimosas", "Mimossas 3", "3 all mim", "mimosas"} {
		assert.Equal(t, []string{"3 Allée des Mimosas"}, geocodeLabels(server.Control, query), "query %q", query)
	}
}

func TestGeocodeTreatsOperatorsAsText(t *testing.T) {
	server, _ := newServerWithMap(t)

	for _, query := range []string{`52 mill' | !(:* \`, "52 %mill_ <-> &"} {
		assert.Equal(t, []string{"52 Mill Street, Port-Lumière"}, geocodeLabels(server.Control, query), "query %q", query)
	}
}

func TestRouteHasItsDistanceTimeAndPath(t *testing.T) {
	server, town := newServerWithMap(t)

	actual := apitest.Decode[openapi.Route](server.Control.Get(buildRoutePath(town, 'a', 'c')), http.StatusOK)

	assert.Equal(t, 400, actual.DistanceMeters)
	assert.Equal(t, 55, actual.DurationSeconds)
	coordinates, _, err := polyline.DecodeCoords([]byte(actual.Polyline))
	require.NoError(t, err)
	assert.InDeltaSlice(t, []float64{town.GetPoint('c').Lat(), town.GetPoint('c').Lon()}, coordinates[len(coordinates)-1], 0.00001)
}

func TestRouteRefusesMalformedCoordinates(t *testing.T) {
	server := apitest.NewServer(t)

	for _, from := range []string{"43.3", "43.3,5.3,1", "91,0", "0,181", "NaN,0", "north,east"} {
		actual := server.Control.Get("/route?to=0,0&from=" + from).GetFieldCodes()

		assert.Equal(t, map[string]string{"from": "invalid"}, actual, "from %q", from)
	}
}

func TestRouteWithoutAMapSaysSo(t *testing.T) {
	apitest.NewServer(t).Control.Get("/route?from=0,0&to=0,0").RequireProblem(http.StatusConflict, "map_not_imported")
}

func TestRouteOutsideTheMapSaysSo(t *testing.T) {
	server, _ := newServerWithMap(t)

	server.Control.Get("/route?from=0,0&to=90,180").RequireProblem(http.StatusUnprocessableEntity, "destination_outside_map")
}

func TestRunningReplicaServesANewMapFromItsNextRequest(t *testing.T) {
	server, town := newServerWithMap(t)
	replica := *server.Control
	_, replica.BaseURL = server.StartReplica()
	require.NotEmpty(t, geocodeLabels(&replica, "mill"))
	replica.Get(buildRoutePath(town, 'a', 'c')).RequireStatus(http.StatusOK)

	importMap(t, server, mapdatatest.New(t, `a---b---c`).AddRoads("abc", "name=Harbour Road").WriteFile())

	assert.Empty(t, geocodeLabels(&replica, "mill"))
	assert.Equal(t, new("Harbour Road"), apitest.Decode[openapi.Route](replica.Get(buildRoutePath(town, 'a', 'c')), http.StatusOK).MainStreet)
}

func TestRoutePlanOrdersStopsAndListsTheUnreachable(t *testing.T) {
	server, town := newServerWithMap(t)
	near, far, outside := newPlanStop(town, 'b'), newPlanStop(town, 'c'), openapi.RoutePlanStopInput{ID: uuid.New(), Lat: 50}
	input := openapi.RoutePlanInput{Origin: &openapi.Position{}, Stops: []openapi.RoutePlanStopInput{far, outside, near}}

	actual := apitest.Decode[openapi.RoutePlan](server.Control.Post("/route-plans", input), http.StatusOK)

	require.Len(t, actual.Stops, 2)
	assert.Equal(t, []uuid.UUID{near.ID, far.ID}, []uuid.UUID{actual.Stops[0].ID, actual.Stops[1].ID})
	assert.Equal(t, []uuid.UUID{outside.ID}, actual.UnreachableStopIds)
}

func TestRoutePlanTakesAtMost25Stops(t *testing.T) {
	server, town := newServerWithMap(t)
	var stops []openapi.RoutePlanStopInput
	for range 26 {
		stops = append(stops, newPlanStop(town, 'b'))
	}

	server.Control.Post("/route-plans", openapi.RoutePlanInput{Stops: stops[:25]}).RequireStatus(http.StatusOK)
	assert.Contains(t, server.Control.Post("/route-plans", openapi.RoutePlanInput{Stops: stops}).GetFieldCodes(), "stops")
}

func TestRoutePlanRefusesARepeatedStop(t *testing.T) {
	server, town := newServerWithMap(t)
	stop := newPlanStop(town, 'b')

	actual := server.Control.Post("/route-plans", openapi.RoutePlanInput{Stops: []openapi.RoutePlanStopInput{stop, stop}}).GetFieldCodes()

	assert.Equal(t, map[string]string{"stops.1.id": "duplicate"}, actual)
}
