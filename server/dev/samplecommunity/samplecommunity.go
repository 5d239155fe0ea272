// Package samplecommunity fills the dev database with invented posts, votes, comments, tags and
// reports, through the production services.
package samplecommunity

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/dev/sampleaccounts"
	"swoop/internal/community"
	"swoop/internal/feed"
	"swoop/internal/moderation"
	"swoop/internal/pagination"
)

// generator backdates content: its services read the time from writeTime.
type generator struct {
	community  *community.Service
	moderation *moderation.Service
	now        time.Time
	writeTime  time.Time
}

// CreateContent adds the sample posts, and discussions on the top clusters. It does nothing when the
// database has a post. The sample accounts, the catalogue and the clusters must exist.
func CreateContent(ctx context.Context, db *gorm.DB, now time.Time) error {
	var content sampleContent
	if err := json.Unmarshal(contentJSON, &content); err != nil {
		return fmt.Errorf("parse content.json: %w", err)
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		g := &generator{now: now}
		getWriteTime := func() time.Time { return g.writeTime }
		g.community, g.moderation = community.NewService(tx, getWriteTime), moderation.NewService(tx, getWriteTime)
		existingPosts, err := g.community.ListNewestPosts(ctx, community.Viewer{IsModerator: true}, pagination.Request{Limit: 1})
		if err != nil || len(existingPosts.Items) > 0 {
			return err
		}
		if err := g.createPosts(ctx, content.Posts); err != nil {
			return err
		}
		topClusters, err := feed.NewService(tx, func() time.Time { return now }).ListRankedClusters(ctx, nil, pagination.NewRequest(nil, nil))
		if err != nil {
			return err
		}
		return g.createDiscussions(ctx, content, topClusters.Items)
	})
}

func (g *generator) createPosts(ctx context.Context, samples []samplePost) error {
	for _, sample := range slices.Backward(samples) {
		if err := g.createPost(ctx, sample); err != nil {
			return fmt.Errorf("create sample post %q: %w", sample.Title, err)
		}
	}
	return nil
}

func (g *generator) createPost(ctx context.Context, sample samplePost) error {
	g.writeTime = g.now.Add(-time.Duration(sample.MinutesAgo) * time.Minute)
	sample.ID = uuid.New()
	created, err := g.community.CreatePost(ctx, getMemberID(sample.Author), sample.PostInput)
	if err != nil {
		return err
	}
	voterIndex := 0
	for optionIndex, voteCount := range sample.VoteCounts {
		for range voteCount {
			if _, err := g.community.CreateVote(ctx, getParticipantID(voterIndex), sample.ID, created.Post.Options[optionIndex].ID); err != nil {
				return err
			}
			voterIndex++
		}
	}
	return g.createComments(ctx, community.Target{PostID: &sample.ID}, sample.Comments)
}

func (g *generator) createDiscussions(ctx context.Context, content sampleContent, clusters []feed.Cluster) error {
	for index, cluster := range clusters {
		if cluster.PersonName == nil {
			continue
		}
		discussion, isFeatured := content.DiscussionsByPerson[*cluster.PersonName]
		if !isFeatured && index < len(content.GenericDiscussions) {
			discussion = content.GenericDiscussions[index]
		}
		g.writeTime = cluster.FirstSeen
		if err := g.createDiscussion(ctx, cluster.ID, discussion); err != nil {
			return fmt.Errorf("create sample discussion of cluster %d: %w", cluster.ID, err)
		}
	}
	return nil
}

func (g *generator) createDiscussion(ctx context.Context, clusterID int64, sample sampleDiscussion) error {
	for _, tag := range sample.Tags {
		for index := range tag.MemberCount {
			if _, err := g.community.CreateTag(ctx, getParticipantID(index), clusterID, community.TagInput{Text: tag.Text}); err != nil {
				return err
			}
		}
	}
	return g.createComments(ctx, community.Target{ClusterID: &clusterID}, sample.Comments)
}

// createComments spreads samples evenly between writeTime and now.
func (g *generator) createComments(ctx context.Context, target community.Target, samples []sampleComment) error {
	interval := g.now.Sub(g.writeTime) / time.Duration(len(samples)+1)
	for _, sample := range samples {
		g.writeTime = g.writeTime.Add(interval)
		input := community.CommentInput{ID: uuid.New(), Target: target, Text: sample.Text}
		if _, err := g.community.CreateComment(ctx, getMemberID(sample.Author), input); err != nil {
			return err
		}
		reportTarget := moderation.Target{Type: moderation.TargetTypeComment, ID: input.ID}
		for index := range sample.ReportCount {
			if err := g.moderation.CreateReport(ctx, getParticipantID(index), reportTarget, sample.ReportReason); err != nil {
				return err
			}
		}
	}
	return nil
}

func getMemberID(displayName string) uuid.UUID {
	index := slices.IndexFunc(sampleaccounts.Members, func(member sampleaccounts.Account) bool { return member.DisplayName == displayName })
	return sampleaccounts.Members[index].UserID
}

// getParticipantID counts from the last member, so that the first sample login can still vote.
func getParticipantID(index int) uuid.UUID {
	return sampleaccounts.Members[len(sampleaccounts.Members)-1-index].UserID
}
