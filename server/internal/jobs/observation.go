package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"os"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/redis/go-redis/v9"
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

func init() {
	redis.SetLogger(redisLogger{})
}

// redisLogger replaces go-redis's logger, which writes plain text.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.WarnContext(ctx, fmt.Sprintf(format, arguments...), "source", "go-redis")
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
