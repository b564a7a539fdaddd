package importer

import (
	"io"
	"slices"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/table"
)

var rejectionHeaders = map[openapi.Language][]string{
	openapi.LanguageEn: {"Source row", "Cause of rejection"},
	openapi.LanguageFr: {"Ligne source", "Cause du rejet"},
}

// problemTexts words each problem for the command and for the file of rejected rows.
var problemTexts = map[openapi.ImportProblemCode]struct{ en, fr string }{
	openapi.ImportProblemCodeValueMissing:      {"the value is missing", "la valeur est manquante"},
	openapi.ImportProblemCodeValueTooLong:      {"the text is over 300 characters", "le texte dépasse 300 caractères"},
	openapi.ImportProblemCodeIdentifierRounded: {"a spreadsheet has rounded this identifier", "un tableur a arrondi cet identifiant"},
	openapi.ImportProblemCodeTooManyCells:      {"the row has more cells than the header", "la ligne a plus de cellules que l’en-tête"},
	openapi.ImportProblemCodeParcelUnknown:     {"the parcel is not in the register, and no address is given", "la parcelle n’est pas au registre, et aucune adresse n’est donnée"},
	openapi.ImportProblemCodeParcelRepeated:    {"a site on another street has this reference, so the address is added to it", "un terrain d’une autre rue porte cette référence, à laquelle l’adresse est donc ajoutée"},
	openapi.ImportProblemCodeDateUnreadable:    {"the date is unreadable", "la date est illisible"},
	openapi.ImportProblemCodeExpiryBeforeIssue: {"the permit expires before its issue date", "le permis expire avant sa délivrance"},
	openapi.ImportProblemCodePermitRepeated:    {"an earlier row gives this permit other details", "une ligne précédente décrit ce permis autrement"},
	openapi.ImportProblemCodePermitNotRemoved:  {"the register has this permit, which cannot be removed", "le registre contient ce permis, qui ne peut pas être supprimé"},
	openapi.ImportProblemCodeNumberUnreadable:  {"the number is unreadable", "le nombre est illisible"},
	openapi.ImportProblemCodeNumberAmbiguous:   {"the separator may mark decimals or thousands", "le séparateur peut marquer les décimales ou les milliers"},
	openapi.ImportProblemCodeNumberOutOfRange:  {"the number is out of range", "le nombre est hors limites"},
	openapi.ImportProblemCodePointUnreadable:   {"this is not a latitude and longitude", "ce n’est pas une latitude et une longitude"},
	openapi.ImportProblemCodePointDistant:      {"the point is far from all the others", "le point est loin de tous les autres"},
	openapi.ImportProblemCodeValueConflict:     {"an earlier row gives this parcel another value, which is kept", "une ligne précédente donne à cette parcelle une autre valeur, qui est conservée"},
}

// DescribeProblem names a problem's column, or its field when the file has no such column, and its cause.
func DescribeProblem(problem openapi.ImportProblem, language openapi.Language) string {
	text, separator := problemTexts[problem.Code].en, ": "
	if language == openapi.LanguageFr {
		text, separator = problemTexts[problem.Code].fr, " : "
	}
	switch {
	case problem.Column != "":
		return problem.Column + separator + text
	case problem.Field != nil:
		return string(*problem.Field) + separator + text
	default:
		return text
	}
}

// WriteRejectedRows writes a CSV file with the columns of the original, so that it can be
// corrected and imported with the same mapping.
func (result Result) WriteRejectedRows(output io.Writer, language openapi.Language) error {
	file := result.plan.file
	header := slices.Clone(rejectionHeaders[language])
	for _, column := range file.Columns {
		header = append(header, column.Name)
	}
	writer, err := table.NewCSVWriter(output, header)
	if err != nil {
		return err
	}
	for _, row := range file.Rows {
		problem, isRejected := result.plan.rejections[row.Number]
		if !isRejected {
			continue
		}
		if err := writer.WriteRow(append([]any{int64(row.Number), DescribeProblem(problem, language)}, file.copyCells(row)...)); err != nil {
			return err
		}
	}
	return writer.Finish()
}

// copyCells takes the mapped numbers and dates of a worksheet from their values, since their
// displayed form can be rounded or ambiguous.
func (file *mappedFile) copyCells(row table.Row) []any {
	cells := make([]any, max(len(row.Cells), len(file.Columns)))
	for index := range cells {
		cells[index] = row.Text(index)
	}
	for field, indexes := range file.columnIndexes {
		index := indexes[0]
		value := row.Value(index)
		if value == row.Text(index) || slices.Contains(joinableFields, field) || field == openapi.ImportFieldStatus {
			continue
		}
		cells[index] = value
		isDateField := field == openapi.ImportFieldIssuedOn || field == openapi.ImportFieldExpiresOn
		if date := readDate(value, file.Date1904)[0]; isDateField && !date.IsZero() {
			cells[index] = date
		}
	}
	return cells
}
