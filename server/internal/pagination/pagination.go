// Package pagination implements keyset paging with opaque cursors.
package pagination

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"swoop/internal/apperror"
)

const defaultLimit = 20

// ErrInvalidCursor reports a cursor that no page returned.
var ErrInvalidCursor = apperror.NewFieldError("cursor", "This list is out of date. Refresh it and try again.")

// Request selects one page. An empty Cursor selects the first.
type Request struct {
	Cursor string
	Limit  int
}

// NewRequest builds a Request from the optional query parameters.
func NewRequest(cursor *string, limit *int) Request {
	request := Request{Limit: defaultLimit}
	if cursor != nil {
		request.Cursor = *cursor
	}
	if limit != nil {
		request.Limit = *limit
	}
	return request
}

// RowLimit is the query's LIMIT. Its extra row shows whether another page follows.
func (r Request) RowLimit() int {
	return r.Limit + 1
}

// Page is one page of a list. NextCursor is nil on the last.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// DecodeCursor returns the sort key of the previous page's last row, or nil for the first page.
func DecodeCursor[Key any](request Request) (*Key, error) {
	if request.Cursor == "" {
		return nil, nil
	}
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(request.Cursor)
	// PostgreSQL refuses NUL in a text parameter, and no stored key has one.
	if err != nil || bytes.Contains(encodedKey, []byte(`\u0000`)) || json.Unmarshal(encodedKey, &key) != nil {
		return nil, ErrInvalidCursor
	}
	return &key, nil
}

// NewPage builds a Page from rows that were queried with request.RowLimit().
func NewPage[Item, Key any](request Request, rows []Item, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= request.Limit {
		return Page[Item]{Items: rows}, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[request.Limit-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	cursor := base64.RawURLEncoding.EncodeToString(encodedKey)
	return Page[Item]{Items: rows[:request.Limit], NextCursor: &cursor}, nil
}
