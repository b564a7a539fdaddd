// Package recordstest tests documents, photos, case events and shares through the HTTP API.
package recordstest
