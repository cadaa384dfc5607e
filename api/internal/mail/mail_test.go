// This setting makes the roots that TestMain installs replace the system's.
//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/config"
	"dayplate/api/internal/mail"
)

const (
	recipient = "user@example.test"
	resetCode = "123456"
	username  = "dayplate"
	password  = "smtp password"
)

// serverTLSConfig has a trusted certificate for apitest.LoopbackHost, which is not valid for the name localhost.
var serverTLSConfig *tls.Config

func TestMain(m *testing.M) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	serverTLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	x509.SetFallbackRoots(roots)
	m.Run()
}

// startInbox returns an inbox that uses mode and requires a login, and the settings that it accepts.
func startInbox(t *testing.T, mode config.TLSMode) (*apitest.Inbox, config.SMTP) {
	t.Helper()
	options := apitest.InboxOptions{Username: username, Password: password}
	if mode != config.TLSModeNone {
		options.TLSConfig, options.UsesImplicitTLS = serverTLSConfig, mode == config.TLSModeImplicit
	}
	inbox, err := apitest.StartInbox(options)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, inbox.Close()) })
	return inbox, config.SMTP{
		Host:     apitest.LoopbackHost,
		Port:     inbox.Port,
		Username: username,
		Password: password,
		TLSMode:  mode,
		From:     "mail@dayplate.test",
	}
}

func sendResetCode(t *testing.T, settings config.SMTP) error {
	t.Helper()
	return mail.NewSender(settings).SendResetCode(t.Context(), recipient, resetCode, time.Minute)
}

func TestSenderLogsInAndDeliversInEachTLSMode(t *testing.T) {
	for _, mode := range []config.TLSMode{config.TLSModeStartTLS, config.TLSModeImplicit, config.TLSModeNone} {
		t.Run(string(mode), func(t *testing.T) {
			inbox, settings := startInbox(t, mode)

			require.NoError(t, sendResetCode(t, settings))

			require.Equal(t, []string{resetCode}, inbox.ListCodes(recipient))
		})
	}
}

func TestLoginErrorNamesStatusWithoutPassword(t *testing.T) {
	_, settings := startInbox(t, config.TLSModeStartTLS)
	settings.Password = "another password"

	err := sendResetCode(t, settings)

	require.ErrorContains(t, err, "535")
	require.NotContains(t, err.Error(), settings.Password)
}

func TestTLSModesRejectCertificateOfAnotherHost(t *testing.T) {
	for _, mode := range []config.TLSMode{config.TLSModeStartTLS, config.TLSModeImplicit} {
		inbox, settings := startInbox(t, mode)
		settings.Host = "localhost"

		require.ErrorContains(t, sendResetCode(t, settings), "failed to verify certificate")
		require.Empty(t, inbox.ListCodes(recipient))
	}
}

func TestTLSModesSendNothingToPlaintextServer(t *testing.T) {
	inbox, settings := startInbox(t, config.TLSModeNone)

	for mode, expectedError := range map[config.TLSMode]string{
		config.TLSModeStartTLS: "does not support STARTTLS",
		config.TLSModeImplicit: "TLS handshake",
	} {
		settings.TLSMode = mode

		require.ErrorContains(t, sendResetCode(t, settings), expectedError)
		require.Empty(t, inbox.ListCodes(recipient))
	}
}
