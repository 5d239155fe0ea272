package publishers

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	htmltemplate "html/template"
	"io"
	"net/http"
	"slices"
	"strings"
	"text/template"
	"time"

	"swoop/internal/catalog"
)

var (
	feedTemplates   = template.Must(template.ParseFS(dataFiles, "data/rss.xml.tmpl", "data/atom.xml.tmpl"))
	articleTemplate = htmltemplate.Must(htmltemplate.ParseFS(dataFiles, "data/article.html.tmpl"))
)

type feedView struct {
	Source    catalog.Source
	UpdatedAt time.Time
	Articles  []Article
}

type articleView struct {
	Source         catalog.Source
	Article        Article
	LatestArticles []Article
}

// Handler serves the paths below Options.BaseURL. Mount it with http.StripPrefix.
func (publishers *Publishers) Handler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /{source}/feeds/{file}", publishers.serveFeed)
	mux.HandleFunc("GET /{source}/articles/{slug}", publishers.serveArticle)
	mux.HandleFunc("GET /{source}/images/{file}", publishers.serveImage)
	return mux
}

func (publishers *Publishers) serveFeed(writer http.ResponseWriter, request *http.Request) {
	source, ok := publishers.findSource(request.PathValue("source"))
	feedTemplate := feedTemplates.Lookup(request.PathValue("file") + ".tmpl")
	if !ok || feedTemplate == nil {
		http.NotFound(writer, request)
		return
	}
	view := feedView{Source: source, UpdatedAt: publishers.startedAt, Articles: publishers.listArticles(source.ID)}
	if len(view.Articles) > 0 {
		view.UpdatedAt = view.Articles[0].PublishedAt
	}
	serveRendered(writer, request, "application/xml; charset=utf-8", func(body io.Writer) error {
		return feedTemplate.Execute(body, view)
	})
}

func (publishers *Publishers) serveArticle(writer http.ResponseWriter, request *http.Request) {
	const latestArticleCount = 5
	source, _ := publishers.findSource(request.PathValue("source"))
	articleURL := publishers.buildArticleURL(source.ID, request.PathValue("slug"))
	articles := publishers.listArticles(source.ID)
	index := slices.IndexFunc(articles, func(article Article) bool { return article.URL == articleURL })
	if index < 0 {
		http.NotFound(writer, request)
		return
	}
	view := articleView{Source: source, Article: articles[index]}
	articles = slices.Delete(articles, index, index+1)
	view.LatestArticles = articles[:min(len(articles), latestArticleCount)]
	serveRendered(writer, request, "text/html; charset=utf-8", func(body io.Writer) error {
		return articleTemplate.Execute(body, view)
	})
}

func (publishers *Publishers) serveImage(writer http.ResponseWriter, request *http.Request) {
	club, ok := publishers.findClub(strings.TrimSuffix(request.PathValue("file"), ".jpg"))
	if !ok {
		http.NotFound(writer, request)
		return
	}
	writer.Header().Set("Cache-Control", "max-age=86400")
	serveRendered(writer, request, "image/jpeg", func(body io.Writer) error {
		encoded, err := publishers.images.getJPEG(club)
		if err != nil {
			return err
		}
		_, err = body.Write(encoded)
		return err
	})
}

// serveRendered serves the output of render with an ETag, and answers a conditional request.
func serveRendered(writer http.ResponseWriter, request *http.Request, contentType string, render func(body io.Writer) error) {
	var body bytes.Buffer
	if err := render(&body); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Content-Type", contentType)
	writer.Header().Set("ETag", fmt.Sprintf(`"%x"`, sha256.Sum256(body.Bytes())))
	http.ServeContent(writer, request, "", time.Time{}, bytes.NewReader(body.Bytes()))
}
