package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"regexp"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const minSigningKeyBytes = 32

var (
	hostnamePattern    = regexp.MustCompile(`^[\w.-]+$`)
	appleAppIDPattern  = regexp.MustCompile(`^[A-Z0-9]{10}(\.[A-Za-z0-9-]+)+$`)
	packageNamePattern = regexp.MustCompile(`^[A-Za-z]\w*(\.[A-Za-z]\w*)+$`)
	fingerprintPattern = regexp.MustCompile(`^[[:xdigit:]]{2}(:[[:xdigit:]]{2}){31}$`)
	defaultPorts       = map[string]string{"http": ":80", "https": ":443"}
)

// A parser's error message continues the variable's name. It never includes text, which can hold a secret.
type parser[T any] func(text string) (T, error)

func newListParser[T any](parseItem parser[T]) parser[[]T] {
	return func(text string) ([]T, error) {
		var items []T
		for index, field := range strings.Fields(strings.ReplaceAll(text, ",", " ")) {
			item, err := parseItem(field)
			if err != nil {
				return nil, fmt.Errorf("item %d %w", index+1, err)
			}
			items = append(items, item)
		}
		return items, nil
	}
}

func parseDatabaseURL(text string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(text)
	if err != nil || config.Database == "" {
		return nil, errors.New("must have the form postgres://user:password@host:5432/database")
	}
	return config, nil
}

func parseRedisURL(text string) (*redis.Options, error) {
	options, err := redis.ParseURL(text)
	if err != nil {
		return nil, errors.New("must have the form redis://host:6379")
	}
	return options, nil
}

func parseSigningKey(text string) ([]byte, error) {
	if len(text) < minSigningKeyBytes {
		return nil, fmt.Errorf("must be at least %d bytes long", minSigningKeyBytes)
	}
	return []byte(text), nil
}

func parseHost(text string) (string, error) {
	if net.ParseIP(text) == nil && !hostnamePattern.MatchString(text) {
		return "", errors.New("must be a hostname or an IP address, without a scheme or port")
	}
	return text, nil
}

func parsePort(text string) (int, error) {
	port, err := strconv.ParseUint(text, 10, 16)
	if err != nil || port == 0 {
		return 0, errors.New("must be an integer from 1 to 65535")
	}
	return int(port), nil
}

func parsePositiveInteger(text string) (int, error) {
	value, err := strconv.Atoi(text)
	if err != nil || value < 1 {
		return 0, errors.New("must be a positive integer")
	}
	return value, nil
}

// parseOrigin returns the origin as a browser serializes it: lowercase, without a default port or a trailing slash.
func parseOrigin(text string) (string, error) {
	origin := strings.TrimSuffix(strings.ToLower(text), "/")
	parsed, err := url.Parse(origin)
	if err != nil || defaultPorts[parsed.Scheme] == "" || parsed.Host == "" || origin != parsed.Scheme+"://"+parsed.Host {
		return "", errors.New("must be an http or https origin without a path, such as https://example.com")
	}
	return strings.TrimSuffix(origin, defaultPorts[parsed.Scheme]), nil
}

func parseNetwork(text string) (*net.IPNet, error) {
	if address, err := netip.ParseAddr(text); err == nil {
		text = netip.PrefixFrom(address, address.BitLen()).String()
	}
	_, network, err := net.ParseCIDR(text)
	if err != nil {
		return nil, errors.New("must be an IP address or a CIDR range")
	}
	return network, nil
}

func parseLogLevel(text string) (slog.Level, error) {
	var level slog.Level
	if level.UnmarshalText([]byte(text)) != nil {
		return 0, errors.New("must be debug, info, warn or error")
	}
	return level, nil
}

func parseTLSMode(text string) (TLSMode, error) {
	switch mode := TLSMode(strings.ToLower(text)); mode {
	case TLSModeStartTLS, TLSModeImplicit, TLSModeNone:
		return mode, nil
	default:
		return "", errors.New("must be starttls, tls or none")
	}
}

func parseMailbox(text string) (string, error) {
	if _, err := mail.ParseAddress(text); err != nil {
		return "", errors.New("must be an email address, such as Dayplate <mail@example.com>")
	}
	return text, nil
}

func parseAppleAppID(text string) (string, error) {
	if !appleAppIDPattern.MatchString(text) {
		return "", errors.New("must be a team id and a bundle id, such as ABCDE12345.app.dayplate")
	}
	return text, nil
}

func parsePackageName(text string) (string, error) {
	if !packageNamePattern.MatchString(text) {
		return "", errors.New("must be a package name, such as app.dayplate")
	}
	return text, nil
}

func parseFingerprint(text string) (string, error) {
	if !fingerprintPattern.MatchString(text) {
		return "", errors.New("must be a SHA-256 fingerprint: 32 hexadecimal bytes separated by colons")
	}
	return strings.ToUpper(text), nil
}
