// The icon and tone of a photo that the server does not have.
export const PHOTO_STATUS_APPEARANCES = {
  pending: { tone: 'warning', icon: 'cloud-upload' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  abandoned: { tone: 'danger', icon: 'alert-circle' },
  missing: { tone: 'warning', icon: 'hourglass' },
  lost: { tone: 'neutral', icon: 'close-circle' },
};
