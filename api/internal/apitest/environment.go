// Package apitest holds what the integration tests, the fault test and the benchmark share: temporary databases, an
// SMTP inbox, server processes, an HTTP client and sample records.
package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

// PublicURL is the PUBLIC_URL of NewVariables. No request is sent to it.
const PublicURL = "https://dayplate.test"

// The addresses of the services in compose.yaml.
const (
	defaultDatabaseURL = "postgres://postgres:postgres@localhost:5432/dayplate"
	defaultRedisURL    = "redis://localhost:6379"
)

// Variables maps the server's environment variables to their values.
type Variables map[string]string

// NewVariables returns a valid configuration whose rate limits no test or benchmark reaches.
func NewVariables(databaseURL, redisURL string, inbox *Inbox) Variables {
	return Variables{
		"DATABASE_URL":             databaseURL,
		"REDIS_URL":                redisURL,
		"JWT_SIGNING_KEY":          rand.Text() + rand.Text(),
		"HOST":                     LoopbackHost,
		"PUBLIC_URL":               PublicURL,
		"SMTP_HOST":                LoopbackHost,
		"SMTP_PORT":                strconv.Itoa(inbox.Port),
		"SMTP_TLS":                 "none",
		"MAIL_FROM":                "Dayplate <mail@dayplate.test>",
		"AUTH_REQUESTS_PER_MINUTE": "10000000",
		"API_REQUESTS_PER_MINUTE":  "10000000",
	}
}

// Storage is a temporary database on the server at DATABASE_URL, with its job queue at REDIS_URL.
type Storage struct {
	// Name is the name of the database and of the queue.
	Name           string
	DatabaseURL    string
	RedisURL       string
	Redis          *redis.Client
	maintenanceURL string
}

// CreateStorage creates an empty database. It returns an error that names the variable if a service is unreachable.
func CreateStorage(ctx context.Context) (*Storage, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a URL")
	}
	storage := &Storage{
		Name:     "dayplate_test_" + strings.ToLower(rand.Text()),
		RedisURL: cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL),
	}
	databaseURL.Path = "/postgres"
	storage.maintenanceURL = databaseURL.String()
	databaseURL.Path = "/" + storage.Name
	storage.DatabaseURL = databaseURL.String()

	redisOptions, err := redis.ParseURL(storage.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a Redis URL")
	}
	storage.Redis = redis.NewClient(redisOptions)
	if err := storage.Redis.Ping(ctx).Err(); err != nil {
		return nil, fmt.Errorf("connect to Redis at REDIS_URL: %w", err)
	}
	if err := ExecuteSQL(ctx, storage.maintenanceURL, "CREATE DATABASE "+storage.Name); err != nil {
		return nil, fmt.Errorf("create a database in PostgreSQL at DATABASE_URL: %w", err)
	}
	return storage, nil
}

// Close drops the database and deletes the queue's keys.
func (s *Storage) Close() error {
	ctx := context.Background()
	keys, err := s.Redis.Keys(ctx, "asynq:{"+s.Name+"}:*").Result()
	if len(keys) > 0 {
		err = s.Redis.Del(ctx, keys...).Err()
	}
	return errors.Join(
		err,
		s.Redis.SRem(ctx, "asynq:queues", s.Name).Err(),
		s.Redis.Close(),
		ExecuteSQL(ctx, s.maintenanceURL, "DROP DATABASE "+s.Name+" WITH (FORCE)"),
	)
}

// ExecuteSQL runs statements on a new connection.
func ExecuteSQL(ctx context.Context, databaseURL, statements string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statements)
	return errors.Join(err, connection.Close(ctx))
}
