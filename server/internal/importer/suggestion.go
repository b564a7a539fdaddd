package importer

import (
	"slices"
	"strings"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/table"
)

const (
	maxHeaderBytes  = 150
	sampleRowCount  = 200
	maxSampleCount  = 3
	maxSampleLength = 80
)

// statusesByText lists the status values that need no question, as foldText spells them.
var statusesByText = map[openapi.ImportStatus][]string{
	openapi.ImportStatusGranted: {
		"granted", "approved", "issued", "valid", "active", "expired",
		"accorde", "accordee", "autorise", "autorisee", "delivre", "delivree", "valide", "favorable", "expire", "perime",
	},
	openapi.ImportStatusSuspended: {"suspended", "suspendu", "suspendue"},
	openapi.ImportStatusRevoked:   {"revoked", "cancelled", "canceled", "revoque", "revoquee", "annule", "annulee"},
	openapi.ImportStatusPending: {
		"pending", "submitted", "under review", "in review",
		"en attente", "en instruction", "en cours d'instruction", "depose", "deposee",
	},
	openapi.ImportStatusNone: {"none", "refused", "rejected", "denied", "aucun", "refuse", "refusee", "rejete", "rejetee", "defavorable"},
}

// suggestStatus returns "" for a value whose meaning the supervisor has to give.
func suggestStatus(value string) openapi.ImportStatus {
	folded := strings.ReplaceAll(foldText(value), "’", "'")
	for status, texts := range statusesByText {
		if slices.Contains(texts, folded) {
			return status
		}
	}
	return ""
}

func isKnownHeader(name string) bool {
	if len(name) > maxHeaderBytes {
		return false
	}
	header := normaliseHeader(name)
	return slices.ContainsFunc(headerRules, func(rule headerRule) bool { return rule.score(header) > 0 })
}

// suggestColumns returns column names by field.
func suggestColumns(file *table.Table) map[string][]string {
	namesByRole := assignRoles(file)
	columns := map[string][]string{}
	suggest := func(field openapi.ImportField, roles ...role) {
		for _, role := range roles {
			if name, isAssigned := namesByRole[role]; isAssigned {
				columns[string(field)] = append(columns[string(field)], name)
			}
		}
	}
	hasRole := func(role role) bool { return namesByRole[role] != "" }

	for role := range namesByRole {
		if field := openapi.ImportField(role); field.Valid() {
			suggest(field, role)
		}
	}
	if parcel := role(openapi.ImportFieldParcelRef); hasRole(roleSection) && hasRole(parcel) {
		delete(columns, string(parcel))
		suggest(openapi.ImportFieldParcelRef, roleSection, parcel)
	}
	if !hasRole(role(openapi.ImportFieldAddress)) && hasRole(roleStreet) {
		suggest(openapi.ImportFieldAddress, roleHouseNumber, roleStreetType, roleStreet, roleTown)
	}
	if hasRole(role(openapi.ImportFieldLat)) && hasRole(role(openapi.ImportFieldLon)) {
		delete(columns, string(openapi.ImportFieldCoordinates))
	} else {
		delete(columns, string(openapi.ImportFieldLat))
		delete(columns, string(openapi.ImportFieldLon))
	}
	if !hasRole(role(openapi.ImportFieldPermitNo)) {
		for _, field := range permitDetailFields {
			delete(columns, string(field))
		}
	}
	return columns
}

// assignRoles gives each role the leftmost of the free columns that match it best.
func assignRoles(file *table.Table) map[role]string {
	headers := make([][]string, len(file.Columns))
	for index, column := range file.Columns {
		for _, label := range column.Labels {
			headers[index] = append(headers[index], normaliseHeader(label))
		}
	}
	namesByRole := map[role]string{}
	for _, rule := range headerRules {
		bestIndex, bestScore := 0, 0
		for index, labels := range headers {
			for _, label := range labels {
				if score := rule.score(label); score > bestScore {
					bestIndex, bestScore = index, score
				}
			}
		}
		if bestScore > 0 {
			namesByRole[rule.role] = file.Columns[bestIndex].Name
			headers[bestIndex] = nil
		}
	}
	return namesByRole
}

// describeColumns gives each column its first distinct values.
func describeColumns(file *table.Table) []openapi.ImportColumn {
	columns := make([]openapi.ImportColumn, len(file.Columns))
	for index, column := range file.Columns {
		samples := []string{}
		for _, row := range file.Rows[:min(len(file.Rows), sampleRowCount)] {
			text := truncateText(row.Text(index), maxSampleLength)
			if text != "" && len(samples) < maxSampleCount && !slices.Contains(samples, text) {
				samples = append(samples, text)
			}
		}
		columns[index] = openapi.ImportColumn{Name: column.Name, FirstValue: truncateText(file.Rows[0].Text(index), maxSampleLength), Samples: samples}
	}
	return columns
}

func describeLeadingRows(file *table.Table) []openapi.ImportRowPreview {
	previews := make([]openapi.ImportRowPreview, len(file.LeadingRows))
	for index, row := range file.LeadingRows {
		cells := slices.DeleteFunc(slices.Clone(row.Cells), isBlank)
		previews[index] = openapi.ImportRowPreview{Row: row.Number, Text: truncateText(strings.Join(cells, " · "), maxSampleLength)}
	}
	return previews
}
