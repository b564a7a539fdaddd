package recordstest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/app"
	"aplomb/server/internal/openapi"
)

// startSecondReplica returns both replicas, and the control officer's client for each.
func (f fixture) startSecondReplica() ([]*app.App, []*apitest.Client) {
	replica, replicaURL := f.StartReplica()
	replicaClient := *f.Control
	replicaClient.BaseURL = replicaURL
	return []*app.App{f.App, replica}, []*apitest.Client{f.Control, &replicaClient}
}

func TestReplicasShareOneSequenceWithoutAGap(t *testing.T) {
	const documentCount = 40
	f := newFixture(t)
	_, clients := f.startSecondReplica()
	var expected []string
	var bodies []fields
	for index := range documentCount {
		expected = append(expected, fmt.Sprintf("WRN-2031-%05d", index+1))
		bodies = append(bodies, f.forProperty(f.AddProperty().ID).newSummons())
	}

	actual := runConcurrently(documentCount, func(index int) string { return issue(clients[index%2], "/summonses", bodies[index]).Number })

	assert.ElementsMatch(t, expected, actual)
}

func TestSameRequestOnBothReplicasIssuesOneDocument(t *testing.T) {
	f := newFixture(t)
	_, clients := f.startSecondReplica()
	body := f.newSummons()

	actual := runConcurrently(10, func(index int) string { return issue(clients[index%2], "/summonses", body).Number })

	for _, number := range actual {
		assert.Equal(t, "WRN-2031-00001", number)
	}
	assert.Equal(t, 1, f.CountRows("documents"))
}

func TestReplicasStoreOneFinalPDF(t *testing.T) {
	f := newFixture(t)
	replicas, clients := f.startSecondReplica()
	path := "/documents/" + f.issueWarning().ID.String() + "/pdf"

	errs := runConcurrently(len(replicas), func(index int) error { return replicas[index].Jobs.RunPending(t.Context()) })

	assert.Equal(t, []error{nil, nil}, errs)
	assert.Len(t, f.listObjectKeys(), 1)
	assert.Len(t, f.listAuditEntries("pdfRendered"), 1)
	assert.Equal(t, clients[0].Get(path).RequireStatus(http.StatusOK).Body, clients[1].Get(path).Body)
}

func TestNumberIssuedOnOneReplicaIsPushedByTheOther(t *testing.T) {
	f := newFixture(t)
	_, clients := f.startSecondReplica()
	readNotification := f.connectToHub(clients[0])

	warning := issue(clients[1], "/summonses", f.newSummons())

	assert.Equal(t, openapi.DocumentNotification{DocumentID: warning.ID, Number: warning.Number, State: warning.State}, readNotification())
}
