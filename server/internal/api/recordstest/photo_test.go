package recordstest

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/audit"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/photo"
)

func TestUploadedPhotoKeepsItsBytesAndFields(t *testing.T) {
	f := newFixture(t)
	uploaded := newPhoto(1)

	actual := f.addPhoto(uploaded, fields{"lat": 43.3012, "lon": -5.3745, "caption": "12", "takenAt": "2031-03-10T09:00:00Z"})

	assert.Equal(t, uploaded.data, f.Sworn.Get(actual.URL).RequireStatus(http.StatusOK).Body)
	assert.Equal(t, []any{64, 48, len(uploaded.data), -5.3745, "12"}, []any{actual.Width, actual.Height, actual.ByteCount, *actual.Lon, *actual.Caption})
}

// setJPEGSize rewrites the size in the frame header of a baseline JPEG.
func setJPEGSize(data []byte, width, height int) []byte {
	data = slices.Clone(data)
	copy(data[bytes.Index(data, []byte{0xFF, 0xC0})+5:], []byte{byte(height >> 8), byte(height), byte(width >> 8), byte(width)})
	return data
}

func TestBadFileGetsItsCauseAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	valid := newPhoto(1).data
	commentSegment := []byte{0xFF, 0xFE, 0, 3, 'x'}
	testCases := []struct {
		data           []byte
		overrides      fields
		expectedStatus int
		expectedCode   string
	}{
		{nil, nil, http.StatusUnprocessableEntity, "photo_empty"},
		{valid[:len(valid)-100], nil, http.StatusUnprocessableEntity, "photo_truncated"},
		{[]byte("\x89PNG\r\n\x1a\n"), nil, http.StatusUnprocessableEntity, "photo_not_jpeg"},
		{slices.Concat(valid[:2], slices.Repeat(commentSegment, 10_005), valid[2:]), nil, http.StatusUnprocessableEntity, "photo_not_jpeg"},
		{setJPEGSize(valid, 5001, 5000), nil, http.StatusUnprocessableEntity, "photo_too_many_pixels"},
		{setJPEGSize(valid, 20000, 100), nil, http.StatusUnprocessableEntity, "photo_too_many_pixels"},
		{valid, fields{"sha256": audit.HashBytes(nil)}, http.StatusUnprocessableEntity, "photo_hash_mismatch"},
		{slices.Concat(valid, make([]byte, photo.MaxByteCount)), nil, http.StatusRequestEntityTooLarge, "photo_too_large"},
	}

	for _, testCase := range testCases {
		f.uploadPhoto(f.Control, testPhoto{uuid.New(), testCase.data}, testCase.overrides).RequireProblem(testCase.expectedStatus, testCase.expectedCode)
	}

	assert.Zero(t, f.CountRows("photos"))
	assert.Empty(t, f.listObjectKeys())
}

func TestInvalidPhotoFieldIsNamedAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	warning, foreign := f.issueWarning(), f.forProperty(f.AddProperty().ID).issueWarning()
	testCases := []struct {
		expectedField string
		overrides     fields
	}{
		{"lat", fields{"lat": "north", "lon": 5}},
		{"lon", fields{"lat": 43}},
		{"addedAt", fields{"addedAt": nil}},
		{"caption", fields{"caption": strings.Repeat("a", 301)}},
		{"caption", fields{"caption": "a\x00"}},
		{"propertyId", fields{"propertyId": uuid.New()}},
		{"ownerId", newOwner("summons", nil)},
		{"ownerId", newOwner("summons", uuid.New())},
		{"ownerId", newOwner("summons", foreign.ID).with(fields{"signedPaper": true})},
		{"ownerType", newOwner("report", warning.ID)},
		{"id", newOwner("summons", warning.ID)},
	}

	for _, testCase := range testCases {
		assert.Contains(t, f.uploadPhoto(f.Control, newPhoto(1), testCase.overrides).GetFieldCodes(), testCase.expectedField, testCase.overrides)
	}

	assert.Empty(t, f.listObjectKeys())
}

func TestBodyThatIsNotAFormIsRefused(t *testing.T) {
	f := newFixture(t)

	f.Control.Post("/photos", fields{}).RequireProblem(http.StatusUnprocessableEntity, "malformed_request")
	f.Control.Send(http.MethodPost, "/photos", "multipart/form-data; boundary=x", strings.NewReader("--x\r\nbroken")).RequireStatus(http.StatusUnprocessableEntity)
}

