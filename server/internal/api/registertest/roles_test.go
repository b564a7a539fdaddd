package registertest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"aplomb/server/internal/api/apitest"
)

func TestOnlyASupervisorImportsExportsAndReadsFigures(t *testing.T) {
	f := newFixture(t)
	data := joinLines("parcel,address", "A-10,Mill Street")
	path := f.upload(data)

	for _, client := range []*apitest.Client{f.Control, f.Sworn, f.Compliance} {
		f.sendFile(client, uuid.New(), data).RequireProblem(http.StatusForbidden, "role_forbidden")
		for _, step := range []string{"/inspection", "/dry-run", "/rejected-rows", "/start"} {
			client.Post(path+step, fields{}).RequireProblem(http.StatusForbidden, "role_forbidden")
		}
		for _, target := range []string{path, "/imports", "/exports/register?format=csv", "/exports/documents?format=xlsx", "/overview", "/audit-entries"} {
			client.Get(target).RequireProblem(http.StatusForbidden, "role_forbidden")
		}
	}
}
