package api

import (
	"context"

	"aplomb/server/internal/geocode"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/routing"
)

// GeoHandler serves geocoding and routing.
type GeoHandler struct {
	Geocoding *geocode.Service
	Routing   *routing.Service
}

func (h *GeoHandler) GeocodeAddress(ctx context.Context, request openapi.GeocodeAddressRequestObject) (openapi.GeocodeAddressResponseObject, error) {
	items, err := h.Geocoding.Suggest(ctx, request.Params.Q, *request.Params.Limit)
	return openapi.GeocodeAddress200JSONResponse{Items: items}, err
}

func (h *GeoHandler) GetRoute(ctx context.Context, request openapi.GetRouteRequestObject) (openapi.GetRouteResponseObject, error) {
	route, err := h.Routing.GetRoute(ctx, request.Params.From, request.Params.To)
	return openapi.GetRoute200JSONResponse(route), err
}

func (h *GeoHandler) ComputeRoutePlan(ctx context.Context, request openapi.ComputeRoutePlanRequestObject) (openapi.ComputeRoutePlanResponseObject, error) {
	plan, err := h.Routing.ComputePlan(ctx, *request.Body)
	return openapi.ComputeRoutePlan200JSONResponse(plan), err
}
