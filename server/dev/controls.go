package main

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"time"

	"aplomb/server/dev/fake"
	"aplomb/server/internal/app"
)

// clockChange sets the clock to Now, if present, and then advances it.
type clockChange struct {
	Now       *time.Time `json:"now"`
	AdvanceMs int64      `json:"advanceMs"`
}

// registerControls adds the routes under /dev/ through which tests move the clock, run jobs and read mail.
func registerControls(mux *http.ServeMux, application *app.App, clock *fake.Clock, mailServer *fake.MailServer) {
	mux.HandleFunc("POST /dev/clock", func(writer http.ResponseWriter, request *http.Request) {
		var change clockChange
		decoder := json.NewDecoder(request.Body)
		decoder.DisallowUnknownFields()
		if err := decoder.Decode(&change); err != nil {
			http.Error(writer, "expected JSON with now or advanceMs: "+err.Error(), http.StatusBadRequest)
			return
		}
		if change.Now != nil {
			clock.Set(*change.Now)
		}
		clock.Advance(time.Duration(change.AdvanceMs) * time.Millisecond)
		writeJSON(writer, map[string]any{"now": application.Now()})
	})
	mux.HandleFunc("POST /dev/jobs", func(writer http.ResponseWriter, request *http.Request) {
		if err := application.Jobs.RunPending(request.Context()); err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
			return
		}
		writer.WriteHeader(http.StatusNoContent)
	})
	mux.HandleFunc("GET /dev/mail", func(writer http.ResponseWriter, _ *http.Request) {
		writeJSON(writer, map[string]any{"items": mailServer.ListMessages()})
	})
}

func writeJSON(writer http.ResponseWriter, body any) {
	writer.Header().Set("Content-Type", "application/json")
	if err := json.NewEncoder(writer).Encode(body); err != nil {
		slog.Warn("write response", "error", err)
	}
}
