#!/bin/bash
# Xcode's "Bundle React Native code and images" phase. Only a release embeds a bundle.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  for name in EXPO_PUBLIC_API_URL EXPO_PUBLIC_WEB_URL; do
    if [[ "${!name}" != https://* ]]; then
      echo "error: Set $name to an https address for a release build." >&2
      exit 1
    fi
  done
fi

PROJECT_ROOT="$(cd "$SRCROOT/.." && pwd)"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export PROJECT_ROOT CLI_PATH ENTRY_FILE="$PROJECT_ROOT/index.ts" BUNDLE_COMMAND=export:embed

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
