package recordstest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/openapi"
)

func (f fixture) deliverMail() (subjects []string) {
	f.RunJobs()
	for _, message := range f.Mail.ListMessages() {
		assert.Equal(f.t, f.Supervisor.Officer.Email, message.To)
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func TestSupervisorGetsOneMailForAReplayedStoppage(t *testing.T) {
	f := newFixture(t)
	body := f.newSummons(fields{"type": "stoppage"})
	f.issueWarning()

	issue(f.Sworn, "/summonses", body)
	issue(f.Sworn, "/summonses", body)

	assert.Equal(t, []string{"Work Stoppage Order WSO-2031-00001 issued"}, f.deliverMail())
}

func TestReviewMailUsesTheOrganisationLanguage(t *testing.T) {
	f := newFixture(t)
	f.updateSettings(func(settings *openapi.Settings) { settings.DocumentLanguage = openapi.LanguageFr })

	issue(f.Compliance, "/compliance", f.newCompliance())

	assert.Equal(t, []string{"Rapport de conformité CMP-2031-00001 à examiner"}, f.deliverMail())
}

func TestOverdueMailIsSentOnceADayUntilNothingIsOverdue(t *testing.T) {
	f := newFixture(t)
	warning := f.issueWarning()
	countMailAt := func(dayOfMonth, hour int) int {
		f.Clock.Set(time.Date(2031, time.March, dayOfMonth, hour, 0, 0, 0, time.UTC))
		return len(f.deliverMail())
	}

	actual := []int{countMailAt(25, 8), countMailAt(26, 1), countMailAt(26, 7), countMailAt(26, 15), countMailAt(27, 7)}
	f.recordFollowUp(warning.ID, "complied")
	actual = append(actual, countMailAt(28, 7))

	assert.Equal(t, []int{0, 0, 1, 1, 2, 2}, actual)
}

func TestOverdueMailListsEachSummons(t *testing.T) {
	f := newFixture(t)
	f.issueWarning()
	f.Clock.Advance(16 * day)

	assert.Equal(t, []string{"Overdue summonses: 1"}, f.deliverMail())
	assert.Contains(t, f.Mail.ListMessages()[0].Body, "WRN-2031-00001, due 25 March 2031\n18 Acacia Avenue")
}
