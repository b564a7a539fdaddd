package jobs

import (
	"fmt"
	"log/slog"
	"os"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var (
	pendingTaskCount = promauto.NewGaugeVec(prometheus.GaugeOpts{
		Name: "aplomb_pending_tasks",
		Help: "Tasks that PostgreSQL listed as pending at the last poll, up to the job's batch size.",
	}, []string{"type"})
	taskRunCount = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "aplomb_task_runs_total",
		Help: "Runs of background tasks, by outcome: success or failure.",
	}, []string{"type", "outcome"})
	enqueueFailureCount = promauto.NewCounter(prometheus.CounterOpts{
		Name: "aplomb_enqueue_failures_total",
		Help: "Tasks that Redis did not accept.",
	})
)

func countTaskRun(jobType string, err error) {
	outcome := "success"
	if err != nil {
		outcome = "failure"
	}
	taskRunCount.WithLabelValues(jobType, outcome).Inc()
}

// asynqLogger implements asynq.Logger on slog.
type asynqLogger struct{}

func (asynqLogger) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...), "source", "asynq") }
func (asynqLogger) Info(arguments ...any)  { slog.Info(fmt.Sprint(arguments...), "source", "asynq") }
func (asynqLogger) Warn(arguments ...any)  { slog.Warn(fmt.Sprint(arguments...), "source", "asynq") }
func (asynqLogger) Error(arguments ...any) { slog.Error(fmt.Sprint(arguments...), "source", "asynq") }

func (l asynqLogger) Fatal(arguments ...any) {
	l.Error(arguments...)
	os.Exit(1)
}
