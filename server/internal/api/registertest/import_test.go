package registertest

import (
	"context"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/audit"
	"aplomb/server/internal/importer"
	"aplomb/server/internal/mapdata/mapdatatest"
	"aplomb/server/internal/mapimport"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
	"aplomb/server/internal/table"
)

const (
	fullHeader = "parcel,address,lat,lon,zone,surface,owner,permit number,status,issue date,expiry date"
	fullRow    = "A-10,52 Mill Street,43.3,5.37,UB,412.5,Jean Kouassi,PC-1,suspended,2026-03-18,2030-01-01"
)

func TestImportCreatesPropertiesWithTheirPermits(t *testing.T) {
	f := newFixture(t)

	f.importLines(fullHeader, fullRow)

	actual := f.getOnlyProperty()
	assert.Equal(t, []any{"A-10", "52 Mill Street", 43.3, 5.37, "UB", 412.5, "Jean Kouassi"},
		[]any{*actual.ParcelRef, actual.Address, *actual.Lat, *actual.Lon, *actual.Zone, *actual.SurfaceM2, *actual.OwnerName})
	permit := actual.Permits[0]
	assert.Equal(t, []string{"PC-1", "suspended", "2026-03-18", "2030-01-01"},
		[]string{permit.PermitNo, string(permit.Status), permit.IssuedOn.String(), permit.ExpiresOn.String()})
}

func TestDryRunStoresNothing(t *testing.T) {
	f := newFixture(t)

	actual := apitest.Decode[openapi.ImportReport](f.Supervisor.Post(f.upload(joinLines(fullHeader, fullRow))+"/dry-run", fields{}), http.StatusOK)

	assert.Equal(t, 1, actual.Properties.Created)
	assert.Zero(t, f.CountRows("properties"))
}

func TestSecondRunChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.importLines(fullHeader, fullRow)
	_, cursor := f.Control.DownloadChanges("")

	actual := f.importLines(fullHeader, fullRow)

	changes, _ := f.Control.DownloadChanges(cursor)
	assert.Equal(t, []openapi.ImportCounts{{Unchanged: 1}, {Unchanged: 1}}, []openapi.ImportCounts{actual.Properties, actual.Permits})
	assert.Empty(t, changes)
	assert.Equal(t, 1, f.CountRows("audit_entries"))
}

func TestAbsentColumnAndBlankCellEraseNothing(t *testing.T) {
	f := newFixture(t)
	f.importLines(fullHeader, fullRow)
	expected := f.getOnlyProperty()
	expected.Zone, expected.Revision = new("UA"), 2

	f.importLines("parcel,address,zone,owner", "A-10,,UA,")

	assert.Equal(t, expected, f.getOnlyProperty())
}

func TestDefaultStatusAndValidityLeaveAStoredPermitUnchanged(t *testing.T) {
	f := newFixture(t)
	f.importLines(fullHeader, fullRow)

	actual := f.runImport(joinLines("parcel,permit number,issue date", "A-10,PC-1,2026-03-18"), fields{"statuses": fields{"": "granted"}, "validityMonths": 12})

	assert.Equal(t, openapi.ImportCounts{Unchanged: 1}, actual.Report.Permits)
}

func TestStoredPermitThatTheFileNowRefusesIsReported(t *testing.T) {
	f := newFixture(t)
	f.importLines("parcel,address,permit number,status", "A-10,52 Mill Street,PC-1,pending")

	actual := f.importLines("parcel,permit number,status", "A-10,PC-1,refused")

	assert.Equal(t, openapi.ImportProblemCodePermitNotRemoved, actual.ProblemGroups[0].Problems[0].Code)
}

func TestUpdatedRecordsKeepTheirOldValues(t *testing.T) {
	f := newFixture(t)
	f.importLines(fullHeader, fullRow)

	f.importLines("parcel,owner,permit number,status", "A-10,Awa Diallo,PC-1,revoked")

	var actual []string
	require.NoError(t, f.DB.Raw("SELECT coalesce(old_values ->> 'owner_name', old_values ->> 'status') FROM edit_history").Scan(&actual).Error)
	assert.ElementsMatch(t, []string{"Jean Kouassi", "suspended"}, actual)
}

func TestFileOfPermitsAloneReachesPhonesThroughItsProperty(t *testing.T) {
	f := newFixture(t)
	f.importLines("parcel,address", "A-10,52 Mill Street", "A-11,54 Mill Street")
	_, cursor := f.Control.DownloadChanges("")

	f.importLines("parcel,permit number,status", "A-10,PC-1,pending")

	changes, _ := f.Control.DownloadChanges(cursor)
	require.Len(t, changes, 1)
	assert.Equal(t, "PC-1", changes[0].Property.Permits[0].PermitNo)
}

func TestPermitOfAnUnknownParcelIsRejected(t *testing.T) {
	actual := newFixture(t).importLines("parcel,permit number,status", "A-10,PC-1,pending")

	assert.Equal(t, openapi.ImportProblemCodeParcelUnknown, actual.ProblemGroups[0].Problems[0].Code)
}

