"""Dumps the database, restores it under another name and verifies the copy's ledger."""

import subprocess
import time

from sqlalchemy import NullPool, create_engine, func, select

from dev.databases import create_databases
from kervan.ledger.models import Posting
from tests.faults.processes import KERVAN_COMMAND

DUMP_OPTIONS = ["--single-transaction", "--hex-blob", "--set-gtid-purged=OFF"]


def check_backup_and_restore(mysql, environment, output_directory):
    start_time = time.monotonic()
    dump_path = output_directory / "backup.sql"
    restored_url = mysql.url.set(database="kervan_restored")
    dump = [mysql.bin_directory / "mysqldump", *mysql.client_options, *DUMP_OPTIONS]
    subprocess.run([*dump, f"--result-file={dump_path}", mysql.url.database], check=True)
    create_databases(restored_url, drop_existing=True)
    with dump_path.open("rb") as dump_file:
        restore = [mysql.bin_directory / "mysql", *mysql.client_options, restored_url.database]
        subprocess.run(restore, stdin=dump_file, check=True)
    environment = environment | {"DATABASE_URL": restored_url.render_as_string()}
    subprocess.run([*KERVAN_COMMAND, "verify-ledger"], env=environment, check=True)

    posting_count = _count_postings(restored_url)
    assert posting_count == _count_postings(mysql.url), f"restored posting_count={posting_count}"
    return {
        "posting_count": posting_count,
        "dump_megabytes": round(dump_path.stat().st_size / 1e6),
        "duration_seconds": round(time.monotonic() - start_time),
    }


def _count_postings(url):
    with create_engine(url, poolclass=NullPool).connect() as connection:
        return connection.scalar(select(func.count()).select_from(Posting))
