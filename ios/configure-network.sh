#!/bin/sh
# Xcode build phase. Debug builds may use HTTP on the local network; all other
# builds require an https API address.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$plist_path"
  exit 0
fi

case "${PORELIGHT_API_URL:-}" in
  https://?*) ;;
  *)
    echo "error: PORELIGHT_API_URL must be an https URL; received \"${PORELIGHT_API_URL:-}\"" >&2
    exit 1
    ;;
esac
