package scheduler_test

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swoop/internal/clocktest"
	"swoop/internal/database/databasetest"
	"swoop/internal/scheduler"
)

const jobName = "test"

func newScheduler(db *gorm.DB, clock *clocktest.Clock, run func()) *scheduler.Scheduler {
	return scheduler.New(db, clock.Now, slog.New(slog.DiscardHandler), nil, []scheduler.Job{{
		Name: jobName, Interval: time.Hour, RunsAtStartup: true,
		Run: func(context.Context) error { run(); return nil },
	}})
}

func TestRunJobIfDueRunsOncePerIntervalAcrossReplicas(t *testing.T) {
	db, clock := databasetest.New(t), clocktest.New()
	var runCount atomic.Int32

	for range 3 {
		var replicas sync.WaitGroup
		for range 4 {
			replica := newScheduler(db, clock, func() { runCount.Add(1) })
			replicas.Go(func() { assert.NoError(t, replica.RunJobIfDue(t.Context(), jobName)) })
		}
		replicas.Wait()
		clock.Advance(time.Hour)
	}

	assert.EqualValues(t, 3, runCount.Load())
}

func TestRunJobWaitsForRunOnAnotherReplica(t *testing.T) {
	db, clock := databasetest.New(t), clocktest.New()
	var secondRun sync.WaitGroup
	finishedReplicas := make(chan string, 2)
	isLockAwaited := func() bool {
		var count int64
		db.Table("pg_stat_activity").Where("datname = current_database() AND wait_event = 'advisory'").Count(&count)
		return count == 1
	}
	second := newScheduler(db, clock, func() { finishedReplicas <- "second" })
	first := newScheduler(db, clock, func() {
		secondRun.Go(func() { assert.NoError(t, second.RunJob(t.Context(), jobName)) })
		assert.Eventually(t, isLockAwaited, 30*time.Second, 10*time.Millisecond)
		finishedReplicas <- "first"
	})

	require.NoError(t, first.RunJob(t.Context(), jobName))
	secondRun.Wait()

	assert.Equal(t, "first", <-finishedReplicas)
}

func TestRunJobReturnsPanicAsError(t *testing.T) {
	jobs := newScheduler(databasetest.New(t), clocktest.New(), func() { panic("index out of range") })

	assert.ErrorContains(t, jobs.RunJob(t.Context(), jobName), "panic: index out of range")
}

func TestRunStartsStartupJobs(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	newScheduler(databasetest.New(t), clocktest.New(), cancel).Run(ctx)

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}

func TestRunRepeatsJobAfterPanic(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	var runCount atomic.Int32
	job := scheduler.Job{Name: jobName, Interval: 20 * time.Millisecond, Run: func(context.Context) error {
		if runCount.Add(1) == 1 {
			panic("first run")
		}
		cancel()
		return nil
	}}

	scheduler.New(databasetest.New(t), time.Now, slog.New(slog.DiscardHandler), nil, []scheduler.Job{job}).Run(ctx)

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
