package: openapi
output: openapi.gen.go
generate:
  models: true
  echo-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
  preserve-original-operation-id-casing-in-embedded-spec: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  # A strict handler has no access to the connection, which a WebSocket upgrade needs.
  exclude-operation-ids: [subscribeToSyncEvents]
  overlay:
    path: go-types.overlay.yaml
