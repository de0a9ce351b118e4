"""Delivery of sign-in codes."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from tangent.settings import SmtpSettings

# Below the app's request timeout, so that the user sees the server's message.
SMTP_TIMEOUT_SEC = 7


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    def send_sign_in_code(self, email: str, code: str, lifetime_minutes: int) -> None:
        """Raise `MailDeliveryError` when the message is not accepted."""


class SmtpMailer:
    """Sends over TLS and verifies the server's certificate."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_sign_in_code(self, email: str, code: str, lifetime_minutes: int) -> None:
        sender = self._settings.smtp_sender
        message = EmailMessage()
        message["From"] = formataddr(("Tangent", sender))
        message["To"] = email
        message["Subject"] = f"{code} is your Tangent code"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender.partition("@")[2])
        message.set_content(
            f"Your Tangent sign-in code is {code}.\n\n"
            f"It works once, for the next {lifetime_minutes} minutes.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        )
        try:
            self._send_message(message)
        except OSError as error:
            # The server's reply can quote the recipient, so only the error's class is kept.
            raise MailDeliveryError(type(error).__name__) from None

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)
        host, port = settings.smtp_host, settings.smtp_port
        connection = (
            smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SEC, context=tls_context)
            if settings.smtp_security == "tls"
            else smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SEC)
        )
        with connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)
