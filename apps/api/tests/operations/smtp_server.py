"""A minimal SMTP server on the loopback interface, with STARTTLS or implicit TLS."""

import socketserver
import ssl
import threading
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec


def write_certificate(path):
    """Write a self-signed certificate for 127.0.0.1 and its key to one PEM file."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=127.0.0.1")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, hashes.SHA256())
    )
    encoding = serialization.Encoding.PEM
    key_format = serialization.PrivateFormat.PKCS8
    path.write_bytes(
        certificate.public_bytes(encoding)
        + key.private_bytes(encoding, key_format, serialization.NoEncryption())
    )


class SmtpHandler(socketserver.BaseRequestHandler):
    def handle(self):
        # A client that rejects the certificate ends the handshake with an alert.
        with suppress(ssl.SSLError):
            self.run_dialogue()

    def run_dialogue(self):
        self.stream = self.request.makefile("rb")
        if self.server.security == "tls":
            self.start_tls()
        self.send_reply("220 ready")
        while line := self.stream.readline():
            command = line.split()[0].upper()
            if command == b"EHLO":
                self.send_reply("250-localhost\r\n250-STARTTLS\r\n250 AUTH PLAIN")
            elif command == b"STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            elif not isinstance(self.request, ssl.SSLSocket):
                self.send_reply("530 TLS is required")
            elif command == b"DATA":
                self.send_reply("354 continue")
                data = b"".join(iter(self.stream.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(data, policy=policy.default))
                self.send_reply("250 accepted")
            else:
                self.send_reply({b"AUTH": "235 ok", b"QUIT": "221 bye"}.get(command, "250 ok"))

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.stream = self.request.makefile("rb")

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())


@contextmanager
def run_smtp_server(certificate_path, security):
    with socketserver.TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.security = security
        server.messages = []
        server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        server.tls_context.load_cert_chain(certificate_path)
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()
