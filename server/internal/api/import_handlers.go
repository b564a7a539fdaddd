package api

import (
	"cmp"
	"context"
	"errors"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"aplomb/server/internal/importer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/table"
)

func (h *RegisterHandler) UploadImport(ctx context.Context, request openapi.UploadImportRequestObject) (openapi.UploadImportResponseObject, error) {
	uploaded, err := h.Imports.Upload(ctx, getActor(ctx), func() (importer.Upload, error) { return readImportUpload(request.Body) })
	return openapi.UploadImport201JSONResponse(uploaded), err
}

func readImportUpload(reader *multipart.Reader) (importer.Upload, error) {
	var upload importer.Upload
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A truncated body gives a wrapped io.EOF, which is an error.
			break
		}
		var content []byte
		if err == nil {
			content, err = io.ReadAll(part)
		}
		if err != nil {
			return upload, errors.Join(errMalformedRequest, err)
		}
		switch part.FormName() {
		case "id":
			upload.ID, _ = uuid.ParseBytes(content) // An invalid ID stays nil and is refused below.
		case "fileName": // React Native percent-encodes the name of a file part.
			upload.FileName = string(content)
		case "file":
			upload.FileName, upload.Data = cmp.Or(upload.FileName, part.FileName()), content
		}
	}
	switch {
	case upload.ID == uuid.Nil:
		return upload, problem.InvalidField("id", "invalid", "value must have format uuid")
	case upload.Data == nil:
		return upload, problem.InvalidField("file", "required", "value is required")
	case len(upload.Data) > table.MaxFileBytes:
		return upload, table.ErrFileTooLarge
	}
	return upload, nil
}

func (h *RegisterHandler) ListImports(ctx context.Context, _ openapi.ListImportsRequestObject) (openapi.ListImportsResponseObject, error) {
	list, err := h.Imports.ListRecent(ctx, getActor(ctx))
	return openapi.ListImports200JSONResponse(list), err
}

func (h *RegisterHandler) GetImport(ctx context.Context, request openapi.GetImportRequestObject) (openapi.GetImportResponseObject, error) {
	found, err := h.Imports.Get(ctx, getActor(ctx), request.ID)
	return openapi.GetImport200JSONResponse(found), err
}

func (h *RegisterHandler) InspectImport(ctx context.Context, request openapi.InspectImportRequestObject) (openapi.InspectImportResponseObject, error) {
	inspection, err := h.Imports.Inspect(ctx, getActor(ctx), request.ID, *request.Body)
	return openapi.InspectImport200JSONResponse(inspection), err
}

func (h *RegisterHandler) PreviewImport(ctx context.Context, request openapi.PreviewImportRequestObject) (openapi.PreviewImportResponseObject, error) {
	result, err := h.Imports.DryRun(ctx, getActor(ctx), request.ID, *request.Body)
	return openapi.PreviewImport200JSONResponse(result.Report), err
}

func (h *RegisterHandler) ExportRejectedRows(ctx context.Context, request openapi.ExportRejectedRowsRequestObject) (openapi.ExportRejectedRowsResponseObject, error) {
	result, err := h.Imports.DryRun(ctx, getActor(ctx), request.ID, *request.Body)
	language := *cmp.Or(request.Params.Language, new(openapi.LanguageEn))
	return exportResponse{
		Name:        "rejected-rows.csv",
		ContentType: table.CSVContentType,
		Write:       func(output io.Writer) error { return result.WriteRejectedRows(output, language) },
	}, err
}

func (h *RegisterHandler) StartImport(ctx context.Context, request openapi.StartImportRequestObject) (openapi.StartImportResponseObject, error) {
	started, err := h.Imports.Start(ctx, getActor(ctx), request.ID, *request.Body)
	return openapi.StartImport202JSONResponse(started), err
}
