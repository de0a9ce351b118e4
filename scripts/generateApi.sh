#!/usr/bin/env bash
# Writes openapi.json and the app's API types. With --check, fails if the committed files differ.
set -euo pipefail
cd "$(dirname "$0")/.."

openapi_path=apps/api/openapi.json
types_path=apps/mobile/src/api/generated/schema.ts

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

(cd apps/api && .venv/bin/python -m tangent openapi --output "$output_directory/openapi.json")
node_modules/.bin/openapi-typescript "$output_directory/openapi.json" \
  --output "$output_directory/schema.ts" \
  --root-types --root-types-no-schema-prefix --default-non-nullable=false

for path in "$openapi_path" "$types_path"; do
  generated_path="$output_directory/$(basename "$path")"
  if [[ "${1:-}" != --check ]]; then
    cp "$generated_path" "$path"
  elif ! cmp --silent "$generated_path" "$path"; then
    echo "$path is stale. Run: npm run generate:api" >&2
    exit 1
  fi
done
