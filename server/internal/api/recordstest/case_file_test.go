package recordstest

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/json"
	"io"
	"io/fs"
	"net/http"
	"os"
	"os/exec"
	"runtime"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/casefile"
	"aplomb/server/internal/photo"
)

func (f fixture) exportCaseFile() *zip.Reader {
	body := f.Supervisor.Get("/properties/" + f.propertyID.String() + "/case-file").RequireStatus(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(f.t, err)
	return archive
}

func (f fixture) prepareCaseFile() *casefile.Archive {
	archive, err := f.App.Handler.CaseFiles.Export(context.Background(), f.Supervisor.Officer.ToActor(), f.propertyID)
	require.NoError(f.t, err)
	return archive
}

func readMember(t *testing.T, archive *zip.Reader, name string) []byte {
	data, err := fs.ReadFile(archive, name)
	require.NoError(t, err)
	return data
}

func TestCaseFileHoldsTheIndexPDFsAndPhotos(t *testing.T) {
	f := newFixture(t)
	warning, stored := f.fillCase()

	archive := f.exportCaseFile()

	assert.Contains(t, extractText(t, readMember(t, archive, "index.pdf")), warning.Number)
	assert.Equal(t, f.getPDF(warning.ID), readMember(t, archive, "documents/WRN-2031-00001.pdf"))
	assert.Equal(t, stored.Sha256, audit.HashBytes(readMember(t, archive, "photos/"+stored.ID.String()+".jpg")))
}

func TestSha256sumAcceptsEveryFileOfTheManifest(t *testing.T) {
	f := newFixture(t)
	f.fillCase()
	archive := f.exportCaseFile()
	command := exec.Command("sha256sum", "-c", "SHA256SUMS")
	command.Dir = t.TempDir()
	require.NoError(t, os.CopyFS(command.Dir, archive))

	output, err := command.CombinedOutput()

	require.NoError(t, err, string(output))
	assert.Equal(t, len(archive.File)-1, strings.Count(string(output), ": OK"))
}

func TestExportedChainLinksItsLinesAndCoversEachRecordAndPDF(t *testing.T) {
	f := newFixture(t)
	f.fillCase()
	f.issueStoppage()
	archive := f.exportCaseFile()

	var auditedHashes []string
	expectedPreviousHash := strings.Repeat("0", 64)
	for line := range bytes.Lines(readMember(t, archive, "audit/"+f.propertyID.String()+".jsonl")) {
		var entry audit.LinkedEntry
		require.NoError(t, json.Unmarshal(line, &entry))
		assert.Equal(t, expectedPreviousHash, entry.PreviousHash)
		expectedPreviousHash = audit.HashBytes(bytes.TrimSpace(line))
		auditedHashes = append(auditedHashes, entry.ContentHash)
	}

	for _, file := range archive.File {
		if strings.HasPrefix(file.Name, "records/") || strings.HasPrefix(file.Name, "documents/") {
			assert.Contains(t, auditedHashes, audit.HashBytes(readMember(t, archive, file.Name)), file.Name)
		}
	}
}

func TestCaseFileHoldsTheChainOfAMergedSite(t *testing.T) {
	f := newFixture(t)
	site := f.reportSite()
	site.issueWarning()
	site.mergeInto(f)

	actual := readMember(t, f.exportCaseFile(), "audit/"+site.propertyID.String()+".jsonl")

	assert.Contains(t, string(actual), "WRN-2031-00001")
}

func TestExportFailsOnAReplacedPhoto(t *testing.T) {
	f := newFixture(t)
	stored := f.addPhoto(newPhoto(1))
	f.replaceObject(photo.GetObjectKey(stored.ID, stored.Sha256), newPhoto(2).data)

	assert.ErrorContains(t, f.prepareCaseFile().Write(io.Discard), stored.ID.String())
}

// heapSampler discards its input, and measures the live heap after each sampleByteCount bytes.
type heapSampler struct {
	sampleByteCount, byteCount int
	peakHeapByteCount          int
}

func measureLiveHeap() int {
	runtime.GC()
	var statistics runtime.MemStats
	runtime.ReadMemStats(&statistics)
	return int(statistics.HeapAlloc)
}

func (s *heapSampler) Write(data []byte) (int, error) {
	if s.byteCount/s.sampleByteCount != (s.byteCount+len(data))/s.sampleByteCount {
		s.peakHeapByteCount = max(s.peakHeapByteCount, measureLiveHeap())
	}
	s.byteCount += len(data)
	return len(data), nil
}

func TestCaseWith200PhotosExportsWithFlatMemory(t *testing.T) {
	f := newFixture(t)
	data := encodeNoise(640, 480, 1)
	for range 200 {
		f.addPhoto(testPhoto{uuid.New(), data})
	}
	f.exportCaseFile() // Fills the caches of fonts and connections.
	baseline := measureLiveHeap()
	sampler := heapSampler{sampleByteCount: 20 * len(data)}

	require.NoError(t, f.prepareCaseFile().Write(&sampler))

	assert.Greater(t, sampler.byteCount, 200*len(data))
	assert.Less(t, sampler.peakHeapByteCount-baseline, 20*len(data))
	t.Logf("archive: %d bytes; heap growth: %d bytes", sampler.byteCount, sampler.peakHeapByteCount-baseline)
}
