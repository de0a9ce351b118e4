"""Builds requests for every route from the OpenAPI document, so new routes need no new test."""

from dataclasses import dataclass
from io import BytesIO
from urllib.parse import quote
from uuid import uuid4

from jsonschema import Draft202012Validator

from tangent.http.openapi import build_openapi_document
from tangent.routers import ROUTERS
from tests.support import format_time

DOCUMENT = build_openapi_document(ROUTERS)


def resolve_schema(schema):
    """Follow a reference, and choose the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_value(schema, text):
    schema = resolve_schema(schema)
    if "enum" in schema:
        return schema["enum"][0]
    by_format = {
        "uuid": str(uuid4()),
        "date": "2026-03-02",
        "date-time": format_time(),
        "binary": text.encode(),
    }
    if schema.get("format") in by_format:
        return by_format[schema["format"]]
    if schema["type"] == "object":
        required_names = schema.get("required", [])
        return {name: build_value(schema["properties"][name], text) for name in required_names}
    if schema["type"] == "array":
        return [build_value(schema["items"], text) for _ in range(schema.get("minItems", 0))]
    if schema["type"] in ("integer", "number"):
        return int(schema.get("minimum", 1))
    return {"string": text, "boolean": False}[schema["type"]]


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    specification: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def body_type(self):
        return next(iter(self.specification.get("requestBody", {}).get("content", {})), None)

    @property
    def fields(self):
        """Map the name of each parameter and body field to (location, schema, is_required)."""
        fields = {
            parameter["name"]: (parameter["in"], parameter["schema"], parameter["required"])
            for parameter in self.specification["parameters"]
        }
        if self.body_type:
            content = self.specification["requestBody"]["content"][self.body_type]
            body = resolve_schema(content["schema"])
            for name, schema in body["properties"].items():
                fields[name] = ("body", schema, name in [*body.get("required", []), "file"])
        return fields

    def send_request(self, client, values, text="stoicism", **options):
        """Send `values` for the fields that have one, and valid values for other required ones."""
        inputs = {"path": {}, "query": {}, "body": {}}
        for name, (location, schema, is_required) in self.fields.items():
            if name in values:
                inputs[location][name] = values[name]
            elif is_required:
                inputs[location][name] = build_value(schema, text)
        if self.body_type == "application/json":
            options.setdefault("json", inputs["body"])
        elif self.body_type:
            options["data"] = {name: _build_part(value) for name, value in inputs["body"].items()}
        path = self.path.format(**{name: _encode(value) for name, value in inputs["path"].items()})
        query = "&".join(f"{name}={_encode(value)}" for name, value in inputs["query"].items())
        response = client.open(path, method=self.method, query_string=query, **options)
        if response.mimetype == "text/event-stream":
            response.close()
        return response

    def validate_response(self, response):
        """Raise unless the response is one that the OpenAPI document describes."""
        responses = self.specification["responses"]
        if response.status_code < 300:
            assert str(response.status_code) in responses
        described = responses.get(str(response.status_code), responses["default"])
        json_content = described.get("content", {}).get("application/json")
        if json_content and response.is_json:
            schema = {**json_content["schema"], "components": DOCUMENT["components"]}
            Draft202012Validator(schema).validate(response.json)


def _encode(value):
    return quote(str(value), safe="", errors="surrogatepass")


def _build_part(value):
    if isinstance(value, bytes):
        return BytesIO(value), "upload.txt"
    return str(value).encode(errors="replace").decode()


OPERATIONS = [
    Operation(method.upper(), path, specification)
    for path, methods in DOCUMENT["paths"].items()
    for method, specification in methods.items()
]
