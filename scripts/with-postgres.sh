#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throw-away cluster of Debian's PostgreSQL.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
folder=$(mktemp -d /tmp/swim-postgres-XXXXXX)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
pg() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'pg pg_ctl stop -m immediate; rm -rf "$folder"' EXIT
pg initdb --auth=trust --username=postgres --encoding=UTF8 --no-locale
pg pg_ctl start --wait -l "$folder/log" -o "-h 127.0.0.1 -p $port -k $folder"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
