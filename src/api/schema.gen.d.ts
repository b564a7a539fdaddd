export interface paths {
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchange the one-time code of a sign-in for a bearer token
         * @description The client opens `GET /auth/authorize?redirectUri=&codeChallenge=&state=` in the system browser
         *     (`codeChallenge` is PKCE S256). After the OpenID Connect flow the server redirects to `redirectUri`
         *     with `state` and either `code` or `error` (`no_officer_profile` or `sign_in_failed`).
         */
        post: operations["createSession"];
        /** End the caller's session */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's profile and permissions */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/signature": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace the caller's signature image */
        put: operations["updateSignature"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/properties": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List or search properties, each with its permits
         * @description Sorted by address. Merged sites appear only with `registration=merged`. `q` matches word prefixes of the
         *     address and the parcel reference, ignoring case, accents, punctuation and word order.
         */
        get: operations["listProperties"];
        put?: never;
        /** Add a property to the register */
        post: operations["createProperty"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/properties/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Get a property with its permits */
        get: operations["getProperty"];
        /**
         * Replace a property's fields; on a reported site, this confirms it
         * @description An absent `assignedOfficerIds` keeps the assignments. Any other absent field is cleared.
         */
        put: operations["updateProperty"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/properties/{id}/merge": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Merge a reported site into another property */
        post: operations["mergeProperty"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a site that the register lacks */
        post: operations["reportSite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/permits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a property's permits */
        get: operations["listPermits"];
        put?: never;
        /** Add a permit to a property */
        post: operations["createPermit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/permits/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        /** Replace a permit's fields */
        put: operations["updatePermit"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the latest revision of the organisation settings */
        get: operations["getSettings"];
        /** Save the organisation settings as the revision after `revision` */
        put: operations["updateSettings"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download what changed since a cursor
         * @description Without a cursor: the whole register, every settings revision, every signature request and the
         *     caller's own records. A cursor from before a restore gets 410 `cursor_expired`.
         */
        get: operations["listChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List every officer, by name */
        get: operations["listOfficers"];
        put?: never;
        /** Create an officer and mail the invitation */
        post: operations["inviteOfficer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Get an officer with their devices */
        get: operations["getOfficer"];
        /**
         * Replace an officer's fields, which also deactivates or reactivates them
         * @description Deactivation ends the officer's sessions. A new `email` also ends them, unbinds the identity and mails a new
         *     invitation. Removing the last active supervisor who has signed in gets 409 `last_supervisor`.
         */
        put: operations["updateOfficer"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officers/{id}/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail the invitation again */
        post: operations["resendInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/revocation": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        /** End a device's sessions and refuse its sign-ins */
        put: operations["revokeDevice"];
        post?: never;
        /** Let a revoked device sign in again */
        delete: operations["reinstateDevice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Assign or unassign listed properties, or a whole zone */
        post: operations["changeAssignments"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignment-transfers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Move all of one officer's properties to another */
        post: operations["transferAssignments"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/zones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the zones of the register, by name */
        get: operations["listZones"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/settings/sample": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Render a sample document with unsaved settings; nothing is stored */
        post: operations["renderSettingsSample"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/summonses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue a Warning, Notice or Work Stoppage Order */
        post: operations["issueSummons"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign and issue an official report */
        post: operations["issueReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/compliance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit a compliance report */
        post: operations["submitCompliance"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/compliance/{id}/review": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a compliance report as reviewed */
        post: operations["reviewCompliance"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/liftings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Lift a Work Stoppage Order */
        post: operations["issueLifting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List documents, newest first */
        get: operations["listDocuments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Render a draft as a PDF marked DRAFT; nothing is stored */
        post: operations["previewDocument"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Get a document */
        get: operations["getDocument"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Get a document's PDF; its bytes are fixed once `photosComplete` is true */
        get: operations["getDocumentPdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}/share": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** List a document's links */
        get: operations["listShares"];
        put?: never;
        /** Create a link that serves the PDF for 30 days */
        post: operations["shareDocument"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shares/{id}/revocation": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke a link, as its creator or a supervisor */
        post: operations["revokeShare"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/refusals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the documents that the server refused, newest first */
        get: operations["listRefusals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/signature-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send an official report to the sworn officers for signature */
        post: operations["createSignatureRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/signature-returns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Return a signature request to its author with a comment */
        post: operations["returnSignatureRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/document-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that a document was printed or its PDF shared */
        post: operations["recordDocumentEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delivery-attempts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record how a document was delivered */
        post: operations["recordDeliveryAttempt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record a visit */
        post: operations["recordVisit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/follow-ups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record a summons's outcome, extension or withdrawal */
        post: operations["recordFollowUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photo-losses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Declare a document's photo lost, as its author or a supervisor */
        post: operations["recordPhotoLoss"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a JPEG of at most 10 MB and 25 megapixels */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}/image": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Get a photo's bytes */
        get: operations["getPhotoImage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Get a photo's thumbnail */
        get: operations["getPhotoThumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/properties/{id}/history": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Get a property's case history, with that of the sites merged into it */
        get: operations["getCaseHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/properties/{id}/case-file": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Export a case file as a ZIP */
        get: operations["exportCaseFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Suggest addresses and streets from the imported map and the register */
        get: operations["geocodeAddress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Find the fastest legal car route
         * @description Fails with 409 `map_not_imported`, or with 422 `origin_outside_map`, `destination_outside_map`
         *     or `no_route`.
         */
        get: operations["getRoute"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/route-plans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Order up to 25 stops into a short drive
         * @description The server stores nothing. The drive ends at its last stop; without `origin` it starts at its first.
         *     Fails with 409 `map_not_imported`, or with 422 `origin_outside_map` or `no_route`.
         */
        post: operations["computeRoutePlan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the five imports that were started last, without their reports */
        get: operations["listImports"];
        put?: never;
        /** Upload a CSV or XLSX register of at most 50 MB and 500,000 rows */
        post: operations["uploadImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Get an import's state, progress and result */
        get: operations["getImport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/inspection": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** List a file's columns and suggest a mapping */
        post: operations["inspectImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/dry-run": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report what a mapping would change; nothing is stored */
        post: operations["previewImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/rejected-rows": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Download the rows that a mapping rejects, each with its row number and cause */
        post: operations["exportRejectedRows"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Apply the accepted rows in the background, all or nothing
         * @description Repeating the request with the same mapping returns the import. A failed import can start again.
         */
        post: operations["startImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the register, one row per permit, in a form that imports again unchanged */
        get: operations["exportRegister"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the list of documents, with the filters of the overview */
        get: operations["exportDocuments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count documents by month, type, reason, zone and officer, and what needs attention */
        get: operations["getOverview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List audit entries, newest first */
        get: operations["listAuditEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Problem: {
            status: number;
            /** @description Stable identifier of the cause. */
            code: string;
            title: string;
            detail?: string;
            fields?: components["schemas"]["FieldError"][];
        };
        FieldError: {
            /** @description Dotted path, such as `items.2.label`. */
            field: string;
            /** @description Such as `required`, `too_long`, `out_of_range`, `duplicate` or `invalid`. */
            code: string;
            message: string;
        };
        /** Format: double */
        Latitude: number;
        /** Format: double */
        Longitude: number;
        /**
         * Format: double
         * @description Square metres.
         */
        Surface: number;
        /** @description Progress of works in percent. */
        Progress: number;
        /** @description A PNG of at most 2000 by 2000 pixels, as a data URL. */
        PngDataUrl: string;
        Position: {
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            /** Format: double */
            accuracyMeters?: number;
        };
        Device: {
            id: string;
            model: string;
            systemName: string;
            systemVersion: string;
            appVersion: string;
        };
        /** @description Where and on what device an action took place, for its audit entry. */
        FieldContext: {
            position?: components["schemas"]["Position"];
            device?: components["schemas"]["Device"];
        };
        /** @enum {string} */
        Role: "control" | "sworn" | "compliance" | "supervisor";
        /**
         * @description An action that only some roles have. `issueSummons` includes delivery attempts and outcomes.
         * @enum {string}
         */
        Permission: "issueSummons" | "issueStoppage" | "writeReport" | "signReport" | "submitCompliance" | "amendSummons" | "supervise";
        Profile: {
            /** Format: uuid */
            id: string;
            fullName: string;
            badgeNo: string;
            role: components["schemas"]["Role"];
            active: boolean;
            signatureUrl?: components["schemas"]["PngDataUrl"];
            permissions: components["schemas"]["Permission"][];
        };
        /** @description An officer as they were when the server received their record. */
        Author: {
            /** Format: uuid */
            id: string;
            fullName: string;
            badgeNo: string;
            role: components["schemas"]["Role"];
        };
        SessionInput: {
            code: string;
            codeVerifier: string;
            device: components["schemas"]["Device"];
        };
        Session: {
            token: string;
            /** Format: date-time */
            expiresAt: string;
            profile: components["schemas"]["Profile"];
        };
        SignatureInput: {
            signatureUrl: components["schemas"]["PngDataUrl"];
        };
        /** @enum {string} */
        Registration: "registered" | "reported" | "merged";
        PropertyFields: {
            parcelRef: string;
            address: string;
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            zone?: string;
            surfaceM2?: components["schemas"]["Surface"];
            progressPct?: components["schemas"]["Progress"];
            ownerName?: string;
            ownerPhone?: string;
            developerName?: string;
            assignedOfficerIds?: string[];
        };
        PropertyInput: components["schemas"]["PropertyFields"] & {
            /** Format: uuid */
            id: string;
        };
        PropertyUpdate: components["schemas"]["PropertyFields"] & {
            revision: number;
        };
        Property: {
            /** Format: uuid */
            id: string;
            /** @description Absent on a reported site. */
            parcelRef?: string;
            address: string;
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            zone?: string;
            surfaceM2?: components["schemas"]["Surface"];
            progressPct?: components["schemas"]["Progress"];
            ownerName?: string;
            ownerPhone?: string;
            developerName?: string;
            /** @description What the officer who reported the site saw. */
            description?: string;
            registration: components["schemas"]["Registration"];
            /** Format: uuid */
            mergedIntoId?: string;
            /** @description True while a Work Stoppage Order is in force. */
            workStopped?: boolean;
            /** Format: uuid */
            coverPhotoId?: string;
            assignedOfficerIds: string[];
            permits: components["schemas"]["Permit"][];
            revision: number;
            /**
             * Format: int64
             * @description Changes whenever the case history does.
             */
            historyRevision: number;
            /** Format: date-time */
            createdAt: string;
        };
        PropertyList: {
            items: components["schemas"]["Property"][];
            nextCursor?: string;
        };
        SiteInput: {
            /** Format: uuid */
            id: string;
            address: string;
            description: string;
            ownerName?: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            /** Format: date-time */
            occurredAt: string;
            context?: components["schemas"]["FieldContext"];
        };
        MergeInput: {
            /** Format: uuid */
            mergedIntoId: string;
        };
        /** @enum {string} */
        PermitStatus: "granted" | "suspended" | "revoked" | "pending";
        /** @enum {string} */
        PermitVerdict: "none" | "revoked" | "suspended" | "expired" | "pending" | "valid";
        /** @description Only a pending permit may lack its dates. */
        PermitFields: {
            permitNo: string;
            status: components["schemas"]["PermitStatus"];
            /** Format: date */
            issuedOn?: string;
            /** Format: date */
            expiresOn?: string;
            authorisedSurfaceM2?: components["schemas"]["Surface"];
        };
        PermitInput: components["schemas"]["PermitFields"] & {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            propertyId: string;
        };
        PermitUpdate: components["schemas"]["PermitFields"] & {
            revision: number;
        };
        Permit: components["schemas"]["PermitInput"] & {
            revision: number;
        };
        PermitList: {
            items: components["schemas"]["Permit"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        Language: "en" | "fr";
        Reason: {
            code: string;
            label: string;
            legalReference: string;
        };
        Wording: {
            requiredAction: string;
            appeal: string;
        };
        WordingByType: {
            warning: components["schemas"]["Wording"];
            notice: components["schemas"]["Wording"];
            stoppage: components["schemas"]["Wording"];
            report: components["schemas"]["Wording"];
            compliance: components["schemas"]["Wording"];
            lifting: components["schemas"]["Wording"];
        };
        ChecklistTemplate: {
            name: string;
            items: string[];
        };
        /** @description The default `reasons` are `no_permit`, which every revision keeps, `setback` and `road_obstruction`. */
        Settings: {
            revision: number;
            name: string;
            logoUrl?: components["schemas"]["PngDataUrl"];
            contactLines: string[];
            /** @description An IANA time zone. */
            timeZone: string;
            documentLanguage: components["schemas"]["Language"];
            reasons: components["schemas"]["Reason"][];
            wording: components["schemas"]["WordingByType"];
            checklistTemplates: components["schemas"]["ChecklistTemplate"][];
        };
        /** @description The current value of one record. Exactly one member is present. */
        Change: {
            property?: components["schemas"]["Property"];
            settings?: components["schemas"]["Settings"];
            profile?: components["schemas"]["Profile"];
            document?: components["schemas"]["Document"];
            caseEvent?: components["schemas"]["CaseEvent"];
            photo?: components["schemas"]["Photo"];
            signatureRequest?: components["schemas"]["SignatureRequest"];
        };
        ChangePage: {
            items: components["schemas"]["Change"][];
            nextCursor: string;
            hasMore: boolean;
            /** @description On the first page of a download without a cursor: its item count. */
            totalCount?: number;
        };
        OfficerFields: {
            email: string;
            fullName: string;
            badgeNo: string;
            role: components["schemas"]["Role"];
        };
        OfficerInput: components["schemas"]["OfficerFields"] & {
            /** Format: uuid */
            id: string;
        };
        OfficerUpdate: components["schemas"]["OfficerFields"] & {
            revision: number;
            active: boolean;
        };
        Officer: components["schemas"]["OfficerInput"] & {
            active: boolean;
            /** @description False while the invitation is pending. */
            hasSignedIn: boolean;
            /**
             * Format: date-time
             * @description The latest among the devices.
             */
            lastSyncAt?: string;
            assignedPropertyCount: number;
            devices: components["schemas"]["OfficerDevice"][];
            revision: number;
            /** Format: date-time */
            createdAt: string;
        };
        OfficerDevice: {
            /** Format: uuid */
            id: string;
            model: string;
            systemName: string;
            systemVersion: string;
            appVersion: string;
            /** Format: date-time */
            signedInAt: string;
            /**
             * Format: date-time
             * @description When it last reached the end of the change feed.
             */
            lastSyncAt?: string;
            /**
             * Format: int64
             * @description Its clock minus the server's at the last sync; present only over five minutes.
             */
            clockSkewSeconds?: number;
            /** Format: date-time */
            revokedAt?: string;
        };
        OfficerList: {
            items: components["schemas"]["Officer"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        AssignmentAction: "assign" | "unassign";
        /** @description Exactly one of `propertyIds` and `zone` is present. */
        AssignmentInput: {
            action: components["schemas"]["AssignmentAction"];
            /** Format: uuid */
            officerId: string;
            propertyIds?: string[];
            zone?: string;
        };
        AssignmentTransferInput: {
            /** Format: uuid */
            fromOfficerId: string;
            /** Format: uuid */
            toOfficerId: string;
        };
        AssignmentResult: {
            changedCount: number;
        };
        Zone: {
            name: string;
            propertyCount: number;
            unassignedCount: number;
            /** @description The officers who have a property there. */
            officerIds: string[];
        };
        ZoneList: {
            items: components["schemas"]["Zone"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        DocumentType: "warning" | "notice" | "stoppage" | "report" | "compliance" | "lifting";
        /** @enum {string} */
        SummonsType: "warning" | "notice" | "stoppage";
        /**
         * @description A compliance report is `submitted`, then `reviewed`. Others are `issued`; a summons is then `printed`.
         * @enum {string}
         */
        DocumentState: "issued" | "printed" | "submitted" | "reviewed";
        /** @enum {string} */
        FollowUpStatus: "open" | "overdue" | "complied" | "escalated" | "corrected" | "withdrawn" | "referred" | "lifted";
        /**
         * @description A fact found on receipt that a supervisor should see. A flag never refuses a document.
         *     After a restore: `numberReplaced` when `reclaimNumber` was not available, and `referenceMissing`
         *     when a record or settings revision that the document names had been lost.
         * @enum {string}
         */
        DocumentFlag: "clockSkew" | "propertyMerged" | "alreadyCorrected" | "alreadyLifted" | "alreadyClosed" | "numberReplaced" | "referenceMissing";
        /** @enum {string} */
        ComplianceVerdict: "compliant" | "noncompliant";
        Sha256: string;
        /** @description What the officer saw and printed. */
        Snapshot: {
            address: string;
            parcelRef?: string;
            zone?: string;
            ownerName?: string;
            permitNo?: string;
            permitVerdict: components["schemas"]["PermitVerdict"];
            settingsRevision: number;
        };
        PhotoReference: {
            /** Format: uuid */
            id: string;
            sha256: components["schemas"]["Sha256"];
            caption?: string;
        };
        PhotoReferences: components["schemas"]["PhotoReference"][];
        ChecklistItem: {
            label: string;
            pass: boolean;
            note: string;
        };
        /** @description What every document type shares. */
        DocumentCore: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            propertyId: string;
            snapshot: components["schemas"]["Snapshot"];
            photos?: components["schemas"]["PhotoReferences"];
            /** Format: uuid */
            correctedDocumentId?: string;
            context?: components["schemas"]["FieldContext"];
        };
        Issuance: {
            provisionalNumber: string;
            /** Format: date-time */
            issuedAt: string;
        };
        SummonsInput: components["schemas"]["DocumentCore"] & components["schemas"]["Issuance"] & {
            type: components["schemas"]["SummonsType"];
            /** @description Reason codes of the snapshot's settings revision. */
            reasons: string[];
            reasonText?: string;
            deadlineDays: number;
            /**
             * Format: date
             * @description The deadline as printed. Computed when absent.
             */
            dueOn?: string;
            observations?: string;
            recipientName: string;
            /** Format: uuid */
            escalatedSummonsId?: string;
        };
        ReportFields: {
            /** Format: date-time */
            occurredAt: string;
            attendees?: string;
            findings: string;
            summonsIds?: string[];
        };
        ReportInput: components["schemas"]["DocumentCore"] & components["schemas"]["Issuance"] & components["schemas"]["ReportFields"] & {
            signatureUrl: components["schemas"]["PngDataUrl"];
            /** Format: uuid */
            signatureRequestId?: string;
        };
        ComplianceInput: components["schemas"]["DocumentCore"] & components["schemas"]["Issuance"] & {
            items: components["schemas"]["ChecklistItem"][];
            verdict: components["schemas"]["ComplianceVerdict"];
            signatureUrl: components["schemas"]["PngDataUrl"];
        };
        LiftingInput: components["schemas"]["DocumentCore"] & components["schemas"]["Issuance"] & {
            /** Format: uuid */
            liftedSummonsId: string;
            reasonText: string;
        };
        /** @description The content of any document type. The members of the other types are absent. */
        DocumentDraft: components["schemas"]["DocumentCore"] & {
            type: components["schemas"]["DocumentType"];
            reasons?: string[];
            reasonText?: string;
            deadlineDays?: number;
            /** Format: date */
            dueOn?: string;
            observations?: string;
            recipientName?: string;
            /** Format: uuid */
            escalatedSummonsId?: string;
            /** Format: date-time */
            occurredAt?: string;
            attendees?: string;
            findings?: string;
            summonsIds?: string[];
            /** Format: uuid */
            signatureRequestId?: string;
            items?: components["schemas"]["ChecklistItem"][];
            verdict?: components["schemas"]["ComplianceVerdict"];
            /** Format: uuid */
            liftedSummonsId?: string;
            signatureUrl?: components["schemas"]["PngDataUrl"];
        };
        Document: components["schemas"]["DocumentDraft"] & components["schemas"]["Issuance"] & {
            /** @example WRN-2027-00042 */
            number: string;
            state: components["schemas"]["DocumentState"];
            /** Format: uuid */
            officerId: string;
            officer: components["schemas"]["Author"];
            preparedBy?: components["schemas"]["Author"];
            /** Format: date-time */
            receivedAt: string;
            clockSkewSeconds?: number;
            /** @description The path of the PDF on this server. */
            pdfUrl: string;
            /** @description Every listed photo has arrived or been declared lost. */
            photosComplete: boolean;
            flags: components["schemas"]["DocumentFlag"][];
            followUpStatus?: components["schemas"]["FollowUpStatus"];
            /**
             * Format: date
             * @description The deadline after any extension.
             */
            currentDueOn?: string;
            /** Format: uuid */
            correctedById?: string;
            review?: components["schemas"]["Review"];
            /** @description Increases when the state or a derived member changes. */
            revision: number;
        };
        DocumentList: {
            items: components["schemas"]["Document"][];
            nextCursor?: string;
        };
        DocumentNotification: {
            /** Format: uuid */
            documentId: string;
            number: string;
            state: components["schemas"]["DocumentState"];
        };
        /** @enum {string} */
        ReviewOutcome: "accepted" | "correctionRequested";
        ReviewInput: {
            outcome: components["schemas"]["ReviewOutcome"];
            comment?: string;
        };
        Review: components["schemas"]["ReviewInput"] & {
            officer: components["schemas"]["Author"];
            /** Format: date-time */
            reviewedAt: string;
        };
        Refusal: {
            /** Format: uuid */
            documentId: string;
            /** Format: uuid */
            propertyId?: string;
            type?: components["schemas"]["DocumentType"];
            provisionalNumber?: string;
            address?: string;
            officer: components["schemas"]["Author"];
            /** @description The code of the problem that refused it. */
            code: string;
            /** Format: date-time */
            refusedAt: string;
            /** @description The request body. */
            content: Record<string, never>;
        };
        RefusalList: {
            items: components["schemas"]["Refusal"][];
            nextCursor?: string;
        };
        ShareInput: {
            /** Format: uuid */
            id: string;
            context?: components["schemas"]["FieldContext"];
        };
        Share: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            documentId: string;
            url: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            revokedAt?: string;
            officer: components["schemas"]["Author"];
        };
        ShareList: {
            items: components["schemas"]["Share"][];
            nextCursor?: string;
        };
        SignatureRequestInput: components["schemas"]["DocumentCore"] & components["schemas"]["ReportFields"] & {
            /** Format: date-time */
            requestedAt: string;
        };
        /** @enum {string} */
        SignatureRequestStatus: "pending" | "returned" | "signed";
        SignatureRequest: components["schemas"]["SignatureRequestInput"] & {
            status: components["schemas"]["SignatureRequestStatus"];
            officer: components["schemas"]["Author"];
            /** Format: date-time */
            receivedAt: string;
            returnedBy?: components["schemas"]["Author"];
            returnComment?: string;
            /**
             * Format: uuid
             * @description The report that signing issued.
             */
            documentId?: string;
        };
        CaseEventCore: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            propertyId: string;
            /** Format: date-time */
            occurredAt: string;
            note?: string;
            context?: components["schemas"]["FieldContext"];
        };
        /** @enum {string} */
        DocumentEventType: "printed" | "pdfShared";
        DocumentEventInput: components["schemas"]["CaseEventCore"] & {
            /** Format: uuid */
            documentId: string;
            type: components["schemas"]["DocumentEventType"];
        };
        /** @enum {string} */
        DeliveryMethod: "handedOver" | "refused" | "postedOnSite" | "mailed" | "nobodyPresent";
        /** @description `handedOver` needs `recipientName` and `signatureUrl`, `postedOnSite` a photo, and `mailed` a `trackingNumber`. */
        DeliveryAttemptInput: components["schemas"]["CaseEventCore"] & {
            /** Format: uuid */
            documentId: string;
            method: components["schemas"]["DeliveryMethod"];
            recipientName?: string;
            signatureUrl?: components["schemas"]["PngDataUrl"];
            trackingNumber?: string;
            photos?: components["schemas"]["PhotoReferences"];
        };
        VisitInput: components["schemas"]["CaseEventCore"] & {
            progressPct?: components["schemas"]["Progress"];
            photos?: components["schemas"]["PhotoReferences"];
        };
        /** @enum {string} */
        FollowUpType: "complied" | "referred" | "extended" | "withdrawn";
        /** @description `extended` needs `dueOn` and a `note` with the reason; `withdrawn` needs the `note`. */
        FollowUpInput: components["schemas"]["CaseEventCore"] & {
            /** Format: uuid */
            documentId: string;
            type: components["schemas"]["FollowUpType"];
            /** Format: date */
            dueOn?: string;
        };
        PhotoLossInput: components["schemas"]["CaseEventCore"] & {
            /** Format: uuid */
            documentId: string;
            /** Format: uuid */
            photoId: string;
        };
        /** @description The `note` is required. */
        SignatureReturnInput: components["schemas"]["CaseEventCore"] & {
            /** Format: uuid */
            signatureRequestId: string;
        };
        /** @enum {string} */
        CaseEventType: "printed" | "pdfShared" | "deliveryAttempt" | "visit" | "complied" | "referred" | "extended" | "withdrawn" | "photoLost" | "signatureReturned";
        /** @description Something appended to a case. The members of the other types are absent. */
        CaseEvent: components["schemas"]["CaseEventCore"] & {
            type: components["schemas"]["CaseEventType"];
            officer: components["schemas"]["Author"];
            /** Format: date-time */
            receivedAt: string;
            /** Format: uuid */
            documentId?: string;
            method?: components["schemas"]["DeliveryMethod"];
            recipientName?: string;
            signatureUrl?: components["schemas"]["PngDataUrl"];
            trackingNumber?: string;
            photos?: components["schemas"]["PhotoReferences"];
            progressPct?: components["schemas"]["Progress"];
            /** Format: date */
            dueOn?: string;
            /** Format: uuid */
            photoId?: string;
            /** Format: uuid */
            signatureRequestId?: string;
        };
        /**
         * @description The photos of a signature request are `report`; those of a visit or delivery attempt are `caseEvent`.
         * @enum {string}
         */
        PhotoOwnerType: "property" | "summons" | "report" | "compliance" | "lifting" | "caseEvent";
        /** @enum {string} */
        PhotoSource: "camera" | "gallery";
        PhotoFields: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            propertyId: string;
            ownerType: components["schemas"]["PhotoOwnerType"];
            /** Format: uuid */
            ownerId?: string;
            source: components["schemas"]["PhotoSource"];
            /** @description A photo of the signed paper appended after issue. */
            signedPaper?: boolean;
            /** Format: date-time */
            addedAt: string;
            /**
             * Format: date-time
             * @description Absent when a gallery photo has no time of its own.
             */
            takenAt?: string;
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            caption?: string;
            sha256: components["schemas"]["Sha256"];
        };
        PhotoUpload: components["schemas"]["PhotoFields"] & {
            /** Format: binary */
            file: string;
        };
        Photo: components["schemas"]["PhotoFields"] & {
            /** @description The path of the image on this server. */
            url: string;
            width: number;
            height: number;
            byteCount: number;
            officer: components["schemas"]["Author"];
            /** Format: date-time */
            receivedAt: string;
        };
        PermitChange: {
            permit: components["schemas"]["Permit"];
            previous?: components["schemas"]["Permit"];
            /** Format: date-time */
            changedAt: string;
        };
        CaseHistory: {
            /** Format: uuid */
            propertyId: string;
            /** Format: int64 */
            historyRevision: number;
            documents: components["schemas"]["Document"][];
            events: components["schemas"]["CaseEvent"][];
            photos: components["schemas"]["Photo"][];
            permitChanges: components["schemas"]["PermitChange"][];
        };
        /**
         * @description `lat,lon` in decimal degrees.
         * @example 43.3012,5.3745
         */
        CoordinatePair: string;
        AddressSuggestion: {
            /** @description What was found, with its locality. */
            label: string;
            /** @description The text for an address field: no locality, and with `unknownHouseNumber`. */
            address: string;
            locality?: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            source: components["schemas"]["AddressSource"];
            precision: components["schemas"]["AddressPrecision"];
            /** @description The house number of the query when this street lacks it. */
            unknownHouseNumber?: string;
        };
        /** @enum {string} */
        AddressSource: "map" | "register";
        /** @enum {string} */
        AddressPrecision: "address" | "street";
        AddressSuggestionList: {
            items: components["schemas"]["AddressSuggestion"][];
        };
        Route: {
            distanceMeters: number;
            durationSeconds: number;
            /** @description An encoded polyline, with five decimal places. */
            polyline: string;
            /** @description The named street on which the route runs longest. */
            mainStreet?: string;
        };
        RoutePlanInput: {
            origin?: components["schemas"]["Position"];
            stops: components["schemas"]["RoutePlanStopInput"][];
        };
        RoutePlanStopInput: {
            /** Format: uuid */
            id: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
        };
        /** @description `leg` is the drive to this stop. Only the first stop of a plan without `origin` has none. */
        RoutePlanStop: {
            /** Format: uuid */
            id: string;
            leg?: components["schemas"]["Route"];
        };
        RoutePlan: {
            stops: components["schemas"]["RoutePlanStop"][];
            unreachableStopIds: string[];
        };
        ImportUpload: {
            /** Format: uuid */
            id: string;
            /** @description Overrides the name of the file part. */
            fileName?: string;
            /** Format: binary */
            file: string;
        };
        /** @enum {string} */
        ImportState: "uploaded" | "running" | "done" | "failed";
        /** @enum {string} */
        ImportPhase: "reading" | "locating" | "saving";
        ImportProgress: {
            phase: components["schemas"]["ImportPhase"];
            /** @description Of the whole import. */
            percent: number;
        };
        Import: {
            /** Format: uuid */
            id: string;
            fileName: string;
            state: components["schemas"]["ImportState"];
            /** Format: date-time */
            startedAt?: string;
            mapping?: components["schemas"]["ImportMapping"];
            progress?: components["schemas"]["ImportProgress"];
            report?: components["schemas"]["ImportReport"];
            problem?: components["schemas"]["Problem"];
        };
        ImportList: {
            items: components["schemas"]["Import"][];
        };
        /** @description How to read the file. Each member is detected when absent, except a code page. */
        ImportSource: {
            /** @description An IANA name. UTF-8 when absent; a byte order mark overrides it. */
            encoding?: string;
            sheet?: string;
            headerRow?: number;
            firstDataRow?: number;
        };
        /**
         * @description `coordinates` is latitude and longitude in one cell.
         * @enum {string}
         */
        ImportField: "parcelRef" | "address" | "lat" | "lon" | "coordinates" | "zone" | "surfaceM2" | "progressPct" | "ownerName" | "ownerPhone" | "developerName" | "permitNo" | "status" | "issuedOn" | "expiresOn" | "authorisedSurfaceM2";
        /**
         * @description A permit status, or `none` to import the row's property without its permit.
         * @enum {string}
         */
        ImportStatus: "granted" | "suspended" | "revoked" | "pending" | "none";
        /** @enum {string} */
        DateOrder: "dayFirst" | "monthFirst" | "yearFirst";
        /** @enum {string} */
        DecimalSeparator: "point" | "comma";
        ImportMapping: {
            source?: components["schemas"]["ImportSource"];
            /** @description Column names by `ImportField`. Several columns of a text field are joined with spaces. */
            columns?: {
                [key: string]: string[];
            };
            /** @description The meaning of each value of the status column. The empty key covers new permits that have none. */
            statuses?: {
                [key: string]: components["schemas"]["ImportStatus"];
            };
            /** @description Gives an expiry date to a permit that has none. */
            validityMonths?: number;
            dateOrder?: components["schemas"]["DateOrder"];
            decimalSeparator?: components["schemas"]["DecimalSeparator"];
            /** @description Import points that are far from all the others. */
            keepDistantPoints?: boolean;
        };
        ImportColumn: {
            /** @description Unique within the file. */
            name: string;
            /** @description The cell of the first row of data. */
            firstValue: string;
            /** @description The first distinct values. */
            samples: string[];
        };
        ImportRowPreview: {
            row: number;
            text: string;
        };
        EncodingChoice: {
            encoding: string;
            /** @description The file's first accented line in this encoding. */
            text: string;
        };
        /** @description Either `encodingChoices` or `table` is present. */
        ImportInspection: {
            encodingChoices?: components["schemas"]["EncodingChoice"][];
            table?: components["schemas"]["ImportTable"];
        };
        ImportTable: {
            rowCount: number;
            /** @description The first rows, titles included. */
            leadingRows: components["schemas"]["ImportRowPreview"][];
            sheets?: string[];
            columns: components["schemas"]["ImportColumn"][];
            mapping: components["schemas"]["ImportMapping"];
        };
        /**
         * @description The member of `ImportMapping` that answers the question.
         * @enum {string}
         */
        ImportQuestionCode: "dateOrder" | "decimalSeparator" | "statuses" | "validityMonths";
        ImportReading: {
            answer: string;
            /** @description The ISO date or the number that this answer gives. */
            value: string;
        };
        ImportQuestion: {
            code: components["schemas"]["ImportQuestionCode"];
            /** @description The first row concerned. */
            row: number;
            column: string;
            value: string;
            rowCount: number;
            readings?: components["schemas"]["ImportReading"][];
        };
        /** @enum {string} */
        ImportProblemCode: "value_missing" | "value_too_long" | "identifier_rounded" | "too_many_cells" | "parcel_unknown" | "date_unreadable" | "expiry_before_issue" | "permit_repeated" | "permit_not_removed" | "number_unreadable" | "number_ambiguous" | "number_out_of_range" | "point_unreadable" | "point_distant" | "value_conflict" | "parcel_repeated";
        ImportProblem: {
            /** @description The row number that a spreadsheet shows. */
            row: number;
            code: components["schemas"]["ImportProblemCode"];
            field?: components["schemas"]["ImportField"];
            column: string;
            value: string;
            /** @description The row that this one contradicts. */
            earlierRow?: number;
            /** @description False when the row is imported without this value. */
            rejectsRow: boolean;
        };
        /** @description The problems with one code, field and effect. */
        ImportProblemGroup: {
            count: number;
            /** @description The first 100. */
            problems: components["schemas"]["ImportProblem"][];
        };
        ImportCounts: {
            created: number;
            updated: number;
            unchanged: number;
        };
        ImportSample: {
            row: number;
            property: components["schemas"]["PropertyFields"];
            permit?: components["schemas"]["PermitFields"];
        };
        ImportStatusValue: {
            value: string;
            rowCount: number;
            status?: components["schemas"]["ImportStatus"];
        };
        ImportReport: {
            questions: components["schemas"]["ImportQuestion"][];
            statusValues: components["schemas"]["ImportStatusValue"][];
            acceptedRowCount: number;
            rejectedRowCount: number;
            properties: components["schemas"]["ImportCounts"];
            permits: components["schemas"]["ImportCounts"];
            /** @description Properties located from their address. A dry run does not geocode. */
            geocodedCount: number;
            /** @description Properties of the file that have no coordinates. */
            unpinnedCount: number;
            samples: components["schemas"]["ImportSample"][];
            problemGroups: components["schemas"]["ImportProblemGroup"][];
        };
        /** @enum {string} */
        ExportFormat: "csv" | "xlsx";
        /** @description Calendar months, ending with the current one. */
        MonthCount: number;
        OverviewCount: {
            key: string;
            label: string;
            count: number;
        };
        OverviewMonth: {
            /** @example 2027-01 */
            month: string;
            /** @description By `DocumentType`. */
            countByType: {
                [key: string]: number;
            };
        };
        AttentionItem: {
            count: number;
            /** Format: date */
            oldestOn?: string;
        };
        /** @description Over the whole organisation, whatever the filters. Refusals and flags are those of the last 30 days. */
        Attention: {
            overdueSummonses: components["schemas"]["AttentionItem"];
            reportsToReview: components["schemas"]["AttentionItem"];
            reportedSites: components["schemas"]["AttentionItem"];
            refusals: components["schemas"]["AttentionItem"];
            flaggedDocuments: components["schemas"]["AttentionItem"];
            unpinnedProperties: components["schemas"]["AttentionItem"];
        };
        Overview: {
            /** @description Summonses that are within their deadline today, whenever issued. */
            openCount: number;
            overdueCount: number;
            /**
             * Format: double
             * @description Of the period's summonses: complied or lifted, over those plus overdue, escalated and referred. From 0 to 1; absent when there are none.
             */
            complianceRate?: number;
            months: components["schemas"]["OverviewMonth"][];
            byType: components["schemas"]["OverviewCount"][];
            byReason: components["schemas"]["OverviewCount"][];
            /** @description The key is empty for documents without a zone. */
            byZone: components["schemas"]["OverviewCount"][];
            byOfficer: components["schemas"]["OverviewCount"][];
            attention: components["schemas"]["Attention"];
        };
        AuditEntry: {
            id: string;
            entityType: string;
            entityId: string;
            /** @description A document's number, a permit's number, an officer's name or an import's file name. */
            entityLabel?: string;
            action: string;
            /** Format: date-time */
            at: string;
            /**
             * Format: uuid
             * @description Absent for a server command or a visitor to a link.
             */
            officerId?: string;
            officerName?: string;
            /** Format: uuid */
            propertyId?: string;
            address?: string;
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            device?: components["schemas"]["Device"];
            hash: string;
        };
        AuditEntryList: {
            items: components["schemas"]["AuditEntry"][];
            nextCursor?: string;
        };
    };
    responses: {
        /** @description The request failed. */
        Problem: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description An A4 PDF. */
        Pdf: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/pdf": string;
            };
        };
    };
    parameters: {
        Id: string;
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
        Limit: number;
        /** @description The number that this document held before the server was restored from a backup. */
        ReclaimNumber: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "code": "one-time-code",
                 *       "codeVerifier": "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk",
                 *       "device": {
                 *         "id": "0d5e1c7a",
                 *         "model": "Pixel 8",
                 *         "systemName": "Android",
                 *         "systemVersion": "15",
                 *         "appVersion": "1.0.0"
                 *       }
                 *     }
                 */
                "application/json": components["schemas"]["SessionInput"];
            };
        };
        responses: {
            /** @description The new session. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session has ended. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateSignature: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "signatureUrl": "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=="
                 *     }
                 */
                "application/json": components["schemas"]["SignatureInput"];
            };
        };
        responses: {
            /** @description The updated profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listProperties: {
        parameters: {
            query?: {
                assigned?: "me";
                /** @description Only properties assigned to this officer. */
                officerId?: string;
                zone?: string;
                q?: string;
                registration?: components["schemas"]["Registration"];
                /** @description Only properties without coordinates. */
                unpinned?: boolean;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PropertyList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createProperty: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "parcelRef": "AB-0412",
                 *       "address": "18 Acacia Avenue",
                 *       "lat": 43.3012,
                 *       "lon": 5.3745,
                 *       "zone": "UB",
                 *       "surfaceM2": 412,
                 *       "progressPct": 65,
                 *       "ownerName": "Jean Kouassi"
                 *     }
                 */
                "application/json": components["schemas"]["PropertyInput"];
            };
        };
        responses: {
            /** @description The property. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Property"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getProperty: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The property. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Property"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateProperty: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "revision": 1,
                 *       "parcelRef": "AB-0412",
                 *       "address": "18 Acacia Avenue",
                 *       "lat": 43.3012,
                 *       "lon": 5.3745,
                 *       "zone": "UB",
                 *       "surfaceM2": 412,
                 *       "progressPct": 80,
                 *       "ownerName": "Jean Kouassi"
                 *     }
                 */
                "application/json": components["schemas"]["PropertyUpdate"];
            };
        };
        responses: {
            /** @description The updated property. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Property"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    mergeProperty: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "mergedIntoId": "6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48"
                 *     }
                 */
                "application/json": components["schemas"]["MergeInput"];
            };
        };
        responses: {
            /** @description The merged site. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Property"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    reportSite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "address": "Behind 9 Quarry Close",
                 *       "description": "Foundations poured, no site board.",
                 *       "lat": 43.3012,
                 *       "lon": 5.3745,
                 *       "occurredAt": "2027-01-11T10:14:00Z"
                 *     }
                 */
                "application/json": components["schemas"]["SiteInput"];
            };
        };
        responses: {
            /** @description The site, as a property whose `registration` is `reported`. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Property"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listPermits: {
        parameters: {
            query: {
                propertyId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every permit of the property. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PermitList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createPermit: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "permitNo": "PC-2026-0318",
                 *       "status": "granted",
                 *       "issuedOn": "2026-03-18",
                 *       "expiresOn": "2029-03-18",
                 *       "authorisedSurfaceM2": 350
                 *     }
                 */
                "application/json": components["schemas"]["PermitInput"];
            };
        };
        responses: {
            /** @description The permit. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Permit"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updatePermit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "revision": 1,
                 *       "permitNo": "PC-2026-0318",
                 *       "status": "suspended",
                 *       "issuedOn": "2026-03-18",
                 *       "expiresOn": "2029-03-18"
                 *     }
                 */
                "application/json": components["schemas"]["PermitUpdate"];
            };
        };
        responses: {
            /** @description The updated permit. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Permit"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The settings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Settings"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "revision": 1,
                 *       "name": "City of Port-Lumière",
                 *       "contactLines": [
                 *         "Planning control"
                 *       ],
                 *       "timeZone": "Europe/Paris",
                 *       "documentLanguage": "en",
                 *       "reasons": [
                 *         {
                 *           "code": "no_permit",
                 *           "label": "Construction without a valid permit",
                 *           "legalReference": ""
                 *         }
                 *       ],
                 *       "wording": {
                 *         "warning": {
                 *           "requiredAction": "Bring the works into compliance.",
                 *           "appeal": "Write to the office above."
                 *         },
                 *         "notice": {
                 *           "requiredAction": "Bring the works into compliance.",
                 *           "appeal": "Write to the office above."
                 *         },
                 *         "stoppage": {
                 *           "requiredAction": "Stop all work.",
                 *           "appeal": "Write to the office above."
                 *         },
                 *         "report": {
                 *           "requiredAction": "",
                 *           "appeal": ""
                 *         },
                 *         "compliance": {
                 *           "requiredAction": "",
                 *           "appeal": ""
                 *         },
                 *         "lifting": {
                 *           "requiredAction": "Work may resume.",
                 *           "appeal": ""
                 *         }
                 *       },
                 *       "checklistTemplates": [
                 *         {
                 *           "name": "Completed building",
                 *           "items": [
                 *             "Footprint matches the approved plans"
                 *           ]
                 *         }
                 *       ]
                 *     }
                 */
                "application/json": components["schemas"]["Settings"];
            };
        };
        responses: {
            /** @description The new revision. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Settings"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listChanges: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangePage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listOfficers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The officers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OfficerList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    inviteOfficer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "email": "awa.diallo@example.org",
                 *       "fullName": "Awa Diallo",
                 *       "badgeNo": "S-0142",
                 *       "role": "sworn"
                 *     }
                 */
                "application/json": components["schemas"]["OfficerInput"];
            };
        };
        responses: {
            /** @description The officer. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Officer"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getOfficer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The officer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Officer"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateOfficer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "revision": 1,
                 *       "email": "awa.diallo@example.org",
                 *       "fullName": "Awa Diallo",
                 *       "badgeNo": "S-0142",
                 *       "role": "sworn",
                 *       "active": true
                 *     }
                 */
                "application/json": components["schemas"]["OfficerUpdate"];
            };
        };
        responses: {
            /** @description The updated officer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Officer"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    resendInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The mail is queued. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    revokeDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The device's officer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Officer"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    reinstateDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The device's officer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Officer"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    changeAssignments: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "action": "assign",
                 *       "officerId": "6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48",
                 *       "zone": "UB"
                 *     }
                 */
                "application/json": components["schemas"]["AssignmentInput"];
            };
        };
        responses: {
            /** @description The number of properties that changed. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssignmentResult"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    transferAssignments: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "fromOfficerId": "6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48",
                 *       "toOfficerId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90"
                 *     }
                 */
                "application/json": components["schemas"]["AssignmentTransferInput"];
            };
        };
        responses: {
            /** @description The number of properties that changed. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssignmentResult"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listZones: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The zones. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ZoneList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    renderSettingsSample: {
        parameters: {
            query?: {
                /** @description Defaults to `notice`. */
                type?: components["schemas"]["DocumentType"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "revision": 1,
                 *       "name": "City of Port-Lumière",
                 *       "contactLines": [
                 *         "Planning control"
                 *       ],
                 *       "timeZone": "Europe/Paris",
                 *       "documentLanguage": "en",
                 *       "reasons": [
                 *         {
                 *           "code": "no_permit",
                 *           "label": "Construction without a valid permit",
                 *           "legalReference": ""
                 *         }
                 *       ],
                 *       "wording": {
                 *         "warning": {
                 *           "requiredAction": "Bring the works into compliance.",
                 *           "appeal": "Write to the office above."
                 *         },
                 *         "notice": {
                 *           "requiredAction": "Bring the works into compliance.",
                 *           "appeal": "Write to the office above."
                 *         },
                 *         "stoppage": {
                 *           "requiredAction": "Stop all work.",
                 *           "appeal": "Write to the office above."
                 *         },
                 *         "report": {
                 *           "requiredAction": "",
                 *           "appeal": ""
                 *         },
                 *         "compliance": {
                 *           "requiredAction": "",
                 *           "appeal": ""
                 *         },
                 *         "lifting": {
                 *           "requiredAction": "Work may resume.",
                 *           "appeal": ""
                 *         }
                 *       },
                 *       "checklistTemplates": [
                 *         {
                 *           "name": "Completed building",
                 *           "items": [
                 *             "Footprint matches the approved plans"
                 *           ]
                 *         }
                 *       ]
                 *     }
                 */
                "application/json": components["schemas"]["Settings"];
            };
        };
        responses: {
            200: components["responses"]["Pdf"];
            default: components["responses"]["Problem"];
        };
    };
    issueSummons: {
        parameters: {
            query?: {
                /** @description The number that this document held before the server was restored from a backup. */
                reclaimNumber?: components["parameters"]["ReclaimNumber"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "provisionalNumber": "PROV-7K3M-9QX2",
                 *       "issuedAt": "2027-01-11T10:14:00Z",
                 *       "snapshot": {
                 *         "address": "18 Acacia Avenue",
                 *         "parcelRef": "AB-0412",
                 *         "ownerName": "Jean Kouassi",
                 *         "permitVerdict": "none",
                 *         "settingsRevision": 1
                 *       },
                 *       "type": "warning",
                 *       "reasons": [
                 *         "no_permit"
                 *       ],
                 *       "deadlineDays": 15,
                 *       "recipientName": "Jean Kouassi"
                 *     }
                 */
                "application/json": components["schemas"]["SummonsInput"];
            };
        };
        responses: {
            /** @description The numbered document. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    issueReport: {
        parameters: {
            query?: {
                /** @description The number that this document held before the server was restored from a backup. */
                reclaimNumber?: components["parameters"]["ReclaimNumber"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "provisionalNumber": "PROV-9B2W-5RC7",
                 *       "issuedAt": "2027-01-11T10:14:00Z",
                 *       "snapshot": {
                 *         "address": "18 Acacia Avenue",
                 *         "parcelRef": "AB-0412",
                 *         "ownerName": "Jean Kouassi",
                 *         "permitVerdict": "none",
                 *         "settingsRevision": 1
                 *       },
                 *       "occurredAt": "2027-01-11T10:14:00Z",
                 *       "attendees": "Jean Kouassi",
                 *       "findings": "A third storey is under construction.",
                 *       "signatureUrl": "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=="
                 *     }
                 */
                "application/json": components["schemas"]["ReportInput"];
            };
        };
        responses: {
            /** @description The numbered document. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    submitCompliance: {
        parameters: {
            query?: {
                /** @description The number that this document held before the server was restored from a backup. */
                reclaimNumber?: components["parameters"]["ReclaimNumber"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "provisionalNumber": "PROV-4D8T-2HN6",
                 *       "issuedAt": "2027-01-11T10:14:00Z",
                 *       "snapshot": {
                 *         "address": "18 Acacia Avenue",
                 *         "parcelRef": "AB-0412",
                 *         "ownerName": "Jean Kouassi",
                 *         "permitVerdict": "none",
                 *         "settingsRevision": 1
                 *       },
                 *       "items": [
                 *         {
                 *           "label": "Footprint matches the approved plans",
                 *           "pass": true,
                 *           "note": ""
                 *         }
                 *       ],
                 *       "verdict": "compliant",
                 *       "signatureUrl": "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=="
                 *     }
                 */
                "application/json": components["schemas"]["ComplianceInput"];
            };
        };
        responses: {
            /** @description The numbered document. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    reviewCompliance: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "outcome": "accepted",
                 *       "comment": "Complete and clear."
                 *     }
                 */
                "application/json": components["schemas"]["ReviewInput"];
            };
        };
        responses: {
            /** @description The reviewed document. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    issueLifting: {
        parameters: {
            query?: {
                /** @description The number that this document held before the server was restored from a backup. */
                reclaimNumber?: components["parameters"]["ReclaimNumber"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "provisionalNumber": "PROV-2F6G-8JK1",
                 *       "issuedAt": "2027-01-11T10:14:00Z",
                 *       "snapshot": {
                 *         "address": "18 Acacia Avenue",
                 *         "parcelRef": "AB-0412",
                 *         "ownerName": "Jean Kouassi",
                 *         "permitVerdict": "none",
                 *         "settingsRevision": 1
                 *       },
                 *       "liftedSummonsId": "6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48",
                 *       "reasonText": "A permit has been granted."
                 *     }
                 */
                "application/json": components["schemas"]["LiftingInput"];
            };
        };
        responses: {
            /** @description The numbered document. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listDocuments: {
        parameters: {
            query?: {
                /** @description A final or provisional number. */
                q?: string;
                type?: components["schemas"]["DocumentType"];
                state?: components["schemas"]["DocumentState"];
                followUpStatus?: components["schemas"]["FollowUpStatus"];
                /** @description Only documents that have a flag. */
                flagged?: boolean;
                propertyId?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DocumentList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    previewDocument: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "type": "warning",
                 *       "snapshot": {
                 *         "address": "18 Acacia Avenue",
                 *         "parcelRef": "AB-0412",
                 *         "ownerName": "Jean Kouassi",
                 *         "permitVerdict": "none",
                 *         "settingsRevision": 1
                 *       },
                 *       "reasons": [
                 *         "no_permit"
                 *       ],
                 *       "deadlineDays": 15,
                 *       "recipientName": "Jean Kouassi"
                 *     }
                 */
                "application/json": components["schemas"]["DocumentDraft"];
            };
        };
        responses: {
            200: components["responses"]["Pdf"];
            default: components["responses"]["Problem"];
        };
    };
    getDocument: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The document. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getDocumentPdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Pdf"];
            default: components["responses"]["Problem"];
        };
    };
    listShares: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every link of the document. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShareList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    shareDocument: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11"
                 *     }
                 */
                "application/json": components["schemas"]["ShareInput"];
            };
        };
        responses: {
            /** @description The link. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Share"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    revokeShare: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The revoked link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Share"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listRefusals: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RefusalList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createSignatureRequest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "requestedAt": "2027-01-11T10:14:00Z",
                 *       "snapshot": {
                 *         "address": "18 Acacia Avenue",
                 *         "parcelRef": "AB-0412",
                 *         "ownerName": "Jean Kouassi",
                 *         "permitVerdict": "none",
                 *         "settingsRevision": 1
                 *       },
                 *       "occurredAt": "2027-01-11T10:14:00Z",
                 *       "findings": "A third storey is under construction."
                 *     }
                 */
                "application/json": components["schemas"]["SignatureRequestInput"];
            };
        };
        responses: {
            /** @description The request. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignatureRequest"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    returnSignatureRequest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "occurredAt": "2027-01-11T10:14:00Z",
                 *       "signatureRequestId": "6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48",
                 *       "note": "Add the height of the wall."
                 *     }
                 */
                "application/json": components["schemas"]["SignatureReturnInput"];
            };
        };
        responses: {
            /** @description The event. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CaseEvent"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    recordDocumentEvent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "occurredAt": "2027-01-11T10:14:00Z",
                 *       "documentId": "6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48",
                 *       "type": "printed"
                 *     }
                 */
                "application/json": components["schemas"]["DocumentEventInput"];
            };
        };
        responses: {
            /** @description The event. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CaseEvent"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    recordDeliveryAttempt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "occurredAt": "2027-01-11T10:14:00Z",
                 *       "documentId": "6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48",
                 *       "method": "refused"
                 *     }
                 */
                "application/json": components["schemas"]["DeliveryAttemptInput"];
            };
        };
        responses: {
            /** @description The event. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CaseEvent"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    recordVisit: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "occurredAt": "2027-01-11T10:14:00Z",
                 *       "note": "Roof frame in place.",
                 *       "progressPct": 70
                 *     }
                 */
                "application/json": components["schemas"]["VisitInput"];
            };
        };
        responses: {
            /** @description The event. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CaseEvent"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    recordFollowUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "occurredAt": "2027-01-11T10:14:00Z",
                 *       "documentId": "6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48",
                 *       "type": "complied"
                 *     }
                 */
                "application/json": components["schemas"]["FollowUpInput"];
            };
        };
        responses: {
            /** @description The event. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CaseEvent"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    recordPhotoLoss: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "occurredAt": "2027-01-11T10:14:00Z",
                 *       "documentId": "6a8d2f14-7b3e-4c59-a1d0-5e9f3c7b2d48",
                 *       "photoId": "1c4b9e27-6d30-4a85-b2f1-8e7a5d3c9f06",
                 *       "note": "The phone was stolen."
                 *     }
                 */
                "application/json": components["schemas"]["PhotoLossInput"];
            };
        };
        responses: {
            /** @description The event. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CaseEvent"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "propertyId": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *       "ownerType": "property",
                 *       "source": "camera",
                 *       "addedAt": "2027-01-11T10:14:00Z",
                 *       "sha256": "9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08",
                 *       "file": "The JPEG's bytes"
                 *     }
                 */
                "multipart/form-data": components["schemas"]["PhotoUpload"];
            };
        };
        responses: {
            /** @description The stored photo. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getPhotoImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The photo as uploaded. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getPhotoThumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The thumbnail. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getCaseHistory: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The whole history. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CaseHistory"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    exportCaseFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The index PDF, documents, photos, audit chain and manifest. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    geocodeAddress: {
        parameters: {
            query: {
                q: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The suggestions, best first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AddressSuggestionList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getRoute: {
        parameters: {
            query: {
                from: components["schemas"]["CoordinatePair"];
                to: components["schemas"]["CoordinatePair"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The route between the nearest points of the road network. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Route"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    computeRoutePlan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "origin": {
                 *         "lat": 43.3,
                 *         "lon": 5.37
                 *       },
                 *       "stops": [
                 *         {
                 *           "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *           "lat": 43.3012,
                 *           "lon": 5.3745
                 *         },
                 *         {
                 *           "id": "9b2e7c40-5d1a-4f7b-8a3c-2e6d4b8f1a90",
                 *           "lat": 43.2968,
                 *           "lon": 5.3612
                 *         }
                 *       ]
                 *     }
                 */
                "application/json": components["schemas"]["RoutePlanInput"];
            };
        };
        responses: {
            /** @description The stops in visiting order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoutePlan"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listImports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The imports, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "id": "3f0c1d52-8a51-4c0e-9d55-0b6f6a1f7c11",
                 *       "file": "The file's bytes"
                 *     }
                 */
                "multipart/form-data": components["schemas"]["ImportUpload"];
            };
        };
        responses: {
            /** @description The import, in the state `uploaded`. The register is unchanged. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Import"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The import. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Import"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    inspectImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "encoding": "windows-1252"
                 *     }
                 */
                "application/json": components["schemas"]["ImportSource"];
            };
        };
        responses: {
            /** @description The columns, or the encodings to choose from when the file is not UTF-8. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportInspection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    previewImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "columns": {
                 *         "parcelRef": [
                 *           "Section",
                 *           "Number"
                 *         ],
                 *         "address": [
                 *           "Address"
                 *         ]
                 *       }
                 *     }
                 */
                "application/json": components["schemas"]["ImportMapping"];
            };
        };
        responses: {
            /** @description The report. Its counts hold only when it has no questions. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    exportRejectedRows: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "columns": {
                 *         "parcelRef": [
                 *           "Section",
                 *           "Number"
                 *         ],
                 *         "address": [
                 *           "Address"
                 *         ]
                 *       }
                 *     }
                 */
                "application/json": components["schemas"]["ImportMapping"];
            };
        };
        responses: {
            /** @description A CSV file that can be corrected and imported. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    startImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                /**
                 * @example {
                 *       "columns": {
                 *         "parcelRef": [
                 *           "Section",
                 *           "Number"
                 *         ],
                 *         "address": [
                 *           "Address"
                 *         ]
                 *       }
                 *     }
                 */
                "application/json": components["schemas"]["ImportMapping"];
            };
        };
        responses: {
            /** @description The import. Poll it until its state is `done` or `failed`. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Import"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    exportRegister: {
        parameters: {
            query: {
                format: components["schemas"]["ExportFormat"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    exportDocuments: {
        parameters: {
            query: {
                format: components["schemas"]["ExportFormat"];
                /** @description All months when absent. */
                monthCount?: components["schemas"]["MonthCount"];
                zone?: string;
                officerId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getOverview: {
        parameters: {
            query?: {
                /** @description 6 when absent. */
                monthCount?: components["schemas"]["MonthCount"];
                zone?: string;
                officerId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The figures. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Overview"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listAuditEntries: {
        parameters: {
            query?: {
                /** @description Includes the sites merged into it. */
                propertyId?: string;
                officerId?: string;
                entityType?: string;
                action?: string;
                /** @description First day, in the organisation's time zone. */
                from?: string;
                /** @description Last day. */
                to?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditEntryList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
}
