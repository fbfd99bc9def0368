paths:
  settle:
    post:
      operationId: settlePayment
      summary: Ask the gateway for the outcome of a checkout, and apply it.
      parameters:
        - {
            name: paymentId,
            in: path,
            required: true,
            schema: { $ref: 'common.yaml#/components/schemas/Uuid' },
          }
      responses:
        '200':
          description: The payment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: common.yaml#/components/responses/Error
components:
  schemas:
    Payment:
      type: object
      required: [id, status, checkoutUrl]
      additionalProperties: false
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [pending, approved, declined, refunded] }
        checkoutUrl: { type: string, description: 'Absolute, or relative to the API.' }
