package recordsync

import (
	"strconv"
	"strings"

	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

// Cursor is a position in one user's sequence of changes.
type Cursor struct {
	Epoch   string `json:"epoch"`
	Version int64  `json:"version"`
}

// String returns the opaque form that clients receive.
func (c Cursor) String() string {
	return c.Epoch + "." + strconv.FormatInt(c.Version, 10)
}

// parseCursorVersion returns the version in text, or cursor_invalid unless text is in head's epoch and not after head.
func parseCursorVersion(text string, head Cursor) (int64, error) {
	epoch, versionText, _ := strings.Cut(text, ".")
	version, err := strconv.ParseInt(versionText, 10, 64)
	if err != nil || epoch != head.Epoch || version < 0 || version > head.Version {
		return 0, problem.New(openapi.ProblemCodeCursorInvalid,
			"since is malformed, from another epoch or ahead of the current version")
	}
	return version, nil
}
