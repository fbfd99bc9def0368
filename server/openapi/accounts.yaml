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
  emailRequest: {} # SKELETON
  emailVerify: {} # SKELETON
  upgrade: {} # SKELETON
  signOut: {} # SKELETON
  export: {} # SKELETON
  deletionPreview: {} # SKELETON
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
