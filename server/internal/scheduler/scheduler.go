// Package scheduler runs periodic jobs, each on one replica at a time.
package scheduler

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"swoop/internal/database"
)

// Job is a task that runs once per Interval across all replicas.
type Job struct {
	Name     string
	Interval time.Duration
	// RunsAtStartup adds a run whenever a replica starts.
	RunsAtStartup bool
	Run           func(ctx context.Context) error
}

// Next implements cron.Schedule. Intervals are aligned to the clock, so replicas share them.
func (j Job) Next(after time.Time) time.Time {
	return after.Truncate(j.Interval).Add(j.Interval)
}

type lockedJob struct {
	Job
	// mutex keeps this replica's waiting runs from each holding a database connection.
	mutex sync.Mutex
}

// Scheduler runs a fixed set of jobs.
type Scheduler struct {
	db        *gorm.DB
	now       func() time.Time
	logger    *slog.Logger
	jobs      map[string]*lockedJob
	durations *prometheus.HistogramVec
}

// New returns a Scheduler for jobs. Nothing runs before Run or RunJob.
func New(db *gorm.DB, now func() time.Time, logger *slog.Logger, registerer prometheus.Registerer, jobs []Job) *Scheduler {
	jobsByName := map[string]*lockedJob{}
	for _, job := range jobs {
		jobsByName[job.Name] = &lockedJob{Job: job}
	}
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "swoop_job_duration_seconds",
		Help:    "Duration of job runs.",
		Buckets: prometheus.ExponentialBuckets(0.01, 4, 8),
	}, []string{"name", "outcome"})
	return &Scheduler{db: db, now: now, logger: logger, jobs: jobsByName, durations: durations}
}

// Run runs the jobs on their schedules until ctx ends, then waits for the running ones.
func (s *Scheduler) Run(ctx context.Context) {
	var startupRuns sync.WaitGroup
	cronRunner := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for name, job := range s.jobs {
		cronRunner.Schedule(job.Job, cron.FuncJob(func() { s.logFailure(ctx, s.RunJobIfDue(ctx, name)) }))
		if job.RunsAtStartup {
			startupRuns.Go(func() { s.logFailure(ctx, s.RunJob(ctx, name)) })
		}
	}
	cronRunner.Start()
	<-ctx.Done()
	<-cronRunner.Stop().Done()
	startupRuns.Wait()
}

// RunJobIfDue runs the job called name unless a replica has claimed its current interval.
func (s *Scheduler) RunJobIfDue(ctx context.Context, name string) error {
	job, err := s.getJob(name)
	if err != nil {
		return err
	}
	claim := s.db.WithContext(ctx).Exec(`
		INSERT INTO job_runs (name, interval_start) VALUES (?, ?)
		ON CONFLICT (name) DO UPDATE SET interval_start = excluded.interval_start
		WHERE job_runs.interval_start < excluded.interval_start`,
		name, s.now().Truncate(job.Interval))
	if claim.Error != nil {
		return fmt.Errorf("claim interval of job %s: %w", name, claim.Error)
	}
	if claim.RowsAffected == 0 {
		return nil
	}
	return s.RunJob(ctx, name)
}

// RunJob runs the job called name, after any run of it that is in progress on any replica.
func (s *Scheduler) RunJob(ctx context.Context, name string) error {
	job, err := s.getJob(name)
	if err != nil {
		return err
	}
	job.mutex.Lock()
	defer job.mutex.Unlock()
	// The transaction only holds the lock, which PostgreSQL releases if this process dies.
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "job:"+name); err != nil {
			return err
		}
		return s.measureRun(ctx, job.Job)
	})
	if err != nil {
		return fmt.Errorf("run job %s: %w", name, err)
	}
	return nil
}

func (s *Scheduler) getJob(name string) (*lockedJob, error) {
	job, ok := s.jobs[name]
	if !ok {
		return nil, fmt.Errorf("unknown job %q", name)
	}
	return job, nil
}

func (s *Scheduler) measureRun(ctx context.Context, job Job) (err error) {
	startedAt := time.Now()
	defer func() {
		if panicValue := recover(); panicValue != nil {
			err = fmt.Errorf("panic: %v\n%s", panicValue, debug.Stack())
		}
		outcome := "success"
		if err != nil {
			outcome = "failure"
		}
		s.durations.WithLabelValues(job.Name, outcome).Observe(time.Since(startedAt).Seconds())
	}()
	return job.Run(ctx)
}

func (s *Scheduler) logFailure(ctx context.Context, err error) {
	if err != nil && ctx.Err() == nil {
		s.logger.Error("job failed", "error", err)
	}
}
