package importer

import (
	"cmp"
	"slices"

	"aplomb/server/internal/openapi"
)

const maxProblemsPerGroup = 100

// findings collects the problems and questions of a file.
type findings struct {
	file      *mappedFile
	problems  []openapi.ImportProblem
	questions []openapi.ImportQuestion
	// rejections holds the first cause of each rejected row, by row number.
	rejections map[int]openapi.ImportProblem
}

func newFindings(file *mappedFile) *findings {
	return &findings{file: file, questions: []openapi.ImportQuestion{}, rejections: map[int]openapi.ImportProblem{}}
}

func (findings *findings) newProblem(rowIndex int, field openapi.ImportField, code openapi.ImportProblemCode) openapi.ImportProblem {
	row := findings.file.Rows[rowIndex]
	problem := openapi.ImportProblem{Row: row.Number, Code: code}
	if field != "" {
		problem.Field = &field
		problem.Column = findings.file.getColumnName(field)
		problem.Value = truncateText(findings.file.getText(row, field), maxTextLength)
	}
	return problem
}

func (findings *findings) add(problem openapi.ImportProblem) {
	findings.problems = append(findings.problems, problem)
	if _, isRejected := findings.rejections[problem.Row]; problem.RejectsRow && !isRejected {
		findings.rejections[problem.Row] = problem
	}
}

// warn reports a value that is left out of a row that is otherwise imported.
func (findings *findings) warn(rowIndex int, field openapi.ImportField, code openapi.ImportProblemCode) {
	findings.add(findings.newProblem(rowIndex, field, code))
}

func (findings *findings) reject(rowIndex int, field openapi.ImportField, code openapi.ImportProblemCode) {
	problem := findings.newProblem(rowIndex, field, code)
	problem.RejectsRow = true
	findings.add(problem)
}

func (findings *findings) isRejected(rowIndex int) bool {
	_, isRejected := findings.rejections[findings.file.Rows[rowIndex].Number]
	return isRejected
}

// ask counts a row under its question. There is one question per code, and one per status value.
func (findings *findings) ask(rowIndex int, field openapi.ImportField, code openapi.ImportQuestionCode, readings ...openapi.ImportReading) {
	row := findings.file.Rows[rowIndex]
	value := truncateText(findings.file.getText(row, field), maxTextLength)
	index := slices.IndexFunc(findings.questions, func(question openapi.ImportQuestion) bool {
		return question.Code == code && (code != openapi.ImportQuestionCodeStatuses || question.Value == value)
	})
	if index < 0 {
		index = len(findings.questions)
		findings.questions = append(findings.questions, openapi.ImportQuestion{
			Code: code, Row: row.Number, Column: findings.file.getColumnName(field), Value: value, Readings: readings,
		})
	}
	findings.questions[index].RowCount++
}

// groupProblems lists the causes of rejection first. It omits the warnings of rejected rows.
func (findings *findings) groupProblems() []openapi.ImportProblemGroup {
	slices.SortStableFunc(findings.problems, func(a, b openapi.ImportProblem) int { return a.Row - b.Row })
	groups := []openapi.ImportProblemGroup{}
	for _, problem := range findings.problems {
		if _, isRejected := findings.rejections[problem.Row]; isRejected && !problem.RejectsRow {
			continue
		}
		index := slices.IndexFunc(groups, func(group openapi.ImportProblemGroup) bool {
			first := group.Problems[0]
			return first.Code == problem.Code && first.RejectsRow == problem.RejectsRow && getField(first) == getField(problem)
		})
		if index < 0 {
			index = len(groups)
			groups = append(groups, openapi.ImportProblemGroup{})
		}
		groups[index].Count++
		if groups[index].Count <= maxProblemsPerGroup {
			groups[index].Problems = append(groups[index].Problems, problem)
		}
	}
	slices.SortStableFunc(groups, func(a, b openapi.ImportProblemGroup) int {
		return cmp.Or(rankGroup(a)-rankGroup(b), b.Count-a.Count)
	})
	return groups
}

func rankGroup(group openapi.ImportProblemGroup) int {
	if group.Problems[0].RejectsRow {
		return 0
	}
	return 1
}

func getField(problem openapi.ImportProblem) openapi.ImportField {
	if problem.Field == nil {
		return ""
	}
	return *problem.Field
}
