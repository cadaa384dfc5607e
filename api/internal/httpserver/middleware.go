package httpserver

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"dayplate/api/internal/account"
)

func requireSession(accounts *account.Service) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			caller, err := accounts.Authenticate(request.Context(), getBearerToken(request))
			if err != nil {
				return err
			}
			c.SetRequest(request.WithContext(account.WithCaller(request.Context(), caller)))
			return next(c)
		}
	}
}

func getBearerToken(request *http.Request) string {
	scheme, token, _ := strings.Cut(request.Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// assignRequestID ignores the request's own X-Request-Id, which Echo's middleware would copy to the log.
func assignRequestID(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		c.Response().Header().Set(echo.HeaderXRequestID, rand.Text())
		return next(c)
	}
}

// reportDisconnection returns 408 for a request that failed after its client closed the connection. A canceled query
// would otherwise be logged as a 503, and a truncated body would get a 400, which clients do not retry.
func reportDisconnection(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		err := next(c)
		if err != nil && errors.Is(c.Request().Context().Err(), context.Canceled) && convertError(err) != errInternal {
			return newInvalidRequest(http.StatusRequestTimeout, "connection was closed or timed out")
		}
		return err
	}
}

// logRequests logs the route pattern instead of the URL, which can hold a share code. It omits the text of client
// errors, which can quote the request.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogMethod:    true,
		LogRoutePath: true,
		LogLatency:   true,
		LogError:     true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("requestId", c.Response().Header().Get(echo.HeaderXRequestID)),
				slog.String("method", values.Method),
				slog.String("route", values.RoutePath),
				slog.Int("status", c.Response().Status),
				slog.Int64("durationMs", values.Latency.Milliseconds()),
			}
			if c.Response().Status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", values.Error))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		},
	})
}

func recoverPanics() echo.MiddlewareFunc {
	return middleware.RecoverWithConfig(middleware.RecoverConfig{
		DisableStackAll:     true,
		DisableErrorHandler: true,
		LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
			return fmt.Errorf("panic: %w\n%s", err, stack)
		},
	})
}

func setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		header := c.Response().Header()
		// A phone's HTTP cache would keep pulled records on disk after sign-out.
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		header.Set(echo.HeaderContentSecurityPolicy, "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
		return next(c)
	}
}
