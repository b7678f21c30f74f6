#!/usr/bin/env bash
# Starts the API, Metro for a phone's development build, and the browser preview.
set -euo pipefail

export HOST="${HOST:-127.0.0.1}" PORT="${PORT:-8000}"
export EXPO_PUBLIC_API_URL="http://$HOST:$PORT" REACT_NATIVE_PACKAGER_HOSTNAME="$HOST"

cat <<TEXT
API              $EXPO_PUBLIC_API_URL
Metro (phone)    http://$HOST:8081
Browser preview  http://localhost:8082
Test logins      dev/logins.json

TEXT

exec concurrently --kill-others --names api,phone,preview \
  'npm run dev:server' \
  'expo start --dev-client --port 8081' \
  'expo start dev/preview --port 8082'
