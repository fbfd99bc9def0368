openapi: 3.0.3
info:
  title: Sorrel API
  version: 1.0.0
  description: Every path is listed here and defined in its feature's file under openapi/.
security:
  - bearerAuth: []
paths:
  /health:
    $ref: openapi/health.yaml#/paths/health
  /auth/anonymous:
    $ref: openapi/accounts.yaml#/paths/anonymous
  /me:
    $ref: openapi/accounts.yaml#/paths/me
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
