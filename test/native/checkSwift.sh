#!/usr/bin/env bash
# Parses every Swift file, then compiles and tests the Foundation-only package.
# The parse finds syntax errors only: type checking the targets requires Xcode.
set -euo pipefail
cd "$(dirname "$0")/../.."

for command_name in swift swiftc; do
  if ! command -v "$command_name" >/dev/null; then
    echo "error: $command_name is not on PATH. Install Swift 6; see docs/building-ios.md." >&2
    exit 1
  fi
done

find ios \( -name Pods -o -name build -o -name .build \) -prune -o -name '*.swift' -print0 |
  xargs -0 swiftc -parse
# Every test uses XCTest.
swift test --package-path ios/GlanceKit --disable-swift-testing
