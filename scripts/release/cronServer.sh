#!/usr/bin/env bash
# Usage: cronServer.sh [PORT]
# Runs a throw-away Postgres 17 with pg_cron on loopback, until killed. With no port it only gets the programs.
# They are Debian trixie's, installed once into a cache: bookworm's pg_cron cannot schedule by seconds.
set -euo pipefail

if [ "$(id -u)" != 0 ] || ! command -v apt-get >/dev/null; then
  echo 'Run this as root on Debian.' >&2
  exit 1
fi

root=${XDG_CACHE_HOME:-$HOME/.cache}/itinerary/postgres-trixie

install_server() {
  export DEBIAN_FRONTEND=noninteractive
  apt-get -o DPkg::Lock::Timeout=600 update
  apt-get -o DPkg::Lock::Timeout=600 install --yes --no-install-recommends debootstrap debian-archive-keyring
  local mirror proxy=''
  mirror=$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' | sed -n 1p)
  eval "$(apt-config shell proxy Acquire::http::Proxy)"
  [ -z "$proxy" ] || export http_proxy=$proxy

  rm -rf --one-file-system "$root"
  mkdir -p "$root/etc/postgresql-common/createcluster.d"
  echo 'create_main_cluster = false' >"$root/etc/postgresql-common/createcluster.d/none.conf"
  unshare --mount debootstrap --variant=minbase --include=postgresql-17-cron trixie "$root" "$mirror"
  rm -f "$root"/var/cache/apt/archives/*.deb
  touch "$root/installed"
}

[ -e "$root/installed" ] || install_server >&2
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
