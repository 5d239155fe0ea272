package billing

import (
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/database"
)

// entitlement is the state of a subscription after one of its purchases is stored.
type entitlement struct {
	// ownerID is nil only when the purchase has no claimant and names no existing account.
	ownerID     *uuid.UUID
	isActive    bool
	adFreeUntil time.Time
}

func storePurchase(tx *gorm.DB, purchase Purchase, claimantID *uuid.UUID, now time.Time) (entitlement, error) {
	// One lock keeps two accounts from claiming a subscription, and two purchases from racing on one user.
	if err := database.AcquireLock(tx, "billing"); err != nil {
		return entitlement{}, err
	}
	ownerID, err := findOwnerID(tx, purchase, claimantID)
	if err != nil {
		return entitlement{}, err
	}
	if err := upsertPurchase(tx, purchase, ownerID); err != nil {
		return entitlement{}, err
	}
	var activeCount int64
	err = selectSubscription(tx, purchase).Where("user_id = ? AND access_until > ?", ownerID, now).Count(&activeCount).Error
	if err != nil {
		return entitlement{}, err
	}
	if activeCount > 0 && purchase.ReplacedID != "" {
		if err := revokeReplacedPurchase(tx, purchase); err != nil {
			return entitlement{}, err
		}
	}
	adFreeUntil, err := updateAdFreeUntil(tx, ownerID)
	return entitlement{ownerID: ownerID, isActive: activeCount > 0, adFreeUntil: adFreeUntil}, err
}

// findOwnerID returns the existing account that the purchase names, or else the account that
// holds its subscription, or else claimantID. A new account can thus restore a deleted one's purchase.
func findOwnerID(tx *gorm.DB, purchase Purchase, claimantID *uuid.UUID) (*uuid.UUID, error) {
	var ownerIDs []uuid.UUID
	if accountID, err := uuid.Parse(purchase.AccountID); err == nil {
		if err := tx.Table("users").Where("id = ?", accountID).Pluck("id", &ownerIDs).Error; err != nil {
			return nil, err
		}
	}
	if len(ownerIDs) == 0 {
		err := selectSubscription(tx, purchase).Where("user_id IS NOT NULL").Order("expires_at DESC").Pluck("user_id", &ownerIDs).Error
		if err != nil {
			return nil, err
		}
	}
	if len(ownerIDs) == 0 {
		return claimantID, nil
	}
	return &ownerIDs[0], nil
}

func selectSubscription(tx *gorm.DB, purchase Purchase) *gorm.DB {
	return tx.Table("purchases").Where("store = ? AND subscription_id = ?", purchase.Store, purchase.SubscriptionID)
}

func upsertPurchase(tx *gorm.DB, purchase Purchase, ownerID *uuid.UUID) error {
	err := tx.Exec(`
		INSERT INTO purchases (store, id, subscription_id, expires_at, grace_until, is_revoked, reported_at)
		VALUES (?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (store, id) DO UPDATE SET
			expires_at = excluded.expires_at,
			grace_until = coalesce(excluded.grace_until, purchases.grace_until),
			is_revoked = excluded.is_revoked,
			reported_at = excluded.reported_at
		WHERE excluded.reported_at >= purchases.reported_at`,
		purchase.Store, purchase.ID, purchase.SubscriptionID,
		purchase.ExpiresAt, purchase.GraceUntil, purchase.IsRevoked, purchase.ReportedAt).Error
	if err != nil {
		return err
	}
	// An older statement can still bind the purchase to an account.
	return tx.Table("purchases").Where("store = ? AND id = ?", purchase.Store, purchase.ID).Update("user_id", ownerID).Error
}

// revokeReplacedPurchase is final, because Google can keep reporting a replaced token as active:
// no statement is newer than a reported_at of infinity.
func revokeReplacedPurchase(tx *gorm.DB, purchase Purchase) error {
	var replaced struct{ UserID *uuid.UUID }
	err := tx.Raw(`
		INSERT INTO purchases (store, id, subscription_id, expires_at, is_revoked, reported_at)
		VALUES (?, ?, ?, 'epoch', true, 'infinity')
		ON CONFLICT (store, id) DO UPDATE SET expires_at = 'epoch', is_revoked = true, reported_at = 'infinity'
		RETURNING user_id`, purchase.Store, purchase.ReplacedID, purchase.ReplacedID).Scan(&replaced).Error
	if err != nil {
		return err
	}
	_, err = updateAdFreeUntil(tx, replaced.UserID)
	return err
}

func updateAdFreeUntil(tx *gorm.DB, userID *uuid.UUID) (time.Time, error) {
	var user struct{ AdFreeUntil sql.NullTime }
	err := tx.Raw(`
		UPDATE users SET ad_free_until = (SELECT max(access_until) FROM purchases WHERE user_id = users.id)
		WHERE id = ? RETURNING ad_free_until`, userID).Scan(&user).Error
	return user.AdFreeUntil.Time, err
}
