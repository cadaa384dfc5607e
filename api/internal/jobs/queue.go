// Package jobs runs background work on asynq: reset mail and the periodic purge.
package jobs

import (
	"context"
	"encoding/json"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"dayplate/api/internal/account"
)

const (
	taskTypeResetMail = "reset-mail"
	taskTypePurge     = "purge"

	enqueueTimeout      = 2 * time.Second
	resetMailTimeout    = time.Minute
	maxResetMailRetries = 9
)

// Queue enqueues jobs for the Worker of any instance that uses the same queue name.
type Queue struct {
	client *asynq.Client
	name   string
}

// NewQueue returns a Queue. It does not connect to Redis.
func NewQueue(client *redis.Client, name string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(client), name: name}
}

// EnqueueResetMail implements account.ResetQueue.
func (q *Queue) EnqueueResetMail(ctx context.Context, request account.ResetRequest) error {
	payload, err := json.Marshal(request)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err = q.client.EnqueueContext(ctx, asynq.NewTask(taskTypeResetMail, payload),
		asynq.Queue(q.name), asynq.MaxRetry(maxResetMailRetries), asynq.Timeout(resetMailTimeout))
	return err
}
