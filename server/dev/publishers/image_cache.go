package publishers

import (
	"bytes"
	"image/jpeg"
	"sync"

	"swoop/internal/catalog"
)

const jpegQuality = 85

// imageCache draws each club's image once, also under concurrent requests. The zero value is empty.
type imageCache struct {
	encodersByClubID sync.Map
}

func (cache *imageCache) getJPEG(club catalog.Topic) ([]byte, error) {
	encodeOnce, _ := cache.encodersByClubID.LoadOrStore(club.ID, sync.OnceValues(func() ([]byte, error) { return encodeStadium(club) }))
	return encodeOnce.(func() ([]byte, error))()
}

func encodeStadium(club catalog.Topic) ([]byte, error) {
	stadium, err := drawStadium(club)
	if err != nil {
		return nil, err
	}
	var encoded bytes.Buffer
	err = jpeg.Encode(&encoded, stadium, &jpeg.Options{Quality: jpegQuality})
	return encoded.Bytes(), err
}
