package document

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"aplomb/server/internal/mail"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/pdf"
)

const (
	// overdueMailHour is the hour, in the organisation's time zone, from which the daily mail is sent.
	overdueMailHour       = 7
	maxListedOverdueCount = 50
)

func queueStoppageMail(tx *gorm.DB, order Content) error {
	number, address, officerName := order.Number, order.Snapshot.Address, order.Officer.FullName
	return mail.QueueForSupervisors(tx, order.ReceivedAt, mail.Message{
		DeduplicationKey: "stoppage:" + order.ID.String(),
		English: mail.Content{
			Subject: fmt.Sprintf("Work Stoppage Order %s issued", number),
			Body:    fmt.Sprintf("%s has issued Work Stoppage Order %s.\n\nSite: %s\n\nTo read it, search for its number in Aplomb.", officerName, number, address),
		},
		French: mail.Content{
			Subject: fmt.Sprintf("Ordre d’arrêt des travaux %s émis", number),
			Body:    fmt.Sprintf("%s a émis l’ordre d’arrêt des travaux %s.\n\nLieu des travaux : %s\n\nPour le lire, recherchez son numéro dans Aplomb.", officerName, number, address),
		},
	})
}

func queueReviewMail(tx *gorm.DB, report Content) error {
	number, address, officerName := report.Number, report.Snapshot.Address, report.Officer.FullName
	return mail.QueueForSupervisors(tx, report.ReceivedAt, mail.Message{
		DeduplicationKey: "review:" + report.ID.String(),
		English: mail.Content{
			Subject: fmt.Sprintf("Compliance report %s to review", number),
			Body:    fmt.Sprintf("%s has submitted compliance report %s.\n\nSite: %s\n\nTo review it, open Overview in Aplomb.", officerName, number, address),
		},
		French: mail.Content{
			Subject: fmt.Sprintf("Rapport de conformité %s à examiner", number),
			Body:    fmt.Sprintf("%s a transmis le rapport de conformité %s.\n\nLieu des travaux : %s\n\nPour l’examiner, ouvrez la vue d’ensemble dans Aplomb.", officerName, number, address),
		},
	})
}

// QueueOverdueMail gives each supervisor one mail a day while a summons is overdue.
func (s *Service) QueueOverdueMail(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	organisation, err := s.Settings.FindLatest(db)
	now := s.Now()
	if err != nil || now.In(organisation.Location).Hour() < overdueMailHour {
		return err
	}
	today := organisation.GetDate(now)
	var overdueCount int64
	if err := filterOverdue(db.Model(&Row{}), today).Count(&overdueCount).Error; err != nil || overdueCount == 0 {
		return err
	}
	var oldest []Row
	if err := filterOverdue(db, today).Order("current_due_on, number").Limit(maxListedOverdueCount).Find(&oldest).Error; err != nil {
		return err
	}
	return mail.QueueForSupervisors(db, now, mail.Message{
		DeduplicationKey: "overdue:" + today.Format(time.DateOnly),
		English: mail.Content{
			Subject: fmt.Sprintf("Overdue summonses: %d", overdueCount),
			Body: "These deadlines have passed with no outcome recorded, oldest first.\n\n" +
				formatOverdueLines(oldest, "%s, due %s\n%s\n\n", openapi.LanguageEn) + "The full list is under Overview in Aplomb.",
		},
		French: mail.Content{
			Subject: fmt.Sprintf("Actes dont le délai est dépassé : %d", overdueCount),
			Body: "Ces délais sont dépassés sans qu’une suite soit enregistrée, du plus ancien au plus récent.\n\n" +
				formatOverdueLines(oldest, "%s, échéance le %s\n%s\n\n", openapi.LanguageFr) + "La liste complète figure dans la vue d’ensemble d’Aplomb.",
		},
	})
}

// formatOverdueLines applies format to the number, the deadline and the address of each summons.
func formatOverdueLines(rows []Row, format string, language openapi.Language) string {
	var lines strings.Builder
	for _, row := range rows {
		fmt.Fprintf(&lines, format, row.Content.Number, pdf.FormatDate(*row.DerivedState.CurrentDueOn, language), row.Content.Snapshot.Address)
	}
	return lines.String()
}
