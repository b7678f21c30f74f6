"""Writes openapi.json, adding the schemas that no route signature mentions."""

import json

from pydantic.json_schema import models_json_schema

from dev.databases import SERVER_DIRECTORY
from geolda.app import create_api
from geolda.query_strings import SCHEMA_REFERENCE_TEMPLATE
from geolda.websocket.schemas import ClientFrame, ServerEvent
from geolda.works.schemas import WorkSearch


def main() -> None:
    document = create_api().openapi()
    _, extra_schemas = models_json_schema(
        [(ClientFrame, "validation"), (ServerEvent, "serialization"), (WorkSearch, "validation")],
        ref_template=SCHEMA_REFERENCE_TEMPLATE,
    )
    schemas = extra_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    output_path = SERVER_DIRECTORY / "openapi.json"
    output_path.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n")


if __name__ == "__main__":
    main()
