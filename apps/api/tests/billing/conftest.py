import pytest
import time_machine

from tests.billing.support import START_TIME


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller
