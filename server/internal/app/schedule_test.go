package app

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"swoop/internal/httpapi"
	"swoop/internal/scheduler"
)

func getJob(name string) scheduler.Job {
	for _, job := range buildJobs(nil, httpapi.Services{}, Dependencies{}) {
		if job.Name == name {
			return job
		}
	}
	return scheduler.Job{}
}

func TestPollRunsAtStartup(t *testing.T) {
	assert.True(t, getJob("poll").RunsAtStartup)
}

func TestPollRunsEveryTwoMinutes(t *testing.T) {
	assert.Equal(t, 2*time.Minute, getJob("poll").Interval)
}

func TestRescoreRunsEveryTenMinutes(t *testing.T) {
	assert.Equal(t, 10*time.Minute, getJob("rescore").Interval)
}
