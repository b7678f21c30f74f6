"""Writes openapi.json, with the WebSocket frames added to its schemas."""

import json

from pydantic.json_schema import models_json_schema

from dev.databases import SERVER_DIRECTORY
from geolda.app import create_api
from geolda.websocket.schemas import ClientFrame, ServerEvent


def main() -> None:
    document = create_api().openapi()
    _, frame_schemas = models_json_schema(
        [(ClientFrame, "validation"), (ServerEvent, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = frame_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    output_path = SERVER_DIRECTORY / "openapi.json"
    output_path.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n")


if __name__ == "__main__":
    main()
