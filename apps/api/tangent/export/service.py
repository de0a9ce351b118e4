"""The export of a user's data. It follows the table metadata, so it includes any new table."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, Table, select, union

from tangent.assistant.models import AiMessage
from tangent.assistant.presentation import MessagePresenter
from tangent.catalog.models import ContentItem
from tangent.database import Base
from tangent.export.schemas import UserDataExport
from tangent.http.context import UserContext
from tangent.users.models import User

EXCLUDED_COLUMNS = {
    # Identifiers that grant or prove access.
    "auth_sessions.id",
    "downloads.auth_session_id",
    "highlight_links.token",
    "store_subscriptions.id",
    # May quote locked text. `_add_visible_message_text` adds what the user may read.
    "ai_messages.answer",
    "ai_messages.text",
    # Binary pagination state.
    "feed_scrolls.served_numbers",
}

Row = dict[str, Any]


def find_owner_columns() -> dict[Table, Column[Any]]:
    """Map each table with user data to the column that holds the user's id."""
    return {
        table: column
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if column.name == "user_id" or column is User.__table__.columns.id
    }


def export_user_data(context: UserContext) -> UserDataExport:
    owner_columns = find_owner_columns()
    tables = {
        to_camel(table.name): _load_rows(context, table, owner_column)
        for table, owner_column in owner_columns.items()
    }
    _add_visible_message_text(context, tables[to_camel(AiMessage.__tablename__)])
    return UserDataExport(
        exported_at=context.now,
        tables=tables,
        item_titles=_load_item_titles(context, owner_columns),
    )


def _load_rows(context: UserContext, table: Table, owner_column: Column[Any]) -> list[Row]:
    columns = [
        column.label(to_camel(column.name))
        for column in table.columns
        if column.name != "user_id" and str(column) not in EXCLUDED_COLUMNS
    ]
    query = select(*columns).where(owner_column == context.user.id).order_by(*table.primary_key)
    return [row._asdict() for row in context.session.execute(query)]


def _add_visible_message_text(context: UserContext, rows: list[Row]) -> None:
    messages = context.session.scalars(select(AiMessage).filter_by(user_id=context.user.id)).all()
    presenter = MessagePresenter(context, messages)
    text_by_id = {message.id: presenter.build_message(message).text for message in messages}
    for row in rows:
        # Reads take no snapshot, so a message may have been deleted since `rows` was loaded.
        row["text"] = text_by_id.get(row["id"])


def _load_item_titles(
    context: UserContext, owner_columns: dict[Table, Column[Any]]
) -> dict[str, str]:
    item_ids = union(
        *(
            select(table.columns.item_id).where(owner_column == context.user.id)
            for table, owner_column in owner_columns.items()
            if "item_id" in table.columns
        )
    )
    query = select(ContentItem.id, ContentItem.title).where(ContentItem.id.in_(item_ids))
    return {row.id: row.title for row in context.session.execute(query)}
