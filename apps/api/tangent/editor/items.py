"""An editor's changes to an item's fields and status. Callers hold the write lock."""

from sqlalchemy.orm import Session

from tangent.catalog.media import is_remote_url
from tangent.catalog.models import ContentItem
from tangent.catalog.publishing import refresh_item
from tangent.catalog.types import ItemStatus
from tangent.editor.models import GeneratedPart
from tangent.editor.parts import FIELD_PARTS, record_edit
from tangent.editor.schemas import ItemChanges
from tangent.errors import ConflictError
from tangent.settings import Settings


def update_item(session: Session, item: ContentItem, changes: ItemChanges) -> None:
    for name, value in changes.model_dump(by_alias=False, exclude_none=True).items():
        if name in FIELD_PARTS and value != getattr(item, name):
            record_edit(session, item, GeneratedPart(name))
        setattr(item, name, value)
    item.creator = item.creator or None
    refresh_item(session, item)


def delete_unpublished_item(settings: Settings, session: Session, item: ContentItem) -> None:
    """Delete a never-published item, commit, and then delete its files."""
    _require_unpublished(item)
    session.delete(item)
    session.commit()
    for url in (item.media_url, item.cover_url):
        if url and not is_remote_url(url):
            (settings.media_directory / url).unlink(missing_ok=True)


def set_unpublished_status(item: ContentItem, status: ItemStatus) -> None:
    """Move `item` between `draft` and `review`."""
    _require_unpublished(item)
    item.status = status


def _require_unpublished(item: ContentItem) -> None:
    if item.published_at is not None:
        raise ConflictError(
            "already_published", "This item has been published. Withdraw it or publish it again."
        )
