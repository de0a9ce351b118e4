"""Builds the OpenAPI document from the routers' endpoints."""

import inspect
import re
from collections.abc import Iterable, Mapping
from typing import Any

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from tangent.http.router import Endpoint, Router
from tangent.http.schemas import ErrorResponse

JsonObject = dict[str, Any]
SchemaKey = tuple[type[BaseModel], JsonSchemaMode]

PATH_PARAMETER_PATTERN = re.compile(r"<(?:(\w+):)?(\w+)>")
PATH_CONVERTER_SCHEMAS = {"int": {"type": "integer"}, "uuid": {"type": "string", "format": "uuid"}}
ERROR_KEY: SchemaKey = (ErrorResponse, "serialization")


def build_openapi_document(routers: list[Router]) -> JsonObject:
    keys = [ERROR_KEY]
    for router in routers:
        keys.extend(key for endpoint in router.endpoints for key in _list_schema_keys(endpoint))
    references, definitions = models_json_schema(keys, ref_template="#/components/schemas/{model}")
    schemas = definitions["$defs"]

    paths: dict[str, JsonObject] = {}
    for router in routers:
        for endpoint in router.endpoints:
            operation = {"tags": [router.name], **_build_operation(endpoint, references, schemas)}
            paths.setdefault(convert_path(endpoint.path), {})[endpoint.method.lower()] = operation
    return {
        "openapi": "3.1.0",
        "info": {"title": "Tangent API", "version": "1.0.0"},
        "paths": dict(sorted(paths.items())),
        "components": {
            "schemas": schemas,
            "securitySchemes": {"bearer": {"type": "http", "scheme": "bearer"}},
        },
    }


def convert_path(flask_path: str) -> str:
    """Convert `/items/<item_id>` to `/items/{itemId}`."""
    return PATH_PARAMETER_PATTERN.sub(lambda match: f"{{{to_camel(match[2])}}}", flask_path)


def _list_schema_keys(endpoint: Endpoint) -> Iterable[SchemaKey]:
    for name, annotation in endpoint.annotations.items():
        if inspect.isclass(annotation) and issubclass(annotation, BaseModel):
            yield annotation, "serialization" if name == "return" else "validation"


def _build_operation(
    endpoint: Endpoint, references: Mapping[Any, JsonObject], schemas: JsonObject
) -> JsonObject:
    def resolve_schema(model: type[BaseModel]) -> JsonObject:
        schema: JsonObject = schemas[references[model, "validation"]["$ref"].rpartition("/")[2]]
        return schema

    annotations = endpoint.annotations
    operation: JsonObject = {
        "operationId": to_camel(endpoint.handler.__name__),
        "description": inspect.getdoc(endpoint.handler) or "",
        "security": [] if endpoint.is_public else [{"bearer": []}],
        "parameters": _build_path_parameters(endpoint.path),
        "responses": {
            **_build_success_response(endpoint, references),
            "default": {"description": "Error", **_build_content(references[ERROR_KEY])},
        },
    }
    if "query" in annotations:
        operation["parameters"] += _build_query_parameters(resolve_schema(annotations["query"]))
    if "body" in annotations:
        content = _build_content(references[annotations["body"], "validation"])
        operation["requestBody"] = {"required": True, **content}
    if endpoint.file_fields:
        form = resolve_schema(annotations["form"]) if "form" in annotations else {}
        files = {name: {"type": "string", "format": "binary"} for name in endpoint.file_fields}
        schema = {**form, "type": "object", "properties": {**form.get("properties", {}), **files}}
        content = _build_content(schema, "multipart/form-data")
        operation["requestBody"] = {"required": True, **content}
    return operation


def _build_path_parameters(flask_path: str) -> list[JsonObject]:
    return [
        {
            "name": to_camel(name),
            "in": "path",
            "required": True,
            "schema": PATH_CONVERTER_SCHEMAS.get(converter, {"type": "string"}),
        }
        for converter, name in PATH_PARAMETER_PATTERN.findall(flask_path)
    ]


def _build_query_parameters(schema: JsonObject) -> list[JsonObject]:
    required_names = schema.get("required", [])
    return [
        {"name": name, "in": "query", "required": name in required_names, "schema": field_schema}
        for name, field_schema in schema["properties"].items()
    ]


def _build_success_response(endpoint: Endpoint, references: Mapping[Any, JsonObject]) -> JsonObject:
    return_type = endpoint.annotations["return"]
    if return_type is type(None):
        return {"204": {"description": "Success"}}
    schema = references.get((return_type, "serialization"), {"type": "string"})
    return {"200": {"description": "Success", **_build_content(schema, endpoint.media_type)}}


def _build_content(schema: JsonObject, media_type: str = "application/json") -> JsonObject:
    return {"content": {media_type: {"schema": schema}}}
