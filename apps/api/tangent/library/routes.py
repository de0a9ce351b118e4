from uuid import UUID

from tangent.http.context import UserContext
from tangent.http.router import Router
from tangent.library import changes, collections, highlights, interactions
from tangent.library.schemas import (
    CollectionList,
    CollectionOrderRequest,
    CollectionRecord,
    CollectionRequest,
    HighlightDeletionQuery,
    HighlightPage,
    HighlightQuery,
    HighlightRecord,
    HighlightRequest,
    InteractionRecord,
    InteractionRequest,
    LibraryChanges,
    LibraryChangesQuery,
)

router = Router("library")


@router.get("/library/changes")
def list_library_changes(context: UserContext, query: LibraryChangesQuery) -> LibraryChanges:
    """List the interactions, highlights and cards changed since `cursor`."""
    return changes.list_changes(context, query.cursor)


@router.post("/interactions")
def record_interaction(context: UserContext, body: InteractionRequest) -> InteractionRecord:
    """Record or undo an action, and return the record that won by action time."""
    interaction = interactions.record_interaction(context.session, context.user, body)
    return InteractionRecord.model_validate(interaction)


@router.get("/highlights")
def list_highlights(context: UserContext, query: HighlightQuery) -> HighlightPage:
    """List the user's highlights, newest first."""
    return highlights.list_highlights(context.session, context.user, query)


@router.post("/highlights")
def save_highlight(context: UserContext, body: HighlightRequest) -> HighlightRecord:
    """Create or update a highlight, and return the record that won by action time."""
    return highlights.build_highlight_record(highlights.save_highlight(context, body))


@router.delete("/highlights/<uuid:highlight_id>")
def delete_highlight(
    context: UserContext, highlight_id: UUID, query: HighlightDeletionQuery
) -> HighlightRecord:
    """Delete a highlight, and return the record that won by action time."""
    highlight = highlights.delete_highlight(
        context.session, context.user, str(highlight_id), query.updated_at
    )
    return highlights.build_highlight_record(highlight)


@router.get("/collections")
def list_collections(context: UserContext) -> CollectionList:
    """List the user's collections in their order."""
    return collections.list_collections(context)


@router.put("/collections")
def save_collection(context: UserContext, body: CollectionRequest) -> CollectionRecord:
    """Create or replace one collection."""
    return collections.save_collection(context, body)


@router.put("/collections/order")
def reorder_collections(context: UserContext, body: CollectionOrderRequest) -> None:
    """Set the order of the user's collections."""
    collections.reorder_collections(context, [str(collection_id) for collection_id in body.ids])


@router.delete("/collections/<uuid:collection_id>")
def delete_collection(context: UserContext, collection_id: UUID) -> None:
    """Delete a collection. Its items stay saved."""
    collections.delete_collection(context, str(collection_id))
