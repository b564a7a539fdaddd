package property_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
)

func addPropertyAt(server *apitest.Server, address, parcelRef string) uuid.UUID {
	return server.AddProperty(func(row *property.Property) { row.Address, row.ParcelRef = address, &parcelRef }).ID
}

// listPropertyIDs follows nextCursor to the last page.
func listPropertyIDs(client *apitest.Client, query string) []uuid.UUID {
	var ids []uuid.UUID
	cursorParameter := ""
	for {
		page := apitest.Decode[openapi.PropertyList](client.Get("/properties?"+query+cursorParameter), http.StatusOK)
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

func TestSearchIgnoresCaseAccentsPunctuationAndWordOrder(t *testing.T) {
	server := apitest.NewServer(t)
	expected := []uuid.UUID{addPropertyAt(server, "18 rue de l’Étoile, Sacré-Cœur", "AB-04/12")}
	addPropertyAt(server, "4 Harbour Road", "AC-0077")

	for _, text := range []string{"etoile", "ÉTO 18", "l'etoile", "coeur sacre", "AB-04/12", "ab0412", "ab 04", "AB-041", "etoile ab0412"} {
		assert.Equal(t, expected, listPropertyIDs(server.Control, "q="+url.QueryEscape(text)), text)
	}
}

func TestSearchMatchesOtherScripts(t *testing.T) {
	server := apitest.NewServer(t)
	expected := []uuid.UUID{addPropertyAt(server, "شارع النيل, Улица Мира", "1")}

	for _, text := range []string{"الني", "Мир"} {
		assert.Equal(t, expected, listPropertyIDs(server.Control, "q="+url.QueryEscape(text)), text)
	}
}

func TestSearchNeedsEveryWord(t *testing.T) {
	server := apitest.NewServer(t)
	addPropertyAt(server, "4 Harbour Road", "AC-0077")

	assert.Empty(t, listPropertyIDs(server.Control, "q=harbour+lane"))
}

func TestSearchTreatsQuerySyntaxAsText(t *testing.T) {
	server := apitest.NewServer(t)
	addPropertyAt(server, "4 Harbour Road", "AC-0077")

	for _, text := range []string{"%", "!x", "x | harbour", "'", `\`, "x:*", "(x", "x <-> y", "x\u00a0y\u2003z", "\x1b", strings.Repeat("😀", 300)} {
		assert.Empty(t, listPropertyIDs(server.Control, "q="+url.QueryEscape(text)), text)
	}
}

func TestPagesHoldEachPropertyOnceWhenAddressesAreEqual(t *testing.T) {
	server := apitest.NewServer(t)
	var expected []uuid.UUID
	for range 5 {
		expected = append(expected, server.AddProperty().ID)
	}

	assert.ElementsMatch(t, expected, listPropertyIDs(server.Control, "limit=2"))
}

func TestSearchPagesHoldTheMatchesByAddress(t *testing.T) {
	server := apitest.NewServer(t)
	addPropertyAt(server, "5 Quarry Close", "1")
	third, first := addPropertyAt(server, "9 Harbour Road", "2"), addPropertyAt(server, "4 Harbour Road", "3")
	second, fourth := addPropertyAt(server, "7 Harbour Road", "4"), addPropertyAt(server, "Harbour Office", "5")

	for _, text := range []string{"h", "harbour"} {
		assert.Equal(t, []uuid.UUID{first, second, third, fourth}, listPropertyIDs(server.Control, "limit=2&q="+text), text)
	}
}

func TestEachFilterSelectsItsProperties(t *testing.T) {
	server := apitest.NewServer(t)
	officerID := server.Control.Officer.ID
	assigned := server.AddProperty(func(row *property.Property) { row.AssignedOfficerIDs = []uuid.UUID{officerID} })
	expectedByQuery := map[string]uuid.UUID{
		"assigned=me":                     assigned.ID,
		"officerId=" + officerID.String(): assigned.ID,
		"zone=N":                          server.AddProperty(func(row *property.Property) { row.Zone = new("N") }).ID,
		"unpinned=true":                   server.AddProperty(func(row *property.Property) { row.Lat, row.Lon = nil, nil }).ID,
		"registration=reported":           reportSite(server).ID,
	}

	for query, expected := range expectedByQuery {
		assert.Equal(t, []uuid.UUID{expected}, listPropertyIDs(server.Control, query), query)
	}
}

func TestListOmitsMergedSitesUnlessRequested(t *testing.T) {
	server := apitest.NewServer(t)
	site, target := reportSite(server), server.AddProperty()
	mergeSite(server, site.ID, target.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{target.ID}, listPropertyIDs(server.Control, ""))
	assert.Equal(t, []uuid.UUID{site.ID}, listPropertyIDs(server.Control, "registration=merged"))
}
