paths:
  offer:
    post:
      operationId: getConsultOffer
      summary: Read the price, and whether doctors are available in a state or in any.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                state: { $ref: 'common.yaml#/components/schemas/UsState' }
      responses:
        '200':
          description: The offer. Nothing is stored.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsultOffer'
        default:
          $ref: common.yaml#/components/responses/Error
  consults:
    get:
      operationId: listConsults
      summary: List the patient's consults, newest first.
      responses:
        '200':
          description: The consults.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/ConsultSummary' }
        default:
          $ref: common.yaml#/components/responses/Error
    post:
      operationId: requestConsult
      summary: Store a consult and open its checkout. Repeat the request to retry a payment.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsultRequest'
      responses:
        '201':
          description: The consult and its payment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsultCheckout'
        default:
          $ref: common.yaml#/components/responses/Error
  consult:
    get:
      operationId: getConsult
      summary: Read a consult, as its patient or its assigned doctor.
      parameters:
        - $ref: '#/components/parameters/ConsultId'
      responses:
        '200':
          description: The consult.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consult'
        default:
          $ref: common.yaml#/components/responses/Error
    delete:
      operationId: discardConsult
      summary: Delete an unpaid consult.
      parameters:
        - $ref: '#/components/parameters/ConsultId'
      responses:
        '204':
          description: The consult is deleted.
        default:
          $ref: common.yaml#/components/responses/Error
  messages:
    get:
      operationId: listConsultMessages
      summary: Read the chat, as its patient or its assigned doctor.
      parameters:
        - $ref: '#/components/parameters/ConsultId'
        - name: after
          in: query
          description: Only messages with a higher sequence are returned.
          schema: { type: integer, minimum: 0, maximum: 1000000, default: 0 }
      responses:
        '200':
          description: The messages, ascending by sequence.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/ChatMessage' }
        default:
          $ref: common.yaml#/components/responses/Error
  pharmacy:
    put:
      operationId: changeConsultPharmacy
      summary: Change the pharmacy, until a prescription is sent.
      parameters:
        - $ref: '#/components/parameters/ConsultId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsultPharmacy'
      responses:
        '204':
          description: The pharmacy is changed.
        default:
          $ref: common.yaml#/components/responses/Error
  refund:
    post:
      operationId: refundConsult
      summary: Cancel a waiting consult for a full refund.
      parameters:
        - $ref: '#/components/parameters/ConsultId'
      responses:
        '204':
          description: The consult is refunded.
        default:
          $ref: common.yaml#/components/responses/Error
  wait:
    post:
      operationId: extendConsultWait
      summary: Wait another 15 minutes, at the same queue position.
      parameters:
        - $ref: '#/components/parameters/ConsultId'
      responses:
        '204':
          description: The wait has restarted.
        default:
          $ref: common.yaml#/components/responses/Error
  adminConsults:
    get:
      operationId: listBilledConsults
      summary: List paid consults, newest first, without any personal or health data.
      parameters:
        - name: cursor
          in: query
          schema: { type: integer, minimum: 1, maximum: 9007199254740991 }
        - name: reference
          in: query
          description: A reference or its first characters.
          schema: { type: string, pattern: '^[0-9A-Za-z]{1,8}$' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 100, default: 25 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BilledConsultPage'
        default:
          $ref: common.yaml#/components/responses/Error
  adminRefund:
    post:
      operationId: refundConsultAsAdmin
      summary: Refund a paid consult. An open one ends.
      parameters:
        - $ref: '#/components/parameters/ConsultId'
      responses:
        '204':
          description: The consult is refunded.
        default:
          $ref: common.yaml#/components/responses/Error
components:
  parameters:
    ConsultId:
      name: consultId
      in: path
      required: true
      schema: { $ref: 'common.yaml#/components/schemas/Uuid' }
  schemas:
    ConsultStatus:
      type: string
      enum: [pending_payment, waiting, active, closed, refunded]
    ConsultReason:
      type: string
      enum: [uti, yeast, pregnancy, pms, birth_control]
    IntakeOption:
      type: string
      description: The identifier of an answer in the app's questionnaire.
      pattern: '^[a-z][A-Za-z0-9]{0,39}$'
    IntakeOptions:
      type: array
      maxItems: 20
      uniqueItems: true
      items: { $ref: '#/components/schemas/IntakeOption' }
    ConsultOffer:
      type: object
      required: [priceCents, isPaymentAvailable, isStateCovered, isDoctorOnline]
      additionalProperties: false
      properties:
        priceCents: { type: integer }
        isPaymentAvailable: { type: boolean }
        isStateCovered: { type: boolean }
        isDoctorOnline: { type: boolean }
    IntakeAnswers:
      type: object
      additionalProperties: false
      properties:
        urinarySymptoms: { $ref: '#/components/schemas/IntakeOptions' }
        yeastSymptoms: { $ref: '#/components/schemas/IntakeOptions' }
        duration: { $ref: '#/components/schemas/IntakeOption' }
        utiHistory: { $ref: '#/components/schemas/IntakeOptions' }
        yeastHistory: { $ref: '#/components/schemas/IntakeOptions' }
        pregnancyTest: { $ref: '#/components/schemas/IntakeOption' }
        lastPeriod: { $ref: '#/components/schemas/IntakeOption' }
        pregnancyHistory: { $ref: '#/components/schemas/IntakeOptions' }
        pmsSymptoms: { $ref: '#/components/schemas/IntakeOptions' }
        pmsTiming: { $ref: '#/components/schemas/IntakeOption' }
        pmsImpact: { $ref: '#/components/schemas/IntakeOption' }
        pmsHistory: { $ref: '#/components/schemas/IntakeOptions' }
        birthControlNeed: { $ref: '#/components/schemas/IntakeOption' }
        birthControlProduct: { type: string, maxLength: 500 }
        bloodPressure: { $ref: '#/components/schemas/IntakeOption' }
        estrogenRisks: { $ref: '#/components/schemas/IntakeOptions' }
        pregnancyChance: { $ref: '#/components/schemas/IntakeOption' }
        breastfeeding: { $ref: '#/components/schemas/IntakeOption' }
        details: { type: string, maxLength: 500 }
    Intake:
      type: object
      required:
        [
          name,
          birthDate,
          state,
          phone,
          allergies,
          medicines,
          conditions,
          hasConsented,
          redFlags,
          answers,
        ]
      additionalProperties: false
      properties:
        name: { type: string, pattern: '\S', maxLength: 100 }
        birthDate: { $ref: 'common.yaml#/components/schemas/Date' }
        state: { $ref: 'common.yaml#/components/schemas/UsState' }
        phone: { type: string, maxLength: 30 }
        allergies: { type: string, pattern: '\S', maxLength: 500 }
        medicines: { type: string, pattern: '\S', maxLength: 500 }
        conditions: { type: string, maxLength: 500 }
        hasConsented: { type: boolean, enum: [true] }
        redFlags: { $ref: '#/components/schemas/IntakeOptions' }
        answers: { $ref: '#/components/schemas/IntakeAnswers' }
    ConsultPharmacy:
      type: object
      required: [name, address, phone]
      additionalProperties: false
      properties:
        name: { type: string, pattern: '\S', maxLength: 100 }
        address: { type: string, pattern: '\S', maxLength: 200 }
        phone: { type: string, pattern: '\S', maxLength: 30 }
        hours: { type: string, maxLength: 120 }
    ConsultDoctor:
      type: object
      nullable: true
      required: [name, certification, npi]
      additionalProperties: false
      properties:
        name: { type: string }
        certification: { type: string }
        npi: { type: string }
    ConsultRequest:
      type: object
      required: [id, reason, intake, pharmacy, expectedPriceCents]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        reason: { $ref: '#/components/schemas/ConsultReason' }
        intake: { $ref: '#/components/schemas/Intake' }
        pharmacy: { $ref: '#/components/schemas/ConsultPharmacy' }
        expectedPriceCents: { type: integer, minimum: 1, maximum: 100000000 }
    ConsultCheckout:
      type: object
      required: [consult, payment]
      additionalProperties: false
      properties:
        consult: { $ref: '#/components/schemas/Consult' }
        payment: { $ref: 'payments.yaml#/components/schemas/Payment' }
    ConsultSummary:
      type: object
      required: [id, reference, status, reason, doctor, waitingSince, isWaitOverdue, createdAt]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        reference: { type: string }
        status: { $ref: '#/components/schemas/ConsultStatus' }
        reason: { $ref: '#/components/schemas/ConsultReason' }
        doctor: { $ref: '#/components/schemas/ConsultDoctor' }
        waitingSince: { type: string, format: date-time, nullable: true }
        isWaitOverdue: { type: boolean }
        createdAt: { type: string, format: date-time }
    Consult:
      type: object
      required:
        [
          id,
          reference,
          status,
          reason,
          doctor,
          waitingSince,
          isWaitOverdue,
          createdAt,
          intake,
          pharmacy,
          canChangePharmacy,
          priceCents,
          summary,
          prescriptions,
        ]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        reference: { type: string }
        status: { $ref: '#/components/schemas/ConsultStatus' }
        reason: { $ref: '#/components/schemas/ConsultReason' }
        doctor: { $ref: '#/components/schemas/ConsultDoctor' }
        waitingSince: { type: string, format: date-time, nullable: true }
        isWaitOverdue: { type: boolean }
        createdAt: { type: string, format: date-time }
        intake: { $ref: '#/components/schemas/Intake' }
        pharmacy: { $ref: '#/components/schemas/ConsultPharmacy' }
        canChangePharmacy: { type: boolean }
        priceCents: { type: integer }
        summary: { type: string, nullable: true }
        prescriptions:
          type: array
          items: { $ref: '#/components/schemas/Prescription' }
    ChatMessage:
      type: object
      required: [id, consultationId, sequence, senderRole, doctorName, text, createdAt]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        consultationId: { $ref: 'common.yaml#/components/schemas/Uuid' }
        sequence: { type: integer }
        senderRole: { type: string, enum: [patient, doctor] }
        doctorName: { type: string, nullable: true }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    Prescription:
      type: object
      required:
        [
          id,
          consultationId,
          doctorName,
          drugName,
          rxcui,
          dose,
          quantity,
          refills,
          pharmacy,
          sentAt,
          createdAt,
        ]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        consultationId: { $ref: 'common.yaml#/components/schemas/Uuid' }
        doctorName: { type: string }
        drugName: { type: string }
        rxcui: { type: string }
        dose: { type: string }
        quantity: { type: string }
        refills: { type: integer }
        pharmacy: { $ref: '#/components/schemas/ConsultPharmacy' }
        sentAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    BilledConsult:
      type: object
      required: [id, reference, status, priceCents, paidAt]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        reference: { type: string }
        status: { $ref: '#/components/schemas/ConsultStatus' }
        priceCents: { type: integer }
        paidAt: { type: string, format: date-time }
    BilledConsultPage:
      type: object
      required: [consults, nextCursor]
      additionalProperties: false
      properties:
        consults:
          type: array
          items: { $ref: '#/components/schemas/BilledConsult' }
        nextCursor: { type: integer, nullable: true }
