package community

import "swoop/internal/apperror"

// ErrMemberNotFound reports an unknown or deleted member.
var ErrMemberNotFound = apperror.New(apperror.NotFound, "not_found", "This member no longer has an account.")

var (
	errPostNotFound    = apperror.New(apperror.NotFound, "not_found", "This post is no longer available.")
	errCommentNotFound = apperror.New(apperror.NotFound, "not_found", "This comment is no longer available.")
	errClusterNotFound = apperror.New(apperror.NotFound, "not_found", "This story is no longer available.")
	errTagNotFound     = apperror.New(apperror.NotFound, "not_found", "This tag is no longer on the story.")

	errAccountDeleted      = apperror.New(apperror.Unauthenticated, "unauthenticated", "Sign in to continue.")
	errSuspended           = apperror.New(apperror.Forbidden, "suspended", "Your account is suspended. The contact address is in Settings.")
	errDisplayNameRequired = apperror.New(apperror.Forbidden, "display_name_required", "Choose a display name in Profile first.")
	errNotAuthor           = apperror.New(apperror.Forbidden, "not_author", "Only its author can delete this.")

	errIDConflict    = apperror.New(apperror.Conflict, "id_conflict", "This couldn't be saved. Start again with a new draft.")
	errPostHidden    = apperror.New(apperror.Conflict, "post_hidden", "A moderator has hidden this post.")
	errAlreadyVoted  = apperror.New(apperror.Conflict, "already_voted", "You've already voted in this poll.")
	errAlreadyTagged = apperror.New(apperror.Conflict, "already_tagged", "You've already added this tag.")
	errTagRemoved    = apperror.New(apperror.Conflict, "tag_removed", "A moderator removed this tag from the story.")
)
