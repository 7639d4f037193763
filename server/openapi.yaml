openapi: 3.0.3
info:
  title: Bullfloat backup API
  version: 1.0.0
  description: Sign-in by emailed code, and storage of each user's backups and logos.
servers:
  - url: /
security:
  - bearerAuth: []

paths:
  /auth/code:
    post:
      operationId: requestCode
      summary: Email a six-digit sign-in code that expires in 10 minutes
      description: The response is the same for known and unknown addresses.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeRequest'}
      responses:
        '204': {description: The SMTP server accepted the message.}
        '400': {$ref: '#/components/responses/BadRequest'}
        '429': {$ref: '#/components/responses/TooManyRequests'}
        '503': {$ref: '#/components/responses/ServiceUnavailable'}
        default: {$ref: '#/components/responses/Error'}

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a bearer token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VerifyRequest'}
      responses:
        '200':
          description: The code was correct and is now consumed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TokenResponse'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/InvalidCode'}
        '429': {$ref: '#/components/responses/TooManyRequests'}
        default: {$ref: '#/components/responses/Error'}

  /auth/token:
    delete:
      operationId: revokeToken
      summary: Sign out by revoking the request's token
      responses:
        '204': {description: The token is revoked.}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Error'}

  /backups:
    post:
      operationId: createBackup
      summary: Store a backup and keep the user's latest 30
      description: 'Accepts `Content-Encoding: gzip`. The limit is 50 MB after inflation.'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BackupRequest'}
      responses:
        '201':
          description: The backup is stored.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CreatedBackup'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '413': {$ref: '#/components/responses/PayloadTooLarge'}
        '415': {$ref: '#/components/responses/UnsupportedMediaType'}
        '429': {$ref: '#/components/responses/TooManyRequests'}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: listBackups
      summary: List the user's backups, newest first
      responses:
        '200':
          description: The backups, without their payloads.
          content:
            application/json:
              schema:
                type: array
                items: {$ref: '#/components/schemas/BackupSummary'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Error'}

  /backups/{id}:
    get:
      operationId: getBackup
      summary: Download a backup's payload
      parameters:
        - name: id
          in: path
          required: true
          schema: {$ref: '#/components/schemas/BackupId'}
      responses:
        '200':
          description: The payload, equal to what was uploaded.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BackupPayload'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Error'}

  /media/logo:
    put:
      operationId: uploadLogo
      summary: Store a PNG or JPEG logo of at most 2 MB
      description: The image type is detected from the bytes, not from the part's name or type.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/LogoRequest'}
      responses:
        '200':
          description: The logo is stored.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LogoResponse'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '413': {$ref: '#/components/responses/PayloadTooLarge'}
        '415': {$ref: '#/components/responses/UnsupportedMediaType'}
        '429': {$ref: '#/components/responses/TooManyRequests'}
        default: {$ref: '#/components/responses/Error'}

  /media/logo/{hash}:
    get:
      operationId: getLogo
      summary: Download the logo that a logoRemoteUrl names
      parameters:
        - name: hash
          in: path
          required: true
          description: SHA-256 of the image, in hexadecimal.
          schema: {type: string, pattern: '^[0-9a-f]{64}$'}
      responses:
        '200':
          description: The image.
          content:
            image/png:
              schema: {type: string, format: binary}
            image/jpeg:
              schema: {type: string, format: binary}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Error'}

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the user with all tokens, codes, backups and logos
      responses:
        '204': {description: The account is deleted.}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Error'}

  /health:
    get:
      operationId: getHealth
      summary: Report whether the server can reach PostgreSQL
      security: []
      responses:
        '200':
          description: PostgreSQL is reachable.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        '503': {$ref: '#/components/responses/ServiceUnavailable'}
        default: {$ref: '#/components/responses/Error'}

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: The token from verifyCode. It expires 180 days after its last use.

  schemas:
    Email:
      type: string
      description: Exactly one address. The server trims and lower-cases it.
      minLength: 3
      maxLength: 320

    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/Email'}

    VerifyRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        code: {type: string, pattern: '^[0-9]{6}$'}

    TokenResponse:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: {type: string}

    BackupId:
      type: string
      description: A UUID in lower case.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'

    AppVersion:
      type: string
      description: 1 to 64 printable ASCII characters.
      pattern: '^[ -~]{1,64}$'

    FormatVersion:
      type: integer
      minimum: 1

    OpaqueObject:
      type: object
      description: App data that the server stores without interpreting it.
      additionalProperties: true

    BackupRequest:
      type: object
      description: Objects and arrays nest at most 32 deep, counting this object.
      additionalProperties: false
      required: [appVersion, formatVersion, profile, settings, bids]
      properties:
        appVersion: {$ref: '#/components/schemas/AppVersion'}
        formatVersion: {$ref: '#/components/schemas/FormatVersion'}
        profile: {$ref: '#/components/schemas/OpaqueObject'}
        settings: {$ref: '#/components/schemas/OpaqueObject'}
        bids:
          type: array
          items: {$ref: '#/components/schemas/OpaqueObject'}

    BackupPayload:
      type: object
      additionalProperties: false
      required: [formatVersion, profile, settings, bids]
      properties:
        formatVersion: {$ref: '#/components/schemas/FormatVersion'}
        profile: {$ref: '#/components/schemas/OpaqueObject'}
        settings: {$ref: '#/components/schemas/OpaqueObject'}
        bids:
          type: array
          items: {$ref: '#/components/schemas/OpaqueObject'}

    CreatedBackup:
      type: object
      additionalProperties: false
      required: [id, createdAt]
      properties:
        id: {$ref: '#/components/schemas/BackupId'}
        createdAt: {type: string, format: date-time}

    BackupSummary:
      type: object
      additionalProperties: false
      required: [id, createdAt, appVersion, bidCount]
      properties:
        id: {$ref: '#/components/schemas/BackupId'}
        createdAt: {type: string, format: date-time}
        appVersion: {$ref: '#/components/schemas/AppVersion'}
        bidCount: {type: integer, minimum: 0}

    LogoRequest:
      type: object
      required: [logo]
      properties:
        logo: {type: string, format: binary}

    LogoResponse:
      type: object
      additionalProperties: false
      required: [logoRemoteUrl]
      properties:
        logoRemoteUrl:
          type: string
          description: A path relative to the API's base URL.
          pattern: '^/media/logo/[0-9a-f]{64}$'

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: {type: string, enum: [ok]}

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_code
        - unauthorized
        - not_found
        - method_not_allowed
        - payload_too_large
        - unsupported_media_type
        - rate_limited
        - email_locked
        - internal_error
        - mail_unavailable
        - database_unavailable

    ErrorResponse:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error:
          type: object
          additionalProperties: false
          required: [code, message]
          properties:
            code: {$ref: '#/components/schemas/ErrorCode'}
            message:
              type: string
              description: For developers. Clients branch on the code.

  responses:
    BadRequest:
      description: '`invalid_request`, or `invalid_email` when email is not exactly one address.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}
    InvalidCode:
      description: '`invalid_code`: the code is wrong, expired, used or was never sent.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}
    Unauthorized:
      description: '`unauthorized`: the token is missing, unknown, revoked or expired.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}
    NotFound:
      description: '`not_found`: the resource does not exist or belongs to another user.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}
    PayloadTooLarge:
      description: '`payload_too_large`'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}
    UnsupportedMediaType:
      description: '`unsupported_media_type`'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}
    TooManyRequests:
      description: '`email_locked` after repeated wrong codes, otherwise `rate_limited`.'
      headers:
        Retry-After:
          description: Seconds until the request can succeed.
          required: true
          schema: {type: integer, minimum: 1}
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}
    ServiceUnavailable:
      description: '`mail_unavailable` when SMTP fails, `database_unavailable` when PostgreSQL does.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}
    Error:
      description: Any other error, such as 413, 415, 500 or 503.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}
