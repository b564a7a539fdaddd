package pdf

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"math"
	"math/rand/v2"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/openapi"
)

const maxTextLength = 10_000

var issuedAt = time.Date(2027, time.January, 11, 9, 14, 0, 0, time.UTC)

func newSettings() openapi.Settings {
	wording := openapi.Wording{
		RequiredAction: "Bring the works into compliance, or apply for the permit that they need.",
		Appeal:         "You may contest this document in writing at the address above.",
	}
	return openapi.Settings{
		Revision:         1,
		Name:             "City of Port-Lumière",
		ContactLines:     []string{"Planning control", "1 Harbour Road, Port-Lumière"},
		TimeZone:         "Europe/Paris",
		DocumentLanguage: openapi.LanguageEn,
		Reasons: []openapi.Reason{
			{Code: "no_permit", Label: "Construction without a valid permit", LegalReference: "Planning by-law, article 4"},
		},
		Wording: openapi.WordingByType{Warning: wording, Notice: wording, Stoppage: wording},
	}
}

func newDocumentInput(documentType openapi.DocumentType) DocumentInput {
	return DocumentInput{
		Settings:  newSettings(),
		VerifyURL: "https://planning.example/verify/3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
		Document: openapi.Document{
			Type:              documentType,
			Number:            "DOC-2027-00019",
			ProvisionalNumber: "PROV-7K3M-9QX2",
			IssuedAt:          issuedAt,
			Officer:           openapi.Author{FullName: "Awa Diallo", BadgeNo: "S-0142", Role: openapi.RoleSworn},
			Snapshot: openapi.Snapshot{
				Address:       "18 Acacia Avenue",
				ParcelRef:     new("AB-0412"),
				OwnerName:     new("Horizon Homes"),
				PermitNo:      new("PC-2024-0318"),
				PermitVerdict: openapi.PermitVerdictExpired,
			},
		},
	}
}

func newNoticeInput() DocumentInput {
	input := newDocumentInput(openapi.DocumentTypeNotice)
	input.Document.RecipientName = new("Jean Kouassi")
	input.Document.Reasons = []string{"no_permit"}
	input.Document.DeadlineDays = new(15)
	input.Document.DueOn = &types.Date{Time: time.Date(2027, time.January, 26, 0, 0, 0, 0, time.UTC)}
	return input
}

// attachPhotos gives the document photoCount photos, captioned "Caption 1." and so on.
func attachPhotos(input *DocumentInput, photoCount int, photo Photo) {
	references := openapi.PhotoReferences{}
	input.Photos = map[uuid.UUID]Photo{}
	for index := range photoCount {
		reference := openapi.PhotoReference{
			ID:      uuid.New(),
			Sha256:  strings.Repeat("d0", 32),
			Caption: new(fmt.Sprintf("Caption %d.", index+1)),
		}
		references = append(references, reference)
		input.Photos[reference.ID] = photo
	}
	input.Document.Photos = &references
}

// encodeJPEG returns a noisy image, which compresses about as much as a photo.
func encodeJPEG(t testing.TB, width, height int) []byte {
	random := rand.New(rand.NewPCG(1, 1))
	pixels := image.NewGray(image.Rect(0, 0, width, height))
	for index := range pixels.Pix {
		pixels.Pix[index] = uint8(120 + random.IntN(20))
	}
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, &jpeg.Options{Quality: 80}))
	return encoded.Bytes()
}

// encodeSignature returns a sine wave on a transparent background, as a data URL.
func encodeSignature(t testing.TB) *string {
	pixels := image.NewNRGBA(image.Rect(0, 0, 300, 100))
	for x := range 300 {
		for thickness := range 4 {
			pixels.Set(x, 50+int(30*math.Sin(float64(x)/15))+thickness, color.Black)
		}
	}
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, pixels))
	return new("data:image/png;base64," + base64.StdEncoding.EncodeToString(encoded.Bytes()))
}

// generateLongText returns maxTextLength characters of distinct words that start with prefix.
func generateLongText(prefix string) string {
	var text strings.Builder
	for index := 0; text.Len() < maxTextLength; index++ {
		fmt.Fprintf(&text, "%s%04d ", prefix, index)
	}
	return text.String()[:maxTextLength]
}

// runPoppler runs a Poppler command that reads the PDF from standard input.
func runPoppler(t *testing.T, pdf []byte, name string, arguments ...string) string {
	command := exec.CommandContext(t.Context(), name, arguments...)
	command.Stdin = bytes.NewReader(pdf)
	output, err := command.Output()
	require.NoError(t, err, "%s is part of Poppler's utilities", name)
	return string(output)
}

// extractText returns the text on the PDF's pages, with single spaces between words.
func extractText(t *testing.T, pdf []byte) string {
	return strings.Join(strings.Fields(runPoppler(t, pdf, "pdftotext", "-raw", "-", "-")), " ")
}

func renderDocument(t *testing.T, input DocumentInput) []byte {
	pdf, err := RenderDocument(input)
	require.NoError(t, err)
	return pdf
}

func renderText(t *testing.T, input DocumentInput) string {
	return extractText(t, renderDocument(t, input))
}

func assertContainsEveryWord(t *testing.T, actual string, expectedTexts ...string) {
	t.Helper()
	for _, expectedText := range expectedTexts {
		for word := range strings.FieldsSeq(expectedText) {
			if !strings.Contains(actual, word) {
				t.Fatalf("the PDF lacks the word %q", word)
			}
		}
	}
}
