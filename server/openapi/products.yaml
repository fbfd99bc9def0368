paths:
  products:
    get:
      operationId: listProducts
      summary: List every active product. The app searches the list on the phone.
      security: []
      responses:
        '200':
          $ref: '#/components/responses/ProductList'
        default:
          $ref: common.yaml#/components/responses/Error
  product:
    get:
      operationId: getProduct
      summary: Get an active product.
      security: []
      parameters:
        - $ref: '#/components/parameters/ProductId'
      responses:
        '200':
          $ref: '#/components/responses/Product'
        default:
          $ref: common.yaml#/components/responses/Error
  adminProducts:
    get:
      operationId: listAdminProducts
      summary: List every product, including inactive ones.
      responses:
        '200':
          $ref: '#/components/responses/ProductList'
        default:
          $ref: common.yaml#/components/responses/Error
    post:
      operationId: createProduct
      summary: Create an active product.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewProduct'
      responses:
        '201':
          $ref: '#/components/responses/Product'
        default:
          $ref: common.yaml#/components/responses/Error
  adminProduct:
    patch:
      operationId: updateProduct
      summary: Edit, deactivate or reactivate a product.
      parameters:
        - $ref: '#/components/parameters/ProductId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductChanges'
      responses:
        '200':
          $ref: '#/components/responses/Product'
        default:
          $ref: common.yaml#/components/responses/Error
  restock:
    post:
      operationId: restockProduct
      summary: Add `qty` units to the stock, or remove units with a negative `qty`.
      description: Answers `limit_reached` if the stock would leave the range 0 to 1,000,000.
      parameters:
        - $ref: '#/components/parameters/ProductId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [qty]
              additionalProperties: false
              properties:
                qty: { type: integer, minimum: -100000, maximum: 100000, not: { enum: [0] } }
      responses:
        '200':
          $ref: '#/components/responses/Product'
        default:
          $ref: common.yaml#/components/responses/Error
components:
  parameters:
    ProductId:
      name: productId
      in: path
      required: true
      schema: { $ref: 'common.yaml#/components/schemas/Uuid' }
  responses:
    Product:
      description: The product.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Product'
    ProductList:
      description: The products, by name.
      content:
        application/json:
          schema:
            type: object
            required: [products]
            additionalProperties: false
            properties:
              products:
                type: array
                items: { $ref: '#/components/schemas/Product' }
  schemas:
    ProductCategory:
      type: string
      enum: [cup, disc, pad, tampon, pregnancy_test, ovulation_test, uti_kit]
    ProductName: { type: string, maxLength: 80, pattern: \S }
    ProductDescription: { type: string, maxLength: 1000, pattern: \S }
    ProductPriceCents: { type: integer, minimum: 50, maximum: 100000 }
    Product:
      type: object
      required: [id, name, description, category, priceCents, stock, active]
      additionalProperties: false
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        category: { $ref: '#/components/schemas/ProductCategory' }
        priceCents: { type: integer }
        stock: { type: integer, description: Units that no order has reserved. }
        active: { type: boolean }
    NewProduct:
      type: object
      required: [name, description, category, priceCents, stock]
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/ProductName' }
        description: { $ref: '#/components/schemas/ProductDescription' }
        category: { $ref: '#/components/schemas/ProductCategory' }
        priceCents: { $ref: '#/components/schemas/ProductPriceCents' }
        stock: { type: integer, minimum: 0, maximum: 100000 }
    ProductChanges:
      type: object
      description: It has no `stock`, which would overwrite concurrent reservations.
      minProperties: 1
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/ProductName' }
        description: { $ref: '#/components/schemas/ProductDescription' }
        category: { $ref: '#/components/schemas/ProductCategory' }
        priceCents: { $ref: '#/components/schemas/ProductPriceCents' }
        active: { type: boolean }
