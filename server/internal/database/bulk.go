package database

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// CollectRows runs query through pgx on a pooled connection, outside any transaction. It is for reads of thousands
// of rows, where GORM's reflection and database/sql's text conversions cost several times more than the query.
func CollectRows[Row any](ctx context.Context, db *gorm.DB, scanRow pgx.RowToFunc[Row], query string, arguments ...any) ([]Row, error) {
	connection, err := GetPool(db).Conn(ctx)
	if err != nil {
		return nil, err
	}
	defer connection.Close()

	var result []Row
	err = connection.Raw(func(driverConnection any) error {
		rows, err := driverConnection.(*stdlib.Conn).Conn().Query(ctx, query, arguments...)
		if err != nil {
			return err
		}
		result, err = pgx.CollectRows(rows, scanRow)
		return err
	})
	return result, err
}
