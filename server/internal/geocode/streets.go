package geocode

import (
	"cmp"
	"maps"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"

	"aplomb/server/internal/mapdata"
)

// cellDegrees is the side of the grid cells that group a name's roads and addresses, about 450 m.
// Two groups that share no adjacent cells are different streets.
const cellDegrees = 0.004

// settlementTypes are the values of the place tag that can be an address's locality.
var settlementTypes = []string{"city", "town", "village"}

// Street is a named street, or the part of one that lies in one city.
type Street struct {
	ID   int
	Name string
	// City comes from the street's addresses. Without one, NearestPlace is the nearest settlement.
	City, NearestPlace string
	Lat, Lon           float64
	Addresses          []Address `gorm:"-"`
}

// Address is a house number on a street.
type Address struct {
	StreetID              int
	HouseNumber, Postcode string
	Lat, Lon              float64
}

// streetGroup holds roads and addresses that share a name.
type streetGroup struct {
	name       string
	roadPoints []orb.Point
	addresses  []osmAddress
}

// CollectStreets returns every named road and every street that an address names, with IDs from 1.
func CollectStreets(extract *mapdata.Extract) []Street {
	settlements := slices.DeleteFunc(slices.Clone(extract.TaggedNodes), func(node mapdata.Node) bool {
		return !slices.Contains(settlementTypes, node.Tags.Find("place")) || !node.Tags.HasTag("name")
	})

	var streets []Street
	for _, named := range groupByName(extract) {
		for _, connected := range named.splitByProximity() {
			streets = append(streets, connected.buildStreets()...)
		}
	}
	for index := range streets {
		street := &streets[index]
		street.ID = index + 1
		for addressIndex := range street.Addresses {
			street.Addresses[addressIndex].StreetID = street.ID
		}
		if street.City == "" && len(settlements) > 0 {
			nearest := findNearest(settlements, orb.Point{street.Lon, street.Lat}, func(node mapdata.Node) orb.Point { return node.Point })
			street.NearestPlace = nearest.Tags.Find("name")
		}
	}
	return streets
}

// groupByName ignores case, accents and punctuation, and prefers a road's spelling to an address's.
func groupByName(extract *mapdata.Extract) []*streetGroup {
	groups := map[string]*streetGroup{}
	getGroup := func(name string) *streetGroup {
		key := foldText(name)
		if groups[key] == nil {
			groups[key] = &streetGroup{name: name}
		}
		return groups[key]
	}
	for _, way := range extract.Ways {
		highway := way.Tags.Find("highway")
		isStreet := (highway != "" && highway != "platform" && highway != "proposed") || way.Tags.Find("place") == "square"
		if name := way.Tags.Find("name"); isStreet && name != "" {
			group := getGroup(name)
			group.roadPoints = append(group.roadPoints, extract.GetLine(way.NodeIDs)...)
		}
	}
	for _, address := range readAddresses(extract) {
		group := getGroup(address.streetName)
		group.addresses = append(group.addresses, address)
	}
	return getValuesByKey(groups)
}

func (g *streetGroup) splitByProximity() []*streetGroup {
	type cell struct{ x, y int }
	getCell := func(point orb.Point) cell {
		return cell{int(math.Floor(point.Lon() / cellDegrees)), int(math.Floor(point.Lat() / cellDegrees))}
	}
	partsByCell := map[cell]*streetGroup{}
	for _, point := range append(getPoints(g.addresses), g.roadPoints...) {
		partsByCell[getCell(point)] = nil
	}

	var floodFill func(start cell, part *streetGroup)
	floodFill = func(start cell, part *streetGroup) {
		if assigned, isOccupied := partsByCell[start]; isOccupied && assigned == nil {
			partsByCell[start] = part
			for offset := range 9 {
				floodFill(cell{start.x + offset%3 - 1, start.y + offset/3 - 1}, part)
			}
		}
	}
	var parts []*streetGroup
	getPart := func(point orb.Point) *streetGroup {
		if partsByCell[getCell(point)] == nil {
			parts = append(parts, &streetGroup{name: g.name})
			floodFill(getCell(point), parts[len(parts)-1])
		}
		return partsByCell[getCell(point)]
	}
	for _, point := range g.roadPoints {
		part := getPart(point)
		part.roadPoints = append(part.roadPoints, point)
	}
	for _, address := range g.addresses {
		part := getPart(address.point)
		part.addresses = append(part.addresses, address)
	}
	return parts
}

