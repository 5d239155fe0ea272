package main

import (
	"net"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/rs/cors"

	"swoop/dev/publishers"
	"swoop/internal/app"
)

// devEndpoints adds the stand-in publishers and the test endpoints to the production API.
type devEndpoints struct {
	server         *app.App
	standIns       standIns
	sampleDataDone chan struct{}
}

func (e *devEndpoints) buildHandler() http.Handler {
	testRouter := gin.New()
	testRouter.Use(requireLoopback)
	testRouter.POST("/dev/articles", e.publishArticle)
	testRouter.POST("/dev/jobs/:name", e.runJob)
	testRouter.GET("/dev/mail", e.getLatestMessage)
	testRouter.GET("/dev/metrics", gin.WrapH(e.server.MetricsHandler))

	mux := http.NewServeMux()
	mux.HandleFunc("/", e.serveAPI)
	mux.Handle("/dev/", testRouter)
	mux.Handle(publishersPath+"/", http.StripPrefix(publishersPath, e.standIns.publishers.Handler()))
	return allowPreviewOrigin(mux)
}

// allowPreviewOrigin lets the browser preview, which has its own port, use the API.
func allowPreviewOrigin(next http.Handler) http.Handler {
	policy := cors.New(cors.Options{
		AllowedOrigins: []string{"http://127.0.0.1:*", "http://localhost:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
	})
	return policy.Handler(next)
}

func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusForbidden)
	}
}

// serveAPI waits for the sample data, so that neither the server nor the app caches a partial feed.
func (e *devEndpoints) serveAPI(writer http.ResponseWriter, request *http.Request) {
	select {
	case <-e.sampleDataDone:
		e.server.Handler.ServeHTTP(writer, request)
	case <-request.Context().Done():
		http.Error(writer, "sample data is loading", http.StatusServiceUnavailable)
	}
}

func (e *devEndpoints) publishArticle(c *gin.Context) {
	var article publishers.Article
	err := c.ShouldBindJSON(&article)
	if err == nil {
		article, err = e.standIns.publishers.Publish(article)
	}
	if err != nil {
		c.String(http.StatusBadRequest, "%v", err)
		return
	}
	c.JSON(http.StatusCreated, article)
}

func (e *devEndpoints) runJob(c *gin.Context) {
	if err := e.server.Scheduler.RunJob(c.Request.Context(), c.Param("name")); err != nil {
		c.String(http.StatusInternalServerError, "%v", err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (e *devEndpoints) getLatestMessage(c *gin.Context) {
	message, ok := e.standIns.mail.FindLatestMessage(c.Query("to"))
	if !ok {
		c.String(http.StatusNotFound, "no message to %q", c.Query("to"))
		return
	}
	c.JSON(http.StatusOK, message)
}
