package syncevents

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
)

func TestShutdownPublishesPendingEventsAsOneMessage(t *testing.T) {
	storage, err := apitest.CreateStorage(t.Context())
	require.NoError(t, err)
	defer storage.Close()
	broker := NewBroker(storage.Redis, storage.Name, slog.New(slog.DiscardHandler))
	subscriber := storage.Redis.Subscribe(t.Context(), broker.channelName)
	defer subscriber.Close()
	_, err = subscriber.Receive(t.Context())
	require.NoError(t, err)
	firstUserID, secondUserID := uuid.New(), uuid.New()
	broker.PublishRevocation(firstUserID)
	broker.PublishRevocation(secondUserID)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.NoError(t, broker.Run(ctx))

	message, err := subscriber.ReceiveTimeout(t.Context(), time.Minute)
	require.NoError(t, err)
	payload := message.(*redis.Message).Payload
	require.Contains(t, payload, firstUserID.String())
	require.Contains(t, payload, secondUserID.String())
}