func TestIdenticalUploadsAtOnceStoreOnePhoto(t *testing.T) {
	f := newFixture(t)
	uploaded := newPhoto(1)

	photos := runConcurrently(20, func(int) openapi.Photo { return f.addPhoto(uploaded) })

	assert.Equal(t, slices.Repeat(f.getHistory().Photos, 20), photos)
}

func TestSameIDWithOtherBytesConflicts(t *testing.T) {
	f := newFixture(t)
	first := newPhoto(1)
	stored := f.addPhoto(first)

	f.uploadPhoto(f.Control, testPhoto{first.id, newPhoto(2).data}).RequireProblem(http.StatusConflict, "id_conflict")

	assert.Equal(t, first.data, f.Control.Get(stored.URL).Body)
}

func TestListedPhotoCannotArriveWithOtherBytes(t *testing.T) {
	f := newFixture(t)
	listed := newPhoto(1)
	owner := newOwner("summons", f.issueWarning(listPhotos(listed)).ID)

	f.uploadPhoto(f.Control, testPhoto{listed.id, newPhoto(2).data}, owner).RequireProblem(http.StatusUnprocessableEntity, "photo_hash_mismatch")
}

func TestDocumentIsIncompleteUntilItsSeventhOfTwentyPhotosArrives(t *testing.T) {
	f := newFixture(t)
	photos := make([]testPhoto, 20)
	for index := range photos {
		photos[index] = newPhoto(byte(index))
	}
	warning := f.issueWarning(listPhotos(photos...))
	owner := newOwner("summons", warning.ID)
	others := slices.Concat(photos[:6], photos[7:])

	runConcurrently(len(others), func(index int) openapi.Photo { return f.addPhoto(others[index], owner) })
	assert.False(t, f.getDocument(warning.ID).PhotosComplete)
	f.addPhoto(photos[6], owner)
	assert.True(t, f.getDocument(warning.ID).PhotosComplete)
}

func TestCorrectionCountsThePhotosOfItsOriginal(t *testing.T) {
	f := newFixture(t)
	received, lost := newPhoto(1), newPhoto(2)
	original := f.issueStoppage(listPhotos(received, lost))
	f.addPhoto(received, newOwner("summons", original.ID))
	f.recordEvent("/photo-losses", fields{"documentId": original.ID, "photoId": lost.id})

	actual := f.issueStoppage(listPhotos(received, lost), fields{"correctedDocumentId": original.ID})

	assert.True(t, actual.PhotosComplete)
}

func TestVisitTakesItsListedPhoto(t *testing.T) {
	f := newFixture(t)
	listed := newPhoto(1)
	visit := apitest.Decode[openapi.CaseEvent](f.Control.Post("/visits", f.newEvent(listPhotos(listed))), http.StatusCreated)

	expected := f.addPhoto(listed, newOwner("caseEvent", visit.ID))

	assert.Equal(t, []openapi.Photo{expected}, f.getHistory().Photos)
}

func TestSignedPaperIsNeverTheCover(t *testing.T) {
	f := newFixture(t)
	cover := f.addPhoto(newPhoto(1))

	f.addPhoto(newPhoto(2), newOwner("summons", f.issueWarning().ID), fields{"signedPaper": true})

	assert.Equal(t, cover.ID, *f.getProperty().CoverPhotoID)
}

func TestJobStoresAThumbnailOf480Pixels(t *testing.T) {
	f := newFixture(t)
	stored := f.addPhoto(testPhoto{uuid.New(), encodeNoise(640, 320, 1)})

	f.RunJobs()

	assert.Len(t, f.listObjectKeys(), 2)
	actual, err := jpeg.DecodeConfig(bytes.NewReader(f.Control.Get("/photos/" + stored.ID.String() + "/thumbnail").Body))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(480, 240), image.Pt(actual.Width, actual.Height))
}

func TestPhotoWhosePixelsDoNotDecodeBlocksNeitherJob(t *testing.T) {
	f := newFixture(t)
	damaged := testPhoto{uuid.New(), setJPEGSize(newPhoto(1).data, 640, 480)}
	warning := f.issueWarning(listPhotos(damaged))
	f.addPhoto(damaged, newOwner("summons", warning.ID))

	f.RunJobs()

	f.Control.Get("/photos/" + damaged.id.String() + "/thumbnail").RequireStatus(http.StatusNotFound)
	assert.Len(t, f.listAuditEntries("pdfRendered"), 1)
}

func TestUploadThatS3RejectsStoresNoRow(t *testing.T) {
	f := newFixture(t)
	f.S3.Config.Handler = http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusForbidden) })

	f.uploadPhoto(f.Control, newPhoto(1)).RequireStatus(http.StatusInternalServerError)

	assert.Zero(t, f.CountRows("photos"))
}
