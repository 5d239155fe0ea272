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
  /v1/auth/request-code:
    post:
      operationId: requestSignInCode
      tags: [account]
      summary: E-mails a one-time code and a link. The response is the same with or without an account.
      description: The code replaces the address's previous one, lasts 10 minutes and allows 5 attempts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The mail server accepted the message. }
        default: { $ref: '#/components/responses/Error' }
  /v1/auth/verify-code:
    post:
      operationId: verifySignInCode
      tags: [account]
      summary: Consumes the code and starts a session, creating the account if there is none.
      description: >-
        `newPassword` sets the account's password and ends its other sessions.
        A wrong, expired or used code answers 400 `code_invalid`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeCredentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /v1/auth/sign-in:
    post:
      operationId: signInWithPassword
      tags: [account]
      summary: Starts a session. An unknown address and a wrong password both answer 400 `credentials_invalid`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordCredentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /v1/auth/sign-out:
    post:
      operationId: signOut
      tags: [account]
      summary: Ends the token's session.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }
  /v1/me:
    get:
      operationId: getProfile
      tags: [account]
      summary: Returns the caller's profile.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      tags: [account]
      summary: Sets the display name. The first call must accept the community rules.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Deletes the profile, sessions, preferences, votes and saved items. Posts and comments lose their author.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/me/sync:
    post:
      operationId: syncAccount
      tags: [account]
      summary: Applies a device's operations and returns the account's preferences and saved items.
      description: >-
        Per item, the operation with the latest `changedAt` wins, and deletions are remembered, so
        operations can be repeated or arrive in any order. Operations on unknown items are ignored.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncInput' }
      responses:
        '200':
          description: The state after the operations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncState' }
        default: { $ref: '#/components/responses/Error' }
  /v1/posts:
    get:
      operationId: listPosts
      tags: [community]
      summary: Lists posts and polls, without those of members whom the caller has blocked.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: sort
          in: query
          schema: { $ref: '#/components/schemas/PostSort' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPost
      tags: [community]
      summary: Publishes a story or a poll. At most 10 in 24 hours. Repeating an id returns the stored post.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '201':
          description: The post and the badges that it earned.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedPost' }
        default: { $ref: '#/components/responses/Error' }
  /v1/posts/{postId}:
    parameters:
      - name: postId
        in: path
        required: true
        schema: { type: string, format: uuid }
    get:
      operationId: getPost
      tags: [community]
      summary: Returns one post. A hidden post is 404, except for its author and moderators.
      security: [{}, { bearerAuth: [] }]
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePost
      tags: [community]
      summary: Deletes the caller's post, with its comments and votes.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The post is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/posts/{postId}/votes:
    post:
      operationId: createVote
      tags: [community]
      summary: Casts the caller's final vote. Repeating it succeeds; another option is 409 `already_voted`.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: postId
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoteInput' }
      responses:
        '200':
          description: The poll, with the vote counted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Error' }
  /v1/comments:
    get:
      operationId: listComments
      tags: [community]
      summary: Lists the comments of a cluster or post, newest first, without those of members whom the caller has blocked.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: targetType
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CommentTargetType' }
        - name: targetId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CommentTargetId' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createComment
      tags: [community]
      summary: Adds a comment. At most 60 in 24 hours. Repeating an id returns the stored comment.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentInput' }
      responses:
        '201':
          description: The comment and the badges that it earned.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedComment' }
        default: { $ref: '#/components/responses/Error' }
  /v1/comments/{commentId}:
    delete:
      operationId: deleteComment
      tags: [community]
      summary: Deletes the caller's comment.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: commentId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: The comment is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/clusters/{clusterId}/tags:
    parameters:
      - name: clusterId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/ClusterId' }
    get:
      operationId: listTags
      tags: [community]
      summary: Lists up to 50 topics that members tagged a cluster with, the caller's first, then the most tagged.
      security: [{}, { bearerAuth: [] }]
      responses:
        '200':
          description: The tags.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TagList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTag
      tags: [community]
      summary: Tags a cluster. At most 100 in 24 hours. The same topic again is 409 `already_tagged`.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TagInput' }
      responses:
        '201':
          description: The cluster's tags and the badges that the new tag earned.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedTag' }
        default: { $ref: '#/components/responses/Error' }
  /v1/me/activity:
    get:
      operationId: getMemberActivity
      tags: [community]
      summary: Returns the caller's counts and every badge with its progress.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The caller's activity.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberActivity' }
        default: { $ref: '#/components/responses/Error' }
  /v1/me/posts:
    get:
      operationId: listOwnPosts
      tags: [community]
      summary: Lists the caller's posts, hidden ones included, newest first.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Error' }
  /v1/me/blocked-members:
    get:
      operationId: listBlockedMembers
      tags: [community]
      summary: Lists the members whom the caller has blocked, latest first.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: Every blocked member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        default: { $ref: '#/components/responses/Error' }
  /v1/me/blocked-members/{memberId}:
    parameters:
      - name: memberId
        in: path
        required: true
        schema: { type: string, format: uuid }
    put:
      operationId: blockMember
      tags: [community]
      summary: Blocks a member. At most 1,000 blocks.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The member is blocked. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockMember
      tags: [community]
      summary: Unblocks a member.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The member is not blocked. }
        default: { $ref: '#/components/responses/Error' }
  /v1/reports:
    post:
      operationId: createReport
      tags: [community]
      summary: Reports a post, comment or member. A repeated report counts once. At most 50 in 24 hours.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/Error' }
  /v1/moderation/items:
    get:
      operationId: listModerationItems
      tags: [moderation]
      summary: Lists one moderation queue, latest first. Moderators only.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: queue
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ModerationQueue' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationItemPage' }
        default: { $ref: '#/components/responses/Error' }
  /v1/moderation/actions:
    post:
      operationId: createModerationAction
      tags: [moderation]
      summary: Applies and records an action, and closes the target's open reports. Moderators only.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationActionInput' }
      responses:
        '204': { description: The action is applied. }
        default: { $ref: '#/components/responses/Error' }
  /v1/moderation/clusters/{clusterId}/tags/{topicId}:
    delete:
      operationId: removeTag
      tags: [moderation]
      summary: Removes every member's tag of this topic from a cluster, for good, and records it. Moderators only.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: clusterId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ClusterId' }
        - name: topicId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/TopicId' }
      responses:
        '204': { description: The tag is removed. }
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
        shortName: { type: string, description: "A club's name on chips, when `name` is long." }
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
    EmailAddress:
      type: string
      maxLength: 320
      description: Case and surrounding spaces are ignored.
    Password:
      type: string
      maxLength: 1000
      description: At least 8 code points and at most 72 bytes, in Unicode form NFC.
    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    CodeCredentials:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string, maxLength: 20, description: Six digits. Spaces are ignored. }
        newPassword: { $ref: '#/components/schemas/Password' }
    PasswordCredentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { $ref: '#/components/schemas/Password' }
    Session:
      type: object
      required: [token, issuedAt, profile]
      properties:
        token: { type: string, description: The bearer token. }
        issuedAt: { type: string, format: date-time }
        profile: { $ref: '#/components/schemas/Profile' }
    Role:
      type: string
      enum: [user, moderator]
    Profile:
      type: object
      required: [id, email, role, isSuspended, adFree, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, description: Absent until the member has chosen one. }
        role: { $ref: '#/components/schemas/Role' }
        isSuspended: { type: boolean }
        adFree: { type: boolean }
        adFreeUntil: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ProfileInput:
      type: object
      additionalProperties: false
      required: [displayName]
      properties:
        displayName:
          type: string
          maxLength: 200
          description: 3 to 30 code points. Unique, ignoring case, accents, spaces and punctuation.
        acceptsRules: { type: boolean }
    PushThreshold:
      type: string
      enum: [prominent, 'off']
    SavedItemType:
      type: string
      enum: [cluster, post]
    SyncAction:
      type: string
      description: '`mergeFollowTopic` follows the topic unless the account blocks it.'
      enum:
        - followTopic
        - mergeFollowTopic
        - blockTopic
        - clearTopic
        - blockSource
        - unblockSource
        - saveCluster
        - unsaveCluster
        - savePost
        - unsavePost
        - enableCollapsedMode
        - disableCollapsedMode
        - enablePush
        - disablePush
    SyncOperation:
      type: object
      additionalProperties: false
      required: [action, changedAt]
      properties:
        action: { $ref: '#/components/schemas/SyncAction' }
        itemId:
          type: string
          maxLength: 100
          description: The id of the topic, source, cluster or post. Absent for a setting.
        changedAt:
          type: string
          format: date-time
          description: When the user made the change, on the server's clock. A future time counts as now.
        savedAt:
          type: string
          format: date-time
          description: The saved item's position in Read Later; `changedAt` when absent.
    SyncInput:
      type: object
      additionalProperties: false
      required: [operations]
      properties:
        operations:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/SyncOperation' }
    SavedItemReference:
      type: object
      required: [itemType, itemId, savedAt, isAvailable]
      properties:
        itemType: { $ref: '#/components/schemas/SavedItemType' }
        itemId: { type: string }
        savedAt: { type: string, format: date-time }
        isAvailable:
          type: boolean
          description: False for a cluster that retention removed before it was synced. Only the device that saved it has its payload.
    SyncState:
      type: object
      required: [followedTopics, blockedTopics, blockedSources, savedItems, collapsedMode, pushThreshold, serverTime]
      properties:
        followedTopics:
          type: array
          items: { $ref: '#/components/schemas/Topic' }
        blockedTopics:
          type: array
          items: { $ref: '#/components/schemas/Topic' }
        blockedSources:
          type: array
          items: { $ref: '#/components/schemas/Source' }
        savedItems:
          type: array
          description: Newest first. Omits the posts that the caller cannot see.
          items: { $ref: '#/components/schemas/SavedItemReference' }
        collapsedMode: { type: boolean }
        pushThreshold: { $ref: '#/components/schemas/PushThreshold' }
        serverTime: { type: string, format: date-time }
    Member:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    MemberList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Member' }
    ContentStatus:
      type: string
      description: Only its author and moderators receive hidden content.
      enum: [visible, hidden]
    PostType:
      type: string
      enum: [story, poll]
    PostSort:
      type: string
      description: '`newest` is the default. `active` sorts by comments plus votes in the last 24 hours, then by age.'
      enum: [newest, active]
    PollOption:
      type: object
      required: [id, text, voteCount]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
        voteCount: { type: integer }
    Post:
      type: object
      required: [id, type, title, topics, options, commentCount, status, createdAt]
      description: '`author` is absent when the account is deleted.'
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PostType' }
        author: { $ref: '#/components/schemas/Member' }
        title: { type: string, description: A story's title or a poll's question. }
        body: { type: string }
        link: { type: string }
        topics:
          type: array
          items: { $ref: '#/components/schemas/Topic' }
        options:
          type: array
          description: Empty for a story.
          items: { $ref: '#/components/schemas/PollOption' }
        votedOptionId: { type: string, format: uuid, description: The caller's vote. }
        commentCount: { type: integer, description: Visible comments. }
        status: { $ref: '#/components/schemas/ContentStatus' }
        createdAt: { type: string, format: date-time }
    PostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Post' }
        nextCursor: { type: string, nullable: true }
    PostInput:
      type: object
      additionalProperties: false
      required: [id, type, title]
      description: Lengths count code points after trimming. The keys of an error's `fields` are these property names.
      properties:
        id: { type: string, format: uuid, description: Generated by the client. }
        type: { $ref: '#/components/schemas/PostType' }
        title: { type: string, maxLength: 1000, description: 5 to 140 code points. }
        body: { type: string, maxLength: 8000, description: 'Stories only. At most 4,000 code points.' }
        link: { type: string, maxLength: 4000, description: 'Stories only. An http(s) URL of at most 2,000 code points.' }
        topicIds:
          type: array
          maxItems: 20
          description: At most 5 distinct topics.
          items: { $ref: '#/components/schemas/TopicId' }
        options:
          type: array
          maxItems: 20
          description: Polls only. Blank entries are ignored. 2 to 6 options of at most 60 code points, unique ignoring case.
          items: { type: string, maxLength: 500 }
    CreatedPost:
      type: object
      required: [post, awardedBadges]
      properties:
        post: { $ref: '#/components/schemas/Post' }
        awardedBadges:
          type: array
          items: { $ref: '#/components/schemas/Badge' }
    VoteInput:
      type: object
      additionalProperties: false
      required: [optionId]
      properties:
        optionId: { type: string, format: uuid }
    CommentTargetType:
      type: string
      enum: [cluster, post]
    CommentTargetId: { type: string, minLength: 1, maxLength: 36, description: A cluster id or a post id. }
    Comment:
      type: object
      required: [id, targetType, targetId, text, status, createdAt]
      description: '`author` is absent when the account is deleted.'
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/CommentTargetType' }
        targetId: { $ref: '#/components/schemas/CommentTargetId' }
        author: { $ref: '#/components/schemas/Member' }
        text: { type: string }
        status: { $ref: '#/components/schemas/ContentStatus' }
        createdAt: { type: string, format: date-time }
    CommentPage:
      type: object
      required: [items, nextCursor, commentCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Comment' }
        nextCursor: { type: string, nullable: true }
        commentCount: { type: integer, description: The target's visible comments. }
    CommentInput:
      type: object
      additionalProperties: false
      required: [id, targetType, targetId, text]
      properties:
        id: { type: string, format: uuid, description: Generated by the client. }
        targetType: { $ref: '#/components/schemas/CommentTargetType' }
        targetId: { $ref: '#/components/schemas/CommentTargetId' }
        text: { type: string, maxLength: 4000, description: '1 to 1,000 code points after trimming.' }
    CreatedComment:
      type: object
      required: [comment, commentCount, awardedBadges]
      properties:
        comment: { $ref: '#/components/schemas/Comment' }
        commentCount: { type: integer, description: The target's visible comments. }
        awardedBadges:
          type: array
          items: { $ref: '#/components/schemas/Badge' }
    Tag:
      type: object
      required: [topic, memberCount, isOwn]
      properties:
        topic: { $ref: '#/components/schemas/Topic' }
        memberCount: { type: integer, description: How many members added it. }
        isOwn: { type: boolean, description: Whether the caller is one of them. }
    TagList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Tag' }
    TagInput:
      type: object
      additionalProperties: false
      description: Exactly one of the two properties.
      properties:
        topicId: { $ref: '#/components/schemas/TopicId' }
        text:
          type: string
          maxLength: 200
          description: 2 to 40 code points after trimming. Resolves through topic aliases, or else becomes a `general` topic.
    CreatedTag:
      type: object
      required: [items, awardedBadges]
      properties:
        items:
          type: array
          description: What `listTags` now returns.
          items: { $ref: '#/components/schemas/Tag' }
        awardedBadges:
          type: array
          items: { $ref: '#/components/schemas/Badge' }
    BadgeRule:
      type: string
      description: What a badge counts. `posts` includes polls.
      enum: [posts, polls, comments, tags]
    Badge:
      type: object
      required: [id, name, description, rule, threshold, progress]
      properties:
        id: { type: string }
        name: { type: string }
        description: { type: string, description: 'How to earn it, such as "Write 50 comments".' }
        rule: { $ref: '#/components/schemas/BadgeRule' }
        threshold: { type: integer }
        progress: { type: integer, description: From 0 to `threshold`. }
        awardedAt: { type: string, format: date-time, description: Absent until earned. }
    MemberActivity:
      type: object
      required: [postCount, commentCount, tagCount, badges]
      description: The counts leave out hidden content.
      properties:
        postCount: { type: integer }
        commentCount: { type: integer }
        tagCount: { type: integer }
        badges:
          type: array
          description: Every badge, grouped by rule, by ascending threshold.
          items: { $ref: '#/components/schemas/Badge' }
    ReportTargetType:
      type: string
      enum: [post, comment, member]
    ReportReason:
      type: string
      enum: [spam, abuse, hate, misinformation, other]
    ReportInput:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
    ModerationQueue:
      type: string
      description: >-
        `reported` has the posts, comments and members with open reports, `recent` the visible posts and comments,
        and `hidden` the hidden posts and comments and the suspended members.
      enum: [reported, recent, hidden]
    ModerationContext:
      type: object
      description: The cluster or post that a comment belongs to.
      required: [targetType, targetId, title]
      properties:
        targetType: { $ref: '#/components/schemas/CommentTargetType' }
        targetId: { $ref: '#/components/schemas/CommentTargetId' }
        title: { type: string }
    ModerationItem:
      type: object
      description: For a member, `author` is that member. `author` is absent when the account is deleted.
      required: [targetType, targetId, isAuthorSuspended, status, createdAt, reportCount]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Member' }
        isAuthorSuspended: { type: boolean }
        title: { type: string, description: A post's title. }
        text: { type: string, description: "A comment's text, or a post's body, link and options on separate lines." }
        context: { $ref: '#/components/schemas/ModerationContext' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        createdAt: { type: string, format: date-time }
        reportCount: { type: integer, description: Open reports. }
        topReportReason: { $ref: '#/components/schemas/ReportReason' }
    ModerationItemPage:
      type: object
      required: [items, nextCursor, reportedCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ModerationItem' }
        nextCursor: { type: string, nullable: true }
        reportedCount: { type: integer, description: The length of the `reported` queue. }
    ModerationActionType:
      type: string
      description: '`hide` and `restore` apply to posts and comments, `suspend` and `unsuspend` to members, `dismiss` to all.'
      enum: [hide, restore, dismiss, suspend, unsuspend]
    ModerationActionInput:
      type: object
      additionalProperties: false
      required: [action, targetType, targetId]
      properties:
        action: { $ref: '#/components/schemas/ModerationActionType' }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
    RealtimeRoom:
      type: string
      description: '`cluster:` or `post:`, followed by the id.'
      example: 'cluster:42'
    RealtimeCommandType:
      type: string
      enum: ['room:join', 'room:leave', ping]
    RealtimeCommand:
      type: object
      description: >-
        A JSON text message from a client on the WebSocket at `GET /v1/realtime`. The socket takes no credentials and
        carries only public content, so the client drops comments of members whom its user has blocked. A socket can be
        in 20 rooms. The server closes it after a message of more than 512 bytes (code 1009), when it sends too fast
        (1008) or reads too slowly, and on shutdown (1001).
      additionalProperties: false
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/RealtimeCommandType' }
        room: { $ref: '#/components/schemas/RealtimeRoom' }
    RealtimeEventType:
      type: string
      enum: ['room:joined', 'comment:new', 'comment:removed', 'vote:update', 'post:removed', pong, error]
    RealtimeEvent:
      type: object
      description: |
        A JSON text message from the server on the WebSocket at `GET /v1/realtime`.

        - `room:joined`: every later event of the room will be delivered. It acknowledges `room:join`, and is repeated whenever events may have been lost. The client refetches the room's data each time.
        - `comment:new` (`comment`, `commentCount`): a comment was added or restored. The client merges it by id and `createdAt`.
        - `comment:removed` (`commentId`, `commentCount`): a comment was hidden or deleted.
        - `vote:update` (`options`): a poll's current totals.
        - `post:removed`: the room's post was hidden or deleted. Its room is silent while it is hidden.
        - `pong`: answers `ping`, the only command without a `room`.
        - `error` (`code`): a command was refused, with `invalid_command` or `too_many_rooms`.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/RealtimeEventType' }
        room: { $ref: '#/components/schemas/RealtimeRoom' }
        comment: { $ref: '#/components/schemas/Comment' }
        commentId: { type: string, format: uuid }
        commentCount: { type: integer }
        options:
          type: array
          items: { $ref: '#/components/schemas/PollOption' }
        code: { type: string }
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
