package pdf

import (
	"fmt"
	"time"

	"aplomb/server/internal/openapi"
)

// FormatDate formats the calendar date of date in language, without a time zone conversion.
func FormatDate(date time.Time, language openapi.Language) string {
	messages := getCatalog(language)
	day := fmt.Sprint(date.Day())
	if date.Day() == 1 {
		day = messages.firstDayOfMonth
	}
	return fmt.Sprintf("%s %s %d", day, messages.months[date.Month()-1], date.Year())
}

func (b *builder) formatDate(date time.Time) string {
	return FormatDate(date, b.settings.DocumentLanguage)
}

// formatTime formats instant in the organisation's time zone. The zero time gives "".
func (b *builder) formatTime(instant time.Time) string {
	if instant.IsZero() {
		return ""
	}
	localTime := instant.In(b.timeZone)
	return b.formatDate(localTime) + ", " + localTime.Format("15:04")
}

func (b *builder) formatDeadline(dayCount int) string {
	if dayCount == 1 {
		return b.messages.deadlineOfOneDay
	}
	return fmt.Sprintf(b.messages.deadlineOfDays, dayCount)
}

// formatPosition formats an officer's role and badge number.
func (b *builder) formatPosition(officer openapi.Author) string {
	return joinPresent(b.messages.roles[officer.Role], officer.BadgeNo)
}
