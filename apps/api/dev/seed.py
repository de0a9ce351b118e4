"""Prepares the dev database."""

from dev.logins import TEST_LOGINS, create_test_login
from tangent.migrations import upgrade_database
from tangent.runtime import Runtime


def prepare_database(runtime: Runtime) -> None:
    upgrade_database(runtime.engine)
    for email in TEST_LOGINS:
        create_test_login(runtime, email)
