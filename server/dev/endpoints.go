package main

import (
	"net"
	"net/http"
	"sync/atomic"

	"github.com/gin-gonic/gin"
	"github.com/rs/cors"

	"swoop/dev/publishers"
	"swoop/internal/app"
)

// devEndpoints adds the stand-in publishers and the test endpoints to the production API.
type devEndpoints struct {
	server        *app.App
	standIns      standIns
	hasSampleData atomic.Bool
}

func (e *devEndpoints) buildHandler() http.Handler {
	testRouter := gin.New()
	testRouter.Use(requireLoopback)
	testRouter.POST("/dev/articles", e.publishArticle)
	testRouter.POST("/dev/jobs/:name", e.runJob)
	testRouter.GET("/dev/mail", e.getLatestMessage)
	testRouter.GET("/dev/metrics", gin.WrapH(e.server.MetricsHandler))

	mux := http.NewServeMux()
	mux.Handle("/", e.server.Handler)
	mux.Handle("/dev/", testRouter)
	mux.Handle(publishersPath+"/", http.StripPrefix(publishersPath, e.standIns.publishers.Handler()))
	mux.HandleFunc("/readyz", e.reportReadiness)
	return allowPreviewOrigin(mux)
}

// allowPreviewOrigin lets the browser preview, which has its own port, use the API and its WebSocket.
func allowPreviewOrigin(next http.Handler) http.Handler {
	policy := cors.New(cors.Options{
		AllowedOrigins: []string{"http://127.0.0.1:*", "http://localhost:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
	})
	return policy.Handler(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// The WebSocket accepts a request with no Origin, as from a phone.
		if policy.OriginAllowed(request) {
			request.Header.Del("Origin")
		}
		next.ServeHTTP(writer, request)
	}))
}

func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusForbidden)
	}
}

func (e *devEndpoints) reportReadiness(writer http.ResponseWriter, request *http.Request) {
	if !e.hasSampleData.Load() {
		http.Error(writer, "sample data is loading", http.StatusServiceUnavailable)
		return
	}
	e.server.Handler.ServeHTTP(writer, request)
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
