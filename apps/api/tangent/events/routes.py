from werkzeug import Response

from tangent.events.stream import StreamSlots, generate_messages, get_latest_event_id
from tangent.http.context import UserContext
from tangent.http.router import Router

router = Router("events")


@router.get("/events", media_type="text/event-stream")
def stream_events(context: UserContext) -> Response:
    """Stream `entitlement`, `library`, `item` and, to editors, `import` events.

    Events are hints to fetch again. Missed ones are not replayed: fetch after each connection.
    """
    user_id = context.user.id
    last_event_id = get_latest_event_id(context.session)
    slots = context.runtime.get_instance(StreamSlots)
    slots.acquire_slot(user_id, context.settings.max_event_streams)
    response = Response(
        generate_messages(context.runtime, context.auth_session_id, last_event_id),
        mimetype="text/event-stream",
        headers={"Cache-Control": "no-store", "X-Accel-Buffering": "no"},
    )
    response.call_on_close(lambda: slots.release_slot(user_id))
    return response
