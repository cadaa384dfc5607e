overlay: 1.0.0
info:
  title: Go types and GORM tags of the Dayplate API
  version: 1.0.0
actions:
  - target: $.components.schemas.Timestamp
    description: time.Time omits trailing zeros, but the contract requires three fractional digits.
    update:
      x-go-type: isotime.Timestamp
      x-go-type-import: { path: dayplate/api/internal/isotime }
  - target: $.components.schemas.CalendarDate
    update:
      x-go-type: isotime.Date
      x-go-type-import: { path: dayplate/api/internal/isotime }
  - target: $.components.schemas.SyncRecord
    update:
      x-go-type: Record
      x-go-type-skip-optional-pointer: true
  - target: $.components.schemas.PushRequest.properties.changes
    description: The handler decodes each change on its own, so that an invalid one does not fail the request.
    update:
      x-go-type: "[]json.RawMessage"
  - target: $.components.schemas.ShareRequest.properties.snapshot["$ref"]
    remove: true
  - target: $.components.schemas.ShareRequest.properties.snapshot
    description: The handler checks the size and the schema before it binds the snapshot.
    update:
      x-go-type: json.RawMessage
  - target: $.components.schemas.*.properties.updatedAt
    description: The record types are also the GORM models, and their timestamps come from the client.
    update:
      x-oapi-codegen-extra-tags: { gorm: "autoUpdateTime:false" }
  - target: $.components.schemas.Habit.properties.createdAt
    update:
      x-oapi-codegen-extra-tags: { gorm: "autoCreateTime:false" }
  - target: >-
      $.components.schemas.*.properties['waterReminder', 'portions', 'ingredients', 'items', 'portion', 'weekdays',
      'previousSchedules']
    description: A record's nested values are jsonb columns.
    update:
      x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
