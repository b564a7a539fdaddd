package importer

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/openapi"
)

const permitHeader = "parcel;address;permit number;status;issue date;expiry date"

// planLines plans a semicolon-separated file against an empty register.
func planLines(t *testing.T, mapping openapi.ImportMapping, lines ...string) openapi.ImportReport {
	t.Helper()
	plan, err := planFile([]byte(strings.Join(lines, "\n")), mapping, func([]record) (storedRecords, error) { return storedRecords{}, nil })
	require.NoError(t, err)
	return plan.buildReport()
}

func listProblems(report openapi.ImportReport) []string {
	var descriptions []string
	for _, group := range report.ProblemGroups {
		for _, problem := range group.Problems {
			descriptions = append(descriptions, fmt.Sprintf("row %d, %s: %s", problem.Row, problem.Column, problem.Code))
		}
	}
	return descriptions
}

func TestInvalidRowIsRejectedWithItsRowColumnAndCause(t *testing.T) {
	for line, expected := range map[string]string{
		";Quay 1;;;;": "row 3, parcel: value_missing",
		"B-2;;;;;":    "row 3, address: value_missing",
		"B-2;" + strings.Repeat("é", 301) + ";;;;":    "row 3, address: value_too_long",
		"3,15551E+12;Quay 1;;;;":                      "row 3, parcel: identifier_rounded",
		"B-2;Quay;1;;;;x":                             "row 3, : too_many_cells",
		"B-2;Quay 1;;granted;2026-01-01;2027-01-01":   "row 3, permit number: value_missing",
		"B-2;Quay 1;P2;granted;;2027-01-01":           "row 3, issue date: value_missing",
		"B-2;Quay 1;P2;granted;2026-01-01;":           "row 3, expiry date: value_missing",
		"B-2;Quay 1;P2;granted;soon;2027-01-01":       "row 3, issue date: date_unreadable",
		"B-2;Quay 1;P2;granted;2026-01-02;2026-01-01": "row 3, expiry date: expiry_before_issue",
		"A-1;Mill 1;P1;revoked;2026-01-01;2027-01-01": "row 3, permit number: permit_repeated",
	} {
		actual := planLines(t, openapi.ImportMapping{}, permitHeader, "A-1;Mill 1;P1;granted;2026-01-01;2027-01-01", line)

		assert.Equal(t, []string{expected}, listProblems(actual))
		assert.Equal(t, 1, actual.RejectedRowCount, expected)
		assert.Equal(t, 1, actual.Properties.Created, expected)
	}
}

func TestUnreadableOptionalValueIsReportedAndLeftEmpty(t *testing.T) {
	for cells, expected := range map[string]string{
		"****;;;;":                        "row 2, surface: number_unreadable",
		"-5;;;;":                          "row 2, surface: number_out_of_range",
		";140;;;":                         "row 2, progress: number_out_of_range",
		";;43.3;;":                        "row 2, lat + lon: point_unreadable",
		";;;;" + strings.Repeat("x", 301): "row 2, owner: value_too_long",
	} {
		actual := planLines(t, openapi.ImportMapping{}, "parcel;address;surface;progress;lat;lon;owner", "A-10;Mill 1;"+cells)

		assert.Equal(t, []string{expected}, listProblems(actual))
		assert.Equal(t, openapi.PropertyFields{ParcelRef: "A-10", Address: "Mill 1"}, actual.Samples[0].Property)
	}
}

func TestAmbiguousColumnAsksWithEachReading(t *testing.T) {
	for name, testCase := range map[string]struct {
		lines    []string
		expected []openapi.ImportReading
	}{
		"dates": {
			[]string{permitHeader, "A-1;Mill 1;P1;granted;03/04/2026;2029-01-01"},
			[]openapi.ImportReading{{Answer: "dayFirst", Value: "2026-04-03"}, {Answer: "monthFirst", Value: "2026-03-04"}},
		},
		"dates that contradict each other": {
			[]string{permitHeader, "A-1;Mill 1;P1;pending;13/04/2026;", "A-2;Mill 2;P2;pending;04/13/2026;", "A-3;Mill 3;P3;pending;03/04/2026;"},
			[]openapi.ImportReading{{Answer: "dayFirst", Value: "2026-04-03"}, {Answer: "monthFirst", Value: "2026-03-04"}},
		},
		"numbers": {
			[]string{"parcel;address;surface", "A-1;Mill 1;90", "A-2;Mill 2;1.250"},
			[]openapi.ImportReading{{Answer: "point", Value: "1.25"}, {Answer: "comma", Value: "1250"}},
		},
	} {
		actual := planLines(t, openapi.ImportMapping{}, testCase.lines...)

		require.Len(t, actual.Questions, 1, name)
		assert.Equal(t, testCase.expected, actual.Questions[0].Readings, name)
	}
}

func TestOneUnambiguousDateSettlesItsColumn(t *testing.T) {
	actual := planLines(t, openapi.ImportMapping{}, permitHeader, "A-1;Mill 1;P1;pending;03/04/2026;", "A-2;Mill 2;P2;pending;04/13/2026;")

	assert.Empty(t, actual.Questions)
	assert.Equal(t, "2026-03-04", actual.Samples[0].Permit.IssuedOn.String())
}

func TestOneUnambiguousNumberSettlesItsColumn(t *testing.T) {
	actual := planLines(t, openapi.ImportMapping{}, "parcel;address;surface", "A-10;Mill 1;1.250", "A-2;Mill 2;90,5")

	assert.Equal(t, 1250.0, *actual.Samples[0].Property.SurfaceM2)
}

