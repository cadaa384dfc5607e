// Package share implements links to snapshots of library items.
package share

import (
	"crypto/rand"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

const (
	codeLength      = 10
	shareLifetime   = 30 * 24 * time.Hour
	maxActiveShares = 200
)

var (
	codePattern = regexp.MustCompile(`^[A-Za-z2-7]{10}$`)

	errUnavailable  = problem.New(openapi.ProblemCodeShareUnavailable, "code is revoked, expired or unknown")
	errNotOwned     = problem.New(openapi.ProblemCodeNotFound, "caller has no share with this code")
	errLimitReached = problem.New(openapi.ProblemCodeShareLimitReached, "user has %d active shares", maxActiveShares)
)

type share struct {
	Code     string `gorm:"primaryKey"`
	OwnerID  uuid.UUID
	ItemType openapi.ShareItemType
	Name     string
	// Snapshot is NULL once the share is revoked.
	Snapshot  openapi.Snapshot `gorm:"serializer:json"`
	Revoked   bool
	OpenCount int
	CreatedAt time.Time
	ExpiresAt time.Time
}

// generateCode returns 50 random bits in base32.
func generateCode() string {
	return rand.Text()[:codeLength]
}

func normalizeCode(text string) (code string, isValid bool) {
	return strings.ToUpper(text), codePattern.MatchString(text)
}
