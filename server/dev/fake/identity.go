package fake

import (
	_ "embed"
	"html/template"
	"log/slog"
	"net/http"
	"strings"
	"sync"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"
)

// IdentityPathPrefix is the path under which the identity provider's handler must be mounted.
const IdentityPathPrefix = mockoidc.IssuerBase + "/"

//go:embed login.html
var loginPageSource string

var loginPage = template.Must(template.New("login").Parse(loginPageSource))

// Login is an account that the login page offers.
type Login struct {
	Email    string
	FullName string
	Label    string
}

// IdentityProvider is an OpenID Connect provider that signs in any email address without a password.
// Its authorization endpoint shows a login page unless the query has `email`. The optional `subject` defaults
// to the address. `emailVerified=false` marks the address as unverified, and `emailVerified=absent` omits the claim.
type IdentityProvider struct {
	provider *mockoidc.MockOIDC
	logins   []Login
	// mutex guards mockoidc's session map, and pairs each queued user with its request.
	mutex sync.Mutex
}

// NewIdentityProvider returns a provider whose issuer is on the HTTP server at host (name and port).
func NewIdentityProvider(host string, logins []Login) (*IdentityProvider, error) {
	provider, err := mockoidc.NewServer(nil)
	if err != nil {
		return nil, err
	}
	provider.Server = &http.Server{Addr: host}
	return &IdentityProvider{provider: provider, logins: logins}, nil
}

// GetEnvironment returns the configuration variables that select this provider.
func (p *IdentityProvider) GetEnvironment() map[string]string {
	return map[string]string{
		"OIDC_ISSUER_URL":    p.provider.Issuer(),
		"OIDC_CLIENT_ID":     p.provider.ClientID,
		"OIDC_CLIENT_SECRET": p.provider.ClientSecret,
	}
}

func (p *IdentityProvider) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	switch request.URL.Path {
	case mockoidc.DiscoveryEndpoint:
		p.provider.Discovery(writer, request)
	case mockoidc.JWKSEndpoint:
		p.provider.JWKS(writer, request)
	case mockoidc.TokenEndpoint:
		p.provider.Token(writer, request)
	case mockoidc.AuthorizationEndpoint:
		p.serveAuthorization(writer, request)
	default:
		http.NotFound(writer, request)
	}
}

func (p *IdentityProvider) serveAuthorization(writer http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	if query.Get("email") == "" {
		query.Del("email")
		if err := loginPage.Execute(writer, map[string]any{"Logins": p.logins, "Query": query}); err != nil {
			slog.Error("render login page", "error", err)
		}
		return
	}
	user := &identityUser{MockUser: mockoidc.MockUser{Subject: strings.ToLower(query.Get("email")), Email: query.Get("email")}}
	if query.Has("subject") {
		user.Subject = query.Get("subject")
	}
	if verification := query.Get("emailVerified"); verification != "absent" {
		user.isEmailVerified = new(verification != "false")
	}
	// A new queue drops the user of an earlier request that mockoidc rejected.
	p.provider.UserQueue = &mockoidc.UserQueue{}
	p.provider.QueueUser(user)
	p.provider.Authorize(writer, request)
}

// identityUser can send a false email_verified claim, which mockoidc.MockUser omits.
type identityUser struct {
	mockoidc.MockUser
	isEmailVerified *bool
}

// Claims implements mockoidc.User.
func (u *identityUser) Claims(_ []string, claims *mockoidc.IDTokenClaims) (jwt.Claims, error) {
	return struct {
		*mockoidc.IDTokenClaims
		Email         string `json:"email"`
		EmailVerified *bool  `json:"email_verified,omitempty"`
	}{claims, u.Email, u.isEmailVerified}, nil
}
