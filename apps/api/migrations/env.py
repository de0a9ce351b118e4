"""The Alembic environment. `tangent.migrations` supplies the connection."""

from typing import Any, Literal

from alembic import context

from tangent.database import UtcDateTime
from tangent.migrations import load_metadata

# FTS5 virtual tables and their shadow tables have no models.
FULL_TEXT_TABLE_MARKER = "_fts"


def include_name(name: str | None, type_: str, _parent_names: Any) -> bool:
    return not (type_ == "table" and FULL_TEXT_TABLE_MARKER in (name or ""))


def render_item(type_: str, item: Any, _context: Any) -> str | Literal[False]:
    """Render application column types as their storage types, so migrations import no models."""
    return "sa.DateTime()" if type_ == "type" and isinstance(item, UtcDateTime) else False


context.configure(
    connection=context.config.attributes["connection"],
    target_metadata=load_metadata(),
    include_name=include_name,
    render_item=render_item,
    render_as_batch=True,
)
context.run_migrations()
