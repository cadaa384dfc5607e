package recordsync

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dayplate/api/internal/openapi"
)

// tables has one entry per record type. A new type also needs a branch in the record_versions view.
var tables = map[openapi.RecordType]table{
	openapi.RecordTypePreferences: typedTable[openapi.Preferences]{name: "preferences"},
	openapi.RecordTypeGoals:       typedTable[openapi.Goals]{name: "goals"},
	openapi.RecordTypeProduct:     typedTable[openapi.Product]{name: "products"},
	openapi.RecordTypeRecipe:      typedTable[openapi.Recipe]{name: "recipes"},
	openapi.RecordTypeTemplate:    typedTable[openapi.Template]{name: "templates"},
	openapi.RecordTypeDiaryEntry:  typedTable[openapi.DiaryEntry]{name: "diary_entries"},
	openapi.RecordTypeWaterEntry:  typedTable[openapi.WaterEntry]{name: "water_entries"},
	openapi.RecordTypeHabit:       typedTable[openapi.Habit]{name: "habits"},
	openapi.RecordTypeHabitCheck:  typedTable[openapi.HabitCheck]{name: "habit_checks"},
}

// row is the GORM model of every record table.
type row[R openapi.Record] struct {
	OwnerID   uuid.UUID `gorm:"primaryKey"`
	Version   int64
	ByteCount int
	Record    R `gorm:"embedded"`
}

// anyRow is a row of any record type.
type anyRow = row[openapi.Record]

// table erases the type parameter of typedTable, so that push and pull are written once for all record types.
type table interface {
	decodeRecord(value any) (openapi.Record, error)
	findByIDs(db *gorm.DB, ownerID uuid.UUID, ids []string) ([]anyRow, error)
	findByVersions(db *gorm.DB, ownerID uuid.UUID, versions versionRange) ([]anyRow, error)
	// upsertRows requires rows of the table's record type with distinct ids.
	upsertRows(db *gorm.DB, rows []anyRow) error
}

// versionRange holds the versions that are greater than after and at most last.
type versionRange struct {
	after, last int64
}

func (r versionRange) filterRows(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return db.Where("owner_id = ? AND version > ? AND version <= ?", ownerID, r.after, r.last)
}

type typedTable[R openapi.Record] struct {
	name string
}

func (typedTable[R]) decodeRecord(value any) (openapi.Record, error) {
	return openapi.Decode[R](value)
}

// findByIDs forces one primary key lookup per id. For `id IN (...)` the planner assumes an account of average size
// and scans all of the owner's rows.
func (t typedTable[R]) findByIDs(db *gorm.DB, ownerID uuid.UUID, ids []string) ([]anyRow, error) {
	const query = `SELECT stored.* FROM unnest(?) AS pushed (id),
		LATERAL (SELECT * FROM ? WHERE owner_id = ? AND id = pushed.id LIMIT 1) AS stored`
	// With one parameter per id, PostgreSQL knows the array's length and can cache the plan.
	idArray := clause.Expr{SQL: "ARRAY[?]::text[]", Vars: []any{ids}, WithoutParentheses: true}
	return t.findRows(db.Raw(query, idArray, clause.Table{Name: t.name}, ownerID))
}

func (t typedTable[R]) findByVersions(db *gorm.DB, ownerID uuid.UUID, versions versionRange) ([]anyRow, error) {
	return t.findRows(versions.filterRows(db.Table(t.name), ownerID))
}

func (typedTable[R]) findRows(query *gorm.DB) ([]anyRow, error) {
	var typedRows []row[R]
	if err := query.Find(&typedRows).Error; err != nil {
		return nil, err
	}
	rows := make([]anyRow, len(typedRows))
	for index, typed := range typedRows {
		rows[index] = anyRow{typed.OwnerID, typed.Version, typed.ByteCount, typed.Record}
	}
	return rows, nil
}

func (t typedTable[R]) upsertRows(db *gorm.DB, rows []anyRow) error {
	typedRows := make([]row[R], len(rows))
	for index, untyped := range rows {
		typedRows[index] = row[R]{untyped.OwnerID, untyped.Version, untyped.ByteCount, untyped.Record.(R)}
	}
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "owner_id"}, {Name: "id"}}, UpdateAll: true}
	return db.Table(t.name).Clauses(onConflict).Create(&typedRows).Error
}
