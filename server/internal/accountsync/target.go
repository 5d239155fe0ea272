package accountsync

import (
	"encoding/json"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

var (
	slugPattern      = regexp.MustCompile(`^[a-z0-9-]+$`)
	clusterIDPattern = regexp.MustCompile(`^[1-9][0-9]{0,17}$`)
	uuidPattern      = regexp.MustCompile(`^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`)
)

var (
	topicPreferences = itemTable{
		name: "topic_preferences", idPattern: slugPattern,
		idColumn: "topic_id", idType: "text", valueColumn: "state", valueType: "text",
		knownItemCondition: "item_id IN (SELECT id FROM topics)",
	}
	mergedFollows = topicPreferences.withOverwriteCondition("stored.state IS DISTINCT FROM 'block'")
	sourceBlocks  = itemTable{
		name: "source_blocks", idPattern: slugPattern,
		idColumn: "source_id", idType: "text", valueColumn: "blocked_at", valueType: "timestamptz",
		knownItemCondition: "item_id IN (SELECT id FROM sources)",
	}
	savedClusters = itemTable{
		name: "saved_clusters", idPattern: clusterIDPattern,
		idColumn: "cluster_id", idType: "bigint", valueColumn: "saved_at", valueType: "timestamptz",
		// This includes the clusters that retention has removed.
		knownItemCondition: "item_id <= (SELECT max(id) FROM clusters)",
	}
	savedPosts = itemTable{
		name: "saved_posts", idPattern: uuidPattern,
		idColumn: "post_id", idType: "uuid", valueColumn: "saved_at", valueType: "timestamptz",
		knownItemCondition: "item_id IN (SELECT id FROM posts)",
	}
	collapsedMode = settingColumn("collapsed_mode")
	pushThreshold = settingColumn("push_threshold")
)

// On equal times a deletion wins.
const upsertTemplate = `
	INSERT INTO {table} AS stored (user_id, {idColumn}, {valueColumn}, changed_at)
	SELECT ?, item_id, value, changed_at
	FROM jsonb_to_recordset(?) AS change(item_id {idType}, value {valueType}, changed_at timestamptz)
	WHERE {knownItemCondition}
	ON CONFLICT (user_id, {idColumn}) DO UPDATE
	SET {valueColumn} = excluded.{valueColumn}, changed_at = excluded.changed_at
	WHERE (excluded.changed_at, excluded.{valueColumn} IS NULL) >= (stored.changed_at, stored.{valueColumn} IS NULL)`

// itemTable is a table with one row per user and item. Its fields are SQL, never user input.
type itemTable struct {
	name                   string
	idPattern              *regexp.Regexp
	idColumn, idType       string
	valueColumn, valueType string
	knownItemCondition     string
	overwriteCondition     string
}

func (t itemTable) withOverwriteCondition(condition string) itemTable {
	t.overwriteCondition = condition
	return t
}

func (t itemTable) acceptsItemID(itemID string) bool {
	return t.idPattern.MatchString(itemID)
}

func (t itemTable) writeChanges(tx *gorm.DB, userID uuid.UUID, changes []change) error {
	changesJSON, err := json.Marshal(changes)
	if err != nil {
		return err
	}
	statement := strings.NewReplacer(
		"{table}", t.name, "{knownItemCondition}", t.knownItemCondition,
		"{idColumn}", t.idColumn, "{idType}", t.idType,
		"{valueColumn}", t.valueColumn, "{valueType}", t.valueType,
	).Replace(upsertTemplate)
	if t.overwriteCondition != "" {
		statement += " AND " + t.overwriteCondition
	}
	if err := tx.Exec(statement, userID, string(changesJSON)).Error; err != nil {
		return fmt.Errorf("write %d changes to %s: %w", len(changes), t.name, err)
	}
	return nil
}

// settingColumn is a column of users that has a sibling with the suffix _changed_at.
type settingColumn string

func (settingColumn) acceptsItemID(itemID string) bool {
	return itemID == ""
}

func (c settingColumn) writeChanges(tx *gorm.DB, userID uuid.UUID, changes []change) error {
	valueColumn, changedAtColumn, latest := string(c), string(c)+"_changed_at", changes[0]
	return tx.Table("users").
		Where("id = ? AND "+changedAtColumn+" <= ?", userID, latest.ChangedAt).
		Updates(map[string]any{valueColumn: latest.Value, changedAtColumn: latest.ChangedAt}).Error
}
