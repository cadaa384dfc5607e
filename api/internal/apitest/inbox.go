package apitest

import (
	"crypto/tls"
	"io"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"sync"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

var resetCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// Inbox is an in-process SMTP server that collects reset codes.
type Inbox struct {
	server *smtp.Server
	Port   int

	mutex            sync.Mutex
	codesByRecipient map[string][]string
	rejectsNextMail  bool
}

// InboxOptions configures TLS and authentication. The zero value disables both.
type InboxOptions struct {
	// TLSConfig enables STARTTLS, or implicit TLS if UsesImplicitTLS is set. A login then requires TLS.
	TLSConfig       *tls.Config
	UsesImplicitTLS bool
	// A non-empty Username makes a PLAIN login mandatory.
	Username string
	Password string
}

// StartInbox listens on a free loopback port.
func StartInbox(options InboxOptions) (*Inbox, error) {
	listener, err := ListenOnLoopback()
	if err != nil {
		return nil, err
	}
	if options.UsesImplicitTLS {
		listener = tls.NewListener(listener, options.TLSConfig)
	}
	inbox := &Inbox{Port: listener.Addr().(*net.TCPAddr).Port, codesByRecipient: map[string][]string{}}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox, options: options}, nil
	}))
	inbox.server.TLSConfig = options.TLSConfig
	inbox.server.AllowInsecureAuth = options.TLSConfig == nil
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// Close stops the server.
func (i *Inbox) Close() error {
	return i.server.Close()
}

// ListCodes returns the code of each mail to recipient, oldest first.
func (i *Inbox) ListCodes(recipient string) []string {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clone(i.codesByRecipient[recipient])
}

// RejectNextMail answers the next RCPT command with a temporary failure that quotes the address.
func (i *Inbox) RejectNextMail() {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.rejectsNextMail = true
}

type smtpSession struct {
	inbox           *Inbox
	options         InboxOptions
	isAuthenticated bool
	recipient       string
}

func (s *smtpSession) Reset()                   {}
func (s *smtpSession) Logout() error            { return nil }
func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.isAuthenticated = username == s.options.Username && password == s.options.Password
		if !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.options.Username != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	if s.inbox.rejectsNextMail {
		s.inbox.rejectsNextMail = false
		return &smtp.SMTPError{Code: 451, Message: recipient + " is temporarily unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	codes := s.inbox.codesByRecipient
	codes[s.recipient] = append(codes[s.recipient], string(resetCodePattern.Find(body)))
	return nil
}
