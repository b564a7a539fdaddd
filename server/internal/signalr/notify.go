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
	OfficerID uuid.UUID                    `json:"officerId"`
	Document  openapi.DocumentNotification `json:"document"`
}

// NotifyDocumentChanged pushes document to the phones of the officer officerID when the transaction tx commits.
// Delivery is best effort: the change feed carries the same facts.
func NotifyDocumentChanged(tx *gorm.DB, officerID uuid.UUID, document openapi.DocumentNotification) error {
	payload, err := json.Marshal(notification{OfficerID: officerID, Document: document})
	if err != nil {
		return err
	}
	return tx.Exec("SELECT pg_notify(?, ?)", notificationChannel, string(payload)).Error
}
