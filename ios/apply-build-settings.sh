#!/bin/sh
# An Xcode build phase. A debug build may use plain HTTP on the local network; a release build
# keeps Info.plist as it is, which allows only HTTPS, and needs its settings.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string "Connects to the development server." "$info_plist"
  exit 0
fi

case "${APLOMB_SERVER_URL:-}" in
https://*) ;;
*)
  echo "error: APLOMB_SERVER_URL must start with https:// in a release build, got: ${APLOMB_SERVER_URL:-}" >&2
  exit 1
  ;;
esac

if [ -z "${APLOMB_MAPS_API_KEY:-}" ]; then
  echo "error: APLOMB_MAPS_API_KEY must be set in a release build" >&2
  exit 1
fi
