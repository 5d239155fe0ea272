package headline

import (
	"slices"

	"swoop/internal/headline/phrase"
)

// stagesByPrecedence orders the stages for a clause that has wording for several: the last one wins.
var stagesByPrecedence = []Stage{"", StageRumour, StageNegotiating, StageAgreed, StageConfirmed, StageCancelled}

// detectStage reads the title, and the description's first clause if the title gives no stage.
// A title without any transfer wording has none.
func (article *article) detectStage() Stage {
	title, description := article.fields[fieldTitle], article.fields[fieldDescription]
	if !slices.ContainsFunc([]phrase.Label{labelTransfer, labelTransferHint, labelRenewal, labelManagerJob}, title.hasLabel) {
		return ""
	}
	var stage Stage
	for _, clause := range article.listSubjectClauses(title) {
		if stage == "" || stage == StageRumour {
			stage = chooseStage(stage, article.readTitleStage(clause))
		}
	}
	if lead, isFound := article.findLeadClause(); isFound && stage == "" {
		stage = description.readClauseStage(lead)
	}
	// Without a person a signing can't be verified, and without a buyer too the title is mostly comment on the window.
	if article.subject == nil && (stage == StageConfirmed || !title.hasLabel(labelBuyer)) {
		return ""
	}
	return stage
}

// readTitleStage ignores an agreement, signing or collapse in a clause that may be about somebody else,
// and lowers a signing that the title only attributes to a report.
func (article *article) readTitleStage(clause span) Stage {
	title := article.fields[fieldTitle]
	stage := title.readClauseStage(clause)
	switch {
	case !slices.Contains([]Stage{StageAgreed, StageConfirmed, StageCancelled}, stage):
		return stage
	case article.hasSubjectInTitle() && !article.namesSubject(title, clause):
		return ""
	case stage == StageConfirmed && title.hasLabel(labelHearsay):
		return StageAgreed
	}
	return stage
}

// findLeadClause returns the description's first clause if it names the subject.
func (article *article) findLeadClause() (span, bool) {
	description := article.fields[fieldDescription]
	lead := description.splitClauses()[0]
	return lead, article.namesSubject(description, lead)
}

func (field *field) readClauseStage(clause span) Stage {
	var stage Stage
	for _, match := range field.matches {
		isFalseConfirmation := Stage(match.Label) == StageConfirmed && field.overlapsLabel(match, labelNotConfirmed)
		if clause.contains(match.Target) && slices.Contains(stagesByPrecedence, Stage(match.Label)) && !isFalseConfirmation {
			stage = chooseStage(stage, field.applyHedges(match, clause))
		}
	}
	return stage
}

// applyHedges lowers the stage of match for a question, or for a negation or hedge earlier in its sentence.
func (field *field) applyHedges(match phrase.Match, clause span) Stage {
	stage, sentence := Stage(match.Label), field.findSentence(match.Target)
	preceding := span{max(sentence.start, clause.start), match.Target}
	isHedgedBy := func(label phrase.Label) bool {
		return slices.ContainsFunc(field.matches, func(hedge phrase.Match) bool {
			return hedge.Label == label && preceding.contains(hedge.Start)
		})
	}
	isQuestion := sentence.end < len(field.tokens) && field.tokens[sentence.end].Text == "?"
	switch {
	case stage == StageRumour:
		return stage
	case isHedgedBy(labelNegation):
		return ""
	case isQuestion || isHedgedBy(labelSpeculation):
		return StageRumour
	case isHedgedBy(labelNearly):
		return StageNegotiating
	case isHedgedBy(labelImminent):
		return precedingStages[stage]
	}
	return stage
}

// precedingStages gives the stage of a deal that is about to reach another: "set to sign" is agreed.
// So is "set for a medical", because a medical follows the agreement.
var precedingStages = map[Stage]Stage{
	StageNegotiating: StageRumour,
	StageAgreed:      StageAgreed,
	StageConfirmed:   StageAgreed,
}

// findSentence returns the tokens around index up to the nearest punctuation marks other than commas.
func (field *field) findSentence(index int) span {
	isBoundary := func(token phrase.Token) bool { return token.IsPunctuation && token.Text != "," }
	sentence := span{index, index}
	for sentence.start > 0 && !isBoundary(field.tokens[sentence.start-1]) {
		sentence.start--
	}
	for sentence.end < len(field.tokens) && !isBoundary(field.tokens[sentence.end]) {
		sentence.end++
	}
	return sentence
}

func (field *field) overlapsLabel(match phrase.Match, label phrase.Label) bool {
	return slices.ContainsFunc(field.matches, func(other phrase.Match) bool {
		return other.Label == label && other.Start < match.End && match.Start < other.End
	})
}

func chooseStage(left, right Stage) Stage {
	if slices.Index(stagesByPrecedence, right) > slices.Index(stagesByPrecedence, left) {
		return right
	}
	return left
}
