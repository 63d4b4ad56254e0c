"""A dedicated MySQL server with full durability, which the test can kill."""

import getpass
import os
import subprocess

from sqlalchemy import URL

from benchmarks.servers import find_free_port
from tests.faults.http_client import LOOPBACK
from tests.faults.processes import ChildProcess


class MysqlServer(ChildProcess):
    def __init__(self, bin_directory, output_directory):
        self.bin_directory = bin_directory
        port = find_free_port()
        data_directory = output_directory / "mysql"
        # The server's self-signed certificate names no host.
        tls = {"ssl_ca": str(data_directory / "ca.pem"), "ssl_check_hostname": "false"}
        self.url = URL.create("mysql+pymysql", "root", None, LOOPBACK, port, "kervan", tls)
        self.client_options = ["--no-defaults", f"--host={LOOPBACK}", f"--port={port}", "-uroot"]
        command = [
            bin_directory / "mysqld",
            "--no-defaults",
            f"--user={getpass.getuser()}",
            f"--datadir={data_directory}",
            f"--socket={output_directory / 'mysql.sock'}",
            f"--bind-address={LOOPBACK}",
            f"--port={port}",
            "--mysqlx=OFF",
            "--performance-schema=OFF",
            "--innodb-flush-log-at-trx-commit=1",
            "--sync-binlog=1",
        ]
        super().__init__("mysql", command, dict(os.environ), output_directory)

    def initialize_data(self):
        subprocess.run([*self.command, "--initialize-insecure"], check=True, capture_output=True)

    def is_ready(self):
        return "ready for connections" in self.log_path.read_text()
