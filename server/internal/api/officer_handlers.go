package api

import (
	"context"

	"aplomb/server/internal/openapi"
)

func (h *CoreHandler) GetProfile(ctx context.Context, _ openapi.GetProfileRequestObject) (openapi.GetProfileResponseObject, error) {
	profile, err := h.Accounts.GetProfile(ctx, getActor(ctx))
	return openapi.GetProfile200JSONResponse(profile), err
}

func (h *CoreHandler) UpdateSignature(ctx context.Context, request openapi.UpdateSignatureRequestObject) (openapi.UpdateSignatureResponseObject, error) {
	profile, err := h.Accounts.UpdateSignature(ctx, getActor(ctx), request.Body.SignatureURL)
	return openapi.UpdateSignature200JSONResponse(profile), err
}

func (h *CoreHandler) ListOfficers(ctx context.Context, _ openapi.ListOfficersRequestObject) (openapi.ListOfficersResponseObject, error) {
	officers, err := h.Accounts.ListOfficers(ctx, getActor(ctx))
	return openapi.ListOfficers200JSONResponse{Items: officers}, err
}

func (h *CoreHandler) InviteOfficer(ctx context.Context, request openapi.InviteOfficerRequestObject) (openapi.InviteOfficerResponseObject, error) {
	officer, err := h.Accounts.InviteOfficer(ctx, getActor(ctx), *request.Body)
	return openapi.InviteOfficer201JSONResponse(officer), err
}

func (h *CoreHandler) GetOfficer(ctx context.Context, request openapi.GetOfficerRequestObject) (openapi.GetOfficerResponseObject, error) {
	officer, err := h.Accounts.GetOfficer(ctx, getActor(ctx), request.ID)
	return openapi.GetOfficer200JSONResponse(officer), err
}

func (h *CoreHandler) UpdateOfficer(ctx context.Context, request openapi.UpdateOfficerRequestObject) (openapi.UpdateOfficerResponseObject, error) {
	officer, err := h.Accounts.UpdateOfficer(ctx, getActor(ctx), request.ID, *request.Body)
	return openapi.UpdateOfficer200JSONResponse(officer), err
}

func (h *CoreHandler) ResendInvitation(ctx context.Context, request openapi.ResendInvitationRequestObject) (openapi.ResendInvitationResponseObject, error) {
	err := h.Accounts.ResendInvitation(ctx, getActor(ctx), request.ID)
	return openapi.ResendInvitation204Response{}, err
}

func (h *CoreHandler) RevokeDevice(ctx context.Context, request openapi.RevokeDeviceRequestObject) (openapi.RevokeDeviceResponseObject, error) {
	officer, err := h.Accounts.RevokeDevice(ctx, getActor(ctx), request.ID)
	return openapi.RevokeDevice200JSONResponse(officer), err
}

func (h *CoreHandler) ReinstateDevice(ctx context.Context, request openapi.ReinstateDeviceRequestObject) (openapi.ReinstateDeviceResponseObject, error) {
	officer, err := h.Accounts.ReinstateDevice(ctx, getActor(ctx), request.ID)
	return openapi.ReinstateDevice200JSONResponse(officer), err
}
