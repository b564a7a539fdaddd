package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
)

var httpClient = &http.Client{
	Transport:     &http.Transport{MaxIdleConnsPerHost: 64},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Client sends requests as one officer. It is safe for concurrent use, and follows no redirect.
type Client struct {
	Officer officer.Officer
	Token   string
	BaseURL string
	Header  http.Header

	t testing.TB
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// WithHeader returns a copy of the client that sends an additional header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.Header = c.Header.Clone()
	clone.Header.Set(name, value)
	return &clone
}

// WithToken returns a copy of the client that sends the given bearer token.
func (c *Client) WithToken(token string) *Client {
	clone := c.WithHeader("Authorization", "Bearer "+token)
	clone.Token = token
	return clone
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	data, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(method, path, "application/json", bytes.NewReader(data))
}

// Send sends body as it is.
func (c *Client) Send(method, path, contentType string, body io.Reader) Response {
	c.t.Helper()
	request, err := http.NewRequest(method, c.BaseURL+path, body)
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	response, err := httpClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.t}
}

// RequireStatus fails the test, showing the body, unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %.2000s", r.Body)
	return r
}

// RequireProblem fails the test unless the response is a problem with the expected status and code.
func (r Response) RequireProblem(expectedStatus int, expectedCode string) openapi.Problem {
	r.t.Helper()
	actual := Decode[openapi.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, actual.Code, "response body: %s", r.Body)
	return actual
}

// GetFieldCodes requires a 422 response and returns the code of each field at fault.
func (r Response) GetFieldCodes() map[string]string {
	r.t.Helper()
	codes := map[string]string{}
	for _, field := range Decode[openapi.Problem](r, http.StatusUnprocessableEntity).Fields {
		codes[field.Field] = field.Code
	}
	return codes
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
