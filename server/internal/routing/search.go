package routing

import (
	"math"
	"slices"
)

const (
	// uTurnCost exceeds the time in seconds of any detour, so a U-turn is the last resort.
	uTurnCost = 100_000
	// noState is the predecessor of a route's first state.
	noState = -1
)

// label is what a search knows about a state. Its zero value means that the state has not been reached.
type label struct {
	cost                 float64
	previous             int32
	isReached, isSettled bool
	// hasDestination is set on an edge's own state when a destination lies on that edge.
	hasDestination bool
}

// arrival is the best known way to a destination: from the state previous to the position end.
type arrival struct {
	cost     float64
	previous int32
	end      edgePosition
}

// search is one run of A* from an origin to one or more destinations.
type search struct {
	graph        *Graph
	origin       location
	destinations []location
	// labels is indexed by state, and arrivals like destinations.
	labels   []label
	arrivals []arrival

	queue            stateQueue
	destinationTimes *LandmarkTimes
	worstArrivalCost float64
}

// runSearch finds the cheapest legal path to each destination. labels must be zeroed.
func runSearch(graph *Graph, labels []label, origin location, destinations []location) *search {
	s := &search{
		graph: graph, origin: origin, destinations: destinations, labels: labels,
		destinationTimes: graph.combineLandmarkTimes(destinations),
		worstArrivalCost: math.Inf(1),
	}
	for _, destination := range destinations {
		s.arrivals = append(s.arrivals, arrival{cost: math.Inf(1)})
		for _, position := range destination.positions {
			labels[position.edge].hasDestination = true
		}
	}
	for _, position := range origin.positions {
		s.enterEdge(int32(position.edge), noState, 0, position.fraction)
	}
	for len(s.queue) > 0 {
		entry := s.queue.pop()
		if entry.priority >= s.worstArrivalCost {
			break
		}
		if !labels[entry.state].isSettled {
			labels[entry.state].isSettled = true
			s.expand(entry.state)
		}
	}
	return s
}

func (s *search) expand(stateIndex int32) {
	state := &s.graph.States[stateIndex]
	for _, nextIndex := range state.Next {
		next := &s.graph.States[nextIndex]
		if next.Zone != state.Zone && !s.canCross(state.Zone, next.Zone) {
			continue
		}
		cost := s.labels[stateIndex].cost
		if next.Edge == state.Edge.getOpposite() {
			cost += uTurnCost
		}
		s.enterEdge(nextIndex, stateIndex, cost, 0)
	}
}

// canCross lets a route leave only the origin's zone and enter only a destination's, besides the main one.
func (s *search) canCross(from, to zoneID) bool {
	canLeave := from == mainZone || from == s.origin.zone
	canEnter := to == mainZone || slices.ContainsFunc(s.destinations, func(l location) bool { return l.zone == to })
	return canLeave && canEnter
}

// enterEdge drives along a state's edge, starting at startFraction with cost already spent.
func (s *search) enterEdge(stateIndex, previous int32, cost, startFraction float64) {
	state := &s.graph.States[stateIndex]
	if s.labels[state.Edge].hasDestination {
		s.recordArrivals(state, previous, cost, startFraction)
	}
	cost += (1 - startFraction) * float64(state.Seconds)
	if label := &s.labels[stateIndex]; !label.isReached || (!label.isSettled && cost < label.cost) {
		label.cost, label.previous, label.isReached = cost, previous, true
		s.queue.push(queueEntry{cost + s.graph.Landmarks[state.EndJunction].estimateSeconds(s.destinationTimes), stateIndex})
	}
}

func (s *search) recordArrivals(state *State, previous int32, cost, startFraction float64) {
	s.worstArrivalCost = 0
	for index, destination := range s.destinations {
		for _, end := range destination.positions {
			total := cost + (end.fraction-startFraction)*float64(state.Seconds)
			if end.edge == state.Edge && end.fraction >= startFraction && total < s.arrivals[index].cost {
				s.arrivals[index] = arrival{total, previous, end}
			}
		}
		s.worstArrivalCost = max(s.worstArrivalCost, s.arrivals[index].cost)
	}
}

// getSpans returns the path to a destination, and false if there is none.
func (s *search) getSpans(destinationIndex int) ([]edgeSpan, bool) {
	arrival := s.arrivals[destinationIndex]
	if math.IsInf(arrival.cost, 1) {
		return nil, false
	}
	spans := []edgeSpan{{arrival.end.edge, 0, arrival.end.fraction}}
	for state := arrival.previous; state != noState; state = s.labels[state].previous {
		spans = append(spans, edgeSpan{s.graph.States[state].Edge, 0, 1})
	}
	slices.Reverse(spans)
	for _, start := range s.origin.positions {
		if start.edge == spans[0].edge {
			spans[0].startFraction = start.fraction
		}
	}
	return spans, true
}
