package samplecommunity

import (
	_ "embed"

	"swoop/internal/community"
	"swoop/internal/moderation"
)

//go:embed content.json
var contentJSON []byte

type sampleContent struct {
	Posts               []samplePost
	DiscussionsByPerson map[string]sampleDiscussion
	// GenericDiscussions suit any cluster. Each is used for the cluster at its index in the feed.
	GenericDiscussions []sampleDiscussion
}

type samplePost struct {
	community.PostInput
	Author     string
	MinutesAgo int
	VoteCounts []int
	Comments   []sampleComment
}

type sampleDiscussion struct {
	Tags     []sampleTag
	Comments []sampleComment
}

type sampleTag struct {
	Text        string
	MemberCount int
}

type sampleComment struct {
	Author       string
	Text         string
	ReportReason moderation.Reason
	ReportCount  int
}
