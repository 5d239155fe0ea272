package publishers

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/internal/catalog"
)

func TestImageCacheReusesEncodedImage(t *testing.T) {
	var cache imageCache
	club := catalog.Topic{ID: "arsenal", Colors: []string{"#ef0107"}}
	first, err := cache.getJPEG(club)
	require.NoError(t, err)

	second, err := cache.getJPEG(club)

	require.NoError(t, err)
	assert.Same(t, &first[0], &second[0])
}
