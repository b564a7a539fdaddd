package pdf

import (
	"fmt"
	"time"

	"github.com/carlos7ags/folio/image"
	"github.com/carlos7ags/folio/layout"

	"aplomb/server/internal/openapi"
)

const (
	photoColumnCount = 2
	photoGap         = 14.0
	photoWidth       = (contentWidth - photoGap) / photoColumnCount
	photoHeight      = photoWidth * 3 / 4
)

// Photo is a document's photo with what is known of its origin.
type Photo struct {
	// JPEG is embedded unchanged and must be upright. It is nil until the photo is received.
	JPEG        []byte
	Lost        bool
	TakenAt     *time.Time
	Lat, Lon    *float64
	FromGallery bool
}

// ValidateJPEG returns an error if RenderDocument could not embed data as a photo.
func ValidateJPEG(data []byte) error {
	_, err := image.NewJPEG(data)
	return err
}

// addPhotos adds the document's photos as an annex that starts on a new page.
func (b *builder) addPhotos(input DocumentInput) error {
	references := getValue(input.Document.Photos)
	if len(references) == 0 {
		return nil
	}
	b.pdf.Add(layout.NewAreaBreak())
	b.addHeading(fmt.Sprintf(b.messages.photos, len(references)))

	var row *layout.Row
	for index, reference := range references {
		if index%photoColumnCount == 0 {
			table := newTable(photoWidth+photoGap, photoWidth)
			row = table.AddRow()
			b.pdf.Add(stackElements(table).SetKeepTogether(true))
		}
		figure, err := b.newFigure(index+1, reference, input.Photos[reference.ID], input.Draft)
		if err != nil {
			return fmt.Errorf("photo %s: %w", reference.ID, err)
		}
		addCell(row, figure).SetPaddingSides(layout.Padding{Top: 5, Bottom: 3})
	}
	return nil
}

func (b *builder) newFigure(number int, reference openapi.PhotoReference, photo Photo, isDraft bool) (layout.Element, error) {
	figure := layout.NewDiv().SetWidth(photoWidth)
	switch {
	case photo.JPEG != nil:
		decoded, err := image.NewJPEG(photo.JPEG)
		if err != nil {
			return nil, fmt.Errorf("read JPEG: %w", err)
		}
		figure.Add(fitImage(decoded, photoWidth, photoHeight))
	case photo.Lost:
		figure.Add(b.newPhotoPlaceholder(b.messages.photoLost))
	case isDraft:
		figure.Add(b.newPhotoPlaceholder(b.messages.photoOnPhone))
	default:
		figure.Add(b.newPhotoPlaceholder(b.messages.photoNotReceived))
	}

	title := fmt.Sprintf(b.messages.photoNumber, number)
	figure.Add(b.newLine(joinPresent(title, b.formatPhotoOrigin(photo)), smallStyle).SetSpaceBefore(3))
	if caption := getValue(reference.Caption); caption != "" {
		figure.Add(b.newLine(caption, textStyle{size: 7.5, color: textColor}))
	}
	figure.Add(b.newLine("SHA-256 "+reference.Sha256, textStyle{size: 5, color: secondaryColor}))
	return figure, nil
}

func (b *builder) newPhotoPlaceholder(message string) layout.Element {
	return stackElements(b.newLine(message, labelStyle).SetAlign(layout.AlignCenter)).
		SetBorder(layout.DashedBorder(0.75, secondaryColor)).
		SetPadding(36)
}

func (b *builder) formatPhotoOrigin(photo Photo) string {
	var position, source string
	if photo.Lat != nil && photo.Lon != nil {
		position = fmt.Sprintf("%.5f, %.5f", *photo.Lat, *photo.Lon)
	}
	if photo.FromGallery {
		source = b.messages.fromGallery
	}
	return joinPresent(b.formatTime(getValue(photo.TakenAt)), position, source)
}
