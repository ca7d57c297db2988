#!/usr/bin/env bash
# Builds and compiles the release bundle of each platform, and checks that it holds no development code.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

case $(uname -s) in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

list_modules() {
  node -p 'JSON.parse(fs.readFileSync(process.argv[1])).sources.map(source => path.relative(".", source)).join("\n")' "$1"
}

npx react-native config >/dev/null

for platform in android ios; do
  bundle=$output_directory/$platform.bundle
  # Metro's cache is in TMPDIR and ignores variables, so sharing it would leak this address into other builds.
  TMPDIR=$output_directory API_BASE_URL=https://api.scrapline.example npx react-native bundle \
    --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" --assets-dest "$output_directory/$platform"
  "$hermesc" -O -w -emit-binary -out "$bundle.hbc" "$bundle"

  list_modules "$bundle.map" >"$bundle.modules"
  if ! grep -qx 'src/App.tsx' "$bundle.modules"; then
    echo "The $platform source map does not list src/App.tsx, so its paths cannot be checked." >&2
    exit 1
  fi
  if grep -E '^dev/|node_modules/(react-native-web|react-dom)/' "$bundle.modules"; then
    echo "The $platform release bundle contains the development modules listed above." >&2
    exit 1
  fi
  echo "$platform: $(wc -l <"$bundle.modules") modules, $(wc -c <"$bundle.hbc") bytes of Hermes bytecode"
done
