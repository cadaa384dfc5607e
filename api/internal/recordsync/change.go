package recordsync

import (
	"encoding/json"
	"errors"
	"strings"

	"dayplate/api/internal/openapi"
)

type recordKey struct {
	recordType openapi.RecordType
	id         string
}

// change is one decoded element of a push.
type change struct {
	// key is the zero value if the change is too malformed to identify a record.
	key recordKey
	// record is usable only if validationError is nil.
	record          openapi.Record
	validationError error
}

// decodeChange validates raw. encoding/json replaces lone surrogates and invalid UTF-8 with U+FFFD.
func decodeChange(raw json.RawMessage) change {
	var envelope struct {
		Type   openapi.RecordType `json:"type"`
		Record map[string]any     `json:"record"`
	}
	if err := json.Unmarshal(raw, &envelope); err != nil {
		return change{validationError: errors.New("change must have a string type and an object record with finite numbers")}
	}
	recordTable, found := tables[envelope.Type]
	if !found {
		return change{validationError: errors.New("type is not a known record type")}
	}
	var decoded change
	if id, ok := envelope.Record["id"].(string); ok && !strings.ContainsRune(id, 0) {
		decoded.key = recordKey{envelope.Type, id}
	}
	decoded.record, decoded.validationError = recordTable.decodeRecord(envelope.Record)
	return decoded
}
