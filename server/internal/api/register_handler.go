package api

// RegisterHandler serves the import, the exports, the overview and the audit log.
type RegisterHandler struct{}
