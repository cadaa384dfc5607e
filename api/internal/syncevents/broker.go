package syncevents

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"dayplate/api/internal/recordsync"
)

const (
	outboxCapacity = 4096
	// flushInterval bounds the rate of Redis messages, each of which every instance receives.
	flushInterval  = 25 * time.Millisecond
	publishTimeout = 2 * time.Second
)

type event struct {
	UserID       uuid.UUID         `json:"userId"`
	Cursor       recordsync.Cursor `json:"cursor,omitzero"`
	IsRevocation bool              `json:"isRevocation,omitzero"`
}

// eventBatch is the payload of one Redis message.
type eventBatch struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Events     []event   `json:"events"`
}

// Broker delivers events directly to this instance's sockets, and through Redis to those of other instances.
// Publishing never waits for Redis. Events are lost while it is unreachable, and devices rely on their periodic pull.
type Broker struct {
	hub         *hub
	redis       *redis.Client
	channelName string
	instanceID  uuid.UUID
	outbox      chan event
	logger      *slog.Logger
}

// NewBroker returns a Broker that exchanges events with the instances that use the same namespace.
func NewBroker(client *redis.Client, namespace string, logger *slog.Logger) *Broker {
	return &Broker{
		hub:         newHub(),
		redis:       client,
		channelName: namespace + ":sync-events",
		instanceID:  uuid.New(),
		outbox:      make(chan event, outboxCapacity),
		logger:      logger,
	}
}

// PublishCursor sends cursor to the user's sockets.
func (b *Broker) PublishCursor(userID uuid.UUID, cursor recordsync.Cursor) {
	b.publishEvent(event{UserID: userID, Cursor: cursor})
}

// PublishRevocation makes each of the user's sockets verify its session again.
func (b *Broker) PublishRevocation(userID uuid.UUID) {
	b.publishEvent(event{UserID: userID, IsRevocation: true})
}

func (b *Broker) publishEvent(published event) {
	b.hub.deliverEvent(published)
	select {
	case b.outbox <- published:
	default:
	}
}

// Run exchanges events with Redis until ctx is canceled, and then publishes the pending ones. The Redis client
// reconnects and resubscribes by itself.
func (b *Broker) Run(ctx context.Context) error {
	pubSub := b.redis.Subscribe(ctx, b.channelName)
	var receiver sync.WaitGroup
	defer receiver.Wait()
	receiver.Go(func() {
		for message := range pubSub.Channel() {
			b.receiveBatch(message.Payload)
		}
	})
	flushes := time.Tick(flushInterval)
	for {
		select {
		case <-flushes:
			b.flushOutbox()
		case <-ctx.Done():
			b.flushOutbox()
			return pubSub.Close()
		}
	}
}

// flushOutbox publishes the pending events, if there are any, as one message.
func (b *Broker) flushOutbox() {
	batch := eventBatch{InstanceID: b.instanceID}
	for range len(b.outbox) {
		batch.Events = append(batch.Events, <-b.outbox)
	}
	if len(batch.Events) == 0 {
		return
	}
	if err := b.sendBatch(batch); err != nil {
		b.logger.Warn("publish sync events", "error", err)
	}
}

func (b *Broker) sendBatch(batch eventBatch) error {
	payload, err := json.Marshal(batch)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	return b.redis.Publish(ctx, b.channelName, payload).Err()
}

func (b *Broker) receiveBatch(payload string) {
	var batch eventBatch
	if err := json.Unmarshal([]byte(payload), &batch); err != nil {
		b.logger.Warn("decode sync events", "error", err)
		return
	}
	if batch.InstanceID == b.instanceID {
		return
	}
	for _, received := range batch.Events {
		b.hub.deliverEvent(received)
	}
}
