package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"dayplate/api/internal/account"
	"dayplate/api/internal/share"
)

const (
	workerConcurrency = 4
	// A user is waiting for the reset mail, so both intervals are shorter than asynq's defaults.
	taskCheckInterval  = 250 * time.Millisecond
	retryCheckInterval = time.Second
)

// Worker processes the jobs of one queue.
type Worker struct {
	Redis     redis.Options
	QueueName string
	// PurgeSchedule is a cron expression. Every instance enqueues the purge, which is idempotent.
	PurgeSchedule string
	Accounts      *account.Service
	Shares        *share.Store
	Logger        *slog.Logger
}

// redisConnector implements asynq.RedisConnOpt. asynq closes the clients that it creates through it.
type redisConnector redis.Options

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(new(redis.Options(c)))
}

// Run processes jobs until ctx is canceled, then waits for the active ones. It tolerates an unreachable Redis.
func (w Worker) Run(ctx context.Context) error {
	logger := asynqLogger{w.Logger}
	scheduler := asynq.NewScheduler(redisConnector(w.Redis), &asynq.SchedulerOpts{Logger: logger})
	purge := asynq.NewTask(taskTypePurge, nil, asynq.Queue(w.QueueName), asynq.MaxRetry(0))
	if _, err := scheduler.Register(w.PurgeSchedule, purge); err != nil {
		return fmt.Errorf("register purge schedule %q: %w", w.PurgeSchedule, err)
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	mux := asynq.NewServeMux()
	mux.HandleFunc(taskTypeResetMail, w.sendResetMail)
	mux.HandleFunc(taskTypePurge, w.purgeExpired)
	server := asynq.NewServer(redisConnector(w.Redis), asynq.Config{
		Concurrency:              workerConcurrency,
		Queues:                   map[string]int{w.QueueName: 1},
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: retryCheckInterval,
		RetryDelayFunc:           computeRetryDelay,
		ErrorHandler:             asynq.ErrorHandlerFunc(w.logFailure),
		Logger:                   logger,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()

	<-ctx.Done()
	return nil
}

func (w Worker) sendResetMail(ctx context.Context, task *asynq.Task) error {
	var request account.ResetRequest
	if err := json.Unmarshal(task.Payload(), &request); err != nil {
		return errors.Join(err, asynq.SkipRetry)
	}
	return w.Accounts.SendResetMail(ctx, request)
}

func (w Worker) purgeExpired(ctx context.Context, _ *asynq.Task) error {
	return errors.Join(w.Accounts.PurgeExpired(ctx), w.Shares.PurgeExpired(ctx))
}

func (w Worker) logFailure(ctx context.Context, task *asynq.Task, err error) {
	w.Logger.ErrorContext(ctx, "job failed", "type", task.Type(), "error", err)
}

// computeRetryDelay doubles from 1 s, so the last retry of a reset mail runs about 9 minutes after its request.
func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return time.Second << retryCount
}
