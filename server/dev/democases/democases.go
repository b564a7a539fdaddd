// Package democases gives a few properties of the demo town a case history.
package democases

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/app"
	"aplomb/server/internal/document"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
	"aplomb/server/internal/settings"
)

// Officers are the authors of the demo records.
type Officers struct {
	Control, Sworn, Compliance officer.Actor
}

type scenario struct {
	assignee officer.Actor
	// verdict is none or valid.
	verdict openapi.PermitVerdict
	write   func(*recorder)
}

// Seed writes the histories unless a document exists. It uses only properties with a single assignee,
// which leaves the featured ones without a history.
func Seed(ctx context.Context, application *app.App, officers Officers) error {
	db := application.DB.WithContext(ctx)
	var documentCount int64
	if err := db.Model(&document.Row{}).Count(&documentCount).Error; err != nil || documentCount > 0 {
		return err
	}
	organisation, err := settings.FindLatest(db)
	if err != nil {
		return err
	}

	scenarios := []scenario{
		{officers.Control, openapi.PermitVerdictValid, officers.writeCompliedCase},
		{officers.Sworn, openapi.PermitVerdictNone, officers.writeStoppedCase},
		{officers.Control, openapi.PermitVerdictNone, officers.writeOverdueCase},
		{officers.Control, openapi.PermitVerdictValid, officers.writeOpenCase},
		{officers.Compliance, openapi.PermitVerdictValid, officers.writeComplianceCase},
	}
	for index, scenario := range scenarios {
		r := &recorder{ctx: ctx, application: application}
		if found, err := r.selectSite(db, scenario); err != nil {
			return err
		} else if !found {
			// A small map can leave an officer without a suitable property.
			continue
		}
		r.snapshot.SettingsRevision = organisation.Revision
		if scenario.write(r); r.err != nil {
			return fmt.Errorf("demo case %d on %s: %w", index, r.site.Address, r.err)
		}
	}
	return nil
}

// selectSite picks a property without a history whose permits give the scenario's verdict.
func (r *recorder) selectSite(db *gorm.DB, scenario scenario) (bool, error) {
	query := db.Where("assigned_officer_ids = ARRAY[?::uuid] AND history_revision = 0", scenario.assignee.ID)
	if scenario.verdict == openapi.PermitVerdictNone {
		query = query.Where("id NOT IN (SELECT property_id FROM permits)")
	} else {
		query = query.Where("id IN (SELECT property_id FROM permits GROUP BY property_id HAVING count(*) = 1 AND every(status = 'granted' AND expires_on > ?))", r.application.Now())
	}
	result := query.Order("parcel_ref").Limit(1).Find(&r.site)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	site, err := property.Find(db, r.site.ID)
	r.snapshot = openapi.Snapshot{Address: site.Address, ParcelRef: site.ParcelRef, Zone: site.Zone, OwnerName: site.OwnerName, PermitVerdict: scenario.verdict}
	if len(site.Permits) > 0 {
		r.snapshot.PermitNo = &site.Permits[0].PermitNo
	}
	return true, err
}

func newSummons(summonsType openapi.DocumentType, reason string, deadlineDays int, observations string) openapi.DocumentDraft {
	return openapi.DocumentDraft{Type: summonsType, Reasons: []string{reason}, DeadlineDays: &deadlineDays, Observations: &observations}
}

func newVisit(progressPct int, note string) openapi.CaseEvent {
	return openapi.CaseEvent{Type: openapi.CaseEventTypeVisit, ProgressPct: &progressPct, Note: &note}
}

func (o Officers) writeCompliedCase(r *recorder) {
	r.setDaysAgo(71)
	warningID := r.issue(o.Control, newSummons(openapi.DocumentTypeWarning, "road_obstruction", 7, "Sand and pallets of blocks cover the pavement for 12 m. Pedestrians walk in the road."), 2)
	r.deliver(o.Control, warningID)
	r.setDaysAgo(65)
	r.recordEvent(o.Control, openapi.CaseEvent{Type: openapi.CaseEventTypeComplied, DocumentID: warningID, Note: new("The pavement is clear. Materials are stored behind the fence.")})
}

