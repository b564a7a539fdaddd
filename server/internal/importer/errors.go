package importer

import (
	"errors"
	"fmt"
	"net/http"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/table"
)

var (
	// ErrOpenQuestions is the response to applying a mapping that leaves a question unanswered.
	ErrOpenQuestions = problem.New(http.StatusUnprocessableEntity, "import_questions_open", "the mapping leaves questions of the dry run unanswered")

	errAlreadyStarted  = problem.New(http.StatusConflict, "import_already_started", "the import has started with another mapping")
	errRegisterChanged = problem.New(http.StatusConflict, "import_register_changed", "records of the file kept being edited during the import; nothing was imported")
	errFileMissing     = problem.New(http.StatusGone, "import_file_missing", "the uploaded file is no longer in the object store")
)

func newMappingError(field openapi.ImportField, code, format string, arguments ...any) error {
	return problem.InvalidField("columns."+string(field), code, fmt.Sprintf(format, arguments...))
}

// convertEncodingError turns a *table.EncodingError into a problem, and returns other errors unchanged.
func convertEncodingError(err error) error {
	if encodingError, ok := errors.AsType[*table.EncodingError](err); ok {
		return problem.InvalidField("source.encoding", "required", encodingError.Error())
	}
	return err
}
