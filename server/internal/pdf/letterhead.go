package pdf

import (
	"encoding/base64"
	"fmt"
	"strings"

	"github.com/carlos7ags/folio/image"
	"github.com/carlos7ags/folio/layout"
)

// newPNGElement returns the image of a PNG data URL, scaled to fit maxWidth and maxHeight.
func newPNGElement(dataURL string, maxWidth, maxHeight float64) (*layout.ImageElement, error) {
	encoded, err := base64.StdEncoding.DecodeString(strings.TrimPrefix(dataURL, "data:image/png;base64,"))
	if err != nil {
		return nil, fmt.Errorf("decode data URL: %w", err)
	}
	decoded, err := image.NewPNG(encoded)
	if err != nil {
		return nil, fmt.Errorf("decode PNG: %w", err)
	}
	return fitImage(decoded, maxWidth, maxHeight), nil
}

func fitImage(source *image.Image, maxWidth, maxHeight float64) *layout.ImageElement {
	width, height := float64(source.Width()), float64(source.Height())
	scale := min(maxWidth/width, maxHeight/height)
	return layout.NewImageElement(source).SetSize(width*scale, height*scale)
}

// addLetterhead adds the organisation's name, contact lines and logo, then the
// title with its reference.
func (b *builder) addLetterhead(title, reference string) error {
	const logoWidth, logoHeight, bottomPadding = 120, 48, 9

	identity := stackElements(b.newLine(b.settings.Name, brandStyle))
	for _, contactLine := range b.settings.ContactLines {
		identity.Add(b.newLine(contactLine, smallStyle))
	}
	if b.settings.LogoURL != nil {
		logo, err := newPNGElement(*b.settings.LogoURL, logoWidth, logoHeight)
		if err != nil {
			return fmt.Errorf("logo of settings revision %d: %w", b.settings.Revision, err)
		}
		identity.SetMinHeight(logoHeight+bottomPadding).
			AddOverlay(logo.SetAlign(layout.AlignRight), contentWidth-logoWidth, 0, logoWidth, false, 0)
	}
	b.pdf.Add(identity.
		SetBorders(layout.CellBorders{Bottom: layout.SolidBorder(1.5, brandColor)}).
		SetPaddingAll(layout.Padding{Right: logoWidth, Bottom: bottomPadding}))

	b.pdf.Add(stackElements(b.newLine(title, titleStyle), b.newLine(reference, brandStyle)).
		SetSpaceBefore(13).
		SetSpaceAfter(8))
	b.pdf.Info.Title = title + " " + reference
	return nil
}
