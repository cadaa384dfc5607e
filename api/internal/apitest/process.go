package apitest

import (
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"time"
)

// LoopbackHost is the address of every server that tests and benchmarks start.
const LoopbackHost = "127.0.0.1"

const (
	retryTimeout  = time.Minute
	retryInterval = 20 * time.Millisecond
)

// ListenOnLoopback listens on a free TCP port.
func ListenOnLoopback() (net.Listener, error) {
	return net.Listen("tcp", net.JoinHostPort(LoopbackHost, "0"))
}

// FindFreePort returns a loopback port that was free when it was checked.
func FindFreePort() (string, error) {
	listener, err := ListenOnLoopback()
	if err != nil {
		return "", err
	}
	_, port, err := net.SplitHostPort(listener.Addr().String())
	return port, errors.Join(err, listener.Close())
}

// RetryUntilSuccess calls operation until it returns nil. After one minute it returns the last error.
func RetryUntilSuccess(operation func() error) error {
	deadline := time.Now().Add(retryTimeout)
	for {
		if err := operation(); err == nil || time.Now().After(deadline) {
			return err
		}
		time.Sleep(retryInterval)
	}
}

// ServerProcess runs cmd/server as a child process. It can be started again on the same port.
type ServerProcess struct {
	// Client has no token.
	Client      Client
	executable  string
	environment []string
	logOutput   io.Writer
	command     *exec.Cmd
}

// BuildServerProcess compiles the server into outputDirectory and selects its port. A nil logOutput discards the log.
func BuildServerProcess(outputDirectory string, variables Variables, logOutput io.Writer) (*ServerProcess, error) {
	executable := filepath.Join(outputDirectory, "server")
	output, err := exec.Command("go", "build", "-o", executable, "dayplate/api/cmd/server").CombinedOutput()
	if err != nil {
		return nil, fmt.Errorf("build server: %w\n%s", err, output)
	}
	port, err := FindFreePort()
	if err != nil {
		return nil, err
	}
	environment := []string{"PORT=" + port}
	for name, value := range variables {
		environment = append(environment, name+"="+value)
	}
	client := Client{BaseURL: "http://" + net.JoinHostPort(LoopbackHost, port)}
	return &ServerProcess{Client: client, executable: executable, environment: environment, logOutput: logOutput}, nil
}

// Start starts the process and waits until /readyz succeeds.
func (p *ServerProcess) Start() error {
	p.command = exec.Command(p.executable)
	p.command.Env, p.command.Stdout, p.command.Stderr = p.environment, p.logOutput, os.Stderr
	if err := p.command.Start(); err != nil {
		return err
	}
	err := RetryUntilSuccess(func() error { return p.Client.CallAPI(http.MethodGet, "/readyz", nil, nil) })
	if err != nil {
		p.Kill()
	}
	return err
}

// PID returns the id of the running process.
func (p *ServerProcess) PID() int {
	return p.command.Process.Pid
}

// Stop sends signal and waits. It returns an error unless the process exits with status 0.
func (p *ServerProcess) Stop(signal os.Signal) error {
	return errors.Join(p.command.Process.Signal(signal), p.command.Wait())
}

// Kill sends SIGKILL, if the process is still running, and waits.
func (p *ServerProcess) Kill() {
	_ = p.Stop(os.Kill)
}
