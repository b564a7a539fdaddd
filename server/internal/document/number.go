package document

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/record"
	"aplomb/server/internal/settingscache"
)

const maxReservedRangeSize = 1_000_000

// Number is a final number, such as WRN-2027-00042.
type Number struct {
	Prefix   string
	Year     int
	Sequence int
}

// ParseNumber reports false unless text is exactly what String returns for some number.
func ParseNumber(text string) (Number, bool) {
	var number Number
	_, err := fmt.Sscanf(text, "%3s-%4d-%9d", &number.Prefix, &number.Year, &number.Sequence)
	return number, err == nil && number.String() == text
}

func (n Number) String() string {
	return fmt.Sprintf("%s-%d-%05d", n.Prefix, n.Year, n.Sequence)
}

// ReservedRange is a run of numbers that only a document lost in a restore can take.
type ReservedRange struct {
	ID            uuid.UUID `json:"id"`
	Prefix        string    `json:"prefix"`
	Year          int       `json:"year"`
	FirstSequence int       `json:"firstSequence"`
	LastSequence  int       `json:"lastSequence"`
	ReservedAt    time.Time `json:"reservedAt"`
}

// ReserveRanges runs after a restore, before the server accepts requests. It moves every counter
// past rangeSize numbers, for each year since the backup, and audits each range. rangeSize must exceed
// the number of documents of one type issued since the backup, plus any range reserved since then.
func ReserveRanges(tx *gorm.DB, now time.Time, rangeSize int) ([]ReservedRange, error) {
	if rangeSize < 1 || rangeSize > maxReservedRangeSize {
		return nil, fmt.Errorf("rangeSize must be between 1 and %d, got %d", maxReservedRangeSize, rangeSize)
	}
	if err := audit.LockChains(tx, audit.OrganisationChainID); err != nil {
		return nil, err
	}
	organisation, err := new(settingscache.Cache).FindLatest(tx)
	if err != nil {
		return nil, err
	}
	// The backup is no older than its last audit entry.
	var backupTime time.Time
	if err := tx.Raw("SELECT least(max(at), ?) FROM audit_entries", now).Row().Scan(&backupTime); err != nil {
		return nil, err
	}

	var ranges []ReservedRange
	for year := organisation.GetDate(backupTime).Year(); year <= organisation.GetDate(now).Year(); year++ {
		for _, documentType := range slices.Sorted(maps.Keys(rulesByType)) {
			reserved, err := reserveRange(tx, now, rulesByType[documentType].prefix, year, rangeSize)
			if err != nil {
				return nil, err
			}
			ranges = append(ranges, reserved)
		}
	}
	return ranges, nil
}

func reserveRange(tx *gorm.DB, now time.Time, prefix string, year, rangeSize int) (ReservedRange, error) {
	reserved := ReservedRange{ID: uuid.New(), Prefix: prefix, Year: year, ReservedAt: now}
	if err := tx.Raw("?", buildCounterAdvance(prefix, year, rangeSize)).Row().Scan(&reserved.LastSequence); err != nil {
		return reserved, err
	}
	reserved.FirstSequence = reserved.LastSequence - rangeSize + 1
	return reserved, record.ReservedRanges.Insert(tx, reserved, audit.Entry{
		ChainID:    audit.OrganisationChainID,
		EntityType: record.ReservedRanges.EntityType,
		EntityID:   reserved.ID.String(),
		Action:     record.ReservedRanges.CreationAction,
		At:         now,
		Details: map[string]any{
			"firstNumber": Number{prefix, year, reserved.FirstSequence}.String(),
			"lastNumber":  Number{prefix, year, reserved.LastSequence}.String(),
		},
	})
}

// buildCounterAdvance returns the statement that adds increment to a counter and returns its value. The row
// stays locked until the commit, so a rollback leaves no gap. Transactions queue on the advisory lock,
// which wakes one waiter at a time, where the row's lock would wake them all to compete again.
func buildCounterAdvance(prefix string, year, increment int) clause.Expr {
	return gorm.Expr(`
		INSERT INTO document_counters AS counter (prefix, year, last_sequence)
		SELECT ?, ?, ? FROM pg_advisory_xact_lock(hashtext(?), ?)
		ON CONFLICT (prefix, year) DO UPDATE SET last_sequence = counter.last_sequence + excluded.last_sequence
		RETURNING last_sequence`, prefix, year, increment, prefix, year)
}

// findReclaimableNumber reports whether text is a number with prefix that is reserved and not yet taken.
func findReclaimableNumber(tx *gorm.DB, text, prefix string) (Number, bool, error) {
	number, ok := ParseNumber(text)
	if !ok || number.Prefix != prefix {
		return number, false, nil
	}
	var isReclaimable bool
	err := tx.Raw(`
		SELECT EXISTS (SELECT FROM reserved_ranges WHERE prefix = ? AND year = ? AND ? BETWEEN first_sequence AND last_sequence)
			AND NOT EXISTS (SELECT FROM documents WHERE number = ?)`,
		number.Prefix, number.Year, number.Sequence, text).Row().Scan(&isReclaimable)
	return number, isReclaimable, err
}

// insertNumbered numbers, inserts and audits row in one statement, because every issue of the same
// type waits for the counter from this statement to the commit. A number without a Sequence takes the
// counter's next one.
func insertNumbered(tx *gorm.DB, row Row, number Number, entry audit.Entry) (string, error) {
	sequence := buildCounterAdvance(number.Prefix, number.Year, 1)
	if number.Sequence != 0 {
		sequence = gorm.Expr("SELECT ?::integer", number.Sequence)
	}
	derived := row.DerivedState
	var assignedNumber string
	err := tx.Raw(`
		WITH counter (sequence) AS (?),
		inserted AS (
			INSERT INTO documents (content, state, follow_up_status, current_due_on, corrected_by_id, photos_complete)
			SELECT ?::jsonb || jsonb_build_object('number', ?::text || lpad(sequence::text, greatest(5, length(sequence::text)), '0')), ?, ?, ?, ?, ?
			FROM counter
			RETURNING number, content
		)
		SELECT number FROM inserted, append_audit_entry(
			?::jsonb || jsonb_build_object('contentHash', hash_content(content), 'details', jsonb_build_object('number', number)))`,
		sequence, audit.JSON(row.Content), fmt.Sprintf("%s-%d-", number.Prefix, number.Year),
		derived.State, derived.FollowUpStatus, derived.CurrentDueOn, derived.CorrectedByID, derived.PhotosComplete,
		audit.JSON(entry)).Row().Scan(&assignedNumber)
	return assignedNumber, record.Documents.ConvertInsertError(err)
}
