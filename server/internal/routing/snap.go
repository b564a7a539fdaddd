package routing

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// snapRadiiMeters are tried in turn. A point with no usable road within the last has no route.
var snapRadiiMeters = []float64{60, 250, 1000}

const (
	// tieMeters is the margin within which segments count as equally near, as they are at a junction.
	tieMeters       = 0.05
	metersPerDegree = orb.EarthRadius * math.Pi / 180
)

// edgePosition is a point on an edge, as a fraction of its length in the direction of travel.
type edgePosition struct {
	edge     edgeID
	fraction float64
}

// location is one point of the road network, on every edge that passes through it in one zone.
type location struct {
	positions []edgePosition
	zone      zoneID
}

// projection is the point of a segment that is nearest to another point.
type projection struct {
	segmentIndex   int
	fraction       float64
	distanceMeters float64
}

func (r *Router) snapOrigin(point orb.Point) (location, bool) {
	return r.snap(point, func(segment *Segment) [2]bool { return segment.CanStart })
}

func (r *Router) snapDestination(point orb.Point) (location, bool) {
	return r.snap(point, func(segment *Segment) [2]bool { return segment.CanEnd })
}

func (r *Router) snap(point orb.Point, getUsableDirections func(*Segment) [2]bool) (location, bool) {
	for _, radius := range snapRadiiMeters {
		var projections []projection
		nearestMeters := math.Inf(1)
		bound := geo.NewBoundAroundPoint(point, radius+tieMeters)
		r.segmentTree.Search(bound.Min, bound.Max, func(_, _ [2]float64, index int) bool {
			if isUsable := getUsableDirections(&r.graph.Segments[index]); isUsable[forward] || isUsable[backward] {
				candidate := r.project(point, index)
				projections = append(projections, candidate)
				nearestMeters = min(nearestMeters, candidate.distanceMeters)
			}
			return true
		})
		if nearestMeters <= radius {
			nearest := slices.DeleteFunc(projections, func(p projection) bool { return p.distanceMeters > nearestMeters+tieMeters })
			return r.buildLocation(nearest, getUsableDirections), true
		}
	}
	return location{}, false
}

// buildLocation prefers the main zone, so that a point at the mouth of a destination-only way is not in it.
func (r *Router) buildLocation(nearest []projection, getUsableDirections func(*Segment) [2]bool) location {
	getZone := func(p projection) zoneID { return r.graph.States[newEdgeID(p.segmentIndex, forward)].Zone }
	result := location{zone: getZone(nearest[0])}
	for _, p := range nearest {
		result.zone = min(result.zone, getZone(p))
	}
	for _, p := range nearest {
		isUsable := getUsableDirections(&r.graph.Segments[p.segmentIndex])
		for direction, fraction := range [2]float64{forward: p.fraction, backward: 1 - p.fraction} {
			if isUsable[direction] && getZone(p) == result.zone {
				result.positions = append(result.positions, edgePosition{newEdgeID(p.segmentIndex, direction), fraction})
			}
		}
	}
	return result
}

// project works on a plane, in metres, whose origin is point.
func (r *Router) project(point orb.Point, segmentIndex int) projection {
	metersPerLongitude := metersPerDegree * math.Cos(point.Lat()*math.Pi/180)
	toPlane := func(p orb.Point) (x, y float64) {
		return (p.Lon() - point.Lon()) * metersPerLongitude, (p.Lat() - point.Lat()) * metersPerDegree
	}

	nearest := projection{segmentIndex: segmentIndex, distanceMeters: math.Inf(1)}
	var totalMeters, offsetMeters float64
	line := r.graph.Segments[segmentIndex].Line
	for index := 1; index < len(line); index++ {
		startX, startY := toPlane(line[index-1])
		endX, endY := toPlane(line[index])
		deltaX, deltaY := endX-startX, endY-startY
		length, share := math.Hypot(deltaX, deltaY), 0.0
		if length > 0 {
			share = min(max(-(startX*deltaX+startY*deltaY)/(length*length), 0), 1)
		}
		if distance := math.Hypot(startX+share*deltaX, startY+share*deltaY); distance < nearest.distanceMeters {
			nearest.distanceMeters, offsetMeters = distance, totalMeters+share*length
		}
		totalMeters += length
	}
	if totalMeters > 0 {
		nearest.fraction = offsetMeters / totalMeters
	}
	return nearest
}