func TestImportAppendsOneOrganisationEntryWithTheFilesHash(t *testing.T) {
	f := newFixture(t)
	data := joinLines("parcel,address", "A-10,52 Mill Street", "A-11,54 Mill Street")

	f.importFile(data)

	var actual []struct {
		Content audit.Entry `gorm:"serializer:json"`
	}
	require.NoError(t, f.DB.Table("audit_entries").Find(&actual).Error)
	require.Len(t, actual, 1)
	entry := actual[0].Content
	assert.Equal(t, []any{audit.OrganisationChainID, f.Supervisor.Officer.ID, audit.HashBytes(data)}, []any{entry.ChainID, *entry.OfficerID, entry.Details["fileSha256"]})
}

func TestRowsWithoutCoordinatesAreGeocodedOrListedToBePinned(t *testing.T) {
	f := newFixture(t)
	town := mapdatatest.New(t, `a---b---c`).AddRoads("abc", "name=Mill Street").TagNode('b', "addr:street=Mill Street", "addr:housenumber=52")
	_, err := mapimport.Import(t.Context(), f.DB, town.WriteFile(), mapimport.Options{Force: true, Progress: io.Discard, Now: time.Now})
	require.NoError(t, err)

	actual := f.importLines("parcel,address", "A-10,52 Mill Street", "A-11,9 Nowhere Lane")

	unpinned := f.listProperties("unpinned=true")
	assert.Equal(t, []int{1, 1}, []int{actual.GeocodedCount, actual.UnpinnedCount})
	require.Len(t, unpinned, 1)
	assert.Equal(t, "9 Nowhere Lane", unpinned[0].Address)
}

func TestFailureAtTheLastWriteImportsNothingUntilTheRetry(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("CREATE TRIGGER fail BEFORE INSERT ON audit_entries EXECUTE FUNCTION reject_statement()").Error)
	f.Supervisor.Post(f.upload(joinLines(fullHeader, fullRow))+"/start", fields{}).RequireStatus(http.StatusAccepted)

	require.Error(t, f.App.Jobs.RunPending(t.Context()))
	assert.Zero(t, f.CountRows("properties"))

	require.NoError(t, f.DB.Exec("DROP TRIGGER fail ON audit_entries").Error)
	f.RunJobs()
	assert.Equal(t, 1, f.CountRows("properties"))
}

func TestConcurrentWorkersApplyAnImportOnce(t *testing.T) {
	f := newFixture(t)
	path := f.upload(joinLines(fullHeader, fullRow))
	f.Supervisor.Post(path+"/start", fields{}).RequireStatus(http.StatusAccepted)

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, f.App.Jobs.RunPending(t.Context())) })
	}
	group.Wait()

	assert.Equal(t, []int{1, 1, 1}, []int{f.CountRows("properties"), f.CountRows("audit_entries"), f.getImport(path).Report.Properties.Created})
}

func TestParcelCreatedDuringAnImportIsUpdatedAndNotDoubled(t *testing.T) {
	f := newFixture(t)
	createParcel := sync.OnceFunc(func() {
		f.AddProperty(func(row *property.Property) { row.ParcelRef = new("A-10") })
	})
	registerImporter := importer.Importer{DB: f.DB, Now: f.App.Now, Locate: func(context.Context, []string) ([]*openapi.Position, error) {
		createParcel()
		return nil, nil
	}}

	actual, err := registerImporter.Apply(t.Context(), importer.Request{
		Data: joinLines("parcel,address", "A-10,52 Mill Street"), OnProgress: func(openapi.ImportProgress) {},
	})

	require.NoError(t, err)
	assert.Equal(t, openapi.ImportCounts{Updated: 1}, actual.Report.Properties)
}

func TestAnotherReplicaServesTheLaterSteps(t *testing.T) {
	f := newFixture(t)
	path := f.upload(joinLines(fullHeader, fullRow))
	replica, replicaURL := f.StartReplica()
	client := *f.Supervisor
	client.BaseURL = replicaURL

	client.Post(path+"/start", fields{}).RequireStatus(http.StatusAccepted)
	require.NoError(t, replica.Jobs.RunPending(t.Context()))

	assert.Equal(t, openapi.ImportStateDone, f.getImport(path).State)
}

func TestImportWithAnOpenQuestionFailsAndCanStartAgain(t *testing.T) {
	f := newFixture(t)
	failed := f.runImport(joinLines("parcel,address,surface", "A-10,52 Mill Street,1.250"), fields{})
	assert.Equal(t, "import_questions_open", failed.Problem.Code)

	f.Supervisor.Post("/imports/"+failed.ID.String()+"/start", fields{"decimalSeparator": "comma"}).RequireStatus(http.StatusAccepted)
	f.RunJobs()

	assert.Equal(t, 1250.0, *f.getOnlyProperty().SurfaceM2)
}

