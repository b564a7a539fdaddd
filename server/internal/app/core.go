package app

import (
	"aplomb/server/internal/api"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/mail"
	"aplomb/server/internal/property"
	"aplomb/server/internal/settings"
)

func (a *App) newCoreHandler(options Options) (*api.CoreHandler, error) {
	a.Feed.RegisterLoader(changefeed.Settings, settings.LoadChanges)
	a.Feed.RegisterLoader(changefeed.Property, property.LoadChanges)

	sendMail, err := mail.NewSendJob(a.DB, a.Config.SMTP, a.Now)
	if err != nil {
		return nil, err
	}
	a.Jobs.Register(sendMail)

	sessions := auth.NewSessions(a.DB, a.Config.DeriveKey("session"), a.Config.SessionLifetime, a.Now)
	return &api.CoreHandler{DB: a.DB, Sessions: sessions, Feed: a.Feed}, nil
}
