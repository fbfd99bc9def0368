paths:
  anonymous:
    post:
      operationId: createAnonymousAccount
      summary: Create an account that has no email address.
      security: []
      responses:
        '201':
          description: The new account's id and token.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
        default:
          $ref: common.yaml#/components/responses/Error
  me:
    get:
      operationId: getCurrentUser
      summary: Return the account that owns the token.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: common.yaml#/components/responses/Error
    delete:
      operationId: deleteAccount
      summary: Delete the account and every row that it owns.
      description: Open consults and unshipped orders are cancelled and refunded first.
      responses:
        '204':
          description: The account is deleted, and its tokens are revoked.
        default:
          $ref: common.yaml#/components/responses/Error
  emailRequest:
    post:
      operationId: requestEmailCode
      summary: Mail a one-time code, which replaces any earlier code for the address.
      description: The response is the same whether or not the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
      responses:
        '204':
          description: The code was sent. It is valid for 10 minutes and 5 attempts.
        default:
          $ref: common.yaml#/components/responses/Error
  emailVerify:
    post:
      operationId: verifyEmailCode
      summary: Sign in with a code, and create the account if the address has none.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeSubmission'
      responses:
        '200':
          description: A new token and its account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: common.yaml#/components/responses/Error
  upgrade:
    post:
      operationId: upgradeAccount
      summary: Link an email address to the anonymous account, which keeps its id and token.
      description: >-
        If the code is correct and the address has another account, the error is `email_taken`,
        `details.storageMode` is that account's mode, and the code stays valid.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeSubmission'
      responses:
        '200':
          description: The upgraded account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: common.yaml#/components/responses/Error
  merge:
    post:
      operationId: mergeAccount
      summary: Sign in with a code, and merge the anonymous account into the address's account.
      description: >-
        Consults, orders, payments and followed calendars move. The anonymous account is then
        deleted with its own shares and its tracker records, which its one phone also holds.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeSubmission'
      responses:
        '200':
          description: A new token and its account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: common.yaml#/components/responses/Error
  signOut:
    post:
      operationId: signOut
      summary: Revoke the token of this request.
      description: An anonymous account gets `invalid_status`, since nothing could reach it again.
      responses:
        '204':
          description: The token is revoked.
        default:
          $ref: common.yaml#/components/responses/Error
  export:
    get:
      operationId: exportAccount
      summary: Return the user's data that only the server holds.
      responses:
        '200':
          description: The data.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountExport'
        default:
          $ref: common.yaml#/components/responses/Error
  deletionPreview:
    get:
      operationId: getDeletionPreview
      summary: Count what deleting the account would cancel.
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
        default:
          $ref: common.yaml#/components/responses/Error
components:
  schemas:
    Credentials:
      type: object
      required: [userId, token]
      additionalProperties: false
      properties:
        userId: { type: string, format: uuid }
        token: { type: string }
    User:
      type: object
      required: [id, isAnonymous, email, storageMode, role, createdAt]
      additionalProperties: false
      properties:
        id: { type: string, format: uuid }
        isAnonymous: { type: boolean }
        email: { type: string, nullable: true }
        storageMode: { type: string, enum: [local, remote] }
        role: { type: string, enum: [user, doctor, admin] }
        createdAt: { type: string, format: date-time }
    EmailAddress:
      type: string
      description: Case and surrounding spaces are ignored.
      maxLength: 320
      example: sam@sorrel.test
    EmailCodeRequest:
      type: object
      required: [email]
      additionalProperties: false
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
    EmailCodeSubmission:
      type: object
      required: [email, code]
      additionalProperties: false
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
        code:
          type: string
          description: Six digits. Spaces are ignored.
          maxLength: 32
    SignInResult:
      type: object
      required: [token, user, isNewAccount]
      additionalProperties: false
      properties:
        token: { type: string }
        user:
          $ref: '#/components/schemas/User'
        isNewAccount: { type: boolean }
    AccountExport:
      type: object
      required: [account, consults, orders, shares]
      additionalProperties: false
      properties:
        account:
          $ref: '#/components/schemas/User'
        consults: { type: array, items: { type: object, additionalProperties: true } }
        orders: { type: array, items: { type: object, additionalProperties: true } }
        shares: { type: array, items: { type: object, additionalProperties: true } }
    DeletionPreview:
      type: object
      required: [unshippedOrderCount]
      additionalProperties: false
      properties:
        unshippedOrderCount: { type: integer }
