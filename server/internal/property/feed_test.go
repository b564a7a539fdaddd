package property_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
)

func TestFeedLoaderReturnsTheSameValuesAsFind(t *testing.T) {
	server := apitest.NewServer(t)
	registered := server.AddProperty(func(row *property.Property) {
		row.SurfaceM2, row.ProgressPct, row.Description = new(412.5), new(65), new("Foundations poured.")
		row.OwnerName, row.OwnerPhone, row.DeveloperName = new("Jean Kouassi"), new("+33 1"), new("Horizon")
		row.WorkStopped, row.CoverPhotoID, row.AssignedOfficerIDs = true, new(uuid.New()), []uuid.UUID{uuid.New(), uuid.New()}
	})
	createPermit(server, newPermitInput(registered.ID))
	site := reportSite(server)
	mergeSite(server, site.ID, registered.ID)

	for _, id := range []uuid.UUID{registered.ID, site.ID} {
		expected, err := property.Find(server.DB, id)
		require.NoError(t, err)
		actual, err := property.LoadChanges(server.DB, []uuid.UUID{id})
		require.NoError(t, err)
		assert.Equal(t, []openapi.Change{{Property: &expected}}, actual)
	}
}
