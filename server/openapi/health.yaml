paths:
  health:
    get:
      operationId: getHealth
      summary: Report whether this process can reach its database.
      security: []
      responses:
        '200':
          description: The process is ready for traffic.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                additionalProperties: false
                properties:
                  status: { type: string, enum: [ok] }
        default:
          $ref: common.yaml#/components/responses/Error
