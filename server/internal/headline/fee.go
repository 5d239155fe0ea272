package headline

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"swoop/internal/headline/phrase"
)

// An amount outside these bounds is a wage, a budget or a typing error.
const (
	minFeeAmount = 50_000
	maxFeeAmount = 250_000_000
)

var currencyCodes = map[string]string{
	"£": "GBP", "gbp": "GBP", "pounds": "GBP", "pfund": "GBP", "libras": "GBP", "livres": "GBP", "sterline": "GBP", "pond": "GBP",
	"€": "EUR", "eur": "EUR", "euro": "EUR", "euros": "EUR",
	"$": "USD", "usd": "USD", "dollar": "USD", "dollars": "USD", "dolares": "USD", "dollari": "USD",
}

var groupedInteger = regexp.MustCompile(`^\d{1,3}([.,]\d{3})+$`)

// findFee returns the first fee in the title's clauses about the subject, or else in the description's first clause.
func (article *article) findFee() *Fee {
	title := article.fields[fieldTitle]
	for _, clause := range article.listSubjectClauses(title) {
		if fee := title.findClauseFee(clause); fee != nil {
			return fee
		}
	}
	if lead, isFound := article.findLeadClause(); isFound {
		return article.fields[fieldDescription].findClauseFee(lead)
	}
	return nil
}

func (field *field) findClauseFee(clause span) *Fee {
	for _, current := range field.mentions {
		isPlausible := minFeeAmount <= current.fee.Amount && current.fee.Amount <= maxFeeAmount
		if isPlausible && clause.contains(current.index) && !current.hasLabel(labelNotFee) {
			return new(current.fee)
		}
	}
	return nil
}

// readAmount parses an amount of money that starts tokens: "£7.5m", "40 millions d'euros", "€750,000".
// tokenCount is 0 if there is none.
func (vocabulary *vocabulary) readAmount(tokens []phrase.Token) (fee Fee, tokenCount int) {
	peekText := func(offset int) string {
		if tokenCount+offset < len(tokens) {
			return tokens[tokenCount+offset].Text
		}
		return ""
	}
	if isNumber(peekText(1)) && currencyCodes[peekText(0)] != "" && !tokens[0].IsWord() {
		fee.Currency = currencyCodes[peekText(0)]
		tokenCount++
	}
	number := peekText(0)
	if !isNumber(number) {
		return Fee{}, 0
	}
	tokenCount++
	// The unit of a range follows its upper bound: "€30-35m".
	if isNumber(peekText(0)) && tokens[tokenCount].IsJoined {
		tokenCount++
	}
	multiplier := vocabulary.getMultiplier(peekText(0))
	if multiplier > 1 {
		tokenCount++
	}
	if fee.Currency == "" {
		if (vocabulary.stopwords[peekText(0)] || peekText(0) == ".") && multiplier > 1 && currencyCodes[peekText(1)] != "" {
			tokenCount++
		}
		if fee.Currency = currencyCodes[peekText(0)]; fee.Currency != "" && !isNumber(peekText(1)) {
			tokenCount++
		} else if multiplier == 1e6 && vocabulary.language != english {
			// The press of the euro area omits its currency.
			fee.Currency = "EUR"
		} else {
			return Fee{}, 0
		}
	}
	fee.Amount = parseAmount(number, multiplier)
	return fee, tokenCount
}

func (vocabulary *vocabulary) getMultiplier(unit string) float64 {
	switch {
	case unit == "k":
		return 1e3
	case vocabulary.millionWords[unit]:
		return 1e6
	case unit == "bn" || unit == "billion":
		return 1e9
	}
	return 1
}

// parseAmount accepts a point or a comma as the decimal or the group separator. It returns 0 for a malformed number.
func parseAmount(number string, multiplier float64) int64 {
	if multiplier == 1 && groupedInteger.MatchString(number) {
		number = strings.NewReplacer(",", "", ".", "").Replace(number)
	}
	value, err := strconv.ParseFloat(strings.ReplaceAll(number, ",", "."), 64)
	if err != nil || value*multiplier > math.MaxInt32 {
		return 0
	}
	return int64(math.Round(value * multiplier))
}

func isNumber(text string) bool {
	return text != "" && '0' <= text[0] && text[0] <= '9'
}
