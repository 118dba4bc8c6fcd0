"""Mail to operators through their own SMTP server."""

import smtplib
import ssl
from collections.abc import Sequence
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from hallvote_relay.settings import Settings

SMTP_TIMEOUT_SECONDS = 30


def send_mail(settings: Settings, recipients: Sequence[str], subject: str, body: str) -> None:
    """Block until the SMTP server accepts the message. Raise `OSError` if it does not."""
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = ", ".join(recipients)
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(body)

    # smtplib verifies no certificate unless it is given a context.
    tls_context = ssl.create_default_context()
    with _open_connection(settings, tls_context) as client:
        if settings.smtp_security == "starttls":
            client.starttls(context=tls_context)
        if settings.smtp_username is not None:
            client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        client.send_message(message)


def _open_connection(settings: Settings, tls_context: ssl.SSLContext) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
