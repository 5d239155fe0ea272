package headline

import (
	"embed"
	"fmt"
	"regexp"
	"strings"
	"sync"

	"swoop/internal/headline/phrase"
	"swoop/internal/textfold"
)

//go:embed data/*.txt
var dataFiles embed.FS

const (
	english = "en"
	german  = "de"
)

// Languages returns the codes of the languages that have a vocabulary.
func Languages() []string {
	return []string{english, german, "es", "fr", "it", "nl", "pt"}
}

// The pattern sections of a vocabulary file. data/README.md explains each.
const (
	labelTransfer     phrase.Label = "transfer"
	labelTransferHint phrase.Label = "transfer_hint"
	labelOtherNews    phrase.Label = "other_news"
	labelExcluded     phrase.Label = "excluded"
	labelOtherSport   phrase.Label = "other_sport"
	labelWomen        phrase.Label = "women"
	labelGossip       phrase.Label = "gossip"
	labelRoundup      phrase.Label = "roundup"
	labelManagerJob   phrase.Label = "manager_job"
	labelRenewal      phrase.Label = "renewal"
	labelDeparture    phrase.Label = "departure"
	labelSubject      phrase.Label = "subject"
	labelBystander    phrase.Label = "bystander"
	labelSpeaker      phrase.Label = "speaker"
	labelClubName     phrase.Label = "club_name"
	labelBuyer        phrase.Label = "buyer"
	labelSeller       phrase.Label = "seller"
	labelThirdClub    phrase.Label = "third_club"
	labelClauseBreak  phrase.Label = "clause_break"
	labelNegation     phrase.Label = "negation"
	labelSpeculation  phrase.Label = "speculation"
	labelNearly       phrase.Label = "nearly"
	labelImminent     phrase.Label = "imminent"
	labelHearsay      phrase.Label = "hearsay"
	labelNotConfirmed phrase.Label = "not_confirmed"
	labelNotFee       phrase.Label = "not_fee"
)

var patternLabels = []phrase.Label{
	labelTransfer, labelTransferHint, labelOtherNews, labelExcluded, labelOtherSport,
	labelWomen, labelGossip, labelRoundup, labelManagerJob, labelRenewal, labelDeparture,
	labelSubject, labelBystander, labelSpeaker, labelClubName, labelBuyer, labelSeller, labelThirdClub,
	labelClauseBreak, labelNegation, labelSpeculation, labelNearly, labelImminent, labelHearsay, labelNotConfirmed, labelNotFee,
	phrase.Label(StageRumour), phrase.Label(StageNegotiating), phrase.Label(StageAgreed),
	phrase.Label(StageConfirmed), phrase.Label(StageCancelled),
}

var macroReference = regexp.MustCompile(`@\w+`)

// vocabulary holds the words and patterns of one language.
type vocabulary struct {
	language  string
	patterns  *phrase.Set
	stopwords map[string]bool
	// commonWords are ordinary words. Only the English list is complete enough to infer a name from absence.
	commonWords  map[string]bool
	millionWords map[string]bool
}

// loadVocabularies parses the data files once; every Analyzer shares the result.
var loadVocabularies = sync.OnceValues(func() (map[string]*vocabulary, error) {
	vocabularies := map[string]*vocabulary{}
	for _, language := range Languages() {
		loaded, err := loadVocabulary(language)
		if err != nil {
			return nil, fmt.Errorf("load vocabulary %q: %w", language, err)
		}
		vocabularies[language] = loaded
	}
	return vocabularies, nil
})

func loadVocabulary(language string) (*vocabulary, error) {
	fileNames := []string{language}
	if language == english {
		fileNames = append(fileNames, "en_dictionary")
	}
	sections, err := readSections(fileNames...)
	if err != nil {
		return nil, err
	}
	patterns := phrase.NewSet()
	for _, label := range patternLabels {
		if len(sections[string(label)]) == 0 {
			return nil, fmt.Errorf("section [%s] is missing", label)
		}
		for _, source := range sections[string(label)] {
			if err := patterns.Add(label, strings.ReplaceAll(source, "{person}", "{player}|{manager}")); err != nil {
				return nil, fmt.Errorf("section [%s]: %w", label, err)
			}
		}
	}
	return &vocabulary{
		language:     language,
		patterns:     patterns,
		stopwords:    buildWordSet(sections["stopwords"]),
		commonWords:  buildWordSet(sections["common_words"]),
		millionWords: buildWordSet(sections["million_words"]),
	}, nil
}

// readSections returns the lines under each [section] of the named data files, with @macros expanded.
func readSections(fileNames ...string) (map[string][]string, error) {
	sections, macros := map[string][]string{}, map[string]string{}
	for _, fileName := range fileNames {
		content, err := dataFiles.ReadFile("data/" + fileName + ".txt")
		if err != nil {
			return nil, err
		}
		var sectionName string
		for line := range strings.Lines(string(content)) {
			line = strings.TrimSpace(line)
			macroName, definition, isMacro := strings.Cut(line, " = ")
			switch {
			case line == "" || line[0] == '#':
			case line[0] == '[':
				sectionName = strings.Trim(line, "[]")
			case isMacro:
				macros[macroName], err = expandMacros(definition, macros)
			default:
				line, err = expandMacros(line, macros)
				sections[sectionName] = append(sections[sectionName], line)
			}
			if err != nil {
				return nil, fmt.Errorf("%s.txt: %w", fileName, err)
			}
		}
	}
	return sections, nil
}

func expandMacros(line string, macros map[string]string) (expanded string, err error) {
	expanded = macroReference.ReplaceAllStringFunc(line, func(name string) string {
		if macros[name] == "" {
			err = fmt.Errorf("macro %s is undefined", name)
		}
		return macros[name]
	})
	return expanded, err
}

func buildWordSet(lines []string) map[string]bool {
	words := map[string]bool{}
	for _, line := range lines {
		for _, word := range textfold.SplitWords(line) {
			words[word] = true
		}
	}
	return words
}

// isKeyword reports whether word is a stopword or part of a pattern.
func (vocabulary *vocabulary) isKeyword(word string) bool {
	return vocabulary.stopwords[word] || vocabulary.patterns.HasWord(word)
}
