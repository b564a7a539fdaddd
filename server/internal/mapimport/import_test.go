package mapimport_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"aplomb/server/internal/database/databasetest"
	"aplomb/server/internal/mapdata"
	"aplomb/server/internal/mapdata/mapdatatest"
	"aplomb/server/internal/mapimport"
)

// townPBFPath is a copy of the demo town, converted with libosmium.
const townPBFPath = "testdata/port-lumiere.osm.pbf"

func importData(t *testing.T, db *gorm.DB, data []byte, force bool) (mapdata.Map, error) {
	path := filepath.Join(t.TempDir(), "extract")
	require.NoError(t, os.WriteFile(path, data, 0o600))
	return mapimport.Import(t.Context(), db, path, mapimport.Options{Force: force, Progress: io.Discard, Now: time.Now})
}

func readTownPBF(t *testing.T) []byte {
	data, err := os.ReadFile(townPBFPath)
	require.NoError(t, err)
	return data
}

func encodeVillageXML(t *testing.T) []byte {
	return mapdatatest.New(t, `a-b-c`).AddRoads("ab bc").TagNode('a', "addr:street=Mill Street", "addr:housenumber=5").EncodeXML()
}

func compress(t *testing.T, data []byte) []byte {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write(data)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.Bytes()
}

func getCurrentMap(t *testing.T, db *gorm.DB) mapdata.Map {
	current, err := mapdata.GetCurrent(db)
	require.NoError(t, err)
	return current
}

func TestEveryFormatIsImported(t *testing.T) {
	db := databasetest.New(t)
	for name, testCase := range map[string]struct {
		data                 []byte
		expectedAddressCount int
	}{
		"XML":         {encodeVillageXML(t), 1},
		"gzipped XML": {compress(t, encodeVillageXML(t)), 1},
		"PBF":         {readTownPBF(t), 583},
		"gzipped PBF": {compress(t, readTownPBF(t)), 583},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := importData(t, db, testCase.data, true)

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedAddressCount, getCurrentMap(t, db).AddressCount)
		})
	}
}

func TestUnsortedExtractWithEditorIDsAndMissingNodesIsImported(t *testing.T) {
	const unsorted = `<osm>
		<way id="-1"><nd ref="9"/><nd ref="-2"/><nd ref="404"/><tag k="highway" v="residential"/></way>
		<node id="9" lat="0" lon="0.001"/>
		<way id="-1"><nd ref="9"/><nd ref="-2"/><nd ref="404"/><tag k="highway" v="residential"/></way>
		<node id="-2" lat="0" lon="0"/>
	</osm>`

	actual, err := importData(t, databasetest.New(t), []byte(unsorted), false)

	require.NoError(t, err)
	assert.Equal(t, 1, actual.SegmentCount)
}

func TestBadExtractIsRefusedAndKeepsThePreviousMap(t *testing.T) {
	db := databasetest.New(t)
	xml, pbf := encodeVillageXML(t), readTownPBF(t)
	previous, err := importData(t, db, xml, false)
	require.NoError(t, err)
	damagedPBF := slices.Clone(pbf)
	damagedPBF[len(pbf)/2] ^= 0xff

	for name, testCase := range map[string]struct {
		data            []byte
		expectedMessage string
	}{
		"empty":          {nil, "no OpenStreetMap nodes"},
		"text":           {[]byte("parcel,address\nAB-1,5 Mill Street\n"), "no OpenStreetMap nodes"},
		"binary":         {bytes.Repeat([]byte{0xff, 0}, 100), "corrupt or truncated"},
		"truncated XML":  {bytes.TrimSuffix(xml, []byte("</osm>")), "corrupt or truncated"},
		"truncated gzip": {compress(t, pbf)[:2000], "corrupt or truncated"},
		"truncated PBF":  {pbf[:len(pbf)-10], "corrupt or truncated"},
		"damaged PBF":    {damagedPBF, "corrupt or truncated"},
		"no roads":       {mapdatatest.New(t, `a-b`).AddWay("ab", "highway=footway").EncodeXML(), "no network of public roads"},
		"bad latitude":   {[]byte(`<osm><node id="1" lat="NaN" lon="0"/></osm>`), "node 1 has invalid coordinates"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := importData(t, db, testCase.data, true)

			require.ErrorContains(t, err, testCase.expectedMessage)
			assert.Equal(t, previous.ID, getCurrentMap(t, db).ID)
		})
	}
}

func TestMuchSmallerExtractNeedsForce(t *testing.T) {
	db := databasetest.New(t)
	_, err := importData(t, db, readTownPBF(t), false)
	require.NoError(t, err)

	_, unforcedErr := importData(t, db, encodeVillageXML(t), false)
	forced, forcedErr := importData(t, db, encodeVillageXML(t), true)

	require.ErrorIs(t, unforcedErr, mapimport.ErrMuchSmaller)
	require.NoError(t, forcedErr)
	assert.Equal(t, forced.ID, getCurrentMap(t, db).ID)
}

func TestFailedWriteKeepsThePreviousMap(t *testing.T) {
	db := databasetest.New(t)
	previous, err := importData(t, db, encodeVillageXML(t), false)
	require.NoError(t, err)
	require.NoError(t, db.Exec("ALTER TABLE addresses ADD CHECK (house_number = '5')").Error)

	_, err = importData(t, db, readTownPBF(t), false)

	require.Error(t, err)
	assert.Equal(t, previous.ID, getCurrentMap(t, db).ID)
}

func TestConcurrentImportsLeaveOneMap(t *testing.T) {
	db := databasetest.New(t)
	var imports errgroup.Group
	for range 3 {
		imports.Go(func() error {
			_, err := mapimport.Import(t.Context(), db, townPBFPath, mapimport.Options{Progress: io.Discard, Now: time.Now})
			return err
		})
	}
	require.NoError(t, imports.Wait())

	var rowCount int64
	require.NoError(t, db.Table("addresses").Count(&rowCount).Error)
	assert.EqualValues(t, getCurrentMap(t, db).AddressCount, rowCount)
}

func TestImportReportsProgress(t *testing.T) {
	var progress strings.Builder

	_, err := mapimport.Import(t.Context(), databasetest.New(t), townPBFPath, mapimport.Options{Progress: &progress, Now: time.Now})

	require.NoError(t, err)
	assert.Regexp(t, `(?s)Reading port-lumiere.osm.pbf.*100%.*Writing to the database`, progress.String())
}
