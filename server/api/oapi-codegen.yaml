package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
output-options:
  # The WebSocket message schemas belong to no operation.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
