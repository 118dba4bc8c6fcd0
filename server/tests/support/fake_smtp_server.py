"""An SMTP server that keeps each message in memory. It offers AUTH PLAIN and no STARTTLS."""

import asyncio
import base64
import email
import email.policy


class FakeSmtpServer:
    def __init__(self):
        self.messages = []
        self.logins = []
        self.is_refusing = False

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._handle_connection, "127.0.0.1")
        self.port = self._server.sockets[0].getsockname()[1]
        return self

    async def __aexit__(self, *_exception_info):
        self._server.close()

    async def _handle_connection(self, reader, writer):
        writer.write(b"421 Unavailable\r\n" if self.is_refusing else b"220 Ready\r\n")
        while line := await reader.readline():
            match line[:4].upper():
                case b"EHLO":
                    writer.write(b"250-localhost\r\n250 AUTH PLAIN\r\n")
                case b"AUTH":
                    _, username, password = base64.b64decode(line.split()[2]).decode().split("\0")
                    self.logins.append((username, password))
                    writer.write(b"235 Authenticated\r\n")
                case b"DATA":
                    writer.write(b"354 Continue\r\n")
                    data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                    self.messages.append(email.message_from_bytes(data, policy=email.policy.SMTP))
                    writer.write(b"250 OK\r\n")
                case b"QUIT":
                    writer.write(b"221 Closing\r\n")
                case _:
                    writer.write(b"250 OK\r\n")
        writer.close()
