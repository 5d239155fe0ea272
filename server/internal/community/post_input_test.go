package community

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/internal/apperror"
)

func buildStoryInput(title, body, link string) PostInput {
	return PostInput{Type: PostTypeStory, Title: title, Body: body, Link: link}
}

func buildPollInput(options ...string) PostInput {
	return PostInput{Type: PostTypePoll, Title: "Who should we sign?", Options: options}
}

func TestParsePostInputRejectsInvalidField(t *testing.T) {
	const schemeMessage, addressMessage = "Link must start with http:// or https://", "This isn't a valid web address"
	for name, testCase := range map[string]struct {
		input                          PostInput
		expectedField, expectedMessage string
	}{
		"short title after trimming": {buildStoryInput("  four \u200b", "", ""), "title", "At least 5 characters"},
		"long title":                 {buildStoryInput(strings.Repeat("x", 141), "", ""), "title", "At most 140 characters"},
		"long body":                  {buildStoryInput("Title", strings.Repeat("x", 4001), ""), "body", "At most 4,000 characters"},
		"profane body":               {buildStoryInput("Title", "A shit deal", ""), "body", "Please remove the offensive language"},
		"script link":                {buildStoryInput("Title", "", "javascript:alert(1)"), "link", schemeMessage},
		"link without scheme":        {buildStoryInput("Title", "", "club.example"), "link", schemeMessage},
		"link without host":          {buildStoryInput("Title", "", "https://"), "link", addressMessage},
		"link with space":            {buildStoryInput("Title", "", "https://club.example/a b"), "link", addressMessage},
		"link with user":             {buildStoryInput("Title", "", "https://club.example@other.example"), "link", addressMessage},
		"one option":                 {buildPollInput("Yes", " "), "options", "At least 2 options"},
		"seven options":              {buildPollInput("1", "2", "3", "4", "5", "6", "7"), "options", "At most 6 options"},
		"long option":                {buildPollInput("Yes", strings.Repeat("x", 61)), "options", "At most 60 characters"},
		"options differ in case":     {buildPollInput("Sell him", " SELL  him"), "options", "Options must be different"},
		"options differ in encoding": {buildPollInput("Le\u00e3o", "Lea\u0303o"), "options", "Options must be different"},
		"story with options":         {PostInput{Type: PostTypeStory, Title: "Title", Options: []string{"A", "B"}}, "options", "Only a poll has options"},
		"poll with body":             {PostInput{Type: PostTypePoll, Title: "Title", Body: "Text"}, "body", "Only a story has a body"},
		"six topics":                 {PostInput{Type: PostTypeStory, Title: "Title", TopicIDs: strings.Fields("a b c d e f")}, "topicIds", "At most 5 topics"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parsePostInput(testCase.input)

			assert.Equal(t, apperror.NewFieldError(testCase.expectedField, testCase.expectedMessage), err)
		})
	}
}

func TestParsePostInputAcceptsBoundaryValues(t *testing.T) {
	for name, input := range map[string]PostInput{
		"shortest title":        buildStoryInput("Title", "", ""),
		"longest text in emoji": buildStoryInput(strings.Repeat("🔥", 140), strings.Repeat("🔥", 4000)+"\n", ""),
		"upper-case scheme":     buildStoryInput("Title", "", " HTTPS://club.example/news?id=1 "),
		"two options":           buildPollInput("👍", "👎"),
		"six options":           buildPollInput("1", "2", "3", "4", "5", strings.Repeat("é", 60)),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parsePostInput(input)

			assert.NoError(t, err)
		})
	}
}
