paths:
  storageMode:
    put:
      operationId: setStorageMode
      summary: Start storing the account's records, or delete them and stop.
      description: >-
        Repeating a switch changes nothing. A switch to `local` answers `version_conflict` if the
        account was written to after `expectedVersion`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StorageModeChange'
      responses:
        '204':
          description: The account is in the requested mode.
        default:
          $ref: common.yaml#/components/responses/Error
  status:
    get:
      operationId: getSyncStatus
      summary: Return the account's storage mode and latest versions.
      responses:
        '200':
          description: One consistent snapshot.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncStatus'
        default:
          $ref: common.yaml#/components/responses/Error
  settings:
    get:
      operationId: downloadSettings
      summary: List the settings written after `cursor`.
      parameters:
        - $ref: '#/components/parameters/SyncCursor'
      responses:
        '200':
          description: One page, ascending by version.
          content:
            application/json:
              schema:
                type: object
                required: [records, cursor, hasMore]
                additionalProperties: false
                properties:
                  records: { $ref: '#/components/schemas/SettingsBatch' }
                  cursor: { $ref: '#/components/schemas/SyncVersion' }
                  hasMore: { type: boolean }
        default:
          $ref: common.yaml#/components/responses/Error
    put:
      operationId: uploadSettings
      summary: Write the settings that win over the stored ones.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              additionalProperties: false
              properties:
                records: { $ref: '#/components/schemas/SettingsBatch' }
      responses:
        '200':
          description: The stored record for each write that lost.
          content:
            application/json:
              schema:
                type: object
                required: [conflicts]
                additionalProperties: false
                properties:
                  conflicts: { $ref: '#/components/schemas/SettingsBatch' }
        default:
          $ref: common.yaml#/components/responses/Error
  dayLogs:
    get:
      operationId: downloadDayLogs
      summary: List the day logs written after `cursor`.
      parameters:
        - $ref: '#/components/parameters/SyncCursor'
      responses:
        '200':
          description: One page, ascending by version.
          content:
            application/json:
              schema:
                type: object
                required: [records, cursor, hasMore]
                additionalProperties: false
                properties:
                  records: { $ref: '#/components/schemas/DayLogBatch' }
                  cursor: { $ref: '#/components/schemas/SyncVersion' }
                  hasMore: { type: boolean }
        default:
          $ref: common.yaml#/components/responses/Error
    put:
      operationId: uploadDayLogs
      summary: Write the day logs that win over the stored ones.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              additionalProperties: false
              properties:
                records: { $ref: '#/components/schemas/DayLogBatch' }
      responses:
        '200':
          description: The stored record for each write that lost.
          content:
            application/json:
              schema:
                type: object
                required: [conflicts]
                additionalProperties: false
                properties:
                  conflicts: { $ref: '#/components/schemas/DayLogBatch' }
        default:
          $ref: common.yaml#/components/responses/Error
  birthControls:
    get:
      operationId: downloadBirthControls
      summary: List the birth control methods written after `cursor`.
      parameters:
        - $ref: '#/components/parameters/SyncCursor'
      responses:
        '200':
          description: One page, ascending by version.
          content:
            application/json:
              schema:
                type: object
                required: [records, cursor, hasMore]
                additionalProperties: false
                properties:
                  records: { $ref: '#/components/schemas/BirthControlBatch' }
                  cursor: { $ref: '#/components/schemas/SyncVersion' }
                  hasMore: { type: boolean }
        default:
          $ref: common.yaml#/components/responses/Error
    put:
      operationId: uploadBirthControls
      summary: Write the birth control methods that win over the stored ones.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              additionalProperties: false
              properties:
                records: { $ref: '#/components/schemas/BirthControlBatch' }
      responses:
        '200':
          description: The stored record for each write that lost.
          content:
            application/json:
              schema:
                type: object
                required: [conflicts]
                additionalProperties: false
                properties:
                  conflicts: { $ref: '#/components/schemas/BirthControlBatch' }
        default:
          $ref: common.yaml#/components/responses/Error
  doses:
    get:
      operationId: downloadDoses
      summary: List the doses written after `cursor`.
      parameters:
        - $ref: '#/components/parameters/SyncCursor'
      responses:
        '200':
          description: One page, ascending by version.
          content:
            application/json:
              schema:
                type: object
                required: [records, cursor, hasMore]
                additionalProperties: false
                properties:
                  records: { $ref: '#/components/schemas/DoseBatch' }
                  cursor: { $ref: '#/components/schemas/SyncVersion' }
                  hasMore: { type: boolean }
        default:
          $ref: common.yaml#/components/responses/Error
    put:
      operationId: uploadDoses
      summary: Write the doses that win over the stored ones.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              additionalProperties: false
              properties:
                records: { $ref: '#/components/schemas/DoseBatch' }
      responses:
        '200':
          description: The stored record for each write that lost.
          content:
            application/json:
              schema:
                type: object
                required: [conflicts]
                additionalProperties: false
                properties:
                  conflicts: { $ref: '#/components/schemas/DoseBatch' }
        default:
          $ref: common.yaml#/components/responses/Error
  timers:
    get:
      operationId: downloadTimers
      summary: List the product timers written after `cursor`.
      parameters:
        - $ref: '#/components/parameters/SyncCursor'
      responses:
        '200':
          description: One page, ascending by version.
          content:
            application/json:
              schema:
                type: object
                required: [records, cursor, hasMore]
                additionalProperties: false
                properties:
                  records: { $ref: '#/components/schemas/TimerBatch' }
                  cursor: { $ref: '#/components/schemas/SyncVersion' }
                  hasMore: { type: boolean }
        default:
          $ref: common.yaml#/components/responses/Error
    put:
      operationId: uploadTimers
      summary: Write the product timers that win over the stored ones.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              additionalProperties: false
              properties:
                records: { $ref: '#/components/schemas/TimerBatch' }
      responses:
        '200':
          description: The stored record for each write that lost.
          content:
            application/json:
              schema:
                type: object
                required: [conflicts]
                additionalProperties: false
                properties:
                  conflicts: { $ref: '#/components/schemas/TimerBatch' }
        default:
          $ref: common.yaml#/components/responses/Error
  reminders:
    get:
      operationId: downloadReminders
      summary: List the reminders written after `cursor`.
      parameters:
        - $ref: '#/components/parameters/SyncCursor'
      responses:
        '200':
          description: One page, ascending by version.
          content:
            application/json:
              schema:
                type: object
                required: [records, cursor, hasMore]
                additionalProperties: false
                properties:
                  records: { $ref: '#/components/schemas/ReminderBatch' }
                  cursor: { $ref: '#/components/schemas/SyncVersion' }
                  hasMore: { type: boolean }
        default:
          $ref: common.yaml#/components/responses/Error
    put:
      operationId: uploadReminders
      summary: Write the reminders that win over the stored ones.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              additionalProperties: false
              properties:
                records: { $ref: '#/components/schemas/ReminderBatch' }
      responses:
        '200':
          description: The stored record for each write that lost.
          content:
            application/json:
              schema:
                type: object
                required: [conflicts]
                additionalProperties: false
                properties:
                  conflicts: { $ref: '#/components/schemas/ReminderBatch' }
        default:
          $ref: common.yaml#/components/responses/Error
  assistantMessages:
    get:
      operationId: downloadAssistantMessages
      summary: List the assistant messages written after `cursor`.
      parameters:
        - $ref: '#/components/parameters/SyncCursor'
      responses:
        '200':
          description: One page, ascending by version.
          content:
            application/json:
              schema:
                type: object
                required: [records, cursor, hasMore]
                additionalProperties: false
                properties:
                  records: { $ref: '#/components/schemas/AssistantMessageBatch' }
                  cursor: { $ref: '#/components/schemas/SyncVersion' }
                  hasMore: { type: boolean }
        default:
          $ref: common.yaml#/components/responses/Error
    put:
      operationId: uploadAssistantMessages
      summary: Write the assistant messages that win over the stored ones.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              additionalProperties: false
              properties:
                records: { $ref: '#/components/schemas/AssistantMessageBatch' }
      responses:
        '200':
          description: The stored record for each write that lost.
          content:
            application/json:
              schema:
                type: object
                required: [conflicts]
                additionalProperties: false
                properties:
                  conflicts: { $ref: '#/components/schemas/AssistantMessageBatch' }
        default:
          $ref: common.yaml#/components/responses/Error
