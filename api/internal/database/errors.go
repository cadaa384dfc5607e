package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

var interruptionErrors = []error{
	context.Canceled,
	context.DeadlineExceeded,
	driver.ErrBadConn,
	io.EOF,
	io.ErrUnexpectedEOF,
	pgconn.ErrConnClosed,
	sql.ErrTxDone,
}

// IsTransient reports whether err means that PostgreSQL was unreachable or overloaded, or that the query was
// interrupted, so that a retry can succeed.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(postgresError.Code) ||
			pgerrcode.IsInsufficientResources(postgresError.Code) ||
			pgerrcode.IsOperatorIntervention(postgresError.Code) ||
			pgerrcode.IsTransactionRollback(postgresError.Code)
	}
	return slices.ContainsFunc(interruptionErrors, func(target error) bool { return errors.Is(err, target) })
}
