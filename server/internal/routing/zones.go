package routing

import (
	"cmp"
	"slices"

	"gonum.org/v1/gonum/graph"
	"gonum.org/v1/gonum/graph/simple"
	"gonum.org/v1/gonum/graph/topo"
)

// zoneID identifies the main network, or a connected group of the segments outside it:
// destination-only ways and whatever lies behind them. A route can use such a group only at its ends.
type zoneID int32

const mainZone zoneID = 0

// findMainStates returns the largest set of states on public roads that can all reach each other.
func findMainStates(roadGraph *Graph, roads *roadNetwork) []int32 {
	isPublic := func(state int32) bool {
		return !roads.rules[roadGraph.States[state].Edge.getSegmentIndex()].isDestinationOnly
	}
	turns := simple.NewDirectedGraph()
	for index, state := range roadGraph.States {
		for _, next := range state.Next {
			if int32(index) != next && isPublic(int32(index)) && isPublic(next) {
				turns.SetEdge(simple.Edge{F: simple.Node(index), T: simple.Node(next)})
			}
		}
	}

	var largest []graph.Node
	for _, component := range sortComponents(topo.TarjanSCC(turns)) {
		if len(component) > max(1, len(largest)) {
			largest = component
		}
	}
	mainStates := make([]int32, len(largest))
	for index, node := range largest {
		mainStates[index] = int32(node.ID())
	}
	return mainStates
}

// sortComponents orders components and their nodes by ID. gonum's own order varies between runs.
func sortComponents(components [][]graph.Node) [][]graph.Node {
	compareNodes := func(a, b graph.Node) int { return cmp.Compare(a.ID(), b.ID()) }
	for _, component := range components {
		slices.SortFunc(component, compareNodes)
	}
	slices.SortFunc(components, func(a, b []graph.Node) int { return compareNodes(a[0], b[0]) })
	return components
}

// assignZones groups the segments outside the main network that meet away from it.
func assignZones(roadGraph *Graph, roads *roadNetwork, mainStates []int32) {
	isMainSegment := make([]bool, len(roads.segments))
	isMainJunction := make([]bool, len(roads.outgoingEdges))
	for _, state := range mainStates {
		isMainSegment[roadGraph.States[state].Edge.getSegmentIndex()] = true
		isMainJunction[roadGraph.States[state].EndJunction] = true
	}

	contacts := simple.NewUndirectedGraph()
	segmentsByJunction := map[int32]int{}
	for index, segment := range roads.segments {
		if isMainSegment[index] {
			continue
		}
		contacts.AddNode(simple.Node(index))
		for _, junction := range segment.Junctions {
			if other, found := segmentsByJunction[junction]; found && other != index && !isMainJunction[junction] {
				contacts.SetEdge(simple.Edge{F: simple.Node(other), T: simple.Node(index)})
			}
			segmentsByJunction[junction] = index
		}
	}

	zonesBySegment := make([]zoneID, len(roads.segments))
	for index, component := range sortComponents(topo.ConnectedComponents(contacts)) {
		for _, node := range component {
			zonesBySegment[node.ID()] = mainZone + 1 + zoneID(index)
		}
	}
	for index := range roadGraph.States {
		state := &roadGraph.States[index]
		state.Zone = zonesBySegment[state.Edge.getSegmentIndex()]
	}
}

// markEndPoints sets CanStart and CanEnd, so that a route exists from any start to any end.
func markEndPoints(roadGraph *Graph, mainStates []int32) {
	states := roadGraph.States
	successors := make([][]int32, len(states))
	predecessors := make([][]int32, len(states))
	for index, state := range states {
		for _, next := range state.Next {
			isSameZone := state.Zone == states[next].Zone
			if isSameZone || state.Zone == mainZone {
				successors[index] = append(successors[index], next)
			}
			if isSameZone || states[next].Zone == mainZone {
				predecessors[next] = append(predecessors[next], int32(index))
			}
		}
	}

	for _, state := range findReachable(mainStates, successors) {
		edge := states[state].Edge
		roadGraph.getSegment(edge).CanEnd[edge.getDirection()] = true
	}
	for _, state := range findReachable(mainStates, predecessors) {
		edge := states[state].Edge
		roadGraph.getSegment(edge).CanStart[edge.getDirection()] = true
	}
}

func findReachable(sources []int32, neighbours [][]int32) []int32 {
	isVisited := make([]bool, len(neighbours))
	var reached []int32
	visit := func(states []int32) {
		for _, state := range states {
			if !isVisited[state] {
				isVisited[state] = true
				reached = append(reached, state)
			}
		}
	}
	visit(sources)
	for index := 0; index < len(reached); index++ {
		visit(neighbours[reached[index]])
	}
	return reached
}
