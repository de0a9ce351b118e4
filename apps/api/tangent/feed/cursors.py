"""Feed cursors.

Each page is ranked afresh and excludes what the scroll has received, so no like or publication
can cause a repeat. A cursor carries the last page and refers to a `FeedScroll` row with the pages
before it: the first page writes nothing, and requesting a cursor twice is harmless.
"""

from dataclasses import dataclass
from datetime import timedelta

import numpy as np
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import delete

from tangent.clock import get_current_time
from tangent.database import begin_write
from tangent.errors import InvalidRequestError
from tangent.feed.models import FeedScroll
from tangent.http.context import UserContext
from tangent.runtime import Runtime

SCROLL_RETENTION = timedelta(days=2)
NUMBER_DTYPE = np.dtype("<u4")


@dataclass(frozen=True)
class ScrollPosition:
    served_numbers: list[int]
    # The items that were on screen before the refresh that began this scroll.
    seen_numbers: list[int]


class InvalidCursorError(InvalidRequestError):
    def __init__(self) -> None:
        super().__init__("invalid_cursor", "Your feed is out of date. Pull down to refresh it.")


def create_cursor(context: UserContext, position: ScrollPosition, page_numbers: list[int]) -> str:
    scroll_id = None
    if position.served_numbers:
        begin_write(context.session)
        scroll = FeedScroll(
            user_id=context.user.id,
            served_numbers=np.array(position.served_numbers, NUMBER_DTYPE).tobytes(),
            created_at=context.now,
        )
        context.session.add(scroll)
        context.session.flush()
        scroll_id = scroll.id
    return _create_serializer(context).dumps([scroll_id, page_numbers, position.seen_numbers])


def read_cursor(context: UserContext, cursor: str) -> ScrollPosition:
    try:
        scroll_id, page_numbers, seen_numbers = _create_serializer(context).loads(cursor)
    except BadData:
        raise InvalidCursorError from None
    if scroll_id is None:
        return ScrollPosition(page_numbers, seen_numbers)
    scroll = context.session.get(FeedScroll, scroll_id)
    if scroll is None:
        raise InvalidCursorError
    earlier_numbers = np.frombuffer(scroll.served_numbers, NUMBER_DTYPE).tolist()
    return ScrollPosition(earlier_numbers + page_numbers, seen_numbers)


def delete_old_scrolls(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        cutoff_time = get_current_time() - SCROLL_RETENTION
        session.execute(delete(FeedScroll).where(FeedScroll.created_at < cutoff_time))


def _create_serializer(context: UserContext) -> URLSafeSerializer:
    secret_key = context.settings.secret_key.get_secret_value()
    return URLSafeSerializer(secret_key, salt=f"feed-cursor:{context.user.id}")
