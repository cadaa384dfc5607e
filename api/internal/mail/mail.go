// Package mail sends the server's mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"dayplate/api/internal/config"
)

const (
	resetSubject    = "Your Dayplate password reset code"
	resetBodyFormat = `Enter this code in Dayplate to choose a new password:

%s

It works once, for the next %.0f minutes.

If you didn't ask for it, ignore this email. Your password stays the same.
`
)

// Sender opens one SMTP connection per message.
type Sender struct {
	config config.SMTP
}

// NewSender returns a Sender. It does not connect.
func NewSender(smtp config.SMTP) *Sender {
	return &Sender{config: smtp}
}

// SendResetCode mails code to recipient. Its error contains neither value, so it can be logged.
func (s *Sender) SendResetCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(s.config.From); err != nil {
		return fmt.Errorf("set sender from MAIL_FROM: %w", err)
	}
	if message.To(recipient) != nil {
		return errors.New("recipient is not a valid address")
	}
	message.Subject(resetSubject)
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(resetBodyFormat, code, lifetime.Minutes()))

	client, err := gomail.NewClient(s.config.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, message)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		// The text of a SendError lists the recipients.
		return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}

func (s *Sender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.config.Port)}
	authType := gomail.SMTPAuthAutoDiscover
	switch s.config.TLSMode {
	case config.TLSModeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Discovery excludes PLAIN on an unencrypted connection, and a local relay often offers nothing else.
		authType = gomail.SMTPAuthPlainNoEnc
	}
	if s.config.Username == "" {
		return options
	}
	return append(options,
		gomail.WithSMTPAuth(authType), gomail.WithUsername(s.config.Username), gomail.WithPassword(s.config.Password))
}
