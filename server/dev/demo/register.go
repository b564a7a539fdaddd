// Package demo fills an empty register with fictional properties on the imported map.
package demo

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/geocode"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
)

const (
	propertyCount = 300
	// assignedCount is the number of properties per officer, the featured ones included.
	assignedCount = 24
)

type propertySpec struct {
	address, parcelRef, zone string
	surfaceM2                float64
	progressPct              int
	ownerName, developerName string
	permits                  []permitSpec
}

// permitSpec has dates relative to the day of seeding. A pending permit has none.
type permitSpec struct {
	status                   openapi.PermitStatus
	serial                   int
	issuedDaysAgo, validDays int
	surfaceM2                float64
}

// register accumulates the rows to insert.
type register struct {
	now        time.Time
	properties []property.Property
	permits    []property.Permit
}

// SeedRegister inserts the same properties on every run for a given map, and assigns some to each of officerIDs.
func SeedRegister(tx *gorm.DB, officerIDs []uuid.UUID, now time.Time) error {
	streets, err := geocode.LoadStreets(tx)
	if err != nil {
		return err
	}
	rows := buildRegister(streets, officerIDs, now)
	if err := tx.CreateInBatches(rows.properties, propertyCount).Error; err != nil {
		return err
	}
	if err := tx.CreateInBatches(rows.permits, 2*propertyCount).Error; err != nil {
		return err
	}
	ids := make([]uuid.UUID, len(rows.properties))
	for index, row := range rows.properties {
		ids[index] = row.ID
	}
	if err := changefeed.Record(tx, changefeed.Property, ids...); err != nil {
		return err
	}
	return auditRegister(tx, ids, rows.permits, now)
}

// auditRegister records the rows as an import, so that `aplomb verify-audit` passes on a dev database.
func auditRegister(tx *gorm.DB, propertyIDs []uuid.UUID, permits []property.Permit, now time.Time) error {
	permitIDs := make([]uuid.UUID, len(permits))
	for index, row := range permits {
		permitIDs[index] = row.ID
	}
	entry := audit.Entry{
		ChainID: audit.OrganisationChainID, EntityType: "import", EntityID: uuid.NewString(), Action: "imported", At: now,
		Details: map[string]any{"fileName": "port-lumiere.csv"},
	}
	if err := entry.AddRevisionHash(tx, audit.Permits, permitIDs...); err != nil {
		return err
	}
	return audit.AppendEdit(tx, entry, audit.Properties, propertyIDs...)
}

func buildRegister(streets []geocode.Street, officerIDs []uuid.UUID, now time.Time) register {
	freeAddresses := map[string]geocode.Address{}
	for _, street := range streets {
		for _, address := range street.Addresses {
			freeAddresses[address.HouseNumber+" "+street.Name] = address
		}
	}

	rows := register{now: now}
	for _, spec := range featuredProperties {
		// A map other than the demo town lacks these addresses.
		if address, found := freeAddresses[spec.address]; found {
			rows.add(spec, address, officerIDs)
			delete(freeAddresses, spec.address)
		}
	}

	featuredCount := len(rows.properties)
	random := rand.New(rand.NewPCG(1, 1))
	labels := slices.Sorted(maps.Keys(freeAddresses))
	random.Shuffle(len(labels), func(a, b int) { labels[a], labels[b] = labels[b], labels[a] })
	for index, label := range labels[:min(len(labels), propertyCount-featuredCount)] {
		var assignedIDs []uuid.UUID
		if officerIndex := index / (assignedCount - featuredCount); officerIndex < len(officerIDs) {
			assignedIDs = officerIDs[officerIndex : officerIndex+1]
		}
		rows.add(generateProperty(random, index, label), freeAddresses[label], assignedIDs)
	}
	return rows
}

func (r *register) add(spec propertySpec, address geocode.Address, assignedIDs []uuid.UUID) {
	row := property.Property{
		ID:        uuid.NewSHA1(uuid.NameSpaceURL, []byte("aplomb://demo/"+spec.parcelRef)),
		ParcelRef: &spec.parcelRef, Address: spec.address, Lat: &address.Lat, Lon: &address.Lon,
		Zone: &spec.zone, SurfaceM2: &spec.surfaceM2, ProgressPct: &spec.progressPct,
		// French regulation reserves 06 39 98 for fiction.
		OwnerName: &spec.ownerName, OwnerPhone: new(fmt.Sprintf("+33 6 39 98 %02d %02d", 10+len(r.properties)/100, len(r.properties)%100)),
		Registration: openapi.RegistrationRegistered, AssignedOfficerIDs: assignedIDs,
		Revision: 1, CreatedAt: r.now, UpdatedAt: r.now,
	}
	if spec.developerName != "" {
		row.DeveloperName = &spec.developerName
	}
	r.properties = append(r.properties, row)

	for _, permit := range spec.permits {
		issuedOn := r.now.AddDate(0, 0, -permit.issuedDaysAgo)
		permitNo := fmt.Sprintf("PC-%d-%04d", issuedOn.Year(), permit.serial)
		permitRow := property.Permit{
			ID: uuid.NewSHA1(row.ID, []byte(permitNo)), PropertyID: row.ID, PermitNo: permitNo, Status: permit.status,
			AuthorisedSurfaceM2: &permit.surfaceM2, Revision: 1, CreatedAt: r.now, UpdatedAt: r.now,
		}
		if permit.status != openapi.PermitStatusPending {
			permitRow.IssuedOn, permitRow.ExpiresOn = &issuedOn, new(issuedOn.AddDate(0, 0, permit.validDays))
		}
		r.permits = append(r.permits, permitRow)
	}
}