components:
  parameters:
    SyncCursor:
      name: cursor
      in: query
      description: The `cursor` of the previous page. Omit it for the first page.
      schema: { $ref: '#/components/schemas/SyncVersion' }
  schemas:
    SyncVersion: { type: integer, minimum: 0, maximum: 9007199254740991 }
    SyncStatus:
      type: object
      required: [storageMode, datasetId, version, collectionVersions, serverTime]
      additionalProperties: false
      properties:
        storageMode: { type: string, enum: [local, remote] }
        datasetId:
          type: string
          format: uuid
          description: Identifies the server's copy of the records. Deleting the copy changes it.
        version: { $ref: '#/components/schemas/SyncVersion' }
        collectionVersions:
          type: object
          description: The highest version in each collection, such as `dayLogs`.
          additionalProperties: { $ref: '#/components/schemas/SyncVersion' }
        serverTime: { type: string, format: date-time }
    StorageModeChange:
      anyOf:
        - type: object
          required: [storageMode, expectedVersion]
          additionalProperties: false
          properties:
            storageMode: { type: string, enum: [local] }
            expectedVersion: { $ref: '#/components/schemas/SyncVersion' }
        - type: object
          required: [storageMode]
          additionalProperties: false
          properties:
            storageMode: { type: string, enum: [remote] }
            isAutomatic:
              type: boolean
              description: >-
                True when the app reports an earlier choice by itself. The answer is then
                `storage_mode_local` if the account switched to Local after the token was issued.
    TimeOfDay: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
    NullableTimestamp:
      type: string
      format: date-time
      nullable: true
      pattern: ^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,3})?Z$
    ReminderId: { type: string, minLength: 1, maxLength: 40 }
    SettingsRecord:
      type: object
      required:
        [
          avgCycleLen,
          avgPeriodLen,
          lutealLen,
          pmsDays,
          trackedCategories,
          excludedCycleStartDates,
          useOvulationSigns,
          isPaused,
          customSymptoms,
          temperatureUnit,
          updatedAt,
        ]
      additionalProperties: false
      properties:
        avgCycleLen: { type: integer, minimum: 21, maximum: 45 }
        avgPeriodLen: { type: integer, minimum: 2, maximum: 10 }
        lutealLen: { type: integer, minimum: 9, maximum: 18 }
        pmsDays: { type: integer, minimum: 1, maximum: 14 }
        trackedCategories: { type: array, maxItems: 30, items: { type: string, maxLength: 30 } }
        excludedCycleStartDates:
          { type: array, maxItems: 1000, items: { $ref: 'common.yaml#/components/schemas/Date' } }
        useOvulationSigns: { type: boolean }
        isPaused: { type: boolean }
        customSymptoms: { type: array, maxItems: 30, items: { type: string, maxLength: 30 } }
        temperatureUnit: { type: string, enum: [celsius, fahrenheit] }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    DayLogRecord:
      type: object
      required:
        [
          date,
          isPeriod,
          flow,
          symptoms,
          mood,
          sex,
          exerciseMin,
          sleepHours,
          bbtC,
          discharge,
          ovulationTest,
          pregnancyTest,
          notes,
          source,
          updatedAt,
        ]
      additionalProperties: false
      properties:
        date: { $ref: 'common.yaml#/components/schemas/Date' }
        isPeriod: { type: boolean }
        flow: { type: string, enum: [light, medium, heavy, null], nullable: true }
        symptoms: { type: array, maxItems: 40, items: { type: string, maxLength: 30 } }
        mood: { type: string, maxLength: 30, nullable: true }
        sex: { type: string, enum: [none, protected, unprotected, unknown, null], nullable: true }
        exerciseMin: { type: integer, minimum: 0, maximum: 1440, nullable: true }
        sleepHours: { type: number, minimum: 0, maximum: 24, nullable: true }
        bbtC: { type: number, minimum: 35, maximum: 38.5, nullable: true }
        discharge:
          { type: string, enum: [dry, sticky, creamy, eggwhite, watery, null], nullable: true }
        ovulationTest: { type: string, enum: [negative, positive, peak, null], nullable: true }
        pregnancyTest: { type: string, enum: [negative, positive, null], nullable: true }
        notes: { type: string, maxLength: 1000, nullable: true }
        source: { type: string, enum: [manual, import] }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    BirthControlRecord:
      type: object
      required:
        [
          id,
          type,
          regimen,
          name,
          startDate,
          scheduleDays,
          reminderTime,
          timeZone,
          trackedSince,
          active,
          updatedAt,
        ]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        type: { type: string, enum: [pill, iud, ring, implant, injection, patch, other] }
        regimen: { type: string, maxLength: 40, nullable: true }
        name: { type: string, maxLength: 60, nullable: true }
        startDate: { $ref: 'common.yaml#/components/schemas/Date' }
        scheduleDays: { type: integer, minimum: 1, maximum: 7305 }
        reminderTime: { $ref: '#/components/schemas/TimeOfDay' }
        timeZone: { type: string, maxLength: 64 }
        trackedSince: { $ref: 'common.yaml#/components/schemas/Timestamp' }
        active: { type: boolean }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    DoseRecord:
      type: object
      required: [birthControlId, dueDate, status, takenAt, updatedAt]
      additionalProperties: false
      properties:
        birthControlId: { $ref: 'common.yaml#/components/schemas/Uuid' }
        dueDate: { $ref: 'common.yaml#/components/schemas/Date' }
        status: { type: string, enum: [due, taken, missed] }
        takenAt: { $ref: '#/components/schemas/NullableTimestamp' }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    TimerRecord:
      type: object
      required: [id, product, startedAt, limitHours, endedAt, updatedAt]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        product: { type: string, enum: [tampon, cup, disc, pad] }
        startedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
        limitHours: { type: number, minimum: 1, maximum: 24 }
        endedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    ReminderRecord:
      type: object
      required: [id, kind, time, leadDays, enabled, updatedAt]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/ReminderId' }
        kind: { type: string, enum: [log, period, pms, ovulation, fertile, bc, timer] }
        time: { $ref: '#/components/schemas/TimeOfDay' }
        leadDays: { type: integer, minimum: 0, maximum: 14, nullable: true }
        enabled: { type: boolean }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    AssistantMessageRecord:
      type: object
      required: [id, role, text, details, createdAt, updatedAt]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        role: { type: string, enum: [user, assistant] }
        text: { type: string, maxLength: 4000 }
        details:
          type: object
          nullable: true
          additionalProperties: true
          description: At most 2,000 characters as JSON.
        createdAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    DayLogTombstone:
      type: object
      required: [date, isDeleted, updatedAt]
      additionalProperties: false
      properties:
        date: { $ref: 'common.yaml#/components/schemas/Date' }
        isDeleted: { type: boolean, enum: [true] }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    DoseTombstone:
      type: object
      required: [birthControlId, dueDate, isDeleted, updatedAt]
      additionalProperties: false
      properties:
        birthControlId: { $ref: 'common.yaml#/components/schemas/Uuid' }
        dueDate: { $ref: 'common.yaml#/components/schemas/Date' }
        isDeleted: { type: boolean, enum: [true] }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    ReminderTombstone:
      type: object
      required: [id, isDeleted, updatedAt]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/ReminderId' }
        isDeleted: { type: boolean, enum: [true] }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    UuidTombstone:
      type: object
      required: [id, isDeleted, updatedAt]
      additionalProperties: false
      properties:
        id: { $ref: 'common.yaml#/components/schemas/Uuid' }
        isDeleted: { type: boolean, enum: [true] }
        updatedAt: { $ref: 'common.yaml#/components/schemas/Timestamp' }
    SettingsBatch:
      type: array
      maxItems: 1
      items: { $ref: '#/components/schemas/SettingsRecord' }
    DayLogBatch:
      type: array
      maxItems: 500
      items:
        anyOf:
          - $ref: '#/components/schemas/DayLogRecord'
          - $ref: '#/components/schemas/DayLogTombstone'
    BirthControlBatch:
      type: array
      maxItems: 500
      items:
        anyOf:
          - $ref: '#/components/schemas/BirthControlRecord'
          - $ref: '#/components/schemas/UuidTombstone'
    DoseBatch:
      type: array
      maxItems: 500
      items:
        anyOf:
          - $ref: '#/components/schemas/DoseRecord'
          - $ref: '#/components/schemas/DoseTombstone'
    TimerBatch:
      type: array
      maxItems: 500
      items:
        anyOf:
          - $ref: '#/components/schemas/TimerRecord'
          - $ref: '#/components/schemas/UuidTombstone'
    ReminderBatch:
      type: array
      maxItems: 500
      items:
        anyOf:
          - $ref: '#/components/schemas/ReminderRecord'
          - $ref: '#/components/schemas/ReminderTombstone'
    AssistantMessageBatch:
      type: array
      maxItems: 500
      items:
        anyOf:
          - $ref: '#/components/schemas/AssistantMessageRecord'
          - $ref: '#/components/schemas/UuidTombstone'
