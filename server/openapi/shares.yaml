paths:
  ownerShares:
    get:
      operationId: listOwnedShares
      summary: List the caller's own shares, in either storage mode.
      responses:
        '200':
          description: The shares, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [shares]
                additionalProperties: false
                properties:
                  shares:
                    type: array
                    items: { $ref: '#/components/schemas/OwnedShare' }
        default:
          $ref: common.yaml#/components/responses/Error
    post:
      operationId: createShare
      summary: Create a share and its invite.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewShare' }
      responses:
        '201':
          $ref: '#/components/responses/IssuedInvite'
        default:
          $ref: common.yaml#/components/responses/Error
  ownerShare:
    parameters:
      - $ref: '#/components/parameters/ShareId'
    put:
      operationId: updateShare
      summary: Replace a share's label, parts and calendar together.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareEdit' }
      responses:
        '200':
          description: The share, with its next version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnedShare' }
        default:
          $ref: common.yaml#/components/responses/Error
    delete:
      operationId: revokeShare
      summary: Delete a share with its dates and its invite. This is final, and safe to repeat.
      responses:
        '204':
          description: The share no longer exists.
        default:
          $ref: common.yaml#/components/responses/Error
  ownerShareCalendar:
    put:
      operationId: publishShareCalendar
      summary: Replace the dates that a share shows.
      parameters:
        - $ref: '#/components/parameters/ShareId'
      requestBody:
        $ref: '#/components/requestBodies/SharePublication'
      responses:
        '204':
          description: The dates are stored.
        default:
          $ref: common.yaml#/components/responses/Error
  ownerShareInvite:
    post:
      operationId: renewShareInvite
      summary: Replace the invite of a pending share. The previous code stops working.
      parameters:
        - $ref: '#/components/parameters/ShareId'
      requestBody:
        $ref: '#/components/requestBodies/SharePublication'
      responses:
        '200':
          $ref: '#/components/responses/IssuedInvite'
        default:
          $ref: common.yaml#/components/responses/Error
  viewerShares:
    get:
      operationId: listFollowedShares
      summary: List the shares that the caller has accepted.
      responses:
        '200':
          description: The shares, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [shares]
                additionalProperties: false
                properties:
                  shares:
                    type: array
                    items: { $ref: '#/components/schemas/FollowedShare' }
        default:
          $ref: common.yaml#/components/responses/Error
    post:
      operationId: acceptInvite
      summary: Accept an invite. An unknown, used or expired code gives `invalid_code`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteAcceptance' }
      responses:
        '201':
          description: The accepted share.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FollowedShare' }
        default:
          $ref: common.yaml#/components/responses/Error
  viewerShare:
    parameters:
      - $ref: '#/components/parameters/ShareId'
    get:
      operationId: getShareView
      summary: Read a shared calendar. Once access has ended, this gives `share_revoked`.
      responses:
        '200':
          description: The dates of the shared parts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareView' }
        default:
          $ref: common.yaml#/components/responses/Error
    delete:
      operationId: unfollowShare
      summary: Stop following a share, which revokes it and deletes its dates.
      responses:
        '204':
          description: The share is no longer in the caller's list.
        default:
          $ref: common.yaml#/components/responses/Error
