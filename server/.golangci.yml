version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - nilerr
    - rowserrcheck
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test', '!**/internal/**/*test/*.go']
          deny:
            - pkg: swoop/dev
              desc: production code never imports dev tooling
        domain:
          files: ['**/server/internal/**', '!**/internal/httpapi/**', '!**/internal/app/**', '!$test']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi depends on Gin
            - pkg: swoop/internal/httpapi
              desc: httpapi imports the domain packages, not the reverse
            - pkg: swoop/internal/app$
              desc: app imports the domain packages, not the reverse
        pure:
          files: ['**/internal/headline/**', '**/internal/cluster/**']
          deny:
            - pkg: gorm.io/gorm
              desc: headline analysis and clustering do no I/O
            - pkg: net/http
              desc: headline analysis and clustering do no I/O
  exclusions:
    presets:
      - std-error-handling
formatters:
  enable:
    - gofmt
