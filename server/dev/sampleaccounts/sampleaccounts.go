// Package sampleaccounts creates the members and the moderator of the dev database.
package sampleaccounts

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swoop/internal/account"
)

// Password is the password of every sample account.
const Password = "deadline-day"

// Account is a sample login. Its UserID is the same in every database.
type Account struct {
	UserID      uuid.UUID
	Role        account.Role
	DisplayName string
	Email       string
}

// Moderator is the sample account with account.RoleModerator.
var Moderator = newAccount("moderator", "fourth_official", account.RoleModerator)

// Members are the sample accounts with account.RoleUser.
var Members = []Account{
	newAccount("nia", "northbank_nia", account.RoleUser),
	newAccount("tom", "xg_tom", account.RoleUser),
	newAccount("leao", "leao1906", account.RoleUser),
	newAccount("sam", "away_end", account.RoleUser),
	newAccount("ian", "itk_insider", account.RoleUser),
	newAccount("luca", "ultra_99", account.RoleUser),
	newAccount("greta", "gelbe_wand", account.RoleUser),
	newAccount("marta", "tiki_marta", account.RoleUser),
	newAccount("kev", "kop_kev", account.RoleUser),
	newAccount("amelie", "virage_sud", account.RoleUser),
	newAccount("femi", "false_nine", account.RoleUser),
	newAccount("daan", "loan_army", account.RoleUser),
}

var allAccounts = append([]Account{Moderator}, Members...)

// CreateAccounts inserts the sample accounts that do not exist.
func CreateAccounts(db *gorm.DB, now time.Time) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	if err != nil {
		return err
	}
	var rows []map[string]any
	for _, sample := range allAccounts {
		rows = append(rows, map[string]any{
			"id":                sample.UserID,
			"email":             sample.Email,
			"password_hash":     string(passwordHash),
			"display_name":      sample.DisplayName,
			"display_name_key":  strings.ReplaceAll(sample.DisplayName, "_", ""),
			"rules_accepted_at": now,
			"role":              sample.Role,
			"created_at":        now,
		})
	}
	if err := db.Table("users").Clauses(clause.OnConflict{DoNothing: true}).Create(rows).Error; err != nil {
		return fmt.Errorf("create sample accounts: %w", err)
	}
	return nil
}

// CountAccounts returns the number of sample accounts in db.
func CountAccounts(db *gorm.DB) (accountCount int64, err error) {
	userIDs := make([]uuid.UUID, len(allAccounts))
	for index, sample := range allAccounts {
		userIDs[index] = sample.UserID
	}
	err = db.Table("users").Where("id IN ?", userIDs).Count(&accountCount).Error
	return accountCount, err
}

func newAccount(localPart, displayName string, role account.Role) Account {
	email := localPart + "@example.com"
	userID := uuid.NewSHA1(uuid.NameSpaceURL, []byte("mailto:"+email))
	return Account{UserID: userID, Role: role, DisplayName: displayName, Email: email}
}
