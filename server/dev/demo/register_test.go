package demo

import (
	"io"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/geocode"
	"aplomb/server/internal/mapimport"
	"aplomb/server/internal/openapi"
)

var today = time.Date(2030, time.June, 1, 0, 0, 0, 0, time.UTC)

func buildTownRegister(t *testing.T, officerIDs ...uuid.UUID) register {
	extract, err := mapimport.ReadFile(t.Context(), "../../../dev/town/port-lumiere.osm", io.Discard)
	require.NoError(t, err)
	return buildRegister(geocode.CollectStreets(extract), officerIDs, today)
}

func TestEveryFeaturedAddressIsInTheDemoTown(t *testing.T) {
	actual := buildTownRegister(t).properties

	require.Len(t, actual, propertyCount)
	for index, expected := range featuredProperties {
		assert.Equal(t, expected.address, actual[index].Address)
	}
}

func TestEachOfficerIsAssignedTheSameNumberOfProperties(t *testing.T) {
	officerIDs := []uuid.UUID{uuid.New(), uuid.New()}
	actual := make([]int, len(officerIDs))

	for _, row := range buildTownRegister(t, officerIDs...).properties {
		for _, id := range row.AssignedOfficerIDs {
			actual[slices.Index(officerIDs, id)]++
		}
	}

	assert.Equal(t, []int{assignedCount, assignedCount}, actual)
}

func TestPermitsCoverEveryStatusAndBothSidesOfToday(t *testing.T) {
	actual := map[string]bool{}

	for _, permit := range buildTownRegister(t).permits {
		if permit.Status == openapi.PermitStatusGranted && permit.ExpiresOn.Before(today) {
			actual["expired"] = true
		} else {
			actual[string(permit.Status)] = true
		}
	}

	assert.Equal(t, map[string]bool{"granted": true, "expired": true, "suspended": true, "revoked": true, "pending": true}, actual)
}
