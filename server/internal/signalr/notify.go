// Package signalr implements the server side of the SignalR JSON hub protocol over WebSockets.
package signalr

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/openapi"
)

const notificationChannel = "hub_notifications"

// notification is the NOTIFY payload, which reaches the hub of every replica.
type notification struct {
	OfficerID uuid.UUID `json:"officerId"`
	// Document is nil when the notification only makes the officer's connections check their sessions.
	Document *openapi.DocumentNotification `json:"document,omitempty"`
}

// NotifyDocumentChanged pushes document to the phones of the officer officerID when the transaction tx commits.
// Delivery is best effort: the change feed carries the same facts.
func NotifyDocumentChanged(tx *gorm.DB, officerID uuid.UUID, document openapi.DocumentNotification) error {
	return publishNotification(tx, notification{OfficerID: officerID, Document: &document})
}

// NotifySessionEnded closes the officer's connections whose session has ended when the transaction tx commits.
func NotifySessionEnded(tx *gorm.DB, officerID uuid.UUID) error {
	return publishNotification(tx, notification{OfficerID: officerID})
}

func publishNotification(tx *gorm.DB, message notification) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return err
	}
	return tx.Exec("SELECT pg_notify(?, ?)", notificationChannel, string(payload)).Error
}
