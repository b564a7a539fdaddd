package routing

import (
	"net/http"
	"sync"

	"github.com/paulmach/orb"
	"github.com/tidwall/rtree"

	"aplomb/server/internal/problem"
)

// The reasons why a route does not exist.
var (
	ErrOriginOutsideMap      = problem.New(http.StatusUnprocessableEntity, "origin_outside_map", "the origin is outside the imported map")
	ErrDestinationOutsideMap = problem.New(http.StatusUnprocessableEntity, "destination_outside_map", "the destination is outside the imported map")
	ErrNoRoute               = problem.New(http.StatusUnprocessableEntity, "no_route", "no road for cars connects the origin to the destination")
)

// Router answers queries on one graph. It is safe for concurrent use.
type Router struct {
	graph       *Graph
	segmentTree rtree.RTreeG[int]
	// labelPool holds *[]label, one label per state.
	labelPool sync.Pool
}

// NewRouter indexes graph, which must not change afterwards.
func NewRouter(graph *Graph) *Router {
	router := &Router{graph: graph}
	router.labelPool.New = func() any { return new(make([]label, len(graph.States))) }
	for index, segment := range graph.Segments {
		bound := segment.Line.Bound()
		router.segmentTree.Insert(bound.Min, bound.Max, index)
	}
	return router
}

// FindRoute returns the fastest legal route between the points of the network nearest to from and to.
func (r *Router) FindRoute(from, to orb.Point) (Route, error) {
	origin, found := r.snapOrigin(from)
	if !found {
		return Route{}, r.explainSnapFailure(from, ErrOriginOutsideMap)
	}
	destination, found := r.snapDestination(to)
	if !found {
		return Route{}, r.explainSnapFailure(to, ErrDestinationOutsideMap)
	}
	return r.findRouteBetween(origin, destination)
}

func (r *Router) findRouteBetween(origin, destination location) (route Route, err error) {
	r.withSearch(origin, []location{destination}, func(s *search) {
		if spans, found := s.getSpans(0); found {
			route = r.graph.buildRoute(spans)
		} else {
			err = ErrNoRoute
		}
	})
	return route, err
}

// withSearch runs a search and passes it to read, which must not keep it.
func (r *Router) withSearch(origin location, destinations []location, read func(*search)) {
	labels := r.labelPool.Get().(*[]label)
	defer r.labelPool.Put(labels)
	clear(*labels)
	read(runSearch(r.graph, *labels, origin, destinations))
}

func (r *Router) explainSnapFailure(point orb.Point, errOutsideMap error) error {
	southWest, northEast := r.segmentTree.Bounds()
	if (orb.Bound{Min: southWest, Max: northEast}).Contains(point) {
		return ErrNoRoute
	}
	return errOutsideMap
}
