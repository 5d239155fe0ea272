package feedparse

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func buildDescription(markup string) string {
	return "<description><![CDATA[" + markup + "]]></description>"
}

func TestParseSelectsWidestImage(t *testing.T) {
	for name, elements := range map[string]string{
		"media:content without type": `<media:content url="/expected.jpg"/>`,
		"several widths": `<media:content width="140" url="/small.jpg"/><media:content width="700" url="/expected.jpg"/>` +
			`<media:content width="460" url="/medium.jpg"/>`,
		"media:group":              `<media:group><media:content url="/expected.jpg" medium="image"/></media:group>`,
		"thumbnail":                `<media:thumbnail url="/expected.jpg"/>`,
		"thumbnail before content": `<media:thumbnail width="98" url="/small.jpg"/><media:content url="/expected.jpg"/>`,
		"wider thumbnail":          `<media:content width="300" url="/small.jpg"/><media:thumbnail width="1200" url="/expected.jpg"/>`,
		"thumbnail of a video":     `<media:content url="/clip" type="video/mp4"><media:thumbnail url="/expected.jpg"/></media:content>`,
		"largest enclosure": `<enclosure url="/small.jpg" length="7000" type="image/jpeg"/>` +
			`<enclosure url="/expected.jpg" length="40000" type="image/jpeg"/><enclosure url="/clip" length="900000" type="video/mp4"/>`,
		"img after a pixel": buildDescription(`<img src="/p.gif" width="1" height="1"><img src="/expected.jpg">`),
		"lazily loaded img": buildDescription(`<img src="data:image/gif;base64,AAAA" data-src="/expected.jpg">`),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "https://feeds.example/expected.jpg", parseSingleItem(t, buildRSS(titleElement+linkElement+elements)).ImageURL)
		})
	}
}

func TestParseIgnoresWhatIsNotAPicture(t *testing.T) {
	for name, elements := range map[string]string{
		"pixel by size":      buildDescription(`<img src="/counter" width="0" height="0">`),
		"pixel by name":      buildDescription(`<img src="https://ads.example/pixel.gif?id=1">`),
		"emoji by class":     buildDescription(`<img src="/1f6a8.png" class="wp-smiley">`),
		"emoji by path":      buildDescription(`<img src="https://cdn.example/core/emoji/72x72/26bd.png">`),
		"video without type": `<media:content url="/clip.mp4"/>`,
		"audio enclosure":    `<enclosure url="/episode" type="audio/mpeg"/>`,
		"empty URL":          `<media:content url=""/>`,
		"javascript URL":     buildDescription(`<img src="javascript:alert(1)">`),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, parseSingleItem(t, buildRSS(titleElement+linkElement+elements)).ImageURL)
		})
	}
}
