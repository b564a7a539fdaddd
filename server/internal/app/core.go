package app

import (
	"aplomb/server/internal/account"
	"aplomb/server/internal/api"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/mail"
	"aplomb/server/internal/property"
	"aplomb/server/internal/settings"
	"aplomb/server/internal/signalr"
)

func (a *App) newCoreHandler(options Options) (*api.CoreHandler, error) {
	a.Feed.RegisterLoader(changefeed.Settings, settings.LoadChanges)
	a.Feed.RegisterLoader(changefeed.Profile, account.LoadProfileChanges)
	a.Feed.RegisterLoader(changefeed.Property, property.LoadChanges)

	sendMail, err := mail.NewSendJob(a.DB, a.Config.SMTP, a.Now)
	if err != nil {
		return nil, err
	}
	a.Jobs.Register(sendMail)

	sessions := auth.NewSessions(a.DB, a.Config.DeriveKey("session"), a.Config.SessionLifetime, a.Now)
	return &api.CoreHandler{
		DB:         a.DB,
		Sessions:   sessions,
		SignIn:     auth.NewSignIn(a.DB, sessions, a.Config, options.IsRedirectURIAllowed, a.Now),
		Accounts:   account.NewService(a.DB, a.Now),
		Settings:   settings.NewService(a.DB, a.Now),
		Properties: property.NewService(a.DB, a.Now),
		Feed:       a.Feed,
		Hub:        signalr.NewHub(a.Config.Database.URL),
	}, nil
}
