package api

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"aplomb/server/internal/publicpage"
	"aplomb/server/internal/record"
	"aplomb/server/internal/share"
)

// registerPublicPages adds the pages that need no token.
func (h *RecordsHandler) registerPublicPages(router gin.IRouter) {
	pages := router.Group("", setPublicHeaders, h.limitPublicRate)
	pages.GET("/verify/:id", h.serveVerification)
	pages.GET(share.PathPrefix+":token", h.serveSharedDocument)
}

func setPublicHeaders(c *gin.Context) {
	c.Header("X-Robots-Tag", "noindex, nofollow")
	c.Header("Referrer-Policy", "no-referrer")
}

func (h *RecordsHandler) limitPublicRate(c *gin.Context) {
	_, _, _, isAllowed, err := h.PublicRateLimit.Take(c.Request.Context(), c.ClientIP())
	if !isAllowed {
		c.Header("Retry-After", "60")
		h.writePage(c, publicpage.Page{Kind: publicpage.TooManyRequests}, err)
		c.Abort()
	}
}

func (h *RecordsHandler) serveVerification(c *gin.Context) {
	id, err := uuid.Parse(c.Param("id"))
	if err != nil {
		h.writePage(c, publicpage.Page{Kind: publicpage.LinkUnknown}, nil)
		return
	}
	page, err := h.findVerificationPage(c.Request.Context(), id)
	h.writePage(c, page, err)
}

func (h *RecordsHandler) findVerificationPage(ctx context.Context, id uuid.UUID) (publicpage.Page, error) {
	issued, err := h.Documents.Find(ctx, id)
	if record.IsNotFound(err) {
		isRefused, err := h.Documents.IsRefused(ctx, id)
		if isRefused {
			return publicpage.Page{Kind: publicpage.DocumentRefused}, nil
		}
		return publicpage.Page{Kind: publicpage.DocumentNotReceived}, err
	}
	if err != nil || issued.CorrectedByID == nil {
		return publicpage.NewVerificationPage(issued, ""), err
	}
	correction, err := h.Documents.Find(ctx, *issued.CorrectedByID)
	return publicpage.NewVerificationPage(issued, correction.Number), err
}

func (h *RecordsHandler) serveSharedDocument(c *gin.Context) {
	number, data, err := h.Shares.Open(c.Request.Context(), c.Param("token"))
	switch {
	case err == nil:
		c.DataFromReader(http.StatusOK, int64(len(data)), "application/pdf", bytes.NewReader(data),
			map[string]string{"Content-Disposition": `inline; filename="` + number + `.pdf"`})
	case errors.Is(err, share.ErrExpired):
		h.writePage(c, publicpage.Page{Kind: publicpage.LinkExpired}, nil)
	case errors.Is(err, share.ErrRevoked):
		h.writePage(c, publicpage.Page{Kind: publicpage.LinkRevoked}, nil)
	case errors.Is(err, share.ErrUnknown):
		h.writePage(c, publicpage.Page{Kind: publicpage.LinkUnknown}, nil)
	default:
		h.writePage(c, publicpage.Page{}, err)
	}
}

// writePage responds with page, or with the error page when pageError is not nil.
func (h *RecordsHandler) writePage(c *gin.Context, page publicpage.Page, pageError error) {
	ctx := c.Request.Context()
	organisation, err := h.Documents.Settings.FindLatest(h.Documents.DB.WithContext(ctx))
	if err = errors.Join(pageError, err); err != nil {
		slog.ErrorContext(ctx, "public page failed", "route", c.FullPath(), "error", err)
		page = publicpage.Page{Kind: publicpage.Unavailable}
	}
	var body bytes.Buffer
	if err := page.Write(&body, organisation, c.Query("lang"), c.GetHeader("Accept-Language")); err != nil {
		writeError(c, err)
		return
	}
	c.Header("Content-Security-Policy", "default-src 'none'; img-src data:; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Data(page.GetStatus(), "text/html; charset=utf-8", body.Bytes())
}
