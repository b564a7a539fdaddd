package api

import (
	"github.com/sethvargo/go-limiter"

	"aplomb/server/internal/caseevent"
	"aplomb/server/internal/casefile"
	"aplomb/server/internal/document"
	"aplomb/server/internal/documentpdf"
	"aplomb/server/internal/photo"
	"aplomb/server/internal/share"
)

// RecordsHandler serves documents, photos, case events and shares.
type RecordsHandler struct {
	Documents  *document.Service
	PDFs       *documentpdf.Service
	Photos     *photo.Service
	CaseEvents *caseevent.Service
	CaseFiles  *casefile.Service
	Shares     *share.Service
	// PublicRateLimit counts the requests for public pages by client address.
	PublicRateLimit limiter.Store
}
