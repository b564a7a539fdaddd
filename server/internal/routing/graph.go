// Package routing finds legal car routes, and short visiting orders, on the imported map.
package routing

import (
	"errors"

	"github.com/paulmach/orb"

	"aplomb/server/internal/mapdata"
)

// Graph is the road network in the form that a search needs. Its exported fields are what is stored:
// increment graphFormat after changing them or their meaning.
type Graph struct {
	Segments []Segment
	// States begins with one state per edge, at that edge's index. The rest track a car's
	// progress along a turn restriction that spans several edges.
	States []State
	// Landmarks is indexed by junction.
	Landmarks []LandmarkTimes
}

// Segment is the part of a way between two junctions.
type Segment struct {
	Line       orb.LineString
	Meters     float64
	StreetName string
	// Junctions holds the junctions at the start and at the end of Line.
	Junctions [2]int32
	// CanStart and CanEnd say, by direction, whether a car can get from this segment to the main
	// network, and from the main network to this segment.
	CanStart [2]bool
	CanEnd   [2]bool
}

// State is a car at the end of an edge.
type State struct {
	Edge        edgeID
	EndJunction int32
	Zone        zoneID
	// Seconds is the time to drive the whole edge.
	Seconds float32
	// Next lists the states that a legal turn leads to, U-turns included.
	Next []int32
}

// edgeID identifies a segment driven in one direction.
type edgeID int32

// Directions along a segment.
const (
	forward  = 0
	backward = 1
)

func newEdgeID(segmentIndex, direction int) edgeID { return edgeID(2*segmentIndex + direction) }

func (e edgeID) getSegmentIndex() int { return int(e / 2) }
func (e edgeID) getDirection() int    { return int(e % 2) }
func (e edgeID) getOpposite() edgeID  { return e ^ 1 }

func (g *Graph) getSegment(edge edgeID) *Segment { return &g.Segments[edge.getSegmentIndex()] }

func (g *Graph) getStartJunction(edge edgeID) int32 {
	return g.getSegment(edge).Junctions[edge.getDirection()]
}

// BuildGraph turns an extract's roads, barriers and turn restrictions into a graph.
func BuildGraph(extract *mapdata.Extract) (*Graph, error) {
	roads := splitRoads(extract)
	graph := &Graph{
		Segments: roads.segments,
		States:   buildStates(roads, findForbiddenPaths(roads, extract.Relations)),
	}
	mainStates := findMainStates(graph, roads)
	if len(mainStates) == 0 {
		return nil, errors.New("the extract contains no network of public roads for cars")
	}
	assignZones(graph, roads, mainStates)
	markEndPoints(graph, mainStates)
	graph.Landmarks = computeLandmarks(graph, roads, mainStates)
	return graph, nil
}
