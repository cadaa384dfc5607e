package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dayplate/api/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":    "postgres://dayplate:password@database.test/dayplate",
	"REDIS_URL":       "redis://redis.test",
	"JWT_SIGNING_KEY": strings.Repeat("k", 32),
	"PUBLIC_URL":      "https://dayplate.test",
	"SMTP_HOST":       "smtp.test",
	"MAIL_FROM":       "Dayplate <mail@dayplate.test>",
}

func loadConfig(overrides map[string]string) (config.Config, error) {
	variables := maps.Clone(requiredVariables)
	maps.Copy(variables, overrides)
	return config.Load(func(name string) string { return variables[name] })
}

func TestDefaultsRequireTLSAndTrustNoOriginOrProxy(t *testing.T) {
	settings, err := loadConfig(nil)

	require.NoError(t, err)
	require.Equal(t, config.TLSModeStartTLS, settings.SMTP.TLSMode)
	require.Empty(t, settings.CORSAllowedOrigins)
	require.Empty(t, settings.TrustedProxies)
	require.Equal(t, 30, settings.AuthRequestsPerMinute)
	require.Equal(t, 600, settings.APIRequestsPerMinute)
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(func(string) string { return "" })

	for name := range requiredVariables {
		require.ErrorContains(t, err, name+" is required")
	}
}

func TestErrorNamesInvalidVariableWithoutItsValue(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":              "mysql://user:secret@host/database",
		"DATABASE_MAX_CONNECTIONS":  "-1",
		"REDIS_URL":                 "localhost:6380",
		"JWT_SIGNING_KEY":           strings.Repeat("k", 31),
		"HOST":                      "http://localhost",
		"PORT":                      "65536",
		"PUBLIC_URL":                "https://dayplate.test/api",
		"CORS_ALLOWED_ORIGINS":      "https://preview.test,*",
		"TRUSTED_PROXIES":           "10.0.0.0/33",
		"AUTH_REQUESTS_PER_MINUTE":  "0",
		"API_REQUESTS_PER_MINUTE":   "many",
		"LOG_LEVEL":                 "verbose",
		"SMTP_HOST":                 "smtp.test:587",
		"SMTP_PORT":                 "smtp",
		"SMTP_TLS":                  "true",
		"SMTP_USERNAME":             "user-without-password",
		"MAIL_FROM":                 "no-address",
		"APPLE_APP_ID":              "com.example.app",
		"ANDROID_PACKAGE_NAME":      "com.example.app",
		"ANDROID_CERT_FINGERPRINTS": "AB:CD",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := loadConfig(map[string]string{name: value})

			require.ErrorContains(t, err, name)
			require.NotContains(t, err.Error(), value)
		})
	}
}

func TestOriginsAreNormalized(t *testing.T) {
	settings, err := loadConfig(map[string]string{
		"PUBLIC_URL":           " https://Dayplate.test/\n",
		"CORS_ALLOWED_ORIGINS": "http://localhost:8081/, https://preview.test:443,",
	})

	require.NoError(t, err)
	require.Equal(t, "https://dayplate.test", settings.PublicURL)
	require.Equal(t, []string{"http://localhost:8081", "https://preview.test"}, settings.CORSAllowedOrigins)
}
