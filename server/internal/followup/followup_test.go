package followup_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/followup"
	"aplomb/server/internal/openapi"
)

type result struct {
	FollowUpStatus openapi.FollowUpStatus
	CurrentDueOn   types.Date
	IsInForce      bool
}

// The app's tests read the same file, so that the phone and the server cannot disagree.
func TestSharedCases(t *testing.T) {
	data, err := os.ReadFile("../../testdata/follow_up_cases.json")
	require.NoError(t, err)
	var testCases []struct {
		Name         string
		DueOn, Today types.Date
		Outcomes     []openapi.FollowUpStatus
		Extensions   []types.Date
		Expected     result
	}
	require.NoError(t, json.Unmarshal(data, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			var extensions []time.Time
			for _, extension := range testCase.Extensions {
				extensions = append(extensions, extension.Time)
			}

			dueOn := followup.DeriveDueOn(testCase.DueOn.Time, extensions)
			status := followup.ApplyDeadline(followup.DeriveStatus(testCase.Outcomes), dueOn, testCase.Today.Time)

			actual := result{status, types.Date{Time: dueOn}, !slices.Contains(followup.EndingStatuses, status)}
			assert.Equal(t, testCase.Expected, actual)
		})
	}
}
