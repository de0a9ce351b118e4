"""The operator's commands for Premium."""

from datetime import datetime, timedelta

import click
from sqlalchemy.orm import Session

from tangent.billing.access import has_premium_access
from tangent.billing.entitlements import grant_premium, revoke_premium
from tangent.cli import pass_runtime
from tangent.clock import get_current_time
from tangent.runtime import Runtime
from tangent.users.commands import parse_email
from tangent.users.models import User
from tangent.users.service import find_user, get_or_create_user

MAX_GRANT_DAY_COUNT = 3650


@click.group("premium")
def premium_group() -> None:
    """Grant, revoke and inspect Premium."""


@premium_group.command("grant")
@click.argument("email", type=parse_email)
@click.option(
    "--days",
    "day_count",
    type=click.IntRange(1, MAX_GRANT_DAY_COUNT),
    default=30,
    show_default=True,
    help="Counted from now.",
)
@pass_runtime
def run_grant(runtime: Runtime, email: str, day_count: int) -> None:
    """Give EMAIL Premium, creating the account if needed."""
    now = get_current_time()
    with runtime.open_transaction() as session:
        user = get_or_create_user(session, email, now)
        grant_premium(session, user.entitlement, now + timedelta(days=day_count), now)
    click.echo(_describe_entitlement(user, now))


@premium_group.command("revoke")
@click.argument("email", type=parse_email)
@pass_runtime
def run_revoke(runtime: Runtime, email: str) -> None:
    """End the Premium of EMAIL now. This does not stop the store's charges."""
    now = get_current_time()
    with runtime.open_transaction() as session:
        user = _get_user(session, email)
        revoke_premium(session, user.entitlement, now)
    click.echo(_describe_entitlement(user, now))


@premium_group.command("status")
@click.argument("email", type=parse_email)
@pass_runtime
def show_status(runtime: Runtime, email: str) -> None:
    """Print the tier of EMAIL."""
    with runtime.open_session() as session:
        click.echo(_describe_entitlement(_get_user(session, email), get_current_time()))


def _get_user(session: Session, email: str) -> User:
    user = find_user(session, email)
    if user is None:
        raise click.ClickException(f"No account has the address {email}.")
    return user


def _describe_entitlement(user: User, now: datetime) -> str:
    entitlement = user.entitlement
    if not has_premium_access(entitlement, now):
        return f"{user.auth_id}: free"
    return (
        f"{user.auth_id}: {entitlement.tier} until {entitlement.expires_at:%Y-%m-%d %H:%M} UTC"
        f" (source: {entitlement.source})"
    )
