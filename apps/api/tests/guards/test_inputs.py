"""Every route answers any input with a described response, never a server error."""

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from tangent.billing.models import Tier
from tangent.users.models import Role
from tests.guards.operations import OPERATIONS

BOUNDARY_VALUES = [
    *(None, True, -1, 0, 2**31, 2**63, 10**30, 1e308, float("nan"), [], [None], [2**63], {}),
    *("", " ", "\x00", "\ud800", "\u202e\u05e9\u05dc\u05d5\u05dd", "\U0001f9e0", "\u00b2"),
    *('" OR *', "%_\\", "../..", "<script>", "9" * 25, "x" * 5000, "x" * 300_000, "http://["),
    *("0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", "0001-01-01", "9999-12-31"),
]
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3)
    ),
    max_leaves=5,
)
OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if operation.fields]


@pytest.fixture
def client(create_client):
    return create_client(tier=Tier.PREMIUM, role=Role.EDITOR)


def assert_handled(operation, response, values):
    assert response.status_code < 500, repr(values)[:500]
    operation.validate_response(response)


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_ordinary_request(operation, client, known_values):
    assert_handled(operation, operation.send_request(client, known_values), known_values)


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
def test_boundary_value_in_each_field(operation, client, known_values):
    for name in operation.fields:
        for value in BOUNDARY_VALUES:
            response = operation.send_request(client, {**known_values, name: value})

            assert_handled(operation, response, {name: value})


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
@hypothesis_settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
def test_arbitrary_values(operation, client, known_values, data):
    names = st.sampled_from(sorted(operation.fields))
    values = data.draw(st.dictionaries(names, JSON_VALUES, min_size=1, max_size=2))

    assert_handled(operation, operation.send_request(client, {**known_values, **values}), values)
