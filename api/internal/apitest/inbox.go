package apitest

import (
	"io"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"sync"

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

// StartInbox listens on a free loopback port.
func StartInbox() (*Inbox, error) {
	listener, err := ListenOnLoopback()
	if err != nil {
		return nil, err
	}
	inbox := &Inbox{Port: listener.Addr().(*net.TCPAddr).Port, codesByRecipient: map[string][]string{}}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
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
	inbox     *Inbox
	recipient string
}

func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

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
