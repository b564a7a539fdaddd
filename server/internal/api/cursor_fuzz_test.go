package api_test

import (
	"encoding/base64"
	"errors"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
)

// maxPositionBytes keeps the URL within the limit on headers.
const maxPositionBytes = 4096

// A 500 would make a phone retry the same cursor without end.
func FuzzCursorIsAcceptedOrRefusedByEveryList(f *testing.F) {
	server := apitest.NewServer(f)
	server.AddProperty()
	var epoch string
	require.NoError(f, server.DB.Raw("SELECT epoch FROM change_feed_epoch").Row().Scan(&epoch))
	feedPosition := `{"epoch":"` + epoch + `",`
	for _, position := range []string{
		`null`, `[]`, `{}`, `{"epoch":1}`, "\xff",
		feedPosition + `"previous":"1:1:"}`,
		feedPosition + `"previous":"9:1:3"}`,
		feedPosition + `"previous":"1:1:","target":"\u0000"}`,
		feedPosition + `"previous":"1:1:","target":"5:9:6,7","typeIndex":6,"after":{"transactionId":18446744073709551615}}`,
		feedPosition + `"previous":"1:1:","typeIndex":-1}`,
		feedPosition + `"previous":"1:1:","typeIndex":7}`,
		`{"address":"\u0000","id":"ffffffff-ffff-ffff-ffff-ffffffffffff"}`,
		`{"time":"0000-01-01T00:00:00Z","at":"9999-12-31T23:59:59Z","id":-9223372036854775808}`,
	} {
		f.Add([]byte(position))
	}

	f.Fuzz(func(t *testing.T, position []byte) {
		if len(position) > maxPositionBytes {
			t.Skip()
		}
		for _, path := range []string{"/changes", "/properties", "/documents", "/refusals", "/audit-entries"} {
			request, err := http.NewRequest(http.MethodGet, server.URL+path+"?cursor="+base64.RawURLEncoding.EncodeToString(position), nil)
			require.NoError(t, err)
			request.Header = server.Supervisor.Header

			response, err := http.DefaultClient.Do(request)

			require.NoError(t, err)
			_, err = io.Copy(io.Discard, response.Body)
			require.NoError(t, errors.Join(err, response.Body.Close()))
			assert.Contains(t, []int{http.StatusOK, http.StatusGone, http.StatusUnprocessableEntity}, response.StatusCode, path)
		}
	})
}
