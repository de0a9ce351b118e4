"""The command line. An entry point passes a function that returns its `Runtime` as `obj`."""

from __future__ import annotations

from collections.abc import Callable, Mapping
from functools import wraps
from pkgutil import resolve_name
from typing import TYPE_CHECKING, Any, Concatenate, ParamSpec

import click

from tangent.errors import ApiError

if TYPE_CHECKING:
    from tangent.runtime import Runtime

Parameters = ParamSpec("Parameters")

COMMAND_LOCATIONS = {
    "backup": "tangent.backup:backup_group",
    "database": "tangent.commands:database_group",
    "items": "tangent.editor.commands:items_group",
    "openapi": "tangent.commands:write_openapi",
    "premium": "tangent.billing.commands:premium_group",
    "search": "tangent.search.commands:search_group",
    "sources": "tangent.sources.commands:sources_group",
    "users": "tangent.users.commands:users_group",
    "worker": "tangent.commands:run_worker",
}


class LazyGroup(click.Group):
    """Imports a command when it runs, so that each command loads only its own libraries."""

    def __init__(
        self,
        name: str | None = None,
        locations: Mapping[str, str] = COMMAND_LOCATIONS,
        **options: Any,
    ) -> None:
        """`locations` maps each lazy command's name to its "module:attribute"."""
        super().__init__(name, **options)
        self._locations = locations

    def list_commands(self, ctx: click.Context) -> list[str]:
        return sorted([*super().list_commands(ctx), *self._locations])

    def get_command(self, ctx: click.Context, cmd_name: str) -> click.Command | None:
        if cmd_name in self._locations:
            command: click.Command = resolve_name(self._locations[cmd_name])
            return command
        return super().get_command(ctx, cmd_name)

    def invoke(self, ctx: click.Context) -> object:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(error.message) from None


def pass_runtime(
    callback: Callable[Concatenate[Runtime, Parameters], None],
) -> Callable[Parameters, None]:
    """Pass the entry point's runtime to a command as its first argument."""

    @wraps(callback)
    def run_command(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        from sqlalchemy.exc import OperationalError

        try:
            callback(click.get_current_context().obj(), *args, **kwargs)
        except OperationalError as error:
            raise click.ClickException(
                f"Database error: {error.orig}. "
                "A new or outdated database needs `python -m tangent database upgrade`."
            ) from None

    return run_command
