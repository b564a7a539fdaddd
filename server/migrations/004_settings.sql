-- +goose Up
CREATE TABLE settings_revisions (
  revision integer PRIMARY KEY,
  id uuid NOT NULL UNIQUE,
  -- The Settings schema of openapi.yaml.
  content jsonb NOT NULL
);

CREATE TRIGGER reject_mutation BEFORE UPDATE OR DELETE OR TRUNCATE ON settings_revisions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();

INSERT INTO settings_revisions (revision, id, content) VALUES (1, gen_random_uuid(), '{
  "revision": 1,
  "name": "Planning control",
  "contactLines": [],
  "timeZone": "UTC",
  "documentLanguage": "en",
  "reasons": [
    {"code": "no_permit", "label": "Construction without a valid permit", "legalReference": ""},
    {"code": "setback", "label": "Breach of setback distances", "legalReference": ""},
    {"code": "road_obstruction", "label": "Obstruction of a public road", "legalReference": ""}
  ],
  "wording": {
    "warning": {
      "requiredAction": "Bring the works into compliance by the deadline.",
      "appeal": "To contest this document, write to the issuing office and quote its number."
    },
    "notice": {
      "requiredAction": "You are required to bring the works into compliance by the deadline.",
      "appeal": "To contest this document, write to the issuing office and quote its number."
    },
    "stoppage": {
      "requiredAction": "Stop all work now and make the site safe. Work may not resume until this order is lifted.",
      "appeal": "To contest this document, write to the issuing office and quote its number."
    },
    "report": {"requiredAction": "", "appeal": ""},
    "compliance": {"requiredAction": "", "appeal": ""},
    "lifting": {"requiredAction": "Work may resume within the terms of the permit.", "appeal": ""}
  },
  "checklistTemplates": [
    {
      "name": "Completed building",
      "items": [
        "Footprint matches the approved plans",
        "Height and number of floors match the approved plans",
        "Setback distances are respected",
        "Use matches the permit",
        "Access and parking match the approved plans",
        "Drainage is connected"
      ]
    },
    {
      "name": "Works in progress",
      "items": [
        "The permit is displayed on site",
        "The site is fenced",
        "The public road is clear",
        "Works match the approved plans"
      ]
    }
  ]
}');

INSERT INTO changes (entity_type, entity_id) SELECT 'settings', id FROM settings_revisions;
