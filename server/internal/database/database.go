// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	uniqueViolationCode   = "23505"
	connectionIdleTimeout = time.Minute
)

// invalidValueCodes are the SQLSTATEs of unstorable characters, malformed literals and out-of-range dates.
var invalidValueCodes = []string{"22021", "22P05", "22P02", "22007", "22008", "22009"}

// Open connects to databaseURL with a pool of at most poolSize connections. Timestamps are read in UTC.
func Open(databaseURL string, poolSize int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerUTCTimestamps))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		// GORM logs statements with their arguments, which hold personal data.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return db, nil
}

func registerUTCTimestamps(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// GetPool returns the connection pool of a db returned by Open.
func GetPool(db *gorm.DB) *sql.DB {
	return db.ConnPool.(*sql.DB)
}

// Close closes the connection pool of a db returned by Open.
func Close(db *gorm.DB) error {
	return GetPool(db).Close()
}

// IsUniqueViolation reports whether err is a violation of the unique constraint constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolationCode && postgresError.ConstraintName == constraintName
}

// IsInvalidValue reports whether PostgreSQL rejected an argument's text: a NUL, invalid UTF-8, or a malformed literal.
func IsInvalidValue(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(invalidValueCodes, postgresError.Code)
}
