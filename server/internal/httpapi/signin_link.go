package httpapi

import (
	"crypto/rand"
	_ "embed"
	"fmt"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
)

//go:embed signin_link.html
var signInLinkHTML string

var signInLinkTemplate = template.Must(template.New("signin_link").Parse(signInLinkHTML))

// serveSignInLinkPage serves the page that the e-mailed link opens. Its script passes the URL's
// fragment to the app, so the request holds no code and a mail scanner cannot consume one.
func serveSignInLinkPage(c *gin.Context) {
	nonce := rand.Text()
	c.Header("Content-Security-Policy",
		fmt.Sprintf("default-src 'none'; script-src 'nonce-%[1]s'; style-src 'nonce-%[1]s'; frame-ancestors 'none'", nonce))
	c.Render(http.StatusOK, render.HTML{Template: signInLinkTemplate, Data: gin.H{"Nonce": nonce}})
}
