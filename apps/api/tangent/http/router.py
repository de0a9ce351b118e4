"""Typed routes: a handler's annotations drive access control, validation and OpenAPI."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Any, TypeVar, get_type_hints

from flask import Blueprint, current_app, request
from pydantic import BaseModel, ValidationError
from sqlalchemy.orm import Session
from werkzeug import Response

from tangent.auth.sessions import authenticate_token
from tangent.clock import get_current_time
from tangent.database import begin_write
from tangent.errors import ForbiddenError, InvalidRequestError
from tangent.http.context import EditorContext, PublicContext, UserContext
from tangent.runtime import Runtime
from tangent.users.models import Role

DEFAULT_MAX_BODY_BYTES = 256 * 1024

HandlerT = TypeVar("HandlerT", bound=Callable[..., object])


@dataclass(frozen=True)
class Endpoint:
    """One route.

    The handler takes `context`, its path parameters, and any of `body` (JSON), `query` and
    `form` (multipart), each annotated with a schema. It returns a schema, None for 204, or a
    `Response` of `media_type`.
    """

    method: str
    path: str
    handler: Callable[..., object]
    # Whether the handler runs under the write lock. A handler that does slow work passes False
    # and calls `begin_write` itself.
    write_lock: bool
    media_type: str = "application/json"
    # The names of the multipart file fields, which the handler reads from `request.files`.
    file_fields: tuple[str, ...] = ()
    max_body_bytes: int = DEFAULT_MAX_BODY_BYTES

    @cached_property
    def annotations(self) -> dict[str, Any]:
        return get_type_hints(self.handler)

    @property
    def is_public(self) -> bool:
        return not issubclass(self.annotations["context"], UserContext)

    def handle_request(self, **path_parameters: object) -> Response:
        """Run the handler as one unit of work: commit on return, roll back on an exception."""
        request.max_content_length = self.max_body_bytes
        runtime: Runtime = current_app.extensions["tangent"]
        with runtime.open_session() as session:
            context = self._build_context(runtime, session)
            inputs = self._parse_inputs()
            if self.write_lock:
                begin_write(session)
            response = _build_response(self.handler(context, **path_parameters, **inputs))
            session.commit()
        return response

    def _build_context(self, runtime: Runtime, session: Session) -> PublicContext:
        now = get_current_time()
        base_url = runtime.settings.public_url or request.root_url.rstrip("/")
        if self.is_public:
            return PublicContext(runtime, session, now, base_url)
        token = request.authorization.token if request.authorization else None
        user, auth_session_id = authenticate_token(session, runtime.settings, token)
        context_class: type[UserContext] = self.annotations["context"]
        if context_class is EditorContext and user.role is not Role.EDITOR:
            raise ForbiddenError("editor_required", "Only editors can do that.")
        return context_class(runtime, session, now, base_url, user, auth_session_id)

    def _parse_inputs(self) -> dict[str, BaseModel]:
        inputs = {}
        try:
            if schema := self.annotations.get("body"):
                inputs["body"] = schema.model_validate_json(request.get_data())
            if schema := self.annotations.get("query"):
                # An empty value, as in `?type=&cursor=`, means that the parameter is absent.
                values = {name: value for name, value in request.args.items() if value}
                inputs["query"] = schema.model_validate(values)
            if schema := self.annotations.get("form"):
                inputs["form"] = schema.model_validate(request.form.to_dict())
        except ValidationError as error:
            raise InvalidRequestError("invalid_request", describe_first_error(error)) from None
        return inputs


def describe_first_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    field_path = ".".join(str(part) for part in first_error["loc"]) or "request"
    return f"{field_path}: {first_error['msg']}"


def _build_response(result: object) -> Response:
    if isinstance(result, Response):
        return result
    if isinstance(result, BaseModel):
        return Response(
            result.model_dump_json(),
            content_type="application/json",
            headers={"Cache-Control": "no-store"},
        )
    return Response(status=204)


class Router:
    """The routes of one feature."""

    def __init__(self, name: str) -> None:
        self.name = name
        self.blueprint = Blueprint(name, __name__)
        self.endpoints: list[Endpoint] = []

    def get(self, path: str, **options: Any) -> Callable[[HandlerT], HandlerT]:
        return self._add_route("GET", path, options)

    def post(self, path: str, **options: Any) -> Callable[[HandlerT], HandlerT]:
        return self._add_route("POST", path, options)

    def put(self, path: str, **options: Any) -> Callable[[HandlerT], HandlerT]:
        return self._add_route("PUT", path, options)

    def patch(self, path: str, **options: Any) -> Callable[[HandlerT], HandlerT]:
        return self._add_route("PATCH", path, options)

    def delete(self, path: str, **options: Any) -> Callable[[HandlerT], HandlerT]:
        return self._add_route("DELETE", path, options)

    def _add_route(
        self, method: str, path: str, options: dict[str, Any]
    ) -> Callable[[HandlerT], HandlerT]:
        """`options` are the optional fields of `Endpoint`."""

        def register_handler(handler: HandlerT) -> HandlerT:
            endpoint = Endpoint(method, path, handler, **{"write_lock": method != "GET", **options})
            self.endpoints.append(endpoint)
            self.blueprint.add_url_rule(
                path, handler.__name__, endpoint.handle_request, methods=[method]
            )
            return handler

        return register_handler
