// Package isotime converts the API's timestamps and calendar dates between JSON and PostgreSQL without changing them.
package isotime

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"time"
)

const timestampLayout = "2006-01-02T15:04:05.000Z"

// Timestamp is an instant whose text form is RFC 3339 in UTC with exactly three fractional digits.
type Timestamp time.Time

// After reports whether t is later than other.
func (t Timestamp) After(other Timestamp) bool {
	return time.Time(t).After(time.Time(other))
}

// MarshalText implements encoding.TextMarshaler.
func (t Timestamp) MarshalText() ([]byte, error) {
	return time.Time(t).UTC().AppendFormat(make([]byte, 0, len(timestampLayout)), timestampLayout), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *Timestamp) UnmarshalText(text []byte) error {
	parsed, err := time.Parse(timestampLayout, string(text))
	*t = Timestamp(parsed)
	return err
}

// Value implements driver.Valuer.
func (t Timestamp) Value() (driver.Value, error) {
	return time.Time(t), nil
}

// Scan implements sql.Scanner.
func (t *Timestamp) Scan(source any) error {
	instant, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into Timestamp", source)
	}
	*t = Timestamp(instant)
	return nil
}

// Date is a calendar day in the form YYYY-MM-DD.
type Date string

// UnmarshalText implements encoding.TextUnmarshaler. It rejects year 0, which PostgreSQL does not have.
func (d *Date) UnmarshalText(text []byte) error {
	if parsed, err := time.Parse(time.DateOnly, string(text)); err != nil || parsed.Year() == 0 {
		return errors.New("date must be between 0001-01-01 and 9999-12-31")
	}
	*d = Date(text)
	return nil
}

// Scan implements sql.Scanner for date and text columns.
func (d *Date) Scan(source any) error {
	switch source := source.(type) {
	case time.Time:
		*d = Date(source.Format(time.DateOnly))
	case string:
		*d = Date(source)
	default:
		return fmt.Errorf("cannot scan %T into Date", source)
	}
	return nil
}
