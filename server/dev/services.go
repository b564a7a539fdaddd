package main

import (
	"cmp"
	"fmt"
	"maps"

	"github.com/alicebob/miniredis/v2"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"aplomb/server/dev/fake"
)

// fakeServices are the in-process replacements for the identity provider, S3, SMTP and Redis.
type fakeServices struct {
	identityProvider *fake.IdentityProvider
	s3               *fake.S3
	mailServer       *fake.MailServer
	redis            *miniredis.Miniredis

	databaseURL string
	address     string
}

// startFakeServices starts the fakes for a dev server that listens on address.
func startFakeServices(settings devConfig, address string, logins []testLogin) (*fakeServices, error) {
	services := &fakeServices{databaseURL: settings.DatabaseURL, address: address}
	offeredLogins := make([]fake.Login, len(logins))
	for index, login := range logins {
		offeredLogins[index] = fake.Login{Email: login.Email, FullName: login.FullName, Label: login.Label}
	}
	var err error
	if services.identityProvider, err = fake.NewIdentityProvider(address, offeredLogins); err != nil {
		return nil, err
	}
	if services.s3, err = startPersistentS3(cmp.Or(settings.DataDirectory, getProjectPath(".dev-data"))); err != nil {
		return nil, fmt.Errorf("start the S3 fake in DATA_DIRECTORY: %w", err)
	}
	if services.mailServer, err = fake.StartMailServer(); err != nil {
		return nil, err
	}
	services.redis, err = miniredis.Run()
	return services, err
}

func startPersistentS3(directory string) (*fake.S3, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, err
	}
	return fake.StartS3(backend)
}

// completeEnvironment returns environment plus the variables of each fake whose real service it does not name.
func (s *fakeServices) completeEnvironment(environment map[string]string) map[string]string {
	result := map[string]string{
		"DATABASE_URL":       s.databaseURL,
		"DATABASE_POOL_SIZE": "10",
		"PUBLIC_URL":         "http://" + s.address,
		"REDIS_URL":          "redis://" + s.redis.Addr(),
		// A constant key keeps sessions valid across restarts.
		"SECRET_KEY": "the-secret-key-of-the-dev-server",
		// One year, so that moving the clock does not end sessions.
		"SESSION_LIFETIME": "8760h",
	}
	variablesBySelector := map[string]map[string]string{
		"OIDC_ISSUER_URL": s.identityProvider.GetEnvironment(),
		"S3_BUCKET":       s.s3.GetEnvironment(),
		"SMTP_HOST":       s.mailServer.GetEnvironment(),
	}
	for selector, variables := range variablesBySelector {
		if environment[selector] == "" {
			maps.Copy(result, variables)
		}
	}
	for name, value := range environment {
		if value != "" {
			result[name] = value
		}
	}
	return result
}

func (s *fakeServices) stopAll() {
	s.s3.Close()
	s.mailServer.Close()
	s.redis.Close()
}
