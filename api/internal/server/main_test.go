package server_test

import (
	"errors"
	"fmt"
	"os"
	"testing"

	"github.com/redis/go-redis/v9/logging"

	"dayplate/api/internal/apitest"
)

// sharedServer is an unauthenticated client of the instance used by tests that need no deployment of their own.
var sharedServer apitest.Client

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) error {
	// The outage tests would print one line per refused connection.
	logging.Disable()
	shared, err := createDeployment()
	if err != nil {
		return err
	}
	instance, err := shared.launchInstance()
	if err == nil {
		sharedServer = instance.client
		m.Run()
	}
	return errors.Join(err, shared.Close())
}
