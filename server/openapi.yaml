openapi: 3.1.0
info:
  title: Floornote API
  version: 1.0.0
  description: >-
    Sign-in, sync and media storage for the Floornote app. All traffic uses TLS. Errors are RFC 9457
    problem details with a machine-readable `code`. Every authenticated endpoint can answer 401
    `unauthenticated`, 403 `account_erased` and 503 `database_unavailable`.
servers:
  - url: /
security:
  - bearerToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 while the database is reachable.
      security: []
      responses:
        '200':
          description: The database is reachable.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-in:
    get:
      operationId: getSignInPage
      summary: The hosted sign-in page, opened in the system browser.
      description: Other OAuth parameters, such as `client_id` and `response_type`, are ignored.
      security: []
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - name: redirect_uri
          in: query
          required: true
          description: A listed URI. The app's is `floornote://auth`.
          allowReserved: true
          schema: { type: string }
        - name: code_challenge
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CodeChallenge' }
        - name: state
          in: query
          required: true
          allowReserved: true
          schema: { $ref: '#/components/schemas/SignInState' }
      responses:
        '200': { $ref: '#/components/responses/SignInPage' }
        '400': { $ref: '#/components/responses/SignInPage' }
    post:
      operationId: submitSignInForm
      summary: Checks the credentials and redirects to the app with a single-use code.
      description: >-
        Answers 400 for an invalid link, 401 for a wrong email or password, and 429 after 10 failures
        for an account or 100 for an address within 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [redirect_uri, code_challenge, state, email, password]
              properties:
                redirect_uri: { type: string }
                code_challenge: { $ref: '#/components/schemas/CodeChallenge' }
                state: { $ref: '#/components/schemas/SignInState' }
                email: { type: string }
                password: { type: string }
      responses:
        '303':
          description: Redirects to `redirect_uri` with `code` and `state`.
          headers:
            Location:
              schema: { type: string }
        default: { $ref: '#/components/responses/SignInPage' }

  /auth/session:
    post:
      operationId: createSession
      summary: Exchanges a sign-in code for a token.
      description: A code is single-use and valid for 60 s; otherwise the answer is 400 `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, codeVerifier]
              properties:
                code: { type: string, maxLength: 128 }
                codeVerifier: { type: string, maxLength: 128 }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeSession
      summary: Revokes the token.
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Problem' }

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Extends the token to 30 days from now, and at most 180 days from sign-in.
      description: The token itself does not change, so a lost response is harmless.
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getCurrentUser
      summary: The signed-in user.
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: One page of the records that changed after `since`.
      description: >-
        The first page holds all templates, assignments and floor plans, the deletions of templates and
        assignments, and at most 100 other records. Observations, photos and the other deletions follow
        in that order, each newest first, so a parent never arrives after its child. Deleted records
        appear only in `deletions`, which can name records that the device never held.
      parameters:
        - name: since
          in: query
          description: The `pulledAt` of the last complete pull. Omit it to pull everything.
          allowReserved: true
          schema: { $ref: '#/components/schemas/Timestamp' }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`. It takes precedence over `since`.
          schema: { type: string, maxLength: 500 }
        - name: pageSize
          in: query
          description: Maximum count of observations, photos and their deletions in the page.
          schema: { type: integer, minimum: 1, maximum: 10000, default: 5000 }
      responses:
        '200':
          description: A page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullPage' }
        default: { $ref: '#/components/responses/Problem' }

  /sync/observations:
    post:
      operationId: pushObservations
      summary: Stores observations, each judged on its own.
      description: >-
        A push holds at most 1,000 records and 10 MB. For a known id the server keeps its own `number`,
        `authorId`, `createdAt`, `templateId` and `templateVersion`. An observation whose plan no longer
        exists is stored without `floorPlanId`, pin and drawing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [observations]
              properties:
                observations:
                  type: array
                  maxItems: 1000
                  items:
                    anyOf:
                      - $ref: '#/components/schemas/Observation'
                      - $ref: '#/components/schemas/InvalidRecord'
      responses:
        '200': { $ref: '#/components/responses/PushResults' }
        '409':
          description: At least one result is `duplicate_number`. The other results are final.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResults' }
        default: { $ref: '#/components/responses/Problem' }

  /sync/photos:
    post:
      operationId: pushPhotos
      summary: Stores photo records, each judged on its own.
      description: >-
        A push holds at most 1,000 records and 10 MB. A new `mediaKey` must come from the caller's own
        upload.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [photos]
              properties:
                photos:
                  type: array
                  maxItems: 1000
                  items:
                    anyOf:
                      - $ref: '#/components/schemas/Photo'
                      - $ref: '#/components/schemas/InvalidRecord'
      responses:
        '200': { $ref: '#/components/responses/PushResults' }
        default: { $ref: '#/components/responses/Problem' }

  /sync/assignments:
    post:
      operationId: pushAssignmentStatuses
      summary: Stores assignment statuses; the latest `statusUpdatedAt` wins.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [assignments]
              properties:
                assignments:
                  type: array
                  maxItems: 1000
                  items:
                    anyOf:
                      - $ref: '#/components/schemas/AssignmentStatusChange'
                      - $ref: '#/components/schemas/InvalidRecord'
      responses:
        '200': { $ref: '#/components/responses/PushResults' }
        default: { $ref: '#/components/responses/Problem' }

  /media:
    post:
      operationId: uploadPhotoFile
      summary: Stores a JPEG of at most 15 MB.
      description: >-
        Answers 413 `file_too_large`, 422 `invalid_jpeg` for a truncated or non-JPEG file, and 507
        `media_storage_full`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: The file is durable. The key derives from the organisation and the content.
          content:
            application/json:
              schema:
                type: object
                required: [mediaKey]
                properties:
                  mediaKey: { type: string, examples: [photos/9f1c.jpg] }
        default: { $ref: '#/components/responses/Problem' }

  /media/{directory}/{fileName}:
    get:
      operationId: downloadMedia
      summary: The image with the key `{directory}/{fileName}`.
      description: >-
        Readable by its uploader and by users with access to its assignment. Anyone else gets 404
        `media_not_found`.
      parameters:
        - { name: directory, in: path, required: true, schema: { type: string } }
        - { name: fileName, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /account/deletion-requests:
    post:
      operationId: createDeletionRequest
      summary: Records a data deletion request. Idempotent by `id`.
      description: Answers 409 `id_conflict` when `id` belongs to another user's request.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id]
              properties:
                id: { $ref: '#/components/schemas/Uuid' }
                requestedAt: { $ref: '#/components/schemas/Timestamp' }
      responses:
        '200': { $ref: '#/components/responses/DeletionRequest' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: getDeletionRequest
      summary: The user's latest deletion request.
      description: >-
        The only endpoint that an erased account's token can use. Answers 404
        `deletion_request_not_found` when there is no request.
      responses:
        '200': { $ref: '#/components/responses/DeletionRequest' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }

  responses:
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    SignInPage:
      description: The sign-in page.
      content:
        text/html:
          schema: { type: string }
    Session:
      description: The session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    PushResults:
      description: One result per record, in request order.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PushResults' }
    DeletionRequest:
      description: The request with its status.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/DeletionRequest' }

  schemas:
    Uuid:
      type: string
      description: A UUID in lower case.
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    NullableUuid:
      type: [string, 'null']
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      description: UTC with milliseconds.
      format: date-time
      pattern: '^[1-8]\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d\.\d{3}Z$'
    NullableTimestamp:
      type: [string, 'null']
      format: date-time
      pattern: '^[1-8]\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d\.\d{3}Z$'
    PositiveInteger: { type: integer, minimum: 1, maximum: 1000000000 }
    CodeChallenge:
      type: string
      description: The S256 PKCE challenge.
      pattern: '^[A-Za-z0-9_-]{43}$'
    SignInState: { type: string, minLength: 1, maxLength: 512 }
    AssignmentStatus: { type: string, enum: [planned, in_progress, completed] }

    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string, examples: [unauthenticated, account_erased, invalid_request] }
        detail: { type: string }

    User:
      type: object
      required: [id, email, displayName, organisationId]
      properties:
        id: { type: string }
        email: { type: string }
        displayName: { type: string }
        organisationId: { $ref: '#/components/schemas/Uuid' }

    Session:
      type: object
      required: [token, expiresAt, user]
      properties:
        token: { type: string }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        user: { $ref: '#/components/schemas/User' }

    TemplateField:
      type: object
      required: [key, label, type, required, options, min, max, maxLength]
      properties:
        key: { type: string }
        label: { type: string }
        type: { type: string, enum: [text, number, choice, multichoice, boolean, date] }
        required: { type: boolean }
        options: { type: [array, 'null'], maxItems: 500, items: { type: string } }
        min: { type: [number, 'null'] }
        max: { type: [number, 'null'] }
        maxLength: { type: [integer, 'null'] }

    Template:
      type: object
      description: Identified by `id` and `version`. A version is immutable.
      required: [id, version, name, fields, createdAt, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        version: { $ref: '#/components/schemas/PositiveInteger' }
        name: { type: string }
        fields:
          type: array
          maxItems: 300
          items: { $ref: '#/components/schemas/TemplateField' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }

    Assignment:
      type: object
      required:
        - id
        - organisationId
        - assigneeId
        - siteName
        - building
        - addressText
        - description
        - dueDate
        - templateId
        - status
        - startedAt
        - completedAt
        - statusUpdatedAt
        - createdAt
        - updatedAt
        - deletedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        organisationId: { $ref: '#/components/schemas/Uuid' }
        assigneeId: { type: string }
        siteName: { type: string, maxLength: 120 }
        building: { type: string }
        addressText: { type: string }
        description: { type: string }
        dueDate: { type: [string, 'null'], format: date }
        templateId: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/AssignmentStatus' }
        startedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        completedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        statusUpdatedAt: { $ref: '#/components/schemas/Timestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }

    AssignmentStatusChange:
      type: object
      required: [id, status, startedAt, completedAt, statusUpdatedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/AssignmentStatus' }
        startedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        completedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        statusUpdatedAt: { $ref: '#/components/schemas/Timestamp' }

    TileGrid:
      type: [object, 'null']
      description: The full-resolution tiles of a large sheet. `keys` is row-major; edge tiles are smaller.
      required: [widthPx, heightPx, tileSizePx, columnCount, rowCount, keys]
      properties:
        widthPx: { $ref: '#/components/schemas/PositiveInteger' }
        heightPx: { $ref: '#/components/schemas/PositiveInteger' }
        tileSizePx: { $ref: '#/components/schemas/PositiveInteger' }
        columnCount: { $ref: '#/components/schemas/PositiveInteger' }
        rowCount: { $ref: '#/components/schemas/PositiveInteger' }
        keys: { type: array, items: { type: string } }

    FloorPlan:
      type: object
      description: '`widthPx` and `heightPx` describe `imageKey`.'
      required:
        - id
        - assignmentId
        - levelLabel
        - imageKey
        - widthPx
        - heightPx
        - thumbnailKey
        - tileGrid
        - createdAt
        - updatedAt
        - deletedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        assignmentId: { $ref: '#/components/schemas/Uuid' }
        levelLabel: { type: string }
        imageKey: { type: string }
        widthPx: { $ref: '#/components/schemas/PositiveInteger' }
        heightPx: { $ref: '#/components/schemas/PositiveInteger' }
        thumbnailKey: { type: [string, 'null'] }
        tileGrid: { $ref: '#/components/schemas/TileGrid' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }

    DrawingShape:
      type: object
      description: A `line` has two points, a `rect` two opposite corners, a `path` one or more.
      required: [kind, color, points]
      properties:
        kind: { type: string, enum: [path, line, rect] }
        color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
        points:
          type: array
          minItems: 1
          maxItems: 10000
          items:
            type: array
            minItems: 2
            maxItems: 2
            items: { type: number, minimum: 0, maximum: 1 }

    Drawing:
      type: [array, 'null']
      description: At most 200 shapes and 10,000 points in total.
      maxItems: 200
      items: { $ref: '#/components/schemas/DrawingShape' }

    Observation:
      type: object
      required:
        - id
        - assignmentId
        - number
        - floorPlanId
        - title
        - severity
        - note
        - pinX
        - pinY
        - drawing
        - templateId
        - templateVersion
        - values
        - createdAt
        - updatedAt
        - deletedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        assignmentId: { $ref: '#/components/schemas/Uuid' }
        number: { $ref: '#/components/schemas/PositiveInteger' }
        floorPlanId: { $ref: '#/components/schemas/NullableUuid' }
        authorId:
          type: [string, 'null']
          description: Set from the token. Null once the author's data has been erased.
        title: { type: string, minLength: 1, maxLength: 100 }
        severity: { type: string, enum: [low, medium, high] }
        note: { type: string, maxLength: 2000 }
        pinX: { type: [number, 'null'], minimum: 0, maximum: 1 }
        pinY: { type: [number, 'null'], minimum: 0, maximum: 1 }
        drawing: { $ref: '#/components/schemas/Drawing' }
        templateId: { $ref: '#/components/schemas/Uuid' }
        templateVersion: { $ref: '#/components/schemas/PositiveInteger' }
        values:
          type: object
          description: Answers by field key. They are not checked against the template.
          maxProperties: 300
          additionalProperties:
            type: [string, number, boolean, array, 'null']
            maxItems: 500
            items: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }

    Photo:
      type: object
      required:
        - id
        - observationId
        - mediaKey
        - widthPx
        - heightPx
        - takenAt
        - drawing
        - createdAt
        - updatedAt
        - deletedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        observationId: { $ref: '#/components/schemas/Uuid' }
        mediaKey:
          type: [string, 'null']
          description: Null only when `deletedAt` is set.
          maxLength: 200
          pattern: '^[\w./-]+$'
        widthPx: { $ref: '#/components/schemas/PositiveInteger' }
        heightPx: { $ref: '#/components/schemas/PositiveInteger' }
        takenAt: { $ref: '#/components/schemas/Timestamp' }
        drawing: { $ref: '#/components/schemas/Drawing' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }

    InvalidRecord:
      type: [object, string, number, boolean, 'null']
      description: Any other value. It gets a `rejected` result and does not fail the batch.

    Deletion:
      type: object
      description: Deleting an assignment or an observation implies deleting its children.
      required: [type, id, reason]
      properties:
        type: { type: string, enum: [assignment, template, floorPlan, observation, photo] }
        id: { $ref: '#/components/schemas/Uuid' }
        reason: { type: string, enum: [deleted, unassigned] }

    PullPage:
      type: object
      required:
        - assignments
        - templates
        - floorPlans
        - observations
        - photos
        - deletions
        - pulledAt
        - nextCursor
        - databaseEpoch
      properties:
        assignments: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
        templates: { type: array, items: { $ref: '#/components/schemas/Template' } }
        floorPlans: { type: array, items: { $ref: '#/components/schemas/FloorPlan' } }
        observations: { type: array, items: { $ref: '#/components/schemas/Observation' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        deletions: { type: array, items: { $ref: '#/components/schemas/Deletion' } }
        pulledAt: { $ref: '#/components/schemas/Timestamp' }
        nextCursor: { type: [string, 'null'], description: Null on the last page. }
        databaseEpoch:
          type: string
          description: Changes when the database is restored from a backup. The same on all pages of a pull.

    PullCursor:
      type: object
      description: The content of `nextCursor`, which clients treat as opaque.
      required: [since, pulledAt, databaseEpoch, collection, position]
      properties:
        since: { $ref: '#/components/schemas/NullableTimestamp' }
        pulledAt: { $ref: '#/components/schemas/Timestamp' }
        databaseEpoch: { $ref: '#/components/schemas/Uuid' }
        collection: { type: string, enum: [observations, photos, deletions] }
        position:
          type: object
          required: [changedAt, id]
          properties:
            changedAt: { $ref: '#/components/schemas/Timestamp' }
            id: { $ref: '#/components/schemas/Uuid' }

    PushResult:
      type: object
      description: A pushed deletion is acknowledged by either `stored` or `deleted`.
      required: [id, status]
      properties:
        id: { type: [string, 'null'], description: Null when the record had no string id. }
        status: { type: string, enum: [stored, superseded, deleted, duplicate_number, rejected] }
        record:
          description: >-
            With `stored` and `superseded`: the server's record, when it differs from the one sent. A
            former assignee never receives it.
          anyOf:
            - $ref: '#/components/schemas/Observation'
            - $ref: '#/components/schemas/Photo'
            - $ref: '#/components/schemas/Assignment'
        nextFreeNumber: { type: integer, description: With `duplicate_number`. }
        reason:
          type: string
          description: With `rejected`.
          enum:
            - invalid_record
            - duplicate_id
            - id_conflict
            - not_assigned
            - unknown_assignment
            - unknown_floor_plan
            - unknown_template
            - unknown_observation
            - unknown_media
            - too_many_photos
        message: { type: string, description: 'With `rejected`: text for the inspector.' }
        detail: { type: string, description: 'With `invalid_record`: the field and its rule.' }

    PushResults:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PushResult' } }

    DeletionRequest:
      type: object
      required: [id, userId, requestedAt, status, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        userId: { type: string }
        requestedAt: { $ref: '#/components/schemas/Timestamp' }
        status: { type: string, enum: [sent, received, done] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
