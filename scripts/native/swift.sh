#!/usr/bin/env bash
# Usage: swift.sh [FOLDER COMMAND...]
# Runs a command of the open-source Swift toolchain in FOLDER. With no arguments it only gets the toolchain.
# That is the one on PATH, or else Debian trixie's, installed once into a cache. Debian's holds no Apple SDK.
set -euo pipefail

if command -v swift >/dev/null; then
  [ $# -gt 0 ] || exit 0
  cd "$1" && exec "${@:2}"
fi

if [ "$(id -u)" != 0 ] || ! command -v apt-get >/dev/null; then
  echo 'Swift is not on PATH. Install Swift 5.9 or later, or run this as root on Debian to have it fetched.' >&2
  exit 1
fi

cache=${XDG_CACHE_HOME:-$HOME/.cache}/itinerary
root=$cache/swift-trixie

install_toolchain() {
  export DEBIAN_FRONTEND=noninteractive
  apt-get -o DPkg::Lock::Timeout=600 update
  apt-get -o DPkg::Lock::Timeout=600 install --yes --no-install-recommends debootstrap debian-archive-keyring
  local mirror proxy=''
  mirror=$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' | sed -n 1p)
  [ -n "$mirror" ] || { echo "None of this machine's apt sources is a Debian mirror." >&2 && exit 1; }
  eval "$(apt-config shell proxy Acquire::http::Proxy)"
  [ -z "$proxy" ] || export http_proxy=$proxy

  rm -rf --one-file-system "$root"
  # In a mount namespace of its own, an interrupted run leaves nothing mounted in the cache.
  unshare --mount debootstrap --variant=minbase \
    --include=swiftlang,swiftlang-dev,libc6-dev,libstdc++-14-dev,tzdata,git trixie "$root" "$mirror"
  rm -f "$root"/var/cache/apt/archives/*.deb
  mkdir "$root/project"
  touch "$root/installed"
}

mkdir -p "$cache"
(
  flock 9
  [ -e "$root/installed" ] || install_toolchain >&2
) 9>"$cache/swift.lock"
[ $# -gt 0 ] || exit 0

exec unshare --mount bash -c '
  mount --bind "$2" "$1/project" && mount --rbind /dev "$1/dev" &&
    exec unshare --pid --fork --kill-child --root="$1" --wd=/project --mount-proc \
      env -i HOME=/root PATH=/usr/bin TZ="${TZ:-UTC}" "${@:3}"' enter "$root" "$(realpath "$1")" "${@:2}"
