package main

import (
	"bufio"
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"
)

const maxArticleLineBytes = 1 << 20

// articleRecord is one input line of `swoop cluster`.
type articleRecord struct {
	ID          string `json:"id"`
	Source      string `json:"source"`
	Language    string `json:"language"`
	Title       string `json:"title"`
	Description string `json:"description"`
	URL         string `json:"url"`
	PublishedAt string `json:"published_at"`

	publicationTime time.Time
}

func readArticleRecords(input io.Reader) ([]articleRecord, error) {
	var records []articleRecord
	lineNumbersByID := map[string]int{}
	scanner := bufio.NewScanner(input)
	scanner.Buffer(nil, maxArticleLineBytes)
	lineNumber := 1
	for ; scanner.Scan(); lineNumber++ {
		line := bytes.TrimSpace(bytes.TrimPrefix(scanner.Bytes(), []byte("\uFEFF")))
		if len(line) == 0 {
			continue
		}
		record, err := parseArticleRecord(line)
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", lineNumber, err)
		}
		if firstLineNumber, isDuplicate := lineNumbersByID[record.ID]; isDuplicate {
			return nil, fmt.Errorf("line %d: id %q repeats line %d", lineNumber, record.ID, firstLineNumber)
		}
		lineNumbersByID[record.ID] = lineNumber
		records = append(records, record)
	}
	if errors.Is(scanner.Err(), bufio.ErrTooLong) {
		return nil, fmt.Errorf("line %d: exceeds %d bytes", lineNumber, maxArticleLineBytes)
	}
	return records, scanner.Err()
}

func parseArticleRecord(line []byte) (record articleRecord, err error) {
	if err := json.Unmarshal(line, &record); err != nil {
		return record, fmt.Errorf("invalid JSON: %w", err)
	}
	if record.ID == "" {
		return record, errors.New("id is missing")
	}
	if strings.TrimSpace(record.Title) == "" {
		return record, errors.New("title is missing")
	}
	if record.publicationTime, err = time.Parse(time.RFC3339, strings.TrimSpace(record.PublishedAt)); err != nil {
		return record, fmt.Errorf("published_at %q is not an RFC 3339 time such as 2026-07-01T12:00:00Z", record.PublishedAt)
	}
	return record, nil
}
