#!/usr/bin/env bash
# Parses and lints every Kotlin source. ktlint does not check types.
set -euo pipefail

cd "$(dirname "$0")/../.."

if ! command -v ktlint >/dev/null; then
  echo 'ktlint is not on PATH. See "Checks" in docs/building-android.md.' >&2
  exit 1
fi

ktlint --relative 'android/*/src/**/*.kt'
echo 'ktlint: all Kotlin sources pass.'
