openapi: 3.0.3
info:
  title: Dayplate API
  version: 1.0.0
  description: |
    Accounts, record sync and sharing. Timestamps are RFC 3339 in UTC with milliseconds. Text lengths count Unicode
    code points. Every error is an RFC 9457 problem with a stable `code`. A request body is limited to 2 MiB.
security:
  - bearerAuth: []
paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and its first session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/Credentials" } } }
      responses:
        "201": { $ref: "#/components/responses/Authenticated" }
        default: { $ref: "#/components/responses/Failure" }
  /auth/login:
    post:
      operationId: logIn
      summary: Create a session. A wrong password and an unknown email get the same 401.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/Credentials" } } }
      responses:
        "200": { $ref: "#/components/responses/Authenticated" }
        default: { $ref: "#/components/responses/Failure" }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Issue a new 90-day token for the same session.
      responses:
        "200": { $ref: "#/components/responses/Authenticated" }
        default: { $ref: "#/components/responses/Failure" }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the caller's session.
      responses:
        "204": { description: The session is revoked. }
        default: { $ref: "#/components/responses/Failure" }
  /auth/reset/request:
    post:
      operationId: requestPasswordReset
      summary: Mail a 6-digit code that is valid for 15 minutes.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordResetRequest" } } }
      responses:
        "204": { description: Also returned for unknown and throttled addresses. }
        default: { $ref: "#/components/responses/Failure" }
  /auth/reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password, revoke all older sessions and create a new one.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordResetConfirmation" } } }
      responses:
        "200": { $ref: "#/components/responses/Authenticated" }
        default: { $ref: "#/components/responses/Failure" }
  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with its records, shares and sessions.
      responses:
        "204": { description: The account is deleted. Its tokens get 401 `account_deleted` for 90 days. }
        default: { $ref: "#/components/responses/Failure" }
  /sync/push:
    post:
      operationId: pushChanges
      summary: Apply changes in order. Each is validated on its own, and the later `updatedAt` wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PushRequest" } } }
      responses:
        "200":
          description: One result per change, in request order.
          content: { application/json: { schema: { $ref: "#/components/schemas/PushResponse" } } }
        default: { $ref: "#/components/responses/Failure" }
  /sync/pull:
    get:
      operationId: pullChanges
      summary: Read the changes after a cursor. A cursor from another epoch or ahead of the version gets 409.
      parameters:
        - { name: since, in: query, description: Omitted on the first pull., schema: { type: string } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 2000, default: 2000 } }
      responses:
        "200":
          description: One page of at most `limit` records and about 4 MiB.
          content: { application/json: { schema: { $ref: "#/components/schemas/PullResponse" } } }
        default: { $ref: "#/components/responses/Failure" }
  /sync/events:
    get:
      operationId: subscribeToSyncEvents
      summary: Open a WebSocket for live updates.
      description: |
        The client's first message is a `SyncEventsAuthentication`. The server sends a `SyncEvent` once the token is
        verified and after each committed push of that user. It closes with code 4401 when the session is invalid or
        ends.
      security: []
      responses:
        "101": { description: The connection is upgraded. }
        default: { $ref: "#/components/responses/Failure" }
  /shares:
    post:
      operationId: createShare
      summary: Store a snapshot of at most 512 KiB for 30 days. A user can have 200 active shares.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ShareRequest" } } }
      responses:
        "201":
          description: The new share.
          content: { application/json: { schema: { $ref: "#/components/schemas/ShareLink" } } }
        default: { $ref: "#/components/responses/Failure" }
    get:
      operationId: listShares
      summary: List the caller's active shares, newest first.
      responses:
        "200":
          description: The active shares.
          content: { application/json: { schema: { $ref: "#/components/schemas/ShareList" } } }
        default: { $ref: "#/components/responses/Failure" }
  /shares/{code}:
    parameters:
      - $ref: "#/components/parameters/ShareCode"
    get:
      operationId: openShare
      summary: Read a snapshot and increment `openCount`. A revoked, expired or unknown code gets 410.
      responses:
        "200":
          description: The shared item.
          content: { application/json: { schema: { $ref: "#/components/schemas/SharedItem" } } }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: revokeShare
      summary: Revoke a share. Anyone but its owner gets 404.
      responses:
        "204": { description: The share is revoked. }
        default: { $ref: "#/components/responses/Failure" }
  /share/{code}:
    parameters:
      - $ref: "#/components/parameters/ShareCode"
    get:
      operationId: getSharePage
      summary: Serve a page that opens `dayplate://share/{code}` and shows nothing of the item.
      security: []
      responses:
        "200":
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: "#/components/responses/Failure" }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      summary: Let iOS open `/share/*` in the app. 404 unless `APPLE_APP_ID` is set.
      security: []
      responses:
        "200":
          description: The association file.
          content: { application/json: { schema: { type: object, additionalProperties: true } } }
        default: { $ref: "#/components/responses/Failure" }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      summary: Let Android open this host's links in the app. 404 unless `ANDROID_PACKAGE_NAME` is set.
      security: []
      responses:
        "200":
          description: The Digital Asset Links statements.
          content:
            { application/json: { schema: { type: array, items: { type: object, additionalProperties: true } } } }
        default: { $ref: "#/components/responses/Failure" }
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running.
      security: []
      responses:
        "200": { description: The process is running. }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report whether PostgreSQL is reachable; 503 while it is not.
      security: []
      responses:
        "200": { description: PostgreSQL is reachable. }
        default: { $ref: "#/components/responses/Failure" }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ShareCode: { name: code, in: path, required: true, schema: { type: string } }
  responses:
    Authenticated:
      description: A session token and its user.
      content: { application/json: { schema: { $ref: "#/components/schemas/AuthResponse" } } }
    Failure:
      description: A problem. 429 responses carry `Retry-After` in seconds.
      content: { application/problem+json: { schema: { $ref: "#/components/schemas/Problem" } } }
  schemas:
    Problem:
      type: object
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { $ref: "#/components/schemas/ProblemCode" }
        detail: { type: string }
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_password
        - invalid_record
        - invalid_snapshot
        - reset_code_invalid
        - invalid_credentials
        - unauthorized
        - account_deleted
        - not_found
        - method_not_allowed
        - email_taken
        - cursor_invalid
        - share_limit_reached
        - share_unavailable
        - payload_too_large
        - rate_limited
        - internal_error
        - service_unavailable
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        password: { $ref: "#/components/schemas/Password" }
    Email: { type: string, maxLength: 254, description: Trimmed and compared without case. }
    Password: { type: string, minLength: 8, maxLength: 72, description: The maximum counts UTF-8 bytes. }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/Email" }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        code: { type: string, pattern: "^[0-9]{6}$" }
        password: { $ref: "#/components/schemas/Password" }
    User:
      type: object
      required: [id, email, createdAt]
      properties:
        id: { type: string }
        email: { type: string }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
    AuthResponse:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }

    RecordId: { type: string, minLength: 1, maxLength: 128 }
    Timestamp:
      type: string
      format: date-time
      pattern: '^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$'
    CalendarDate: { type: string, format: date, description: The user's calendar day. }
    TimeOfDay: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
    FoodName: { type: string, minLength: 1, maxLength: 80 }
    PortionLabel: { type: string, minLength: 1, maxLength: 80 }
    Grams: { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 5000 }
    Quantity: { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 100000 }
    MacroPer100G: { type: number, format: double, minimum: 0, maximum: 100 }
    EntryKcal: { type: number, format: double, minimum: 0, maximum: 45000 }
    EntryMacro: { type: number, format: double, minimum: 0, maximum: 5000 }
    Meal: { type: string, enum: [breakfast, lunch, dinner, snack] }
    EntryItemType: { type: string, enum: [product, recipe, manual] }
    LibrarySource: { type: string, enum: [user, shared] }
    Weekdays:
      type: array
      description: 0 is Sunday.
      minItems: 1
      maxItems: 7
      uniqueItems: true
      items: { type: integer, minimum: 0, maximum: 6 }

    Preferences:
      type: object
      description: The `id` is `preferences`.
      required: [id, updatedAt, deleted, unitSystem, healthSyncEnabled]
      properties:
        id: { $ref: "#/components/schemas/RecordId" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
        unitSystem: { type: string, enum: [metric, imperial] }
        healthSyncEnabled: { type: boolean }
        waterReminder: { $ref: "#/components/schemas/WaterReminder" }
    WaterReminder:
      type: object
      required: [startTime, endTime, intervalMinutes]
      properties:
        startTime: { $ref: "#/components/schemas/TimeOfDay" }
        endTime: { $ref: "#/components/schemas/TimeOfDay" }
        intervalMinutes: { type: integer, minimum: 30, maximum: 720 }
    Goals:
      type: object
      description: The `id` is the date from which the goals apply.
      required: [id, updatedAt, deleted, kcal, proteinG, fatG, carbsG, waterMl]
      properties:
        id: { $ref: "#/components/schemas/CalendarDate" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
        kcal: { type: integer, minimum: 800, maximum: 6000 }
        proteinG: { type: integer, minimum: 0, maximum: 1500 }
        fatG: { type: integer, minimum: 0, maximum: 1500 }
        carbsG: { type: integer, minimum: 0, maximum: 1500 }
        waterMl: { type: integer, minimum: 500, maximum: 6000 }
    Product:
      type: object
      description: The `id` of a reference food is `ref:<refCode>`.
      required: [id, updatedAt, deleted, name, kcal100, protein100, fat100, carbs100, source]
      properties:
        id: { $ref: "#/components/schemas/RecordId" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
        name: { $ref: "#/components/schemas/FoodName" }
        brand: { type: string, maxLength: 80 }
        kcal100: { type: number, format: double, minimum: 0, maximum: 900 }
        protein100: { $ref: "#/components/schemas/MacroPer100G" }
        fat100: { $ref: "#/components/schemas/MacroPer100G" }
        carbs100: { $ref: "#/components/schemas/MacroPer100G" }
        servingG: { $ref: "#/components/schemas/Grams" }
        source: { type: string, enum: [user, reference, shared] }
        refCode: { type: string, minLength: 1, maxLength: 120 }
        portions: { type: array, maxItems: 20, items: { $ref: "#/components/schemas/Portion" } }
    Portion:
      type: object
      description: The weight of one household measure.
      required: [label, grams]
      properties:
        label: { $ref: "#/components/schemas/PortionLabel" }
        grams: { $ref: "#/components/schemas/Grams" }
    Recipe:
      type: object
      required: [id, updatedAt, deleted, name, servings, ingredients]
      properties:
        id: { $ref: "#/components/schemas/RecordId" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
        name: { $ref: "#/components/schemas/FoodName" }
        servings: { type: integer, minimum: 1, maximum: 50 }
        notes: { type: string, maxLength: 10000 }
        cookedWeightG: { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 500000 }
        source: { $ref: "#/components/schemas/LibrarySource" }
        ingredients: { type: array, maxItems: 100, items: { $ref: "#/components/schemas/RecipeIngredient" } }
    RecipeIngredient:
      type: object
      required: [id, productId, grams]
      properties:
        id: { $ref: "#/components/schemas/RecordId" }
        productId: { $ref: "#/components/schemas/RecordId" }
        grams: { $ref: "#/components/schemas/Grams" }
    Template:
      type: object
      required: [id, updatedAt, deleted, name, items]
      properties:
        id: { $ref: "#/components/schemas/RecordId" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
        name: { $ref: "#/components/schemas/FoodName" }
        source: { $ref: "#/components/schemas/LibrarySource" }
        items: { type: array, maxItems: 50, items: { $ref: "#/components/schemas/TemplateItem" } }
    TemplateItem:
      type: object
      description: |
        A `product` or `recipe` item requires `itemId`, and `grams` or `servings`. A `manual` item requires `name`,
        `kcal`, `protein`, `fat` and `carbs`.
      required: [id, itemType]
      properties:
        id: { $ref: "#/components/schemas/RecordId" }
        itemType: { $ref: "#/components/schemas/EntryItemType" }
        itemId: { $ref: "#/components/schemas/RecordId" }
        grams: { $ref: "#/components/schemas/Grams" }
        servings: { $ref: "#/components/schemas/Quantity" }
        name: { $ref: "#/components/schemas/FoodName" }
        kcal: { $ref: "#/components/schemas/EntryKcal" }
        protein: { $ref: "#/components/schemas/EntryMacro" }
        fat: { $ref: "#/components/schemas/EntryMacro" }
        carbs: { $ref: "#/components/schemas/EntryMacro" }
    DiaryEntry:
      type: object
      description: Only a `manual` entry may omit `itemId` and `grams`.
      required: [id, updatedAt, deleted, date, meal, itemType, nameSnapshot, kcal, protein, fat, carbs, loggedAt]
      properties:
        id: { $ref: "#/components/schemas/RecordId" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
        date: { $ref: "#/components/schemas/CalendarDate" }
        meal: { $ref: "#/components/schemas/Meal" }
        itemType: { $ref: "#/components/schemas/EntryItemType" }
        itemId: { $ref: "#/components/schemas/RecordId" }
        nameSnapshot: { $ref: "#/components/schemas/FoodName" }
        grams: { $ref: "#/components/schemas/Grams" }
        portion: { $ref: "#/components/schemas/EntryPortion" }
        kcal: { $ref: "#/components/schemas/EntryKcal" }
        protein: { $ref: "#/components/schemas/EntryMacro" }
        fat: { $ref: "#/components/schemas/EntryMacro" }
        carbs: { $ref: "#/components/schemas/EntryMacro" }
        loggedAt: { $ref: "#/components/schemas/Timestamp" }
        source: { type: string, enum: [import] }
    EntryPortion:
      type: object
      required: [label, quantity]
      properties:
        label: { $ref: "#/components/schemas/PortionLabel" }
        quantity: { $ref: "#/components/schemas/Quantity" }
    WaterEntry:
      type: object
      required: [id, updatedAt, deleted, date, ml, loggedAt]
      properties:
        id: { $ref: "#/components/schemas/RecordId" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
        date: { $ref: "#/components/schemas/CalendarDate" }
        ml: { type: integer, minimum: 1, maximum: 3000 }
        loggedAt: { $ref: "#/components/schemas/Timestamp" }
    Habit:
      type: object
      required: [id, updatedAt, deleted, name, weekdays, archived, createdAt]
      properties:
        id: { $ref: "#/components/schemas/RecordId" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
        name: { type: string, minLength: 1, maxLength: 60 }
        weekdays: { $ref: "#/components/schemas/Weekdays" }
        previousSchedules: { type: array, maxItems: 1000, items: { $ref: "#/components/schemas/HabitSchedule" } }
        reminderTime: { $ref: "#/components/schemas/TimeOfDay" }
        archived: { type: boolean }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
    HabitSchedule:
      type: object
      description: The weekdays that applied up to and including `endDate`.
      required: [endDate, weekdays]
      properties:
        endDate: { $ref: "#/components/schemas/CalendarDate" }
        weekdays: { $ref: "#/components/schemas/Weekdays" }
    HabitCheck:
      type: object
      description: The `id` is `<habitId>:<date>`.
      required: [id, updatedAt, deleted, habitId, date, done]
      properties:
        id: { $ref: "#/components/schemas/RecordId" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }
        habitId: { $ref: "#/components/schemas/RecordId" }
        date: { $ref: "#/components/schemas/CalendarDate" }
        done: { type: boolean }

    RecordType:
      type: string
      enum: [preferences, goals, product, recipe, template, diaryEntry, waterEntry, habit, habitCheck]
    SyncRecord:
      anyOf:
        - $ref: "#/components/schemas/Preferences"
        - $ref: "#/components/schemas/Goals"
        - $ref: "#/components/schemas/Product"
        - $ref: "#/components/schemas/Recipe"
        - $ref: "#/components/schemas/Template"
        - $ref: "#/components/schemas/DiaryEntry"
        - $ref: "#/components/schemas/WaterEntry"
        - $ref: "#/components/schemas/Habit"
        - $ref: "#/components/schemas/HabitCheck"
    Change:
      type: object
      description: The `record` must match the schema that `type` names.
      required: [type, record]
      properties:
        type: { $ref: "#/components/schemas/RecordType" }
        record: { $ref: "#/components/schemas/SyncRecord" }
    PushRequest:
      type: object
      required: [changes]
      properties:
        changes: { type: array, maxItems: 500, items: { $ref: "#/components/schemas/Change" } }
    PushResponse:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: "#/components/schemas/PushResult" } }
    PushResult:
      type: object
      description: A `superseded` or `rejected` result carries the stored `record`, if there is one.
      required: [status]
      properties:
        status: { type: string, enum: [applied, superseded, rejected] }
        record: { $ref: "#/components/schemas/SyncRecord" }
        problem: { $ref: "#/components/schemas/Problem" }
    PullResponse:
      type: object
      required: [changes, cursor, hasMore]
      properties:
        changes: { type: array, items: { $ref: "#/components/schemas/Change" } }
        cursor: { type: string }
        hasMore: { type: boolean }
    SyncEventsAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    SyncEvent:
      type: object
      required: [cursor]
      properties:
        cursor: { type: string }

    ShareItemType: { type: string, enum: [product, recipe, template] }
    Snapshot:
      type: object
      description: The item and every record that it references. Each reference must resolve inside the snapshot.
      required: [itemId, products, recipes, templates]
      properties:
        itemId: { $ref: "#/components/schemas/RecordId" }
        products: { type: array, items: { $ref: "#/components/schemas/Product" } }
        recipes: { type: array, items: { $ref: "#/components/schemas/Recipe" } }
        templates: { type: array, items: { $ref: "#/components/schemas/Template" } }
    ShareRequest:
      type: object
      required: [itemType, snapshot]
      properties:
        itemType: { $ref: "#/components/schemas/ShareItemType" }
        snapshot: { $ref: "#/components/schemas/Snapshot" }
    ShareLink:
      type: object
      required: [code, url, expiresAt]
      properties:
        code: { type: string, pattern: "^[A-Z2-7]{10}$", description: Compared without case. }
        url: { type: string }
        expiresAt: { $ref: "#/components/schemas/Timestamp" }
    ShareSummary:
      type: object
      required: [code, url, itemType, name, createdAt, expiresAt, openCount]
      properties:
        code: { type: string }
        url: { type: string }
        itemType: { $ref: "#/components/schemas/ShareItemType" }
        name: { type: string }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
        expiresAt: { $ref: "#/components/schemas/Timestamp" }
        openCount: { type: integer }
    ShareList:
      type: object
      required: [shares]
      properties:
        shares: { type: array, items: { $ref: "#/components/schemas/ShareSummary" } }
    SharedItem:
      type: object
      required: [itemType, snapshot, isOwner, expiresAt]
      properties:
        itemType: { $ref: "#/components/schemas/ShareItemType" }
        snapshot: { $ref: "#/components/schemas/Snapshot" }
        isOwner: { type: boolean }
        expiresAt: { $ref: "#/components/schemas/Timestamp" }
