package table

import (
	"bytes"
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/ianaindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// codePages lists the encodings offered for a file that is not UTF-8, Western first.
var codePages = []string{
	"windows-1252", "macintosh", "ibm850", "windows-1250", "windows-1251",
	"windows-1253", "windows-1254", "windows-1256", "windows-1257",
}

// A preview holds this many bytes on each side of the first accented character.
const previewContextBytes = 40

// EncodingPreview is a line of a file, decoded with one encoding.
type EncodingPreview struct {
	Encoding string
	Text     string
}

// EncodingError reports a file that is not UTF-8 and whose encoding the caller has to name.
type EncodingError struct {
	Line     int
	Previews []EncodingPreview
}

func (err *EncodingError) Error() string {
	return fmt.Sprintf("line %d is not UTF-8", err.Line)
}

func decodeText(data []byte, encodingName string) (string, error) {
	decoder := encoding.UTF8Validator
	if encodingName != "" && !strings.EqualFold(encodingName, "utf-8") {
		named, err := ianaindex.IANA.Encoding(encodingName)
		if err != nil || named == nil {
			return "", newUnknownEncodingError(encodingName)
		}
		decoder = named.NewDecoder()
	}
	text, validByteCount, err := transform.Bytes(unicode.BOMOverride(decoder), data)
	switch {
	case bytes.IndexByte(text, 0) >= 0:
		return "", errUnsupportedFormat
	case errors.Is(err, encoding.ErrInvalidUTF8):
		return "", newEncodingError(data, validByteCount)
	case err != nil || !utf8.Valid(text): // BOMOverride does not validate what follows a UTF-8 mark.
		return "", errUnsupportedFormat
	}
	return string(text), nil
}

func newEncodingError(data []byte, offset int) error {
	if bytes.IndexByte(data, 0) >= 0 {
		return errUnsupportedFormat
	}
	// Symbols such as ° and ² read alike in most code pages, so a letter makes a better preview.
	offset += max(0, slices.IndexFunc(data[offset:], func(value byte) bool { return value >= 0xC0 || value >= 0x80 && value < 0xA0 }))
	start := max(bytes.LastIndexAny(data[:offset], "\r\n")+1, offset-previewContextBytes)
	excerpt := data[start:min(len(data), offset+previewContextBytes)]
	if end := bytes.IndexAny(excerpt, "\r\n"); end >= 0 {
		excerpt = excerpt[:end]
	}
	encodingError := &EncodingError{Line: bytes.Count(data[:offset], []byte("\n")) + 1}
	for _, name := range codePages {
		text, err := decodeText(excerpt, name)
		if err != nil {
			return err
		}
		encodingError.Previews = append(encodingError.Previews, EncodingPreview{name, CleanText(text)})
	}
	return encodingError
}
