// Package apitest runs the whole server over HTTP for a test, on a temporary database and fake services.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/dev/fake"
	"aplomb/server/internal/app"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/config"
	"aplomb/server/internal/database/databasetest"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
)

// Roles lists every role.
var Roles = []openapi.Role{openapi.RoleControl, openapi.RoleSworn, openapi.RoleCompliance, openapi.RoleSupervisor}

// Server is a running server with one signed-in officer per role. Background work is off until RunJobs.
type Server struct {
	URL   string
	App   *app.App
	DB    *gorm.DB
	Clock *fake.Clock
	Mail  *fake.MailServer
	S3    *fake.S3
	Redis *miniredis.Miniredis

	Control    *Client
	Sworn      *Client
	Compliance *Client
	Supervisor *Client
	// Anonymous sends no token.
	Anonymous *Client

	t            testing.TB
	environment  map[string]string
	officerCount int
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	return NewServerWith(t, nil)
}

// NewServerWith is NewServer with additional configuration variables.
func NewServerWith(t testing.TB, variables map[string]string) *Server {
	t.Helper()
	// At the info level, every request is logged.
	slog.SetLogLoggerLevel(slog.LevelWarn)
	s := &Server{t: t, Clock: &fake.Clock{}, Redis: miniredis.RunT(t)}
	var err error
	s.Mail, err = fake.StartMailServer()
	require.NoError(t, err)
	t.Cleanup(s.Mail.Close)
	s.S3, err = fake.StartS3(s3mem.New())
	require.NoError(t, err)
	t.Cleanup(s.S3.Close)

	s.environment = map[string]string{
		"DATABASE_URL":       databasetest.CreateDatabase(t),
		"DATABASE_POOL_SIZE": strconv.Itoa(databasetest.PoolSize),
		"REDIS_URL":          "redis://" + s.Redis.Addr(),
		"SECRET_KEY":         "a-secret-key-that-only-tests-use",
		// Ten years, so that tests can move the clock without signing in again.
		"SESSION_LIFETIME": "87600h",
	}
	maps.Copy(s.environment, s.Mail.GetEnvironment())
	maps.Copy(s.environment, s.S3.GetEnvironment())
	maps.Copy(s.environment, variables)
	s.App, s.URL = s.StartReplica()
	s.DB = s.App.DB

	s.Anonymous = &Client{t: t, BaseURL: s.URL, Header: http.Header{}}
	s.Control = s.AddOfficer(openapi.RoleControl)
	s.Sworn = s.AddOfficer(openapi.RoleSworn)
	s.Compliance = s.AddOfficer(openapi.RoleCompliance)
	s.Supervisor = s.AddOfficer(openapi.RoleSupervisor)
	return s
}

// StartReplica starts another instance on the same database and services, and returns it with its URL.
func (s *Server) StartReplica() (*app.App, string) {
	s.t.Helper()
	mux := http.NewServeMux()
	httpServer := httptest.NewUnstartedServer(mux)
	host := httpServer.Listener.Addr().String()
	identityProvider, err := fake.NewIdentityProvider(host, nil)
	require.NoError(s.t, err)

	environment := identityProvider.GetEnvironment()
	maps.Copy(environment, s.environment)
	environment["PUBLIC_URL"] = "http://" + host
	serverConfig, err := config.Parse(environment)
	require.NoError(s.t, err)
	application, err := app.New(context.Background(), serverConfig, app.Options{
		Now:                  s.Clock.Now,
		IsRedirectURIAllowed: auth.IsAppRedirectURI,
	})
	require.NoError(s.t, err)

	mux.Handle(fake.IdentityPathPrefix, identityProvider)
	mux.Handle("/", application.Router)
	httpServer.Start()
	s.t.Cleanup(func() {
		httpServer.Close()
		require.NoError(s.t, application.Close())
	})
	return application, httpServer.URL
}

// GetClient returns the signed-in client of role.
func (s *Server) GetClient(role openapi.Role) *Client {
	return map[openapi.Role]*Client{
		openapi.RoleControl:    s.Control,
		openapi.RoleSworn:      s.Sworn,
		openapi.RoleCompliance: s.Compliance,
		openapi.RoleSupervisor: s.Supervisor,
	}[role]
}

// AddOfficer inserts an officer, without an audit entry, and returns their signed-in client.
func (s *Server) AddOfficer(role openapi.Role) *Client {
	s.t.Helper()
	s.officerCount++
	suffix := strconv.Itoa(s.officerCount)
	now := s.App.Now()
	row := officer.Officer{
		ID: uuid.New(), Email: string(role) + suffix + "@example.org", FullName: "Officer " + suffix, BadgeNo: "B-" + suffix,
		Role: role, Active: true, Revision: 1, CreatedAt: now, UpdatedAt: now,
	}
	row.AuthIssuer, row.AuthSubject = &s.App.Config.OIDC.IssuerURL, new(row.Email)
	require.NoError(s.t, s.DB.Create(&row).Error)
	device := NewSessionInput("", "device-"+suffix).Device
	session, err := s.App.Handler.Sessions.Start(s.DB, row, device)
	require.NoError(s.t, err)

	client := s.Anonymous.WithToken(session.Token)
	client.Officer = row
	return client
}

// AddProperty inserts a registered property, without an audit entry. Each option edits the row first.
func (s *Server) AddProperty(options ...func(*property.Property)) openapi.Property {
	s.t.Helper()
	id := uuid.New()
	now := s.App.Now()
	row := property.Property{
		ID: id, ParcelRef: new("AB-" + id.String()[:8]), Address: "18 Acacia Avenue", Lat: new(43.3012), Lon: new(5.3745),
		Zone: new("UB"), Registration: openapi.RegistrationRegistered, Revision: 1, CreatedAt: now, UpdatedAt: now,
	}
	for _, option := range options {
		option(&row)
	}
	require.NoError(s.t, s.DB.Create(&row).Error)
	require.NoError(s.t, changefeed.Record(s.DB, changefeed.Property, row.ID))
	created, err := property.Find(s.DB, row.ID)
	require.NoError(s.t, err)
	return created
}

// RunJobs runs every periodic and pending task once, including the delivery of mail to s.Mail.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.Jobs.RunPending(context.Background()))
}

// CountRows returns the number of rows in tableName.
func (s *Server) CountRows(tableName string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}
