"""An editor's changes to an item's fields and status. Callers hold the write lock."""

from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem
from tangent.catalog.publishing import refresh_item
from tangent.catalog.types import ItemStatus
from tangent.editor.models import GeneratedPart
from tangent.editor.parts import FIELD_PARTS, record_edit
from tangent.editor.schemas import ItemChanges
from tangent.errors import ConflictError


def update_item(session: Session, item: ContentItem, changes: ItemChanges) -> None:
    for name, value in changes.model_dump(by_alias=False, exclude_none=True).items():
        if name in FIELD_PARTS and value != getattr(item, name):
            record_edit(session, item, GeneratedPart(name))
        setattr(item, name, value)
    item.creator = item.creator or None
    refresh_item(session, item)


def set_unpublished_status(item: ContentItem, status: ItemStatus) -> None:
    """Move `item` between `draft` and `review`."""
    if item.published_at is not None:
        raise ConflictError(
            "already_published", "This item has been published. Withdraw it or publish it again."
        )
    item.status = status
