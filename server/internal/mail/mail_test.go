package mail_test

import (
	"errors"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/dev/fake"
	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/mail"
	"aplomb/server/internal/openapi"
)

const recipient = "awa@example.org"

var message = mail.Message{
	DeduplicationKey: "test",
	English:          mail.Content{Subject: "Report to review", Body: "A report is waiting."},
	French:           mail.Content{Subject: "Rapport à examiner", Body: "Un rapport est arrivé."},
}

func queueMessage(t *testing.T, server *apitest.Server, message mail.Message, recipients ...string) {
	require.NoError(t, mail.Queue(server.DB, server.App.Now(), message, recipients...))
}

func listRecipients(server *apitest.Server) []string {
	var recipients []string
	for _, received := range server.Mail.ListMessages() {
		recipients = append(recipients, received.To)
	}
	return recipients
}

func TestMailUsesTheOrganisationsLanguageAndName(t *testing.T) {
	server := apitest.NewServer(t)
	settings := apitest.Decode[openapi.Settings](server.Supervisor.Get("/settings"), http.StatusOK)
	settings.DocumentLanguage, settings.Name = openapi.LanguageFr, "Port-Lumière"
	server.Supervisor.Put("/settings", settings).RequireStatus(http.StatusOK)

	queueMessage(t, server, message, recipient)
	server.RunJobs()

	expected := []fake.Mail{{To: recipient, Subject: "Rapport à examiner", Body: "Un rapport est arrivé.\n\nPort-Lumière\n"}}
	assert.Equal(t, expected, server.Mail.ListMessages())
}

func TestLineBreakInASubjectAddsNoHeader(t *testing.T) {
	server := apitest.NewServer(t)

	queueMessage(t, server, mail.Message{English: mail.Content{Subject: "18 Acacia Avenue\r\nFlat: 2"}}, recipient)
	server.RunJobs()

	assert.Equal(t, "18 Acacia Avenue Flat: 2", server.Mail.ListMessages()[0].Subject)
}

func TestDeduplicationKeySendsOneMailPerRecipient(t *testing.T) {
	server := apitest.NewServer(t)
	queueMessage(t, server, message, recipient)
	server.RunJobs()

	queueMessage(t, server, message, recipient, "lucas@example.org")
	server.RunJobs()

	assert.Equal(t, []string{recipient, "lucas@example.org"}, listRecipients(server))
}

func TestRolledBackMailIsNotSent(t *testing.T) {
	server := apitest.NewServer(t)

	require.Error(t, server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, mail.Queue(tx, server.App.Now(), message, recipient))
		return errors.New("roll back")
	}))
	server.RunJobs()

	assert.Empty(t, listRecipients(server))
}

func TestSupervisorMailSkipsDeactivatedSupervisors(t *testing.T) {
	server := apitest.NewServer(t)
	deactivated := server.AddOfficer(openapi.RoleSupervisor).Officer
	require.NoError(t, server.DB.Model(&deactivated).Update("active", false).Error)

	require.NoError(t, mail.QueueForSupervisors(server.DB, server.App.Now(), message))
	server.RunJobs()

	assert.Equal(t, []string{server.Supervisor.Officer.Email}, listRecipients(server))
}

func TestConcurrentWorkersSendAMailOnce(t *testing.T) {
	server := apitest.NewServer(t)
	queueMessage(t, server, message, recipient)

	var group sync.WaitGroup
	for range 4 {
		group.Go(server.RunJobs)
	}
	group.Wait()

	assert.Equal(t, []string{recipient}, listRecipients(server))
}

func TestMailStaysPendingWhileTheSMTPServerIsDown(t *testing.T) {
	server := apitest.NewServer(t)
	queueMessage(t, server, message, recipient)
	server.Mail.Close()
	require.Error(t, server.App.Jobs.RunPending(t.Context()))
	recoveredServer, err := fake.StartMailServer()
	require.NoError(t, err)
	defer recoveredServer.Close()
	smtpConfig := server.App.Config.SMTP
	smtpConfig.Port = recoveredServer.GetPort()
	job, err := mail.NewSendJob(server.DB, smtpConfig, server.App.Now)
	require.NoError(t, err)

	pendingIDs, err := job.ListPending(t.Context())
	require.NoError(t, err)
	require.Len(t, pendingIDs, 1)
	require.NoError(t, job.Handle(t.Context(), pendingIDs[0]))

	assert.Len(t, recoveredServer.ListMessages(), 1)
}

func TestPermanentlyRejectedRecipientIsNotRetried(t *testing.T) {
	server := apitest.NewServer(t)
	queueMessage(t, server, message, "nobody@"+fake.RejectedMailDomain)
	server.RunJobs()

	server.Mail.Close()

	assert.NoError(t, server.App.Jobs.RunPending(t.Context()))
}

func TestDeliveryErrorOmitsTheRecipient(t *testing.T) {
	server := apitest.NewServer(t)
	queueMessage(t, server, message, "awa@"+fake.DeferredMailDomain)

	err := server.App.Jobs.RunPending(t.Context())

	require.ErrorContains(t, err, "try again later")
	assert.NotContains(t, err.Error(), "awa@")
}
