package importer

import (
	"slices"
	"unicode/utf8"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"aplomb/server/internal/openapi"
)

const (
	// Two addresses this close are entrances of one site, such as a corner plot.
	maxSiteWidthMeters = 100
	// maxComparedSiteCount bounds the work when a column with few values is mapped as the reference.
	maxComparedSiteCount = 20
)

// site is the rows that give one parcel reference one location.
type site struct {
	// fields are those of the first row.
	fields  openapi.PropertyFields
	records []*record
}

func (s site) getQualifiedParcelRef() string {
	return s.fields.ParcelRef + " (" + s.fields.Address + ")"
}

// includes also compares the last row, because a first address that is only a town matches every street.
func (s site) includes(fields openapi.PropertyFields) bool {
	return isSameSite(s.fields, fields) && isSameSite(s.records[len(s.records)-1].property, fields)
}

// separateSites handles a parcel reference that names sites on different streets, as one that is unique only
// within a district does. One site keeps the reference and the others get their address added to it, so that no
// permit goes to another site. It returns the records that remain, and what the register holds of them.
func separateSites(findings *findings, records []record, loadStored func([]record) (storedRecords, error)) ([]record, storedRecords, error) {
	stored, err := loadStored(records)
	if err != nil {
		return nil, stored, err
	}
	var contested [][]site
	var qualifiedRecords []record
	for parcelRef, sites := range groupSites(records) {
		if len(sites) == 1 && (stored.properties[parcelRef] == nil || isStoredSite(stored, sites[0])) {
			continue
		}
		contested = append(contested, sites)
		for _, site := range sites {
			qualifiedRecords = append(qualifiedRecords, record{property: openapi.PropertyFields{ParcelRef: site.getQualifiedParcelRef()}})
		}
	}
	if len(contested) == 0 {
		return records, stored, nil
	}
	if stored, err = loadStored(slices.Concat(records, qualifiedRecords)); err != nil {
		return nil, stored, err
	}
	for _, sites := range contested {
		holderIndex := findHolder(stored, sites)
		for index, site := range sites {
			if index != holderIndex {
				qualifySite(findings, site)
			}
		}
	}
	return slices.DeleteFunc(records, func(record record) bool { return findings.isRejected(record.rowIndex) }), stored, nil
}

// groupSites returns the sites of each parcel reference, in the order of their first rows.
func groupSites(records []record) map[string][]site {
	sitesByParcelRef := make(map[string][]site, len(records))
	for index := range records {
		fields := records[index].property
		if fields.Address == "" {
			continue
		}
		sites := sitesByParcelRef[fields.ParcelRef]
		siteIndex := slices.IndexFunc(sites[:min(len(sites), maxComparedSiteCount)], func(other site) bool { return other.includes(fields) })
		if siteIndex < 0 {
			sitesByParcelRef[fields.ParcelRef] = append(sites, site{fields, []*record{&records[index]}})
		} else {
			sites[siteIndex].records = append(sites[siteIndex].records, &records[index])
		}
	}
	return sitesByParcelRef
}

// findHolder returns the index of the site that keeps the plain reference, or -1. It is the one that holds it in
// the register, or else the first that an earlier import has not qualified, which corrects the stored address.
func findHolder(stored storedRecords, sites []site) int {
	if index := slices.IndexFunc(sites, func(site site) bool { return isStoredSite(stored, site) }); index >= 0 {
		return index
	}
	return slices.IndexFunc(sites, func(site site) bool { return stored.properties[site.getQualifiedParcelRef()] == nil })
}

func qualifySite(findings *findings, site site) {
	parcelRef := site.getQualifiedParcelRef()
	for _, record := range site.records {
		record.property.ParcelRef = parcelRef
		if utf8.RuneCountInString(parcelRef) > maxTextLength {
			findings.reject(record.rowIndex, openapi.ImportFieldParcelRef, openapi.ImportProblemCodeValueTooLong)
		} else {
			findings.warn(record.rowIndex, openapi.ImportFieldParcelRef, openapi.ImportProblemCodeParcelRepeated)
		}
	}
}

func isStoredSite(stored storedRecords, site site) bool {
	row := stored.properties[site.fields.ParcelRef]
	return row != nil && isSameSite(openapi.PropertyFields{Address: row.Address, Lat: row.Lat, Lon: row.Lon}, site.fields)
}

func isSameSite(a, b openapi.PropertyFields) bool {
	if a.Lat != nil && b.Lat != nil && geo.Distance(orb.Point{*a.Lon, *a.Lat}, orb.Point{*b.Lon, *b.Lat}) <= maxSiteWidthMeters {
		return true
	}
	return isSameStreet(a.Address, b.Address)
}
