"""Builds synced rows and photos through the API. Field names are camelCase, as on the wire."""

import io
from uuid import uuid4

from PIL import Image


def build_change(client, entity_type, id=None, *, updated_at=None, **fields):
    return {
        "entityType": entity_type,
        "id": str(id or uuid4()),
        "updatedAt": (updated_at or client.clock.now()).isoformat(),
        "fields": fields,
    }


def build_animal_change(client, id=None, **fields):
    """A change that creates a valid animal."""
    defaults = {"tag": uuid4().hex[:8], "species": "cattle", "sex": "female"}
    return build_change(client, "animal", id, **defaults | fields)


async def push_changes(client, *changes, cursor=0, epoch=None):
    body = {"cursor": cursor, "epoch": epoch, "changes": changes}
    return (await client.post("/sync", json=body)).raise_for_status().json()


async def list_rejection_reasons(client, *changes):
    """Push `changes` and return the reason of each rejection."""
    response = await push_changes(client, *changes)
    return [rejection["reason"] for rejection in response["rejections"]]


async def apply_change(client, change):
    """Push a change that must be accepted, and return its row id."""
    assert (await push_changes(client, change))["rejections"] == []
    return change["id"]


async def save_record(client, entity_type, id=None, **fields):
    """Create a row, or edit the row with `id`. Returns the id."""
    return await apply_change(client, build_change(client, entity_type, id, **fields))


async def create_animal(client, **fields):
    return await apply_change(client, build_animal_change(client, **fields))


async def pull_records(client, entity_type=None):
    """Restore from cursor 0, as a new phone does. Returns each row's fields by id."""
    fields_by_id = {}
    page = {"cursor": 0, "hasMore": True}
    while page["hasMore"]:
        page = await push_changes(client, cursor=page["cursor"])
        for record in page["records"]:
            if entity_type in (None, record["entityType"]):
                fields_by_id[record["id"]] = record["fields"]
    return fields_by_id


def build_image(size=(64, 48), image_format="JPEG", *, mode="RGB", color="green", **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


async def put_photo(client, photo_id, content):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await client.put(f"/photos/{photo_id}", files=files)


async def create_photo(client, content=None):
    photo_id = str(uuid4())
    (await put_photo(client, photo_id, content or build_image())).raise_for_status()
    return photo_id
