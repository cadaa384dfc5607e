package httpserver

import (
	"errors"
	"math"
	"net/http"
	"os"
	"strconv"

	"github.com/labstack/echo/v4"

	"dayplate/api/internal/database"
	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

var errInternal = problem.New(openapi.ProblemCodeInternalError, "internal server error")

// writeProblem is the only function that writes an error response.
func writeProblem(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	failure := convertError(err)
	header := c.Response().Header()
	header.Set(echo.HeaderContentType, "application/problem+json")
	if failure.RetryAfter > 0 {
		header.Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(failure.RetryAfter.Seconds()))))
	}
	if failure.Status == http.StatusUnauthorized {
		header.Set(echo.HeaderWWWAuthenticate, "Bearer")
	}
	// The write fails only if the client has disconnected.
	_ = c.JSON(failure.Status, failure.Body())
}

func convertError(err error) *problem.Error {
	if failure, ok := errors.AsType[*problem.Error](err); ok {
		return failure
	}
	if echoError, ok := errors.AsType[*echo.HTTPError](err); ok {
		return convertEchoError(echoError)
	}
	if database.IsTransient(err) {
		return problem.NewUnavailable(err)
	}
	return errInternal
}

func convertEchoError(err *echo.HTTPError) *problem.Error {
	switch {
	case err.Code == http.StatusNotFound:
		return problem.New(openapi.ProblemCodeNotFound, "path does not exist")
	case err.Code == http.StatusMethodNotAllowed:
		return problem.New(openapi.ProblemCodeMethodNotAllowed, "path does not support this method")
	case err.Code == http.StatusRequestEntityTooLarge:
		return problem.New(openapi.ProblemCodePayloadTooLarge, "request body exceeds %s", maxBodySize)
	case err.Code == http.StatusServiceUnavailable:
		return problem.NewUnavailable(err)
	case err.Code >= http.StatusInternalServerError:
		return errInternal
	case errors.Is(err, os.ErrDeadlineExceeded):
		// Echo reports a slow upload as 400, which clients do not retry.
		return newInvalidRequest(http.StatusRequestTimeout, "timeout while reading the request body")
	default:
		return newInvalidRequest(err.Code, err.Message)
	}
}

func newInvalidRequest(status int, detail any) *problem.Error {
	failure := problem.New(openapi.ProblemCodeInvalidRequest, "%v", detail)
	failure.Status = status
	return failure
}
