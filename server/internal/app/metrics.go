package app

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"swoop/internal/ingest"
	"swoop/internal/realtime"
)

const collectTimeout = 5 * time.Second

var (
	sourceFeedLabels = []string{"source", "url"}
	successAgeMetric = prometheus.NewDesc("swoop_source_feed_success_age_seconds",
		"Time since the last successful poll.", sourceFeedLabels, nil)
	newestItemAgeMetric = prometheus.NewDesc("swoop_source_feed_newest_item_age_seconds",
		"Age of the newest item.", sourceFeedLabels, nil)
	failureCountMetric = prometheus.NewDesc("swoop_source_feed_failures",
		"Failed polls since the last successful one.", sourceFeedLabels, nil)
)

// newRegistry returns a registry with the gauges that are read at each scrape.
func newRegistry(db *gorm.DB, hub *realtime.Hub, now func() time.Time) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		sourceFeedCollector{db: db, now: now},
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "swoop_open_sockets", Help: "WebSockets that are open on this replica."},
			func() float64 { return float64(hub.CountSockets()) }),
	)
	return registry
}

// sourceFeedCollector reads the database, because any replica can have run the last poll.
type sourceFeedCollector struct {
	db  *gorm.DB
	now func() time.Time
}

func (sourceFeedCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- successAgeMetric
	descriptions <- newestItemAgeMetric
	descriptions <- failureCountMetric
}

func (c sourceFeedCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), collectTimeout)
	defer cancel()
	statuses, err := ingest.ListSourceFeedStatuses(ctx, c.db)
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(successAgeMetric, err)
		return
	}
	for _, status := range statuses {
		if !status.IsEnabled {
			continue
		}
		sendGauge := func(description *prometheus.Desc, value float64) {
			metrics <- prometheus.MustNewConstMetric(description, prometheus.GaugeValue, value, status.SourceID, status.URL)
		}
		sendGauge(failureCountMetric, float64(status.FailureCount))
		if !status.LastSuccessAt.IsZero() {
			sendGauge(successAgeMetric, c.now().Sub(status.LastSuccessAt).Seconds())
		}
		if !status.NewestItemAt.IsZero() {
			sendGauge(newestItemAgeMetric, c.now().Sub(status.NewestItemAt).Seconds())
		}
	}
}
