package community

import (
	"net/url"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"swoop/internal/apperror"
)

const (
	minPollOptions = 2
	maxPollOptions = 6
	maxPostTopics  = 5
)

// PostInput is a post as its author typed it. The client generates ID.
type PostInput struct {
	ID       uuid.UUID
	Type     PostType
	Title    string
	Body     string
	Link     string
	TopicIDs []string
	Options  []string
}

// parsePostInput returns the post that input describes, or the first field error.
func parsePostInput(input PostInput) (post Post, err error) {
	post = Post{Content: Content{ID: input.ID}, Type: input.Type}
	if post.Title, err = titleRule.parseText(input.Title); err != nil {
		return Post{}, err
	}
	if post.Body, err = parseOptionalText(bodyRule, input.Body); err != nil {
		return Post{}, err
	}
	if post.Link, err = parseLink(input.Link); err != nil {
		return Post{}, err
	}
	if post.Options, err = parseOptions(input.ID, input.Options); err != nil {
		return Post{}, err
	}
	if post.TopicIDs, err = parseTopicIDs(input.TopicIDs); err != nil {
		return Post{}, err
	}
	return post, validateFieldsForType(post)
}

func validateFieldsForType(post Post) error {
	switch isPoll := post.Type == PostTypePoll; {
	case !isPoll && len(post.Options) > 0:
		return apperror.NewFieldError("options", "Only a poll has options")
	case isPoll && post.Body != nil:
		return apperror.NewFieldError("body", "Only a story has a body")
	case isPoll && post.Link != nil:
		return apperror.NewFieldError("link", "Only a story has a link")
	case isPoll && len(post.Options) < minPollOptions:
		return apperror.NewFieldError("options", "At least 2 options")
	case len(post.Options) > maxPollOptions:
		return apperror.NewFieldError("options", "At most 6 options")
	}
	return nil
}

func parseOptionalText(rule textRule, text string) (*string, error) {
	text, err := rule.parseText(text)
	if text == "" {
		return nil, err
	}
	return &text, nil
}

func parseLink(text string) (*string, error) {
	link, err := parseOptionalText(linkRule, text)
	if link == nil {
		return nil, err
	}
	lowerCaseLink := strings.ToLower(*link)
	if !strings.HasPrefix(lowerCaseLink, "http://") && !strings.HasPrefix(lowerCaseLink, "https://") {
		return nil, apperror.NewFieldError("link", "Link must start with http:// or https://")
	}
	// User information is refused because it disguises the host: https://club.example@other.example.
	parsedURL, err := url.Parse(*link)
	if err != nil || parsedURL.Hostname() == "" || parsedURL.User != nil || strings.ContainsFunc(*link, unicode.IsSpace) {
		return nil, apperror.NewFieldError("link", "This isn't a valid web address")
	}
	return link, nil
}

// parseOptions skips blank entries of texts.
func parseOptions(postID uuid.UUID, texts []string) ([]PollOption, error) {
	var options []PollOption
	seenKeys := map[string]bool{}
	for _, text := range texts {
		text, err := optionRule.parseText(text)
		if err != nil {
			return nil, err
		}
		if text == "" {
			continue
		}
		key := strings.Join(strings.Fields(strings.ToLower(norm.NFC.String(text))), " ")
		if seenKeys[key] {
			return nil, apperror.NewFieldError("options", "Options must be different")
		}
		seenKeys[key] = true
		options = append(options, PollOption{ID: uuid.New(), PostID: postID, Position: len(options), Text: text})
	}
	return options, nil
}

func parseTopicIDs(topicIDs []string) ([]string, error) {
	distinctIDs := []string{}
	for _, topicID := range topicIDs {
		if !slices.Contains(distinctIDs, topicID) {
			distinctIDs = append(distinctIDs, topicID)
		}
	}
	if len(distinctIDs) > maxPostTopics {
		return nil, apperror.NewFieldError("topicIds", "At most 5 topics")
	}
	return distinctIDs, nil
}
