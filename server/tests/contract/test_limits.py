"""Oversized input is refused by a worker whose memory is capped, and costs it little CPU time."""

import gzip
import json
import secrets
import struct
import sys
import zlib
from functools import partial
from uuid import uuid4

import httpx
import psutil
import pytest

from tests.contract.edge_values import get_body_schema, get_fields_schema, list_variants
from tests.support.factories import build_image
from tests.support.operations import OPERATIONS, SCHEMAS
from tests.support.worker import STARTUP_TIMEOUT_SECONDS, run_worker
from yaylov.core.request_body import MAX_JSON_BYTES, MAX_JSON_VALUE_COUNT
from yaylov.core.schemas import MAX_MONEY_UZS
from yaylov.core.settings import Settings

MEBIBYTE = 1024 * 1024
# On top of the memory of a worker that has served each kind of request once.
MEMORY_ALLOWANCE_BYTES = 100 * MEBIBYTE
# CPU time, unlike elapsed time, does not depend on the machine's load.
MAX_CPU_SECONDS = 1.5
JSON_HEADERS = {"Content-Type": "application/json"}
PHOTO_PATH = f"/photos/{uuid4()}"


@pytest.fixture(scope="module")
async def worker(migrated_database_url, tmp_path_factory):
    if sys.platform != "linux":
        pytest.skip("Only Linux can limit the memory of a running process.")
    directory = tmp_path_factory.mktemp("worker")
    settings = Settings(
        database_url=migrated_database_url,
        jwt_secret=secrets.token_hex(32),
        photo_directory=directory / "photos",
        deletion_journal_directory=directory / "deletions",
    )
    async with run_worker(settings, directory) as worker:
        yield worker


@pytest.fixture
async def capped_client(worker, database_url):
    options = {"timeout": STARTUP_TIMEOUT_SECONDS, "trust_env": False}
    async with httpx.AsyncClient(base_url=f"http://{worker.address}", **options) as client:
        tokens = (await client.post("/auth/google", json={"idToken": "dev:farmer"})).json()
        client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        (await client.put(f"/photos/{uuid4()}", files={"file": build_image()})).raise_for_status()
        process = psutil.Process(worker.process_id)
        memory_limit = process.memory_info().data + MEMORY_ALLOWANCE_BYTES
        process.rlimit(psutil.RLIMIT_DATA, (memory_limit, psutil.RLIM_INFINITY))
        yield client


def get_cpu_seconds(worker):
    times = psutil.Process(worker.process_id).cpu_times()
    return times.user + times.system


async def stream_chunks(first_chunk=b""):
    """200 MB with no Content-Length."""
    yield first_chunk
    for _ in range(200):
        yield b" " * MEBIBYTE


def build_gzip_bomb(prefix=b""):
    """About 300 KB that decompress to 300 MB."""
    compressor = zlib.compressobj(wbits=zlib.MAX_WBITS | 16)
    chunks = [prefix, *[b" " * MEBIBYTE] * 300]
    return b"".join(map(compressor.compress, chunks)) + compressor.flush()


def build_oversized_png(edge):
    """A small file whose header declares `edge` by `edge` pixels."""
    content = bytearray(build_image(image_format="PNG"))
    content[16:24] = struct.pack(">II", edge, edge)
    content[29:33] = struct.pack(">I", zlib.crc32(content[12:29]))
    return bytes(content)


def build_oversized_jpeg(edge):
    content = bytearray(build_image())
    size_offset = content.index(b"\xff\xc0") + 5
    content[size_offset : size_offset + 4] = struct.pack(">HH", edge, edge)
    return bytes(content)


def build_oversized_webp(edge):
    content = bytearray(build_image(image_format="WEBP"))
    content[26:30] = struct.pack("<HH", edge, edge)
    return bytes(content)


def build_json_request(content, path="/sync"):
    return {"method": "POST", "url": path, "content": content, "headers": JSON_HEADERS}


def build_upload(content):
    return {"method": "PUT", "url": PHOTO_PATH, "files": {"file": content}}


def build_raw_upload(build_content):
    part_header = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    headers = {"Content-Type": "multipart/form-data; boundary=b"}
    content = build_content(part_header)
    return {"method": "PUT", "url": PHOTO_PATH, "content": content, "headers": headers}


