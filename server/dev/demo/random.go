package demo

import (
	"fmt"
	"math/rand/v2"

	"aplomb/server/internal/openapi"
)

var (
	firstNames = []string{
		"Amélie", "Bruno", "Camille", "David", "Élise", "Farid", "Grace", "Hugo", "Isabel", "Julien", "Khadija", "Léo",
		"Maya", "Nicolas", "Olivia", "Pierre", "Rosa", "Samuel", "Thérèse", "Victor", "Yasmine", "Zoé",
	}
	lastNames = []string{
		"Arnaud", "Bamba", "Carvalho", "Dubois", "Esposito", "Faure", "García", "Haddad", "Imbert", "Jourdan", "Koné",
		"Lefèvre", "Martin", "N’Diaye", "Olivier", "Petit", "Rossi", "Sauvaire", "Tran", "Vidal", "Weber",
	}
	developerNames = []string{"Horizon Homes", "Azur Construction", "Meridian Estates", "Garrigue & Sons", "Calanque Developments", "Atelier Sud"}
	zones          = []string{"UA", "UA", "UB", "UB", "UB", "UC", "UC", "AU", "N"}
)

// permitScenario is a situation that a property's permits can be in.
type permitScenario int

const (
	valid permitScenario = iota
	validOverSurface
	validAfterEarlierPermit
	expired
	expiredWithPendingRenewal
	pending
	suspended
	revoked
	withoutPermit
)

// scenarioCycle is repeated along the properties. It holds each scenario, and valid permits most often.
var scenarioCycle = []permitScenario{
	valid, expired, valid, suspended, valid, validOverSurface, pending, valid, expiredWithPendingRenewal,
	valid, validAfterEarlierPermit, revoked, valid, withoutPermit, valid, valid, validAfterEarlierPermit, valid,
}

const (
	validityDays = 1095
	// firstSerial is above the featured properties' parcel and permit numbers.
	firstSerial = 500
)

// generateProperty returns the property number index, at address.
func generateProperty(random *rand.Rand, index int, address string) propertySpec {
	spec := propertySpec{
		address:     address,
		parcelRef:   fmt.Sprintf("A%c-%04d", 'A'+random.IntN(8), firstSerial+index),
		zone:        pickRandom(random, zones),
		surfaceM2:   float64(70 + random.IntN(260)),
		progressPct: 5 * (1 + random.IntN(20)),
		ownerName:   pickRandom(random, firstNames) + " " + pickRandom(random, lastNames),
	}
	if random.IntN(3) == 0 {
		spec.developerName = pickRandom(random, developerNames)
		spec.surfaceM2 += float64(random.IntN(1800))
	}

	current := permitSpec{
		status: openapi.PermitStatusGranted, serial: firstSerial + 2*index,
		issuedDaysAgo: 30 + random.IntN(900), validDays: validityDays, surfaceM2: spec.surfaceM2 + float64(random.IntN(20)),
	}
	lapsed := current
	lapsed.serial++
	lapsed.issuedDaysAgo += validityDays
	application := permitSpec{status: openapi.PermitStatusPending, serial: current.serial, surfaceM2: current.surfaceM2}

	spec.permits = []permitSpec{current}
	switch scenarioCycle[index%len(scenarioCycle)] {
	case valid:
	case validOverSurface:
		spec.permits[0].surfaceM2 = spec.surfaceM2 - float64(10+random.IntN(30))
	case validAfterEarlierPermit:
		spec.permits = []permitSpec{current, lapsed}
	case expired:
		spec.permits = []permitSpec{lapsed}
	case expiredWithPendingRenewal:
		spec.permits = []permitSpec{lapsed, application}
	case pending:
		spec.permits, spec.progressPct = []permitSpec{application}, 0
	case suspended:
		spec.permits[0].status = openapi.PermitStatusSuspended
	case revoked:
		spec.permits[0].status = openapi.PermitStatusRevoked
	case withoutPermit:
		spec.permits = nil
	}
	return spec
}

func pickRandom(random *rand.Rand, values []string) string {
	return values[random.IntN(len(values))]
}
