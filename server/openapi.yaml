openapi: 3.1.0
info:
  title: Klaxa API
  version: 1.0.0
  description: >-
    The HTTP API of a Klaxa server. The schemas named `*Frame` are the JSON text frames of the
    `/realtime` WebSocket. Errors are RFC 9457 problem documents with a stable `code`.
servers:
  - url: /
security:
  - sessionToken: []

paths:
  # System and accounts
  /health:
    get:
      operationId: getHealth
      summary: 200 only while the server can commit and deliver
      security: []
      responses:
        '200':
          description: Healthy
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /system:
    get:
      operationId: getSystemIdentity
      summary: Identifies the server, for connection tests
      security: []
      responses:
        '200':
          description: The server's identity
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SystemIdentity' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: signIn
      summary: Creates a session and sets the user on duty
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: A session, or `licenceValid` false and no token
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: '#/components/schemas/SignInSuccess'
                  - $ref: '#/components/schemas/SignInLicenceRefusal'
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revokes the session
      responses:
        '204': { description: Signed out }
        default: { $ref: '#/components/responses/Problem' }
  /auth/pin:
    post:
      operationId: changePin
      summary: Changes the caller's PIN, and revokes their other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinChange' }
      responses:
        '204': { description: Changed }
        default: { $ref: '#/components/responses/Problem' }

  # Alarms
  /alarms:
    get:
      operationId: listAlarms
      summary: The caller's alarm history, newest first, in pages of 50
      parameters:
        - name: query
          in: query
          description: Each word must occur in the message or the location. Ignores case and accents
          allowEmptyValue: true
          allowReserved: true
          schema: { type: string, maxLength: 200 }
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/AlarmType' }
        - name: from
          in: query
          description: The earliest `createdAt`, inclusive
          allowReserved: true
          schema: { $ref: '#/components/schemas/Timestamp' }
        - name: to
          in: query
          description: The latest `createdAt`, exclusive
          allowReserved: true
          schema: { $ref: '#/components/schemas/Timestamp' }
        - name: isCleared
          in: query
          description: If true, omits active alarms
          schema: { type: boolean }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`
          schema:
            { type: string, pattern: '^[0-9]{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlarmPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createAlarm
      summary: Raises an alarm
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlarmInput' }
      responses:
        '200':
          description: The existing alarm with this `Idempotency-Key` or `dedupeKey`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alarm' }
        '201':
          description: The new alarm
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alarm' }
        default: { $ref: '#/components/responses/Problem' }
  /alarms/{id}:
    get:
      operationId: getAlarm
      summary: Reads an alarm with its timeline. 404 for a user who is not a recipient
      security: [{ sessionToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The alarm
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlarmWithTimeline' }
        default: { $ref: '#/components/responses/Problem' }
  /alarms/{id}/clear:
    post:
      operationId: clearAlarm
      summary: Clears an alarm
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The cleared alarm
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alarm' }
        default: { $ref: '#/components/responses/Problem' }
  /test-alarms:
    post:
      operationId: createTestAlarm
      summary: Sends the caller a test alarm through the normal delivery path
      responses:
        '201':
          description: The test alarm
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alarm' }
        default: { $ref: '#/components/responses/Problem' }

  # Building management
  /webhooks/alertmanager:
    post:
      operationId: receiveAlerts
      summary: Receives firing and resolved alerts from Alertmanager or Grafana
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertmanagerWebhook' }
      responses:
        '204': { description: Every alert is stored }
        default: { $ref: '#/components/responses/Problem' }
  /alarms/{id}/point:
    get:
      operationId: getPointHistory
      summary: Reads the latest value, the trend and the earlier alarms of an alarm's point
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The point's history
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointHistory' }
        default: { $ref: '#/components/responses/Problem' }
  /shelvings:
    get:
      operationId: listShelvings
      summary: Lists the shelved points and the 50 shelvings that ended last
      responses:
        '200':
          description: The shelvings
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShelvingList' }
        default: { $ref: '#/components/responses/Problem' }
  /shelvings/{id}:
    put:
      operationId: shelvePoint
      summary: Shelves the point of an active alarm. The caller chooses the id
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShelvingInput' }
      responses:
        '200':
          description: The shelving
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shelving' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unshelvePoint
      summary: Ends a shelving early
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: The shelving has ended }
        default: { $ref: '#/components/responses/Problem' }

  # Tasks and attachments
  /tasks:
    post:
      operationId: createTask
      summary: Offers a task to groups, or to one user
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TaskInput' }
      responses:
        '200':
          description: The existing task with this `Idempotency-Key`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        '201':
          description: The new task
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Problem' }
  /tasks/{id}:
    get:
      operationId: getTask
      summary: Reads a task with its timeline. 404 for a user who is not a recipient or its creator
      security: [{ sessionToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The task
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskWithTimeline' }
        default: { $ref: '#/components/responses/Problem' }
  /templates:
    get:
      operationId: listTemplates
      summary: The tasks that the caller can launch and the alarms that they can raise
      responses:
        '200':
          description: The templates, in the order of the site file
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Templates' }
        default: { $ref: '#/components/responses/Problem' }
  /attachments:
    post:
      operationId: createAttachment
      summary: Adds a JPEG, PNG, WebP or GIF image to an alarm or a task
      security: [{ sessionToken: [] }, { apiKey: [] }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/AttachmentInput' }
      responses:
        '200':
          description: The existing attachment with this `id`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        '201':
          description: The new attachment
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Problem' }
  /attachments/{id}:
    get:
      operationId: getAttachment
      summary: Reads the image with this `remoteKey`. 404 for a user who cannot read its parent
      security: [{ sessionToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - name: variant
          in: query
          schema: { $ref: '#/components/schemas/ImageVariant' }
      responses:
        '200':
          description: The image, without metadata
          content:
            image/jpeg: {}
        default: { $ref: '#/components/responses/Problem' }

  # Telephony
  /telephony/settings:
    get:
      operationId: getTelephonySettings
      summary: The dial plan and the caller's own SIP account
      responses:
        '200':
          description: The settings
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TelephonySettings' }
        default: { $ref: '#/components/responses/Problem' }
  /directory:
    get:
      operationId: getDirectory
      summary: The site's phone book, and who is on duty
      parameters:
        - name: revision
          in: query
          description: The revision that the caller holds. If it is current, `entries` is omitted
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: The directory
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Directory' }
        default: { $ref: '#/components/responses/Problem' }

  # Voice rooms and baby phone
  /voice/ice-configuration:
    get:
      operationId: getIceConfiguration
      summary: The site's TURN servers, with time-limited credentials
      responses:
        '200':
          description: An `RTCConfiguration`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IceConfiguration' }
        default: { $ref: '#/components/responses/Problem' }
  /voice/channels:
    get:
      operationId: listVoiceChannels
      summary: The push-to-talk channels of the caller's groups
      responses:
        '200':
          description: The channels
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoiceChannelList' }
        default: { $ref: '#/components/responses/Problem' }
  /voice/participants/{id}:
    put:
      operationId: joinVoiceRoom
      summary: Joins a room under an id that the app generates
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoiceJoinRequest' }
      responses:
        '200':
          description: The room
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoiceRoom' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: leaveVoiceRoom
      summary: Leaves the room
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: Left }
        default: { $ref: '#/components/responses/Problem' }
  /voice/participants/{id}/floor:
    put:
      operationId: requestVoiceFloor
      summary: Takes a channel's floor. 409 `floorBusy` while another participant holds it
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The room
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoiceRoom' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: releaseVoiceFloor
      summary: Releases the floor
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: Released }
        default: { $ref: '#/components/responses/Problem' }
  /baby-phone/listener:
    put:
      operationId: startBabyMonitor
      summary: Starts or resumes this device's monitor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BabyMonitorInput' }
      responses:
        '200':
          description: The monitor
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BabyMonitor' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: stopBabyMonitor
      summary: Stops the monitor, alarms its parents and unpairs them
      responses:
        '204': { description: Stopped }
        default: { $ref: '#/components/responses/Problem' }
  /baby-phone/pairing-codes:
    post:
      operationId: createBabyPairingCode
      summary: Replaces the pairing code of this device's monitor
      responses:
        '200':
          description: The code
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BabyPairingCode' }
        default: { $ref: '#/components/responses/Problem' }
  /baby-phone/parent:
    put:
      operationId: pairBabyMonitor
      summary: Pairs this device as a parent
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BabyPairingRequest' }
      responses:
        '200':
          description: The monitor
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BabyMonitor' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: getPairedBabyMonitor
      summary: The monitor that this device is paired with, or 404
      responses:
        '200':
          description: The monitor
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BabyMonitor' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unpairBabyMonitor
      summary: Unpairs this device
      responses:
        '204': { description: Unpaired }
        default: { $ref: '#/components/responses/Problem' }

  # Lone worker
  /lone-worker:
    get:
      operationId: getLoneWorkerStatus
      summary: The timer and the active emergency of the signed-in user on this device
      responses:
        '200':
          description: The status
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LoneWorkerStatus' }
        default: { $ref: '#/components/responses/Problem' }
  /lone-worker/settings:
    get:
      operationId: getLoneWorkerSettings
      summary: The site's lone worker limits and Wi-Fi access points
      responses:
        '200':
          description: The settings
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LoneWorkerSettings' }
        default: { $ref: '#/components/responses/Problem' }
  /lone-worker/position:
    put:
      operationId: reportWorkerPosition
      summary: Reports the position. It is discarded unless the device has a timer or an emergency.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkerReport' }
      responses:
        '204': { description: Received }
        default: { $ref: '#/components/responses/Problem' }
  /site-map:
    get:
      operationId: getSiteMap
      summary: The site's position and plan
      responses:
        '200':
          description: The map data, which is empty if the site file has none
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteMap' }
        default: { $ref: '#/components/responses/Problem' }

  # Settings and administration
  /sound-rules:
    get:
      operationId: getSoundRules
      summary: The sound rules of the site file
      responses:
        '200':
          description: The rules
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteSoundRules' }
        default: { $ref: '#/components/responses/Problem' }
  /sound-files:
    get:
      operationId: getSoundFile
      summary: Reads the audio file of a sound rule
      parameters:
        - name: hash
          in: query
          required: true
          schema: { type: string, pattern: '^[0-9a-f]{1,64}$' }
      responses:
        '200':
          description: A WAV, MP3 or M4A file
          content:
            application/octet-stream: {}
        default: { $ref: '#/components/responses/Problem' }
  /metrics:
    get:
      operationId: getMetrics
      summary: Prometheus metrics
      security: [{ apiKey: [] }]
      responses:
        '200':
          description: The text exposition format
          content:
            text/plain:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /device-status:
    put:
      operationId: reportDeviceStatus
      summary: Reports this device's app version and failed readiness checks
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceStatus' }
      responses:
        '204': { description: Stored }
        default: { $ref: '#/components/responses/Problem' }
  /duty-coverage:
    get:
      operationId: getDutyCoverage
      summary: The required groups that would be uncovered if the caller went off duty
      responses:
        '200':
          description: The groups
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DutyCoverage' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, description: A token from `POST /auth/login` }
    apiKey: { type: http, scheme: bearer, description: An integration's API key }
  parameters:
    RecordId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      schema: { type: string, minLength: 1, maxLength: 200 }
  responses:
    Problem:
      description: An error
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    # Common
    Uuid: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time }
    Problem:
      type: object
      required: [title, status, code]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string }
        detail: { type: string }
        retryAfterSec: { type: integer }
    ServerText:
      description: Text that the server composes. The app translates `key` with `parameters`.
      type: object
      required: [key]
      properties:
        key: { type: string }
        parameters:
          type: object
          additionalProperties: { type: [string, number] }
    UserSummary:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        extension: { type: string }
    VerificationMethod: { type: string, enum: [pin, biometric] }

    # System and accounts
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    SystemIdentity:
      type: object
      required: [product, systemId, protocolVersion]
      properties:
        product: { type: string, enum: [klaxa] }
        systemId: { $ref: '#/components/schemas/Uuid' }
        protocolVersion: { type: integer }
    ServerAddress:
      type: object
      required: [name, role, url]
      properties:
        name: { type: string }
        role: { type: string, enum: [primary, standby] }
        url: { type: string, description: The on-site address }
        externalUrl: { type: string, description: The address from outside the site }
    SystemProfile:
      type: object
      required: [id, name, servers, siteVersion, isBiometricsAllowed]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        servers:
          type: array
          items: { $ref: '#/components/schemas/ServerAddress' }
        siteVersion:
          type: integer
          description: Increases when the site file is applied; the app then reloads cached site data
        isBiometricsAllowed: { type: boolean }
        licence:
          type: object
          required: [organisation, expiresAt]
          properties:
            organisation: { type: string }
            expiresAt: { $ref: '#/components/schemas/Timestamp' }
    UserProfile:
      type: object
      required: [id, username, name, groupNames, isOnDuty]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        username: { type: string }
        name: { type: string }
        extension: { type: string }
        department: { type: string }
        groupNames: { type: array, items: { type: string } }
        isOnDuty: { type: boolean }
        isGuest: { type: boolean, description: A guest can use only the baby phone }
    SignInRequest:
      type: object
      required: [username, pin, deviceId]
      properties:
        username: { type: string, minLength: 1, maxLength: 100 }
        pin: { type: string, pattern: '^[0-9]{4,6}$' }
        deviceId: { type: string, minLength: 1, maxLength: 200 }
        deviceName: { type: string, maxLength: 200 }
        appVersion: { type: string, maxLength: 50 }
        enrolmentCode:
          type: string
          maxLength: 50
          description: Needed for a device's first sign-in from outside the site's networks
    SignInSuccess:
      type: object
      required: [licenceValid, token, expiresAt, user, system]
      properties:
        licenceValid: { type: boolean, const: true }
        token: { type: string }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        user: { $ref: '#/components/schemas/UserProfile' }
        system: { $ref: '#/components/schemas/SystemProfile' }
    SignInLicenceRefusal:
      type: object
      required: [licenceValid]
      properties:
        licenceValid: { type: boolean, const: false }

    # Alarms
    AlarmType:
      type: string
      enum: [fire, nurse, bms, intrusion, lift, it, emergency, video, other]
    AlarmCategory:
      description: The kind of plant behind a `bms` alarm
      type: string
      enum: [heating, ventilation, airConditioning, cooling, technical]
    AlarmState:
      description: The state for the recipient
      type: string
      enum: [new, acknowledged, rejected, escalated, cleared]
    AlarmRank: { type: integer, minimum: 1, maximum: 5 }
    AlarmInput:
      type: object
      additionalProperties: false
      required: [type, level, priority, message, location]
      properties:
        type: { $ref: '#/components/schemas/AlarmType' }
        category: { $ref: '#/components/schemas/AlarmCategory' }
        level: { $ref: '#/components/schemas/AlarmRank' }
        priority: { $ref: '#/components/schemas/AlarmRank' }
        message: { type: string, minLength: 1, maxLength: 2000 }
        location: { type: string, maxLength: 200 }
        source: { type: string, maxLength: 200, description: Defaults to the API key's name }
        lat: { type: number, minimum: -90, maximum: 90 }
        lng: { type: number, minimum: -180, maximum: 180 }
        bedTerminal: { type: string, maxLength: 50 }
        conferenceRoom: { type: string, maxLength: 100 }
        videoUrl: { type: string, maxLength: 2000, pattern: '^https?://' }
        requiresPin: { type: boolean }
        groupNames:
          description: Replaces the first escalation step
          type: array
          minItems: 1
          maxItems: 100
          items: { type: string, maxLength: 100 }
        dedupeKey: { type: string, minLength: 1, maxLength: 200 }
        plant: { $ref: '#/components/schemas/PlantDetails' }
    AlarmDetails:
      description: Data that only some kinds of alarm carry
      type: object
      properties:
        isTest: { type: boolean }
        plant: { $ref: '#/components/schemas/PlantDetails' }
        sessionIds:
          description: Of the recipients' devices, only those with these sessions receive the alarm
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
        emergency: { $ref: '#/components/schemas/EmergencyDetails' }
    Alarm:
      type: object
      required:
        - id
        - version
        - type
        - level
        - priority
        - message
        - location
        - source
        - state
        - requiresPin
        - responseMode
        - signalRound
        - repeatCount
        - recipientCount
        - responderCount
        - requiredResponderCount
        - responders
        - canResolve
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        version: { type: integer }
        type: { $ref: '#/components/schemas/AlarmType' }
        category: { $ref: '#/components/schemas/AlarmCategory' }
        level: { $ref: '#/components/schemas/AlarmRank' }
        priority: { $ref: '#/components/schemas/AlarmRank' }
        message: { type: string }
        messageText:
          $ref: '#/components/schemas/ServerText'
          description: Present if the server composed the message; `message` then holds it in English
        location: { type: string }
        source: { type: string }
        lat: { type: number }
        lng: { type: number }
        bedTerminal: { type: string }
        conferenceRoom: { type: string }
        videoUrl: { type: string }
        details: { $ref: '#/components/schemas/AlarmDetails' }
        state: { $ref: '#/components/schemas/AlarmState' }
        ownResponse:
          description: The recipient's own response in this round
          type: string
          enum: [acknowledged, rejected]
        requiresPin: { type: boolean }
        responseMode: { type: string, enum: [first, all, none] }
        signalRound: { type: integer }
        repeatCount: { type: integer, description: Repeats by the source after the first report }
        recipientCount: { type: integer }
        responderCount: { type: integer }
        requiredResponderCount: { type: integer }
        responders:
          type: array
          maxItems: 5
          items: { $ref: '#/components/schemas/UserSummary' }
        canResolve: { type: boolean, description: Whether a responder may clear the alarm }
        isPersonal:
          type: boolean
          description: True if the alarm is for named users, not for groups. It signals off duty too
        escalation:
          description: Present while the escalation timer runs
          type: object
          required: [dueAt, timeoutSec, nextGroupNames]
          properties:
            dueAt: { $ref: '#/components/schemas/Timestamp' }
            timeoutSec: { type: integer }
            nextGroupNames: { type: array, items: { type: string } }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        ackAt:
          $ref: '#/components/schemas/Timestamp'
          description: The first acknowledgement by anyone
        clearedAt: { $ref: '#/components/schemas/Timestamp' }
    AlarmPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alarm' } }
        nextCursor: { type: [string, 'null'], description: Null on the last page }
    TimelineEntry:
      type: object
      required: [id, type, occurredAt]
      properties:
        id: { type: string }
        type:
          type: string
          enum:
            - created
            - delivered
            - undelivered
            - acknowledged
            - rejected
            - withdrawn
            - escalated
            - reopened
            - repeated
            - callStarted
            - callEnded
            - photoAdded
            - taskCreated
            - accepted
            - started
            - suspended
            - continued
            - released
            - closedPositive
            - closedNegative
            - rejectedByAll
            - overdue
            - managerNotified
            - commented
            - cleared
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        recordedAt:
          $ref: '#/components/schemas/Timestamp'
          description: When the server received an action that was made offline
        actionId: { $ref: '#/components/schemas/Uuid' }
        user: { $ref: '#/components/schemas/UserSummary' }
        remoteKey:
          $ref: '#/components/schemas/Uuid'
          description: The image of a `photoAdded` entry
        text: { type: string, description: The user's own words }
        call: { $ref: '#/components/schemas/TimelineCall' }
        cause:
          type: string
          enum:
            - timeout
            - rejected
            - unreachable
            - helpRequested
            - policyRepeated
            - notCleared
            - priorityRaised
            - source
            - resolved
            - returnedUnanswered
            - shelved
            - falseAlarm
            - expired
        groupNames: { type: array, items: { type: string } }
        userCount:
          { type: integer, description: Users that a `delivered` or `undelivered` entry covers }
    AlarmWithTimeline:
      allOf:
        - $ref: '#/components/schemas/Alarm'
        - type: object
          required: [timeline]
          properties:
            timeline:
              type: array
              items: { $ref: '#/components/schemas/TimelineEntry' }

    # Building management
    PointCondition: { type: string, enum: [normal, alarm, high, low, fault, silent] }
    PlantDetails:
      description: What a technician needs to know about the equipment behind an alarm
      type: object
      additionalProperties: false
      properties:
        pointId:
          type: string
          format: uuid
          readOnly: true
          description: Present if a connector raised the alarm
        condition: { $ref: '#/components/schemas/PointCondition' }
        equipment: { type: string, maxLength: 200 }
        value: { type: number }
        unit: { type: string, maxLength: 20 }
        lowLimit: { type: number }
        highLimit: { type: number }
        instructions:
          type: array
          maxItems: 20
          items: { type: string, maxLength: 500 }
        zone: { type: string, maxLength: 200 }
        lift:
          type: object
          additionalProperties: false
          required: [car]
          properties:
            car: { type: string, maxLength: 200 }
            floor: { type: string, maxLength: 200 }
            extension: { type: string, maxLength: 50, description: The car's emergency phone }
    PointSample:
      type: object
      required: [sampledAt, value]
      properties:
        sampledAt: { $ref: '#/components/schemas/Timestamp' }
        value: { type: number }
    EarlierAlarm:
      type: object
      required: [id, createdAt, isAcknowledged]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        clearedAt: { $ref: '#/components/schemas/Timestamp' }
        isAcknowledged: { type: boolean }
    PointHistory:
      type: object
      required: [trendEndAt, samples, earlierAlarms, earlierAlarmCount]
      properties:
        trendEndAt: { $ref: '#/components/schemas/Timestamp' }
        latestSample: { $ref: '#/components/schemas/PointSample' }
        samples: { type: array, items: { $ref: '#/components/schemas/PointSample' } }
        earlierAlarms:
          description: The five most recent
          type: array
          items: { $ref: '#/components/schemas/EarlierAlarm' }
        earlierAlarmCount: { type: integer }
    ShelvingInput:
      type: object
      additionalProperties: false
      required: [alarmId, durationMin, reason]
      properties:
        alarmId: { $ref: '#/components/schemas/Uuid' }
        durationMin: { type: integer, minimum: 1, maximum: 10080 }
        reason: { type: string, minLength: 1, maxLength: 1000 }
        verificationMethod: { $ref: '#/components/schemas/VerificationMethod' }
    Shelving:
      type: object
      required: [id, pointName, source, condition, reason, shelvedBy, shelvedAt, shelvedUntil]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        pointName: { type: string }
        location: { type: string }
        source: { type: string }
        condition: { $ref: '#/components/schemas/PointCondition' }
        reason: { type: string }
        shelvedBy: { $ref: '#/components/schemas/UserSummary' }
        shelvedAt: { $ref: '#/components/schemas/Timestamp' }
        shelvedUntil: { $ref: '#/components/schemas/Timestamp' }
        endedAt: { $ref: '#/components/schemas/Timestamp' }
        endedBy: { $ref: '#/components/schemas/UserSummary' }
    ShelvingList:
      type: object
      required: [active, ended]
      properties:
        active: { type: array, items: { $ref: '#/components/schemas/Shelving' } }
        ended: { type: array, items: { $ref: '#/components/schemas/Shelving' } }
    AlertmanagerAlert:
      type: object
      required: [status, labels]
      properties:
        status: { type: string, enum: [firing, resolved] }
        labels: { type: object, additionalProperties: { type: string } }
        annotations: { type: [object, 'null'], additionalProperties: { type: string } }
        fingerprint: { type: string }
    AlertmanagerWebhook:
      type: object
      required: [alerts]
      properties:
        alerts: { type: array, items: { $ref: '#/components/schemas/AlertmanagerAlert' } }
    WebhookEvent:
      description: The body of an outgoing webhook
      type: object
      required: [type, timestamp, alarm]
      properties:
        type: { type: string, enum: [alarm.acknowledged, alarm.escalated, alarm.cleared] }
        timestamp: { $ref: '#/components/schemas/Timestamp' }
        cause: { type: string, description: The `cause` of the timeline entry }
        userId: { $ref: '#/components/schemas/Uuid' }
        alarm: { $ref: '#/components/schemas/Alarm' }

    # Tasks and attachments
    ParentType: { type: string, enum: [alarm, task] }
    TaskState:
      description: '`rejected` means that this recipient, or every recipient, rejected the task'
      type: string
      enum: [open, accepted, rejected, suspended, inProgress, closedPositive, closedNegative]
    TaskInput:
      type: object
      additionalProperties: false
      required: [title, description, groupNames]
      properties:
        title: { type: string, minLength: 1, maxLength: 200 }
        description: { type: string, maxLength: 2000 }
        groupNames:
          type: array
          minItems: 1
          maxItems: 100
          items: { type: string, maxLength: 100 }
        requiresPin: { type: boolean }
        location: { type: string, maxLength: 200 }
        dueAt: { $ref: '#/components/schemas/Timestamp' }
        source: { type: string, maxLength: 200, description: Defaults to the API key's name }
        assigneeId:
          $ref: '#/components/schemas/Uuid'
          description: Offers the task to this user only, until they release it to the groups
        alarmId: { $ref: '#/components/schemas/Uuid' }
    Task:
      type: object
      required:
        - id
        - version
        - title
        - description
        - location
        - state
        - groupNames
        - source
        - requiresPin
        - notifyManager
        - isRecipient
        - isOverdue
        - isRejectedByAll
        - offerRound
        - commentCount
        - photoCount
        - createdAt
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        version: { type: integer }
        title: { type: string }
        description: { type: string }
        location: { type: string }
        state: { $ref: '#/components/schemas/TaskState' }
        groupNames: { type: array, items: { type: string } }
        source: { type: string, description: The name of the creator or of the task system }
        creatorId: { $ref: '#/components/schemas/Uuid' }
        holder:
          $ref: '#/components/schemas/UserSummary'
          description: The user who accepted the task
        requiresPin: { type: boolean }
        notifyManager: { type: boolean }
        isRecipient: { type: boolean, description: Whether the task is offered to the caller }
        isOverdue: { type: boolean }
        isRejectedByAll:
          { type: boolean, description: Every recipient who was on duty has rejected the task }
        offerRound: { type: integer, description: Starts at 1 and increases with each release }
        commentCount: { type: integer }
        photoCount: { type: integer }
        templateId: { type: string }
        alarmId: { $ref: '#/components/schemas/Uuid' }
        dueAt: { $ref: '#/components/schemas/Timestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        closedAt:
          $ref: '#/components/schemas/Timestamp'
          description: When the task was closed, or rejected by its last recipient
    TaskWithTimeline:
      allOf:
        - $ref: '#/components/schemas/Task'
        - type: object
          required: [timeline]
          properties:
            timeline:
              type: array
              items: { $ref: '#/components/schemas/TimelineEntry' }
    TaskTemplate:
      type: object
      required: [id, title, description, groupNames, requiresPin]
      properties:
        id: { type: string }
        title: { type: string }
        description: { type: string }
        groupNames: { type: array, items: { type: string } }
        requiresPin: { type: boolean }
        dueInMin: { type: integer }
    AlarmTemplate:
      type: object
      required: [id, message, type, priority]
      properties:
        id: { type: string }
        message: { type: string }
        type: { $ref: '#/components/schemas/AlarmType' }
        priority: { $ref: '#/components/schemas/AlarmRank' }
    Templates:
      type: object
      required: [taskTemplates, alarmTemplates]
      properties:
        taskTemplates: { type: array, items: { $ref: '#/components/schemas/TaskTemplate' } }
        alarmTemplates: { type: array, items: { $ref: '#/components/schemas/AlarmTemplate' } }
    ImageVariant: { type: string, enum: [full, thumbnail] }
    AttachmentInput:
      type: object
      required: [parentType, parentId, file]
      properties:
        parentType: { $ref: '#/components/schemas/ParentType' }
        parentId: { $ref: '#/components/schemas/Uuid' }
        file: { type: string, format: binary, description: At most 10 MB and 50 megapixels }
        id:
          $ref: '#/components/schemas/Uuid'
          description: Becomes the `remoteKey`, so that a repeated upload creates no duplicate
        occurredAt:
          $ref: '#/components/schemas/Timestamp'
          description: When the photo was added. A closed task takes only earlier photos
    Attachment:
      type: object
      required: [remoteKey]
      properties:
        remoteKey: { $ref: '#/components/schemas/Uuid' }
    TaskTransitionFrame:
      description: '`state` is the target state. `open` releases the task to its groups.'
      type: object
      required: [type, actionId, taskId, state, occurredAt]
      properties:
        type: { type: string, enum: [task.transition] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        taskId: { $ref: '#/components/schemas/Uuid' }
        state: { $ref: '#/components/schemas/TaskState' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        comment: { type: string, maxLength: 1000 }
        notifyManager: { type: boolean }
        verificationMethod: { $ref: '#/components/schemas/VerificationMethod' }
    TaskLaunchFrame:
      description: The app chooses `taskId`, so that later offline actions can name the task
      type: object
      required: [type, actionId, taskId, templateId, location, occurredAt]
      properties:
        type: { type: string, enum: [task.launch] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        taskId: { $ref: '#/components/schemas/Uuid' }
        templateId: { type: string, maxLength: 100 }
        location: { type: string, maxLength: 200 }
        note: { type: string, maxLength: 1000 }
        alarmId: { $ref: '#/components/schemas/Uuid' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
    AlarmRaiseFrame:
      type: object
      required: [type, actionId, templateId, location, occurredAt]
      properties:
        type: { type: string, enum: [alarm.raise] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        templateId: { type: string, maxLength: 100 }
        location: { type: string, maxLength: 200 }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
    CommentFrame:
      type: object
      required: [type, actionId, parentType, parentId, text, occurredAt]
      properties:
        type: { type: string, enum: [comment.add] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        parentType: { $ref: '#/components/schemas/ParentType' }
        parentId: { $ref: '#/components/schemas/Uuid' }
        text: { type: string, maxLength: 1000 }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }

    # Telephony
    DialPlan:
      type: object
      required: [trunkPrefix, maxExtensionLength, externalFormat, numberRanges, emergencyNumbers]
      properties:
        country: { type: string, description: ISO 3166-1 alpha-2 }
        trunkPrefix: { type: string }
        maxExtensionLength: { type: integer }
        externalFormat: { type: string, enum: [national, e164] }
        numberRanges:
          description: The site's public numbers, each of which reaches an extension
          type: array
          items:
            type: object
            required: [firstNumber, firstExtension, count]
            properties:
              firstNumber: { type: string, description: E.164 }
              firstExtension: { type: string }
              count: { type: integer }
        emergencyNumbers:
          description: The numbers that open the phone's own dialler
          type: array
          items: { type: string }
    SipAccount:
      type: object
      required: [webSocketUrls, domain, realm, username, authUsername, ha1, displayName]
      properties:
        webSocketUrls: { type: array, minItems: 1, items: { type: string } }
        domain: { type: string }
        realm: { type: string }
        username: { type: string }
        authUsername: { type: string }
        ha1: { type: string, description: 'The MD5 digest of `authUsername:realm:password`' }
        displayName: { type: string }
    TelephonySettings:
      type: object
      required: [dialPlan]
      properties:
        dialPlan: { $ref: '#/components/schemas/DialPlan' }
        sipAccount: { $ref: '#/components/schemas/SipAccount' }
    DirectoryEntryKind: { type: string, enum: [person, room, bedTerminal, lift, service] }
    DirectoryEntry:
      type: object
      required: [id, kind, name, numbers]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/DirectoryEntryKind' }
        name: { type: string }
        numbers: { type: array, minItems: 1, items: { type: string } }
        department: { type: string }
        room: { type: string }
        userId: { $ref: '#/components/schemas/Uuid' }
        isFavourite: { type: boolean }
    Directory:
      type: object
      required: [revision, onDutyUserIds]
      properties:
        revision: { type: string }
        onDutyUserIds: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        entries: { type: array, items: { $ref: '#/components/schemas/DirectoryEntry' } }
    CallOutcome:
      type: string
      enum:
        - answered
        - answeredElsewhere
        - missed
        - cancelled
        - busy
        - noAnswer
        - unknownNumber
        - declined
        - noConnection
        - mobileNetwork
    TimelineCall:
      type: object
      required: [number]
      properties:
        number: { type: string }
        name: { type: string, description: The number's name in the directory }
        outcome: { $ref: '#/components/schemas/CallOutcome' }
        durationSec: { type: integer }
    CallReportFrame:
      description: Records the start of a call on an alarm's timeline or, with `outcome`, its end
      type: object
      required: [type, actionId, alarmId, occurredAt, number]
      properties:
        type: { type: string, enum: [call.report] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        alarmId: { $ref: '#/components/schemas/Uuid' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        number: { type: string, pattern: '^[0-9*#+ ]{1,200}$' }
        outcome: { $ref: '#/components/schemas/CallOutcome' }
        durationSec: { type: integer, minimum: 0, maximum: 1000000 }

    # Voice rooms and baby phone
    IceConfiguration:
      type: object
      required: [iceServers, iceTransportPolicy]
      properties:
        iceServers:
          type: array
          items:
            type: object
            required: [urls, username, credential]
            properties:
              urls: { type: array, items: { type: string } }
              username: { type: string }
              credential: { type: string }
        iceTransportPolicy: { type: string, enum: [all, relay] }
    VoiceChannelList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            type: object
            required: [name, participantCount]
            properties:
              name: { type: string }
              participantCount: { type: integer }
    VoiceRoomKind: { type: string, enum: [conference, channel, babyPhone] }
    VoiceJoinRequest:
      type: object
      additionalProperties: false
      required: [kind, subjectId]
      properties:
        kind: { $ref: '#/components/schemas/VoiceRoomKind' }
        subjectId:
          type: string
          maxLength: 100
          description: The fire alarm's id, the group's name or the baby monitor's id
        isBridgeUnreachable:
          type: boolean
          description: Moves the whole conference from the PBX bridge to the mesh
    VoiceParticipant:
      type: object
      required: [id, user, isMicrophoneOn, isReconnecting]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        user: { $ref: '#/components/schemas/UserSummary' }
        department: { type: string }
        isMicrophoneOn: { type: boolean }
        isReconnecting: { type: boolean }
    VoiceRoom:
      type: object
      required: [id, version, participants, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        version: { type: integer }
        participants: { type: array, items: { $ref: '#/components/schemas/VoiceParticipant' } }
        floorParticipantId: { $ref: '#/components/schemas/Uuid' }
        bridgeExtension:
          type: string
          description: Participants dial this extension instead of forming a mesh
        hubParticipantId:
          $ref: '#/components/schemas/Uuid'
          description: The listener of a baby phone room; parents connect only to it
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    VoicePresenceFrame:
      description: Sent every 3 s. The answer is `voice.room`, or `voice.removed`.
      type: object
      required: [type, participantId, isMicrophoneOn]
      properties:
        type: { type: string, enum: [voice.presence] }
        participantId: { $ref: '#/components/schemas/Uuid' }
        isMicrophoneOn: { type: boolean }
    VoiceSignalFrame:
      description: >-
        One side's whole negotiation state, which the server relays within a room. Repeats and
        reordering are harmless.
      type: object
      additionalProperties: false
      required: [type, senderId, recipientId, generation, sdp, candidates]
      properties:
        type: { type: string, enum: [voice.signal] }
        senderId: { $ref: '#/components/schemas/Uuid' }
        recipientId: { $ref: '#/components/schemas/Uuid' }
        generation: { type: integer, description: Increases with each new peer connection }
        sdp: { type: string, maxLength: 10000 }
        candidates:
          type: array
          maxItems: 20
          items: { type: string, maxLength: 300 }
    VoiceRoomFrame:
      type: object
      required: [type, room]
      properties:
        type: { type: string, enum: [voice.room] }
        room: { $ref: '#/components/schemas/VoiceRoom' }
    VoiceRemovedFrame:
      description: The participant is in no room, and must join again
      type: object
      required: [type, participantId]
      properties:
        type: { type: string, enum: [voice.removed] }
        participantId: { $ref: '#/components/schemas/Uuid' }
    BabyMonitorInput:
      type: object
      additionalProperties: false
      required: [location]
      properties:
        location: { type: string, maxLength: 60 }
    BabyPairingCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    BabyPairingRequest:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, pattern: '^[0-9]{6}$' }
    BabyLevelDb: { type: integer, minimum: 0, maximum: 120 }
    BabyReading:
      type: object
      additionalProperties: false
      required: [levelDb, thresholdDb, isMicrophoneActive, isCharging]
      properties:
        levelDb: { $ref: '#/components/schemas/BabyLevelDb' }
        thresholdDb: { $ref: '#/components/schemas/BabyLevelDb' }
        isMicrophoneActive: { type: boolean }
        batteryPercent: { type: integer, minimum: 0, maximum: 100 }
        isCharging: { type: boolean }
    BabyMonitor:
      type: object
      required: [id, version, location, state, parents, noiseCount, reportSequence]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        version: { type: integer }
        location: { type: string }
        state: { type: string, enum: [listening, microphoneStopped, disconnected, stopped] }
        reading: { $ref: '#/components/schemas/BabyReading' }
        noiseCount: { type: integer }
        reportSequence: { type: integer }
        parents:
          type: array
          items:
            type: object
            required: [name, isListening]
            properties:
              name: { type: string }
              isListening: { type: boolean }
    BabyReportFrame:
      description: Sent by the listener every second. An increase of `noiseCount` raises an alarm.
      type: object
      required: [type, monitorId, sequence, noiseCount, reading]
      properties:
        type: { type: string, enum: [babyPhone.report] }
        monitorId: { $ref: '#/components/schemas/Uuid' }
        sequence: { type: integer, minimum: 0, maximum: 2147483647 }
        noiseCount: { type: integer, minimum: 0, maximum: 2147483647 }
        reading: { $ref: '#/components/schemas/BabyReading' }
    BabyMonitorFrame:
      description: Sent to the listener and its parents after each report and each change
      type: object
      required: [type, monitor]
      properties:
        type: { type: string, enum: [babyPhone.monitor] }
        monitor: { $ref: '#/components/schemas/BabyMonitor' }

    # Lone worker
    Coordinates:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, minimum: -90, maximum: 90 }
        lng: { type: number, minimum: -180, maximum: 180 }
    PositionFix:
      type: object
      required: [lat, lng, accuracyM, source]
      properties:
        lat: { type: number, minimum: -90, maximum: 90 }
        lng: { type: number, minimum: -180, maximum: 180 }
        accuracyM: { type: number, minimum: 0 }
        source: { type: string, enum: [gps, wifi] }
        measuredAt: { $ref: '#/components/schemas/Timestamp' }
        room: { type: string, maxLength: 100, description: From the site's access point list }
        floor: { type: integer, minimum: -99, maximum: 999 }
    BatteryLevel: { type: number, minimum: 0, maximum: 1 }
    WorkerReport:
      type: object
      properties:
        fix: { $ref: '#/components/schemas/PositionFix' }
        batteryLevel: { $ref: '#/components/schemas/BatteryLevel' }
    EmergencyCause: { type: string, enum: [sos, missedCheckIn] }
    EmergencyDetails:
      type: object
      required: [worker]
      properties:
        worker: { $ref: '#/components/schemas/UserSummary' }
        fix: { $ref: '#/components/schemas/PositionFix' }
        batteryLevel: { $ref: '#/components/schemas/BatteryLevel' }
        lastCheckInAt:
          $ref: '#/components/schemas/Timestamp'
          description: A check-in or a stop that arrived after the emergency was raised
    LoneWorkerStatus:
      type: object
      required: [timestamp]
      properties:
        timestamp: { $ref: '#/components/schemas/Timestamp' }
        timer:
          description: Absent if monitoring is off or the timer has expired
          type: object
          required: [checkInId, intervalMin, nextCheckAt]
          properties:
            checkInId: { $ref: '#/components/schemas/Uuid' }
            intervalMin: { type: integer }
            nextCheckAt: { $ref: '#/components/schemas/Timestamp' }
        emergency:
          type: object
          required: [id, cause, raisedAt, reachedCount, responders]
          properties:
            id:
              $ref: '#/components/schemas/Uuid'
              description: The `emergencyActionId` that cancels it
            cause: { $ref: '#/components/schemas/EmergencyCause' }
            raisedAt: { $ref: '#/components/schemas/Timestamp' }
            reachedCount: { type: integer, description: Recipients whose phone has the alarm }
            responders: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
    AccessPoint:
      type: object
      required: [bssid, room, lat, lng, accuracyM]
      properties:
        bssid: { type: string, description: Six lower-case octets with colons }
        room: { type: string }
        floor: { type: integer }
        lat: { type: number }
        lng: { type: number }
        accuracyM: { type: number }
    LoneWorkerSettings:
      type: object
      required: [graceSec, maxIntervalMin, positionRetentionHours, accessPoints]
      properties:
        graceSec: { type: integer }
        maxIntervalMin: { type: integer }
        positionRetentionHours: { type: integer }
        emergencyNumber: { type: string }
        accessPoints: { type: array, items: { $ref: '#/components/schemas/AccessPoint' } }
    SiteMap:
      type: object
      properties:
        center: { $ref: '#/components/schemas/Coordinates' }
        plan:
          description: A GeoJSON FeatureCollection
          type: object
          required: [type, bbox, features]
          properties:
            type: { type: string, enum: [FeatureCollection] }
            bbox: { type: array, minItems: 4, maxItems: 4, items: { type: number } }
            features: { type: array, items: { type: object, additionalProperties: true } }
    EmergencyFrame:
      type: object
      required: [type, actionId, occurredAt]
      properties:
        type: { type: string, enum: [emergency] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        fix: { $ref: '#/components/schemas/PositionFix' }
        batteryLevel: { $ref: '#/components/schemas/BatteryLevel' }
        missedCheckInId:
          $ref: '#/components/schemas/Uuid'
          description: The `actionId` of the start or check-in whose timer expired. Absent for an SOS.
    EmergencyCancelFrame:
      description: Reports a false alarm
      type: object
      required: [type, actionId, occurredAt, emergencyActionId]
      properties:
        type: { type: string, enum: [emergency.cancel] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        emergencyActionId: { $ref: '#/components/schemas/Uuid' }
    CheckInFrame:
      description: Starts the device's timer, or starts it again, from `occurredAt`
      type: object
      required: [type, actionId, occurredAt, intervalMin]
      properties:
        type: { type: string, enum: [loneWorker.checkIn] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        intervalMin: { type: integer, minimum: 5, maximum: 60 }
    MonitoringStopFrame:
      type: object
      required: [type, actionId, occurredAt]
      properties:
        type: { type: string, enum: [loneWorker.stop] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }

    # Settings and administration
    PinChange:
      type: object
      required: [currentPin, newPin]
      properties:
        currentPin: { type: string, pattern: '^[0-9]{4,6}$' }
        newPin: { type: string, pattern: '^[0-9]{4,6}$' }
    AlarmSoundName:
      type: string
      enum: [fire, emergency, intrusion, high, medium, low, information]
    SiteSoundRules:
      type: object
      required: [rules]
      properties:
        rules:
          type: array
          items:
            type: object
            required: [type]
            properties:
              type: { $ref: '#/components/schemas/AlarmType' }
              level: { $ref: '#/components/schemas/AlarmRank' }
              priority: { $ref: '#/components/schemas/AlarmRank' }
              sound: { $ref: '#/components/schemas/AlarmSoundName' }
              file:
                type: object
                required: [name, hash]
                properties:
                  name: { type: string }
                  hash: { type: string, description: The SHA-256 of the content }
    DeviceStatus:
      type: object
      required: [appVersion, failedChecks]
      properties:
        appVersion: { type: string, maxLength: 50 }
        failedChecks:
          type: array
          maxItems: 30
          items: { type: string, maxLength: 50 }
    DutyCoverage:
      type: object
      required: [soleGroupNames]
      properties:
        soleGroupNames: { type: array, items: { type: string } }

    # Realtime: frames from the app
    AppFrame:
      oneOf:
        - $ref: '#/components/schemas/HelloFrame'
        - $ref: '#/components/schemas/AppHeartbeatFrame'
        - $ref: '#/components/schemas/PingFrame'
        - $ref: '#/components/schemas/ReceiptFrame'
        - $ref: '#/components/schemas/VoicePresenceFrame'
        - $ref: '#/components/schemas/VoiceSignalFrame'
        - $ref: '#/components/schemas/BabyReportFrame'
        - $ref: '#/components/schemas/ActionFrame'
    ActionFrame:
      description: A queued user action. The server applies each `actionId` once.
      oneOf:
        - $ref: '#/components/schemas/AlarmActionFrame'
        - $ref: '#/components/schemas/AcknowledgeAllFrame'
        - $ref: '#/components/schemas/DutyFrame'
        - $ref: '#/components/schemas/CallReportFrame'
        - $ref: '#/components/schemas/EmergencyFrame'
        - $ref: '#/components/schemas/EmergencyCancelFrame'
        - $ref: '#/components/schemas/CheckInFrame'
        - $ref: '#/components/schemas/MonitoringStopFrame'
        - $ref: '#/components/schemas/TaskTransitionFrame'
        - $ref: '#/components/schemas/TaskLaunchFrame'
        - $ref: '#/components/schemas/AlarmRaiseFrame'
        - $ref: '#/components/schemas/CommentFrame'
    RecordVersions:
      type: object
      propertyNames: { $ref: '#/components/schemas/Uuid' }
      additionalProperties: { type: integer, minimum: 0 }
    HelloFrame:
      type: object
      required: [type, protocolVersion, token, alarmVersions, taskVersions]
      properties:
        type: { type: string, enum: [hello] }
        protocolVersion: { type: integer }
        token: { type: string, maxLength: 200 }
        databaseEpoch: { type: string, maxLength: 200 }
        alarmVersions: { $ref: '#/components/schemas/RecordVersions' }
        taskVersions: { $ref: '#/components/schemas/RecordVersions' }
    AppHeartbeatFrame:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [heartbeat] }
    PingFrame:
      description: Probes the socket and measures the round trip
      type: object
      required: [type, sequence]
      properties:
        type: { type: string, enum: [ping] }
        sequence: { type: integer }
    ReceiptFrame:
      description: Confirms that alarms are stored and signalled
      type: object
      required: [type, alarmIds]
      properties:
        type: { type: string, enum: [receipt] }
        alarmIds:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Uuid' }
    AlarmActionFrame:
      type: object
      required: [type, actionId, alarmId, signalRound, occurredAt]
      properties:
        type: { type: string, enum: [ack, reject, withdraw, requestHelp, resolve] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        alarmId: { $ref: '#/components/schemas/Uuid' }
        signalRound: { type: integer, minimum: 1 }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        verificationMethod: { $ref: '#/components/schemas/VerificationMethod' }
        comment:
          type: string
          maxLength: 1000
          description: The reason for a rejection, or the note on a resolution
    AcknowledgeAllFrame:
      description: Acknowledges the alarms of a flood. Those that require a PIN are skipped
      type: object
      required: [type, actionId, targets, occurredAt]
      properties:
        type: { type: string, enum: [ackAll] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        targets:
          type: array
          maxItems: 100
          items:
            type: object
            required: [alarmId, signalRound]
            properties:
              alarmId: { $ref: '#/components/schemas/Uuid' }
              signalRound: { type: integer, minimum: 1 }
    DutyFrame:
      type: object
      required: [type, actionId, isOnDuty, occurredAt]
      properties:
        type: { type: string, enum: [duty.set] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        isOnDuty: { type: boolean }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }

    # Realtime: frames from the server
    ServerFrame:
      oneOf:
        - $ref: '#/components/schemas/ProfileFrame'
        - $ref: '#/components/schemas/SyncFrame'
        - $ref: '#/components/schemas/AlarmFrame'
        - $ref: '#/components/schemas/TaskFrame'
        - $ref: '#/components/schemas/ServerHeartbeatFrame'
        - $ref: '#/components/schemas/PongFrame'
        - $ref: '#/components/schemas/VoiceRoomFrame'
        - $ref: '#/components/schemas/VoiceRemovedFrame'
        - $ref: '#/components/schemas/VoiceSignalFrame'
        - $ref: '#/components/schemas/BabyMonitorFrame'
        - $ref: '#/components/schemas/ActionResultFrame'
        - $ref: '#/components/schemas/ErrorFrame'
    ProfileFrame:
      description: Sent before the first `sync` page, and when the user or the site changes
      type: object
      required: [type, timestamp, user, system]
      properties:
        type: { type: string, enum: [profile] }
        timestamp: { $ref: '#/components/schemas/Timestamp' }
        user: { $ref: '#/components/schemas/UserProfile' }
        system: { $ref: '#/components/schemas/SystemProfile' }
    SyncFrame:
      type: object
      required: [type, databaseEpoch, alarms, tasks, discardIds, isComplete]
      properties:
        type: { type: string, enum: [sync] }
        databaseEpoch: { type: string }
        alarms: { type: array, items: { $ref: '#/components/schemas/Alarm' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        discardIds: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        isComplete: { type: boolean }
    AlarmFrame:
      type: object
      required: [type, id, state, timestamp, alarm]
      properties:
        type: { type: string, enum: [alarm.new, alarm.update, alarm.cleared] }
        id: { $ref: '#/components/schemas/Uuid' }
        state: { $ref: '#/components/schemas/AlarmState' }
        timestamp: { $ref: '#/components/schemas/Timestamp' }
        alarm: { $ref: '#/components/schemas/Alarm' }
    TaskFrame:
      type: object
      required: [type, id, state, timestamp, task]
      properties:
        type: { type: string, enum: [task.new, task.update] }
        id: { $ref: '#/components/schemas/Uuid' }
        state: { $ref: '#/components/schemas/TaskState' }
        timestamp: { $ref: '#/components/schemas/Timestamp' }
        task: { $ref: '#/components/schemas/Task' }
    ServerHeartbeatFrame:
      type: object
      required: [type, timestamp, licenceValid]
      properties:
        type: { type: string, enum: [heartbeat] }
        timestamp: { $ref: '#/components/schemas/Timestamp' }
        licenceValid: { type: boolean }
    PongFrame:
      type: object
      required: [type, sequence, timestamp]
      properties:
        type: { type: string, enum: [pong] }
        sequence: { type: integer }
        timestamp: { $ref: '#/components/schemas/Timestamp' }
    ActionResultFrame:
      type: object
      required: [type, actionId, status]
      properties:
        type: { type: string, enum: [action.result] }
        actionId: { $ref: '#/components/schemas/Uuid' }
        status: { type: string, enum: [applied, refused] }
        code: { type: string, description: The cause of a refusal }
        alarms:
          description: The records of an `ackAll`
          type: array
          items: { $ref: '#/components/schemas/Alarm' }
        detail: { type: string, description: Names the invalid field of a malformed action }
        alarm: { $ref: '#/components/schemas/Alarm' }
        task: { $ref: '#/components/schemas/Task' }
    ErrorFrame:
      description: Answers a malformed frame that has no `actionId`
      type: object
      required: [type, code, detail]
      properties:
        type: { type: string, enum: [error] }
        code: { type: string }
        detail: { type: string }
