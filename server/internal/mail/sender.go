package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aplomb/server/internal/config"
	"aplomb/server/internal/jobs"
)

const (
	pendingCondition = "sent_at IS NULL AND rejected_at IS NULL"
	pendingBatchSize = 500
	pollInterval     = 2 * time.Second
)

type sender struct {
	db     *gorm.DB
	client *gomail.Client
	from   *netmail.Address
	now    func() time.Time
}

// NewSendJob returns the job that delivers queued mail to the SMTP server.
func NewSendJob(db *gorm.DB, smtpConfig config.SMTP, now func() time.Time) (jobs.Job, error) {
	from, err := netmail.ParseAddress(smtpConfig.From)
	if err != nil {
		return jobs.Job{}, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	client, err := gomail.NewClient(smtpConfig.Host, buildClientOptions(smtpConfig)...)
	if err != nil {
		return jobs.Job{}, fmt.Errorf("configure SMTP client: %w", err)
	}
	s := &sender{db: db, client: client, from: from, now: now}
	return jobs.Job{Type: "mail:send", Handle: s.sendMessage, ListPending: s.listPendingIDs, PollInterval: pollInterval}, nil
}

func buildClientOptions(smtpConfig config.SMTP) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(smtpConfig.Port)}
	switch smtpConfig.Security {
	case config.SMTPSecurityStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.SMTPSecurityTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPSecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if smtpConfig.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtpConfig.Username),
			gomail.WithPassword(smtpConfig.Password))
	}
	return options
}

func (s *sender) listPendingIDs(ctx context.Context) ([]string, error) {
	var ids []string
	err := s.db.WithContext(ctx).Model(&mailMessage{}).Where(pendingCondition).
		Order("created_at").Limit(pendingBatchSize).Pluck("id", &ids).Error
	return ids, err
}

// sendMessage holds the row lock during delivery, so two replicas do not send the same message.
func (s *sender) sendMessage(ctx context.Context, id string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var row mailMessage
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
			Where(pendingCondition).Take(&row, "id = ?", id).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}

		err = s.deliverMessage(ctx, row)
		if isRecipientRejected(err) {
			slog.WarnContext(ctx, "the SMTP server rejected the recipient permanently", "messageId", id)
			return tx.Model(&row).Update("rejected_at", s.now()).Error
		}
		if err != nil {
			// The error is logged, and both go-mail and SMTP servers quote the address in it.
			return fmt.Errorf("send mail message %s: %s", id, strings.ReplaceAll(err.Error(), row.Recipient, "[recipient]"))
		}
		return tx.Model(&row).Update("sent_at", s.now()).Error
	})
}

func (s *sender) deliverMessage(ctx context.Context, row mailMessage) error {
	message := gomail.NewMsg()
	message.FromMailAddress(s.from)
	if err := message.To(row.Recipient); err != nil {
		return err
	}
	// A crash between delivery and commit sends the message again; a stable Message-ID lets clients discard the copy.
	message.SetMessageIDWithValue(row.ID.String() + s.from.Address[strings.LastIndex(s.from.Address, "@"):])
	message.Subject(row.Subject)
	message.SetBodyString(gomail.TypeTextPlain, row.Body)
	return s.client.DialAndSendWithContext(ctx, message)
}

func isRecipientRejected(err error) bool {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	return ok && sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500
}
