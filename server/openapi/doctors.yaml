paths:
  queue:
    get:
      operationId: listQueue
      summary: List waiting consults in the doctor's states, and mark the doctor as online.
      responses:
        '200':
          description: The oldest 100, oldest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/QueuedConsult' }
        default:
          $ref: common.yaml#/components/responses/Error
  formulary:
    get:
      operationId: listFormulary
      summary: List the drugs that can be picked instead of typed.
      responses:
        '200':
          description: The drugs.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/FormularyDrug' }
        default:
          $ref: common.yaml#/components/responses/Error
  consults:
    get:
      operationId: listAssignedConsults
      summary: List the doctor's consults that are active or have an unsent prescription.
      responses:
        '200':
          description: The consults, oldest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/AssignedConsult' }
        default:
          $ref: common.yaml#/components/responses/Error
  claim:
    post:
      operationId: claimConsult
      summary: Take a waiting consult.
      parameters:
        - $ref: consults.yaml#/components/parameters/ConsultId
      responses:
        '204':
          description: The consult is active.
        default:
          $ref: common.yaml#/components/responses/Error
  release:
    post:
      operationId: releaseConsult
      summary: Return an active consult to the queue, and delete its unsent prescriptions.
      parameters:
        - $ref: consults.yaml#/components/parameters/ConsultId
      responses:
        '204':
          description: The consult is waiting.
        default:
          $ref: common.yaml#/components/responses/Error
  close:
    post:
      operationId: closeConsult
      summary: End an active consult with a summary for the patient.
      parameters:
        - $ref: consults.yaml#/components/parameters/ConsultId
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClosingSummary'
      responses:
        '204':
          description: The consult is closed.
        default:
          $ref: common.yaml#/components/responses/Error
  prescriptions:
    post:
      operationId: createPrescription
      summary: Write a prescription in an active consult.
      parameters:
        - $ref: consults.yaml#/components/parameters/ConsultId
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrescriptionRequest'
      responses:
        '201':
          description: The unsent prescription.
          content:
            application/json:
              schema:
                $ref: 'consults.yaml#/components/schemas/Prescription'
        default:
          $ref: common.yaml#/components/responses/Error
  prescription:
    delete:
      operationId: withdrawPrescription
      summary: Delete an unsent prescription.
      parameters:
        - $ref: '#/components/parameters/PrescriptionId'
      responses:
        '204':
          description: The prescription is deleted.
        default:
          $ref: common.yaml#/components/responses/Error
  prescriptionSent:
    post:
      operationId: confirmPrescriptionSent
      summary: Confirm that the prescription was phoned in to a pharmacy.
      parameters:
        - $ref: '#/components/parameters/PrescriptionId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrescriptionCall'
      responses:
        '200':
          description: The sent prescription.
          content:
            application/json:
              schema:
                $ref: 'consults.yaml#/components/schemas/Prescription'
        default:
          $ref: common.yaml#/components/responses/Error
components:
  parameters:
    PrescriptionId:
      name: prescriptionId
      in: path
      required: true
      schema: { $ref: 'common.yaml#/components/schemas/Uuid' }
  schemas:
    QueuedConsult:
      type: object
      required: [id, reason, state, queuedAt]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        reason: { $ref: 'consults.yaml#/components/schemas/ConsultReason' }
        state: { $ref: 'common.yaml#/components/schemas/UsState' }
        queuedAt: { type: string, format: date-time }
    AssignedConsult:
      type: object
      required: [id, status, reason, patientName, unsentPrescriptionCount, isAwaitingReply]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        status: { $ref: 'consults.yaml#/components/schemas/ConsultStatus' }
        reason: { $ref: 'consults.yaml#/components/schemas/ConsultReason' }
        patientName: { type: string }
        unsentPrescriptionCount: { type: integer }
        isAwaitingReply: { type: boolean }
    FormularyDrug:
      type: object
      required: [rxcui, drugName, reasons]
      additionalProperties: false
      properties:
        rxcui: { type: string }
        drugName: { type: string }
        reasons:
          type: array
          items: { $ref: 'consults.yaml#/components/schemas/ConsultReason' }
    ClosingSummary:
      type: object
      required: [summary]
      additionalProperties: false
      properties:
        summary: { type: string, pattern: '\S', maxLength: 2000 }
    PrescriptionRequest:
      type: object
      required: [id, drugName, rxcui, dose, quantity, refills]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        drugName: { type: string, pattern: '\S', maxLength: 200 }
        rxcui: { type: string, pattern: '^\d{1,8}$' }
        dose: { type: string, pattern: '\S', maxLength: 500 }
        quantity: { type: string, pattern: '\S', maxLength: 50 }
        refills: { type: integer, minimum: 0, maximum: 12 }
    PrescriptionCall:
      type: object
      required: [pharmacy]
      additionalProperties: false
      properties:
        pharmacy: { $ref: 'consults.yaml#/components/schemas/ConsultPharmacy' }
