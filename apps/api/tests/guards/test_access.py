from datetime import timedelta

import pytest
import time_machine

from tangent.auth.sessions import SESSION_LIFETIME
from tangent.clock import get_current_time
from tangent.users.models import Role
from tests.guards.operations import OPERATIONS

PUBLIC_ROUTES = {
    "GET /config",
    "GET /covers/{token}",
    "GET /files/{token}/{fileName}",
    "GET /health",
    "GET /logo.png",
    "GET /shared/{token}",
    "GET /topics",
    "POST /auth/code/request",
    "POST /auth/code/verify",
}
PROTECTED_OPERATIONS = [
    operation for operation in OPERATIONS if str(operation) not in PUBLIC_ROUTES
]


def list_unexpected_statuses(client, operations, expected_status):
    statuses = {
        str(operation): operation.send_request(client, {}).status_code for operation in operations
    }
    assert statuses
    return {route: status for route, status in statuses.items() if status != expected_status}


@pytest.fixture
def client(create_client):
    return create_client(role=Role.EDITOR)


def test_openapi_covers_the_route_table(app):
    assert len(list(app.url_map.iter_rules())) == len(OPERATIONS)


def test_missing_token_is_rejected(anonymous):
    assert list_unexpected_statuses(anonymous, PROTECTED_OPERATIONS, 401) == {}


def test_expired_token_is_rejected(client):
    with time_machine.travel(get_current_time() + SESSION_LIFETIME + timedelta(seconds=1)):
        assert list_unexpected_statuses(client, PROTECTED_OPERATIONS, 401) == {}


def test_revoked_token_is_rejected(client):
    client.post("/auth/logout")

    assert list_unexpected_statuses(client, PROTECTED_OPERATIONS, 401) == {}


def test_token_with_a_wrong_signature_is_rejected(client):
    header_and_claims = client.environ_base["HTTP_AUTHORIZATION"].rpartition(".")[0]
    client.environ_base["HTTP_AUTHORIZATION"] = f"{header_and_claims}.{'A' * 43}"

    assert list_unexpected_statuses(client, PROTECTED_OPERATIONS, 401) == {}


def test_admin_routes_reject_learners(premium):
    operations = [operation for operation in OPERATIONS if operation.path.startswith("/admin")]

    assert list_unexpected_statuses(premium, operations, 403) == {}
