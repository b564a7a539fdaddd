package api

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/photo"
	"aplomb/server/internal/record"
)

// typicalPhotoByteCount sizes the buffer so that a photo from the app is read without growing it.
const typicalPhotoByteCount = 768 << 10

// literalPhotoFields are the form fields whose text is a JSON number or boolean.
var literalPhotoFields = map[string]bool{"lat": true, "lon": true, "signedPaper": true}

func (h *RecordsHandler) UploadPhoto(ctx context.Context, request openapi.UploadPhotoRequestObject) (openapi.UploadPhotoResponseObject, error) {
	values, data, err := readPhotoForm(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	} else if err != nil {
		return nil, errMalformedRequest
	}
	if err := validateSchema("PhotoFields", values); err != nil {
		return nil, err
	}
	fields, err := record.Convert[openapi.PhotoFields](values)
	if err != nil {
		return nil, errMalformedRequest
	}
	stored, err := h.Photos.Upload(ctx, getActor(ctx), fields, data)
	return openapi.UploadPhoto201JSONResponse(stored), err
}

// readPhotoForm returns the form's fields as JSON values, and its file up to one byte past the limit.
func readPhotoForm(form *multipart.Reader) (values map[string]any, data []byte, err error) {
	values = map[string]any{}
	file := bytes.NewBuffer(make([]byte, 0, typicalPhotoByteCount))
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return values, file.Bytes(), nil
		} else if err != nil {
			return nil, nil, err
		}
		if name := part.FormName(); name == "file" {
			_, err = file.ReadFrom(io.LimitReader(part, photo.MaxByteCount+1))
		} else {
			values[name], err = readPhotoField(part)
		}
		if err != nil {
			return nil, nil, err
		}
	}
}

// readPhotoField leaves a literal that does not parse as text, which the schema then reports.
func readPhotoField(part *multipart.Part) (any, error) {
	text, err := io.ReadAll(part)
	var literal any
	if literalPhotoFields[part.FormName()] && json.Unmarshal(text, &literal) == nil {
		return literal, err
	}
	return string(text), err
}

func (h *RecordsHandler) GetPhotoImage(ctx context.Context, request openapi.GetPhotoImageRequestObject) (openapi.GetPhotoImageResponseObject, error) {
	data, err := h.Photos.ReadImage(ctx, request.ID)
	return openapi.GetPhotoImage200ImageJpegResponse{Body: bytes.NewReader(data), ContentLength: int64(len(data))}, err
}

func (h *RecordsHandler) GetPhotoThumbnail(ctx context.Context, request openapi.GetPhotoThumbnailRequestObject) (openapi.GetPhotoThumbnailResponseObject, error) {
	data, err := h.Photos.ReadThumbnail(ctx, request.ID)
	return openapi.GetPhotoThumbnail200ImageJpegResponse{Body: bytes.NewReader(data), ContentLength: int64(len(data))}, err
}
