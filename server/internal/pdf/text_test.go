package pdf

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"aplomb/server/internal/openapi"
)

func TestLongSummonsTextIsComplete(t *testing.T) {
	reasonText, observations := generateLongText("reason"), generateLongText("seen")
	wording := openapi.Wording{RequiredAction: generateLongText("action"), Appeal: generateLongText("appeal")}
	input := newNoticeInput()
	input.Document.ReasonText, input.Document.Observations = &reasonText, &observations
	input.Settings.Wording.Notice = wording

	assertContainsEveryWord(t, renderText(t, input), reasonText, observations, wording.RequiredAction, wording.Appeal)
}

func TestLongReportTextIsComplete(t *testing.T) {
	attendees, findings := generateLongText("person"), generateLongText("seen")
	input := newDocumentInput(openapi.DocumentTypeReport)
	input.Document.Attendees, input.Document.Findings = &attendees, &findings

	assertContainsEveryWord(t, renderText(t, input), attendees, findings)
}

func TestLongLiftingTextIsComplete(t *testing.T) {
	grounds := generateLongText("ground")
	input := newDocumentInput(openapi.DocumentTypeLifting)
	input.Document.ReasonText = &grounds

	assertContainsEveryWord(t, renderText(t, input), grounds)
}

func TestLongChecklistIsComplete(t *testing.T) {
	input := newDocumentInput(openapi.DocumentTypeCompliance)
	var expectedTexts []string
	for index := range 200 {
		item := openapi.ChecklistItem{Label: generateLongText(fmt.Sprintf("label%dx", index))[:300]}
		if index%100 == 0 {
			item.Note = generateLongText(fmt.Sprintf("note%dx", index))
		}
		input.Document.Items = append(input.Document.Items, item)
		expectedTexts = append(expectedTexts, item.Label, item.Note)
	}

	assertContainsEveryWord(t, renderText(t, input), expectedTexts...)
}

func TestLongTextWithoutSpacesIsComplete(t *testing.T) {
	input := newNoticeInput()
	input.Document.Observations = new(strings.Repeat("Ж", maxTextLength))

	assert.Equal(t, maxTextLength, strings.Count(renderText(t, input), "Ж"))
}

func TestLineBreaksInANameLoseNoText(t *testing.T) {
	input := newNoticeInput()
	input.Document.RecipientName = new(strings.Repeat("Ж\n", 150))

	assert.Equal(t, 150, strings.Count(renderText(t, input), "Ж"))
}

func TestNameRendersAsWritten(t *testing.T) {
	for name, expected := range map[string]string{
		"Élodie d’Œuvre cœur 5 €": "Élodie d’Œuvre cœur 5 €",
		"<b>Name</b> (x) \\":      "<b>Name</b> (x) \\",
		"Name\x1b@\x1dV":          "Name[U+001B]@[U+001D]V",
		"Li 李":                    "Li [U+674E]",
		"{counter(page)}":         "counter(page)}",
	} {
		t.Run(name, func(t *testing.T) {
			input := newNoticeInput()
			input.Document.RecipientName = &name

			assert.Contains(t, renderText(t, input), expected)
		})
	}
}

func TestArabicNameKeepsEveryLetter(t *testing.T) {
	const name = "محمد"
	input := newNoticeInput()
	input.Document.RecipientName = new(name)

	actual := norm.NFKC.String(renderText(t, input))

	for _, letter := range name {
		assert.Equal(t, strings.Count(name, string(letter)), strings.Count(actual, string(letter)))
	}
}

func TestLongCaptionsOfMissingGlyphsAreComplete(t *testing.T) {
	const photoCount, maxCaptionLength = 3, 300
	input := newNoticeInput()
	attachPhotos(&input, photoCount, Photo{JPEG: encodeJPEG(t, 64, 48)})
	for index := range photoCount {
		(*input.Document.Photos)[index].Caption = new(strings.Repeat("李", maxCaptionLength))
	}

	actual := strings.ReplaceAll(renderText(t, input), " ", "")

	assert.Equal(t, photoCount*maxCaptionLength, strings.Count(actual, "[U+674E]"))
}

func TestTextStaysAboveTheFooter(t *testing.T) {
	const footerTop = 796.0
	input := newDocumentInput(openapi.DocumentTypeCompliance)
	for index := range 200 {
		text := generateLongText("body")[:9+index*37%290]
		input.Document.Items = append(input.Document.Items, openapi.ChecklistItem{Label: text, Note: text})
	}

	wordBoxes := runPoppler(t, renderDocument(t, input), "pdftotext", "-bbox", "-", "-")

	matches := regexp.MustCompile(`yMax="([0-9.]+)">body`).FindAllStringSubmatch(wordBoxes, -1)
	require.NotEmpty(t, matches)
	var lowestEdge float64
	for _, match := range matches {
		bottomEdge, err := strconv.ParseFloat(match[1], 64)
		require.NoError(t, err)
		lowestEdge = max(lowestEdge, bottomEdge)
	}
	assert.Less(t, lowestEdge, footerTop)
}
