#!/usr/bin/env bash
# Usage: backup.sh BACKUP_ROOT. Reads DATABASE_URL and PHOTO_DIRECTORY. Safe while the API runs.
# Prints the directory of the new backup.
set -euo pipefail
umask 077

# The account deletion delay plus this period must stay within 30 days.
RETENTION_DAYS=14

backup_root=${1:?Usage: backup.sh BACKUP_ROOT}
backup_directory=$backup_root/yaylov-$(date -u +%Y%m%dT%H%M%SZ)
partial_directory=$backup_directory.partial
trap 'rm -rf "$partial_directory"' EXIT
mkdir -p "$partial_directory" "${PHOTO_DIRECTORY:?}"

# The database goes first: a photo's files are written before its row, so the later archive holds
# the files of every row in the dump.
pg_dump --format=custom --no-owner --file="$partial_directory/database.dump" "${DATABASE_URL:?}"
# Exit status 1 means that a directory changed while it was read.
tar --create --file="$partial_directory/photos.tar" --exclude='*.tmp' \
  --directory="$PHOTO_DIRECTORY" . || [[ $? -eq 1 ]]
(cd "$partial_directory" && sha256sum database.dump photos.tar >SHA256SUMS)
mv "$partial_directory" "$backup_directory"

find "$backup_root" -mindepth 1 -maxdepth 1 -name 'yaylov-*' \
  -mmin "+$((RETENTION_DAYS * 24 * 60))" -exec rm -rf {} +
echo "$backup_directory"
