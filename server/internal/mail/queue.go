// Package mail records outgoing mail in PostgreSQL and sends it from a background job.
package mail

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/settings"
)

// Content is a plain-text message in one language. The organisation's name is appended to Body.
type Content struct {
	Subject string
	Body    string
}

// Message is a mail in each document language. The organisation's language selects one.
type Message struct {
	// DeduplicationKey names the cause, such as "stoppage:<document ID>". A recipient gets one mail per key.
	DeduplicationKey string
	English          Content
	French           Content
}

type mailMessage struct {
	ID               uuid.UUID
	DeduplicationKey string
	Recipient        string
	Subject          string
	Body             string
	CreatedAt        time.Time
	SentAt           *time.Time
	RejectedAt       *time.Time
}

// Queue records message for each recipient address. It is sent only if the transaction tx commits.
func Queue(tx *gorm.DB, now time.Time, message Message, recipients ...string) error {
	if len(recipients) == 0 {
		return nil
	}
	organisation, err := settings.FindLatest(tx)
	if err != nil {
		return err
	}
	content := message.English
	if organisation.DocumentLanguage == openapi.LanguageFr {
		content = message.French
	}
	rows := make([]mailMessage, len(recipients))
	for index, recipient := range recipients {
		rows[index] = mailMessage{
			ID:               uuid.New(),
			DeduplicationKey: message.DeduplicationKey,
			Recipient:        recipient,
			Subject:          strings.Join(strings.Fields(content.Subject), " "),
			Body:             strings.TrimSpace(content.Body) + "\n\n" + organisation.Name + "\n",
			CreatedAt:        now,
		}
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&rows).Error
}

// QueueForSupervisors is Queue for every active supervisor.
func QueueForSupervisors(tx *gorm.DB, now time.Time, message Message) error {
	var recipients []string
	err := tx.Model(&officer.Officer{}).Where("active AND role = ?", openapi.RoleSupervisor).Order("email").Pluck("email", &recipients).Error
	if err != nil {
		return err
	}
	return Queue(tx, now, message, recipients...)
}
