"""A local HTTP server for testing the gateway adapters."""

import json
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from pydantic import SecretStr

from kervan.gateways.http import HttpService


@contextmanager
def serve_json(response=None, status=200, hang=False, trickle=False):
    """Yield an HttpService for a loopback server with one fixed response, and its request log."""
    requests = []
    released = Event()

    class Handler(BaseHTTPRequestHandler):
        def handle_request(self):
            body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
            requests.append(
                {
                    "method": self.command,
                    "path": self.path,
                    "authorization": self.headers["Authorization"],
                    "body": json.loads(body) if body else None,
                }
            )
            if hang:
                released.wait()
                return
            if trickle:
                self.send_endless_header()
                return
            self.send_response(status)
            self.end_headers()
            self.wfile.write(json.dumps(response).encode())

        def send_endless_header(self):
            with suppress(OSError):
                self.wfile.write(b"HTTP/1.1 200 OK\r\nX-Padding: ")
                while not released.wait(0.01):
                    self.wfile.write(b"x")

        do_GET = do_POST = do_PUT = do_DELETE = handle_request  # noqa: N815

    server = ThreadingHTTPServer(("127.0.0.1", 0), Handler)
    Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
    url = f"http://127.0.0.1:{server.server_port}"
    try:
        yield HttpService(url, SecretStr("test-key"), 0.1 if hang or trickle else 30), requests
    finally:
        released.set()
        server.shutdown()
        server.server_close()