components:
  parameters:
    ShareId:
      name: shareId
      in: path
      required: true
      schema: { $ref: 'common.yaml#/components/schemas/Uuid' }
  requestBodies:
    SharePublication:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CalendarPublication' }
  responses:
    IssuedInvite:
      description: The only response that holds the code, since the server stores its hash.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ShareInvite' }
  schemas:
    ShareLabel:
      type: string
      description: A name for the other person, who never receives it.
      pattern: \S
      maxLength: 40
    ShareParts:
      type: array
      minItems: 1
      maxItems: 4
      uniqueItems: true
      items: { type: string, enum: [period, fertile, pms, moods] }
    ShareVersion:
      type: integer
      description: Each edit increments it. A write with another value gives `version_conflict`.
      minimum: 1
      maximum: 2147483647
    SharedDates:
      type: array
      maxItems: 600
      items: { $ref: 'common.yaml#/components/schemas/Date' }
    SharedCalendar:
      type: object
      description: One property for each of the share's parts, and no other.
      additionalProperties: false
      properties:
        period:
          type: object
          required: [dates, predictedDates]
          additionalProperties: false
          properties:
            dates: { $ref: '#/components/schemas/SharedDates' }
            predictedDates: { $ref: '#/components/schemas/SharedDates' }
        fertile:
          type: object
          required: [dates, ovulationDates]
          additionalProperties: false
          properties:
            dates: { $ref: '#/components/schemas/SharedDates' }
            ovulationDates: { $ref: '#/components/schemas/SharedDates' }
        pms:
          type: object
          required: [dates]
          additionalProperties: false
          properties:
            dates: { $ref: '#/components/schemas/SharedDates' }
        moods:
          type: array
          maxItems: 200
          items:
            type: object
            required: [date, mood]
            additionalProperties: false
            properties:
              date: { $ref: 'common.yaml#/components/schemas/Date' }
              mood:
                type: string
                enum:
                  [happy, calm, energetic, sensitive, sad, anxious, stressed, irritable, moodSwings]
    NewShare:
      type: object
      required: [label, parts, calendar]
      additionalProperties: false
      properties:
        label: { $ref: '#/components/schemas/ShareLabel' }
        parts: { $ref: '#/components/schemas/ShareParts' }
        calendar: { $ref: '#/components/schemas/SharedCalendar' }
    ShareEdit:
      type: object
      required: [version, label, parts, calendar]
      additionalProperties: false
      properties:
        version: { $ref: '#/components/schemas/ShareVersion' }
        label: { $ref: '#/components/schemas/ShareLabel' }
        parts: { $ref: '#/components/schemas/ShareParts' }
        calendar: { $ref: '#/components/schemas/SharedCalendar' }
    CalendarPublication:
      type: object
      required: [version, calendar]
      additionalProperties: false
      properties:
        version: { $ref: '#/components/schemas/ShareVersion' }
        calendar: { $ref: '#/components/schemas/SharedCalendar' }
    OwnedShare:
      type: object
      required: [id, label, parts, status, version, inviteExpiresAt, isInviteExpired]
      additionalProperties: false
      properties:
        id: { type: string, format: uuid }
        label: { $ref: '#/components/schemas/ShareLabel' }
        parts: { $ref: '#/components/schemas/ShareParts' }
        status:
          type: string
          enum: [pending, active, revoked]
          description: A listed share is `revoked` when its viewer has stopped following it.
        version: { $ref: '#/components/schemas/ShareVersion' }
        inviteExpiresAt: { type: string, format: date-time }
        isInviteExpired: { type: boolean, description: Whether the invite expired unused. }
    ShareInvite:
      type: object
      required: [share, inviteCode]
      additionalProperties: false
      properties:
        share: { $ref: '#/components/schemas/OwnedShare' }
        inviteCode: { $ref: '#/components/schemas/InviteCode' }
    InviteCode:
      type: string
      pattern: ^[2-9A-HJ-NP-Z]{16}$
    InviteAcceptance:
      type: object
      required: [inviteCode, label]
      additionalProperties: false
      properties:
        inviteCode: { $ref: '#/components/schemas/InviteCode' }
        label: { $ref: '#/components/schemas/ShareLabel' }
    FollowedShare:
      type: object
      required: [id, label, status, parts]
      additionalProperties: false
      properties:
        id: { type: string, format: uuid }
        label: { $ref: '#/components/schemas/ShareLabel' }
        status: { type: string, enum: [active, revoked] }
        parts:
          type: array
          description: Empty once access has ended.
          items: { type: string }
    ShareView:
      type: object
      required: [label, calendar, publishedAt]
      additionalProperties: false
      properties:
        label: { $ref: '#/components/schemas/ShareLabel' }
        calendar: { $ref: '#/components/schemas/SharedCalendar' }
        publishedAt:
          type: string
          format: date-time
          description: When the dates last changed.
