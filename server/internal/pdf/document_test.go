package pdf

import (
	"fmt"
	"reflect"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/openapi"
)

func TestSummonsShowsItsContent(t *testing.T) {
	actual := renderText(t, newNoticeInput())

	for _, expected := range []string{
		"City of Port-Lumière", "Notice", "DOC-2027-00019", "PROV-7K3M-9QX2", "Jean Kouassi", "18 Acacia Avenue",
		"Construction without a valid permit", "Planning by-law, article 4", "Comply by 26 January 2027",
		"You may contest this document", "Awa Diallo", "Scan to verify", "Page 1 of 1",
	} {
		assert.Contains(t, actual, expected)
	}
}

func TestTimesAreInTheOrganisationTimeZone(t *testing.T) {
	input := newNoticeInput()
	input.Settings.TimeZone = "Pacific/Honolulu"

	assert.Contains(t, renderText(t, input), "10 January 2027, 23:14")
}

func TestDocumentUsesTheOrganisationLanguage(t *testing.T) {
	input := newNoticeInput()
	input.Settings.DocumentLanguage = openapi.LanguageFr

	actual := renderText(t, input)

	assert.Contains(t, actual, "Mise en demeure")
	assert.Contains(t, actual, "26 janvier 2027")
}

func TestEachCatalogHasEveryEntry(t *testing.T) {
	english, french := reflect.ValueOf(englishCatalog), reflect.ValueOf(frenchCatalog)

	for index := range english.NumField() {
		name := english.Type().Field(index).Name
		assert.False(t, english.Field(index).IsZero() || french.Field(index).IsZero(), name)
		if english.Field(index).Kind() == reflect.Map {
			assert.Equal(t, english.Field(index).Len(), french.Field(index).Len(), name)
		}
	}
}

func TestDraftHasAMarkAndNoNumber(t *testing.T) {
	input := newNoticeInput()
	input.Draft = true

	actual := renderText(t, input)

	assert.Contains(t, actual, "DRAFT")
	assert.NotContains(t, actual, input.Document.Number)
}

func TestCorrectionNamesTheOriginal(t *testing.T) {
	input, originalID := newNoticeInput(), uuid.New()
	input.Document.CorrectedDocumentID = &originalID
	input.RelatedNumbers = map[uuid.UUID]string{originalID: "NTC-2027-00007"}

	assert.Contains(t, renderText(t, input), "NTC-2027-00007")
}

func TestSignedRequestNamesBothOfficers(t *testing.T) {
	input := newDocumentInput(openapi.DocumentTypeReport)
	input.Document.SignatureURL = encodeSignature(t)
	input.Document.PreparedBy = &openapi.Author{FullName: "Marc Lefort", Role: openapi.RoleControl}

	actual := renderText(t, input)

	assert.Contains(t, actual, "Awa Diallo")
	assert.Contains(t, actual, "Prepared by Marc Lefort")
}

func TestEqualInputsGiveEqualBytes(t *testing.T) {
	expected := renderDocument(t, newNoticeInput())

	actual := renderDocument(t, newNoticeInput())

	assert.Equal(t, expected, actual)
}

func TestEveryFontIsEmbedded(t *testing.T) {
	fontTable := runPoppler(t, renderDocument(t, newNoticeInput()), "pdffonts", "-")

	fontRows := strings.Split(strings.TrimSpace(fontTable), "\n")[2:]
	assert.NotEmpty(t, fontRows)
	for _, row := range fontRows {
		assert.Regexp(t, `Identity-H +yes`, row)
	}
}

func TestTwentyPhotosAppearWithTheirCaptions(t *testing.T) {
	input := newNoticeInput()
	attachPhotos(&input, 20, Photo{JPEG: encodeJPEG(t, 64, 48)})

	pdf := renderDocument(t, input)

	assert.Equal(t, 20, strings.Count(runPoppler(t, pdf, "pdfimages", "-list", "-"), "jpeg"))
	actual := extractText(t, pdf)
	for number := 1; number <= 20; number++ {
		assert.Contains(t, actual, fmt.Sprintf("Caption %d.", number))
	}
}

func TestMissingPhotoIsMarked(t *testing.T) {
	for expected, photo := range map[string]Photo{"Photo not yet received": {}, "Photo declared lost": {Lost: true}} {
		t.Run(expected, func(t *testing.T) {
			input := newNoticeInput()
			attachPhotos(&input, 1, photo)

			assert.Contains(t, renderText(t, input), expected)
		})
	}
}

func BenchmarkRenderSummons(b *testing.B) {
	for _, photoCount := range []int{0, 4, 20} {
		input := newNoticeInput()
		attachPhotos(&input, photoCount, Photo{JPEG: encodeJPEG(b, 2048, 1536)})
		b.Run(fmt.Sprintf("photos=%d", photoCount), func(b *testing.B) {
			for b.Loop() {
				if _, err := RenderDocument(input); err != nil {
					b.Fatal(err)
				}
			}
		})
	}
}
