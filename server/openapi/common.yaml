components:
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
  schemas:
    ErrorBody:
      type: object
      required: [error]
      additionalProperties: false
      properties:
        error:
          type: object
          required: [code, message]
          additionalProperties: false
          properties:
            code:
              type: string
              description: A stable identifier from src/errors.js.
            message:
              type: string
              description: Technical text for developers. Clients word their own messages.
            details:
              type: object
              additionalProperties: true
