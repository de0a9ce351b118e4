"""Rules shared by the writes to a user's library."""

from datetime import datetime

from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem
from tangent.catalog.service import ItemUnavailableError, get_item
from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.users.models import User


def advance_library_revision(session: Session, user: User) -> int:
    """Return the revision for a changed row, and notify the user's other devices."""
    user.library_revision += 1
    publish_event(session, EventName.LIBRARY, {"revision": user.library_revision}, user_id=user.id)
    return user.library_revision


def require_available_item(session: Session, item_id: str, action_time: datetime) -> ContentItem:
    """Return an item that is published, or was withdrawn after an action made offline."""
    item = get_item(session, item_id)
    if item.published_at is None or (item.withdrawn_at and item.withdrawn_at <= action_time):
        raise ItemUnavailableError
    return item
