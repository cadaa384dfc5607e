// Package server wires the feature packages into one program that cmd/server and the tests run.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dayplate/api/internal/account"
	"dayplate/api/internal/config"
	"dayplate/api/internal/database"
	"dayplate/api/internal/health"
	"dayplate/api/internal/httpserver"
	"dayplate/api/internal/jobs"
	"dayplate/api/internal/mail"
	"dayplate/api/internal/recordsync"
	"dayplate/api/internal/share"
	"dayplate/api/internal/syncevents"
)

const shutdownTimeout = 15 * time.Second

// Options holds the configuration and the values that differ between production and tests.
type Options struct {
	Config     config.Config
	Logger     *slog.Logger
	Now        func() time.Time
	BcryptCost int
	// PurgeSchedule is a cron expression.
	PurgeSchedule string
	// SessionCheckInterval is the interval at which each WebSocket verifies its session.
	SessionCheckInterval time.Duration
}

// Server is one instance of the API.
type Server struct {
	db         *gorm.DB
	redis      *redis.Client
	httpServer *http.Server
	broker     *syncevents.Broker
	sockets    *syncevents.Handler
	worker     jobs.Worker
}

// The aliases give the embedded fields of operations distinct names.
type (
	accountHandler = account.Handler
	healthHandler  = health.Handler
	shareHandler   = share.Handler
	syncHandler    = recordsync.Handler
)

// operations implements openapi.StrictServerInterface.
type operations struct {
	*accountHandler
	*healthHandler
	*shareHandler
	*syncHandler
}

// New connects to PostgreSQL and applies pending migrations. It does not require Redis or SMTP to be reachable.
func New(ctx context.Context, options Options) (*Server, error) {
	settings := options.Config
	db, err := database.Open(ctx, settings.Database, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	redisOptions := *settings.Redis
	redisOptions.ContextTimeoutEnabled = true
	// Commands are retried already. Retrying each dial too would delay a 503 and shutdown while Redis is down.
	redisOptions.DialerRetries = 1
	s := &Server{db: db, redis: redis.NewClient(&redisOptions)}

	// Servers that share a Redis but not a database must not receive each other's jobs and events.
	namespace := settings.Database.Database
	s.broker = syncevents.NewBroker(s.redis, namespace, options.Logger)
	accounts, err := account.NewService(account.Options{
		DB:          db,
		SigningKey:  settings.JWTSigningKey,
		BcryptCost:  options.BcryptCost,
		Now:         options.Now,
		Revocations: s.broker,
		ResetQueue:  jobs.NewQueue(s.redis, namespace),
		ResetMailer: mail.NewSender(settings.SMTP),
	})
	if err != nil {
		return nil, errors.Join(err, s.closeConnections())
	}
	records := recordsync.NewStore(db)
	shares := share.NewStore(db, options.Now)

	s.sockets = syncevents.NewHandler(syncevents.Options{
		Broker:               s.broker,
		Accounts:             accounts,
		Records:              records,
		AllowedOrigins:       append([]string{settings.PublicURL}, settings.CORSAllowedOrigins...),
		SessionCheckInterval: options.SessionCheckInterval,
	})
	s.httpServer = httpserver.New(httpserver.Options{
		Config:     settings,
		Logger:     options.Logger,
		Accounts:   accounts,
		SyncEvents: s.sockets.SubscribeToSyncEvents,
		Operations: operations{
			account.NewHandler(accounts),
			health.NewHandler(db),
			share.NewHandler(shares, settings.PublicURL, settings.AppLinks),
			recordsync.NewHandler(records, s.broker),
		},
	})
	s.worker = jobs.Worker{
		Redis:         redisOptions,
		QueueName:     namespace,
		PurgeSchedule: options.PurgeSchedule,
		Accounts:      accounts,
		Shares:        shares,
		Logger:        options.Logger,
	}
	return s, nil
}

// Run serves on listener until ctx is canceled. It then finishes active requests and jobs, closes the WebSockets and
// releases all connections.
func (s *Server) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	// The broker outlives ctx, so that pushes that finish during shutdown still notify other instances.
	brokerContext, stopBroker := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error { return s.broker.Run(brokerContext) })
	group.Go(func() error { return s.worker.Run(ctx) })
	group.Go(func() error {
		if err := s.httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})

	<-ctx.Done()
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	shutdownError := s.httpServer.Shutdown(shutdownContext)
	s.sockets.Close()
	stopBroker()
	return errors.Join(shutdownError, s.httpServer.Close(), group.Wait(), s.closeConnections())
}

func (s *Server) closeConnections() error {
	return errors.Join(s.redis.Close(), database.Close(s.db))
}
