"""Highlights. The last write wins by the time of the action; a deletion wins a tie."""

from datetime import datetime

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from tangent.billing.access import had_premium_access
from tangent.catalog.access import require_segment_access
from tangent.catalog.models import ContentItem, Segment
from tangent.catalog.types import SegmentKind
from tangent.errors import InvalidRequestError
from tangent.http.context import UserContext
from tangent.library.models import Highlight
from tangent.library.revisions import advance_library_revision, require_available_item
from tangent.library.schemas import (
    DeletedHighlight,
    HighlightPage,
    HighlightQuery,
    HighlightRecord,
    HighlightRequest,
    ListedHighlight,
    SavedHighlight,
)
from tangent.users.models import User

PAGE_SIZE = 50


def save_highlight(context: UserContext, request: HighlightRequest) -> Highlight:
    """Apply `request` unless a later action is stored, and return the stored record."""
    session, user = context.session, context.user
    highlight = session.get(Highlight, (user.id, str(request.id)))
    if highlight is not None and _supersedes(highlight, request.updated_at):
        return highlight

    highlight = highlight or Highlight(user_id=user.id, id=str(request.id))
    # Once saved, a highlight stays editable, whatever happens to its item or to the tier.
    if highlight.item_id is None:
        _attach_passage(context, highlight, request)
        session.add(highlight)
    highlight.deleted = False
    highlight.text = request.text
    highlight.note = request.note or None
    highlight.updated_at = request.updated_at
    if session.is_modified(highlight):
        highlight.revision = advance_library_revision(session, user)
    return highlight


def _supersedes(highlight: Highlight, action_time: datetime) -> bool:
    if highlight.deleted:
        return highlight.updated_at >= action_time
    return highlight.updated_at > action_time


def _attach_passage(context: UserContext, highlight: Highlight, request: HighlightRequest) -> None:
    created_at = min(request.created_at or request.updated_at, request.updated_at)
    require_available_item(context.session, request.item_id, created_at)
    # A segment that an editor has removed meanwhile leaves a highlight without one.
    segment = context.session.get(Segment, request.segment_id) if request.segment_id else None
    if segment is not None:
        if segment.item_id != request.item_id:
            raise InvalidRequestError("invalid_request", "segmentId belongs to another item.")
        if request.text:
            had_premium = had_premium_access(context.user.entitlement, created_at)
            require_segment_access(segment, has_premium=had_premium)
        is_chapter = segment.kind is SegmentKind.CHAPTER
        highlight.segment_id = segment.id
        highlight.chapter_order = segment.order if is_chapter else segment.chapter_order
        highlight.start_sec = segment.start_sec
    if request.start_sec is not None:
        highlight.start_sec = request.start_sec
    highlight.item_id = request.item_id
    highlight.created_at = created_at


def delete_highlight(
    session: Session, user: User, highlight_id: str, action_time: datetime
) -> Highlight:
    """Delete unless a later action is stored. The deletion can arrive before the creation."""
    highlight = session.get(Highlight, (user.id, highlight_id))
    if highlight is None:
        highlight = Highlight(user_id=user.id, id=highlight_id, created_at=action_time)
        session.add(highlight)
    elif _supersedes(highlight, action_time):
        return highlight
    highlight.deleted = True
    highlight.text = ""
    highlight.note = None
    highlight.updated_at = action_time
    highlight.revision = advance_library_revision(session, user)
    return highlight


def build_highlight_record(highlight: Highlight) -> HighlightRecord:
    schema = DeletedHighlight if highlight.deleted else SavedHighlight
    return HighlightRecord(schema.model_validate(highlight))


def list_highlights(session: Session, user: User, query: HighlightQuery) -> HighlightPage:
    """List highlights, newest first. The cursor is the id of the previous page's last one."""
    statement = (
        select(*Highlight.__table__.columns, ContentItem.title.label("item_title"))
        .join_from(Highlight, ContentItem)
        .where(Highlight.user_id == user.id, Highlight.deleted.is_(False))
        .order_by(Highlight.created_at.desc(), Highlight.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if query.item_id:
        statement = statement.where(Highlight.item_id == query.item_id)
    if query.cursor:
        last = session.get(Highlight, (user.id, query.cursor))
        if last is None:
            raise InvalidRequestError("invalid_cursor", "cursor is not from this list.")
        statement = statement.where(
            tuple_(Highlight.created_at, Highlight.id) < (last.created_at, last.id)
        )
    rows = session.connection().execute(statement).all()
    items = [ListedHighlight.model_validate(row._asdict()) for row in rows[:PAGE_SIZE]]
    return HighlightPage(items=items, next_cursor=items[-1].id if len(rows) > PAGE_SIZE else None)
