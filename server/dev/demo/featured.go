package demo

import "aplomb/server/internal/openapi"

// featuredProperties have fixed content, so that demos and browser tests can name them.
// Every test login is assigned to them.
var featuredProperties = []propertySpec{
	{
		address: "18 Acacia Avenue", parcelRef: "AB-0412", zone: "UB", surfaceM2: 412, progressPct: 65,
		ownerName: "Jean Kouassi", developerName: "Horizon Homes",
		permits: []permitSpec{
			{status: openapi.PermitStatusGranted, serial: 318, issuedDaysAgo: 760, validDays: 730, surfaceM2: 350},
			{status: openapi.PermitStatusGranted, serial: 44, issuedDaysAgo: 2870, validDays: 730, surfaceM2: 180},
		},
	},
	{
		address: "4 Harbour Road", parcelRef: "AC-0077", zone: "UA", surfaceM2: 268, progressPct: 30,
		ownerName: "Claire Fontaine", developerName: "Azur Construction",
		permits: []permitSpec{{status: openapi.PermitStatusGranted, serial: 127, issuedDaysAgo: 210, validDays: 1095, surfaceM2: 280}},
	},
	{address: "52 Mill Street", parcelRef: "AB-0390", zone: "UC", surfaceM2: 145, progressPct: 15, ownerName: "Marc Belkacem"},
	{
		address: "7 Orchard Lane", parcelRef: "AD-0105", zone: "UB", surfaceM2: 190, progressPct: 0, ownerName: "Inès Moreau",
		permits: []permitSpec{{status: openapi.PermitStatusPending, serial: 402, surfaceM2: 190}},
	},
	{
		address: "230 Station Boulevard", parcelRef: "AE-0021", zone: "UA", surfaceM2: 1840, progressPct: 90,
		ownerName: "Les Terrasses Ltd", developerName: "Meridian Estates",
		permits: []permitSpec{{status: openapi.PermitStatusGranted, serial: 261, issuedDaysAgo: 540, validDays: 1095, surfaceM2: 1600}},
	},
	{
		address: "9 Quarry Close", parcelRef: "AE-0148", zone: "N", surfaceM2: 96, progressPct: 100, ownerName: "Paulo Ferreira",
		permits: []permitSpec{{status: openapi.PermitStatusGranted, serial: 93, issuedDaysAgo: 420, validDays: 1095, surfaceM2: 100}},
	},
}
