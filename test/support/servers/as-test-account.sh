#!/usr/bin/env bash
# as-test-account.sh FOLDER COMMAND...: runs a server as the unprivileged account in FOLDER/passwd.
# The account exists only in a private namespace, so the machine's own accounts stay as they are.
set -euo pipefail
folder=$1
shift
mount --bind "$folder/passwd" /etc/passwd
mount --bind "$folder/group" /etc/group
mount --bind "$folder/pam.d" /etc/pam.d
mount -t tmpfs -o size=256k tmpfs "$folder/home/small-disk"
exec unshare --map-user=1000 --map-group=1000 setpriv --pdeathsig KILL "$@"