// buildStreets returns one street for each city in the group. An address without a city takes its nearest neighbour's.
func (g *streetGroup) buildStreets() []Street {
	if len(g.addresses) == 0 {
		point := findNearest(g.roadPoints, getCentroid(g.roadPoints), identity)
		return []Street{{Name: g.name, Lat: point.Lat(), Lon: point.Lon()}}
	}

	withCity := slices.DeleteFunc(slices.Clone(g.addresses), func(address osmAddress) bool { return address.city == "" })
	addressesByCity := map[string][]osmAddress{}
	for _, address := range g.addresses {
		if address.city == "" && len(withCity) > 0 {
			address.city = findNearest(withCity, address.point, osmAddress.getPoint).city
		}
		addressesByCity[address.city] = append(addressesByCity[address.city], address)
	}

	var streets []Street
	for _, addresses := range getValuesByKey(addressesByCity) {
		point := getCentroid(getPoints(addresses))
		if len(g.roadPoints) > 0 {
			point = findNearest(g.roadPoints, point, identity)
		}
		streets = append(streets, Street{
			Name: g.name, City: addresses[0].city, Lat: point.Lat(), Lon: point.Lon(), Addresses: mergeRepeats(addresses),
		})
	}
	return streets
}

// mergeRepeats keeps the most central copy of a number that a building and its shops all carry.
func mergeRepeats(addresses []osmAddress) []Address {
	copiesByNumber := map[string][]osmAddress{}
	for _, address := range addresses {
		key := getNumberKey(splitWords(address.houseNumber))
		// Interpolation only fills gaps.
		if existing := copiesByNumber[key]; len(existing) > 0 && existing[0].isInterpolated != address.isInterpolated {
			if !address.isInterpolated {
				copiesByNumber[key] = []osmAddress{address}
			}
			continue
		}
		copiesByNumber[key] = append(copiesByNumber[key], address)
	}

	var merged []Address
	for _, copies := range getValuesByKey(copiesByNumber) {
		central := findNearest(copies, getCentroid(getPoints(copies)), osmAddress.getPoint)
		merged = append(merged, Address{HouseNumber: central.houseNumber, Postcode: central.postcode, Lat: central.point.Lat(), Lon: central.point.Lon()})
	}
	return merged
}

func (a osmAddress) getPoint() orb.Point { return a.point }

func identity(point orb.Point) orb.Point { return point }

func getPoints(addresses []osmAddress) []orb.Point {
	points := make([]orb.Point, len(addresses))
	for index, address := range addresses {
		points[index] = address.point
	}
	return points
}

func getCentroid(points []orb.Point) orb.Point {
	centroid, _ := planar.CentroidArea(orb.MultiPoint(points))
	return centroid
}

func findNearest[T any](candidates []T, target orb.Point, getPoint func(T) orb.Point) T {
	return slices.MinFunc(candidates, func(a, b T) int {
		return cmp.Compare(geo.Distance(getPoint(a), target), geo.Distance(getPoint(b), target))
	})
}

// getValuesByKey returns a map's values in the order of their keys, so that an import is repeatable.
func getValuesByKey[V any](valuesByKey map[string]V) []V {
	values := make([]V, 0, len(valuesByKey))
	for _, key := range slices.Sorted(maps.Keys(valuesByKey)) {
		values = append(values, valuesByKey[key])
	}
	return values
}
