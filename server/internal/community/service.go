// Package community implements posts, polls, comments, tags and member blocks.
//
// To avoid deadlocks, a transaction locks rows in this order: the acting user, the post or
// cluster, then the comment or poll option.
package community

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const day = 24 * time.Hour

// rowLock excludes other writers of a row, but not inserts that reference it.
var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// Service is safe for concurrent use.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// takeRow returns the first row of query, or notFoundError when it has none.
func takeRow[Row any](query *gorm.DB, notFoundError error) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, notFoundError
	}
	if err != nil {
		return row, fmt.Errorf("read %T: %w", row, err)
	}
	return row, nil
}
