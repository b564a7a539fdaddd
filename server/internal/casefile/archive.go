package casefile

import (
	"archive/zip"
	"fmt"
	"io"
	"path"
	"strings"
	"time"

	"aplomb/server/internal/audit"
)

const manifestName = "SHA256SUMS"

// Archive is a ZIP file that reads each member only while writing it, so that it holds one photo
// or PDF in memory at a time.
type Archive struct {
	createdAt time.Time
	members   []member
}

type member struct {
	name string
	read func() ([]byte, error)
}

func (a *Archive) addFile(name string, read func() ([]byte, error)) {
	a.members = append(a.members, member{name: name, read: read})
}

func (a *Archive) addText(name, text string) {
	a.addFile(name, func() ([]byte, error) { return []byte(text), nil })
}

// Write writes the members, then a manifest in the format of sha256sum. After an error the output
// lacks the ZIP directory, so it cannot pass for a complete archive.
func (a *Archive) Write(output io.Writer) error {
	writer := zip.NewWriter(output)
	var manifest strings.Builder
	for _, member := range a.members {
		data, err := member.read()
		if err != nil {
			return fmt.Errorf("read archive member %s: %w", member.name, err)
		}
		if err := a.writeMember(writer, member.name, data); err != nil {
			return err
		}
		fmt.Fprintf(&manifest, "%s  %s\n", audit.HashBytes(data), member.name)
	}
	if err := a.writeMember(writer, manifestName, []byte(manifest.String())); err != nil {
		return err
	}
	return writer.Close()
}

func (a *Archive) writeMember(writer *zip.Writer, name string, data []byte) error {
	header := &zip.FileHeader{Name: name, Modified: a.createdAt, Method: zip.Deflate}
	if extension := path.Ext(name); extension == ".jpg" || extension == ".pdf" {
		header.Method = zip.Store
	}
	file, err := writer.CreateHeader(header)
	if err != nil {
		return err
	}
	_, err = file.Write(data)
	return err
}
