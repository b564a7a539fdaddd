package routing

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// Route is a drive between two points of the road network.
type Route struct {
	Line    orb.LineString
	Meters  float64
	Seconds float64
	// MainStreet is the named street on which the route runs longest, if any.
	MainStreet string
}

// edgeSpan is the part of an edge between two fractions of its length.
type edgeSpan struct {
	edge                       edgeID
	startFraction, endFraction float64
}

func (g *Graph) buildRoute(spans []edgeSpan) Route {
	var route Route
	metersByStreet := map[string]float64{}
	for _, span := range spans {
		segment, share := g.getSegment(span.edge), span.endFraction-span.startFraction
		route.Line = append(route.Line, g.getSpanLine(span)...)
		route.Meters += share * segment.Meters
		route.Seconds += share * float64(g.States[span.edge].Seconds)
		if segment.StreetName != "" {
			metersByStreet[segment.StreetName] += share * segment.Meters
			if metersByStreet[segment.StreetName] > metersByStreet[route.MainStreet] {
				route.MainStreet = segment.StreetName
			}
		}
	}
	route.Line = slices.Compact(route.Line)
	return route
}

func (g *Graph) getSpanLine(span edgeSpan) orb.LineString {
	segment := g.getSegment(span.edge)
	line := segment.Line.Clone()
	if span.edge.getDirection() == backward {
		line.Reverse()
	}
	if span.startFraction == 0 && span.endFraction == 1 {
		return line
	}

	startMeters, endMeters := span.startFraction*segment.Meters, span.endFraction*segment.Meters
	start, _ := geo.PointAtDistanceAlongLine(line, startMeters)
	end, _ := geo.PointAtDistanceAlongLine(line, endMeters)
	part := orb.LineString{start}
	meters := 0.0
	for index := 1; index < len(line); index++ {
		meters += geo.DistanceHaversine(line[index-1], line[index])
		if meters > startMeters && meters < endMeters {
			part = append(part, line[index])
		}
	}
	return append(part, end)
}
