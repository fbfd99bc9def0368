paths:
  pharmacies:
    get:
      operationId: searchPharmacies
      summary: Search the active pharmacies.
      parameters:
        - $ref: '#/components/parameters/PharmacyQuery'
      responses:
        '200':
          $ref: '#/components/responses/PharmacyMatches'
        default:
          $ref: common.yaml#/components/responses/Error
  adminPharmacies:
    get:
      operationId: searchAllPharmacies
      summary: Search the directory, including inactive pharmacies.
      parameters:
        - $ref: '#/components/parameters/PharmacyQuery'
      responses:
        '200':
          $ref: '#/components/responses/PharmacyMatches'
        default:
          $ref: common.yaml#/components/responses/Error
    post:
      operationId: createPharmacy
      summary: Add a pharmacy to the directory.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PharmacyFields'
      responses:
        '201':
          $ref: '#/components/responses/StoredPharmacy'
        default:
          $ref: common.yaml#/components/responses/Error
  adminPharmacy:
    parameters:
      - name: pharmacyId
        in: path
        required: true
        schema: { $ref: 'common.yaml#/components/schemas/Uuid' }
    get:
      operationId: getPharmacy
      summary: Read one pharmacy.
      responses:
        '200':
          $ref: '#/components/responses/StoredPharmacy'
        default:
          $ref: common.yaml#/components/responses/Error
    put:
      operationId: updatePharmacy
      summary: Replace a pharmacy's fields.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PharmacyFields'
      responses:
        '200':
          $ref: '#/components/responses/StoredPharmacy'
        default:
          $ref: common.yaml#/components/responses/Error
components:
  parameters:
    PharmacyQuery:
      name: query
      in: query
      description: Every word must occur in the name or the address, in any letter case.
      # axios leaves commas and colons unencoded.
      allowReserved: true
      allowEmptyValue: true
      schema: { type: string, maxLength: 100 }
  responses:
    PharmacyMatches:
      description: The first 50 matches, ordered by name.
      content:
        application/json:
          schema:
            type: object
            required: [pharmacies]
            additionalProperties: false
            properties:
              pharmacies:
                type: array
                items: { $ref: '#/components/schemas/Pharmacy' }
    StoredPharmacy:
      description: The stored pharmacy.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Pharmacy'
  schemas:
    Pharmacy:
      type: object
      required: [id, name, address, phone, hours, active]
      additionalProperties: false
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        phone: { type: string }
        hours: { type: string }
        active: { type: boolean }
    PharmacyFields:
      type: object
      required: [name, address, phone, hours, active]
      additionalProperties: false
      properties:
        name: { type: string, pattern: \S, maxLength: 100 }
        address: { type: string, pattern: \S, maxLength: 200 }
        phone: { type: string, pattern: \d, maxLength: 30 }
        hours: { type: string, pattern: \S, maxLength: 120 }
        active: { type: boolean }
