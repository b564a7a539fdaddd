package importer

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/openapi"
)

func suggestForHeader(t *testing.T, header string) map[string][]string {
	t.Helper()
	data := header + "\n" + strings.Repeat("10;", strings.Count(header, ";")) + "10\n"
	inspected, err := Inspect([]byte(data), openapi.ImportSource{})
	require.NoError(t, err)
	return inspected.Mapping.Columns
}

func TestSuggestionRecognisesEveryFieldInEachSpelling(t *testing.T) {
	fields := strings.Fields("parcelRef address lat lon zone surfaceM2 progressPct ownerName ownerPhone developerName permitNo status issuedOn expiresOn authorisedSurfaceM2")
	for _, header := range []string{
		strings.Join(fields, ";"),
		"parcel_ref;address;latitude;longitude;zone;surface_m2;progress_pct;owner_name;owner_phone;developer_name;permit_no;permit_status;issued_on;expires_on;authorised_surface_m2",
		"Parcel ID;Site address;Lat;Lng;Zoning;Area (m²);Progress %;Owner;Phone;Builder;Permit #;Status;Issue Date;Expiration Date;Permitted area",
		"RÉFÉRENCE CADASTRALE;ADRESSE DU TERRAIN;LATITUDE;LONGITUDE;ZONE PLU;SUPERFICIE;AVANCEMENT;PROPRIÉTAIRE;TÉL.;PROMOTEUR;N° DE PERMIS;ÉTAT;DATE DE DÉLIVRANCE;FIN DE VALIDITÉ;SURFACE AUTORISÉE",
		"Parcelle;Adresse;Lat;Long;Zonage;Surface;Avancement des travaux;Nom du demandeur;Téléphone du propriétaire;Maître d'ouvrage;Numéro de dossier;Statut;Date de décision;Date d'expiration;Surface de plancher autorisée",
	} {
		expected := map[string][]string{}
		for index, name := range strings.Split(header, ";") {
			expected[fields[index]] = []string{name}
		}
		assert.Equal(t, expected, suggestForHeader(t, header))
	}
}

func TestValuesThatResembleHeadersAreStillData(t *testing.T) {
	const rows = "Parcel 1;Address 1;Zone A\nParcel 2;Address 2;Zone B\n"
	for _, header := range []string{"parcel;address;zone\n", "SMP;DIRECCION;BARRIO\n"} {
		actual, err := Inspect([]byte(header+rows), openapi.ImportSource{})

		require.NoError(t, err)
		assert.Equal(t, 2, actual.RowCount, header)
	}
}

func TestSuggestionJoinsASplitParcelAndAddress(t *testing.T) {
	actual := suggestForHeader(t, "Commune;Libellé de la voie;Numéro de voie;Numéro de parcelle;Section")

	assert.Equal(t, map[string][]string{
		"parcelRef": {"Section", "Numéro de parcelle"},
		"address":   {"Numéro de voie", "Libellé de la voie", "Commune"},
	}, actual)
}

func TestSuggestionIgnoresColumnsAboutSomethingElse(t *testing.T) {
	actual := suggestForHeader(t, "Owner address;Email address;Area (ha);Parcel;Property address")

	assert.Equal(t, map[string][]string{"parcelRef": {"Parcel"}, "address": {"Property address"}}, actual)
}

func TestSuggestionLeavesOutAStatusWithoutAPermitNumber(t *testing.T) {
	assert.NotContains(t, suggestForHeader(t, "Parcel;Address;Status"), "status")
}
