// Package migrations embeds the SQL migrations.
package migrations

import "embed"

// Files holds the numbered goose migrations. They run forward only.
//
//go:embed *.sql
var Files embed.FS
