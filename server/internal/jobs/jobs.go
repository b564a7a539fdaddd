// Package jobs runs background work through asynq. PostgreSQL is the record of what is pending, so Redis can be
// unavailable or emptied without loss: each job's pending IDs are enqueued again periodically.
package jobs

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

const (
	defaultPollInterval = 30 * time.Second
	maxRetryDelay       = 5 * time.Minute
	workerCount         = 2
	enqueueBufferSize   = 10000
)

// Job is one type of task. A task is identified by the job's Type and an ID.
type Job struct {
	Type string
	// Handle must be idempotent. An error is retried without limit, so a permanent failure must be recorded
	// in a way that removes the ID from ListPending, and return nil.
	Handle func(ctx context.Context, id string) error
	// ListPending returns IDs that Handle has not completed. It may limit their number.
	ListPending func(ctx context.Context) ([]string, error)
	// PollInterval is the time between calls to ListPending; zero selects 30 seconds.
	PollInterval time.Duration
}

type periodicTask struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

type taskKey struct{ jobType, id string }

// Queue holds the registered jobs. Register and Schedule must be called before Run.
type Queue struct {
	redis         asynq.RedisConnOpt
	jobs          []Job
	periodicTasks []periodicTask
	enqueueBuffer chan taskKey
}

// New returns a queue on the Redis server at redisURL. It opens no connection.
func New(redisURL string) (*Queue, error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("REDIS_URL must be a redis://, rediss://, redis-socket:// or redis-sentinel:// URL")
	}
	return &Queue{redis: redis, enqueueBuffer: make(chan taskKey, enqueueBufferSize)}, nil
}

// Register adds a job.
func (q *Queue) Register(job Job) {
	q.jobs = append(q.jobs, job)
}

// Schedule calls run at start and then once per interval, on every replica, so run must be idempotent.
func (q *Queue) Schedule(name string, interval time.Duration, run func(ctx context.Context) error) {
	q.periodicTasks = append(q.periodicTasks, periodicTask{name: name, interval: interval, run: run})
}

// Enqueue requests a task ahead of the next poll. Call it after the commit. It never blocks: a request that
// does not fit the buffer is left to the poll.
func (q *Queue) Enqueue(jobType, id string) {
	select {
	case q.enqueueBuffer <- taskKey{jobType: jobType, id: id}:
	default:
	}
}

// Run processes tasks until ctx is cancelled.
func (q *Queue) Run(ctx context.Context) error {
	server := asynq.NewServer(q.redis, asynq.Config{
		Concurrency:              workerCount,
		TaskCheckInterval:        250 * time.Millisecond,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           computeRetryDelay,
		Logger:                   asynqLogger{},
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			slog.ErrorContext(ctx, "task failed", "type", task.Type(), "id", string(task.Payload()), "error", err)
		}),
	})
	mux := asynq.NewServeMux()
	for _, job := range q.jobs {
		mux.HandleFunc(job.Type, func(ctx context.Context, task *asynq.Task) error {
			err := job.Handle(ctx, string(task.Payload()))
			countTaskRun(job.Type, err)
			return err
		})
	}
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()

	var group sync.WaitGroup
	for _, job := range q.jobs {
		group.Go(func() { runPeriodically(ctx, q.newPollTask(job)) })
	}
	for _, task := range q.periodicTasks {
		group.Go(func() { runPeriodically(ctx, task) })
	}
	q.forwardToRedis(ctx)
	group.Wait()
	return nil
}

// RunPending runs each periodic task and then each pending task once, synchronously and without Redis.
func (q *Queue) RunPending(ctx context.Context) error {
	var errs []error
	for _, task := range q.periodicTasks {
		errs = append(errs, task.run(ctx))
	}
	for _, job := range q.jobs {
		ids, err := job.ListPending(ctx)
		errs = append(errs, err)
		for _, id := range ids {
			errs = append(errs, job.Handle(ctx, id))
		}
	}
	return errors.Join(errs...)
}

func (q *Queue) newPollTask(job Job) periodicTask {
	return periodicTask{
		name:     "poll " + job.Type,
		interval: cmp.Or(job.PollInterval, defaultPollInterval),
		run: func(ctx context.Context) error {
			ids, err := job.ListPending(ctx)
			if err != nil {
				return err
			}
			pendingTaskCount.WithLabelValues(job.Type).Set(float64(len(ids)))
			for _, id := range ids {
				q.Enqueue(job.Type, id)
			}
			return nil
		},
	}
}

func (q *Queue) forwardToRedis(ctx context.Context) {
	client := asynq.NewClient(q.redis)
	defer client.Close()
	for {
		select {
		case <-ctx.Done():
			return
		case key := <-q.enqueueBuffer:
			// An archived task would keep its ID reserved, so retries never run out.
			task := asynq.NewTask(key.jobType, []byte(key.id), asynq.TaskID(key.jobType+":"+key.id), asynq.MaxRetry(math.MaxInt32))
			_, err := client.EnqueueContext(ctx, task)
			if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) && ctx.Err() == nil {
				enqueueFailureCount.Inc()
				slog.WarnContext(ctx, "enqueue failed; the next poll retries it", "type", key.jobType, "error", err)
			}
		}
	}
}

func runPeriodically(ctx context.Context, task periodicTask) {
	ticker := time.NewTicker(task.interval)
	defer ticker.Stop()
	for {
		if err := task.run(ctx); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "periodic task failed", "name", task.name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Second<<min(retryCount, 10), maxRetryDelay)
}
