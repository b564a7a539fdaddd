package routing

import "slices"

// minimumGain is the saving in seconds below which an order does not count as shorter.
const minimumGain = 0.001

// costMatrix holds driving times, which differ by direction.
type costMatrix struct {
	// fromOrigin[stop] is all zeros when the drive can start at any stop.
	fromOrigin []float64
	// between is indexed by the stop left, then by the stop reached.
	between [][]float64
}

// findVisitOrder returns the indexes of the stops in a short order that ends anywhere. It improves a
// nearest-neighbour order from each possible first stop, and keeps the best.
func (m costMatrix) findVisitOrder() []int {
	var best []int
	for first := range m.between {
		order := m.improveOrder(m.buildNearestNeighbourOrder(first))
		if best == nil || m.sumCost(order) < m.sumCost(best)-minimumGain {
			best = order
		}
	}
	return best
}

func (m costMatrix) sumCost(order []int) float64 {
	total := m.fromOrigin[order[0]]
	for index := 1; index < len(order); index++ {
		total += m.between[order[index-1]][order[index]]
	}
	return total
}

func (m costMatrix) buildNearestNeighbourOrder(first int) []int {
	order := []int{first}
	for len(order) < len(m.between) {
		costs, nearest := m.between[order[len(order)-1]], -1
		for stop, cost := range costs {
			if !slices.Contains(order, stop) && (nearest < 0 || cost < costs[nearest]) {
				nearest = stop
			}
		}
		order = append(order, nearest)
	}
	return order
}

// improveOrder reverses a run of stops (2-opt) or swaps two adjacent runs (3-opt) until neither saves time.
func (m costMatrix) improveOrder(order []int) []int {
	cost, candidate := m.sumCost(order), make([]int, len(order))
	hasImproved := true
	keepIfShorter := func() {
		if candidateCost := m.sumCost(candidate); candidateCost < cost-minimumGain {
			copy(order, candidate)
			cost, hasImproved = candidateCost, true
		}
	}
	for hasImproved {
		hasImproved = false
		for start := range order {
			for end := start + 2; end <= len(order); end++ {
				copy(candidate, order)
				slices.Reverse(candidate[start:end])
				keepIfShorter()
				for middle := start + 1; middle < end; middle++ {
					copy(candidate, order)
					movedCount := copy(candidate[start:], order[middle:end])
					copy(candidate[start+movedCount:], order[start:middle])
					keepIfShorter()
				}
			}
		}
	}
	return order
}
