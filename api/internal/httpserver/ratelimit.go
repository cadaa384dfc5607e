package httpserver

import (
	"net"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"golang.org/x/time/rate"

	"dayplate/api/internal/account"
	"dayplate/api/internal/problem"
)

// ipv6SubscriberMask selects the /64 network, within which one client can choose any address.
var ipv6SubscriberMask = net.CIDRMask(64, 128)

// limitRate keeps one in-memory token bucket per key, with a capacity and a refill rate of requestsPerMinute.
func limitRate(requestsPerMinute int, getKey func(echo.Context) string) echo.MiddlewareFunc {
	refillInterval := time.Minute / time.Duration(requestsPerMinute)
	buckets := middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
		Rate:  rate.Every(refillInterval),
		Burst: requestsPerMinute,
	})
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Store:               buckets,
		IdentifierExtractor: func(c echo.Context) (string, error) { return getKey(c), nil },
		DenyHandler:         func(echo.Context, string, error) error { return problem.NewRateLimited(refillInterval) },
	})
}

func getUserKey(c echo.Context) string {
	return account.MustGetCaller(c.Request().Context()).UserID.String()
}

func getAddressKey(c echo.Context) string {
	address := net.ParseIP(c.RealIP())
	if address.To4() == nil {
		address = address.Mask(ipv6SubscriberMask)
	}
	return address.String()
}

// newIPExtractor accepts X-Forwarded-For only from trustedProxies. By default Echo trusts every private network.
func newIPExtractor(trustedProxies []*net.IPNet) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, network := range trustedProxies {
		options = append(options, echo.TrustIPRange(network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
