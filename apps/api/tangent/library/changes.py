"""The changes that bring a phone's replica of the library up to date.

The cursor is "<library revision>.<catalog revision>".
"""

from typing import TypeVar

from sqlalchemy import exists, or_, select

from tangent.catalog.cards import load_cards
from tangent.catalog.models import ContentItem
from tangent.catalog.service import get_catalog_revision
from tangent.http.context import UserContext
from tangent.library.highlights import build_highlight_record
from tangent.library.models import Highlight, Interaction
from tangent.library.schemas import InteractionRecord, LibraryChanges

PAGE_SIZE = 500

RowT = TypeVar("RowT", Interaction, Highlight)


def list_changes(context: UserContext, cursor: str) -> LibraryChanges:
    session, user = context.session, context.user
    library_revision, catalog_revision = map(int, cursor.split("."))
    # A cursor from the future comes from before a restored backup: send everything again.
    if library_revision > user.library_revision:
        library_revision = 0
    # Both bounds are read before the rows, so a concurrent write falls into the next request.
    latest_library_revision = user.library_revision
    latest_catalog_revision = get_catalog_revision(session)

    revisions = (library_revision + 1, latest_library_revision)
    rows: list[Interaction | Highlight] = [
        *_load_rows(context, Interaction, revisions),
        *_load_rows(context, Highlight, revisions),
    ]
    has_more = len(rows) > PAGE_SIZE
    rows = sorted(rows, key=lambda row: row.revision)[:PAGE_SIZE]

    item_ids = {row.item_id for row in rows if row.item_id is not None}
    if library_revision > 0 and catalog_revision < latest_catalog_revision:
        item_ids.update(_list_changed_item_ids(context, catalog_revision))
    next_library_revision = rows[-1].revision if has_more else latest_library_revision
    return LibraryChanges(
        interactions=[
            InteractionRecord.model_validate(row) for row in rows if isinstance(row, Interaction)
        ],
        highlights=[build_highlight_record(row) for row in rows if isinstance(row, Highlight)],
        items=list(load_cards(context, item_ids).values()),
        cursor=f"{next_library_revision}.{latest_catalog_revision}",
        has_more=has_more,
    )


def _load_rows(context: UserContext, model: type[RowT], revisions: tuple[int, int]) -> list[RowT]:
    query = select(model).where(
        model.user_id == context.user.id, model.revision.between(*revisions)
    )
    return list(context.session.scalars(query.order_by(model.revision).limit(PAGE_SIZE + 1)))


def _list_changed_item_ids(context: UserContext, after_revision: int) -> list[str]:
    is_in_library = or_(
        *(
            exists().where(model.user_id == context.user.id, model.item_id == ContentItem.id)
            for model in (Interaction, Highlight)
        )
    )
    query = select(ContentItem.id).where(ContentItem.revision > after_revision, is_in_library)
    return list(context.session.scalars(query))
