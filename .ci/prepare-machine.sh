# Sourced by .ci/run: installs the system packages and Poetry, and starts PostgreSQL.

run_as_root() {
  if [ "$(id -u)" -eq 0 ]; then "$@"; else sudo "$@"; fi
}

system_packages=(postgresql chromium fonts-roboto-unhinted fonts-noto-core pipx)
missing_packages=()
for package in "${system_packages[@]}"; do
  if [ "$(dpkg-query --show --showformat='${db:Status-Status}' "$package" 2>/dev/null)" != installed ]; then
    missing_packages+=("$package")
  fi
done
if [ "${#missing_packages[@]}" -gt 0 ]; then
  run_as_root apt-get update
  run_as_root env DEBIAN_FRONTEND=noninteractive apt-get install --yes --no-install-recommends "${missing_packages[@]}"
fi

export PATH="$PATH:$HOME/.local/bin"
if ! command -v poetry >/dev/null; then
  PIPX_BIN_DIR="$HOME/.local/bin" pipx install 'poetry>=2.2,<3'
fi

if [ -z "${DATABASE_URL:-}" ]; then
  if ! pg_isready --quiet; then
    run_as_root service postgresql start
    timeout 60 bash -c 'until pg_isready --quiet; do sleep 1; done'
  fi
  # The default DATABASE_URL connects as the operating system user.
  if ! psql --dbname=postgres --command='' 2>/dev/null; then
    run_as_root runuser --user=postgres -- createuser --createdb "$(id -un)"
  fi
fi
