paths:
  messages:
    post:
      operationId: askAssistant
      summary: Triage and answer one message. Nothing is stored.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssistantQuestion'
      responses:
        '200':
          description: The answer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantAnswer'
        default:
          $ref: common.yaml#/components/responses/Error
  assessment:
    post:
      operationId: assessHealth
      summary: Sort questionnaire answers into findings. Nothing is stored.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssessmentRequest'
      responses:
        '200':
          description: The findings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssessmentResult'
        default:
          $ref: common.yaml#/components/responses/Error
components:
  schemas:
    AssistantText: { type: string, minLength: 1, maxLength: 1000 }
    AssistantQuestion:
      type: object
      required: [text]
      additionalProperties: false
      properties:
        text: { $ref: '#/components/schemas/AssistantText' }
        previousTexts:
          type: array
          description: The user's last few messages, oldest first.
          maxItems: 3
          items: { $ref: '#/components/schemas/AssistantText' }
        cycleSummary: { $ref: '#/components/schemas/AssistantCycleSummary' }
    AssistantCycleSummary:
      type: object
      description: Computed on the phone, and omitted when the user switches it off.
      required: [cycleCount, averageCycleLength, averagePeriodLength, regularity, isPaused]
      additionalProperties: false
      properties:
        cycleCount: { type: integer, minimum: 0, maximum: 6 }
        averageCycleLength: { type: integer, minimum: 15, maximum: 90 }
        averagePeriodLength: { type: integer, minimum: 1, maximum: 90 }
        regularity: { type: string, enum: [regular, irregular, longGap, unknown] }
        isPaused: { type: boolean }
        currentCycle:
          type: object
          required: [startDate, day]
          additionalProperties: false
          properties:
            startDate: { $ref: 'common.yaml#/components/schemas/Date' }
            day: { type: integer, minimum: 1, maximum: 100000 }
        nextPeriod:
          type: object
          required: [startDate, daysUntilStart, rangeDays]
          additionalProperties: false
          properties:
            startDate: { $ref: 'common.yaml#/components/schemas/Date' }
            daysUntilStart: { type: integer, minimum: -365, maximum: 100000 }
            rangeDays: { type: integer, minimum: 0, maximum: 90 }
        fertileWindow:
          type: object
          required: [startDate, endDate, ovulationDate]
          additionalProperties: false
          properties:
            startDate: { $ref: 'common.yaml#/components/schemas/Date' }
            endDate: { $ref: 'common.yaml#/components/schemas/Date' }
            ovulationDate: { $ref: 'common.yaml#/components/schemas/Date' }
        pmsStartDate: { $ref: 'common.yaml#/components/schemas/Date' }
    AssistantContacts:
      type: array
      description: The services to offer buttons for, most important first. Empty unless urgent.
      items:
        type: string
        enum: [emergency, crisisCall, crisisText, rainn, childhelp, poisonControl]
    AssistantAnswer:
      type: object
      required: [level, category, text, contacts, warningSigns, suggestions, disclaimer]
      additionalProperties: false
      properties:
        level: { type: string, enum: [urgent, diagnosis_request, routine] }
        category: { type: string }
        text: { type: string }
        contacts: { $ref: '#/components/schemas/AssistantContacts' }
        warningSigns:
          type: array
          description: When the symptoms in the message would need care right away.
          items: { type: string }
        suggestions:
          type: array
          description: Topics that can be sent as the next message.
          items: { type: string }
        source:
          type: object
          required: [name, url]
          additionalProperties: false
          properties:
            name: { type: string }
            url: { type: string, format: uri }
        disclaimer: { type: string }
    AssessmentAnswers:
      type: object
      required: [urgentSigns, ageGroup, pregnancy, flow, pain, symptoms, mood, sleep]
      additionalProperties: false
      properties:
        urgentSigns:
          type: array
          maxItems: 8
          items:
            type: string
            enum:
              - hourlySoaking
              - severePain
              - illWithProduct
              - chest
              - leg
              - neurological
              - fainting
              - selfHarm
        ageGroup: { type: string, enum: [under18, from18To39, from40] }
        pregnancy: { type: string, enum: [notPregnant, possible, pregnant, postpartum] }
        flow: { type: string, enum: [light, medium, heavy, none] }
        pain: { type: string, enum: [none, manageable, disruptive] }
        symptoms:
          type: array
          maxItems: 10
          items:
            type: string
            enum:
              - unexpectedBleeding
              - bellyPain
              - backPain
              - burningUrination
              - unusualDischarge
              - fever
              - headaches
              - tiredness
              - hairOrAcne
              - hotFlashes
        mood: { type: string, enum: [steady, premenstrual, disruptive] }
        sleep: { type: string, enum: [rested, poor] }
    AssessmentRequest:
      type: object
      required: [answers]
      additionalProperties: false
      properties:
        answers: { $ref: '#/components/schemas/AssessmentAnswers' }
        cycleSummary: { $ref: '#/components/schemas/AssistantCycleSummary' }
    AssessmentResult:
      type: object
      required: [findings, contacts, disclaimer]
      additionalProperties: false
      properties:
        findings:
          type: array
          items:
            type: object
            required: [level, title, text]
            additionalProperties: false
            properties:
              level: { type: string, enum: [urgent, discuss, typical] }
              title: { type: string }
              text: { type: string }
        contacts: { $ref: '#/components/schemas/AssistantContacts' }
        disclaimer: { type: string }
