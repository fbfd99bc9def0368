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
    Uuid:
      type: string
      format: uuid
      # The format alone also accepts a `urn:uuid:` prefix, which PostgreSQL refuses.
      maxLength: 36
    Date:
      type: string
      format: date
      pattern: ^(19|2\d)
    Timestamp:
      type: string
      format: date-time
      description: UTC, as `Date.prototype.toISOString` writes it.
      pattern: ^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,3})?Z$
    UsState:
      type: string
      enum:
        [
          AL,
          AK,
          AZ,
          AR,
          CA,
          CO,
          CT,
          DE,
          DC,
          FL,
          GA,
          HI,
          ID,
          IL,
          IN,
          IA,
          KS,
          KY,
          LA,
          ME,
          MD,
          MA,
          MI,
          MN,
          MS,
          MO,
          MT,
          NE,
          NV,
          NH,
          NJ,
          NM,
          NY,
          NC,
          ND,
          OH,
          OK,
          OR,
          PA,
          RI,
          SC,
          SD,
          TN,
          TX,
          UT,
          VT,
          VA,
          WA,
          WV,
          WI,
          WY,
        ]
