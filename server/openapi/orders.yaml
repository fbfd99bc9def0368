paths:
  orders:
    get:
      operationId: listOrders
      summary: List the user's orders.
      parameters:
        - $ref: '#/components/parameters/OrderCursor'
      responses:
        '200':
          $ref: '#/components/responses/OrderPage'
        default:
          $ref: common.yaml#/components/responses/Error
    post:
      operationId: placeOrder
      summary: Reserve stock and open a checkout. It cancels the user's other unpaid order.
      description: >
        Repeating the request returns the same order, with a new payment after a decline, and updates
        the address while the order is unpaid. `invalid_status` means that `id` cannot be used again.
        `cart_changed` has `details.changes`, with `productId`, the `qty` that can be ordered and the
        current `priceCents` of each item that differs.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderRequest'
      responses:
        '201':
          description: The order and its payment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderCheckout'
        default:
          $ref: common.yaml#/components/responses/Error
  order:
    get:
      operationId: getOrder
      summary: Get one of the user's orders.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '200':
          $ref: '#/components/responses/Order'
        default:
          $ref: common.yaml#/components/responses/Error
  cancel:
    post:
      operationId: cancelOrder
      summary: Cancel an order that has not shipped, and refund its payment.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '200':
          $ref: '#/components/responses/Order'
        default:
          $ref: common.yaml#/components/responses/Error
  adminOrders:
    get:
      operationId: listAdminOrders
      summary: List the orders of all users.
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/OrderStatus' } }
        - { name: number, in: query, schema: { $ref: '#/components/schemas/OrderNumber' } }
        - $ref: '#/components/parameters/OrderCursor'
      responses:
        '200':
          $ref: '#/components/responses/OrderPage'
        default:
          $ref: common.yaml#/components/responses/Error
  adminOrder:
    get:
      operationId: getAdminOrder
      summary: Get any user's order.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '200':
          $ref: '#/components/responses/Order'
        default:
          $ref: common.yaml#/components/responses/Error
  adminStatus:
    post:
      operationId: changeOrderStatus
      summary: Mark an order shipped or delivered, or cancel and refund it.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderStatusChange'
      responses:
        '200':
          $ref: '#/components/responses/Order'
        default:
          $ref: common.yaml#/components/responses/Error
  adminRefund:
    post:
      operationId: refundOrder
      summary: Refund an order in full. One that has not shipped is also cancelled.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '200':
          $ref: '#/components/responses/Order'
        default:
          $ref: common.yaml#/components/responses/Error
components:
  parameters:
    OrderId:
      name: orderId
      in: path
      required: true
      schema: { $ref: 'common.yaml#/components/schemas/Uuid' }
    OrderCursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { $ref: '#/components/schemas/OrderNumber' }
  responses:
    Order:
      description: The order.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Order'
    OrderPage:
      description: Up to 20 orders, newest first.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/OrderPage'
  schemas:
    OrderStatus:
      type: string
      enum: [pending, paid, shipped, delivered, cancelled]
    OrderNumber: { type: integer, minimum: 0, maximum: 999999999999 }
    ShippingAddress:
      type: object
      required: [name, line1, city, state, zip]
      additionalProperties: false
      properties:
        name: { type: string, maxLength: 100, pattern: \S }
        line1: { type: string, maxLength: 100, pattern: \S }
        line2: { type: string, maxLength: 100 }
        city: { type: string, maxLength: 100, pattern: \S }
        state: { $ref: 'common.yaml#/components/schemas/UsState' }
        zip: { type: string, pattern: '^\d{5}(-?\d{4})?$' }
    OrderRequest:
      type: object
      required: [id, items, address]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        address: { $ref: '#/components/schemas/ShippingAddress' }
        items:
          type: array
          minItems: 1
          maxItems: 30
          items:
            type: object
            description: '`priceCents` is the unit price that the user saw.'
            required: [productId, qty, priceCents]
            additionalProperties: false
            properties:
              productId: { $ref: 'common.yaml#/components/schemas/Uuid' }
              qty: { type: integer, minimum: 1, maximum: 5 }
              priceCents: { $ref: 'products.yaml#/components/schemas/ProductPriceCents' }
    OrderItem:
      type: object
      required: [productId, name, category, qty, priceCents]
      additionalProperties: false
      properties:
        productId: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: 'products.yaml#/components/schemas/ProductCategory' }
        qty: { type: integer }
        priceCents: { type: integer }
    Order:
      type: object
      required:
        - id
        - number
        - status
        - items
        - address
        - totalCents
        - paymentId
        - isRefunded
        - trackingNumber
        - cancelReason
        - createdAt
        - paidAt
        - shippedAt
        - deliveredAt
        - cancelledAt
      additionalProperties: false
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        status: { $ref: '#/components/schemas/OrderStatus' }
        items:
          type: array
          items: { $ref: '#/components/schemas/OrderItem' }
        address: { $ref: '#/components/schemas/ShippingAddress' }
        totalCents: { type: integer }
        paymentId: { type: string, format: uuid, nullable: true }
        isRefunded: { type: boolean }
        trackingNumber: { type: string, nullable: true }
        cancelReason: { type: string, nullable: true, enum: [user, admin, expired, replaced, null] }
        createdAt: { type: string, format: date-time }
        paidAt: { type: string, format: date-time, nullable: true }
        shippedAt: { type: string, format: date-time, nullable: true }
        deliveredAt: { type: string, format: date-time, nullable: true }
        cancelledAt: { type: string, format: date-time, nullable: true }
    OrderPage:
      type: object
      required: [orders, nextCursor]
      additionalProperties: false
      properties:
        orders:
          type: array
          items: { $ref: '#/components/schemas/Order' }
        nextCursor: { type: integer, nullable: true }
    OrderCheckout:
      type: object
      required: [order, payment]
      additionalProperties: false
      properties:
        order: { $ref: '#/components/schemas/Order' }
        payment: { $ref: 'payments.yaml#/components/schemas/Payment' }
    OrderStatusChange:
      type: object
      required: [status]
      additionalProperties: false
      properties:
        status: { type: string, enum: [shipped, delivered, cancelled] }
        trackingNumber:
          type: string
          description: Required when `status` is `shipped`.
          pattern: ^[A-Za-z0-9-]{6,40}$