func (o Officers) writeStoppedCase(r *recorder) {
	r.setDaysAgo(48)
	noticeID := r.issue(o.Sworn, newSummons(openapi.DocumentTypeNotice, "no_permit", 30, "Two floors of a concrete frame are built. No permit is on record and none is displayed."), 2)
	r.deliver(o.Sworn, noticeID)
	r.setDaysAgo(9)
	r.recordEvent(o.Sworn, newVisit(55, "Work has continued: a third floor is cast and six workers are on site."))
	stoppage := newSummons(openapi.DocumentTypeStoppage, "no_permit", 30, "Work continued after the deadline of the notice. No application has been filed.")
	stoppage.EscalatedSummonsID = noticeID
	stoppageID := r.issue(o.Sworn, stoppage, 3)
	r.deliver(o.Sworn, stoppageID)
	r.issue(o.Sworn, openapi.DocumentDraft{
		Type: openapi.DocumentTypeReport, OccurredAt: new(r.now), Attendees: r.site.OwnerName, SummonsIds: []uuid.UUID{*noticeID, *stoppageID},
		Findings:     new("A three-storey building of about 14 m by 9 m is under construction without a permit. The owner was told to stop all work and to secure the site."),
		SignatureURL: r.drawSignature(o.Sworn.FullName),
	}, 3)
	r.setDaysAgo(2)
	r.recordEvent(o.Control, newVisit(55, "No activity. The gate is locked and the mixer has been removed."))
}

func (o Officers) writeOverdueCase(r *recorder) {
	r.setDaysAgo(21)
	warningID := r.issue(o.Control, newSummons(openapi.DocumentTypeWarning, "no_permit", 15, "An extension is being built at the rear. The owner could not produce a permit."), 1)
	r.deliver(o.Control, warningID)
	r.setDaysAgo(1)
	r.recordEvent(o.Control, newVisit(40, "The walls of the ground floor are up. The owner says that an architect is preparing the application."))
	r.requestSignature(o.Control, openapi.SignatureRequestInput{
		Attendees: r.site.OwnerName, SummonsIds: []uuid.UUID{*warningID},
		Findings: "The deadline of the warning has passed and no application has been filed. The extension now measures about 6 m by 5 m, with walls 2.8 m high.",
	})
}

func (o Officers) writeOpenCase(r *recorder) {
	r.setDaysAgo(3)
	noticeID := r.issue(o.Control, newSummons(openapi.DocumentTypeNotice, "setback", 10, "The east wall stands 1.6 m from the boundary. The approved plans show 3 m."), 3)
	r.recordEvent(o.Control, openapi.CaseEvent{Type: openapi.CaseEventTypePrinted, DocumentID: noticeID})
	r.recordEvent(o.Control, openapi.CaseEvent{Type: openapi.CaseEventTypeDeliveryAttempt, DocumentID: noticeID, Method: new(openapi.DeliveryMethodNobodyPresent)})
	r.setDaysAgo(2)
	r.recordEvent(o.Control, openapi.CaseEvent{
		Type: openapi.CaseEventTypeDeliveryAttempt, DocumentID: noticeID, Method: new(openapi.DeliveryMethodMailed), TrackingNumber: new("1A 204 518 7736 2"),
	})
}

func (o Officers) writeComplianceCase(r *recorder) {
	r.setDaysAgo(1)
	r.issue(o.Compliance, openapi.DocumentDraft{
		Type: openapi.DocumentTypeCompliance, Verdict: new(openapi.ComplianceVerdictNoncompliant), SignatureURL: r.drawSignature(o.Compliance.FullName),
		Items: []openapi.ChecklistItem{
			{Label: "The permit is displayed on site", Pass: true},
			{Label: "The site is fenced", Pass: true},
			{Label: "The public road is clear", Pass: true},
			{Label: "Works match the approved plans", Note: "A fourth floor is framed. The plans show three."},
		},
	}, 4)
}
