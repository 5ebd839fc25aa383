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

source "$(dirname "$0")/../trixie.sh"
root=$(trixie_root swift swiftlang,swiftlang-dev,libc6-dev,libstdc++-14-dev,tzdata,git)
[ $# -gt 0 ] || exit 0

exec unshare --mount bash -c '
  mount --bind "$2" "$1/project" && mount --rbind /dev "$1/dev" &&
    exec unshare --pid --fork --kill-child --root="$1" --wd=/project --mount-proc \
      env -i HOME=/root PATH=/usr/bin TZ="${TZ:-UTC}" "${@:3}"' enter "$root" "$(realpath "$1")" "${@:2}"
