import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.smtp_sink import run_smtp_sink
from errata.auth import mail
from tests.support.constants import EMAIL


@pytest.fixture
def environment_overrides():
    return {"MAIL_USE_TLS": "true", "MAIL_USERNAME": "errata", "MAIL_PASSWORD": "password"}


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"errata", b"password"), handled=False)


def send_over_tls(app, authority):
    """Send one message to a server that requires STARTTLS and a login; return what it received."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    messages = []
    smtp_sink = run_smtp_sink(
        app.config["MAIL_PORT"],
        messages.append,
        tls_context=tls_context,
        auth_required=True,
        authenticator=authenticate_login,
    )
    with smtp_sink, app.app_context():
        mail.send_mail(EMAIL, "Subject", "Body")
    return messages


def test_logs_in_over_tls_with_a_trusted_certificate(app, trusted_authority):
    messages = send_over_tls(app, trusted_authority)

    assert [message["Subject"] for message in messages] == ["Subject"]


def test_rejects_an_untrusted_certificate(app):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_over_tls(app, trustme.CA())


def test_times_out_when_the_server_sends_no_greeting(app, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)

    with (
        socket.create_server(("127.0.0.1", app.config["MAIL_PORT"])),
        app.app_context(),
        pytest.raises(OSError, match="timed out"),
    ):
        mail.send_mail(EMAIL, "Subject", "Body")
