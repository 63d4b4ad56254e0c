"""A minimal keep-alive HTTP/1.1 client. A full one would use the CPU that the server needs."""

import asyncio
import json
from dataclasses import dataclass

LOOPBACK = "127.0.0.1"
CONNECTION_ERRORS = (OSError, asyncio.IncompleteReadError)


@dataclass(frozen=True)
class Response:
    status: int
    body: dict


async def read_message(reader):
    """Return the words of the start line, the headers and the body of a request or response."""
    start_line, *lines = (await reader.readuntil(b"\r\n\r\n")).decode().strip().split("\r\n")
    headers = {name.lower(): value for name, value in (line.split(": ", 1) for line in lines)}
    body = await reader.readexactly(int(headers.get("content-length", 0)))
    return start_line.split(), headers, body


def encode_head(start_line, headers):
    lines = [start_line, *(f"{name}: {value}" for name, value in headers.items())]
    return "\r\n".join([*lines, "", ""]).encode()


class ConnectionPool:
    def __init__(self, port):
        self.port = port
        self._idle_connections = []

    async def send_request(self, method, path, headers=None, body=b""):
        if self._idle_connections:
            reader, writer = self._idle_connections.pop()
        else:
            reader, writer = await asyncio.open_connection(LOOPBACK, self.port)
        defaults = {"Host": LOOPBACK, "Content-Type": "application/json"}
        headers = defaults | (headers or {}) | {"Content-Length": len(body)}
        try:
            if writer.is_closing():
                raise ConnectionResetError(f"port={self.port} closed an idle connection")
            writer.write(encode_head(f"{method} {path} HTTP/1.1", headers) + body)
            (_, status, *_), response_headers, content = await read_message(reader)
        except BaseException:
            writer.close()
            raise
        self._idle_connections.append((reader, writer))
        is_json = "json" in response_headers.get("content-type", "") and content
        return Response(int(status), json.loads(content) if is_json else {})

    def close(self):
        while self._idle_connections:
            self._idle_connections.pop()[1].close()
