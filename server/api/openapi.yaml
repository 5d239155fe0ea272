openapi: 3.0.3
info:
  title: Swoop API
  version: 1.0.0
  description: >-
    Lengths count code points after trimming, and a day is a rolling 24 hours.
    Every error has the shape of the Error schema.
paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [system]
      summary: Reports that the process is running.
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: Reports whether the database is reachable.
      responses:
        '200':
          description: The server can take traffic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /v1/operator:
    get:
      operationId: getOperator
      tags: [support]
      summary: Returns the operator's contact address.
      responses:
        '200':
          description: The operator.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Operator' }
        default: { $ref: '#/components/responses/Error' }
  /v1/feedback:
    post:
      operationId: createFeedback
      tags: [support]
      summary: Stores a message for the team. At most 10 per IP address in 24 hours.
      security: [{}, { bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FeedbackInput' }
      responses:
        '204': { description: The message is stored. }
        default: { $ref: '#/components/responses/Error' }
  /v1/feed:
    get:
      operationId: getFeed
      tags: [news]
      summary: Lists the clusters of the last 7 days by descending importance.
      parameters:
        - name: topicIds
          in: query
          description: Comma-separated. Keeps the clusters that have at least one of these topics.
          explode: false
          schema:
            type: array
            maxItems: 500
            items: { $ref: '#/components/schemas/TopicId' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClusterPage' }
        default: { $ref: '#/components/responses/Error' }
  /v1/clusters:
    get:
      operationId: listClusters
      tags: [news]
      summary: Lists the clusters of the last 90 days, newest first.
      parameters:
        - name: topicId
          in: query
          schema: { $ref: '#/components/schemas/TopicId' }
        - name: stage
          in: query
          description: Keeps the clusters at this stage, and of several about one deal only the first.
          schema: { $ref: '#/components/schemas/Stage' }
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClusterPage' }
        default: { $ref: '#/components/responses/Error' }
  /v1/clusters/{clusterId}:
    get:
      operationId: getCluster
      tags: [news]
      summary: Returns one cluster with all of its articles.
      parameters:
        - name: clusterId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ClusterId' }
      responses:
        '200':
          description: The cluster.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Cluster' }
        default: { $ref: '#/components/responses/Error' }
  /v1/topics:
    get:
      operationId: listTopics
      tags: [news]
      summary: Lists clubs, leagues and players. Exact matches of `q` come first, then the most popular.
      parameters:
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/TopicKind' }
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TopicPage' }
        default: { $ref: '#/components/responses/Error' }
  /v1/topics/{topicId}:
    get:
      operationId: getTopic
      tags: [news]
      summary: Returns one topic.
      parameters:
        - name: topicId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/TopicId' }
      responses:
        '200':
          description: The topic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Topic' }
        default: { $ref: '#/components/responses/Error' }
  /v1/sources:
    get:
      operationId: listSources
      tags: [news]
      summary: Lists the enabled sources by name.
      responses:
        '200':
          description: Every enabled source.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SourceList' }
        default: { $ref: '#/components/responses/Error' }
  /v1/device:
    put:
      operationId: registerDevice
      tags: [device]
      summary: Registers the device for notifications and replaces its blocks.
      description: >-
        A bearer token links the device to that session, and a request without one unlinks it.
        The end of the session also unlinks it.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/DeviceToken'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceInput' }
      responses:
        '204': { description: The device is registered. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterDevice
      tags: [device]
      summary: Stops notifications to the device.
      parameters:
        - $ref: '#/components/parameters/DeviceToken'
      responses:
        '204': { description: The device is not registered. }
        default: { $ref: '#/components/responses/Error' }
  /v1/device/notifications:
    get:
      operationId: listNotifications
      tags: [device]
      summary: Lists the device's unacknowledged notifications of the last 6 hours, most important first.
      description: Answers 404 when the device is not registered.
      parameters:
        - $ref: '#/components/parameters/DeviceToken'
      responses:
        '200':
          description: The pending notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Error' }
  /v1/device/notifications/{clusterId}:
    delete:
      operationId: acknowledgeNotification
      tags: [device]
      summary: Marks the device's notification for a cluster as delivered.
      parameters:
        - $ref: '#/components/parameters/DeviceToken'
        - name: clusterId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ClusterId' }
      responses:
        '204': { description: The notification is not pending. }
        default: { $ref: '#/components/responses/Error' }
  /v1/me/purchases:
    post:
      operationId: verifyPurchase
      tags: [billing]
      summary: Verifies a store receipt, after a purchase or a restore, and sets `adFreeUntil`.
      description: >-
        `receipt_invalid`, `subscription_inactive` and `receipt_other_account` are final.
        `purchase_pending` and `store_unavailable` can succeed on a retry.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseInput' }
      responses:
        '200':
          description: The subscription is active.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
  /v1/app-store/notifications:
    post:
      operationId: receiveAppStoreNotification
      tags: [system]
      summary: Receives App Store Server Notifications V2.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppStoreNotification' }
      responses:
        '204': { description: The notification is applied. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 300 }
    Limit:
      name: limit
      in: query
      description: Items per page; 20 when absent.
      schema: { type: integer, minimum: 1, maximum: 100 }
    SearchText:
      name: q
      in: query
      description: Matches word prefixes, ignoring case and accents.
      allowEmptyValue: true
      schema: { type: string, maxLength: 100 }
    DeviceToken:
      name: X-Device-Token
      in: header
      required: true
      description: A random secret that the device generates once.
      schema: { type: string, pattern: '^[A-Za-z0-9_-]{32,128}$' }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: 'A stable identifier, such as `not_found`.' }
        message: { type: string }
        fields:
          type: object
          description: A message per invalid field.
          additionalProperties: { type: string }
        retryAfterSeconds: { type: integer, description: Set with status 429. }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Operator:
      type: object
      required: [contactEmail]
      properties:
        contactEmail: { type: string }
    FeedbackInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string, maxLength: 4000, description: '1 to 2,000 code points after trimming.' }
    ClusterId: { type: string, pattern: '^[1-9][0-9]{0,17}$' }
    TopicId: { type: string, pattern: '^[a-z0-9][a-z0-9-]{0,99}$' }
    SourceId: { type: string, pattern: '^[a-z0-9][a-z0-9-]{0,99}$' }
    Stage:
      type: string
      enum: [rumour, negotiating, agreed, confirmed, cancelled]
    TopicKind:
      type: string
      enum: [club, league, player, general]
    Topic:
      type: object
      required: [id, name, kind]
      properties:
        id: { $ref: '#/components/schemas/TopicId' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/TopicKind' }
        code: { type: string, description: "A club's short code, such as ARS." }
        colors:
          type: array
          description: A club's primary and secondary colour, as hexadecimal RGB.
          items: { type: string }
        leagueName: { type: string, description: A club's league. }
        country: { type: string, description: A league's country or a player's nationality. }
        position: { type: string, description: "A player's position: GK, DF, MF or FW." }
    TopicPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Topic' }
        nextCursor: { type: string, nullable: true }
    Source:
      type: object
      required: [id, name, domain, language]
      properties:
        id: { $ref: '#/components/schemas/SourceId' }
        name: { type: string }
        domain: { type: string }
        language: { type: string, description: ISO 639-1. }
    SourceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Source' }
    Article:
      type: object
      required: [id, source, title, description, url, publishedAt]
      properties:
        id: { type: string }
        source: { $ref: '#/components/schemas/Source' }
        title: { type: string }
        description: { type: string, description: Plain text of at most 300 characters; can be empty. }
        url: { type: string }
        imageUrl: { type: string }
        publishedAt: { type: string, format: date-time }
    ReportedFee:
      type: object
      required: [sourceId, amount, currency]
      properties:
        sourceId: { $ref: '#/components/schemas/SourceId' }
        amount: { type: integer, format: int64, description: Whole currency units. }
        currency: { type: string, description: ISO 4217. }
    Cluster:
      type: object
      required:
        [id, topics, articles, articleCount, firstSourceId, firstSeen, lastUpdated, importance, isProminent, commentCount, stage, fees]
      properties:
        id: { $ref: '#/components/schemas/ClusterId' }
        personName: { type: string, description: 'The person of the deal, with or without a topic.' }
        topics:
          type: array
          description: The person, the buying club, the other clubs, then the leagues.
          items: { $ref: '#/components/schemas/Topic' }
        articles:
          type: array
          description: One article per source, best first. `getCluster` appends the sources' other articles.
          items: { $ref: '#/components/schemas/Article' }
        articleCount: { type: integer }
        firstSourceId: { $ref: '#/components/schemas/SourceId' }
        firstSeen: { type: string, format: date-time }
        lastUpdated: { type: string, format: date-time }
        importance: { type: number, format: double }
        isProminent: { type: boolean }
        commentCount: { type: integer }
        stage:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Stage' }]
        stageArticle: { $ref: '#/components/schemas/Article' }
        fees:
          type: array
          description: The newest fee that each source reported.
          items: { $ref: '#/components/schemas/ReportedFee' }
    ClusterPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Cluster' }
        nextCursor: { type: string, nullable: true }
    DeviceInput:
      type: object
      additionalProperties: false
      required: [blockedTopicIds, blockedSourceIds]
      properties:
        blockedTopicIds:
          type: array
          maxItems: 5000
          items: { $ref: '#/components/schemas/TopicId' }
        blockedSourceIds:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/SourceId' }
    NotificationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Cluster' }
    Store:
      type: string
      enum: [app_store, google_play]
    PurchaseInput:
      type: object
      additionalProperties: false
      required: [store, receipt]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        receipt:
          type: string
          description: Apple's signed transaction, or Google's purchase token.
          pattern: '^[!-~]+$'
          maxLength: 20000
    Entitlement:
      type: object
      required: [adFreeUntil]
      properties:
        adFreeUntil: { type: string, format: date-time }
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, maxLength: 100000 }
