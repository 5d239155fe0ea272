package catalogstore

import (
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"swoop/internal/catalog"
	"swoop/internal/feedparse"
	"swoop/internal/headline"
	"swoop/internal/textfold"
)

const maxNameLength = 80

var (
	idPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9-]{0,63}$`)
	positions = []string{"GK", "DF", "MF", "FW"}
)

// ParseFeedURL requires an absolute http(s) URL without credentials, since feed URLs appear in logs.
func ParseFeedURL(value string) (*url.URL, error) {
	feedURL, err := url.Parse(strings.TrimSpace(value))
	if err != nil || (feedURL.Scheme != "http" && feedURL.Scheme != "https") || feedURL.Hostname() == "" {
		return nil, fmt.Errorf("feed URL %q is not an absolute http(s) URL", value)
	}
	if feedURL.User != nil {
		return nil, errors.New("feed URL must not contain a user name or password")
	}
	feedURL.Host = strings.ToLower(feedURL.Host)
	return feedURL, nil
}

func validateSource(source sourceRow) error {
	_, timeZoneError := feedparse.LoadTimeZone(source.TimeZone)
	return errors.Join(
		validateID(source.ID),
		validateName("name", source.Name),
		validateChoice("language", source.Language, headline.Languages()),
		timeZoneError,
	)
}

func validatePlayer(player catalog.Topic) error {
	err := errors.Join(validateName("name", player.Name), validateID(player.ID))
	if player.Position != "" {
		err = errors.Join(err, validateChoice("position", player.Position, positions))
	}
	return err
}

func normalizeAliases(aliases []string) ([]string, error) {
	normalized := make([]string, len(aliases))
	for index, alias := range aliases {
		normalized[index] = collapseSpaces(alias)
		if err := validateName("alias", normalized[index]); err != nil {
			return nil, err
		}
	}
	return normalized, nil
}

func validateID(id string) error {
	if !idPattern.MatchString(id) {
		return fmt.Errorf("id %q must be 1 to 64 lower-case ASCII letters, digits and hyphens", id)
	}
	return nil
}

func validateName(field, value string) error {
	if textfold.FoldPhrase(value) == "" || utf8.RuneCountInString(value) > maxNameLength {
		return fmt.Errorf("%s %q must contain a letter and have at most %d characters", field, value, maxNameLength)
	}
	return nil
}

func validateChoice(field, value string, choices []string) error {
	if !slices.Contains(choices, value) {
		return fmt.Errorf("%s %q must be one of %s", field, value, strings.Join(choices, ", "))
	}
	return nil
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
