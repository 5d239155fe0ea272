package feedparse

import (
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"
)

const maxURLBytes = 2000

var (
	trackingParameterPattern = regexp.MustCompile(`(?i)^(?:(?:utm|at|ns|wt|mc|pk|mtm)_.*|` +
		`fbclid|gclid|dclid|msclkid|twclid|igshid|_ga|ito|ico|xtor|cmp|cmpid|intcmp|ocid|ncid|ref_src|rss)$`)
	percentSignPattern = regexp.MustCompile(`%(?:[[:xdigit:]]{2})?`)
	wwwPrefixPattern   = regexp.MustCompile(`^(?:www\.)+`)
)

// urlReplacer removes the line breaks of pretty-printed XML and undoes a doubly escaped "&".
var urlReplacer = strings.NewReplacer("\n", "", "\r", "", "\t", "", " ", "%20", "&amp;", "&", "&#038;", "&", "&#38;", "&")

// resolveHTTPURL resolves reference against base, which may be nil, and requires an http(s) result.
func resolveHTTPURL(base *url.URL, reference string) (*url.URL, error) {
	resolved, err := url.Parse(escapeBarePercentSigns(urlReplacer.Replace(strings.TrimSpace(reference))))
	if err != nil || !utf8.ValidString(reference) {
		return nil, fmt.Errorf("link %.100q is not a valid URL", reference)
	}
	if base != nil {
		resolved = base.ResolveReference(resolved)
	}
	if (resolved.Scheme != "http" && resolved.Scheme != "https") || resolved.Hostname() == "" {
		return nil, fmt.Errorf("link %.100q is not an absolute http(s) URL", reference)
	}
	resolved.User = nil
	resolved.Host = strings.ToLower(resolved.Host)
	if len(resolved.String()) > maxURLBytes {
		return nil, fmt.Errorf("link %.100q exceeds %d bytes", reference, maxURLBytes)
	}
	return resolved, nil
}

// escapeBarePercentSigns encodes each "%" that starts no escape sequence, which browsers accept and url.Parse rejects.
func escapeBarePercentSigns(reference string) string {
	return percentSignPattern.ReplaceAllStringFunc(reference, func(match string) string {
		if match == "%" {
			return "%25"
		}
		return match
	})
}

// removeTracking returns link without its fragment and tracking parameters. The other parameters
// keep their order and encoding.
func removeTracking(link url.URL) *url.URL {
	link.RawQuery = strings.Join(listContentParameters(link.RawQuery), "&")
	link.ForceQuery, link.Fragment, link.RawFragment = false, "", ""
	return &link
}

// canonicalizeURL returns one spelling for links that differ only in tracking, scheme, "www.",
// default port, trailing slash, percent-encoding of the path, or parameter order.
func canonicalizeURL(link url.URL) string {
	host := link.Host
	if port := link.Port(); port == "80" || port == "443" {
		host = strings.TrimSuffix(host, ":"+port)
	}
	parameters := listContentParameters(link.RawQuery)
	slices.Sort(parameters)
	canonical := url.URL{
		Scheme:   "https",
		Host:     wwwPrefixPattern.ReplaceAllString(host, ""),
		Path:     strings.TrimRight(link.Path, "/"),
		RawQuery: strings.Join(parameters, "&"),
	}
	return canonical.String()
}

// listContentParameters returns the "name=value" pairs of rawQuery that are not tracking parameters.
func listContentParameters(rawQuery string) []string {
	return slices.DeleteFunc(strings.Split(rawQuery, "&"), func(parameter string) bool {
		name, _, _ := strings.Cut(parameter, "=")
		return parameter == "" || trackingParameterPattern.MatchString(name)
	})
}
