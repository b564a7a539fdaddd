package routing

import (
	"cmp"

	"github.com/paulmach/orb/geo"
	"github.com/paulmach/osm"

	"aplomb/server/internal/mapdata"
)

// roadNetwork holds the car roads of an extract, split into segments, while a Graph is built.
type roadNetwork struct {
	segments []Segment
	// rules is indexed like segments.
	rules []roadRules
	// outgoingEdges is indexed by junction. Like edgesByWay, it omits closed directions.
	outgoingEdges   [][]edgeID
	edgesByWay      map[osm.WayID][]edgeID
	junctionsByNode map[osm.NodeID]int32
}

// roadPiece is a run of a way's nodes that the extract contains in full.
type roadPiece struct {
	way     mapdata.Way
	rules   roadRules
	nodeIDs []osm.NodeID
}

func splitRoads(extract *mapdata.Extract) *roadNetwork {
	pieces := findRoadPieces(extract)
	useCounts := map[osm.NodeID]int{}
	for _, piece := range pieces {
		for _, id := range piece.nodeIDs {
			useCounts[id]++
		}
	}

	roads := &roadNetwork{edgesByWay: map[osm.WayID][]edgeID{}, junctionsByNode: map[osm.NodeID]int32{}}
	for _, piece := range pieces {
		start := 0
		for end := 1; end < len(piece.nodeIDs); end++ {
			id := piece.nodeIDs[end]
			isLast := end == len(piece.nodeIDs)-1
			if isLast || useCounts[id] > 1 || getBarrierAccess(extract.GetNodeTags(id)) != accessPublic {
				roads.addSegment(extract, piece, piece.nodeIDs[start:end+1])
				start = end
			}
		}
	}
	return roads
}

// findRoadPieces cuts a way at each missing node, so that no segment spans road of unknown shape.
func findRoadPieces(extract *mapdata.Extract) []roadPiece {
	var pieces []roadPiece
	for _, way := range extract.Ways {
		rules, isUsable := getRoadRules(way.Tags)
		if !isUsable {
			continue
		}
		var run []osm.NodeID
		endRun := func() {
			if len(run) > 1 {
				pieces = append(pieces, roadPiece{way, rules, run})
			}
			run = nil
		}
		for _, id := range way.NodeIDs {
			if _, found := extract.GetPoint(id); !found {
				endRun()
			} else if len(run) == 0 || run[len(run)-1] != id {
				run = append(run, id)
			}
		}
		endRun()
	}
	return pieces
}

func (r *roadNetwork) addSegment(extract *mapdata.Extract, piece roadPiece, nodeIDs []osm.NodeID) {
	line := extract.GetLine(nodeIDs)
	segment := Segment{
		Line:       line,
		Meters:     geo.LengthHaversine(line),
		StreetName: cmp.Or(piece.way.Tags.Find("name"), piece.way.Tags.Find("ref")),
	}
	rules := piece.rules
	for end, id := range [2]osm.NodeID{nodeIDs[0], nodeIDs[len(nodeIDs)-1]} {
		barrierAccess := getBarrierAccess(extract.GetNodeTags(id))
		if barrierAccess == accessDenied {
			// Each side of the barrier gets a junction of its own, which makes it a dead end.
			segment.Junctions[end] = r.addJunction()
		} else {
			segment.Junctions[end] = r.getOrAddJunction(id)
		}
		if barrierAccess == accessDestinationOnly {
			rules.isDestinationOnly = true
		}
	}

	for direction, isOpen := range rules.isOpen {
		if isOpen {
			edge, start := newEdgeID(len(r.segments), direction), segment.Junctions[direction]
			r.outgoingEdges[start] = append(r.outgoingEdges[start], edge)
			r.edgesByWay[piece.way.ID] = append(r.edgesByWay[piece.way.ID], edge)
		}
	}
	r.segments = append(r.segments, segment)
	r.rules = append(r.rules, rules)
}

func (r *roadNetwork) addJunction() int32 {
	r.outgoingEdges = append(r.outgoingEdges, nil)
	return int32(len(r.outgoingEdges) - 1)
}

func (r *roadNetwork) getOrAddJunction(id osm.NodeID) int32 {
	junction, found := r.junctionsByNode[id]
	if !found {
		junction = r.addJunction()
		r.junctionsByNode[id] = junction
	}
	return junction
}

func (r *roadNetwork) getEndJunction(edge edgeID) int32 {
	return r.segments[edge.getSegmentIndex()].Junctions[edge.getOpposite().getDirection()]
}

func (r *roadNetwork) getSeconds(edge edgeID) float32 {
	index := edge.getSegmentIndex()
	return float32(r.segments[index].Meters / r.rules[index].metersPerSecond)
}

// getNextEdges returns the edges that leave the end of edge, and none if edge is closed.
func (r *roadNetwork) getNextEdges(edge edgeID) []edgeID {
	if !r.rules[edge.getSegmentIndex()].isOpen[edge.getDirection()] {
		return nil
	}
	return r.outgoingEdges[r.getEndJunction(edge)]
}
