package importer

import (
	"regexp"
	"strings"

	"aplomb/server/internal/openapi"
)

// A role is a field, or one of the parts below, that a header can name.
type role string

const (
	roleSection     role = "section"
	roleHouseNumber role = "houseNumber"
	roleStreetType  role = "streetType"
	roleStreet      role = "street"
	roleTown        role = "town"
)

// headerRule recognises the English and French headers of one role, as normaliseHeader spells them.
type headerRule struct {
	role role
	// patterns is ordered from the strongest to the weakest.
	patterns []*regexp.Regexp
	// exclusion matches headers that are about something else.
	exclusion *regexp.Regexp
}

const (
	ownerWords     = `owner|owners|proprietaire|proprietaires|applicant|demandeur|petitionnaire|beneficiaire|titulaire`
	developerWords = `developer|builder|contractor|promoteur|constructeur|maitre ouvrage`
	otherParty     = ownerWords + `|` + developerWords + `|agent|architect|architecte|contact|mail|email|mailing|courriel`
	permitWords    = `permit|permis|autorisation|licence|license|application|dossier|pc`
	phoneWords     = `phone|telephone|tel|mobile|portable`
	surfaceWords   = `surface|superficie|area|contenance|m2|sqm`
	otherUnits     = `ha|hectares?|acres?|ft|ft2|sqft|feet|sf`
	contactDetails = phoneWords + `|address|adresse|mail|email|code|postal|zip|city|localite|ville|type|categorie|siren|siret|no|id`
)

// headerRules is in order of precedence: a column takes the first role for which it is the best.
var headerRules = []headerRule{
	newRule(openapi.ImportFieldAuthorisedSurfaceM2, otherUnits,
		`(authori[sz]ed|permitted|approved|permit) (floor )?(`+surfaceWords+`)`, `(`+surfaceWords+`) (plancher )?(autorisee|creee|authori[sz]ed)`),
	newRule(openapi.ImportFieldExpiresOn, ``,
		`expir\w*|fin validite|valid (until|to|through)|valable jusqu\w*|echeance|peremption`, `^(end date|date fin|date validite)$`),
	newRule(openapi.ImportFieldIssuedOn, `mois|month|annee|year|by|par`,
		`issued on|(issued?|grant|granted|approval|approved|decision) date|date (issued?|granted|approved)|^issued$|granted on|delivr\w*`,
		`date (reelle )?(decision|autorisation|arrete|accord|emission|octroi|permis)|permit date|accorde le`, `^(start date|valid from|date debut)$`),
	newRule(openapi.ImportFieldStatus, `date`,
		`^((`+permitWords+`) )?(status|statut)( (`+permitWords+`))?$`, `^etat( (`+permitWords+`|pd|dau))?$`, `status|statut`, `^decision$`),
	newRule(openapi.ImportFieldPermitNo, `date|type`,
		`(`+permitWords+`) (no|ref|id)`, `(no|ref|id|nom) (enregistrement )?(`+permitWords+`|pd|dau)`, `^(building )?(`+permitWords+`)( construire)?$`),
	newRule(openapi.ImportFieldCoordinates, ``, `lat(itude)? (lon|lng|long|longitude)`, `^(coordinates|coordonnees|gps|geo point|geolocation|geolocalisation|position)`),
	newRule(openapi.ImportFieldLat, ``, `^(lat|latitude)$`, `lat|latitude`),
	newRule(openapi.ImportFieldLon, ``, `^(lon|lng|long|longitude)$`, `lon|lng|longitude`),
	newRule(openapi.ImportFieldOwnerPhone, developerWords+`|agent|architect|architecte`,
		`(`+ownerWords+`) (`+phoneWords+`|contact)|(`+phoneWords+`) (no )?(`+ownerWords+`)`, phoneWords),
	newRule(openapi.ImportFieldDeveloperName, contactDetails, developerWords),
	newRule(openapi.ImportFieldOwnerName, contactDetails+`|first|last|prenom|surname`,
		`^(name |nom )?(owner|proprietaire)( name| nom)?$`, `(name|nom|denomination) (`+ownerWords+`)|(`+ownerWords+`) name`, `^(`+ownerWords+`)$`),
	newRule(openapi.ImportFieldProgressPct, `etat|status`, `progress|avancement|percent complete|completion pct`),
	newRule(openapi.ImportFieldSurfaceM2, otherUnits+`|code|name|community|planning`, `^(`+surfaceWords+`)( m2| sqm)?$`, surfaceWords),
	newRule(openapi.ImportFieldZone, `region|departement|operatoire|op|time`, `^(zone|zoning|zonage)$`, `zone|zoning|zonage`),
	newRule(roleSection, ``, `^section( cadastrale)?( 1)?$`),
	newRule(openapi.ImportFieldParcelRef, surfaceWords+`|address|adresse`,
		`(parcel|parcelle|plot) (ref|id)|(ref|id) (parcel|parcelle|cadastrale|cadastre)|cadastral (ref|no|id)`,
		`parcel|parcelle|parcelles|^(cadastre|apn|uprn|idu|plot|plot no)$`),
	newRule(roleHouseNumber, otherParty, `^(house|street|building) no$|^no (voie|rue|voirie)`),
	newRule(roleStreetType, otherParty, `^type voie`),
	newRule(roleStreet, otherParty, `^(street|road)( name)?$|^((nom|libelle) )?(rue|voie)( terrain)?$`),
	newRule(roleTown, otherParty, `^(city|town|ville|localite|commune)( terrain)?$`),
	newRule(openapi.ImportFieldAddress, otherParty, `^(address|adresse)$`, `address|adresse|addr`, `^(location|localisation|lieu)$`),
}

func newRule[Role ~string](name Role, exclusion string, expressions ...string) headerRule {
	rule := headerRule{role: role(name)}
	if exclusion != "" {
		rule.exclusion = compileWords(exclusion)
	}
	for _, expression := range expressions {
		rule.patterns = append(rule.patterns, compileWords(expression))
	}
	return rule
}

func compileWords(expression string) *regexp.Regexp {
	return regexp.MustCompile(`\b(?:` + expression + `)\b`)
}

// score is 0 when the rule does not match header, and higher for a stronger pattern.
func (rule headerRule) score(header string) int {
	if rule.exclusion != nil && rule.exclusion.MatchString(header) {
		return 0
	}
	for index, pattern := range rule.patterns {
		if pattern.MatchString(header) {
			return len(rule.patterns) - index
		}
	}
	return 0
}

var (
	camelCasePattern = regexp.MustCompile(`(\p{Ll})(\p{Lu})`)
	wordPattern      = regexp.MustCompile(`[a-z0-9]+|#`)
	// canonicalWords also drops articles and prepositions, by mapping them to nothing.
	canonicalWords = indexWords(map[string]string{
		"no":  "n num numero number nbr nr #",
		"ref": "reference references",
		"id":  "identifier identifiant",
		"":    "de du des d la l un une en of the in s",
	})
)

// normaliseHeader spells "N° de parcelle", "num_parcelle" and "NumParcelle" alike.
func normaliseHeader(header string) string {
	var words []string
	for _, word := range wordPattern.FindAllString(foldText(camelCasePattern.ReplaceAllString(header, "$1 $2")), -1) {
		if canonical, isListed := canonicalWords[word]; isListed {
			word = canonical
		}
		if word != "" {
			words = append(words, word)
		}
	}
	return strings.Join(words, " ")
}
