package httpserver

import (
	"net/http"
	"strings"

	"github.com/labstack/echo/v4"
)

// jsonBinder binds JSON request bodies. Echo's default binder also parses XML, form and multipart bodies.
type jsonBinder struct{}

func (jsonBinder) Bind(target any, c echo.Context) error {
	if !strings.HasPrefix(c.Request().Header.Get(echo.HeaderContentType), echo.MIMEApplicationJSON) {
		return newInvalidRequest(http.StatusUnsupportedMediaType, "Content-Type must be application/json")
	}
	return new(echo.DefaultBinder).BindBody(c, target)
}
