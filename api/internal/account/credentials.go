package account

import (
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

const (
	maxEmailLength    = 254
	minPasswordLength = 8
	// bcrypt ignores the bytes after this limit.
	maxPasswordBytes = 72
)

// normalizeEmail returns the form in which an address is stored and compared, or invalid_email.
func normalizeEmail(text string) (string, error) {
	email := norm.NFC.String(strings.ToLower(strings.TrimSpace(text)))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || utf8.RuneCountInString(email) > maxEmailLength {
		return "", problem.New(openapi.ProblemCodeInvalidEmail,
			"email must be one address of at most %d characters", maxEmailLength)
	}
	return email, nil
}

// hashPassword returns the bcrypt hash of a new password, or invalid_password.
func hashPassword(password string, cost int) (string, error) {
	normalized := normalizePassword(password)
	if utf8.RuneCountInString(password) < minPasswordLength || len(normalized) > maxPasswordBytes {
		return "", problem.New(openapi.ProblemCodeInvalidPassword,
			"password must have at least %d characters and at most %d bytes", minPasswordLength, maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword(normalized, cost)
	return string(hash), err
}

func verifyPassword(password, hash string) bool {
	normalized := normalizePassword(password)
	return len(normalized) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(hash), normalized) == nil
}

// normalizePassword applies NFC, because keyboards differ in whether they emit an accent as a combining character.
func normalizePassword(password string) []byte {
	return norm.NFC.Bytes([]byte(password))
}
