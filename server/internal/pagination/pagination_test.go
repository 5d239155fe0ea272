package pagination_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/pagination"
)

func getKey(item string) string { return item }

func TestNewPageEncodesKeyOfLastItem(t *testing.T) {
	page, err := pagination.NewPage(pagination.Request{Limit: 2}, []string{"a", "b", "c"}, getKey)
	require.NoError(t, err)

	key, err := pagination.DecodeCursor[string](pagination.NewRequest(page.NextCursor, nil))

	require.NoError(t, err)
	assert.Equal(t, new("b"), key)
}

func TestNewPageHasNoCursorOnFullLastPage(t *testing.T) {
	page, err := pagination.NewPage(pagination.Request{Limit: 2}, []string{"a", "b"}, getKey)

	require.NoError(t, err)
	assert.Nil(t, page.NextCursor)
}

func TestDecodeCursorRejectsInvalidCursor(t *testing.T) {
	for name, cursor := range map[string]string{
		"not base64": "!",
		"wrong type": base64.RawURLEncoding.EncodeToString([]byte(`1`)),
		"NUL":        base64.RawURLEncoding.EncodeToString([]byte(`"\u0000"`)),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := pagination.DecodeCursor[string](pagination.Request{Cursor: cursor})

			assert.ErrorIs(t, err, pagination.ErrInvalidCursor)
		})
	}
}