func TestAnswersSettleAmbiguousColumns(t *testing.T) {
	mapping := openapi.ImportMapping{DateOrder: new(openapi.DateOrderDayFirst), DecimalSeparator: new(openapi.DecimalSeparatorComma)}

	actual := planLines(t, mapping, permitHeader+";surface", "A-1;Mill 1;P1;pending;03/04/2026;;1.250")

	assert.Empty(t, actual.Questions)
	assert.Equal(t, "2026-04-03", actual.Samples[0].Permit.IssuedOn.String())
	assert.Equal(t, 1250.0, *actual.Samples[0].Property.SurfaceM2)
}

func TestColumnThatMixesSeparatorsReportsOnlyItsAmbiguousValues(t *testing.T) {
	actual := planLines(t, openapi.ImportMapping{}, "parcel;address;surface", "A-1;Mill 1;90.5", "A-2;Mill 2;90,5", "A-3;Mill 3;1.250")

	assert.Equal(t, []string{"row 4, surface: number_ambiguous"}, listProblems(actual))
}

func TestProgressColumnOfFractionsIsReadAsPercentages(t *testing.T) {
	actual := planLines(t, openapi.ImportMapping{}, "parcel;address;progress", "A-1;Mill 1;0,65", "A-2;Mill 2;1")

	assert.Equal(t, []int{65, 100}, []int{*actual.Samples[0].Property.ProgressPct, *actual.Samples[1].Property.ProgressPct})
}

func TestUnknownStatusesAndMissingExpiryAreAskedTogether(t *testing.T) {
	actual := planLines(t, openapi.ImportMapping{}, "parcel;address;permit number;status;issue date",
		"A-1;Mill 1;P1;2;2026-01-01", "A-2;Mill 2;P2;2;2026-01-01", "A-3;Mill 3;P3;;2026-01-01")

	var questions []string
	for _, question := range actual.Questions {
		questions = append(questions, fmt.Sprintf("%s %q in %d rows", question.Code, question.Value, question.RowCount))
	}
	assert.ElementsMatch(t, []string{`statuses "2" in 2 rows`, `statuses "" in 1 rows`, `validityMonths "" in 3 rows`}, questions)
}

func TestValidityPeriodGivesTheExpiryDate(t *testing.T) {
	actual := planLines(t, openapi.ImportMapping{ValidityMonths: 36}, permitHeader, "A-1;Mill 1;P1;Accordé;2026-03-18;")

	assert.Equal(t, "2029-03-18", actual.Samples[0].Permit.ExpiresOn.String())
}

func TestRefusedApplicationGivesAPropertyWithoutAPermit(t *testing.T) {
	actual := planLines(t, openapi.ImportMapping{}, permitHeader, "A-1;Mill 1;P1;Refusé;2026-03-18;")

	assert.Equal(t, []int{1, 0}, []int{actual.Properties.Created, actual.Permits.Created})
}

func TestRowsOfOneParcelGiveOnePropertyWithEachPermit(t *testing.T) {
	actual := planLines(t, openapi.ImportMapping{}, permitHeader, "A-1;;P1;pending;;", "A-1;Mill 1;P2;pending;;", "A-1;Mill 1;P2;pending;;")

	assert.Empty(t, actual.ProblemGroups)
	assert.Equal(t, []int{1, 2}, []int{actual.Properties.Created, actual.Permits.Created})
}

func TestLaterRowThatContradictsItsParcelIsReported(t *testing.T) {
	actual := planLines(t, openapi.ImportMapping{}, "parcel;address", "A-10;Mill 1", "A-10;Mill 3")

	assert.Equal(t, []string{"row 3, address: value_conflict"}, listProblems(actual))
}

func TestAddressWithoutAStreetDoesNotJoinTwoStreets(t *testing.T) {
	actual := planLines(t, openapi.ImportMapping{}, "parcel;address", "A-10;Albi", "A-10;Mill 1 Albi", "A-10;Quay 2 Albi")

	assert.Equal(t, 2, actual.Properties.Created)
}

func TestDistantPointIsLeftOutUnlessTheMappingKeepsIt(t *testing.T) {
	lines := []string{"parcel;address;lat;lon", "A-1;Mill 1;43.3;5.37", "A-2;Mill 2;43.31;5.38", "A-3;Mill 3;5.37;43.3"}

	assert.Equal(t, 1, planLines(t, openapi.ImportMapping{}, lines...).UnpinnedCount)
	assert.Zero(t, planLines(t, openapi.ImportMapping{KeepDistantPoints: true}, lines...).UnpinnedCount)
}

func TestLimitsEqualThoseOfTheAPI(t *testing.T) {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	schemas := spec.Components.Schemas

	assert.EqualValues(t, maxSurfaceM2, *schemas["Surface"].Value.Max)
	assert.EqualValues(t, maxProgressPct, *schemas["Progress"].Value.Max)
	for _, schemaName := range []string{"PropertyFields", "PermitFields"} {
		for name, member := range schemas[schemaName].Value.Properties {
			if member.Value.MaxLength != nil {
				assert.EqualValues(t, maxTextLength, *member.Value.MaxLength, name)
			}
		}
	}
}

func TestEveryProblemCodeHasAText(t *testing.T) {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)

	for _, code := range spec.Components.Schemas["ImportProblemCode"].Value.Enum {
		assert.Contains(t, problemTexts, openapi.ImportProblemCode(code.(string)))
	}
}
