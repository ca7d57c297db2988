#!/usr/bin/env bash
# Fails if the OpenAPI file or the generated client differs from what the server's code produces.
set -euo pipefail

hash_generated_files() {
  cat server/openapi.json src/services/generated/* | sha256sum
}

previous_hash=$(hash_generated_files)
npm run generate:api
if [ "$(hash_generated_files)" != "$previous_hash" ]; then
  echo 'The generated API was stale. Commit the result of `npm run generate:api`.' >&2
  exit 1
fi
