package account

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"swoop/internal/apperror"
	"swoop/internal/textfold"
	"swoop/internal/wordfilter"
)

const (
	minDisplayNameLength = 3
	maxDisplayNameLength = 30
)

var (
	displayNamePattern = regexp.MustCompile(`^[\p{L}\p{M}\p{Nd} _.'’-]+$`)
	// These scripts have letters that look like Latin ones.
	latinLookalikePattern = regexp.MustCompile(`[\p{Cyrillic}\p{Greek}\p{Armenian}\p{Cherokee}]`)
	latinPattern          = regexp.MustCompile(`\p{Latin}`)
	lookalikeReplacer     = strings.NewReplacer("i", "l", "1", "l", "0", "o", "3", "e", "4", "a", "5", "s", "7", "t")

	reservedSubstrings = []string{"deleteduser", "deletedaccount", "moderator", "administrator"}
	reservedKeys       = []string{"admin", "deleted", "swoop", "swoopadmin", "swoopofficial", "swoopsupport", "swoopteam"}
)

// SetDisplayName returns the updated user. The first call must accept the community rules.
func (s *Service) SetDisplayName(ctx context.Context, userID uuid.UUID, displayName string, acceptsRules bool) (User, error) {
	displayName = strings.Join(strings.Fields(norm.NFC.String(displayName)), " ")
	if err := validateDisplayName(displayName); err != nil {
		return User{}, err
	}
	user, err := s.GetUser(ctx, userID)
	if err != nil {
		return User{}, err
	}
	if user.SuspendedAt != nil {
		return User{}, newDisplayNameError("You can't change your name while your account is suspended")
	}
	columns := map[string]any{"display_name": displayName, "display_name_key": buildDisplayNameKey(displayName)}
	if user.RulesAcceptedAt == nil {
		if !acceptsRules {
			return User{}, apperror.NewFieldError("acceptsRules", "Accept the community rules to continue")
		}
		columns["rules_accepted_at"] = s.now()
	}
	err = s.db.WithContext(ctx).Model(&user).Updates(columns).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return User{}, newDisplayNameError("That name is taken")
	}
	if err != nil {
		return User{}, fmt.Errorf("update display name of user %s: %w", userID, err)
	}
	return user, nil
}

func validateDisplayName(displayName string) error {
	length := utf8.RuneCountInString(displayName)
	key := buildDisplayNameKey(displayName)
	switch {
	case length < minDisplayNameLength || length > maxDisplayNameLength:
		return newDisplayNameError(fmt.Sprintf("Use %d to %d characters", minDisplayNameLength, maxDisplayNameLength))
	case !displayNamePattern.MatchString(displayName) || strings.ContainsFunc(displayName, isInvisible):
		return newDisplayNameError("Use only letters, numbers, spaces and _ . ' -")
	case key == "":
		return newDisplayNameError("Include a letter or a number")
	case latinPattern.MatchString(key) && latinLookalikePattern.MatchString(key):
		return newDisplayNameError("Use letters from one alphabet")
	case isReservedKey(key):
		return newDisplayNameError("That name is reserved")
	case wordfilter.ContainsProfanity(displayName):
		return newDisplayNameError("That name goes against the community rules")
	}
	return nil
}

// buildDisplayNameKey maps names that readers would confuse, such as "Zé_Tom" and "ze tom", to one key.
func buildDisplayNameKey(displayName string) string {
	return strings.Join(textfold.SplitWords(displayName), "")
}

func isReservedKey(key string) bool {
	skeleton := lookalikeReplacer.Replace(key)
	isEqual := func(reserved string) bool { return skeleton == lookalikeReplacer.Replace(reserved) }
	isContained := func(reserved string) bool { return strings.Contains(skeleton, lookalikeReplacer.Replace(reserved)) }
	return slices.ContainsFunc(reservedKeys, isEqual) || slices.ContainsFunc(reservedSubstrings, isContained)
}

// isInvisible matches the letters and marks that render as nothing, such as the Hangul filler.
func isInvisible(character rune) bool {
	return unicode.In(character, unicode.Other_Default_Ignorable_Code_Point, unicode.Variation_Selector)
}

func newDisplayNameError(message string) error {
	return apperror.NewFieldError("displayName", message)
}
