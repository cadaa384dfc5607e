# Run from the repository root. tools/go.mod pins the version.
#   go -C api tool -modfile=tools/go.mod golangci-lint run
version: "2"
run:
  build-tags: [faults]
linters:
  default: standard
  enable:
    - errorlint
    - gocritic
    - lll
    - misspell
    - modernize
    - revive
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    lll:
      line-length: 120
    thelper:
      tb:
        name: false
  exclusions:
    presets: [comments, std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [dayplate]
