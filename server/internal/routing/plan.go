package routing

import (
	"runtime"

	"github.com/paulmach/orb"
	"golang.org/x/sync/errgroup"
)

// Visit is one stop of a Plan.
type Visit struct {
	// StopIndex is the stop's index in the request.
	StopIndex int
	// Leg is the drive to the stop. It is nil for the first visit of a plan without an origin.
	Leg *Route
}

// Plan is a visiting order.
type Plan struct {
	Visits []Visit
	// UnreachableIndexes lists the stops that no road is near.
	UnreachableIndexes []int
}

// FindPlan orders stops into a short drive that starts at origin or, if that is nil, at any of them.
func (r *Router) FindPlan(origin *orb.Point, stops []orb.Point) (Plan, error) {
	var start *location
	if origin != nil {
		snapped, found := r.snapOrigin(*origin)
		if !found {
			return Plan{}, r.explainSnapFailure(*origin, ErrOriginOutsideMap)
		}
		start = &snapped
	}

	var plan Plan
	var stopIndexes []int
	var arrivals, departures []location
	for index, point := range stops {
		arrival, canArrive := r.snapDestination(point)
		departure, canDepart := r.snapOrigin(point)
		if canArrive && canDepart {
			stopIndexes, arrivals, departures = append(stopIndexes, index), append(arrivals, arrival), append(departures, departure)
		} else {
			plan.UnreachableIndexes = append(plan.UnreachableIndexes, index)
		}
	}

	for _, index := range r.computeCosts(start, departures, arrivals).findVisitOrder() {
		visit := Visit{StopIndex: stopIndexes[index]}
		if start != nil {
			leg, err := r.findRouteBetween(*start, arrivals[index])
			if err != nil {
				return Plan{}, err
			}
			visit.Leg = &leg
		}
		plan.Visits = append(plan.Visits, visit)
		start = &departures[index]
	}
	return plan, nil
}

// computeCosts runs one search from each starting point to all the arrivals.
func (r *Router) computeCosts(origin *location, departures, arrivals []location) costMatrix {
	matrix := costMatrix{fromOrigin: make([]float64, len(arrivals)), between: make([][]float64, len(departures))}
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	fillRow := func(from location, row []float64) {
		group.Go(func() error {
			r.withSearch(from, arrivals, func(s *search) {
				for index, arrival := range s.arrivals {
					row[index] = arrival.cost
				}
			})
			return nil
		})
	}
	if origin != nil && len(arrivals) > 0 {
		fillRow(*origin, matrix.fromOrigin)
	}
	for index, departure := range departures {
		matrix.between[index] = make([]float64, len(arrivals))
		fillRow(departure, matrix.between[index])
	}
	_ = group.Wait() // No search returns an error.
	return matrix
}
