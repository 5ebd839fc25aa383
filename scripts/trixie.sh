# Sourced by the scripts that need a program which Debian bookworm lacks.

# Installs PACKAGES (comma-separated) of Debian trixie, once, into a cached folder called NAME, and prints its path.
# Usage: trixie_root NAME PACKAGES
trixie_root() (
  set -e
  cache=${XDG_CACHE_HOME:-$HOME/.cache}/itinerary
  root=$cache/$1-trixie
  mkdir -p "$cache"
  exec 9>"$root.lock"
  flock 9
  [ -e "$root/installed" ] || {
    export DEBIAN_FRONTEND=noninteractive
    apt-get -o DPkg::Lock::Timeout=600 update
    apt-get -o DPkg::Lock::Timeout=600 install --yes --no-install-recommends debootstrap debian-archive-keyring
    mirror=$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' | sed -n 1p)
    [ -n "$mirror" ] || { echo "None of this machine's apt sources is a Debian mirror." && exit 1; }
    proxy=''
    eval "$(apt-config shell proxy Acquire::http::Proxy)"
    [ -z "$proxy" ] || export http_proxy=$proxy

    rm -rf --one-file-system "$root"
    # Postgres would otherwise create a cluster of its own.
    mkdir -p "$root/project" "$root/etc/postgresql-common/createcluster.d"
    echo 'create_main_cluster = false' >"$root/etc/postgresql-common/createcluster.d/none.conf"
    # In a mount namespace of its own, an interrupted run leaves nothing mounted in the cache.
    unshare --mount debootstrap --variant=minbase --include="$2" trixie "$root" "$mirror"
    rm -f "$root"/var/cache/apt/archives/*.deb
    touch "$root/installed"
  } >&2
  echo "$root"
)
