package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swoop/api"
	"swoop/internal/community/communitytest"
)

func TestCreateReportRejectsFiftyFirstReportOfDay(t *testing.T) {
	f := communitytest.NewFixture(t)
	cluster := f.CreateCluster()
	for range 50 {
		f.Reader.CreateReport(api.ReportTargetTypeComment, f.Author.CreateComment(cluster, "Buy shirts").ID, api.ReportReasonSpam)
	}

	response := f.Reader.SendReport(api.ReportTargetTypeMember, f.Author.UserID, api.ReportReasonSpam)

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
}
