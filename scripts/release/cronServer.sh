#!/usr/bin/env bash
# Usage: cronServer.sh [PORT]
# Runs a throw-away Postgres 17 with pg_cron on loopback, until killed. With no port it only gets the programs.
# They are Debian trixie's, installed once into a cache: bookworm's pg_cron cannot schedule by seconds.
set -euo pipefail

if [ "$(id -u)" != 0 ] || ! command -v apt-get >/dev/null; then
  echo 'Run this as root on Debian.' >&2
  exit 1
fi

source "$(dirname "$0")/../trixie.sh"
root=$(trixie_root postgres postgresql-17-cron)
[ $# -gt 0 ] || exit 0

server='
  initdb --auth trust --encoding UTF8 --locale C.UTF-8 --no-sync >/dev/null &&
    postgres -h 127.0.0.1 -p "$1" -k /tmp -c fsync=off -c dynamic_shared_memory_type=sysv -c shared_preload_libraries=pg_cron -c cron.host=127.0.0.1'

# The namespaces, and the data with them, end when this process does.
exec unshare --mount --ipc bash -c '
  mount -t tmpfs none "$1/tmp" && mount --rbind /dev "$1/dev" &&
    exec unshare --pid --fork --kill-child --root="$1" --mount-proc \
      env -i PATH=/usr/lib/postgresql/17/bin:/usr/bin:/usr/sbin PGDATA=/tmp/data \
      runuser -u postgres -- bash -c "$2" server "$3"' enter "$root" "$server" "$1"
