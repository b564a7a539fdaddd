package pdf

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/openapi"
)

func TestCaseIndexListsEachRecord(t *testing.T) {
	notice, photoID := newNoticeInput().Document, uuid.New()
	delivery := openapi.CaseEvent{
		Type:          openapi.CaseEventTypeDeliveryAttempt,
		DocumentID:    &notice.ID,
		Method:        new(openapi.DeliveryMethodHandedOver),
		RecipientName: new("Jean Kouassi"),
		SignatureURL:  encodeSignature(t),
	}

	pdf, err := RenderCaseIndex(CaseIndexInput{
		Settings: newSettings(),
		Property: openapi.Property{Address: "18 Acacia Avenue", Permits: []openapi.Permit{{PermitNo: "PC-2024-0318"}}},
		History: openapi.CaseHistory{
			Documents: []openapi.Document{notice},
			Events:    []openapi.CaseEvent{delivery},
			Photos:    []openapi.Photo{{ID: photoID}},
		},
	})

	require.NoError(t, err)
	actual := extractText(t, pdf)
	for _, expected := range []string{"18 Acacia Avenue", "PC-2024-0318", notice.Number, "Handed over", "Jean Kouassi", photoID.String()} {
		assert.Contains(t, actual, expected)
	}
}
