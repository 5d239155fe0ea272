package smtpserver

import (
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"regexp"
	"strings"
)

var (
	codePattern = regexp.MustCompile(`\b\d{6}\b`)
	linkPattern = regexp.MustCompile(`https?://\S+`)
)

// Message is a received multipart e-mail. Code and Link are the first of each in Text.
type Message struct {
	Header mail.Header `json:"-"`
	Code   string      `json:"code"`
	Link   string      `json:"link"`
	Text   string      `json:"text"`
	HTML   string      `json:"html"`
}

func parseMessage(content io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(content)
	if err != nil {
		return Message{}, err
	}
	_, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	if err != nil {
		return Message{}, err
	}
	message := Message{Header: parsed.Header}
	parts := multipart.NewReader(parsed.Body, parameters["boundary"])
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return Message{}, err
		}
		body, err := io.ReadAll(part)
		if err != nil {
			return Message{}, err
		}
		if strings.HasPrefix(part.Header.Get("Content-Type"), "text/html") {
			message.HTML = string(body)
		} else {
			message.Text = string(body)
		}
	}
	message.Code = codePattern.FindString(message.Text)
	message.Link = linkPattern.FindString(message.Text)
	return message, nil
}