def build_dense_request(path, field_name, item):
    """A body just within the byte limit, whose list `field_name` has millions of items."""
    items = b",".join([item] * (MAX_JSON_BYTES // (len(item) + 1) - 20))
    return build_json_request(gzip.compress(b'{"%s":[%s]}' % (field_name, items)), path)


def build_unknown_fields_request(field_count=400_000):
    fields = dict.fromkeys(map(str, range(field_count)), 0)
    return build_json_request(json.dumps(fields, separators=(",", ":")), "/auth/google")


REQUEST_BUILDERS = {
    "JSON of 6 MB": lambda: build_json_request(b" " * 6 * MEBIBYTE),
    "JSON streamed": lambda: build_json_request(stream_chunks()),
    "JSON gzip bomb": lambda: build_json_request(build_gzip_bomb()),
    "JSON with 400,000 fields": build_unknown_fields_request,
    "JSON with millions of objects": partial(build_dense_request, "/sync", b"changes", b"{}"),
    "JSON with millions of nested lists": partial(
        build_dense_request, "/account/erasure-check", b"profileIds", b"[[[[[]]]]]"
    ),
    "photo of 11 MB": lambda: build_upload(bytes(11 * MEBIBYTE)),
    "photo streamed": partial(build_raw_upload, stream_chunks),
    "photo gzip bomb": partial(build_raw_upload, build_gzip_bomb),
    "PNG of 51 megapixels": lambda: build_upload(build_oversized_png(7150)),
    "PNG of 10 gigapixels": lambda: build_upload(build_oversized_png(100_000)),
    "JPEG of 144 megapixels": lambda: build_upload(build_oversized_jpeg(12_000)),
    "WebP of 256 megapixels": lambda: build_upload(build_oversized_webp(16_000)),
}


@pytest.mark.parametrize("name", REQUEST_BUILDERS)
async def test_oversized_request_is_refused_within_the_memory_and_cpu_limits(
    worker, capped_client, name
):
    request = REQUEST_BUILDERS[name]()
    cpu_seconds_before = get_cpu_seconds(worker)

    response = await capped_client.request(**request)

    assert response.status_code == 413
    assert get_cpu_seconds(worker) - cpu_seconds_before < MAX_CPU_SECONDS


async def test_largest_invalid_body_is_refused_within_the_memory_limit(capped_client):
    response = await capped_client.request(**build_unknown_fields_request(MAX_JSON_VALUE_COUNT))

    assert response.status_code == 422


def generate_fields(schema, name):
    """Yield the name and schema of every value that `schema` allows at any depth."""
    for variant in list_variants(schema):
        yield name, variant
        for field_name, field_schema in variant.get("properties", {}).items():
            yield from generate_fields(field_schema, f"{name}.{field_name}")
        if "items" in variant:
            yield from generate_fields(variant["items"], name)


def list_input_fields():
    schemas = {name: get_fields_schema(name) for name in SCHEMAS["EntityType"]["enum"]}
    schemas["socket"] = SCHEMAS["SocketClientMessage"]
    for operation in OPERATIONS:
        schemas[operation.id] = get_body_schema(operation) or {}
        for parameter in operation.definition.get("parameters", []):
            schemas[f"{operation.id}.{parameter['name']}"] = parameter["schema"]
    return [field for name, schema in schemas.items() for field in generate_fields(schema, name)]


def test_every_text_field_has_a_length_limit():
    unbounded_names = {
        name
        for name, schema in list_input_fields()
        if schema.get("type") == "string"
        and not schema.keys() & {"maxLength", "enum", "const", "format"}
    }

    # The sync engine looks the entity type up in its registry.
    assert unbounded_names == {"syncRecords.changes.entityType"}


def test_every_list_has_a_length_limit():
    unbounded_names = {
        name
        for name, schema in list_input_fields()
        if schema.get("type") == "array" and "maxItems" not in schema
    }

    assert unbounded_names == set()


def test_every_amount_of_money_is_at_most_10_to_the_12():
    unbounded_names = {
        name
        for name, schema in list_input_fields()
        if name.endswith("Uzs")
        and schema["type"] != "null"
        and schema.get("maximum", float("inf")) > MAX_MONEY_UZS
    }

    assert unbounded_names == set()
