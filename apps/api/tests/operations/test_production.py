import re
from datetime import timedelta

import pytest

from tangent.app import create_app
from tangent.auth.codes import RateLimit
from tangent.production import load_production_configuration
from tests.operations.smtp_server import run_smtp_server, write_certificate

pytestmark = pytest.mark.smtp

EMAIL = "reader@example.com"


@pytest.fixture(params=["starttls", "tls"])
def smtp_server(request, tmp_path, monkeypatch, settings):
    certificate_path = tmp_path / "smtp.pem"
    write_certificate(certificate_path)
    monkeypatch.chdir(tmp_path)
    with run_smtp_server(certificate_path, request.param) as server:
        environment = {
            "SECRET_KEY": "production-secret-of-at-least-32-characters",
            "DATABASE_URL": settings.database_url,
            "TERMS_URL": settings.terms_url,
            "PRIVACY_URL": settings.privacy_url,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(server.server_address[1]),
            "SMTP_SECURITY": request.param,
            "SMTP_SENDER": "hello@example.com",
            "SMTP_USERNAME": "tangent",
            "SMTP_PASSWORD": "password",
            "SMTP_CA_FILE": str(certificate_path),
        }
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        yield server


def create_production_client():
    return create_app(*load_production_configuration()).test_client()


def sign_in(smtp_server, email):
    client = create_production_client()
    client.post("/auth/code/request", json={"email": email})
    code = re.search(r"\d{6}", smtp_server.messages[-1].get_content())[0]
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def test_sign_in_through_smtp(smtp_server):
    response = sign_in(smtp_server, EMAIL)

    assert response.json["user"]["email"] == smtp_server.messages[0]["To"] == EMAIL


def test_test_logins_have_no_privileges(smtp_server):
    assert sign_in(smtp_server, "editor@example.com").json["user"]["role"] == "learner"


def test_untrusted_certificate_gets_no_code(smtp_server, monkeypatch):
    monkeypatch.delenv("SMTP_CA_FILE")

    response = create_production_client().post("/auth/code/request", json={"email": EMAIL})

    assert (response.status_code, smtp_server.messages) == (503, [])


@pytest.mark.usefixtures("smtp_server")
def test_client_limit_uses_the_address_from_a_trusted_proxy(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXY_COUNT", "1")
    monkeypatch.setattr("tangent.auth.codes.CLIENT_LIMITS", (RateLimit(1, timedelta(hours=1)),))
    client = create_production_client()

    statuses = [
        client.post(
            "/auth/code/request", json={"email": EMAIL}, headers={"X-Forwarded-For": address}
        ).status_code
        for address in ("192.0.2.1", "192.0.2.2", "192.0.2.9, 192.0.2.2")
    ]

    assert statuses == [204, 204, 429]
