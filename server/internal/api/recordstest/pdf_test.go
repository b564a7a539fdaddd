package recordstest

import (
	"bytes"
	"context"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/jobs"
	"aplomb/server/internal/openapi"
)

func (f fixture) editPropertyOfficerAndSettings() {
	f.Supervisor.Put("/properties/"+f.propertyID.String(), fields{"revision": 1, "parcelRef": "ZZ-1", "address": "1 Other Road"}).RequireStatus(http.StatusOK)
	require.NoError(f.t, f.DB.Model(&f.Control.Officer).Update("full_name", "Other Name").Error)
	f.updateSettings(func(settings *openapi.Settings) {
		settings.Name, settings.DocumentLanguage, settings.TimeZone = "Other Office", openapi.LanguageFr, "Asia/Tokyo"
	})
}

func TestPDFKeepsItsBytesAfterEdits(t *testing.T) {
	f := newFixture(t)
	warning := f.issueWarning()
	expected := f.getPDF(warning.ID)

	f.editPropertyOfficerAndSettings()
	f.recordFollowUp(warning.ID, "extended", fields{"dueOn": "2031-05-01"})
	f.addPhoto(newPhoto(1), newOwner("summons", warning.ID), fields{"signedPaper": true})
	f.RunJobs()

	assert.Equal(t, expected, f.getPDF(warning.ID))
}

func TestPDFRenderedAfterEditsShowsWhatTheOfficerSaw(t *testing.T) {
	f := newFixture(t)
	warning := f.issueWarning()

	f.editPropertyOfficerAndSettings()

	actual := extractText(t, f.getPDF(warning.ID))
	assert.NotContains(t, actual, "Other")
	assert.Contains(t, actual, "10 March 2031, 10:00")
}

func TestConcurrentRequestsStoreOnePDF(t *testing.T) {
	f := newFixture(t)
	warning := f.issueWarning()

	pdfs := runConcurrently(6, func(int) []byte { return f.getPDF(warning.ID) })

	for _, actual := range pdfs {
		assert.Equal(t, pdfs[0], actual)
	}
	assert.Len(t, f.listAuditEntries("pdfRendered"), 1)
}

func TestPDFIsNotStoredUntilItsPhotosArrive(t *testing.T) {
	f := newFixture(t)
	photo := newPhoto(1)
	warning := f.issueWarning(listPhotos(photo))

	f.RunJobs()
	assert.Contains(t, extractText(t, f.getPDF(warning.ID)), "not yet received")
	assert.Empty(t, f.listObjectKeys())

	f.addPhoto(photo, newOwner("summons", warning.ID))
	assert.True(t, bytes.Contains(f.getPDF(warning.ID), photo.data), "the PDF embeds the photo")
}

func TestPhotoFoundAfterItsLossIsKeptButChangesNoPDF(t *testing.T) {
	f := newFixture(t)
	photo := newPhoto(1)
	stoppage := f.issueStoppage(listPhotos(photo))
	f.recordEvent("/photo-losses", fields{"documentId": stoppage.ID, "photoId": photo.id})
	expected := f.getPDF(stoppage.ID)

	f.addPhoto(photo, newOwner("summons", stoppage.ID))

	assert.Contains(t, extractText(t, expected), "declared lost")
	assert.Equal(t, expected, f.getPDF(stoppage.ID))
}

func TestPDFNamesTheDocumentsItRefersTo(t *testing.T) {
	f := newFixture(t)
	original := issue(f.Sworn, "/reports", f.newReport())
	links := fields{"correctedDocumentId": original.ID, "summonsIds": []uuid.UUID{f.issueWarning().ID}}

	actual := extractText(t, f.getPDF(issue(f.Sworn, "/reports", f.newReport(links)).ID))

	assert.Contains(t, actual, "RPT-2031-00001")
	assert.Contains(t, actual, "WRN-2031-00001")
}

func TestPreviewIsMarkedDraftAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	unsynced := fields{"propertyId": uuid.New(), "escalatedSummonsId": uuid.New()}

	actual := f.Control.Post("/documents/preview", f.newSummons(unsynced, listPhotos(newPhoto(1)))).RequireStatus(http.StatusOK)

	assert.Contains(t, extractText(t, actual.Body), "DRAFT")
	assert.Zero(t, f.CountRows("documents")+f.CountRows("audit_entries"))
	assert.Empty(t, f.listObjectKeys())
}

func TestPreviewAcceptsAnEmptyDraftOfEachType(t *testing.T) {
	f := newFixture(t)

	for _, documentType := range []string{"warning", "notice", "stoppage", "report", "lifting"} {
		f.Sworn.Post("/documents/preview", f.newDocument(fields{"type": documentType}, nil)).RequireStatus(http.StatusOK)
	}
	f.Compliance.Post("/documents/preview", f.newDocument(fields{"type": "compliance"}, nil)).RequireStatus(http.StatusOK)
}

// startRedis starts an empty redis-server on socketPath, and returns the function that kills it.
func startRedis(t *testing.T, socketPath string) (stop func()) {
	command := exec.Command("redis-server", "--port", "0", "--unixsocket", socketPath, "--save", "", "--dir", filepath.Dir(socketPath))
	require.NoError(t, command.Start(), "redis-server must be installed")
	stop = func() {
		_ = command.Process.Kill()
		_ = command.Wait()
	}
	t.Cleanup(stop)
	return stop
}

func TestEveryPDFAppearsWhenRedisReturnsEmpty(t *testing.T) {
	f := newFixture(t)
	// A socket path is limited to about 100 bytes, which t.TempDir can exceed.
	directory, err := os.MkdirTemp("", "redis")
	require.NoError(t, err)
	t.Cleanup(func() { os.RemoveAll(directory) })
	socketPath := filepath.Join(directory, "socket")
	stopRedis := startRedis(t, socketPath)

	queue, err := jobs.New("redis-socket://" + socketPath)
	require.NoError(t, err)
	job := f.App.Handler.PDFs.NewJob()
	job.PollInterval = 200 * time.Millisecond
	queue.Register(job)
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error)
	go func() { result <- queue.Run(ctx) }()
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, <-result)
	})
	waitForPDFCount := func(expected int) {
		require.Eventually(t, func() bool { return len(f.listAuditEntries("pdfRendered")) == expected }, time.Minute, 50*time.Millisecond)
	}
	f.issueWarning()
	waitForPDFCount(1)

	stopRedis()
	for range 5 {
		f.issueWarning()
	}
	assert.Never(t, func() bool { return len(f.listObjectKeys()) > 1 }, 3*job.PollInterval, 50*time.Millisecond)
	startRedis(t, socketPath)

	waitForPDFCount(6)
}
