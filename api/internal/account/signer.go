package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// signer holds every use of JWT_SIGNING_KEY.
type signer struct {
	key []byte
	now func() time.Time
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

func (s signer) signToken(current session) (string, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   current.UserID.String(),
			IssuedAt:  jwt.NewNumericDate(s.now()),
			ExpiresAt: jwt.NewNumericDate(current.ExpiresAt),
		},
		SessionID: current.ID,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.key)
}

// parseToken verifies the signature and expiry of token. It does not check that the session still exists.
func (s signer) parseToken(token string) (Caller, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.key, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
	if err != nil {
		return Caller{}, err
	}
	userID, err := uuid.Parse(claims.Subject)
	return Caller{UserID: userID, SessionID: claims.SessionID}, err
}

func (s signer) hashEmail(email string) []byte {
	return s.computeHMAC("email:" + email)
}

func (s signer) hashResetCode(resetID uuid.UUID, code string) []byte {
	return s.computeHMAC("reset:" + resetID.String() + ":" + code)
}

// computeHMAC requires a message with a "purpose:" prefix. The signed part of a JWT has no colon, so the result is
// never a valid token signature.
func (s signer) computeHMAC(message string) []byte {
	mac := hmac.New(sha256.New, s.key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
