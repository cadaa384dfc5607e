// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

// Config is the validated configuration. docs/deployment.md describes each variable.
type Config struct {
	Database               *pgx.ConnConfig
	DatabaseMaxConnections int
	Redis                  *redis.Options
	JWTSigningKey          []byte
	Host                   string
	Port                   int
	PublicURL              string
	CORSAllowedOrigins     []string
	TrustedProxies         []*net.IPNet
	AuthRequestsPerMinute  int
	APIRequestsPerMinute   int
	LogLevel               slog.Level
	SMTP                   SMTP
	AppLinks               AppLinks
}

// TLSMode is a value of SMTP_TLS.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "tls"
	TLSModeNone     TLSMode = "none"
)

// SMTP configures outgoing mail. An empty Username disables authentication.
type SMTP struct {
	Host     string
	Port     int
	Username string
	Password string
	TLSMode  TLSMode
	From     string
}

// AppLinks identifies the apps that may open share links. An empty value disables that platform's association file.
type AppLinks struct {
	AppleAppID              string
	AndroidPackageName      string
	AndroidCertFingerprints []string
}

// Load reads the configuration through getenv. Its error names every invalid variable and includes no value.
func Load(getenv func(name string) string) (Config, error) {
	env := &environment{getenv: getenv}
	config := Config{
		Database:               readRequired(env, "DATABASE_URL", parseDatabaseURL),
		DatabaseMaxConnections: readOptional(env, "DATABASE_MAX_CONNECTIONS", parsePositiveInteger, 20),
		Redis:                  readRequired(env, "REDIS_URL", parseRedisURL),
		JWTSigningKey:          readRequired(env, "JWT_SIGNING_KEY", parseSigningKey),
		Host:                   readOptional(env, "HOST", parseHost, "0.0.0.0"),
		Port:                   readOptional(env, "PORT", parsePort, 8080),
		PublicURL:              readRequired(env, "PUBLIC_URL", parseOrigin),
		CORSAllowedOrigins:     readOptional(env, "CORS_ALLOWED_ORIGINS", newListParser(parseOrigin), nil),
		TrustedProxies:         readOptional(env, "TRUSTED_PROXIES", newListParser(parseNetwork), nil),
		AuthRequestsPerMinute:  readOptional(env, "AUTH_REQUESTS_PER_MINUTE", parsePositiveInteger, 30),
		APIRequestsPerMinute:   readOptional(env, "API_REQUESTS_PER_MINUTE", parsePositiveInteger, 600),
		LogLevel:               readOptional(env, "LOG_LEVEL", parseLogLevel, slog.LevelInfo),
		SMTP: SMTP{
			Host:     readRequired(env, "SMTP_HOST", parseHost),
			Port:     readOptional(env, "SMTP_PORT", parsePort, 587),
			Username: env.getValue("SMTP_USERNAME"),
			Password: env.getValue("SMTP_PASSWORD"),
			TLSMode:  readOptional(env, "SMTP_TLS", parseTLSMode, TLSModeStartTLS),
			From:     readRequired(env, "MAIL_FROM", parseMailbox),
		},
		AppLinks: AppLinks{
			AppleAppID:              readOptional(env, "APPLE_APP_ID", parseAppleAppID, ""),
			AndroidPackageName:      readOptional(env, "ANDROID_PACKAGE_NAME", parsePackageName, ""),
			AndroidCertFingerprints: readOptional(env, "ANDROID_CERT_FINGERPRINTS", newListParser(parseFingerprint), nil),
		},
	}
	env.requireBothOrNeither("SMTP_USERNAME", "SMTP_PASSWORD")
	env.requireBothOrNeither("ANDROID_PACKAGE_NAME", "ANDROID_CERT_FINGERPRINTS")
	return config, errors.Join(env.errors...)
}

// environment collects the errors of all variables, so that one start reports them together.
type environment struct {
	getenv func(name string) string
	errors []error
}

func (e *environment) getValue(name string) string {
	return strings.TrimSpace(e.getenv(name))
}

func (e *environment) requireBothOrNeither(firstName, secondName string) {
	if (e.getValue(firstName) == "") != (e.getValue(secondName) == "") {
		e.errors = append(e.errors, fmt.Errorf("%s and %s must be set together", firstName, secondName))
	}
}

func readRequired[T any](env *environment, name string, parse parser[T]) T {
	if env.getValue(name) == "" {
		env.errors = append(env.errors, fmt.Errorf("%s is required", name))
	}
	var zero T
	return readOptional(env, name, parse, zero)
}

func readOptional[T any](env *environment, name string, parse parser[T], defaultValue T) T {
	text := env.getValue(name)
	if text == "" {
		return defaultValue
	}
	value, err := parse(text)
	if err != nil {
		env.errors = append(env.errors, fmt.Errorf("%s %w", name, err))
	}
	return value
}
