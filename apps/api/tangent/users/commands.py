"""The operator's commands for accounts."""

import click
from pydantic import TypeAdapter, ValidationError

from tangent.auth.schemas import EmailAddress
from tangent.cli import pass_runtime
from tangent.clock import get_current_time
from tangent.runtime import Runtime
from tangent.users.models import Role
from tangent.users.service import get_or_create_user


def parse_email(value: str) -> str:
    """A click parameter type that normalizes an address as sign-in does."""
    try:
        return TypeAdapter(EmailAddress).validate_python(value)
    except ValidationError:
        raise click.BadParameter(f"{value!r} is not an email address") from None


@click.group("users")
def users_group() -> None:
    """Manage accounts."""


@users_group.command("set-role")
@click.argument("email", type=parse_email)
@click.argument("role", type=click.Choice(Role, case_sensitive=False))
@pass_runtime
def set_role(runtime: Runtime, email: str, role: Role) -> None:
    """Give EMAIL a role, creating the account if needed."""
    with runtime.open_transaction() as session:
        get_or_create_user(session, email, get_current_time()).role = role
    click.echo(f"{email} now has the role {role}.")
