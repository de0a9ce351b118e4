from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select
from structlog.testing import capture_logs

from tangent.app import create_app
from tangent.auth.mailer import MailDeliveryError
from tangent.auth.models import SignInCode
from tangent.clock import get_current_time

EMAIL = "reader@example.com"


def request_code(client, email=EMAIL, client_address="127.0.0.1", headers=None):
    return client.post(
        "/auth/code/request",
        json={"email": email},
        environ_base={"REMOTE_ADDR": client_address},
        headers=headers,
    )


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def code(anonymous, mailer):
    request_code(anonymous)
    return mailer.codes[EMAIL]


def test_code_is_exchanged_for_a_working_token(anonymous, code):
    token = verify_code(anonymous, code).json["token"]

    profile = anonymous.get("/me", headers={"Authorization": f"Bearer {token}"}).json

    assert profile["email"] == EMAIL


def test_case_and_surrounding_spaces_do_not_matter(anonymous, mailer):
    request_code(anonymous, "  Reader@Example.COM ")

    response = verify_code(anonymous, mailer.codes[EMAIL], "READER@example.com\t")

    assert response.json["user"]["email"] == EMAIL


def test_second_sign_in_returns_the_same_account(anonymous, mailer, code):
    first_id = verify_code(anonymous, code).json["user"]["id"]
    request_code(anonymous)

    assert verify_code(anonymous, mailer.codes[EMAIL]).json["user"]["id"] == first_id


def test_wrong_code_is_401(anonymous, code):
    response = verify_code(anonymous, build_wrong_code(code))

    assert (response.status_code, response.json["error"]["code"]) == (401, "invalid_code")


def test_code_works_once(anonymous, code):
    verify_code(anonymous, code)

    assert verify_code(anonymous, code).status_code == 401


def test_code_works_only_for_its_address(anonymous, code):
    assert verify_code(anonymous, code, "other@example.com").status_code == 401


@pytest.mark.parametrize(("elapsed_sec", "expected_status"), [(590, 200), (600, 401)])
def test_code_expires_after_ten_minutes(anonymous, code, elapsed_sec, expected_status):
    with time_machine.travel(get_current_time() + timedelta(seconds=elapsed_sec)):
        assert verify_code(anonymous, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(anonymous, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        verify_code(anonymous, build_wrong_code(code))

    assert verify_code(anonymous, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(anonymous, monkeypatch):
    codes = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(codes))
    request_code(anonymous)
    request_code(anonymous)

    assert verify_code(anonymous, "000001").status_code == 401


def test_code_and_address_are_stored_hashed(runtime, code):
    with runtime.open_session() as session:
        row = session.scalars(select(SignInCode)).one()

    assert code != row.code_hash
    assert EMAIL not in row.email_hash


def test_logs_contain_no_code_or_token(anonymous, code):
    with capture_logs() as entries:
        token = verify_code(anonymous, code).json["token"]

    assert entries
    assert code not in str(entries)
    assert token not in str(entries)


def test_sixth_request_for_an_address_is_limited_in_every_worker(anonymous, settings, services):
    for index in range(5):
        request_code(anonymous, client_address=f"192.0.2.{index}")
    other_worker = create_app(settings, services).test_client()

    response = request_code(other_worker)

    assert response.status_code == 429
    assert 590 <= int(response.headers["Retry-After"]) <= 600


def test_address_limit_ends_with_its_window(anonymous):
    for _ in range(5):
        request_code(anonymous)

    with time_machine.travel(get_current_time() + timedelta(minutes=10)):
        assert request_code(anonymous).status_code == 204


@pytest.mark.parametrize("address_pattern", ["192.0.2.1", "2001:db8::{index:x}"])
def test_one_client_is_limited_across_addresses(anonymous, address_pattern):
    statuses = [
        request_code(
            anonymous,
            f"reader{index}@example.com",
            address_pattern.format(index=index),
            headers={"X-Forwarded-For": f"198.51.100.{index}"},
        ).status_code
        for index in range(31)
    ]

    assert statuses == [204] * 30 + [429]


def test_mail_failure_is_503_and_keeps_the_previous_code(anonymous, mailer, code, monkeypatch):
    def fail_delivery(*_arguments):
        raise MailDeliveryError("ConnectionRefusedError")

    monkeypatch.setattr(mailer, "send_sign_in_code", fail_delivery)

    assert request_code(anonymous).status_code == 503
    assert verify_code(anonymous, code).status_code == 200


@pytest.mark.parametrize("email", ["", "reader", "a@example.com\r\nBcc: b@example.com"])
def test_invalid_address_is_400(anonymous, email):
    assert request_code(anonymous, email).status_code == 400


def test_logout_revokes_only_its_own_session(create_client):
    phone, tablet = create_client(email=EMAIL), create_client(email=EMAIL)

    phone.post("/auth/logout")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)
