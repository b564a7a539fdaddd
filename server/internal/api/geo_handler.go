package api

// GeoHandler serves geocoding and routing.
type GeoHandler struct{}
