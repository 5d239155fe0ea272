package account

import (
	"embed"
	htmltemplate "html/template"
	"net/url"
	"strings"
	texttemplate "text/template"

	"swoop/internal/mail"
)

// SignInLinkPath is the path of the page that the e-mailed link opens.
const SignInLinkPath = "/sign-in"

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in.html"))
)

func renderSignInMessage(publicURL, email, code string) (mail.Message, error) {
	// Browsers do not send the fragment, so the code reaches no server or proxy log.
	fragment := url.Values{"email": {email}, "code": {code}}.Encode()
	data := struct {
		Code            string
		Link            string
		LifetimeMinutes float64
	}{code, strings.TrimSuffix(publicURL, "/") + SignInLinkPath + "#" + fragment, codeLifetime.Minutes()}

	var text, html strings.Builder
	if err := textTemplate.Execute(&text, data); err != nil {
		return mail.Message{}, err
	}
	if err := htmlTemplate.Execute(&html, data); err != nil {
		return mail.Message{}, err
	}
	return mail.Message{To: email, Subject: code + " is your Swoop code", Text: text.String(), HTML: html.String()}, nil
}