func TestStartIsIdempotentForOneMappingOnly(t *testing.T) {
	f := newFixture(t)
	path := "/imports/" + f.runImport(joinLines(fullHeader, fullRow), fields{}).ID.String() + "/start"

	replay := apitest.Decode[openapi.Import](f.Supervisor.Post(path, fields{}), http.StatusAccepted)

	assert.Equal(t, openapi.ImportStateDone, replay.State)
	f.Supervisor.Post(path, fields{"validityMonths": 12}).RequireProblem(http.StatusConflict, "import_already_started")
}

func TestRecentImportsAreTheStartedOnesNewestFirst(t *testing.T) {
	f := newFixture(t)
	first, second := f.runImport(joinLines(fullHeader, fullRow), fields{}), f.runImport(joinLines(fullHeader), fields{})
	f.upload(joinLines(fullHeader, fullRow))

	actual := apitest.Decode[openapi.ImportList](f.Supervisor.Get("/imports"), http.StatusOK).Items

	require.Len(t, actual, 2)
	assert.Equal(t, []uuid.UUID{second.ID, first.ID}, []uuid.UUID{actual[0].ID, actual[1].ID})
}

func TestUploadIsIdempotentForOneFileOnly(t *testing.T) {
	f, id := newFixture(t), uuid.New()
	f.sendFile(f.Supervisor, id, joinLines(fullHeader, fullRow)).RequireStatus(http.StatusCreated)

	f.sendFile(f.Supervisor, id, joinLines(fullHeader, fullRow)).RequireStatus(http.StatusCreated)
	f.sendFile(f.Supervisor, id, joinLines(fullHeader)).RequireProblem(http.StatusConflict, "id_conflict")
}

func TestUploadOverTheLimitIsRefused(t *testing.T) {
	f := newFixture(t)

	f.sendFile(f.Supervisor, uuid.New(), make([]byte, table.MaxFileBytes+1)).RequireProblem(http.StatusRequestEntityTooLarge, "file_too_large")
}

func TestTruncatedUploadIsRefused(t *testing.T) {
	f := newFixture(t)
	body := "--b\r\nContent-Disposition: form-data; name=\"id\"\r\n\r\n" + uuid.NewString() +
		"\r\n--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.csv\"\r\n\r\nparcel,address\nA-10,52 Mi"

	f.Supervisor.Send(http.MethodPost, "/imports", "multipart/form-data; boundary=b", strings.NewReader(body)).
		RequireProblem(http.StatusUnprocessableEntity, "malformed_request")
}

func TestInspectionOffersCodePagesThenReadsTheChosenOne(t *testing.T) {
	f := newFixture(t)
	path := f.upload([]byte("parcel,address\nA-10,March\xE9\n")) + "/inspection"

	choice := apitest.Decode[openapi.ImportInspection](f.Supervisor.Post(path, fields{}), http.StatusOK).EncodingChoices[0]
	actual := apitest.Decode[openapi.ImportInspection](f.Supervisor.Post(path, fields{"encoding": choice.Encoding}), http.StatusOK)

	assert.Equal(t, "Marché", actual.Table.Columns[1].FirstValue)
}

func TestInvalidMappingNamesItsField(t *testing.T) {
	f := newFixture(t)
	path := f.upload(joinLines(fullHeader, fullRow)) + "/dry-run"
	parcel := []string{"parcel"}

	for expected, columns := range map[string]fields{
		"columns.parcelRef": {"address": []string{"address"}},
		"columns.address":   {"parcelRef": parcel, "address": []string{"street"}},
		"columns.colour":    {"parcelRef": parcel, "colour": []string{"zone"}},
		"columns.lon":       {"parcelRef": parcel, "lat": []string{"lat"}},
		"columns.surfaceM2": {"parcelRef": parcel, "surfaceM2": []string{"lat", "lon"}},
		"columns.permitNo":  {"parcelRef": parcel, "status": []string{"status"}},
	} {
		assert.Contains(t, f.Supervisor.Post(path, fields{"columns": columns}).GetFieldCodes(), expected)
	}
}

func TestRejectedRowsKeepTheirCellsAndGainTheirCause(t *testing.T) {
	f := newFixture(t)
	path := f.upload(joinLines("parcel;address;note", "A-10;52 Mill Street;", "007;;=1+1"))

	actual := f.Supervisor.Post(path+"/rejected-rows?language=fr", fields{}).RequireStatus(http.StatusOK).Body

	assert.Equal(t, "\uFEFFLigne source,Cause du rejet,parcel,address,note\r\n3,address : la valeur est manquante,007,,'=1+1\r\n", string(actual))
}

func TestLateVisitDoesNotOverwriteImportedProgress(t *testing.T) {
	f := newFixture(t)
	f.importLines("parcel,address,progress", "A-1,1 Elm Street,10")
	f.Clock.Advance(day)
	f.importLines("parcel,address,progress", "A-1,1 Elm Street,60")

	visit := fields{"id": uuid.New(), "propertyId": f.getOnlyProperty().ID, "occurredAt": startTime.Add(day / 2), "progressPct": 20}
	f.Control.Post("/visits", visit).RequireStatus(http.StatusCreated)

	assert.Equal(t, 60, *f.getOnlyProperty().ProgressPct)
}
