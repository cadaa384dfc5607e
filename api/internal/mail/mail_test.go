package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/config"
	"dayplate/api/internal/mail"
)

func TestTLSModesSendNothingToPlaintextServer(t *testing.T) {
	inbox, err := apitest.StartInbox()
	require.NoError(t, err)
	defer inbox.Close()
	recipient := apitest.GenerateEmail()

	for mode, expectedError := range map[config.TLSMode]string{
		config.TLSModeStartTLS: "does not support STARTTLS",
		config.TLSModeImplicit: "TLS handshake",
	} {
		smtp := config.SMTP{Host: apitest.LoopbackHost, Port: inbox.Port, TLSMode: mode, From: "mail@dayplate.test"}

		err := mail.NewSender(smtp).SendResetCode(t.Context(), recipient, "123456", time.Minute)

		require.ErrorContains(t, err, expectedError)
		require.Empty(t, inbox.ListCodes(recipient))
	}
}
