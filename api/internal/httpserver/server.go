// Package httpserver configures Echo: routes, authentication, limits, logging and problem responses.
package httpserver

import (
	"compress/gzip"
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"dayplate/api/internal/account"
	"dayplate/api/internal/config"
	"dayplate/api/internal/openapi"
)

const (
	maxBodySize        = "2MiB"
	maxHeaderBytes     = 32 << 10
	minCompressedBytes = 1024

	readHeaderTimeout = 10 * time.Second
	requestTimeout    = 30 * time.Second
	writeTimeout      = 60 * time.Second
	idleTimeout       = 120 * time.Second
	preflightMaxAge   = 2 * time.Hour
)

// Options holds the dependencies of the HTTP server.
type Options struct {
	Config     config.Config
	Logger     *slog.Logger
	Accounts   *account.Service
	Operations openapi.StrictServerInterface
	SyncEvents echo.HandlerFunc
}

// New returns a server that is not listening yet.
func New(options Options) *http.Server {
	router := echo.New()
	router.Binder = jsonBinder{}
	router.HTTPErrorHandler = writeProblem
	router.IPExtractor = newIPExtractor(options.Config.TrustedProxies)
	router.Use(assignRequestID, logRequests(options.Logger), recoverPanics(), setResponseHeaders)
	// Echo's CORS middleware treats an empty list as "*".
	if origins := options.Config.CORSAllowedOrigins; len(origins) > 0 {
		router.Use(middleware.CORSWithConfig(middleware.CORSConfig{
			AllowOrigins:  origins,
			ExposeHeaders: []string{echo.HeaderRetryAfter, echo.HeaderXRequestID},
			MaxAge:        int(preflightMaxAge.Seconds()),
		}))
	}
	router.Use(middleware.BodyLimit(maxBodySize), middleware.ContextTimeout(requestTimeout), reportDisconnection)

	router.GET("/sync/events", options.SyncEvents)
	openapi.RegisterHandlersWithOptions(router, openapi.NewStrictHandler(options.Operations, nil),
		openapi.RegisterHandlersOptions{OperationMiddlewares: buildOperationMiddlewares(options)})

	return &http.Server{
		Handler:           router,
		MaxHeaderBytes:    maxHeaderBytes,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(options.Logger.Handler(), slog.LevelWarn),
	}
}

// buildOperationMiddlewares returns the middleware by operation id. Every operation requires a token unless
// openapi.yaml gives it `security: []`, and the token is verified before the body is read.
func buildOperationMiddlewares(options Options) map[string][]echo.MiddlewareFunc {
	middlewares := map[string][]echo.MiddlewareFunc{}
	limitUser := limitRate(options.Config.APIRequestsPerMinute, getUserKey)
	for _, path := range openapi.MustGetSpec().Paths.Map() {
		for _, operation := range path.Operations() {
			if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
				middlewares[operation.OperationID] = []echo.MiddlewareFunc{requireSession(options.Accounts), limitUser}
			}
		}
	}
	limitAddress := limitRate(options.Config.AuthRequestsPerMinute, getAddressKey)
	for _, operationID := range []string{"signUp", "logIn", "requestPasswordReset", "confirmPasswordReset"} {
		middlewares[operationID] = append(middlewares[operationID], limitAddress)
	}
	compress := middleware.GzipWithConfig(middleware.GzipConfig{Level: gzip.BestSpeed, MinLength: minCompressedBytes})
	middlewares["pullChanges"] = append(middlewares["pullChanges"], compress)
	return middlewares
}
