// Package migrations embeds the numbered SQL files that goose applies at start. A released file is never edited.
package migrations

import "embed"

// Files holds the SQL migrations.
//
//go:embed *.sql
var Files embed.FS
