#!/usr/bin/env bash
# unpack-debian.sh FOLDER PACKAGE...: unpacks packages, and the libraries that this machine lacks for them.
# Installing them would start daemons, so apt gets a state of its own and nothing outside FOLDER's parent changes.
set -euo pipefail
folder=$1
shift
apt=$(dirname "$folder")/apt
mkdir -p "$apt/lists/partial"
exec 9>"$apt/lock"
flock 9
[ -d "$folder" ] && exit

cat >"$apt/config" <<CONFIG
Dir::State::Lists "$apt/lists";
Dir::Cache "$apt";
APT::Sandbox::User "$(id -un)";
#clear APT::Update::Post-Invoke;
#clear APT::Update::Post-Invoke-Success;
CONFIG
apt-get -qq -c "$apt/config" update
libraries=$(apt-get -c "$apt/config" install --simulate --no-install-recommends "$@" | awk '/^Inst lib/ { print $2 }')

rm -rf "$apt/download"
mkdir "$apt/download"
cd "$apt/download"
apt-get -qq -c "$apt/config" download "$@" $libraries
for package in *.deb; do dpkg -x "$package" unpacked; done
mv unpacked "$folder"
