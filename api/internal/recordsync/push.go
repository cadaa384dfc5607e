package recordsync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

// maxResultBytes is far above the size of one record, so a client that splits its batch after a 413 makes progress.
const maxResultBytes = 4 << 20

// errNothingApplied rolls back the version reservation, so that a repeated push leaves the cursor unchanged.
var errNothingApplied = errors.New("no change was applied")

type pushOutcome struct {
	results []openapi.PushResult
	// newHead is nil if no change was applied.
	newHead *Cursor
}

// applyChanges stores, in one transaction, each valid change that is later than the stored record.
func (s *Store) applyChanges(ctx context.Context, ownerID uuid.UUID, changes []change) (pushOutcome, error) {
	var outcome pushOutcome
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		head, err := reserveVersions(tx, ownerID, len(changes))
		if err != nil {
			return fmt.Errorf("reserve versions: %w", err)
		}
		records, err := findStoredRecords(tx, ownerID, changes)
		if err != nil {
			return err
		}
		results, lastAppliedIndexes := resolveChanges(changes, records)
		if err := checkResultSize(results); err != nil {
			return err
		}
		outcome.results = results
		if len(lastAppliedIndexes) == 0 {
			return errNothingApplied
		}
		outcome.newHead = &head
		firstVersion := head.Version - int64(len(changes)) + 1
		return upsertChanges(tx, ownerID, firstVersion, changes, lastAppliedIndexes)
	})
	if errors.Is(err, errNothingApplied) {
		return outcome, nil
	}
	return outcome, err
}

func findStoredRecords(tx *gorm.DB, ownerID uuid.UUID, changes []change) (map[recordKey]openapi.Record, error) {
	idsByType := map[openapi.RecordType][]string{}
	for _, pushed := range changes {
		if key := pushed.key; key != (recordKey{}) {
			idsByType[key.recordType] = append(idsByType[key.recordType], key.id)
		}
	}
	records := make(map[recordKey]openapi.Record, len(changes))
	for recordType, ids := range idsByType {
		rows, err := tables[recordType].findByIDs(tx, ownerID, ids)
		if err != nil {
			return nil, fmt.Errorf("find %s records by id: %w", recordType, err)
		}
		for _, stored := range rows {
			records[recordKey{recordType, stored.Record.Revision().ID}] = stored.Record
		}
	}
	return records, nil
}

// resolveChanges applies changes to records in order. It returns one result per change and, for each modified
// record, the index of the last change that was applied to it.
func resolveChanges(
	changes []change, records map[recordKey]openapi.Record,
) (results []openapi.PushResult, lastAppliedIndexes map[recordKey]int) {
	results = make([]openapi.PushResult, len(changes))
	lastAppliedIndexes = make(map[recordKey]int, len(changes))
	for index, pushed := range changes {
		stored := records[pushed.key]
		switch {
		case pushed.validationError != nil:
			failure := problem.New(openapi.ProblemCodeInvalidRecord, "%v", pushed.validationError).Body()
			results[index] = openapi.PushResult{Status: openapi.PushResultStatusRejected, Record: stored, Problem: failure}
		case stored == nil || pushed.record.Revision().UpdatedAt.After(stored.Revision().UpdatedAt):
			results[index] = openapi.PushResult{Status: openapi.PushResultStatusApplied}
			records[pushed.key] = pushed.record
			lastAppliedIndexes[pushed.key] = index
		default:
			results[index] = openapi.PushResult{Status: openapi.PushResultStatusSuperseded, Record: stored}
		}
	}
	return results, lastAppliedIndexes
}

// checkResultSize returns payload_too_large if the records in results exceed maxResultBytes. The request's size does
// not bound them, because a change of a few bytes can return a large stored record.
func checkResultSize(results []openapi.PushResult) error {
	byteCount := 0
	for _, result := range results {
		if result.Record == nil {
			continue
		}
		encoded, err := json.Marshal(result.Record)
		if err != nil {
			return err
		}
		if byteCount += len(encoded); byteCount > maxResultBytes {
			return problem.New(openapi.ProblemCodePayloadTooLarge,
				"stored records in results exceed %d bytes; send fewer changes", maxResultBytes)
		}
	}
	return nil
}

// upsertChanges stores the changes at indexes. Each gets the version firstVersion plus its index.
func upsertChanges(
	tx *gorm.DB, ownerID uuid.UUID, firstVersion int64, changes []change, indexes map[recordKey]int,
) error {
	rowsByType := map[openapi.RecordType][]anyRow{}
	for key, index := range indexes {
		appliedRow, err := newRow(ownerID, firstVersion+int64(index), changes[index].record)
		if err != nil {
			return err
		}
		rowsByType[key.recordType] = append(rowsByType[key.recordType], appliedRow)
	}
	for recordType, rows := range rowsByType {
		if err := tables[recordType].upsertRows(tx, rows); err != nil {
			return fmt.Errorf("upsert %s records: %w", recordType, err)
		}
	}
	return nil
}

func newRow(ownerID uuid.UUID, version int64, record openapi.Record) (anyRow, error) {
	encoded, err := json.Marshal(record)
	return anyRow{OwnerID: ownerID, Version: version, ByteCount: len(encoded), Record: record}, err
}
