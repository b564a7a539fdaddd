package geocode

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterFolder spells out the letters that Unicode decomposition leaves whole.
var letterFolder = strings.NewReplacer("ß", "ss", "œ", "oe", "æ", "ae", "ø", "o", "ł", "l", "đ", "d", "ı", "i", "º", " ", "ª", " ")

// umlautExpander gives the spelling that German uses where umlauts are unavailable.
var umlautExpander = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "Ä", "Ae", "Ö", "Oe", "Ü", "Ue")

// splitWords returns the words of text in lower case, without accents or punctuation.
func splitWords(text string) []string {
	withoutAccents := strings.Map(func(r rune) rune {
		if unicode.Is(unicode.Mn, r) {
			return -1
		}
		return r
	}, norm.NFKD.String(letterFolder.Replace(strings.ToLower(text))))
	return strings.FieldsFunc(withoutAccents, func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsDigit(r) })
}

func startsWithDigit(word string) bool { return word != "" && word[0] >= '0' && word[0] <= '9' }

func isNumeric(word string) bool { return strings.Trim(word, "0123456789") == "" }

func hasDigit(word string) bool { return strings.ContainsAny(word, "0123456789") }

// particles are articles and prepositions, which people add to a street's name and drop from it freely.
// The last line holds words for "number".
var particles = strings.Fields(`
	de du des d la le les l a au aux et
	the of and s
	der die das den dem am an im in zum zur auf
	del el los las y
	n no nr nro num numero`)

// streetTypeAbbreviations and wordAbbreviations hold the usual short forms in French, English, German
// and Spanish. A street type can also be omitted.
var streetTypeAbbreviations = map[string]string{
	"rue": "r", "avenue": "av ave", "boulevard": "bd bld blvd boul bvd", "place": "pl", "chemin": "ch che chem",
	"allee": "all", "allees": "all", "impasse": "imp", "route": "rte rt", "quai": "q qu", "cours": "crs",
	"square": "sq", "passage": "pas pass", "promenade": "prom", "esplanade": "esp", "sentier": "sen",
	"traverse": "tra", "montee": "mte", "chaussee": "chs", "lotissement": "lot", "residence": "res",
	"street": "st str", "road": "rd", "lane": "ln", "drive": "dr", "close": "cl", "court": "ct",
	"crescent": "cres", "terrace": "ter terr tce", "highway": "hwy", "parkway": "pkwy", "gardens": "gdns",
	"grove": "gr gro", "circle": "cir", "trail": "trl", "way": "wy",
	"strasse": "str", "platz": "pl", "gasse": "g", "weg": "w",
	"calle": "c cl cll", "avenida": "av ave avd avda", "paseo": "p po pso", "plaza": "pl pza plza",
	"carretera": "ctra", "carrera": "cr cra kr", "camino": "cno cmno", "pasaje": "pje psje",
	"ronda": "rda", "travesia": "trva trav", "bulevar": "blvr bv", "glorieta": "gta",
}

var wordAbbreviations = map[string]string{
	"saint": "st", "sainte": "ste", "faubourg": "fg fbg", "general": "gal gen gral", "marechal": "mal",
	"docteur": "dr", "professeur": "pr prof", "president": "pdt", "commandant": "cdt", "lieutenant": "lt",
	"north": "n", "south": "s", "east": "e", "west": "w", "northeast": "ne", "northwest": "nw",
	"southeast": "se", "southwest": "sw", "mount": "mt", "fort": "ft", "great": "gt", "junior": "jr",
	"first": "1st", "second": "2nd", "third": "3rd", "fourth": "4th", "fifth": "5th",
	"sixth": "6th", "seventh": "7th", "eighth": "8th", "ninth": "9th", "tenth": "10th",
	"sankt": "st", "doktor": "dr", "professor": "prof", "burgermeister": "bgm",
	"san": "s", "santa": "sta", "santo": "sto", "doctor": "dr", "presidente": "pte pres",
	"teniente": "tte", "coronel": "cnel", "ingeniero": "ing", "nuestra": "ntra", "senora": "sra",
}

// compoundEndings are the street types that German joins to a name, as in "Bergstr.".
var compoundEndings = []string{"strasse", "platz"}

// listAbbreviations returns the short forms of word.
func listAbbreviations(word string) []string {
	abbreviations := strings.Fields(cmp.Or(streetTypeAbbreviations[word], wordAbbreviations[word]))
	for _, ending := range compoundEndings {
		if stem, found := strings.CutSuffix(word, ending); found && stem != "" {
			abbreviations = append(abbreviations, stem+streetTypeAbbreviations[ending])
		}
	}
	return abbreviations
}

// streetTypeWords holds every street type and its short forms.
var streetTypeWords = func() map[string]bool {
	words := map[string]bool{}
	for streetType := range streetTypeAbbreviations {
		for _, word := range append(listAbbreviations(streetType), streetType) {
			words[word] = true
		}
	}
	return words
}()

func isParticle(word string) bool { return slices.Contains(particles, word) }
