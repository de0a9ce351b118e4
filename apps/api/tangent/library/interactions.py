"""Likes, saves, hides, views and progress. The last write wins by the time of the action."""

from sqlalchemy.orm import Session

from tangent.http.schemas import EARLIEST_ACTION_TIME
from tangent.library.models import Interaction, InteractionKind
from tangent.library.revisions import advance_library_revision, require_available_item
from tangent.library.schemas import InteractionRequest
from tangent.users.models import User

COMPLETION_PROGRESS = 0.9


def record_interaction(session: Session, user: User, request: InteractionRequest) -> Interaction:
    """Apply `request` unless a later action is stored, and return the stored record."""
    interaction = _merge_interaction(session, user, request)
    is_finished = request.active and (request.progress or 0) >= COMPLETION_PROGRESS
    if is_finished and request.kind is not InteractionKind.COMPLETE:
        completion = session.get(Interaction, (user.id, request.item_id, InteractionKind.COMPLETE))
        # Progress is saved every few seconds; the first time past the threshold is the completion.
        if completion is None or not completion.active:
            completion_request = InteractionRequest(
                item_id=request.item_id, kind=InteractionKind.COMPLETE, at=request.at
            )
            _merge_interaction(session, user, completion_request)
    return interaction


def _merge_interaction(session: Session, user: User, request: InteractionRequest) -> Interaction:
    interaction = session.get(Interaction, (user.id, request.item_id, request.kind))
    if interaction is None:
        # An undo is accepted for a withdrawn item too: it can arrive before the action it undoes.
        available_at = request.at if request.active else EARLIEST_ACTION_TIME
        item = require_available_item(session, request.item_id, available_at)
        interaction = Interaction(
            user_id=user.id,
            item_id=item.id,
            item_number=item.number,
            kind=request.kind,
            at=request.at,
        )
        session.add(interaction)

    if request.at >= interaction.at:
        interaction.at = request.at
        interaction.active = request.active
    has_position = request.progress is not None or request.position_sec is not None
    if has_position and (interaction.progress_at is None or request.at >= interaction.progress_at):
        interaction.progress = request.progress
        interaction.position_sec = request.position_sec
        interaction.segment_id = request.segment_id
        interaction.progress_at = request.at

    if session.is_modified(interaction):
        interaction.revision = advance_library_revision(session, user)
    return interaction
