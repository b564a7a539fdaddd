package routing

import (
	"context"
	"math"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/twpayne/go-polyline"
	"gorm.io/gorm"

	"aplomb/server/internal/mapdata"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

// Service routes on the map that the database holds. Every role can use it.
type Service struct {
	routers *mapdata.Cache[*Router]
}

// NewService returns a service that loads the map on first use.
func NewService(db *gorm.DB) *Service {
	return &Service{routers: mapdata.NewCache(db, loadRouter)}
}

// GetRoute returns the fastest route between two "lat,lon" pairs.
func (s *Service) GetRoute(ctx context.Context, from, to string) (openapi.Route, error) {
	origin, err := parseCoordinatePair("from", from)
	if err != nil {
		return openapi.Route{}, err
	}
	destination, err := parseCoordinatePair("to", to)
	if err != nil {
		return openapi.Route{}, err
	}
	router, err := s.routers.Get(ctx)
	if err != nil {
		return openapi.Route{}, err
	}
	route, err := router.FindRoute(origin, destination)
	if err != nil {
		return openapi.Route{}, err
	}
	return route.toAPI(), nil
}

// ComputePlan returns input's stops in a short visiting order.
func (s *Service) ComputePlan(ctx context.Context, input openapi.RoutePlanInput) (openapi.RoutePlan, error) {
	var origin *orb.Point
	if input.Origin != nil {
		origin = &orb.Point{input.Origin.Lon, input.Origin.Lat}
	}
	points := make([]orb.Point, len(input.Stops))
	isListed := map[uuid.UUID]bool{}
	for index, stop := range input.Stops {
		if isListed[stop.ID] {
			return openapi.RoutePlan{}, problem.InvalidField("stops."+strconv.Itoa(index)+".id", "duplicate", "repeats the id of an earlier stop")
		}
		points[index], isListed[stop.ID] = orb.Point{stop.Lon, stop.Lat}, true
	}

	router, err := s.routers.Get(ctx)
	if err != nil {
		return openapi.RoutePlan{}, err
	}
	plan, err := router.FindPlan(origin, points)
	if err != nil {
		return openapi.RoutePlan{}, err
	}

	result := openapi.RoutePlan{Stops: []openapi.RoutePlanStop{}, UnreachableStopIds: []uuid.UUID{}}
	for _, visit := range plan.Visits {
		stop := openapi.RoutePlanStop{ID: input.Stops[visit.StopIndex].ID}
		if visit.Leg != nil {
			stop.Leg = new(visit.Leg.toAPI())
		}
		result.Stops = append(result.Stops, stop)
	}
	for _, index := range plan.UnreachableIndexes {
		result.UnreachableStopIds = append(result.UnreachableStopIds, input.Stops[index].ID)
	}
	return result, nil
}

func parseCoordinatePair(parameterName, pair string) (orb.Point, error) {
	latText, lonText, _ := strings.Cut(pair, ",")
	lat, latErr := strconv.ParseFloat(strings.TrimSpace(latText), 64)
	lon, lonErr := strconv.ParseFloat(strings.TrimSpace(lonText), 64)
	point := orb.Point{lon, lat}
	if latErr != nil || lonErr != nil || !mapdata.IsValidPoint(point) {
		return orb.Point{}, problem.InvalidField(parameterName, "invalid", "must be lat,lon with lat from -90 to 90 and lon from -180 to 180")
	}
	return point, nil
}

func (r Route) toAPI() openapi.Route {
	coordinates := make([][]float64, len(r.Line))
	for index, point := range r.Line {
		coordinates[index] = []float64{point.Lat(), point.Lon()}
	}
	route := openapi.Route{
		DistanceMeters:  int(math.Round(r.Meters)),
		DurationSeconds: int(math.Round(r.Seconds)),
		Polyline:        string(polyline.EncodeCoords(coordinates)),
	}
	if r.MainStreet != "" {
		route.MainStreet = &r.MainStreet
	}
	return route
}
