openapi: 3.0.3
info:
  title: Aplomb API
  version: 1.0.0
  description: |
    The API between the Aplomb phone app and its server.

    - Identity comes from the bearer token alone. An `officerId` in a body never identifies the caller.
    - The client generates each record's UUID, which is also the idempotency key. The same ID with the
      same content returns the same record with the same status. Other content or another author is 409.
    - Editable records carry a `revision`. A stale update is 409, unless it equals what is stored.
    - An error is an RFC 9457 problem with a stable `code`; a 422 lists the fields at fault.
    - A client sends its clock as `X-Sent-At` (RFC 3339), and reads the server's from `Date`.
    - An absent optional value is omitted, never null.
    - `/hub` is a SignalR hub (JSON protocol, WebSockets, no negotiation). It invokes `documentChanged`
      with one `DocumentNotification`.
security:
  - bearerToken: []
paths:
  /auth/session:
    post:
      operationId: createSession
      tags: [Sessions]
      summary: Exchange the one-time code of a sign-in for a bearer token
      description: |
        The client opens `GET /auth/authorize?redirectUri=&codeChallenge=&state=` in the system browser
        (`codeChallenge` is PKCE S256). After the OpenID Connect flow the server redirects to `redirectUri`
        with `state` and either `code` or `error` (`no_officer_profile` or `sign_in_failed`).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionInput' }
            example:
              code: one-time-code
              codeVerifier: dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk
              device: { id: 0d5e1c7a, model: Pixel 8, systemName: Android, systemVersion: '15', appVersion: 1.0.0 }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSession
      tags: [Sessions]
      summary: End the caller's session
      responses:
        '204':
          description: The session has ended.
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getProfile
      tags: [Sessions]
      summary: Get the caller's profile and permissions
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
  /me/signature:
    put:
      operationId: updateSignature
      tags: [Sessions]
      summary: Replace the caller's signature image
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignatureInput' }
            example:
              signatureUrl: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=='
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
  /properties:
    get:
      operationId: listProperties
      tags: [Properties]
      summary: List or search properties, each with its permits
      description: |
        Sorted by address. Merged sites appear only with `registration=merged`. `q` matches word prefixes of the
        address and the parcel reference, ignoring case, accents, punctuation and word order.
      parameters:
        - { name: assigned, in: query, schema: { type: string, enum: [me] } }
        - { name: officerId, in: query, description: Only properties assigned to this officer., schema: { type: string, format: uuid } }
        - { name: zone, in: query, schema: { type: string, maxLength: 300 } }
        - { name: q, in: query, schema: { type: string, maxLength: 300 } }
        - { name: registration, in: query, schema: { $ref: '#/components/schemas/Registration' } }
        - { name: unpinned, in: query, description: Only properties without coordinates., schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PropertyList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createProperty
      tags: [Properties]
      summary: Add a property to the register
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PropertyInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              parcelRef: AB-0412
              address: 18 Acacia Avenue
              lat: 43.3012
              lon: 5.3745
              zone: UB
              surfaceM2: 412
              progressPct: 65
              ownerName: Jean Kouassi
      responses:
        '201':
          description: The property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Problem' }
  /properties/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getProperty
      tags: [Properties]
      summary: Get a property with its permits
      responses:
        '200':
          description: The property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateProperty
      tags: [Properties]
      summary: Replace a property's fields; on a reported site, this confirms it
      description: An absent `assignedOfficerIds` keeps the assignments. Any other absent field is cleared.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PropertyUpdate' }
            example:
              revision: 1
              parcelRef: AB-0412
              address: 18 Acacia Avenue
              lat: 43.3012
              lon: 5.3745
              zone: UB
              surfaceM2: 412
              progressPct: 80
              ownerName: Jean Kouassi
      responses:
        '200':
          description: The updated property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Problem' }
  /properties/{id}/merge:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: mergeProperty
      tags: [Properties]
      summary: Merge a reported site into another property
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MergeInput' }
            example:
              mergedIntoId: 6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48
      responses:
        '200':
          description: The merged site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Problem' }
  /sites:
    post:
      operationId: reportSite
      tags: [Properties]
      summary: Report a site that the register lacks
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              address: Behind 9 Quarry Close
              description: Foundations poured, no site board.
              lat: 43.3012
              lon: 5.3745
              occurredAt: '2027-01-11T10:14:00Z'
      responses:
        '201':
          description: The site, as a property whose `registration` is `reported`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Problem' }
  /permits:
    get:
      operationId: listPermits
      tags: [Permits]
      summary: List a property's permits
      parameters:
        - { name: propertyId, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: Every permit of the property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PermitList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createPermit
      tags: [Permits]
      summary: Add a permit to a property
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PermitInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              permitNo: PC-2026-0318
              status: granted
              issuedOn: '2026-03-18'
              expiresOn: '2029-03-18'
              authorisedSurfaceM2: 350
      responses:
        '201':
          description: The permit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Problem' }
  /permits/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: updatePermit
      tags: [Permits]
      summary: Replace a permit's fields
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PermitUpdate' }
            example:
              revision: 1
              permitNo: PC-2026-0318
              status: suspended
              issuedOn: '2026-03-18'
              expiresOn: '2029-03-18'
      responses:
        '200':
          description: The updated permit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Problem' }
  /settings:
    get:
      operationId: getSettings
      tags: [Settings]
      summary: Get the latest revision of the organisation settings
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settings' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateSettings
      tags: [Settings]
      summary: Save the organisation settings as the revision after `revision`
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Settings' }
            example:
              revision: 1
              name: City of Port-Lumière
              contactLines: [Planning control]
              timeZone: Europe/Paris
              documentLanguage: en
              reasons: [{ code: no_permit, label: Construction without a valid permit, legalReference: '' }]
              wording:
                warning: { requiredAction: Bring the works into compliance., appeal: Write to the office above. }
                notice: { requiredAction: Bring the works into compliance., appeal: Write to the office above. }
                stoppage: { requiredAction: Stop all work., appeal: Write to the office above. }
                report: { requiredAction: '', appeal: '' }
                compliance: { requiredAction: '', appeal: '' }
                lifting: { requiredAction: Work may resume., appeal: '' }
              checklistTemplates: [{ name: Completed building, items: [Footprint matches the approved plans] }]
      responses:
        '200':
          description: The new revision.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settings' }
        default: { $ref: '#/components/responses/Problem' }
  /changes:
    get:
      operationId: listChanges
      tags: [Sync]
      summary: Download what changed since a cursor
      description: |
        Without a cursor: the whole register, every settings revision, every signature request and the
        caller's own records. A cursor from before a restore gets 410 `cursor_expired`.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 5000, default: 2000 } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        default: { $ref: '#/components/responses/Problem' }
  /officers:
    get:
      operationId: listOfficers
      tags: [Officers]
      summary: List every officer, by name
      responses:
        '200':
          description: The officers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfficerList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: inviteOfficer
      tags: [Officers]
      summary: Create an officer and mail the invitation
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfficerInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              email: awa.diallo@example.org
              fullName: Awa Diallo
              badgeNo: S-0142
              role: sworn
      responses:
        '201':
          description: The officer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Officer' }
        default: { $ref: '#/components/responses/Problem' }
  /officers/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getOfficer
      tags: [Officers]
      summary: Get an officer with their devices
      responses:
        '200':
          description: The officer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Officer' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateOfficer
      tags: [Officers]
      summary: Replace an officer's fields, which also deactivates or reactivates them
      description: |
        Deactivation ends the officer's sessions. A new `email` also ends them, unbinds the identity and mails a new
        invitation. Removing the last active supervisor who has signed in gets 409 `last_supervisor`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfficerUpdate' }
            example:
              revision: 1
              email: awa.diallo@example.org
              fullName: Awa Diallo
              badgeNo: S-0142
              role: sworn
              active: true
      responses:
        '200':
          description: The updated officer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Officer' }
        default: { $ref: '#/components/responses/Problem' }
  /officers/{id}/invitation:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: resendInvitation
      tags: [Officers]
      summary: Mail the invitation again
      responses:
        '204':
          description: The mail is queued.
        default: { $ref: '#/components/responses/Problem' }
  /devices/{id}/revocation:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: revokeDevice
      tags: [Officers]
      summary: End a device's sessions and refuse its sign-ins
      responses:
        '200':
          description: The device's officer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Officer' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: reinstateDevice
      tags: [Officers]
      summary: Let a revoked device sign in again
      responses:
        '200':
          description: The device's officer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Officer' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments:
    post:
      operationId: changeAssignments
      tags: [Assignments]
      summary: Assign or unassign listed properties, or a whole zone
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentInput' }
            example:
              action: assign
              officerId: 6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48
              zone: UB
      responses:
        '200':
          description: The number of properties that changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentResult' }
        default: { $ref: '#/components/responses/Problem' }
  /assignment-transfers:
    post:
      operationId: transferAssignments
      tags: [Assignments]
      summary: Move all of one officer's properties to another
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentTransferInput' }
            example:
              fromOfficerId: 6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48
              toOfficerId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
      responses:
        '200':
          description: The number of properties that changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentResult' }
        default: { $ref: '#/components/responses/Problem' }
  /zones:
    get:
      operationId: listZones
      tags: [Assignments]
      summary: List the zones of the register, by name
      responses:
        '200':
          description: The zones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ZoneList' }
        default: { $ref: '#/components/responses/Problem' }
  /settings/sample:
    post:
      operationId: renderSettingsSample
      tags: [Settings]
      summary: Render a sample document with unsaved settings; nothing is stored
      parameters:
        - { name: type, in: query, description: Defaults to `notice`., schema: { $ref: '#/components/schemas/DocumentType' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Settings' }
            example:
              revision: 1
              name: City of Port-Lumière
              contactLines: [Planning control]
              timeZone: Europe/Paris
              documentLanguage: en
              reasons: [{ code: no_permit, label: Construction without a valid permit, legalReference: '' }]
              wording:
                warning: { requiredAction: Bring the works into compliance., appeal: Write to the office above. }
                notice: { requiredAction: Bring the works into compliance., appeal: Write to the office above. }
                stoppage: { requiredAction: Stop all work., appeal: Write to the office above. }
                report: { requiredAction: '', appeal: '' }
                compliance: { requiredAction: '', appeal: '' }
                lifting: { requiredAction: Work may resume., appeal: '' }
              checklistTemplates: [{ name: Completed building, items: [Footprint matches the approved plans] }]
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Problem' }
  /summonses:
    post:
      operationId: issueSummons
      tags: [Documents]
      summary: Issue a Warning, Notice or Work Stoppage Order
      parameters: [{ $ref: '#/components/parameters/ReclaimNumber' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SummonsInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              provisionalNumber: PROV-7K3M-9QX2
              issuedAt: '2027-01-11T10:14:00Z'
              snapshot: { address: 18 Acacia Avenue, parcelRef: AB-0412, ownerName: Jean Kouassi, permitVerdict: none, settingsRevision: 1 }
              type: warning
              reasons: [no_permit]
              deadlineDays: 15
              recipientName: Jean Kouassi
      responses:
        '201':
          description: The numbered document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /reports:
    post:
      operationId: issueReport
      tags: [Documents]
      summary: Sign and issue an official report
      parameters: [{ $ref: '#/components/parameters/ReclaimNumber' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              provisionalNumber: PROV-9B2W-5RC7
              issuedAt: '2027-01-11T10:14:00Z'
              snapshot: { address: 18 Acacia Avenue, parcelRef: AB-0412, ownerName: Jean Kouassi, permitVerdict: none, settingsRevision: 1 }
              occurredAt: '2027-01-11T10:14:00Z'
              attendees: Jean Kouassi
              findings: A third storey is under construction.
              signatureUrl: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=='
      responses:
        '201':
          description: The numbered document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /compliance:
    post:
      operationId: submitCompliance
      tags: [Documents]
      summary: Submit a compliance report
      parameters: [{ $ref: '#/components/parameters/ReclaimNumber' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ComplianceInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              provisionalNumber: PROV-4D8T-2HN6
              issuedAt: '2027-01-11T10:14:00Z'
              snapshot: { address: 18 Acacia Avenue, parcelRef: AB-0412, ownerName: Jean Kouassi, permitVerdict: none, settingsRevision: 1 }
              items: [{ label: Footprint matches the approved plans, pass: true, note: '' }]
              verdict: compliant
              signatureUrl: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=='
      responses:
        '201':
          description: The numbered document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /compliance/{id}/review:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: reviewCompliance
      tags: [Documents]
      summary: Mark a compliance report as reviewed
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
            example:
              outcome: accepted
              comment: Complete and clear.
      responses:
        '200':
          description: The reviewed document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /liftings:
    post:
      operationId: issueLifting
      tags: [Documents]
      summary: Lift a Work Stoppage Order
      parameters: [{ $ref: '#/components/parameters/ReclaimNumber' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LiftingInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              provisionalNumber: PROV-2F6G-8JK1
              issuedAt: '2027-01-11T10:14:00Z'
              snapshot: { address: 18 Acacia Avenue, parcelRef: AB-0412, ownerName: Jean Kouassi, permitVerdict: none, settingsRevision: 1 }
              liftedSummonsId: 6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48
              reasonText: A permit has been granted.
      responses:
        '201':
          description: The numbered document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /documents:
    get:
      operationId: listDocuments
      tags: [Documents]
      summary: List documents, newest first
      parameters:
        - { name: q, in: query, description: A final or provisional number., schema: { type: string, maxLength: 300 } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/DocumentType' } }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/DocumentState' } }
        - { name: followUpStatus, in: query, schema: { $ref: '#/components/schemas/FollowUpStatus' } }
        - { name: flagged, in: query, description: Only documents that have a flag., schema: { type: boolean } }
        - { name: propertyId, in: query, schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentList' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/preview:
    post:
      operationId: previewDocument
      tags: [Documents]
      summary: Render a draft as a PDF marked DRAFT; nothing is stored
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentDraft' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              type: warning
              snapshot: { address: 18 Acacia Avenue, parcelRef: AB-0412, ownerName: Jean Kouassi, permitVerdict: none, settingsRevision: 1 }
              reasons: [no_permit]
              deadlineDays: 15
              recipientName: Jean Kouassi
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getDocument
      tags: [Documents]
      summary: Get a document
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/pdf:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getDocumentPdf
      tags: [Documents]
      summary: Get a document's PDF; its bytes are fixed once `photosComplete` is true
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/share:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: shareDocument
      tags: [Sharing]
      summary: Create a link that serves the PDF for 30 days
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
      responses:
        '201':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Share' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listShares
      tags: [Sharing]
      summary: List a document's links
      responses:
        '200':
          description: Every link of the document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareList' }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}/revocation:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: revokeShare
      tags: [Sharing]
      summary: Revoke a link, as its creator or a supervisor
      responses:
        '200':
          description: The revoked link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Share' }
        default: { $ref: '#/components/responses/Problem' }
  /refusals:
    get:
      operationId: listRefusals
      tags: [Documents]
      summary: List the documents that the server refused, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefusalList' }
        default: { $ref: '#/components/responses/Problem' }
  /signature-requests:
    post:
      operationId: createSignatureRequest
      tags: [Signature requests]
      summary: Send an official report to the sworn officers for signature
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignatureRequestInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              requestedAt: '2027-01-11T10:14:00Z'
              snapshot: { address: 18 Acacia Avenue, parcelRef: AB-0412, ownerName: Jean Kouassi, permitVerdict: none, settingsRevision: 1 }
              occurredAt: '2027-01-11T10:14:00Z'
              findings: A third storey is under construction.
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignatureRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /signature-returns:
    post:
      operationId: returnSignatureRequest
      tags: [Signature requests]
      summary: Return a signature request to its author with a comment
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignatureReturnInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              occurredAt: '2027-01-11T10:14:00Z'
              signatureRequestId: 6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48
              note: Add the height of the wall.
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CaseEvent' }
        default: { $ref: '#/components/responses/Problem' }
  /document-events:
    post:
      operationId: recordDocumentEvent
      tags: [Case history]
      summary: Record that a document was printed or its PDF shared
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentEventInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              occurredAt: '2027-01-11T10:14:00Z'
              documentId: 6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48
              type: printed
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CaseEvent' }
        default: { $ref: '#/components/responses/Problem' }
  /delivery-attempts:
    post:
      operationId: recordDeliveryAttempt
      tags: [Case history]
      summary: Record how a document was delivered
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeliveryAttemptInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              occurredAt: '2027-01-11T10:14:00Z'
              documentId: 6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48
              method: refused
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CaseEvent' }
        default: { $ref: '#/components/responses/Problem' }
  /visits:
    post:
      operationId: recordVisit
      tags: [Case history]
      summary: Record a visit
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              occurredAt: '2027-01-11T10:14:00Z'
              note: Roof frame in place.
              progressPct: 70
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CaseEvent' }
        default: { $ref: '#/components/responses/Problem' }
  /follow-ups:
    post:
      operationId: recordFollowUp
      tags: [Case history]
      summary: Record a summons's outcome, extension or withdrawal
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FollowUpInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              occurredAt: '2027-01-11T10:14:00Z'
              documentId: 6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48
              type: complied
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CaseEvent' }
        default: { $ref: '#/components/responses/Problem' }
  /photo-losses:
    post:
      operationId: recordPhotoLoss
      tags: [Case history]
      summary: Declare a document's photo lost, as its author or a supervisor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoLossInput' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              occurredAt: '2027-01-11T10:14:00Z'
              documentId: 6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48
              photoId: 1c4b9e27-6d30-4a85-b2f1-8e7a5d3c9f06
              note: The phone was stolen.
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CaseEvent' }
        default: { $ref: '#/components/responses/Problem' }
  /photos:
    post:
      operationId: uploadPhoto
      tags: [Photos]
      summary: Upload a JPEG of at most 10 MB and 25 megapixels
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              propertyId: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90
              ownerType: property
              source: camera
              addedAt: '2027-01-11T10:14:00Z'
              sha256: 9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08
              file: The JPEG's bytes
      responses:
        '201':
          description: The stored photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{id}/image:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getPhotoImage
      tags: [Photos]
      summary: Get a photo's bytes
      responses:
        '200':
          description: The photo as uploaded.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{id}/thumbnail:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getPhotoThumbnail
      tags: [Photos]
      summary: Get a photo's thumbnail
      responses:
        '200':
          description: The thumbnail.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /properties/{id}/history:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getCaseHistory
      tags: [Case history]
      summary: Get a property's case history, with that of the sites merged into it
      responses:
        '200':
          description: The whole history.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CaseHistory' }
        default: { $ref: '#/components/responses/Problem' }
  /properties/{id}/case-file:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: exportCaseFile
      tags: [Case history]
      summary: Export a case file as a ZIP
      responses:
        '200':
          description: The index PDF, documents, photos, audit chain and manifest.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /geocode:
    get:
      operationId: geocodeAddress
      tags: [Maps]
      summary: Suggest addresses and streets from the imported map and the register
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, maxLength: 300 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 20, default: 5 } }
      responses:
        '200':
          description: The suggestions, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressSuggestionList' }
        default: { $ref: '#/components/responses/Problem' }
  /route:
    get:
      operationId: getRoute
      tags: [Maps]
      summary: Find the fastest legal car route
      description: |
        Fails with 409 `map_not_imported`, or with 422 `origin_outside_map`, `destination_outside_map`
        or `no_route`.
      parameters:
        - { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/CoordinatePair' } }
        - { name: to, in: query, required: true, schema: { $ref: '#/components/schemas/CoordinatePair' } }
      responses:
        '200':
          description: The route between the nearest points of the road network.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Problem' }
  /route-plans:
    post:
      operationId: computeRoutePlan
      tags: [Maps]
      summary: Order up to 25 stops into a short drive
      description: |
        The server stores nothing. The drive ends at its last stop; without `origin` it starts at its first.
        Fails with 409 `map_not_imported`, or with 422 `origin_outside_map` or `no_route`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoutePlanInput' }
            example:
              origin: { lat: 43.3, lon: 5.37 }
              stops:
                - { id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11, lat: 43.3012, lon: 5.3745 }
                - { id: 9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90, lat: 43.2968, lon: 5.3612 }
      responses:
        '200':
          description: The stops in visiting order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutePlan' }
        default: { $ref: '#/components/responses/Problem' }
  /imports:
    get:
      operationId: listImports
      tags: [Import]
      summary: List the five imports that were started last, without their reports
      responses:
        '200':
          description: The imports, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: uploadImport
      tags: [Import]
      summary: Upload a CSV or XLSX register of at most 50 MB and 500,000 rows
      x-max-body-bytes: 52494336
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
            example:
              id: 3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11
              file: The file's bytes
      responses:
        '201':
          description: The import, in the state `uploaded`. The register is unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Import' }
        default: { $ref: '#/components/responses/Problem' }
  /imports/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getImport
      tags: [Import]
      summary: Get an import's state, progress and result
      responses:
        '200':
          description: The import.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Import' }
        default: { $ref: '#/components/responses/Problem' }
  /imports/{id}/inspection:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: inspectImport
      tags: [Import]
      summary: List a file's columns and suggest a mapping
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportSource' }
            example:
              encoding: windows-1252
      responses:
        '200':
          description: The columns, or the encodings to choose from when the file is not UTF-8.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportInspection' }
        default: { $ref: '#/components/responses/Problem' }
  /imports/{id}/dry-run:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: previewImport
      tags: [Import]
      summary: Report what a mapping would change; nothing is stored
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportMapping' }
            example:
              columns: { parcelRef: [Section, Number], address: [Address] }
      responses:
        '200':
          description: The report. Its counts hold only when it has no questions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
        default: { $ref: '#/components/responses/Problem' }
  /imports/{id}/rejected-rows:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: exportRejectedRows
      tags: [Import]
      summary: Download the rows that a mapping rejects, each with its row number and cause
      parameters: [{ name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportMapping' }
            example:
              columns: { parcelRef: [Section, Number], address: [Address] }
      responses:
        '200':
          description: A CSV file that can be corrected and imported.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /imports/{id}/start:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: startImport
      tags: [Import]
      summary: Apply the accepted rows in the background, all or nothing
      description: Repeating the request with the same mapping returns the import. A failed import can start again.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportMapping' }
            example:
              columns: { parcelRef: [Section, Number], address: [Address] }
      responses:
        '202':
          description: The import. Poll it until its state is `done` or `failed`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Import' }
        default: { $ref: '#/components/responses/Problem' }
  /exports/register:
    get:
      operationId: exportRegister
      tags: [Overview]
      summary: Download the register, one row per permit, in a form that imports again unchanged
      parameters: [{ name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ExportFormat' } }]
      responses:
        '200':
          description: The file.
          content:
            text/csv:
              schema: { type: string, format: binary }
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /exports/documents:
    get:
      operationId: exportDocuments
      tags: [Overview]
      summary: Download the list of documents, with the filters of the overview
      parameters:
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ExportFormat' } }
        - { name: monthCount, in: query, description: All months when absent., schema: { $ref: '#/components/schemas/MonthCount' } }
        - { name: zone, in: query, schema: { type: string, maxLength: 300 } }
        - { name: officerId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The file.
          content:
            text/csv:
              schema: { type: string, format: binary }
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /overview:
    get:
      operationId: getOverview
      tags: [Overview]
      summary: Count documents by month, type, reason, zone and officer, and what needs attention
      parameters:
        - { name: monthCount, in: query, description: 6 when absent., schema: { $ref: '#/components/schemas/MonthCount' } }
        - { name: zone, in: query, schema: { type: string, maxLength: 300 } }
        - { name: officerId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Overview' }
        default: { $ref: '#/components/responses/Problem' }
  /audit-entries:
    get:
      operationId: listAuditEntries
      tags: [Audit log]
      summary: List audit entries, newest first
      parameters:
        - { name: propertyId, in: query, description: Includes the sites merged into it., schema: { type: string, format: uuid } }
        - { name: officerId, in: query, schema: { type: string, format: uuid } }
        - { name: entityType, in: query, schema: { type: string, maxLength: 100 } }
        - { name: action, in: query, schema: { type: string, maxLength: 100 } }
        - { name: from, in: query, description: "First day, in the organisation's time zone.", schema: { type: string, format: date } }
        - { name: to, in: query, description: Last day., schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 100000 }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 1000, default: 50 } }
    ReclaimNumber:
      name: reclaimNumber
      in: query
      description: The number that this document held before the server was restored from a backup.
      schema: { type: string, maxLength: 20 }
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Pdf:
      description: An A4 PDF.
      content:
        application/pdf:
          schema: { type: string, format: binary }
  schemas:
    Problem:
      type: object
      required: [status, code, title]
      properties:
        status: { type: integer }
        code: { type: string, description: Stable identifier of the cause. }
        title: { type: string }
        detail: { type: string }
        fields: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field: { type: string, description: 'Dotted path, such as `items.2.label`.' }
        code: { type: string, description: 'Such as `required`, `too_long`, `out_of_range`, `duplicate` or `invalid`.' }
        message: { type: string }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Surface: { type: number, format: double, minimum: 0, maximum: 100000000, description: Square metres. }
    Progress: { type: integer, minimum: 0, maximum: 100, description: Progress of works in percent. }
    PngDataUrl:
      type: string
      description: A PNG of at most 2000 by 2000 pixels, as a data URL.
      maxLength: 300000
      pattern: '^data:image/png;base64,'
    Position:
      type: object
      required: [lat, lon]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        accuracyMeters: { type: number, format: double, minimum: 0 }
    Device:
      type: object
      required: [id, model, systemName, systemVersion, appVersion]
      properties:
        id: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        model: { type: string, maxLength: 300 }
        systemName: { type: string, maxLength: 300 }
        systemVersion: { type: string, maxLength: 300 }
        appVersion: { type: string, maxLength: 300 }
    FieldContext:
      type: object
      description: Where and on what device an action took place, for its audit entry.
      properties:
        position: { $ref: '#/components/schemas/Position' }
        device: { $ref: '#/components/schemas/Device' }
    Role: { type: string, enum: [control, sworn, compliance, supervisor] }
    Permission:
      type: string
      description: An action that only some roles have. `issueSummons` includes delivery attempts and outcomes.
      enum: [issueSummons, issueStoppage, writeReport, signReport, submitCompliance, amendSummons, supervise]
    Profile:
      type: object
      required: [id, fullName, badgeNo, role, active, permissions]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        badgeNo: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        signatureUrl: { $ref: '#/components/schemas/PngDataUrl' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
    Author:
      type: object
      description: An officer as they were when the server received their record.
      required: [id, fullName, badgeNo, role]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        badgeNo: { type: string }
        role: { $ref: '#/components/schemas/Role' }
    SessionInput:
      type: object
      required: [code, codeVerifier, device]
      properties:
        code: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        codeVerifier: { type: string, minLength: 43, maxLength: 128 }
        device: { $ref: '#/components/schemas/Device' }
    Session:
      type: object
      required: [token, expiresAt, profile]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        profile: { $ref: '#/components/schemas/Profile' }
    SignatureInput:
      type: object
      required: [signatureUrl]
      properties:
        signatureUrl: { $ref: '#/components/schemas/PngDataUrl' }
    Registration: { type: string, enum: [registered, reported, merged] }
    PropertyFields:
      type: object
      required: [parcelRef, address]
      properties:
        parcelRef: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        address: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        zone: { type: string, maxLength: 300 }
        surfaceM2: { $ref: '#/components/schemas/Surface' }
        progressPct: { $ref: '#/components/schemas/Progress' }
        ownerName: { type: string, maxLength: 300 }
        ownerPhone: { type: string, maxLength: 300 }
        developerName: { type: string, maxLength: 300 }
        assignedOfficerIds: { type: array, maxItems: 100, uniqueItems: true, items: { type: string, format: uuid } }
    PropertyInput:
      allOf:
        - { $ref: '#/components/schemas/PropertyFields' }
        - { type: object, required: [id], properties: { id: { type: string, format: uuid } } }
    PropertyUpdate:
      allOf:
        - { $ref: '#/components/schemas/PropertyFields' }
        - { type: object, required: [revision], properties: { revision: { type: integer } } }
    Property:
      type: object
      required: [id, address, registration, assignedOfficerIds, permits, revision, historyRevision, createdAt]
      properties:
        id: { type: string, format: uuid }
        parcelRef: { type: string, description: Absent on a reported site. }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        zone: { type: string }
        surfaceM2: { $ref: '#/components/schemas/Surface' }
        progressPct: { $ref: '#/components/schemas/Progress' }
        ownerName: { type: string }
        ownerPhone: { type: string }
        developerName: { type: string }
        description: { type: string, description: What the officer who reported the site saw. }
        registration: { $ref: '#/components/schemas/Registration' }
        mergedIntoId: { type: string, format: uuid }
        workStopped: { type: boolean, description: True while a Work Stoppage Order is in force. }
        coverPhotoId: { type: string, format: uuid }
        assignedOfficerIds: { type: array, items: { type: string, format: uuid } }
        permits: { type: array, items: { $ref: '#/components/schemas/Permit' } }
        revision: { type: integer }
        historyRevision: { type: integer, format: int64, description: Changes whenever the case history does. }
        createdAt: { type: string, format: date-time }
    PropertyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Property' } }
        nextCursor: { type: string }
    SiteInput:
      type: object
      required: [id, address, description, lat, lon, occurredAt]
      properties:
        id: { type: string, format: uuid }
        address: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        description: { type: string, minLength: 1, maxLength: 10000, pattern: '\S' }
        ownerName: { type: string, maxLength: 300 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        occurredAt: { type: string, format: date-time }
        context: { $ref: '#/components/schemas/FieldContext' }
    MergeInput:
      type: object
      required: [mergedIntoId]
      properties:
        mergedIntoId: { type: string, format: uuid }
    PermitStatus: { type: string, enum: [granted, suspended, revoked, pending] }
    PermitVerdict: { type: string, enum: [none, revoked, suspended, expired, pending, valid] }
    PermitFields:
      type: object
      description: Only a pending permit may lack its dates.
      required: [permitNo, status]
      properties:
        permitNo: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        status: { $ref: '#/components/schemas/PermitStatus' }
        issuedOn: { type: string, format: date }
        expiresOn: { type: string, format: date }
        authorisedSurfaceM2: { $ref: '#/components/schemas/Surface' }
    PermitInput:
      allOf:
        - { $ref: '#/components/schemas/PermitFields' }
        - type: object
          required: [id, propertyId]
          properties:
            id: { type: string, format: uuid }
            propertyId: { type: string, format: uuid }
    PermitUpdate:
      allOf:
        - { $ref: '#/components/schemas/PermitFields' }
        - { type: object, required: [revision], properties: { revision: { type: integer } } }
    Permit:
      allOf:
        - { $ref: '#/components/schemas/PermitInput' }
        - { type: object, required: [revision], properties: { revision: { type: integer } } }
    PermitList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Permit' } }
        nextCursor: { type: string }
    Language: { type: string, enum: [en, fr] }
    Reason:
      type: object
      required: [code, label, legalReference]
      properties:
        code: { type: string, pattern: '^[a-z0-9_-]{1,64}$' }
        label: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        legalReference: { type: string, maxLength: 300 }
    Wording:
      type: object
      required: [requiredAction, appeal]
      properties:
        requiredAction: { type: string, maxLength: 10000 }
        appeal: { type: string, maxLength: 10000 }
    WordingByType:
      type: object
      required: [warning, notice, stoppage, report, compliance, lifting]
      properties:
        warning: { $ref: '#/components/schemas/Wording' }
        notice: { $ref: '#/components/schemas/Wording' }
        stoppage: { $ref: '#/components/schemas/Wording' }
        report: { $ref: '#/components/schemas/Wording' }
        compliance: { $ref: '#/components/schemas/Wording' }
        lifting: { $ref: '#/components/schemas/Wording' }
    ChecklistTemplate:
      type: object
      required: [name, items]
      properties:
        name: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        items: { type: array, minItems: 1, maxItems: 100, items: { type: string, minLength: 1, maxLength: 300, pattern: '\S' } }
    Settings:
      type: object
      description: The default `reasons` are `no_permit`, which every revision keeps, `setback` and `road_obstruction`.
      required: [revision, name, contactLines, timeZone, documentLanguage, reasons, wording, checklistTemplates]
      properties:
        revision: { type: integer }
        name: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        logoUrl: { $ref: '#/components/schemas/PngDataUrl' }
        contactLines: { type: array, maxItems: 6, items: { type: string, minLength: 1, maxLength: 300, pattern: '\S' } }
        timeZone: { type: string, maxLength: 100, description: An IANA time zone. }
        documentLanguage: { $ref: '#/components/schemas/Language' }
        reasons: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/Reason' } }
        wording: { $ref: '#/components/schemas/WordingByType' }
        checklistTemplates: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/ChecklistTemplate' } }
    Change:
      type: object
      description: The current value of one record. Exactly one member is present.
      properties:
        property: { $ref: '#/components/schemas/Property' }
        settings: { $ref: '#/components/schemas/Settings' }
        profile: { $ref: '#/components/schemas/Profile' }
        document: { $ref: '#/components/schemas/Document' }
        caseEvent: { $ref: '#/components/schemas/CaseEvent' }
        photo: { $ref: '#/components/schemas/Photo' }
        signatureRequest: { $ref: '#/components/schemas/SignatureRequest' }
    ChangePage:
      type: object
      required: [items, nextCursor, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Change' } }
        nextCursor: { type: string }
        hasMore: { type: boolean }
        totalCount: { type: integer, description: 'On the first page of a download without a cursor: its item count.' }
    OfficerFields:
      type: object
      required: [email, fullName, badgeNo, role]
      properties:
        email: { type: string, minLength: 1, maxLength: 254, pattern: '^[^@\s]+@[^@\s]+$' }
        fullName: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        badgeNo: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        role: { $ref: '#/components/schemas/Role' }
    OfficerInput:
      allOf:
        - { $ref: '#/components/schemas/OfficerFields' }
        - { type: object, required: [id], properties: { id: { type: string, format: uuid } } }
    OfficerUpdate:
      allOf:
        - { $ref: '#/components/schemas/OfficerFields' }
        - { type: object, required: [revision, active], properties: { revision: { type: integer }, active: { type: boolean } } }
    Officer:
      allOf:
        - { $ref: '#/components/schemas/OfficerInput' }
        - type: object
          required: [active, hasSignedIn, assignedPropertyCount, devices, revision, createdAt]
          properties:
            active: { type: boolean }
            hasSignedIn: { type: boolean, description: False while the invitation is pending. }
            lastSyncAt: { type: string, format: date-time, description: The latest among the devices. }
            assignedPropertyCount: { type: integer }
            devices: { type: array, items: { $ref: '#/components/schemas/OfficerDevice' } }
            revision: { type: integer }
            createdAt: { type: string, format: date-time }
    OfficerDevice:
      type: object
      required: [id, model, systemName, systemVersion, appVersion, signedInAt]
      properties:
        id: { type: string, format: uuid }
        model: { type: string }
        systemName: { type: string }
        systemVersion: { type: string }
        appVersion: { type: string }
        signedInAt: { type: string, format: date-time }
        lastSyncAt: { type: string, format: date-time, description: When it last reached the end of the change feed. }
        clockSkewSeconds: { type: integer, format: int64, description: "Its clock minus the server's at the last sync; present only over five minutes." }
        revokedAt: { type: string, format: date-time }
    OfficerList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Officer' } }
        nextCursor: { type: string }
    AssignmentAction: { type: string, enum: [assign, unassign] }
    AssignmentInput:
      type: object
      description: Exactly one of `propertyIds` and `zone` is present.
      required: [action, officerId]
      properties:
        action: { $ref: '#/components/schemas/AssignmentAction' }
        officerId: { type: string, format: uuid }
        propertyIds: { type: array, minItems: 1, maxItems: 1000, uniqueItems: true, items: { type: string, format: uuid } }
        zone: { type: string, minLength: 1, maxLength: 300 }
    AssignmentTransferInput:
      type: object
      required: [fromOfficerId, toOfficerId]
      properties:
        fromOfficerId: { type: string, format: uuid }
        toOfficerId: { type: string, format: uuid }
    AssignmentResult:
      type: object
      required: [changedCount]
      properties:
        changedCount: { type: integer }
    Zone:
      type: object
      required: [name, propertyCount, unassignedCount, officerIds]
      properties:
        name: { type: string }
        propertyCount: { type: integer }
        unassignedCount: { type: integer }
        officerIds: { type: array, description: The officers who have a property there., items: { type: string, format: uuid } }
    ZoneList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Zone' } }
        nextCursor: { type: string }
    DocumentType: { type: string, enum: [warning, notice, stoppage, report, compliance, lifting] }
    SummonsType: { type: string, enum: [warning, notice, stoppage] }
    DocumentState:
      type: string
      description: A compliance report is `submitted`, then `reviewed`. Others are `issued`; a summons is then `printed`.
      enum: [issued, printed, submitted, reviewed]
    FollowUpStatus: { type: string, enum: [open, overdue, complied, escalated, corrected, withdrawn, referred, lifted] }
    DocumentFlag:
      type: string
      description: |
        A fact found on receipt that a supervisor should see. A flag never refuses a document.
        After a restore: `numberReplaced` when `reclaimNumber` was not available, and `referenceMissing`
        when a record or settings revision that the document names had been lost.
      enum: [clockSkew, propertyMerged, alreadyCorrected, alreadyLifted, alreadyClosed, numberReplaced, referenceMissing]
    ComplianceVerdict: { type: string, enum: [compliant, noncompliant] }
    Sha256: { type: string, pattern: '^[0-9a-f]{64}$' }
    Snapshot:
      type: object
      description: What the officer saw and printed.
      required: [address, permitVerdict, settingsRevision]
      properties:
        address: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        parcelRef: { type: string, maxLength: 300 }
        zone: { type: string, maxLength: 300 }
        ownerName: { type: string, maxLength: 300 }
        permitNo: { type: string, maxLength: 300 }
        permitVerdict: { $ref: '#/components/schemas/PermitVerdict' }
        settingsRevision: { type: integer, minimum: 1 }
    PhotoReference:
      type: object
      required: [id, sha256]
      properties:
        id: { type: string, format: uuid }
        sha256: { $ref: '#/components/schemas/Sha256' }
        caption: { type: string, maxLength: 300 }
    PhotoReferences: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/PhotoReference' } }
    ChecklistItem:
      type: object
      required: [label, pass, note]
      properties:
        label: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
        pass: { type: boolean }
        note: { type: string, maxLength: 10000 }
    DocumentCore:
      type: object
      description: What every document type shares.
      required: [id, propertyId, snapshot]
      properties:
        id: { type: string, format: uuid }
        propertyId: { type: string, format: uuid }
        snapshot: { $ref: '#/components/schemas/Snapshot' }
        photos: { $ref: '#/components/schemas/PhotoReferences' }
        correctedDocumentId: { type: string, format: uuid }
        context: { $ref: '#/components/schemas/FieldContext' }
    Issuance:
      type: object
      required: [provisionalNumber, issuedAt]
      properties:
        provisionalNumber: { type: string, pattern: '^PROV-[0-9A-HJKMNP-TV-Z]{4}-[0-9A-HJKMNP-TV-Z]{4}$' }
        issuedAt: { type: string, format: date-time }
    SummonsInput:
      allOf:
        - { $ref: '#/components/schemas/DocumentCore' }
        - { $ref: '#/components/schemas/Issuance' }
        - type: object
          required: [type, reasons, deadlineDays, recipientName]
          properties:
            type: { $ref: '#/components/schemas/SummonsType' }
            reasons:
              type: array
              description: Reason codes of the snapshot's settings revision.
              minItems: 1
              maxItems: 100
              uniqueItems: true
              items: { type: string, maxLength: 64 }
            reasonText: { type: string, maxLength: 10000 }
            deadlineDays: { type: integer, minimum: 1, maximum: 90 }
            dueOn: { type: string, format: date, description: The deadline as printed. Computed when absent. }
            observations: { type: string, maxLength: 10000 }
            recipientName: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
            escalatedSummonsId: { type: string, format: uuid }
    ReportFields:
      type: object
      required: [occurredAt, findings]
      properties:
        occurredAt: { type: string, format: date-time }
        attendees: { type: string, maxLength: 10000 }
        findings: { type: string, minLength: 1, maxLength: 10000, pattern: '\S' }
        summonsIds: { type: array, maxItems: 100, uniqueItems: true, items: { type: string, format: uuid } }
    ReportInput:
      allOf:
        - { $ref: '#/components/schemas/DocumentCore' }
        - { $ref: '#/components/schemas/Issuance' }
        - { $ref: '#/components/schemas/ReportFields' }
        - type: object
          required: [signatureUrl]
          properties:
            signatureUrl: { $ref: '#/components/schemas/PngDataUrl' }
            signatureRequestId: { type: string, format: uuid }
    ComplianceInput:
      allOf:
        - { $ref: '#/components/schemas/DocumentCore' }
        - { $ref: '#/components/schemas/Issuance' }
        - type: object
          required: [items, verdict, signatureUrl]
          properties:
            items: { type: array, minItems: 1, maxItems: 200, items: { $ref: '#/components/schemas/ChecklistItem' } }
            verdict: { $ref: '#/components/schemas/ComplianceVerdict' }
            signatureUrl: { $ref: '#/components/schemas/PngDataUrl' }
    LiftingInput:
      allOf:
        - { $ref: '#/components/schemas/DocumentCore' }
        - { $ref: '#/components/schemas/Issuance' }
        - type: object
          required: [liftedSummonsId, reasonText]
          properties:
            liftedSummonsId: { type: string, format: uuid }
            reasonText: { type: string, minLength: 1, maxLength: 10000, pattern: '\S' }
    DocumentDraft:
      description: The content of any document type. The members of the other types are absent.
      allOf:
        - { $ref: '#/components/schemas/DocumentCore' }
        - type: object
          required: [type]
          properties:
            type: { $ref: '#/components/schemas/DocumentType' }
            reasons: { type: array, maxItems: 100, items: { type: string, maxLength: 64 } }
            reasonText: { type: string, maxLength: 10000 }
            deadlineDays: { type: integer, minimum: 1, maximum: 90 }
            dueOn: { type: string, format: date }
            observations: { type: string, maxLength: 10000 }
            recipientName: { type: string, maxLength: 300 }
            escalatedSummonsId: { type: string, format: uuid }
            occurredAt: { type: string, format: date-time }
            attendees: { type: string, maxLength: 10000 }
            findings: { type: string, maxLength: 10000 }
            summonsIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
            signatureRequestId: { type: string, format: uuid }
            items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/ChecklistItem' } }
            verdict: { $ref: '#/components/schemas/ComplianceVerdict' }
            liftedSummonsId: { type: string, format: uuid }
            signatureUrl: { $ref: '#/components/schemas/PngDataUrl' }
    Document:
      allOf:
        - { $ref: '#/components/schemas/DocumentDraft' }
        - { $ref: '#/components/schemas/Issuance' }
        - type: object
          required: [number, state, officerId, officer, receivedAt, pdfUrl, photosComplete, flags, revision]
          properties:
            number: { type: string, example: WRN-2027-00042 }
            state: { $ref: '#/components/schemas/DocumentState' }
            officerId: { type: string, format: uuid }
            officer: { $ref: '#/components/schemas/Author' }
            preparedBy: { $ref: '#/components/schemas/Author' }
            receivedAt: { type: string, format: date-time }
            clockSkewSeconds: { type: integer }
            pdfUrl: { type: string, description: The path of the PDF on this server. }
            photosComplete: { type: boolean, description: Every listed photo has arrived or been declared lost. }
            flags: { type: array, items: { $ref: '#/components/schemas/DocumentFlag' } }
            followUpStatus: { $ref: '#/components/schemas/FollowUpStatus' }
            currentDueOn: { type: string, format: date, description: The deadline after any extension. }
            correctedById: { type: string, format: uuid }
            review: { $ref: '#/components/schemas/Review' }
            revision: { type: integer, description: Increases when the state or a derived member changes. }
    DocumentList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Document' } }
        nextCursor: { type: string }
    DocumentNotification:
      type: object
      required: [documentId, number, state]
      properties:
        documentId: { type: string, format: uuid }
        number: { type: string }
        state: { $ref: '#/components/schemas/DocumentState' }
    ReviewOutcome: { type: string, enum: [accepted, correctionRequested] }
    ReviewInput:
      type: object
      required: [outcome]
      properties:
        outcome: { $ref: '#/components/schemas/ReviewOutcome' }
        comment: { type: string, maxLength: 10000 }
    Review:
      allOf:
        - { $ref: '#/components/schemas/ReviewInput' }
        - type: object
          required: [officer, reviewedAt]
          properties:
            officer: { $ref: '#/components/schemas/Author' }
            reviewedAt: { type: string, format: date-time }
    Refusal:
      type: object
      required: [documentId, officer, code, refusedAt, content]
      properties:
        documentId: { type: string, format: uuid }
        propertyId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/DocumentType' }
        provisionalNumber: { type: string }
        address: { type: string }
        officer: { $ref: '#/components/schemas/Author' }
        code: { type: string, description: The code of the problem that refused it. }
        refusedAt: { type: string, format: date-time }
        content: { type: object, description: The request body. }
    RefusalList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Refusal' } }
        nextCursor: { type: string }
    ShareInput:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        context: { $ref: '#/components/schemas/FieldContext' }
    Share:
      type: object
      required: [id, documentId, url, expiresAt, createdAt, officer]
      properties:
        id: { type: string, format: uuid }
        documentId: { type: string, format: uuid }
        url: { type: string }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        revokedAt: { type: string, format: date-time }
        officer: { $ref: '#/components/schemas/Author' }
    ShareList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Share' } }
        nextCursor: { type: string }
    SignatureRequestInput:
      allOf:
        - { $ref: '#/components/schemas/DocumentCore' }
        - { $ref: '#/components/schemas/ReportFields' }
        - { type: object, required: [requestedAt], properties: { requestedAt: { type: string, format: date-time } } }
    SignatureRequestStatus: { type: string, enum: [pending, returned, signed] }
    SignatureRequest:
      allOf:
        - { $ref: '#/components/schemas/SignatureRequestInput' }
        - type: object
          required: [status, officer, receivedAt]
          properties:
            status: { $ref: '#/components/schemas/SignatureRequestStatus' }
            officer: { $ref: '#/components/schemas/Author' }
            receivedAt: { type: string, format: date-time }
            returnedBy: { $ref: '#/components/schemas/Author' }
            returnComment: { type: string }
            documentId: { type: string, format: uuid, description: The report that signing issued. }
    CaseEventCore:
      type: object
      required: [id, propertyId, occurredAt]
      properties:
        id: { type: string, format: uuid }
        propertyId: { type: string, format: uuid }
        occurredAt: { type: string, format: date-time }
        note: { type: string, maxLength: 10000 }
        context: { $ref: '#/components/schemas/FieldContext' }
    DocumentEventType: { type: string, enum: [printed, pdfShared] }
    DocumentEventInput:
      allOf:
        - { $ref: '#/components/schemas/CaseEventCore' }
        - type: object
          required: [documentId, type]
          properties:
            documentId: { type: string, format: uuid }
            type: { $ref: '#/components/schemas/DocumentEventType' }
    DeliveryMethod: { type: string, enum: [handedOver, refused, postedOnSite, mailed, nobodyPresent] }
    DeliveryAttemptInput:
      description: '`handedOver` needs `recipientName` and `signatureUrl`, `postedOnSite` a photo, and `mailed` a `trackingNumber`.'
      allOf:
        - { $ref: '#/components/schemas/CaseEventCore' }
        - type: object
          required: [documentId, method]
          properties:
            documentId: { type: string, format: uuid }
            method: { $ref: '#/components/schemas/DeliveryMethod' }
            recipientName: { type: string, maxLength: 300 }
            signatureUrl: { $ref: '#/components/schemas/PngDataUrl' }
            trackingNumber: { type: string, maxLength: 300 }
            photos: { $ref: '#/components/schemas/PhotoReferences' }
    VisitInput:
      allOf:
        - { $ref: '#/components/schemas/CaseEventCore' }
        - type: object
          properties:
            progressPct: { $ref: '#/components/schemas/Progress' }
            photos: { $ref: '#/components/schemas/PhotoReferences' }
    FollowUpType: { type: string, enum: [complied, referred, extended, withdrawn] }
    FollowUpInput:
      description: '`extended` needs `dueOn` and a `note` with the reason; `withdrawn` needs the `note`.'
      allOf:
        - { $ref: '#/components/schemas/CaseEventCore' }
        - type: object
          required: [documentId, type]
          properties:
            documentId: { type: string, format: uuid }
            type: { $ref: '#/components/schemas/FollowUpType' }
            dueOn: { type: string, format: date }
    PhotoLossInput:
      allOf:
        - { $ref: '#/components/schemas/CaseEventCore' }
        - type: object
          required: [documentId, photoId]
          properties:
            documentId: { type: string, format: uuid }
            photoId: { type: string, format: uuid }
    SignatureReturnInput:
      description: The `note` is required.
      allOf:
        - { $ref: '#/components/schemas/CaseEventCore' }
        - { type: object, required: [signatureRequestId], properties: { signatureRequestId: { type: string, format: uuid } } }
    CaseEventType:
      type: string
      enum: [printed, pdfShared, deliveryAttempt, visit, complied, referred, extended, withdrawn, photoLost, signatureReturned]
    CaseEvent:
      description: Something appended to a case. The members of the other types are absent.
      allOf:
        - { $ref: '#/components/schemas/CaseEventCore' }
        - type: object
          required: [type, officer, receivedAt]
          properties:
            type: { $ref: '#/components/schemas/CaseEventType' }
            officer: { $ref: '#/components/schemas/Author' }
            receivedAt: { type: string, format: date-time }
            documentId: { type: string, format: uuid }
            method: { $ref: '#/components/schemas/DeliveryMethod' }
            recipientName: { type: string }
            signatureUrl: { $ref: '#/components/schemas/PngDataUrl' }
            trackingNumber: { type: string }
            photos: { $ref: '#/components/schemas/PhotoReferences' }
            progressPct: { $ref: '#/components/schemas/Progress' }
            dueOn: { type: string, format: date }
            photoId: { type: string, format: uuid }
            signatureRequestId: { type: string, format: uuid }
    PhotoOwnerType:
      type: string
      description: The photos of a signature request are `report`; those of a visit or delivery attempt are `caseEvent`.
      enum: [property, summons, report, compliance, lifting, caseEvent]
    PhotoSource: { type: string, enum: [camera, gallery] }
    PhotoFields:
      type: object
      required: [id, propertyId, ownerType, source, addedAt, sha256]
      properties:
        id: { type: string, format: uuid }
        propertyId: { type: string, format: uuid }
        ownerType: { $ref: '#/components/schemas/PhotoOwnerType' }
        ownerId: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/PhotoSource' }
        signedPaper: { type: boolean, description: A photo of the signed paper appended after issue. }
        addedAt: { type: string, format: date-time }
        takenAt: { type: string, format: date-time, description: Absent when a gallery photo has no time of its own. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        caption: { type: string, maxLength: 300 }
        sha256: { $ref: '#/components/schemas/Sha256' }
    PhotoUpload:
      allOf:
        - { $ref: '#/components/schemas/PhotoFields' }
        - { type: object, required: [file], properties: { file: { type: string, format: binary } } }
    Photo:
      allOf:
        - { $ref: '#/components/schemas/PhotoFields' }
        - type: object
          required: [url, width, height, byteCount, officer, receivedAt]
          properties:
            url: { type: string, description: The path of the image on this server. }
            width: { type: integer }
            height: { type: integer }
            byteCount: { type: integer }
            officer: { $ref: '#/components/schemas/Author' }
            receivedAt: { type: string, format: date-time }
    PermitChange:
      type: object
      required: [permit, changedAt]
      properties:
        permit: { $ref: '#/components/schemas/Permit' }
        previous: { $ref: '#/components/schemas/Permit' }
        changedAt: { type: string, format: date-time }
    CaseHistory:
      type: object
      required: [propertyId, historyRevision, documents, events, photos, permitChanges]
      properties:
        propertyId: { type: string, format: uuid }
        historyRevision: { type: integer, format: int64 }
        documents: { type: array, items: { $ref: '#/components/schemas/Document' } }
        events: { type: array, items: { $ref: '#/components/schemas/CaseEvent' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        permitChanges: { type: array, items: { $ref: '#/components/schemas/PermitChange' } }
    CoordinatePair:
      type: string
      description: '`lat,lon` in decimal degrees.'
      maxLength: 64
      example: 43.3012,5.3745
    AddressSuggestion:
      type: object
      required: [label, address, lat, lon, source, precision]
      properties:
        label: { type: string, description: 'What was found, with its locality.' }
        address: { type: string, description: 'The text for an address field: no locality, and with `unknownHouseNumber`.' }
        locality: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        source: { $ref: '#/components/schemas/AddressSource' }
        precision: { $ref: '#/components/schemas/AddressPrecision' }
        unknownHouseNumber: { type: string, description: The house number of the query when this street lacks it. }
    AddressSource:
      type: string
      enum: [map, register]
    AddressPrecision:
      type: string
      enum: [address, street]
    AddressSuggestionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AddressSuggestion' } }
    Route:
      type: object
      required: [distanceMeters, durationSeconds, polyline]
      properties:
        distanceMeters: { type: integer }
        durationSeconds: { type: integer }
        polyline: { type: string, description: 'An encoded polyline, with five decimal places.' }
        mainStreet: { type: string, description: The named street on which the route runs longest. }
    RoutePlanInput:
      type: object
      required: [stops]
      properties:
        origin: { $ref: '#/components/schemas/Position' }
        stops: { type: array, minItems: 1, maxItems: 25, items: { $ref: '#/components/schemas/RoutePlanStopInput' } }
    RoutePlanStopInput:
      type: object
      required: [id, lat, lon]
      properties:
        id: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    RoutePlanStop:
      type: object
      description: '`leg` is the drive to this stop. Only the first stop of a plan without `origin` has none.'
      required: [id]
      properties:
        id: { type: string, format: uuid }
        leg: { $ref: '#/components/schemas/Route' }
    RoutePlan:
      type: object
      required: [stops, unreachableStopIds]
      properties:
        stops: { type: array, items: { $ref: '#/components/schemas/RoutePlanStop' } }
        unreachableStopIds: { type: array, items: { type: string, format: uuid } }
    ImportUpload:
      type: object
      required: [id, file]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string, description: Overrides the name of the file part. }
        file: { type: string, format: binary }
    ImportState: { type: string, enum: [uploaded, running, done, failed] }
    ImportPhase: { type: string, enum: [reading, locating, saving] }
    ImportProgress:
      type: object
      required: [phase, percent]
      properties:
        phase: { $ref: '#/components/schemas/ImportPhase' }
        percent: { type: integer, description: Of the whole import. }
    Import:
      type: object
      required: [id, fileName, state]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string }
        state: { $ref: '#/components/schemas/ImportState' }
        startedAt: { type: string, format: date-time }
        mapping: { $ref: '#/components/schemas/ImportMapping' }
        progress: { $ref: '#/components/schemas/ImportProgress' }
        report: { $ref: '#/components/schemas/ImportReport' }
        problem: { $ref: '#/components/schemas/Problem' }
    ImportList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Import' } }
    ImportSource:
      type: object
      description: How to read the file. Each member is detected when absent, except a code page.
      properties:
        encoding: { type: string, maxLength: 40, description: An IANA name. UTF-8 when absent; a byte order mark overrides it., x-go-type-skip-optional-pointer: true }
        sheet: { type: string, maxLength: 300, x-go-type-skip-optional-pointer: true }
        headerRow: { type: integer, minimum: 1, maximum: 1048576, x-go-type-skip-optional-pointer: true }
        firstDataRow: { type: integer, minimum: 2, maximum: 1048576, x-go-type-skip-optional-pointer: true }
    ImportField:
      type: string
      description: '`coordinates` is latitude and longitude in one cell.'
      enum:
        [parcelRef, address, lat, lon, coordinates, zone, surfaceM2, progressPct, ownerName, ownerPhone, developerName, permitNo, status, issuedOn, expiresOn, authorisedSurfaceM2]
    ImportStatus:
      type: string
      description: A permit status, or `none` to import the row's property without its permit.
      enum: [granted, suspended, revoked, pending, none]
    DateOrder: { type: string, enum: [dayFirst, monthFirst, yearFirst] }
    DecimalSeparator: { type: string, enum: [point, comma] }
    ImportMapping:
      type: object
      properties:
        source: { $ref: '#/components/schemas/ImportSource' }
        columns:
          type: object
          description: Column names by `ImportField`. Several columns of a text field are joined with spaces.
          additionalProperties: { type: array, maxItems: 10, items: { type: string, maxLength: 400 } }
        statuses:
          type: object
          description: The meaning of each value of the status column. The empty key covers new permits that have none.
          additionalProperties: { $ref: '#/components/schemas/ImportStatus' }
        validityMonths: { type: integer, minimum: 1, maximum: 1200, description: Gives an expiry date to a permit that has none., x-go-type-skip-optional-pointer: true }
        dateOrder: { $ref: '#/components/schemas/DateOrder' }
        decimalSeparator: { $ref: '#/components/schemas/DecimalSeparator' }
        keepDistantPoints: { type: boolean, description: Import points that are far from all the others., x-go-type-skip-optional-pointer: true }
    ImportColumn:
      type: object
      required: [name, firstValue, samples]
      properties:
        name: { type: string, description: Unique within the file. }
        firstValue: { type: string, description: The cell of the first row of data. }
        samples: { type: array, description: The first distinct values., items: { type: string } }
    ImportRowPreview:
      type: object
      required: [row, text]
      properties:
        row: { type: integer }
        text: { type: string }
    EncodingChoice:
      type: object
      required: [encoding, text]
      properties:
        encoding: { type: string }
        text: { type: string, description: The file's first accented line in this encoding. }
    ImportInspection:
      type: object
      description: Either `encodingChoices` or `table` is present.
      properties:
        encodingChoices: { type: array, items: { $ref: '#/components/schemas/EncodingChoice' } }
        table: { $ref: '#/components/schemas/ImportTable' }
    ImportTable:
      type: object
      required: [rowCount, leadingRows, columns, mapping]
      properties:
        rowCount: { type: integer }
        leadingRows: { type: array, description: 'The first rows, titles included.', items: { $ref: '#/components/schemas/ImportRowPreview' } }
        sheets: { type: array, items: { type: string } }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        mapping: { $ref: '#/components/schemas/ImportMapping' }
    ImportQuestionCode:
      type: string
      description: The member of `ImportMapping` that answers the question.
      enum: [dateOrder, decimalSeparator, statuses, validityMonths]
    ImportReading:
      type: object
      required: [answer, value]
      properties:
        answer: { type: string }
        value: { type: string, description: The ISO date or the number that this answer gives. }
    ImportQuestion:
      type: object
      required: [code, row, column, value, rowCount]
      properties:
        code: { $ref: '#/components/schemas/ImportQuestionCode' }
        row: { type: integer, description: The first row concerned. }
        column: { type: string }
        value: { type: string }
        rowCount: { type: integer }
        readings: { type: array, items: { $ref: '#/components/schemas/ImportReading' } }
    ImportProblemCode:
      type: string
      enum:
        - value_missing
        - value_too_long
        - identifier_rounded
        - too_many_cells
        - parcel_unknown
        - date_unreadable
        - expiry_before_issue
        - permit_repeated
        - permit_not_removed
        - number_unreadable
        - number_ambiguous
        - number_out_of_range
        - point_unreadable
        - point_distant
        - value_conflict
        - parcel_repeated
    ImportProblem:
      type: object
      required: [row, code, column, value, rejectsRow]
      properties:
        row: { type: integer, description: The row number that a spreadsheet shows. }
        code: { $ref: '#/components/schemas/ImportProblemCode' }
        field: { $ref: '#/components/schemas/ImportField' }
        column: { type: string }
        value: { type: string }
        earlierRow: { type: integer, description: The row that this one contradicts., x-go-type-skip-optional-pointer: true }
        rejectsRow: { type: boolean, description: False when the row is imported without this value. }
    ImportProblemGroup:
      type: object
      description: The problems with one code, field and effect.
      required: [count, problems]
      properties:
        count: { type: integer }
        problems: { type: array, description: The first 100., items: { $ref: '#/components/schemas/ImportProblem' } }
    ImportCounts:
      type: object
      required: [created, updated, unchanged]
      properties:
        created: { type: integer }
        updated: { type: integer }
        unchanged: { type: integer }
    ImportSample:
      type: object
      required: [row, property]
      properties:
        row: { type: integer }
        property: { $ref: '#/components/schemas/PropertyFields' }
        permit: { $ref: '#/components/schemas/PermitFields' }
    ImportStatusValue:
      type: object
      required: [value, rowCount]
      properties:
        value: { type: string }
        rowCount: { type: integer }
        status: { $ref: '#/components/schemas/ImportStatus' }
    ImportReport:
      type: object
      required: [questions, statusValues, acceptedRowCount, rejectedRowCount, properties, permits, geocodedCount, unpinnedCount, samples, problemGroups]
      properties:
        questions: { type: array, items: { $ref: '#/components/schemas/ImportQuestion' } }
        statusValues: { type: array, items: { $ref: '#/components/schemas/ImportStatusValue' } }
        acceptedRowCount: { type: integer }
        rejectedRowCount: { type: integer }
        properties: { $ref: '#/components/schemas/ImportCounts' }
        permits: { $ref: '#/components/schemas/ImportCounts' }
        geocodedCount: { type: integer, description: 'Properties located from their address. A dry run does not geocode.' }
        unpinnedCount: { type: integer, description: Properties of the file that have no coordinates. }
        samples: { type: array, items: { $ref: '#/components/schemas/ImportSample' } }
        problemGroups: { type: array, items: { $ref: '#/components/schemas/ImportProblemGroup' } }
    ExportFormat: { type: string, enum: [csv, xlsx] }
    MonthCount: { type: integer, minimum: 1, maximum: 60, description: 'Calendar months, ending with the current one.' }
    OverviewCount:
      type: object
      required: [key, label, count]
      properties:
        key: { type: string }
        label: { type: string }
        count: { type: integer }
    OverviewMonth:
      type: object
      required: [month, countByType]
      properties:
        month: { type: string, example: 2027-01 }
        countByType: { type: object, description: By `DocumentType`., additionalProperties: { type: integer } }
    AttentionItem:
      type: object
      required: [count]
      properties:
        count: { type: integer }
        oldestOn: { type: string, format: date }
    Attention:
      type: object
      description: Over the whole organisation, whatever the filters. Refusals and flags are those of the last 30 days.
      required: [overdueSummonses, reportsToReview, reportedSites, refusals, flaggedDocuments, unpinnedProperties]
      properties:
        overdueSummonses: { $ref: '#/components/schemas/AttentionItem' }
        reportsToReview: { $ref: '#/components/schemas/AttentionItem' }
        reportedSites: { $ref: '#/components/schemas/AttentionItem' }
        refusals: { $ref: '#/components/schemas/AttentionItem' }
        flaggedDocuments: { $ref: '#/components/schemas/AttentionItem' }
        unpinnedProperties: { $ref: '#/components/schemas/AttentionItem' }
    Overview:
      type: object
      required: [openCount, overdueCount, months, byType, byReason, byZone, byOfficer, attention]
      properties:
        openCount: { type: integer, description: 'Summonses that are within their deadline today, whenever issued.' }
        overdueCount: { type: integer }
        complianceRate:
          type: number
          format: double
          description: "Of the period's summonses: complied or lifted, over those plus overdue, escalated and referred. From 0 to 1; absent when there are none."
        months: { type: array, items: { $ref: '#/components/schemas/OverviewMonth' } }
        byType: { type: array, items: { $ref: '#/components/schemas/OverviewCount' } }
        byReason: { type: array, items: { $ref: '#/components/schemas/OverviewCount' } }
        byZone: { type: array, description: The key is empty for documents without a zone., items: { $ref: '#/components/schemas/OverviewCount' } }
        byOfficer: { type: array, items: { $ref: '#/components/schemas/OverviewCount' } }
        attention: { $ref: '#/components/schemas/Attention' }
    AuditEntry:
      type: object
      required: [id, entityType, entityId, action, at, hash]
      properties:
        id: { type: string }
        entityType: { type: string }
        entityId: { type: string }
        entityLabel: { type: string, description: "A document's number, a permit's number, an officer's name or an import's file name." }
        action: { type: string }
        at: { type: string, format: date-time }
        officerId: { type: string, format: uuid, description: Absent for a server command or a visitor to a link. }
        officerName: { type: string }
        propertyId: { type: string, format: uuid }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        device: { $ref: '#/components/schemas/Device' }
        hash: { type: string }
    AuditEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string }
