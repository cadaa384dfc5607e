package recordsync

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dayplate/api/internal/openapi"
)

const (
	maxPageBytes = 4 << 20
	// maxVersionsPerPage bounds the rows that PostgreSQL sorts for one page, whichever plan it selects.
	maxVersionsPerPage = 4 * maxRecordsPerPage
)

// recordVersion is a row of the record_versions view.
type recordVersion struct {
	RecordType openapi.RecordType
	Version    int64
	ByteCount  int
}

// readPage returns up to limit records that changed after the cursor since (nil for all), in version order.
//
// It needs no snapshot: every version up to the head is committed, and a record that a concurrent push moves out of
// the page gets a version after the head, where the next pull finds it.
func (s *Store) readPage(
	ctx context.Context, ownerID uuid.UUID, since *string, limit int,
) (openapi.PullResponse, error) {
	head, err := s.GetHead(ctx, ownerID)
	if err != nil {
		return openapi.PullResponse{}, fmt.Errorf("get head cursor: %w", err)
	}
	var versions versionRange
	if since != nil {
		if versions.after, err = parseCursorVersion(*since, head); err != nil {
			return openapi.PullResponse{}, err
		}
	}
	if versions.after == head.Version {
		return openapi.PullResponse{Changes: []openapi.Change{}, Cursor: head.String()}, nil
	}

	versions.last = min(head.Version, versions.after+maxVersionsPerPage)
	db := s.db.WithContext(ctx)
	var candidates []recordVersion
	if err := versions.filterRows(db, ownerID).Order("version").Limit(limit + 1).Find(&candidates).Error; err != nil {
		return openapi.PullResponse{}, fmt.Errorf("list record versions: %w", err)
	}
	page := truncatePage(candidates, limit)
	if len(page) < len(candidates) {
		versions.last = page[len(page)-1].Version
	}
	changes, err := loadChanges(db, ownerID, versions, page)
	cursor := Cursor{Epoch: head.Epoch, Version: versions.last}
	return openapi.PullResponse{Changes: changes, Cursor: cursor.String(), HasMore: cursor != head}, err
}

// truncatePage returns the prefix of candidates that ends at limit records or with the one that reaches maxPageBytes.
func truncatePage(candidates []recordVersion, limit int) []recordVersion {
	byteCount := 0
	for index, candidate := range candidates {
		if index == limit || byteCount >= maxPageBytes {
			return candidates[:index]
		}
		byteCount += candidate.ByteCount
	}
	return candidates
}

// loadChanges reads the records of page with one query per record type that occurs in it.
func loadChanges(
	db *gorm.DB, ownerID uuid.UUID, versions versionRange, page []recordVersion,
) ([]openapi.Change, error) {
	recordTypes := map[openapi.RecordType]bool{}
	for _, entry := range page {
		recordTypes[entry.RecordType] = true
	}
	recordsByVersion := make(map[int64]openapi.Record, len(page))
	for recordType := range recordTypes {
		rows, err := tables[recordType].findByVersions(db, ownerID, versions)
		if err != nil {
			return nil, fmt.Errorf("find %s records by version: %w", recordType, err)
		}
		for _, stored := range rows {
			recordsByVersion[stored.Version] = stored.Record
		}
	}
	changes := make([]openapi.Change, 0, len(page))
	for _, entry := range page {
		if record, found := recordsByVersion[entry.Version]; found {
			changes = append(changes, openapi.Change{Type: entry.RecordType, Record: record})
		}
	}
	return changes, nil
}
