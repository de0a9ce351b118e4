"""The item routes of the admin console. A change answers with the whole item."""

from flask import request

from tangent.catalog.publishing import publish_item, withdraw_item
from tangent.catalog.schemas import CardList
from tangent.catalog.service import get_item
from tangent.catalog.types import ItemStatus
from tangent.editor import items, narration, regeneration, segments, views
from tangent.editor.schemas import (
    AdminItem,
    AdminItemPage,
    AdminItemQuery,
    AdminSegmentList,
    GenerationRequest,
    ItemChanges,
    ItemPreview,
    NewSegment,
    PreviewQuery,
    SegmentChanges,
    SegmentOrder,
)
from tangent.errors import InvalidRequestError
from tangent.http.context import EditorContext
from tangent.http.router import Router

router = Router("editor")


@router.get("/admin/items")
def list_admin_items(context: EditorContext, query: AdminItemQuery) -> AdminItemPage:
    """List items of any status, newest first."""
    return views.list_items(context, query)


@router.get("/admin/items/<item_id>")
def get_admin_item(context: EditorContext, item_id: str) -> AdminItem:
    """Return an item of any status with its segments."""
    return views.build_admin_item(context, get_item(context.session, item_id))


@router.get("/admin/items/<item_id>/transcript")
def list_admin_transcript(context: EditorContext, item_id: str) -> AdminSegmentList:
    """List an item's transcript lines."""
    item = get_item(context.session, item_id)
    return views.list_transcript_lines(context, item)


@router.get("/admin/items/<item_id>/related")
def list_admin_related_items(context: EditorContext, item_id: str) -> CardList:
    """List the items that this one is connected to, or would be once published."""
    return CardList(items=views.list_connected_cards(context, get_item(context.session, item_id)))


@router.get("/admin/items/<item_id>/preview")
def preview_admin_item(context: EditorContext, item_id: str, query: PreviewQuery) -> ItemPreview:
    """Return an item as a free or a Premium user would receive it."""
    item = get_item(context.session, item_id)
    return views.build_preview(context, item, has_premium=query.tier == "premium")


@router.patch("/admin/items/<item_id>")
def update_admin_item(context: EditorContext, item_id: str, body: ItemChanges) -> AdminItem:
    """Change the title, creator, hook, summary, topics or Featured."""
    item = get_item(context.session, item_id)
    items.update_item(context.session, item, body)
    return views.build_admin_item(context, item)


@router.delete("/admin/items/<item_id>")
def delete_admin_item(context: EditorContext, item_id: str) -> None:
    """Delete an item that was never published."""
    item = get_item(context.session, item_id)
    items.delete_unpublished_item(context.settings, context.session, item)


@router.post("/admin/items/<item_id>/draft")
def keep_item_as_draft(context: EditorContext, item_id: str) -> AdminItem:
    """Move a never-published item to `draft`."""
    item = get_item(context.session, item_id)
    items.set_unpublished_status(item, ItemStatus.DRAFT)
    return views.build_admin_item(context, item)


@router.post("/admin/items/<item_id>/review")
def submit_item_for_review(context: EditorContext, item_id: str) -> AdminItem:
    """Move a never-published item to `review`."""
    item = get_item(context.session, item_id)
    items.set_unpublished_status(item, ItemStatus.REVIEW)
    return views.build_admin_item(context, item)


@router.post("/admin/items/<item_id>/publish")
def publish_admin_item(context: EditorContext, item_id: str) -> AdminItem:
    """Publish an item, for the first time or again."""
    item = get_item(context.session, item_id)
    publish_item(context.session, item)
    return views.build_admin_item(context, item)


@router.post("/admin/items/<item_id>/withdraw")
def withdraw_admin_item(context: EditorContext, item_id: str) -> AdminItem:
    """Withdraw a published item."""
    item = get_item(context.session, item_id)
    withdraw_item(context.session, item)
    return views.build_admin_item(context, item)


@router.post("/admin/items/<item_id>/generate")
def generate_admin_item(context: EditorContext, item_id: str, body: GenerationRequest) -> AdminItem:
    """Queue a regeneration. A draft moves to `review` when it finishes."""
    item = get_item(context.session, item_id)
    regeneration.request_generation(context.session, item, body)
    return views.build_admin_item(context, item)


@router.post("/admin/items/<item_id>/narrate")
def narrate_admin_item(context: EditorContext, item_id: str) -> AdminItem:
    """Queue speech synthesis for the chapters that have no narration."""
    item = get_item(context.session, item_id)
    narration.request_narration(context.runtime, context.session, item)
    return views.build_admin_item(context, item)


@router.post("/admin/items/<item_id>/segments")
def add_admin_segment(context: EditorContext, item_id: str, body: NewSegment) -> AdminItem:
    """Add a segment."""
    item = get_item(context.session, item_id)
    segments.add_segment(context.session, item, body)
    return views.build_admin_item(context, item)


@router.put("/admin/items/<item_id>/segment-order")
def reorder_admin_segments(context: EditorContext, item_id: str, body: SegmentOrder) -> AdminItem:
    """Reorder the segments of one kind. The free limits follow the new order."""
    item = get_item(context.session, item_id)
    segments.reorder_segments(context.session, item, body)
    return views.build_admin_item(context, item)


@router.patch("/admin/items/<item_id>/segments/<segment_id>")
def update_admin_segment(
    context: EditorContext, item_id: str, segment_id: str, body: SegmentChanges
) -> AdminItem:
    """Change a segment's text, start time or Premium choice."""
    item = get_item(context.session, item_id)
    segments.update_segment(context.session, item, segment_id, body)
    return views.build_admin_item(context, item)


@router.delete("/admin/items/<item_id>/segments/<segment_id>")
def delete_admin_segment(context: EditorContext, item_id: str, segment_id: str) -> AdminItem:
    """Delete a segment. Users keep the highlights that they made in it."""
    item = get_item(context.session, item_id)
    segments.delete_segment(context.session, item, segment_id)
    return views.build_admin_item(context, item)


@router.put(
    "/admin/items/<item_id>/segments/<segment_id>/narration",
    file_fields=("file",),
    max_body_bytes=narration.MAX_RECORDING_BYTES,
    write_lock=False,
)
def upload_chapter_narration(context: EditorContext, item_id: str, segment_id: str) -> AdminItem:
    """Make an uploaded recording a chapter's narration."""
    item = get_item(context.session, item_id)
    file = request.files.get("file")
    if file is None:
        raise InvalidRequestError("file_required", "Choose a recording to upload.")
    narration.store_recording(context.runtime, context.session, item, segment_id, file.stream)
    return views.build_admin_item(context, item)


@router.delete("/admin/items/<item_id>/segments/<segment_id>/narration")
def remove_chapter_narration(context: EditorContext, item_id: str, segment_id: str) -> AdminItem:
    """Remove a chapter's narration."""
    item = get_item(context.session, item_id)
    narration.remove_narration(context.session, item, segment_id)
    return views.build_admin_item(context, item)
