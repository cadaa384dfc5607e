// Command server runs the Dayplate API. docs/deployment.md describes its environment variables.
//
// Usage:
//
//	server              serve until SIGINT or SIGTERM
//	server reset-epoch  invalidate all cursors, sessions and shares after a backup was restored
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"slices"
	"strconv"
	"syscall"
	"time"

	"github.com/redis/go-redis/v9"

	"dayplate/api/internal/config"
	"dayplate/api/internal/server"
)

const (
	bcryptCost           = 11
	purgeSchedule        = "@hourly"
	sessionCheckInterval = 5 * time.Minute
)

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	isResetEpoch := slices.Equal(arguments, []string{"reset-epoch"})
	if len(arguments) > 0 && !isResetEpoch {
		return errors.New("usage: server [reset-epoch]")
	}
	settings, err := config.Load(os.Getenv)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(redisLogger{logger})
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if isResetEpoch {
		return resetEpoch(ctx, settings, logger)
	}
	return serveAPI(ctx, settings, logger)
}

func resetEpoch(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	if err := server.ResetEpoch(ctx, settings); err != nil {
		return err
	}
	logger.Info("epoch reset; all cursors, sessions and shares are invalid")
	return nil
}

func serveAPI(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	instance, err := server.New(ctx, server.Options{
		Config:               settings,
		Logger:               logger,
		Now:                  time.Now,
		BcryptCost:           bcryptCost,
		PurgeSchedule:        purgeSchedule,
		SessionCheckInterval: sessionCheckInterval,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)))
	if err != nil {
		return fmt.Errorf("bind HOST and PORT: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return instance.Run(ctx, listener)
}

// redisLogger sends go-redis's messages to slog. They repeat errors that its callers log, so their level is debug.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}
