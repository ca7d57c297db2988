#!/usr/bin/env bash
# Installs the server outside the checkout, from a built wheel and from a git URL of HEAD.
# Each installation follows docs/deployment.md: it must accept a lead, back it up and restore it.
set -euo pipefail

repository_directory=$(git rev-parse --show-toplevel)
python=$(poetry -C "$repository_directory/server" env info --executable)
base_database_url=${DATABASE_URL:-postgresql:///scrapline_dev}
database_name="scrapline_install_$$"
scratch_directory=$(mktemp --directory)
server_pid=

build_database_url() {
  sed --regexp-extended "s|^([^/]*//[^/]*/)[^?]*|\1$1|" <<<"$base_database_url"
}
maintenance_url=$(build_database_url postgres)

stop_server_and_drop_database() {
  if [ -n "$server_pid" ]; then
    kill "$server_pid" && wait "$server_pid" || true
    server_pid=
  fi
  PGOPTIONS=--client-min-messages=warning dropdb --maintenance-db="$maintenance_url" --if-exists "$database_name"
}
trap 'stop_server_and_drop_database; rm -rf "$scratch_directory"' EXIT

send_request() {
  local path=$1
  shift
  curl --silent --fail-with-body --noproxy '*' --unix-socket api.sock "$@" "http://localhost$path"
}

check_installation() {
  local name=$1 requirement=$2
  mkdir -p "$scratch_directory/$name/media"
  cd "$scratch_directory/$name"
  "$python" -m venv venv
  venv/bin/pip install --quiet --disable-pip-version-check --no-compile "$requirement"
  printf 'SECRET_KEY=%s\nMEDIA_DIRECTORY=media\n' "$(openssl rand -hex 32)" >.env

  createdb --maintenance-db="$maintenance_url" --encoding=UTF8 --template=template0 "$database_name"
  venv/bin/scrapline migrate
  venv/bin/scrapline check
  local password
  password=$(openssl rand -hex 12)
  venv/bin/scrapline create-admin --name Owner --email owner@example.com --password-stdin <<<"$password"

  venv/bin/uvicorn --factory scrapline.main:create_production_app --uds api.sock --workers 2 \
    > >(tee server.log) 2>&1 &
  server_pid=$!
  send_request /ready --retry 60 --retry-delay 1 --retry-all-errors --retry-max-time 120 --max-time 120

  local credentials="{\"email\": \"owner@example.com\", \"password\": \"$password\", \"deviceId\": \"ci\"}"
  local access_token
  access_token=$(send_request /auth/login --json "$credentials" |
    "$python" -c 'import json, sys; print(json.load(sys.stdin)["accessToken"])')
  send_request /leads --oauth2-bearer "$access_token" --output /dev/null --json '{
    "id": "7b0e4d5c-3f0a-4c57-9a55-0d6a1c2b3e4f",
    "customerName": "Rakesh Sharma", "phone": "9876543210", "source": "call"
  }'
  send_request '/leads?search=9876543210' --oauth2-bearer "$access_token" --output leads.json
  grep --quiet 'Rakesh Sharma' leads.json

  venv/bin/scrapline create-backup backups
  stop_server_and_drop_database
  venv/bin/scrapline restore-backup backups
  psql --dbname="$DATABASE_URL" --command='SELECT customer_name FROM leads' | grep 'Rakesh Sharma'

  stop_server_and_drop_database
  grep --quiet '"GET /leads HTTP' server.log
  if grep --fixed-strings -e 9876543210 -e owner@example.com -e "$access_token" server.log; then
    echo 'server.log contains personal data or a token.' >&2
    exit 1
  fi
  echo "Installation from $name passed."
}

DATABASE_URL=$(build_database_url "$database_name")
export DATABASE_URL

commit=$(git rev-parse HEAD)
poetry -C "$repository_directory/server" build --quiet --format wheel --output "$scratch_directory/dist"
check_installation wheel "$scratch_directory"/dist/*.whl
check_installation git "git+file://$repository_directory@$commit#subdirectory=server"
