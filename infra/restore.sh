#!/usr/bin/env bash
# Usage: restore.sh BACKUP_DIRECTORY. Needs yaylov on PATH.
# Reads DATABASE_URL, PHOTO_DIRECTORY and DELETION_JOURNAL_DIRECTORY.
# Stop the API first. The database must be empty, so that a mistake overwrites nothing.
set -euo pipefail

backup_directory=${1:?Usage: restore.sh BACKUP_DIRECTORY}
(cd "$backup_directory" && sha256sum --check --quiet SHA256SUMS)

table_count=$(psql --no-psqlrc --tuples-only --no-align \
  --command="SELECT count(*) FROM pg_tables WHERE schemaname = 'public'" "${DATABASE_URL:?}")
if [[ $table_count -ne 0 ]]; then
  echo "The database at DATABASE_URL has $table_count tables; restore into an empty one." >&2
  exit 1
fi
if [[ ! -d ${DELETION_JOURNAL_DIRECTORY:?} ]]; then
  echo "DELETION_JOURNAL_DIRECTORY does not exist; without it, erased accounts would return." >&2
  exit 1
fi

mkdir -p "${PHOTO_DIRECTORY:?}"
tar --extract --file="$backup_directory/photos.tar" --directory="$PHOTO_DIRECTORY"
pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" \
  "$backup_directory/database.dump"
yaylov migrate
yaylov replay-deletions
# Phones notice the new epoch, resync in full and upload what the backup lacks.
yaylov rotate-sync-epoch
