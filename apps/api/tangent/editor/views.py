"""What the console reads: the item list, an item's detail and its preview."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tangent.catalog import service
from tangent.catalog.cards import CARD_QUERY, build_card, load_cards
from tangent.catalog.models import ContentItem, Segment
from tangent.catalog.schemas import Card
from tangent.catalog.types import ItemStatus, ItemType, SegmentKind
from tangent.editor.intake import has_source_content
from tangent.editor.models import ItemJob
from tangent.editor.notes import list_notes
from tangent.editor.parts import list_edited_parts
from tangent.editor.schemas import (
    AdminItem,
    AdminItemPage,
    AdminItemQuery,
    AdminItemRow,
    AdminSegment,
    AdminSegmentList,
    ItemJobState,
    ItemPreview,
    ItemStatusCounts,
)
from tangent.feed.relations import find_related_item_ids
from tangent.http.context import PublicContext

PAGE_SIZE = 50
QUEUE_STATUSES = (ItemStatus.DRAFT, ItemStatus.REVIEW)

_SEGMENT_COUNT = select(func.count()).where(Segment.item_id == ContentItem.id).scalar_subquery()


def list_items(context: PublicContext, query: AdminItemQuery) -> AdminItemPage:
    """List items, newest first. The cursor is the number of the previous page's last item."""
    title_filters = [ContentItem.title.icontains(query.q, autoescape=True)] if query.q else []
    statement = CARD_QUERY.add_columns(
        ContentItem.featured, ContentItem.created_at, _SEGMENT_COUNT.label("segment_count")
    ).where(*title_filters)
    if query.status is not None:
        statuses = QUEUE_STATUSES if query.status == "queue" else [query.status]
        statement = statement.where(ContentItem.status.in_(statuses))
    if query.cursor is not None:
        statement = statement.where(ContentItem.number < query.cursor)
    statement = statement.order_by(ContentItem.number.desc()).limit(PAGE_SIZE + 1)
    rows = context.session.execute(statement).all()
    jobs = _load_jobs(context.session, [row.id for row in rows])
    counts = context.session.execute(
        select(ContentItem.status, func.count()).where(*title_filters).group_by(ContentItem.status)
    )
    return AdminItemPage(
        items=[
            AdminItemRow(
                **dict(build_card(context, row)),
                status=row.status,
                featured=row.featured,
                created_at=row.created_at,
                segment_count=row.segment_count,
                jobs=jobs[row.id],
            )
            for row in rows[:PAGE_SIZE]
        ],
        counts=ItemStatusCounts(**{status.value: count for status, count in counts}),
        next_cursor=str(rows[PAGE_SIZE - 1].number) if len(rows) > PAGE_SIZE else None,
    )


def build_admin_item(context: PublicContext, item: ContentItem) -> AdminItem:
    session = context.session
    is_line = Segment.kind == SegmentKind.TRANSCRIPT_LINE
    segments = service.load_segment_views(
        session, AdminSegment, Segment.item_id == item.id, ~is_line
    )
    line_count = session.scalar(select(func.count()).where(Segment.item_id == item.id, is_line))
    synthesizer = context.services.speech_synthesizer
    return AdminItem(
        **dict(service.build_item(context, item)),
        status=item.status,
        segments=segments,
        transcript_line_count=line_count or 0,
        notes=list_notes(context, item, segments, has_transcript=bool(line_count)),
        edited_parts=list_edited_parts(session, item),
        can_generate=has_source_content(session, item),
        can_narrate=item.type is ItemType.BOOK and synthesizer.is_available(),
        jobs=_load_jobs(session, [item.id])[item.id],
    )


def list_transcript_lines(context: PublicContext, item: ContentItem) -> AdminSegmentList:
    conditions = (Segment.item_id == item.id, Segment.kind == SegmentKind.TRANSCRIPT_LINE)
    return AdminSegmentList(
        items=service.load_segment_views(context.session, AdminSegment, *conditions)
    )


def build_preview(context: PublicContext, item: ContentItem, *, has_premium: bool) -> ItemPreview:
    return ItemPreview(
        item=service.build_item(context, item),
        segments=service.list_segments(context.session, item.id, has_premium=has_premium),
    )


def list_connected_cards(context: PublicContext, item: ContentItem) -> list[Card]:
    """Return the items that `item` is connected to, or would be once published."""
    item_ids = find_related_item_ids(context.runtime, context.session, item)
    cards = load_cards(context, item_ids)
    return [cards[item_id] for item_id in item_ids if cards[item_id].available]


def _load_jobs(session: Session, item_ids: Collection[str]) -> defaultdict[str, list[ItemJobState]]:
    jobs = defaultdict(list)
    for job in session.scalars(select(ItemJob).where(ItemJob.item_id.in_(item_ids))):
        jobs[job.item_id].append(ItemJobState.model_validate(job))
    return jobs
