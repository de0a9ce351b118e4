"""Test logins: `premium@example.com`, `editor@example.com`, and `+tag` variants of both."""

import re
from datetime import timedelta

from tangent.billing.models import EntitlementSource, Tier
from tangent.clock import get_current_time
from tangent.runtime import Runtime
from tangent.users.models import Role
from tangent.users.service import find_user, get_or_create_user

TEST_LOGINS = ("premium@example.com", "editor@example.com")
TEST_LOGIN_PATTERN = re.compile(r"(premium|editor)(\+[\w.-]{1,50})?@example\.com")
PREMIUM_PERIOD = timedelta(days=3650)


def create_test_login(runtime: Runtime, email: str) -> None:
    """Create the account with its tier or role if `email` is a test login without one."""
    match = TEST_LOGIN_PATTERN.fullmatch(email)
    if match is None:
        return
    now = get_current_time()
    with runtime.open_transaction() as session:
        if find_user(session, email):
            return
        user = get_or_create_user(session, email, now)
        if match[1] == "editor":
            user.role = Role.EDITOR
        else:
            user.entitlement.tier = Tier.PREMIUM
            user.entitlement.source = EntitlementSource.OPERATOR
            user.entitlement.expires_at = now + PREMIUM_PERIOD
