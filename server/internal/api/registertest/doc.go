// Package registertest tests the import, the exports, the overview and the audit log through the HTTP API.
package registertest
