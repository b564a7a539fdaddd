// Package export streams the register and the list of documents as CSV or XLSX.
package export

import (
	"context"
	"io"
	"time"

	"gorm.io/gorm"

	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/overview"
	"aplomb/server/internal/table"
)

// Service prepares exports for supervisors.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// File is an export whose rows are read as it is written.
type File struct {
	Name        string
	ContentType string
	Write       func(output io.Writer) error
}

var formats = map[openapi.ExportFormat]struct {
	contentType string
	newWriter   func(io.Writer, []string) (table.Writer, error)
}{
	openapi.ExportFormatCsv:  {table.CSVContentType, table.NewCSVWriter},
	openapi.ExportFormatXlsx: {table.XLSXContentType, table.NewXLSXWriter},
}

// ExportRegister lists the registered properties, with one row per permit. Its headers are the
// importer's field names.
func (service Service) ExportRegister(ctx context.Context, actor officer.Actor, format openapi.ExportFormat) (File, error) {
	return service.prepareFile(ctx, actor, format, "register", func(tx *gorm.DB, _ overview.Calendar) *gorm.DB {
		return tx.Raw(`
			SELECT parcel_ref AS "parcelRef", address, lat, lon, zone, surface_m2 AS "surfaceM2", progress_pct AS "progressPct",
				owner_name AS "ownerName", owner_phone AS "ownerPhone", developer_name AS "developerName",
				permit_no AS "permitNo", status, issued_on AS "issuedOn", expires_on AS "expiresOn",
				authorised_surface_m2 AS "authorisedSurfaceM2"
			FROM properties LEFT JOIN permits ON permits.property_id = properties.id
			WHERE registration = 'registered'
			ORDER BY parcel_ref, permit_no`)
	})
}

// ExportDocuments lists documents as they were issued, with their current status.
func (service Service) ExportDocuments(ctx context.Context, actor officer.Actor, format openapi.ExportFormat, filter overview.Filter) (File, error) {
	return service.prepareFile(ctx, actor, format, "documents", func(tx *gorm.DB, calendar overview.Calendar) *gorm.DB {
		timeZone := calendar.Settings.TimeZone
		return overview.SelectDocuments(tx, calendar, filter).Select(`
			number, provisional_number AS "provisionalNumber", type, state,
			CASE WHEN follow_up_status = 'open' AND current_due_on < ?::date THEN 'overdue' ELSE follow_up_status END AS "followUpStatus",
			(issued_at AT TIME ZONE ?)::date AS "issuedOn", to_char(issued_at AT TIME ZONE ?, 'HH24:MI') AS "issuedTime",
			(received_at AT TIME ZONE ?)::date AS "receivedOn", current_due_on AS "dueOn",
			content #>> '{officer,fullName}' AS "officerName", content #>> '{officer,badgeNo}' AS "badgeNo",
			content #>> '{snapshot,parcelRef}' AS "parcelRef", content #>> '{snapshot,address}' AS address, zone,
			content #>> '{snapshot,ownerName}' AS "ownerName", content #>> '{snapshot,permitNo}' AS "permitNo",
			content #>> '{snapshot,permitVerdict}' AS "permitVerdict", content ->> 'recipientName' AS "recipientName",
			(SELECT string_agg(code, ', ') FROM jsonb_array_elements_text(reasons) AS code) AS reasons,
			content ->> 'reasonText' AS "reasonText", content ->> 'verdict' AS "complianceVerdict",
			(SELECT number FROM documents AS correction WHERE correction.id = documents.corrected_by_id) AS "correctedBy"`,
			calendar.GetToday(), timeZone, timeZone, timeZone).Order("received_at, id")
	})
}

func (service Service) prepareFile(ctx context.Context, actor officer.Actor, format openapi.ExportFormat, name string,
	buildQuery func(*gorm.DB, overview.Calendar) *gorm.DB) (File, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return File{}, err
	}
	tx := service.DB.WithContext(ctx)
	calendar, err := overview.LoadCalendar(tx, service.Now())
	if err != nil {
		return File{}, err
	}
	return File{
		Name:        name + "-" + calendar.GetToday() + "." + string(format),
		ContentType: formats[format].contentType,
		Write:       func(output io.Writer) error { return writeRows(output, format, buildQuery(tx, calendar)) },
	}, nil
}

// writeRows takes the header from the query's column names. One statement sees one snapshot,
// however long the download takes.
func writeRows(output io.Writer, format openapi.ExportFormat, query *gorm.DB) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	header, err := rows.Columns()
	if err != nil {
		return err
	}
	writer, err := formats[format].newWriter(output, header)
	if err != nil {
		return err
	}
	defer writer.Close()

	cells, targets := make([]any, len(header)), make([]any, len(header))
	for index := range cells {
		targets[index] = &cells[index]
	}
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		if err := writer.WriteRow(cells); err != nil {
			return err
		}
	}
	if err := rows.Err(); err != nil {
		return err
	}
	return writer.Finish()
}
