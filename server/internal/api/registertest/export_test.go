package registertest

import (
	"bytes"
	"encoding/csv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
)

var exportFormats = []string{"csv", "xlsx"}

// awkwardRegister holds the values that a spreadsheet or a reader is likely to alter.
var awkwardRegister = []string{
	"parcel;address;lat;lon;zone;surface;progress;owner;phone;developer;permit number;status;issue date;expiry date;authorised surface",
	`007;=HYPERLINK("http://example.org");-34.6012915568221;-58.416;NA;1.2340;1;"É ""œ"", €";+33 6 12 34 56 78;@home;1E5;granted;1899-03-04;2029-04-03;0.0001`,
	`007;;;;;;;;;;0042;pending;;;`,
	`-12;"a;=b";;;;0;0;Null;0612;'=quoted;;;;;`,
}

func TestExportedRegisterImportsAgainUnchanged(t *testing.T) {
	f := newFixture(t)
	f.importLines(awkwardRegister...)
	f.AddProperty(func(row *property.Property) {
		row.ParcelRef, row.Address, row.OwnerName, row.Zone = new(" AB  12\u00A0"), "Mill\nStreet ", new(""), new("-")
		row.Lat = new(-34.60129155682217)
	})

	for _, format := range exportFormats {
		actual := f.importFile(f.download("/exports/register?format=" + format))

		assert.Equal(t, []openapi.ImportCounts{{Unchanged: 3}, {Unchanged: 2}}, []openapi.ImportCounts{actual.Properties, actual.Permits}, format)
		assert.Zero(t, actual.RejectedRowCount, format)
	}
}

func TestExportedRegisterRebuildsTheRegisterOnAnotherServer(t *testing.T) {
	source := newFixture(t)
	source.importLines(awkwardRegister...)
	expected := string(source.download("/exports/register?format=csv"))

	for _, format := range exportFormats {
		target := newFixture(t)
		target.importFile(source.download("/exports/register?format=" + format))

		assert.Equal(t, expected, string(target.download("/exports/register?format=csv")), format)
	}
}

func listExportedDocuments(f fixture, query string) []map[string]string {
	data := bytes.TrimPrefix(f.download("/exports/documents?format=csv"+query), []byte("\uFEFF"))
	records, err := csv.NewReader(bytes.NewReader(data)).ReadAll()
	require.NoError(f.t, err)
	var rows []map[string]string
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, name := range records[0] {
			row[name] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func TestExportedDocumentHasItsLocalTimeAndCurrentStatus(t *testing.T) {
	f := newFixture(t)
	f.setTimeZone("Pacific/Kiritimati")
	f.issueSummons(f.Control, fields{"reasons": []string{"no_permit", "setback"}})
	f.Clock.Advance(17 * day)

	actual := listExportedDocuments(f, "")[0]

	assert.Equal(t, []string{"WRN-2031-00001", "2031-03-11", "00:00", "overdue", "no_permit, setback"},
		[]string{actual["number"], actual["issuedOn"], actual["issuedTime"], actual["followUpStatus"], actual["reasons"]})
}

func TestExportedDocumentTextCannotActAsAFormula(t *testing.T) {
	f := newFixture(t)
	f.issueSummons(f.Control, fields{"recipientName": "=cmd|'/c calc'!A1"})

	assert.Equal(t, "'=cmd|'/c calc'!A1", listExportedDocuments(f, "")[0]["recipientName"])
}

func TestExportOfDocumentsAppliesTheFilter(t *testing.T) {
	f := newFixture(t)
	f.issueSummons(f.Control, nil)
	expected := f.issueSummons(f.Control, fields{"snapshot": newSnapshot("N")})

	actual := listExportedDocuments(f, "&zone=N&monthCount=1")

	require.Len(t, actual, 1)
	assert.Equal(t, expected.Number, actual[0]["number"])
}
